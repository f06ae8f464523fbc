import { expect, test } from '@jest/globals';
import { costMetBy, dropsOut, inHistoryOrder, recosted } from '@/src/rules/costHistory';
import { outlookOf } from '@/src/rules/reorder';
import { ensureValueFits, isLow, makesReal, meet, stockDelta, stockValue } from '@/src/rules/stock';
import { line, product, record, refuses } from '../support/records';

const held = (quantity, costPrice) => ({ quantity, costPrice });

test.each([
  ['sale', null, held(-8000, 9000), 9000],
  ['sendBack', null, held(-8000, 9000), 9000],
  ['adjust', 'count', held(12000, 9000), 9000],
  ['start', null, held(12000, 9000), 9000],
  ['purchase', null, held(12000, 9833), 10000],
  ['return', null, held(12000, 9833), 10000],
  ['cost', null, held(2000, 10000), 10000],
  ['void', 'sale', held(12000, 9833), 10000],
  ['void', 'return', held(-8000, 9000), 10000],
  ['void', 'purchase', held(-8000, 9000), 10000],
  ['void', 'sendBack', held(12000, 9000), 10000],
  ['void', 'adjust', held(-8000, 9000), 10000],
  ['void', 'payment', held(2000, 9000), 10000],
])('2 at 90.00 meet a %s (%s) of 10 at 100.00', (kind, reason, after, lineCost) => {
  const { stock, lines } = meet({ kind, reason }, [line({ qty: 10000, unitCost: 10000 })], held(2000, 9000));
  expect([stock, lines[0].unitCost]).toEqual([after, lineCost]);
});

test.each([
  ['stock below zero has no weight', held(-5000, 9000), [[10000, 1200]], 1200],
  ['stock of unknown cost has none', held(5000, null), [[10000, 1200]], 1200],
  [
    'lines come in together',
    held(-1000, 9000),
    [
      [1000, 100],
      [2000, 201],
    ],
    167,
  ],
  ['goods of unknown cost leave the cost', held(-1000, 9000), [[1000, null]], 9000],
])('%s', (_, stock, lots, cost) => {
  const lines = lots.map(([qty, unitCost]) => line({ qty, unitCost }));
  expect(meet(record('return'), lines, stock).stock.costPrice).toBe(cost);
});

test('an untracked line moves neither quantity nor cost', () => {
  const lines = [line({ qty: 1000, unitCost: 5, tracked: false })];
  expect(stockDelta(record('sale'), lines)).toBe(0);
  expect(meet(record('return'), lines, held(0, 700)).stock).toEqual(held(0, 700));
});

test('a blank quantity becomes real by a count, or by a purchase that leaves it above zero', () => {
  const real = ([kind, reason, quantity]) => makesReal({ kind, reason }, quantity);
  expect(
    [
      ['adjust', 'count', 0],
      ['purchase', null, 1],
    ].map(real),
  ).toEqual([true, true]);
  expect(
    [
      ['purchase', null, 0],
      ['adjust', 'loss', 5],
      ['return', null, 5],
    ].map(real),
  ).toEqual([false, false, false]);
});

test('goods are never valued at more than a total may be', () => {
  const fits = (kind, qty) => () =>
    ensureValueFits(record(kind), [line({ qty, unitCost: 999_999_999_999 })], 'Tea');
  refuses(fits('adjust', -1001), 'totalTooBig');
  expect(fits('adjust', -1000)).not.toThrow();
  expect(fits('start', 5000)).not.toThrow();
});

test.each([
  [{ quantity: 5000 }, true],
  [{ quantity: 5001 }, false],
  [{ quantity: 1, lowStock: 0 }, false],
  [{ quantity: 0, lowStock: 0 }, true],
  [{ quantity: 0, warnLow: false }, false],
  [{ quantity: 0, tracked: false }, false],
  [{ quantity: 0, counted: false }, false],
  [{ quantity: 0, archived: true }, false],
])('with a default threshold of 5, %j is low: %s', (fields, low) =>
  expect(isLow(product(fields), 5000)).toBe(low),
);

test('stock below zero is worth nothing', () => {
  expect([held(2500, 9000), held(-2500, 9000)].map(stockValue)).toEqual([22500, 0]);
});

test.each([
  ['lasts a week', new Date(2025, 0, 1), 14000, 60000, { due: true, daysLeft: 7, suggested: 14000 }],
  ['lasts longer', new Date(2025, 0, 1), 15000, 60000, { due: false, daysLeft: 7, suggested: 13000 }],
  [
    'is paced by its own two days',
    new Date(2026, 2, 1, 12),
    15000,
    6000,
    { due: true, daysLeft: 5, suggested: 27000 },
  ],
  ['is low and unsold', new Date(2025, 0, 1), -2000, 0, { due: true, daysLeft: null, suggested: 10000 }],
])('a product that %s', (_, created, quantity, sold, outlook) => {
  expect(
    outlookOf(product({ quantity, createdAt: created.toISOString() }), sold, '2026-03-02', 5000),
  ).toMatchObject(outlook);
});

const step = (place, kind, qty, unitCost, { filledAt = null, costBefore = null, ...fields } = {}) =>
  record(kind, {
    seq: place,
    place,
    parentPlace: null,
    lines: [line({ qty, unitCost, filledAt, costBefore })],
    ...fields,
  });
const costs = ({ changed }) =>
  changed.map(({ place, lines: [{ unitCost, filledAt }] }) => [place, unitCost, filledAt]);

test.each([
  ['purchase', { voidedAt: 'then' }, true],
  ['void', { reason: 'purchase' }, true],
  ['cost', { replaced: true }, true],
  ['purchase', {}, false],
  ['sale', { voidedAt: 'then' }, false],
  ['void', { reason: 'sale' }, false],
])('a %s with %j leaves the history of costs: %s', (kind, fields, out) =>
  expect(dropsOut(record(kind, fields))).toBe(out),
);

test('a corrected cost stands before the record whose place it shares', () => {
  const steps = [
    step(5, 'sale'),
    step(3, 'cost', 0, 1, { seq: 9 }),
    step(3, 'sale'),
    step(3, 'cost', 0, 1, { seq: 8 }),
    step(2, 'sale', 0, 1, { seq: 7 }),
  ];
  expect(inHistoryOrder(steps).map(({ seq }) => seq)).toEqual([7, 8, 9, 3, 5]);
});

test('a step tells the cost that it met, unless it follows its parent', () => {
  const steps = [
    step(1, 'sale', 1, 900),
    step(1, 'sale', 1, 900, { filledAt: 4 }),
    step(1, 'purchase', 1, 900, { costBefore: 700 }),
    step(1, 'cost', 0, 900, { costBefore: 600 }),
    step(1, 'return', 1, 900),
  ];
  expect(steps.map(costMetBy)).toEqual([900, null, 700, 600, undefined]);
});

test('the first cost fills in earlier lines once, and a later return comes in at it', () => {
  const uncosted = [step(1, 'start', 1000, null), step(2, 'sale', 5000, null)];
  const history = [
    step(3, 'return', 1000, null, { parentPlace: 2 }),
    step(4, 'void', 1000, null, { parentPlace: 3, reason: 'return' }),
    step(5, 'cost', 0, null, { fillsCosts: true }),
    step(6, 'purchase', 5000, 1200, { fillsCosts: true }),
    step(7, 'cost', 0, 2000, { fillsCosts: true, costBefore: 1200 }),
    step(8, 'return', 1000, null, { parentPlace: 2 }),
  ];
  const result = recosted(held(-4000, null), uncosted, history);
  expect(costs(result)).toEqual([
    [2, 1200, 6],
    [3, 1200, 6],
    [4, 1200, 6],
    [8, 1200, null],
  ]);
  expect(result.costPrice).toBe(1600);
});

test('without the purchase that filled them in, lines are of unknown cost again', () => {
  const filled = (place) => step(place, 'sale', 1000, 1200, { filledAt: 9 });
  const result = recosted(held(0, null), [filled(1)], [filled(2), step(3, 'purchase', 1000, 500)]);
  expect(costs(result)).toEqual([
    [1, null, null],
    [2, null, null],
  ]);
});

test('only what changed is given back, down to the place that filled it and the cost that it met', () => {
  const both = { ...step(3, 'sale'), lines: [line({ unitCost: 1200 }), line({ unitCost: 1 })] };
  const history = [
    step(1, 'sale', 1000, 1200, { filledAt: 9 }),
    step(2, 'cost', 0, 1200, { fillsCosts: true, costBefore: 5 }),
    both,
    step(4, 'sale', 1000, 1200),
    step(5, 'return', 1000, 1200, { parentPlace: 0 }),
  ];
  expect(costs(recosted(held(0, null), [], history))).toEqual([
    [1, 1200, 2],
    [2, 1200, null],
    [3, 1200, null],
  ]);
});
