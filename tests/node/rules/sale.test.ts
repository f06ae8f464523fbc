import { expect, test } from '@jest/globals';
import { amountDue, changeDue, checkedLine, pricedSale, returnLines, saleTotals } from '@/src/rules/sale';
import { line, record, refuses } from '../support/records';

const item = (fields = {}) => ({
  productId: 'tea',
  name: 'Tea',
  unit: 'piece',
  qty: 1000,
  packSize: null,
  unitPrice: 12000,
  listPrice: null,
  amount: null,
  ...fields,
});
const lines = [item(), item({ unitPrice: 1250 })];
const sale = (fields = {}) => ({
  lines,
  discount: null,
  method: 'cash',
  partyId: null,
  cardPart: null,
  tendered: null,
  paidNow: null,
  ...fields,
});
const onCredit = { method: 'credit', partyId: 'cafe' };
const MOST = 999_999_999_999;

test.each([
  [null, 0, [12000, 1250]],
  [{ kind: 'amount', value: 1000 }, 1000, [11094, 1156]],
  [{ kind: 'percent', value: 1500 }, 1988, [10200, 1062]],
  [{ kind: 'percent', value: 10000 }, 13250, [0, 0]],
])('a discount of %j on 132.50', (offer, discount, nets) => {
  const priced = pricedSale(sale({ discount: offer }));
  expect(priced).toMatchObject({
    discount,
    total: 13250 - discount,
    lines: [{ total: 12000 }, { total: 1250 }],
  });
  expect(priced.lines.map(({ net }) => net)).toEqual(nets);
});

test('the live total never goes below zero', () => {
  expect(saleTotals(lines, { kind: 'amount', value: 20000 })).toEqual({
    subtotal: 13250,
    discount: 20000,
    total: 0,
  });
});

test('a weighed product sold by amount charges that amount', () => {
  const [cheese] = pricedSale(sale({ lines: [item({ unit: 'kg', unitPrice: 32000, amount: 10000 })] })).lines;
  expect(cheese).toMatchObject({ qty: 313, total: 10000 });
});

test('an open line is one amount', () => {
  expect(checkedLine(item({ productId: null, unit: 'kg', qty: 0, amount: 500 }))).toMatchObject({
    unit: 'piece',
    qty: 1000,
    unitPrice: 0,
  });
});

test.each([
  [{ productId: null }, 'aboveZero'],
  [{ qty: 0 }, 'aboveZero'],
  [{ qty: 1500 }, 'badCount'],
  [{ qty: 30000, packSize: 24000 }, 'wholePacks'],
  [{ amount: 12000 }, 'badCount'],
  [{ unit: 'kg', packSize: 1000, amount: 12000 }, 'badCount'],
  [{ unit: 'kg', amount: 500, unitPrice: 0 }, 'amountNeedsPrice'],
  [{ unit: 'kg', amount: 5 }, 'amountTooSmall'],
  [{ qty: 2000, unitPrice: MOST }, 'totalTooBig'],
])('a line with %j is refused as %s', (fields, problem) => refuses(() => checkedLine(item(fields)), problem));

test.each([
  [{ lines: [item({ unitPrice: MOST }), item({ unitPrice: 1 })] }, 'totalTooBig'],
  [{ discount: { kind: 'amount', value: 13251 } }, 'discountTooBig'],
  [{ method: 'credit' }, 'needsCustomer'],
  [{ cardPart: 0 }, 'badCardPart'],
  [{ cardPart: 13250 }, 'badCardPart'],
  [{ cardPart: 100, method: 'card' }, 'badCardPart'],
  [{ tendered: 13249 }, 'tenderedTooLittle'],
  [{ tendered: 20000, method: 'card' }, 'tenderedTooLittle'],
  [{ paidNow: { amount: 100 } }, 'invalid'],
  [{ ...onCredit, lines: [lines[1]], paidNow: { amount: 10000 } }, 'paidNowTooBig'],
])('a sale with %j is refused as %s', (fields, problem) => refuses(() => pricedSale(sale(fields)), problem));

test.each([
  [{ tendered: 13250 }, 13250],
  [{ cardPart: 13249, tendered: 1 }, 13250],
  [{ exchange: { refund: 13000 }, tendered: 250 }, 13250],
  [{ ...onCredit, paidNow: { amount: 13250 } }, 13250],
  [{ lines: [item({ qty: 48000, packSize: 24000 })] }, 24000],
  [{ lines: [item({ unitPrice: MOST })] }, MOST],
])('a sale with %j comes to %i', (fields, total) => expect(pricedSale(sale(fields)).total).toBe(total));

test('change is what was handed over, less the cash that is due', () => {
  const change = ([cardPart, tendered]) => changeDue(13250, { cardPart, tendered });
  expect(
    [
      [null, 20000],
      [10000, 5000],
      [null, 10000],
      [null, null],
    ].map(change),
  ).toEqual([6750, 1750, -3250, null]);
  expect(amountDue(10000, { exchange: { refund: 12000 } })).toBe(-2000);
});

const threeSold = record('sale', {
  lines: [line({ name: 'Tea', qty: 3000, unitPrice: 1000, total: 3000, net: 2000, unitCost: 500 })],
});
const back = (qty, fields) => record('return', { lines: [line({ source: 0, qty })], ...fields });
const one = { position: 0, qty: 1000 };

test('part refunds add up to the line after its discount', () => {
  expect(returnLines(threeSold, [], [one, one, one]).map(({ net }) => net)).toEqual([667, 666, 667]);
  const earlier = [back(1000), back(1000, { voidedAt: 'then' }), record('payment')];
  expect(returnLines(threeSold, earlier, [one])).toMatchObject([
    {
      productId: 'tea',
      source: 0,
      qty: 1000,
      unitPrice: 1000,
      unitCost: 500,
      total: 666,
      net: 666,
      returnedBefore: 1000,
    },
  ]);
});

test('no more comes back than was sold', () => {
  refuses(() => returnLines(threeSold, [back(1000), back(2000)], [one]), 'returnTooMuch');
  refuses(() => returnLines(threeSold, [], [{ position: 0, qty: 500 }]), 'badCount');
  refuses(() => returnLines(threeSold, [], [{ position: 1, qty: 1000 }]), 'notFound');
});
