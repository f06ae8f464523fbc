import { expect, test } from '@jest/globals';
import {
  EMPTY_ACCOUNT,
  balanceDelta,
  bandRanges,
  otherWay,
  passesLimit,
  unsettled,
} from '@/src/rules/balance';
import { dueTerms, instalmentsOf, lastDueOf, nextDueOf, overdueOf, unsettledDues } from '@/src/rules/dues';
import { record, refuses } from '../support/records';

test.each([
  ['sale', { method: 'credit' }, 500],
  ['sale', { method: 'transfer' }, 0],
  ['sale', { method: 'credit', voidedAt: 'then' }, 0],
  ['return', { method: 'credit' }, -500],
  ['return', { method: 'cash' }, 0],
  ['purchase', { method: 'credit' }, 500],
  ['sendBack', { method: 'credit' }, -500],
  ['sendBack', { method: 'card' }, 0],
  ['payment', { reason: 'settlement' }, -500],
  ['payment', { reason: 'refund' }, 500],
  ['entry', { total: -500 }, -500],
  ['opening', {}, 500],
  ['expense', {}, 0],
])('a %s of 5.00 with %j moves a balance by %i', (kind, fields, delta) => {
  expect(balanceDelta(record(kind, { total: 500, ...fields }))).toBe(delta);
});

const on = (day, amount) => ({ day: `2026-${day}`, amount });

test('payments settle the oldest debt first', () => {
  const newestFirst = [on('03-02', 300), on('02-15', 0), on('02-01', 500), on('01-01', 700)];
  expect(unsettled(600, newestFirst)).toEqual([on('03-02', 300), on('02-01', 300)]);
  expect(unsettled(300, newestFirst)).toEqual([on('03-02', 300)]);
  expect(unsettled(-1, newestFirst)).toEqual([]);
});

test('the age bands are 0–30, 31–60, 61–90 and over 90 days', () => {
  expect(bandRanges('2026-04-01')).toEqual([
    { from: '2026-03-02', to: '2999-12-31' },
    { from: '2026-01-31', to: '2026-03-01' },
    { from: '2026-01-01', to: '2026-01-30' },
    { from: '1900-01-01', to: '2025-12-31' },
  ]);
});

test('a credit limit is passed only above it', () => {
  const passes = (creditLimit) => passesLimit({ creditLimit }, 500);
  expect([499, 500, null].map(passes)).toEqual([true, false, false]);
});

test('a due date is the one chosen, or follows the usual term', () => {
  const terms = (draft, termDays = 30) => dueTerms(draft, '2026-03-02', { termDays });
  expect(terms({})).toEqual({ due: '2026-04-01', instalments: 1 });
  expect([terms({ due: null }).due, terms({}, null).due]).toEqual([null, null]);
  expect(terms({ due: '2026-03-02', instalments: 3 })).toEqual({ due: '2026-03-02', instalments: 3 });
  refuses(() => terms({ due: '2026-03-01' }), 'dueTooEarly');
  refuses(() => terms({ due: null, instalments: 2 }), 'needsDueDate');
});

test('the earlier instalments take the odd kuruş', () => {
  expect(instalmentsOf(100001, '2026-01-31', 3)).toEqual([
    on('01-31', 33334),
    on('02-28', 33334),
    on('03-31', 33333),
  ]);
  expect(lastDueOf({ due: '2026-01-31', instalments: 3 })).toBe('2026-03-31');
  expect(lastDueOf({ due: null, instalments: 1 })).toBeNull();
});

const debt = (place, day, amount, fields = {}) => ({
  place,
  ...on(day, amount),
  due: null,
  instalments: 1,
  paid: 0,
  returned: 0,
  ...fields,
});
const coat = debt(1, '01-05', 120000, { due: '2026-01-31', instalments: 3, paid: 20000 });

test('money goes to what falls due first', () => {
  const bill = debt(2, '02-01', 15000, { due: '2026-02-07' });
  expect(unsettledDues(100000, [coat], true)).toEqual([
    on('01-31', 33334),
    on('02-28', 33333),
    on('03-31', 33333),
  ]);
  expect(unsettledDues(70000, [coat, bill], true)).toEqual([
    on('02-07', 3334),
    on('02-28', 33333),
    on('03-31', 33333),
  ]);
});

test('a debt without a due date takes its turn on its own day, by entry order, and is never due', () => {
  const [dated, undated] = [
    debt(2, '02-01', 500, { due: '2026-02-07' }),
    (place) => debt(place, '02-07', 300),
  ];
  expect(unsettledDues(600, [dated, undated(3)], true)).toEqual([on('02-07', 300)]);
  expect(unsettledDues(600, [undated(1), dated], true)).toEqual([on('02-07', 500)]);
  expect(unsettledDues(700, [dated, { ...dated, place: 4 }], true)).toEqual([on('02-07', 700)]);
});

test('a return comes off its own sale’s last parts, and too much paid now leaves no part', () => {
  expect(unsettledDues(60000, [{ ...coat, returned: 40000 }], true)).toEqual([
    on('01-31', 33334),
    on('02-28', 26666),
  ]);
  expect(unsettledDues(100, [{ ...coat, paid: 130000 }], true)).toEqual([]);
});

test('the latest debts are enough only if nothing unread could come after what is owed', () => {
  const latest = [coat, debt(2, '02-28', 900)];
  expect(unsettledDues(33333, latest, false)).toEqual([on('03-31', 33333)]);
  expect(unsettledDues(33334, latest, false)).toBeNull();
  expect(unsettledDues(1, [coat], false)).toBeNull();
});

test('what is due today is not overdue', () => {
  const account = { dues: [on('01-31', 100), on('02-28', 20), on('03-31', 3)] };
  expect(['2026-01-31', '2026-02-01', '2026-03-01'].map((today) => overdueOf(account, today))).toEqual([
    0, 100, 120,
  ]);
  expect([nextDueOf(account), nextDueOf(EMPTY_ACCOUNT)]).toEqual(['2026-01-31', null]);
});

test('money handed to a customer is a refund only if some of theirs was held', () => {
  expect([-1, 0, 1].map(otherWay)).toEqual(['refund', 'loan', 'loan']);
});
