import { expect, test } from '@jest/globals';
import { differenceOf, drawerChange, isAfter } from '@/src/rules/drawer';
import { NO_FIGURES, costedPart, figuresOf, kindsBehind, sumFigures, withResults } from '@/src/rules/figures';
import { tallyOf } from '@/src/rules/tally';
import { line, record } from '../support/records';

const lines = [line({ qty: 2000, unitCost: 300, net: 900 }), line({ productId: null, qty: 1000, net: 100 })];
const sold = { sales: 1000, saleCount: 1, cost: 600, uncosted: 100 };
const moved = [
  line({ qty: -2000, unitCost: 300 }),
  line({ qty: 1000, unitCost: 50 }),
  line({ qty: 9000, unitCost: 7, baseline: true }),
];

test.each([
  ['sale', { method: 'cash', lines }, { ...sold, cash: 1000 }],
  ['sale', { method: 'cash', cardPart: 300, lines }, { ...sold, cash: 700, card: 300 }],
  ['sale', { method: 'card', lines }, { ...sold, card: 1000 }],
  ['sale', { method: 'transfer', lines }, { ...sold, transfer: 1000 }],
  ['sale', { method: 'credit', lines }, { ...sold, credit: 1000 }],
  ['sale', { method: 'cash', lines, voidedAt: 'then' }, {}],
  [
    'return',
    { method: 'cash', lines },
    { returns: 1000, returnedCost: 600, uncosted: -100, cashRefunds: 1000 },
  ],
  ['purchase', { method: 'card', lines }, { purchases: 1000, cardPurchases: 1000 }],
  ['purchase', { method: 'credit', lines }, { purchases: 1000 }],
  ['sendBack', { method: 'cash', lines }, { sentBack: 1000, sentBackGain: 300, cashSentBack: 1000 }],
  [
    'payment',
    { method: 'cash', side: 'customer', reason: 'settlement' },
    { collected: 1000, cashPaymentsIn: 1000 },
  ],
  ['payment', { method: 'cash', side: 'customer', reason: 'refund' }, { cashPaymentsOut: 1000 }],
  [
    'payment',
    { method: 'card', side: 'supplier', reason: 'settlement' },
    { supplierPaid: 1000, cardPaymentsOut: 1000 },
  ],
  ['payment', { method: 'transfer', side: 'supplier', reason: 'refund' }, { transferPaymentsIn: 1000 }],
  ['entry', { side: 'customer', reason: 'writeOff', total: -1000 }, { writeOffs: 1000 }],
  ['entry', { side: 'supplier', reason: 'writeOff', total: -1000 }, {}],
  ['entry', { side: 'customer', reason: 'correction', total: -1000 }, {}],
  ['expense', { method: 'cash', reason: 'rent' }, { expenses: 1000, rentSpent: 1000, cashExpenses: 1000 }],
  ['income', { method: 'cash' }, { income: 1000, cashIncome: 1000 }],
  ['ownCash', { reason: 'takenOut' }, { takenOut: 1000 }],
  ['drawer', { reason: 'counted' }, {}],
  ['opening', { side: 'customer' }, {}],
  ['adjust', { reason: 'count', lines: moved }, { countShort: 600, countOver: 50 }],
  ['adjust', { reason: 'loss', lines: [moved[0]] }, { losses: 600 }],
  ['adjust', { reason: 'damage', lines: [moved[0]] }, { losses: 600 }],
  ['adjust', { reason: 'own', lines: [moved[0]] }, { ownUse: 600 }],
])('the figures of a %s, case %#', (kind, fields, figures) => {
  expect(figuresOf(record(kind, { total: 1000, ...fields }))).toStrictEqual(figures);
});

test('returned costs are differences of rounded running sums', () => {
  const costAfter = (returnedBefore) =>
    figuresOf(record('return', { lines: [line({ qty: 500, unitCost: 101, returnedBefore })] })).returnedCost;
  expect([0, 500].map(costAfter)).toEqual([51, 50]);
});

test('profit, earnings and the result', () => {
  const trade = {
    sales: 100000,
    returns: 10000,
    cost: 60000,
    returnedCost: 7000,
    expenses: 5000,
    collected: 999,
    purchases: 999,
  };
  const beside = { income: 400, losses: 30, writeOffs: 2, sentBackGain: 1000, ownUse: 999, countShort: 999 };
  expect(withResults(sumFigures([trade, beside]))).toMatchObject({ gross: 37000, net: 32000, result: 33368 });
});

test('the owner’s cash is in the drawer, and not in the cash change', () => {
  const cashIn = {
    cash: 9000000,
    cashPaymentsIn: 800000,
    cashIncome: 70000,
    cashSentBack: 6000,
    card: 999,
    cardIncome: 999,
  };
  const cashOut = { cashPaymentsOut: 1000, cashRefunds: 200, cashPurchases: 30, cashExpenses: 4 };
  const figures = { ...NO_FIGURES, ...cashIn, ...cashOut, putIn: 500, takenOut: 100 };
  expect([withResults(figures).cashChange, drawerChange(figures)]).toEqual([9874766, 9875166]);
});

test('a record is after a count on a later day, or on a later turn of the same day', () => {
  const after = ([day, turn]) => isAfter({ day: `2026-03-0${day}`, turn }, { day: '2026-03-02', turn: 5 });
  expect(
    [
      [3, 0],
      [2, 6],
      [2, 5],
      [2, 0],
      [1, 9],
    ].map(after),
  ).toEqual([true, true, false, false, false]);
  expect([64000, null].map((expected) => differenceOf({ total: 63500, expected }))).toEqual([-500, null]);
});

test('a margin leaves out the lines of unknown cost', () => {
  expect(costedPart({ revenue: 1000, uncosted: 900, cost: 80 })).toEqual({ revenue: 100, profit: 20 });
  expect(costedPart({ revenue: 1000, uncosted: 0, cost: 0 })).toEqual({ revenue: 1000, profit: 1000 });
  expect(costedPart({ revenue: 0, uncosted: 0, cost: 80 })).toEqual({ revenue: 0, profit: -80 });
  expect(costedPart({ revenue: 900, uncosted: 900, cost: 0 })).toBeNull();
});

test('a figure names the kinds behind it', () => {
  expect(['uncosted', 'cashSentBack'].map(kindsBehind)).toEqual([['sale', 'return'], ['sendBack']]);
});

test('products count after returns, and a supplier’s volume after goods sent back', () => {
  const trade = (kind, partyId, total, fields) =>
    record(kind, { method: 'credit', partyId, total, lines, ...fields });
  const back = [line({ qty: 500, unitCost: 300, net: 225 })];
  const day = '2026-03-02';
  const { hours, products, parties } = tallyOf(
    [
      trade('sale', 'cafe', 1000),
      trade('sale', null, 1000),
      trade('sale', 'cafe', 1000, { voidedAt: 'then' }),
      trade('return', 'cafe', 225, { lines: back }),
      trade('sendBack', 'mill', 200, { hour: 10 }),
      record('payment', { partyId: 'deli', side: 'customer' }),
    ],
    [trade('purchase', 'mill', 700, { hour: 10 })],
  );
  expect(hours).toMatchObject([
    { hour: 9, figures: { sales: 2000, returns: 225 } },
    { hour: 10, figures: { purchases: -700 } },
  ]);
  expect(products).toEqual([
    { day, productId: 'tea', qty: 3500, revenue: 1575, cost: 1050, uncosted: 0, sales: 2 },
    { day, productId: '', qty: 2000, revenue: 200, cost: 0, uncosted: 200, sales: 2 },
  ]);
  expect(parties).toEqual([
    { day, partyId: 'cafe', side: 'customer', amount: 1000, count: 1 },
    { day, partyId: 'mill', side: 'supplier', amount: -900, count: -1 },
  ]);
});
