import fc from 'fast-check';

import { safeFileName } from '@/apis/platform/fileName';

test.each([
  ['Çağrı Şükür İÖ.pdf', 'Çağrı Şükür İÖ.pdf'],
  ['../../shop.db', 'shop.db'],
  ['a\\b:c*d?"e"<f>|g\n.csv', 'a b c d e f g.csv'],
  ['fatura\u202egpj.pdf', 'fatura gpj.pdf'],
  ['CON.json', 'CON_.json'],
  ['???.pdf', 'Tezgah.pdf'],
  ['..', 'Tezgah'],
])('%j becomes %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('a long name is cut between characters and keeps its number and extension', () => {
  expect(safeFileName(`a${'😀'.repeat(200)}.json`, 2)).toBe(`a${'😀'.repeat(35)} (2).json`);
});

test('any text gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const name = safeFileName(`${text}.json`);
      expect(name).toMatch(/^[^./\\][^/\\]*\.json$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
