import { describe, expect, test } from '@jest/globals';
import { afterSale } from '@/src/rules/afterSale';
import {
  atPresentPrices,
  cartSums,
  emptyCart,
  isPlain,
  itemCount,
  lastLine,
  oneOf,
  quantityIn,
  shortages,
  takenBy,
  withCustomer,
  withLine,
  withMethod,
  withMore,
  withoutLine,
} from '@/src/rules/cart';
import { byId } from '@/src/rules/collections';
import { lessPercent } from '@/src/rules/prices';
import { likelyNotes } from '@/src/rules/sale';
import { handedBack, named, splitCart, switched, tabsIn } from '@/src/rules/tabs';
import { productDraft } from '../support/shop';

const product = (id, fields) =>
  productDraft(id, { quantity: 10_000, counted: true, archived: false, ...fields });
const tea = product('tea');
const bread = product('bread', { salePrice: 1250 });
const cheese = product('cheese', { unit: 'kg', salePrice: 20000 });
const water = product('water', {
  salePrice: 1000,
  wholesalePrice: 800,
  pack: { size: 24_000, price: 20000 },
});
const shirt = product('shirt M', { family: { id: 'shirt' } });

const some = (item, qty, fields) => ({ ...oneOf(item), qty, ...fields });
const cartOf = (lines, fields) => ({ ...lines.reduce(withMore, emptyCart('cart')), ...fields });
const shown = ({ lines }) => lines.map(({ name, qty, unitPrice }) => `${name} ${qty} ${unitPrice}`);
const off = (value) => ({ kind: 'amount', value });

describe('lines', () => {
  test('the same goods at the same price share a line, and the last one touched is named', () => {
    const cart = cartOf([oneOf(tea), oneOf(shirt), some(tea, 1000, { unitPrice: 100 }), some(tea, 2000)]);
    expect(shown(cart)).toEqual(['tea 3000 12000', 'shirt M 1000 12000', 'tea 1000 100']);
    expect([lastLine(cart).key, lastLine(withoutLine(cart, 1)).key]).toEqual([1, 3]);
    expect(['tea', 'shirt', 'bread'].map((id) => quantityIn(cart, id))).toEqual([4000, 1000, 0]);
  });

  test('each weighing is a line and one item, and so is a case', () => {
    const inPacks = oneOf(water, { inPacks: true });
    const weighings = [
      some(cheese, 250),
      oneOf(cheese),
      some(cheese, 250),
      some(cheese, 0, { amount: 20000 }),
    ];
    const cart = cartOf([...weighings, inPacks, some(water, 3000, { unitPrice: 20000 }), inPacks]);
    expect(cart.lines.map(({ qty }) => qty)).toEqual([250, 1000, 250, 1000, 48_000, 3000]);
    expect(itemCount(cart)).toBe(9);
    expect(itemCount(cartOf([some(cheese, 3000), some(cheese, 10_000, { packSize: 5000 })]))).toBe(3);
  });

  test('a cart holds 2,000 lines', () => {
    const full = {
      ...emptyCart(''),
      lines: Array.from({ length: 2000 }, (_, key) => ({ ...oneOf(tea), key })),
    };
    expect(withLine(full, { ...oneOf(bread), key: 7 }).lines[7].name).toBe('bread');
    expect(() => withLine(full, oneOf(bread))).toThrow('tooManyLines');
  });

  test('an emptied cart keeps nothing, unless it corrects a sale', () => {
    const agreed = {
      discount: off(2000),
      partyId: 'cafe',
      method: 'credit',
      name: 'Table 4',
      day: '2026-03-01',
    };
    const blank = {
      discount: null,
      method: 'cash',
      partyId: null,
      cardPart: null,
      tendered: null,
      paidNow: null,
    };
    expect(withoutLine(cartOf([oneOf(tea)], agreed), 1)).toEqual({
      id: 'cart',
      lines: [],
      wholesale: false,
      ...blank,
    });
    expect(withoutLine(cartOf([oneOf(tea), oneOf(bread)], agreed), 1)).toMatchObject(agreed);
    expect(withoutLine(cartOf([oneOf(tea)], { corrects: 'sale' }), 1)).toMatchObject({
      corrects: 'sale',
      lines: [],
    });
  });
});

describe('prices', () => {
  const today = byId([
    { ...tea, salePrice: 13000 },
    { ...bread, salePrice: 0 },
    { ...cheese, salePrice: 1 },
    water,
  ]);

  test('a line at the list price follows it; a typed price, an amount and a price gone to 0 stay', () => {
    const lines = [
      oneOf(tea),
      some(tea, 1000, { unitPrice: 100, typed: true }),
      some(cheese, 0, { amount: 5000 }),
      oneOf(bread),
      oneOf(shirt),
    ];
    const cart = atPresentPrices(cartOf(lines), today);
    expect(cart.lines.map(({ unitPrice }) => unitPrice)).toEqual([13000, 100, 20000, 1250, 12000]);
    expect(cart.lines[1].listPrice).toBe(13000);
    expect(atPresentPrices(cart, today)).toBe(cart);
  });

  test('a price stays typed when more is added to its line', () => {
    const typed = some(tea, 1000, { typed: true });
    for (const lines of [
      [typed, oneOf(tea)],
      [oneOf(tea), typed],
    ])
      expect(shown(atPresentPrices(cartOf(lines), today))).toEqual(['tea 2000 12000']);
  });

  test('a wholesale customer’s prices come and go with them', () => {
    const cart = atPresentPrices(cartOf([oneOf(water), oneOf(water, { inPacks: true })]), today, {
      wholesale: true,
    });
    expect(shown(cart)).toEqual(['water 1000 800', 'water 24000 19200']);
    expect(shown(atPresentPrices(cart, today))).toEqual(['water 1000 1000', 'water 24000 20000']);
    expect(atPresentPrices(emptyCart(''), today, { wholesale: true }).wholesale).toBe(true);
  });

  test('a case of another size, and a sale being corrected, are left as they were', () => {
    const cart = cartOf([some(water, 12_000, { packSize: 12_000 }), some(tea, 1000, { typed: true })], {
      corrects: 'sale',
    });
    expect(atPresentPrices(cart, today)).toBe(cart);
  });

  test('a percentage comes off a price rounded once', () => expect(lessPercent(3495, 10_00)).toBe(3145));
});

describe('payment', () => {
  const onCredit = {
    method: 'credit',
    partyId: 'cafe',
    paidNow: { amount: 10000 },
    due: '2026-04-01',
    instalments: 3,
  };
  const nothingAgreed = { paidNow: null, due: undefined, instalments: undefined };

  test('what was agreed goes with its method and its customer', () => {
    const cart = cartOf([oneOf(tea)], onCredit);
    expect(withMethod(cart, 'credit')).toBe(cart);
    expect(withMethod(cart, 'card')).toMatchObject({ method: 'card', ...nothingAgreed });
    expect(withCustomer(cart, 'other')).toMatchObject({ partyId: 'other', ...nothingAgreed });
    for (const same of [cart, { ...cart, partyId: null }, { ...cart, partyId: 'wrong', corrects: 'sale' }])
      expect(withCustomer(same, 'cafe')).toMatchObject(onCredit);
  });

  test('a part that is above a shrunken total is named, and gives no change', () => {
    const cart = cartOf([oneOf(tea), oneOf(bread)], { cardPart: 10000, tendered: 5000 });
    expect(cartSums(cart)).toMatchObject({ due: 13250, change: 1750, misfit: null, onAccount: 0 });
    expect(cartSums(withoutLine(cart, 1))).toMatchObject({ due: 1250, change: null, misfit: 'badCardPart' });
    expect(cartSums({ ...cart, lines: [] })).toMatchObject({ change: null, misfit: null });
    const credit = cartOf([oneOf(tea), oneOf(bread)], { ...onCredit, partyId: null });
    expect(cartSums(credit)).toMatchObject({ onAccount: 3250, misfit: null });
    expect(cartSums(withoutLine(credit, 1)).misfit).toBe('paidNowTooBig');
  });

  test.each([
    [300, [2000, 5000, 10000, 20000]],
    [2100, [4000, 5000, 10000, 20000]],
    [13250, [13500, 14000, 15000, 20000]],
    [20000, []],
    [25000, [26000, 30000, 40000]],
  ])('the notes for %i', (due, notes) => expect(likelyNotes(due)).toEqual(notes));
});

describe('stock', () => {
  const left = (cart, ...products) => shortages(cart, products).map(({ quantity }) => quantity);

  test('only real stock that this sale takes below zero is warned of', () => {
    const cart = cartOf([some(tea, 11_000), some(bread, 10_000)]);
    expect(left(cart, tea, bread)).toEqual([-1000]);
    expect(left(cart, { ...tea, counted: false })).toEqual([]);
    const correction = { ...cart, back: [{ productId: 'tea', qty: 11_000 }] };
    expect(left(correction, { ...tea, quantity: -1000 })).toEqual([]);
  });

  test('a sale moves its tiles, its family’s tile and the low count', () => {
    const service = product('service', { tracked: false });
    const cart = cartOf([some(tea, 1000), some(shirt, 6000), oneOf(service)]);
    const { row, summary } = afterSale(cart, [tea, shirt, service], 5000);
    expect([tea, bread, service].map((item) => row(item).quantity)).toEqual([9000, 10_000, 10_000]);
    const tile = product('shirt L', { group: { id: 'shirt', quantity: 20_000, low: 0 } });
    expect(row(tile).group).toEqual({ id: 'shirt', quantity: 14_000, low: 1 });
    expect(summary({ low: 2, value: 100_000 })).toEqual({ low: 3, value: 37_000 });
  });
});

describe('tabs', () => {
  const table = cartOf([some(bread, 3000), oneOf(tea)], {
    name: 'Table 4',
    since: 'noon',
    discount: off(1000),
  });

  test('a part and its rest add up to the whole, and rejoin if the part is not paid', () => {
    const { part, rest } = splitCart(table, { 1: 1000 }, 'part');
    expect([shown(part), shown(rest)]).toEqual([['bread 1000 1250'], ['bread 2000 1250', 'tea 1000 12000']]);
    expect([part, rest].map((cart) => cartSums(cart).total)).toEqual([1171, 13579]);
    const { open, parked } = switched({ open: part, parked: [rest] }, rest, 'later');
    expect([shown(open), open.discount, open.since, parked]).toEqual([shown(table), off(1000), 'noon', []]);
  });

  test('what is taken out of a part stays on its table, with its share of the discount', () => {
    const { part, rest } = splitCart(table, { 1: 2000 }, 'part');
    const after = (next) => handedBack({ open: part, parked: [rest] }, next);
    const totals = ({ open, parked }) => [open, ...parked].map((cart) => cartSums(cart).total);
    expect(totals(after(withLine(part, { ...part.lines[0], qty: 1000 })))).toEqual([1170, 13580]);
    expect(totals(after(withoutLine(part, 1)))).toEqual([0, 14750]);
    expect(after(withMore(part, oneOf(bread)))).toBeNull();
    expect(handedBack({ open: rest, parked: [] }, withoutLine(rest, 1))).toBeNull();
    expect([rest, part, { ...rest, corrects: 'sale' }].map(isPlain)).toEqual([true, false, false]);
  });

  test('tabs stand in the order of their numbers', () => {
    const carts = [{ name: 'Table 10' }, {}, { name: 'table 2' }];
    expect(tabsIn(carts)).toEqual([{ name: 'table 2' }, { name: 'Table 10' }]);
  });

  const percent = (value) => ({ kind: 'percent', value });
  test.each([
    [percent(10_00), null, percent(10_00)],
    [percent(10_00), percent(10_00), percent(10_00)],
    [percent(10_00), percent(50_00), off(7575)],
    [percent(10_00), off(1000), off(2575)],
    [null, percent(10_00), off(1200)],
  ])('a tab with %j off, joined by a cart with %j, has %j', (discount, own, joined) => {
    const carts = { open: cartOf([oneOf(tea)], { discount: own }), parked: [{ ...table, discount }] };
    expect(named(carts, 'Table 4', '').open.discount).toEqual(joined);
  });

  test('a cart is parked with its time, and an empty one is not', () => {
    const first = switched({ open: cartOf([oneOf(tea)]), parked: [] }, emptyCart('next'), 'noon');
    expect(switched(first, first.parked[0], 'later')).toMatchObject({ open: { since: 'noon' }, parked: [] });
  });

  test('a cart given an open tab’s name joins it', () => {
    const { open, parked } = named(
      { open: { ...cartOf([oneOf(tea)]), id: 'new' }, parked: [table] },
      'TABLE 4',
      '',
    );
    expect([open.name, shown(open), parked]).toEqual(['Table 4', ['bread 3000 1250', 'tea 2000 12000'], []]);
  });
});

test('only a wholesale customer’s line starts at the wholesale price', () => {
  expect([oneOf(water).unitPrice, oneOf(water, { wholesale: true }).unitPrice]).toEqual([1000, 800]);
});

test('a credit sale with nothing paid now goes on the account whole', () => {
  expect(cartSums(cartOf([oneOf(tea)], { method: 'credit' })).onAccount).toBe(12000);
});

test('an exchange takes from the shelf only what does not come back', () => {
  const goods = (qty) => [{ productId: 'tea', qty }];
  expect([...takenBy({ lines: goods(3000), back: goods(1000) })]).toEqual([['tea', 2000]]);
  expect([...takenBy({ lines: goods(3000) })]).toEqual([['tea', 3000]]);
});
