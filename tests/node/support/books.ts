import { describe, expect } from '@jest/globals';
import { dayOf } from '@/src/rules/days';
import { STORAGES, openShop, partyDraft, productDraft, purchaseDraft, saleDraft } from './shop';

export const refused = (promise, problem) => expect(promise).rejects.toMatchObject({ problem });

/** Short words for a worked case. Days are those of March 2026. */
export function bookkeeper({ shop, clock }) {
  const march = (day) => `2026-03-${String(day).padStart(2, '0')}`;
  return {
    shop,
    at: (day, hour = 9) => void (clock.now = new Date(2026, 2, day, hour)),
    stock: (id, fields) => shop.saveProduct(productDraft(id, fields)),
    sell: (...draft) => shop.saveSale(saleDraft(...draft)),
    buy: (...draft) => shop.savePurchase(purchaseDraft(...draft)),
    sendBack: (...draft) => shop.saveSendBack(purchaseDraft(...draft)),
    adjust: (id, reason, productId, change) =>
      shop.adjustStock({ id, reason, lines: [{ productId, ...change }] }),
    pay: (id, partyId, amount, fields) =>
      shop.recordPayment({ id, partyId, amount, method: 'cash', refund: false, ...fields }),
    product: async (id) => (await shop.getProducts([id]))[0],
    party: async (id) => (await shop.getParties([id]))[0],
    figures: async (day) => (await shop.drawer(march(day))).figures,
    drawer: () => shop.drawer(dayOf(clock.now)),
  };
}

/** Runs the cases on each storage. Each starts on 2 March with tea, a café and a mill, and ends with an audit. */
export function workedCases(cases) {
  describe.each(Object.entries(STORAGES))('on %s', (_name, open) =>
    cases((work) => async () => {
      const books = bookkeeper(await openShop(open));
      await books.stock('tea');
      await books.shop.saveParty(partyDraft('cafe'));
      await books.shop.saveParty(partyDraft('mill', 'supplier'));
      await work(books);
      expect(await books.shop.audit()).toEqual([]);
    }),
  );
}
