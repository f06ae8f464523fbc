import { createFormat } from '@/lib/format';

test.each([
  ['en', 53000, 24000, 'piece', '2 cases + 5'],
  ['en', 24000, 24000, 'piece', '1 case'],
  ['en', 23000, 24000, 'piece', '23 pieces'],
  ['en', -30000, 24000, 'piece', '−30 pieces'],
  ['en', 53000, null, 'piece', '53 pieces'],
  ['tr', 51500, 25000, 'kg', '2 koli + 1,5 kg'],
])('in %s, %d in packs of %s (%s) reads "%s"', (language, quantity, size, unit, words) => {
  expect(createFormat(language, '₺').packs(quantity, size, unit)).toBe(words);
});

test('a range of one price names it once', () => {
  const { moneyRange } = createFormat('en', '₺');
  expect([moneyRange(45000, 45000), moneyRange(45000, 52000)]).toEqual(['₺450.00', '₺450.00 – ₺520.00']);
});
