import { expect, test } from '@jest/globals';
import { spread, worth } from '@/src/rules/money';
import { formatMoney, parseTyped } from '@/src/rules/numbers';

test.each([
  ['12,5', 'en', 1250, 12500, null],
  ['1,250.50', 'tr', 125050, 1250500, null],
  ['1.250', 'tr', 125000, 1250, 1250000],
  ['1.250', 'en', null, 1250, null],
  ['1,250', 'en', 125000, 1250, 1250000],
  ['0.125', 'tr', null, 125, null],
  ...['1e3', '12abc', '1.2.3', '-5', ''].map((text) => [text, 'en', null, null, null]),
])('reads %j in %s', (text, language, ...expected) => {
  expect(['money', 'weight', 'count'].map((kind) => parseTyped(text, kind, language))).toEqual(expected);
});

test('multiplies exactly and rounds halves up', () => {
  expect(worth(819, 9500)).toBe(7781);
  expect(worth(99999, 9999999999)).toBe(999989999900);
});

test('spreads by largest remainder, earlier lines first', () => {
  expect(spread(1000, [1000, 1000, 1000])).toEqual([334, 333, 333]);
});

test('formats money for each language', () => {
  expect(formatMoney(123456750, '₺', 'en')).toBe('₺1,234,567.50');
  expect(formatMoney(-125050, 'TL', 'tr')).toBe('−1.250,50\u00a0TL');
});
