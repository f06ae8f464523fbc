import { beforeEach, describe, expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { cartSums, emptyCart, oneOf, saleOf, withMethod, withMore, withoutLine } from '@/src/rules/cart';
import { byId, sumOf } from '@/src/rules/collections';
import { correctionCart, exchangeCart, repeatCart } from '@/src/rules/saleCarts';
import { refused } from './support/books';
import { openShop, partyDraft, productDraft, purchaseDraft, saleDraft } from './support/shop';

const TODAY = { from: '2026-03-02', to: '2026-03-02' };
const jeans = (size, position) =>
  productDraft(size, {
    salePrice: 109900,
    family: { id: 'jeans', name: 'Jeans', size, colour: null, position },
  });

let shop, clock;
beforeEach(async () => {
  ({ shop, clock } = await openShop());
  await shop.saveProducts([jeans('30', 0), jeans('32', 1), productDraft('belt')]);
  await shop.saveParty(partyDraft('cafe'));
});

async function saved(id) {
  const { record: sale, ...linked } = await shop.getRecord(id);
  return { sale, ...linked, products: byId(await shop.getProducts(['30', '32', 'belt'])), wholesale: false };
}
const adding = async (cart, id, qty) => withMore(cart, { ...oneOf((await shop.getProducts([id]))[0]), qty });

test('another size goes out at the price that was paid, and anything more at today’s', async () => {
  await shop.saveSale(
    saleDraft('sale', [['30', 1000, 109900]], { discount: { kind: 'percent', value: 10_00 } }),
  );
  const empty = exchangeCart(await saved('sale'), [{ position: 0, qty: 1000 }], randomUUID);
  expect(cartSums(await adding(empty, '32', 1000))).toMatchObject({ total: 98910, due: 0 });
  expect(cartSums(await adding(empty, '32', 2000)).due).toBe(109900);
  expect(cartSums(await adding(empty, 'belt', 1000)).due).toBe(-86910);
});

test('three bought for 100.00 are exchanged for exactly 100.00, across a restart', async () => {
  await shop.saveSale(saleDraft('sale', [['30', 3000, 4000]], { discount: { kind: 'amount', value: 2000 } }));
  const cart = await adding(
    exchangeCart(await saved('sale'), [{ position: 0, qty: 3000 }], randomUUID),
    '32',
    3000,
  );
  await shop.saveCarts({ open: cart, parked: [] });
  const { open } = await shop.loadCarts();
  expect(open).toEqual(cart);
  const { lines } = await shop.saveSale(saleOf(open));
  expect(lines.map(({ qty, unitPrice }) => [qty, unitPrice])).toEqual([
    [2000, 3333],
    [1000, 3334],
  ]);
  expect((await shop.getProducts(['30', '32'])).map(({ quantity }) => quantity)).toEqual([10_000, 7000]);
});

test('like for like, no money changes hands, whatever was paid and however the lines fall', () => {
  const parts = fc.array(fc.integer({ min: 1, max: 9000 }), { minLength: 1, maxLength: 3 });
  const exact = (sizes, refund, unit) => {
    const quantities = sizes.map((size) => (unit === 'kg' ? size : (1 + (size % 40)) * 1000));
    const qty = sumOf(quantities, Number);
    const lines = quantities.map((own, key) => ({
      ...oneOf({ ...jeans(`${key}`, key), unit }),
      qty: own,
      key,
    }));
    const cart = {
      ...emptyCart(''),
      lines,
      exchange: { refund },
      back: [{ productId: '0', familyId: 'jeans', qty, refund }],
    };
    expect([cartSums(cart).due, sumOf(saleOf(cart).lines, (line) => line.qty)]).toEqual([0, qty]);
  };
  fc.assert(fc.property(parts, fc.nat(500_000), fc.constantFrom('kg', 'piece'), exact), {
    seed: 15,
    numRuns: 2000,
  });
});

test('a sale corrected through the cart with nothing edited changes no figure', async () => {
  const terms = { method: 'credit', partyId: 'cafe', paidNow: { amount: 500, method: 'card' } };
  await shop.saveSale(
    saleDraft('sale', [['belt', 3000, 999]], { ...terms, discount: { kind: 'percent', value: 7_00 } }),
  );
  const books = async () => [await shop.report(TODAY), (await shop.getParties(['cafe']))[0].balance];
  const before = await books();
  await shop.saveSale(saleOf(correctionCart(await saved('sale'), 'again')));
  expect(await books()).toEqual(before);
  const replaced = await saved('sale');
  expect(() => correctionCart(replaced, 'third')).toThrow('alreadyVoided');
});

describe('correcting an exchange of jeans bought for 989.10, with a belt for 120.00 on top', () => {
  const correction = async (id = 'again', of = 'out') => correctionCart(await saved(of), id);
  const figures = async (day = TODAY.from) => (await shop.drawer(day)).figures;
  const goods = () => shop.getProducts(['30', '32', 'belt']);

  beforeEach(async () => {
    const terms = { partyId: 'cafe', discount: { kind: 'percent', value: 10_00 } };
    await shop.saveSale(saleDraft('sale', [['30', 2000, 109900]], terms));
    await shop.savePurchase(purchaseDraft('more', [['30', 3000, 50000]], { method: 'card' }));
    const back = exchangeCart(await saved('sale'), [{ position: 0, qty: 1000 }], randomUUID);
    const cart = await adding(await adding(back, '32', 1000), 'belt', 1000);
    await shop.saveSale(saleOf({ ...cart, id: 'out', tendered: 20000 }));
  });

  test('with nothing edited it asks for the difference, and changes no figure', async () => {
    const before = await figures();
    const cart = await correction();
    expect(cartSums(cart)).toMatchObject({ due: 12000, change: null });
    await shop.saveSale(saleOf(cart));
    expect(await figures()).toEqual(before);
  });

  test('another method moves only the difference, even a day later', async () => {
    const before = await goods();
    clock.now = new Date(2026, 2, 3, 9);
    await shop.saveSale(saleOf(withMethod(await correction(), 'card')));
    expect(await figures()).toMatchObject({ cashChange: 197820, returns: 98910 });
    await shop.saveSale(saleOf(withMethod(await correction('third', 'again'), 'credit')));
    expect(await shop.getParties(['cafe'])).toMatchObject([{ balance: 12000 }]);
    expect([await goods(), await shop.audit()]).toEqual([before, []]);
    await shop.voidRecord('third');
    expect(await figures()).toMatchObject({ sales: 197820, returns: 0 });
    expect(await shop.audit()).toEqual([]);
  });

  test('the right size takes the place of the wrong one at the price paid, and a second pair does not', async () => {
    const both = await adding(await correction(), '30', 1000);
    expect([both, withoutLine(both, 1)].map((cart) => cartSums(cart).due)).toEqual([121900, 12000]);
  });

  test('both halves can move to today, but not back', async () => {
    await refused(shop.saveSale(saleOf({ ...(await correction()), day: '2026-03-01' })), 'exchangeIsToday');
    clock.now = new Date(2026, 2, 3, 9);
    await shop.saveSale(saleOf({ ...(await correction()), day: '2026-03-03' }));
    expect(await figures('2026-03-03')).toMatchObject({ cashChange: 12000, returns: 98910 });
    expect(await shop.audit()).toEqual([]);
  });

  test('its method stays while a later return of the same sale stands', async () => {
    await shop.saveReturn({
      id: 'later',
      saleId: 'sale',
      method: 'cash',
      lines: [{ position: 0, qty: 1000 }],
    });
    await refused(shop.saveSale(saleOf(withMethod(await correction(), 'card'))), 'newerReturnFirst');
  });
});

test('an order is repeated at last time’s prices or today’s, without what is archived', async () => {
  await shop.saveSale(
    saleDraft(
      'sale',
      [
        ['belt', 2000, 11000],
        ['30', 1000],
      ],
      { method: 'credit', partyId: 'cafe' },
    ),
  );
  await shop.setProductArchived('30', true);
  const order = await saved('sale');
  const carts = ['last', 'today'].map((prices) => repeatCart(order, prices, prices));
  expect(carts.map((cart) => cartSums(cart).total)).toEqual([22000, 24000]);
  expect(await shop.saveSale(carts[0])).toMatchObject({ total: 22000, method: 'credit', partyId: 'cafe' });
});
