import { expect, test } from '@jest/globals';
import { dueRanges, quickDues } from '@/src/rules/dues';
import { balanceWarning, quickAmounts, recentOrders, toCollect, viewsOf } from '@/src/rules/ledger';

const march = (day) => `2026-03-${day}`;
const dues = [
  ['10', 100],
  ['12', 200],
  ['14', 300],
  ['15', 50],
].map(([day, amount]) => ({ day: march(day), amount }));
const party = { balance: 1000, creditLimit: null, dues };

test.each([
  ['09', { next: 100, all: 1000 }],
  ['10', { due: 100, all: 1000 }],
  ['11', { overdue: 100, all: 1000 }],
  ['12', { overdue: 100, due: 300, all: 1000 }],
])('on %s March a payment offers %j', (day, offers) => {
  expect(quickAmounts(party, march(day), false)).toEqual(Object.entries(offers));
});

test('no amount is offered twice, nor one that is not there', () => {
  expect(quickAmounts({ ...party, balance: 650 }, march(20), false)).toEqual([['all', 650]]);
  expect(quickAmounts({ balance: -70, dues: [] }, march(20), true)).toEqual([['all', 70]]);
  expect(quickAmounts({ balance: 0, dues: [] }, march(20), false)).toEqual([]);
  expect(quickAmounts(party, march(20), true)).toEqual([]);
});

test('the round asks for what is due by today, or else for the next part', () => {
  expect(toCollect(party, march('09'))).toEqual({ day: march(10), amount: 100 });
  expect(toCollect(party, march(12))).toEqual({ day: march(10), amount: 300 });
  expect(dueRanges(march(12)).map((range) => toCollect(party, march(12), range))).toEqual([
    { day: march(10), amount: 100 },
    { day: march(12), amount: 200 },
    { day: march(14), amount: 350 },
  ]);
  expect(toCollect(party, march(15), dueRanges(march(15))[2])).toBeNull();
});

test.each([
  [100, -100, false, null],
  [100, -101, false, { about: 'overpaid', bound: 100 }],
  [-50, 0, false, null],
  [-50, 50, true, null],
  [-50, 51, true, { about: 'overRefunded', bound: 50 }],
  [-50, 51, false, null],
  [0, 500, true, null],
  [100, 401, false, { about: 'overLimit', bound: 500 }],
  [900, 0, false, null],
  [900, -1, false, null],
])('a balance of %i changed by %i (refund: %s) warns of %j', (balance, change, refund, warning) => {
  expect(balanceWarning({ balance, creditLimit: 500 }, change, refund)).toEqual(warning);
});

test('quick due dates never repeat a day', () => {
  expect(Object.fromEntries(quickDues(march(10)))).toEqual({
    week: march(17),
    halfMonth: march(25),
    month: '2026-04-10',
    monthEnd: march(31),
  });
  expect(quickDues(march(24)).map(([, day]) => day)).toEqual([march(31), '2026-04-08', '2026-04-24']);
  expect(quickDues(march(31)).map(([, day]) => day)).toEqual(['2026-04-07', '2026-04-15', '2026-04-30']);
});

test('a view with no one in it is not offered', () => {
  expect(viewsOf({ owed: 5, dueCount: 0, inCredit: 0, archived: 0 })).toEqual(['all', 'age']);
  expect(viewsOf({ owed: 5, dueCount: 1, inCredit: 2, archived: 3 })).toEqual([
    'all',
    'due',
    'age',
    'inCredit',
    'archived',
  ]);
});

test('only standing orders of products can be repeated', () => {
  const order = { kind: 'sale', voidedAt: null, lines: [{ productId: null }, { productId: 'tea' }] };
  const others = [{ kind: 'return' }, { voidedAt: 'then' }, { lines: [{ productId: null }] }];
  expect(recentOrders([...others.map((other) => ({ ...order, ...other })), order])).toEqual([order]);
  expect(recentOrders(Array(20).fill(order))).toHaveLength(8);
});
