import { expect, test } from '@jest/globals';
import { fitsUnit, isWeighed, percentOf, priceOfLine, share, spread, worth } from '@/src/rules/money';
import { listPriceOf } from '@/src/rules/prices';
import { purchaseAmounts } from '@/src/rules/purchase';

test.each([
  [819, 9500, 7781],
  [1, 499, 0],
  [1, 500, 1],
  [3000, null, 0],
  [901_001, 9_999_999_999, 9_010_009_999_099],
])('%i thousandths at %s come to %i', (qty, price, total) => expect(worth(qty, price)).toBe(total));

test('a share is rounded once, halves up', () => {
  expect([share(2000, 1, 3), share(2000, 2, 3), share(5, 1, 2)]).toEqual([667, 1333, 3]);
});

test('a line in packs is priced by the pack', () => {
  expect(priceOfLine({ qty: 48000, packSize: 24000, unitPrice: 55000 })).toBe(110000);
  expect(priceOfLine({ qty: 48000, packSize: null, unitPrice: 2500 })).toBe(120000);
});

test.each([
  [100, [1000, 1000, 1000], [34, 33, 33]],
  [2, [1, 1, 1], [1, 1, 0]],
  [1000, [1000, 2000, 4000], [143, 286, 571]],
  [10, [100, 290, 110], [2, 6, 2]],
  [1, [100, 300], [0, 1]],
  [500, [0, 500], [0, 500]],
  [0, [0, 0], [0, 0]],
])('%i is spread over %j as %j', (amount, weights, parts) => expect(spread(amount, weights)).toEqual(parts));

test('pieces and boxes are whole, and the rest are weighed', () => {
  expect(['piece', 'box', 'kg', 'litre', 'metre'].map(isWeighed)).toEqual([false, false, true, true, true]);
  expect([fitsUnit(2000, 'box'), fitsUnit(2500, 'piece'), fitsUnit(2500, 'kg')]).toEqual([true, false, true]);
});

test('a percentage needs something to compare with', () => {
  expect([percentOf(1, 3), percentOf(-30, 40), percentOf(5, 0), percentOf(5, -1)]).toEqual([
    33,
    -75,
    null,
    null,
  ]);
});

test.each([
  [{ qty: 10000, packSize: null, costIs: 'unit', cost: 2800 }, [2800, 2800, 28000]],
  [{ qty: 1, packSize: null, costIs: 'unit', cost: 2800 }, [2800, 2800, 3]],
  [{ qty: 3000, packSize: null, costIs: 'total', cost: 10000 }, [3333, 3333, 10000]],
  [{ qty: 72000, packSize: 24000, costIs: 'unit', cost: 43000 }, [43000, 1792, 129000]],
  [{ qty: 72000, packSize: 24000, costIs: 'total', cost: 100000 }, [33333, 1389, 100000]],
])('a purchase line of %j', (line, [unitPrice, unitCost, total]) => {
  expect(purchaseAmounts(line)).toEqual({ unitPrice, unitCost, total });
});

test.each([
  [null, 2000, undefined, 2500],
  [null, 2000, { wholesale: true }, 2000],
  [null, null, { wholesale: true }, 2500],
  [null, 2000, { inPacks: true }, 60000],
  [55000, 2000, { inPacks: true }, 55000],
  [55000, null, { inPacks: true, wholesale: true }, 55000],
  [55000, 2000, { inPacks: true, wholesale: true }, 48000],
  [45000, 2000, { inPacks: true, wholesale: true }, 45000],
])('at 25.00, %s a case of 24 and %s wholesale, %j pays %i', (price, wholesalePrice, who, paid) => {
  expect(listPriceOf({ salePrice: 2500, wholesalePrice, pack: { size: 24000, price } }, who)).toBe(paid);
});
