import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { codesOf } from '@/src/rules/text';
import { products } from './support/imports';
import { openShop } from './support/shop';

const BARCODES = ['', '', '40000015', '040000015', '40000022', '40000039'];
const row = fc
  .tuple(
    fc.constantFrom('Süt', 'SÜT', 'Çay', 'Un', ''),
    fc.constantFrom('', '', '', 'S', 'M'),
    fc.constantFrom(...BARCODES),
    fc.constantFrom('', '', 'A', 'B', '7', '07'),
    fc.constantFrom('5', '5', '6'),
    fc.constantFrom('', '3', '2,5'),
    fc.constantFrom(';', ';', ';', ...BARCODES.map((code) => `12;${code}`)),
  )
  .map((cells) => cells.join(';'));
const list = fc
  .array(row, { minLength: 1, maxLength: 6 })
  .map((rows) => ['Ad;Beden;Barkod;Stok kodu;Fiyat;Miktar;Koli içi;Koli barkodu', ...rows].join('\n'));

test('lists that clash in any way save what the preview shows, keep every code and move no stock', async () => {
  let updates = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(list, { minLength: 3, maxLength: 4 }), async (lists) => {
      const { shop } = await openShop();
      for (const text of lists) {
        const { items: before } = await shop.listProducts({});
        const rows = await products(text);
        const { added, updated, problems } = await shop.planImport(rows);
        expect(await shop.runImport(rows)).toEqual({
          added: added.length,
          updated: updated.length,
          problems,
        });
        updates += updated.length;

        const { items: after } = await shop.listProducts({});
        expect(after).toHaveLength(before.length + added.length);
        const codes = after.flatMap(codesOf);
        expect(codes).toEqual([...new Set(codes)]);
        for (const old of before) {
          const saved = after.find(({ id }) => id === old.id);
          expect([saved.quantity, codesOf(saved)]).toEqual([
            old.quantity,
            expect.arrayContaining(codesOf(old)),
          ]);
        }
      }
      expect(await shop.audit()).toEqual([]);
    }),
    { seed: 17, numRuns: 60 },
  );
  expect(updates).toBeGreaterThan(40);
});
