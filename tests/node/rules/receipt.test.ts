import { expect, test } from '@jest/globals';
import { usualCost } from '@/src/rules/purchase';
import { beforeDiscount, discountIn, leftToReturn, savingIn, usualRefund } from '@/src/rules/sale';
import { line, product, record } from '../support/records';

const reduced = line({ qty: 3000, unitPrice: 1000, listPrice: 1200, total: 3000, net: 2700 });
const plain = line({ position: 1, qty: 1000, unitPrice: 500, total: 500, net: 450 });
const sale = record('sale', { lines: [reduced, plain] });
const back = (source, qty, net) => record('return', { lines: [line({ source, qty, total: net, net })] });

test('the saving is against list prices, and a return carries its share of the discount', () => {
  expect([discountIn(sale, null), savingIn(sale)]).toEqual([350, 950]);
  expect(beforeDiscount(back(0, 1000, 900).lines[0], sale)).toBe(1000);
  expect(discountIn(back(0, 2000, 1800), sale)).toBe(200);
  expect(beforeDiscount(plain, back(0, 1000, 900))).toBe(500);
});

test('a line that has all come back is not offered again', () => {
  expect(leftToReturn(sale, [back(0, 1000, 900), back(1, 1000, 450)])).toEqual([
    { line: reduced, before: 1000, left: 2000 },
  ]);
  expect(leftToReturn(sale, []).map(({ left }) => left)).toEqual([3000, 1000]);
});

test.each([
  ['credit', 1, 'credit'],
  ['credit', 0, 'cash'],
  ['credit', -1, 'cash'],
  ['card', 0, 'card'],
])('a sale by %s to someone with a balance of %d is refunded by %s', (method, balance, refund) => {
  expect(usualRefund(method, balance)).toBe(refund);
});

test('the usual cost is the last one, by the unit or the case, and only failing that the product’s own', () => {
  const last = { packSize: 24000, unitPrice: 10000, unitCost: 417 };
  const costs = (supply) => [null, 24000, 6000].map((packSize) => usualCost(supply, packSize));
  expect(costs({ product: product(), last })).toEqual([417, 10000, 2502]);
  expect(costs({ product: product(), last: null })).toEqual([9000, 216000, 54000]);
  expect(costs({ product: product({ costPrice: null }), last: null })).toEqual([null, null, null]);
});
