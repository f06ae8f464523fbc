import fc from 'fast-check';
import { addDays, dayOf } from '@/src/rules/days';
import { Refusal } from '@/src/rules/refusal';
import { partyDraft, productDraft, purchaseDraft, saleDraft } from './shop';

export const PRODUCTS = ['Çay', 'Şeker', 'Un', 'Kahve'];

const KINDS = 'sale sale sale purchase purchase return void void payment entry expense adjust cost'.split(
  ' ',
);

export const histories = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    products: fc.array(fc.constantFrom(...PRODUCTS), { minLength: 1, maxLength: 3 }),
    qty: fc.integer({ min: 1, max: 9000 }),
    money: fc.integer({ min: 1, max: 90000 }),
    choice: fc.nat(1000),
    hours: fc.nat(200),
  }),
  { minLength: 10, maxLength: 60, size: 'max' },
);

export function countedIds() {
  let count = 0;
  return () => `made-${count++}`;
}

export async function stockShop(shop) {
  for (const [index, id] of PRODUCTS.entries()) {
    const costPrice = index === 2 ? null : 7001 + index;
    await shop.saveProduct(productDraft(id, { unit: 'kg', costPrice, tracked: index !== 3 }));
  }
  await shop.saveParty(partyDraft('cafe', 'customer', { opening: { amount: 5000, day: '2025-06-01' } }));
  await shop.saveParty(partyDraft('mill', 'supplier'));
}

/** Plays generated steps. Returns, for each, the problem that refused it or null. */
export async function play({ shop, clock }, steps, prefix = 'r') {
  const outcomes = [];
  for (const [index, { kind, products, qty, money, choice, hours }] of steps.entries()) {
    clock.now = new Date(clock.now.getTime() + hours * 3_600_000);
    const id = `${prefix}${index}`;
    const earlier = `r${choice % (index + 1)}`;
    const method = ['cash', 'card', 'credit'][choice % 3];
    const paidNow = method === 'credit' && choice % 2 ? { amount: 1, method: 'cash' } : null;
    const lines = products.map((product, line) => [product, qty + line, money + line]);
    const dated = {
      id,
      amount: money,
      day: addDays(dayOf(clock.now), -(choice % 40)),
      note: null,
      method: 'cash',
    };
    const partyId = choice % 2 ? 'cafe' : 'mill';
    const product = async () => (await shop.getProducts([products[0]]))[0];
    const discount = { kind: 'percent', value: choice };
    const actions = {
      sale: () =>
        shop.saveSale(
          saleDraft(id, lines, { method, paidNow, discount, partyId: choice % 4 ? 'cafe' : null }),
        ),
      purchase: () => shop.savePurchase(purchaseDraft(id, lines, { method, paidNow, partyId: 'mill' })),
      return: () =>
        shop.saveReturn({ id, saleId: earlier, method, lines: [{ position: 0, qty: 1 + (qty % 700) }] }),
      void: () => shop.voidRecord(earlier),
      payment: () => shop.recordPayment({ ...dated, partyId, refund: choice % 5 === 0 }),
      entry: () => shop.recordEntry({ ...dated, partyId, reason: choice % 3 ? 'charge' : 'writeOff' }),
      expense: () => shop.recordExpense({ ...dated, category: 'rent' }),
      adjust: async () =>
        shop.adjustStock({
          id,
          reason: choice % 2 ? 'loss' : 'count',
          lines: [{ productId: products[0], quantity: (await product()).quantity - qty }],
        }),
      cost: async () => shop.saveProduct({ ...(await product()), costPrice: choice % 7 ? money : null }),
    };
    try {
      await actions[kind]();
      outcomes.push(null);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.push(error.problem);
    }
  }
  return outcomes;
}
