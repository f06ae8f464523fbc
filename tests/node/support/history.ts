// Generated stretches of shop life. Every step picks something that can be done, so a refusal fails the test.
import fc from 'fast-check';
import { purchaseCorrection, saleCorrection } from '@/src/rules/correction';
import { addDays, dayOf } from '@/src/rules/days';
import { isVoidable, kindOf } from '@/src/rules/kinds';
import { standing } from '@/src/rules/records';
import { EVERY_ROW } from '@/src/service/walk';
import { partyDraft, productDraft, purchaseDraft, saleDraft } from './shop';

export const PRODUCTS = ['Çay', 'Şeker', 'Un', 'Kahve'];

export const ACTIONS =
  'sale purchase sendBack return void correct payment entry expense income ownCash drawer adjust cost'.split(
    ' ',
  );

export const histories = fc.array(
  fc.record({
    kind: fc.constantFrom(...ACTIONS, 'sale', 'sale', 'sale', 'purchase', 'void'),
    products: fc.array(fc.constantFrom(...PRODUCTS), { minLength: 1, maxLength: 3 }),
    qty: fc.integer({ min: 1, max: 9000 }),
    money: fc.integer({ min: 2000, max: 90000 }),
    choice: fc.noBias(fc.nat(1000)),
    hours: fc.oneof(fc.nat(3), fc.nat(200)),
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

export const everyRecord = ({ storage }) => storage.read((tables) => tables.recordsAfter(0, EVERY_ROW.limit));

/** The standing records that nothing keeps from being voided. Only a sale's newest return is among them. */
export function voidable(records) {
  const newestReturn = new Map(standing(records, 'return').map(({ parentId, id }) => [parentId, id]));
  return records.filter(
    (record) =>
      isVoidable(record) &&
      record.voidedAt === null &&
      (record.kind === 'return'
        ? newestReturn.get(record.parentId) === record.id
        : !newestReturn.has(record.id)),
  );
}

export const correctable = (records) => voidable(records).filter((record) => kindOf(record).correctable);

const amountCorrection = (record) => ({
  ...record,
  corrects: record.id,
  amount: Math.abs(record.total),
  category: record.reason,
  refund: record.reason === 'refund',
});

const CORRECTIONS = {
  sale: ['saveSale', saleCorrection],
  purchase: ['savePurchase', purchaseCorrection],
  sendBack: ['saveSendBack', purchaseCorrection],
  payment: ['recordPayment', amountCorrection],
  entry: ['recordEntry', amountCorrection],
  expense: ['recordExpense', amountCorrection],
  income: ['recordIncome', amountCorrection],
  ownCash: ['recordOwnCash', amountCorrection],
};

/** Corrects a record with nothing edited. */
export async function correct(shop, oldId, id) {
  const { record, children } = await shop.getRecord(oldId);
  const [save, draftOf] = CORRECTIONS[record.kind];
  return shop[save]({ ...draftOf(record, children), id });
}

function actionsOf(opened, id, { products, qty, money, choice }) {
  const { shop, clock } = opened;
  const oneOf = (items) => items[choice % items.length];
  const day = addDays(dayOf(clock.now), choice % 3 ? 0 : -(choice % 40));
  const terms = choice % 5 < 2 ? { due: addDays(day, choice % 50), instalments: 1 + (choice % 7) } : {};
  const method = oneOf(['cash', 'credit', 'card', 'credit', 'transfer', 'cash', 'credit']);
  const paidNow = method === 'credit' && choice % 2 ? { amount: 1, method: 'cash' } : null;
  const trade = { ...terms, day, method, paidNow, keepCounts: choice % 2 === 0 };
  const lines = products.map((product, line) => [product, qty + line, money + line]);
  const stocked = lines.map(([product, ...rest]) => [product === 'Kahve' ? 'Un' : product, ...rest]);
  const amount = { id, day, amount: money, method: oneOf(['cash', 'cash', 'card', 'transfer', 'cash']) };
  const partyId = oneOf(['cafe', 'mill']);
  const sell = (saleId) => {
    const customer = method === 'credit' || choice % 4 ? 'cafe' : null;
    return shop.saveSale(
      saleDraft(saleId, lines, { ...trade, partyId: customer, discount: { kind: 'percent', value: choice } }),
    );
  };
  /** One of the history's own records that suit, or else a new sale. */
  const target = async (suitable) =>
    oneOf(suitable(await everyRecord(opened)).filter((record) => /^[a-z]+\d/.test(record.id))) ??
    sell(`${id}-sale`);
  const withGoodsLeft = (records) =>
    standing(records, 'sale').filter(
      (sale) => sale.lines[0].qty > 200 * (1 + records.filter(({ parentId }) => parentId === sale.id).length),
    );

  return {
    sale: () => sell(id),
    purchase: () => shop.savePurchase(purchaseDraft(id, stocked, { ...trade, partyId: 'mill' })),
    sendBack: () => shop.saveSendBack(purchaseDraft(id, stocked, { ...trade, partyId: 'mill' })),
    async return() {
      const sale = await target(withGoodsLeft);
      const back = [{ position: 0, qty: Math.min(1 + (qty % 200), sale.lines[0].qty) }];
      await shop.saveReturn({ id, saleId: sale.id, method: sale.partyId ? method : 'cash', lines: back });
    },
    void: async () => shop.voidRecord((await target(voidable)).id),
    correct: async () => correct(shop, (await target(correctable)).id, id),
    payment: () => shop.recordPayment({ ...amount, partyId, refund: choice % 7 === 0 }),
    entry: () =>
      shop.recordEntry({ ...amount, ...terms, partyId, reason: choice % 7 < 5 ? 'charge' : 'writeOff' }),
    expense: () => shop.recordExpense({ ...amount, category: oneOf(['rent', 'other']) }),
    income: () => shop.recordIncome(amount),
    ownCash: () => shop.recordOwnCash({ ...amount, reason: oneOf(['putIn', 'takenOut']) }),
    drawer: () =>
      shop.countDrawer({
        id,
        counted: money,
        ...oneOf([{}, { dayBegan: true, tookShortage: qty % 2 === 0 }, { left: 1000, tookShortage: true }]),
      }),
    adjust() {
      const [reason, change] = oneOf([
        ['count', { quantity: qty, seen: 4000 }],
        ['loss', { lost: qty }],
        ['own', { lost: qty }],
      ]);
      return shop.adjustStock({ id, reason, lines: [{ productId: stocked[0][0], ...change }] });
    },
    cost: () =>
      shop.saveCosts([
        {
          id: products[0],
          costPrice: choice % 7 > 1 ? money : null,
          costSince: choice % 2 ? day : undefined,
        },
      ]),
  };
}

export async function play(opened, steps, prefix = 'r') {
  for (const [index, step] of steps.entries()) {
    opened.clock.now = new Date(opened.clock.now.getTime() + step.hours * 3_600_000);
    await actionsOf(opened, `${prefix}${index}`, step)[step.kind]();
  }
}
