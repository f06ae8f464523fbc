import { expect, test } from '@jest/globals';
import { goodsDraft, goodsForm, goodsTotal, withProducts, withSupplier } from '@/src/rules/goodsForm';
import { workedCases } from '../support/books';
import { refuses } from '../support/records';
import { partyDraft, purchaseDraft } from '../support/shop';

const fromMill = { partyId: 'mill', method: 'credit' };
const costs = (form) => form.lines.map(({ qty, packSize, cost }) => [qty, packSize, cost]);

workedCases((inShop) => {
  test(
    'the reorder list puts what is out first, in whole cases, and buys at the supplier’s last price',
    inShop(async ({ shop, stock, buy, sell, adjust }) => {
      await stock('cola', { startingQuantity: 0, pack: { size: 24000, price: null, code: null } });
      const cases = purchaseDraft('c', [['cola', 24000, 10000]], fromMill);
      await shop.savePurchase({ ...cases, lines: [{ ...cases.lines[0], packSize: 24000 }] });
      await adjust('a', 'count', 'cola', { quantity: 0 });
      await buy('p', [['tea', 10000, 11000]], fromMill);
      await sell('s', [['tea', 19000]]);

      const [{ supplier, items }] = await shop.reorderList();
      const lines = items.map(({ product, suggested }) => ({ productId: product.id, qty: suggested }));
      const { form } = await shop.startGoodsForm({ partyId: supplier.id, lines });
      // Tea's average is 100.00, and 24 times a cola's 4.17 would be 100.08.
      expect(costs(form)).toEqual([
        [24000, 24000, 10000],
        [265000, null, 11000],
      ]);
    }),
  );

  test(
    'costs follow the supplier unless they were typed, and pass over a voided purchase',
    inShop(async ({ shop, stock, buy }) => {
      await stock('salt', { costPrice: null });
      await shop.saveParty(partyDraft('farm', 'supplier'));
      await buy('m', [['tea', 1000, 9500]], fromMill);
      await buy(
        'f',
        [
          ['tea', 1000, 0],
          ['tea', 5000, 9900],
        ],
        { partyId: 'farm' },
      );
      await buy('v', [['tea', 1000, 95000]], fromMill);
      await shop.voidRecord('v');
      const lines = ['tea', 'salt'].map((productId) => ({ productId, qty: 2000 }));
      const { form } = await shop.startGoodsForm({ lines });
      const mills = await shop.supplyOf(['tea', 'salt'], 'mill');
      const typed = { ...form, lines: [{ ...form.lines[0], typed: true }] };

      expect(
        [form, withSupplier(form, 'mill', mills), withSupplier(typed, 'mill', mills)].map(goodsTotal),
      ).toEqual([19800, 19000, 19800]);
      refuses(() => goodsDraft(form, 'en'), 'required');
      expect(await shop.startGoodsForm({ sendBack: { productId: 'tea' } })).toMatchObject({
        kind: 'sendBack',
        form: { partyId: 'farm', plan: 'onAccount' },
      });
    }),
  );

  test(
    'a kept purchase follows an edited product, and names a deleted one',
    inShop(async ({ shop, stock }) => {
      const caseOf = (size) => ({ size, price: null, code: null });
      await stock('cola', { costPrice: 1000, pack: caseOf(24000) });
      const { form } = await shop.startGoodsForm({ lines: [{ productId: 'cola', qty: 72000 }] });
      await stock('cola', { name: 'Cola 1 L', pack: caseOf(12000) });
      const resumed = withProducts(form, await shop.getProducts(['cola']));
      expect(costs(resumed)).toEqual([[36000, 12000, 24000]]);

      await shop.deleteProduct('cola');
      const refusal = { problem: 'productGone', subject: 'Cola 1 L' };
      await expect(shop.savePurchase(goodsDraft(resumed, 'en'))).rejects.toMatchObject(refusal);
    }),
  );

  test(
    'a purchase that is opened to be corrected and saved untouched is the same',
    inShop(async ({ shop, buy, party, at }) => {
      const paidNow = { amount: 125050, method: 'card' };
      const terms = { due: '2026-04-01', instalments: 3, note: 'F-1' };
      const old = await buy('p', [['tea', 30000, 10000]], { ...fromMill, ...terms, paidNow });
      at(5);
      const { form } = await shop.startGoodsForm({ corrects: 'p' });
      const saved = await shop.savePurchase(goodsDraft(goodsForm.parse(form), 'en'));
      expect(saved).toMatchObject({ ...terms, day: '2026-03-02', lines: old.lines });
      expect((await party('mill')).balance).toBe(174950);
      refuses(() => goodsDraft({ ...form, part: '3000.01' }, 'en'), 'paidNowTooBig');
    }),
  );
});
