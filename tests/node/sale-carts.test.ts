import { beforeEach, expect, test } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { cartSums, emptyCart, oneOf, saleOf, withMore } from '@/src/rules/cart';
import { byId, sumOf } from '@/src/rules/collections';
import { correctionCart, exchangeCart, repeatCart } from '@/src/rules/saleCarts';
import { openShop, partyDraft, productDraft, saleDraft } from './support/shop';

const TODAY = { from: '2026-03-02', to: '2026-03-02' };
const jeans = (size, position) =>
  productDraft(size, {
    salePrice: 109900,
    family: { id: 'jeans', name: 'Jeans', size, colour: null, position },
  });

let shop;
beforeEach(async () => {
  ({ shop } = await openShop());
  await shop.saveProducts([jeans('30', 0), jeans('32', 1), productDraft('belt')]);
  await shop.saveParty(partyDraft('cafe'));
});

async function saved(id) {
  const { record: sale, children } = await shop.getRecord(id);
  return { sale, children, products: byId(await shop.getProducts(['30', '32', 'belt'])), wholesale: false };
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
