import { describe, expect, test } from '@jest/globals';
import { zipSync } from 'fflate';
import { bytesToImport, readGrids } from '@/src/rules/csv/file';
import { readRows } from '@/src/rules/csv/preview';
import { LIMITS } from '@/src/rules/limits';
import { added, gridOf, leftOut, parties, products } from './support/imports';
import { openShop } from './support/shop';
import { DATE_STYLE, workbook } from './support/workbook';

describe('a CSV file', () => {
  test.each([
    ['commas', 'Name,Price,Qty\nZeytin,"1,340.50",2.5\n'],
    [
      'a title, CRLF and currency',
      '\ufeffListe, Mart\r\n\r\nÜRÜN ADI;FİYAT (TL);MİKTAR\r\n Zeytin ;1.340,50 TL;2,5\r\n;;',
    ],
    ['tabs and spaced thousands', 'Stock\tItem\tPrice\r2,5\tZeytin\t₺1\u00a0340,50'],
    ['a delimiter hint', 'sep=;\nName;Price;Qty\nZeytin;1340.5;2.500'],
    ['exponents', 'Name,Price,Qty\nZeytin,1.3405E+03,2.5e+00'],
  ])('%s', async (_, text) => {
    expect(await added(products(text))).toMatchObject([
      { name: 'Zeytin', salePrice: 134050, startingQuantity: 2500, unit: 'kg' },
    ]);
  });

  test.each([
    ['windows-1254', Buffer.from('Ad;Fiyat\n\xdeeker;5', 'latin1'), 'Şeker'],
    ['utf-16le', Buffer.from('\ufeffAd\tFiyat\nŞeker\t5', 'utf16le'), 'Şeker'],
  ])('in %s is read once the owner has said so', async (letters, bytes, name) => {
    expect(await readGrids(bytes, 'products')).toBeNull();
    expect((await readGrids(bytes, 'products', letters))[0].rows[0].cells[0]).toBe(name);
  });

  test('asks for the decimal mark only when the cells cannot tell', async () => {
    const text = 'Name;Price\nRug;4.750';
    expect(await products(text)).toEqual({ ask: 'mark', doubt: '4.750' });
    expect((await added(products(text, { mark: '.' })))[0].salePrice).toBe(475);
    expect((await added(products(`${text}\nMat;9,90`)))[0].salePrice).toBe(475000);
    expect((await products(`${text}\nMat;9,90\nPin;0.50`)).ask).toBe('mark');
    expect(await products('Ürün;Fiyat;Miktar\nHalı;1.250;2.5')).toEqual({ ask: 'mark', doubt: '1.250' });
  });

  test('asks for the columns of a file without a header, and keeps its first row', async () => {
    const text = 'Rug;40\nMat;9\n';
    expect(await products(text)).toEqual({ ask: 'columns', missing: ['name', 'price'] });
    expect(await added(products(text, { columns: { name: 0, price: 1 } }))).toHaveLength(2);
  });

  test('a delimiter hint is not a row of a file without a header', async () => {
    expect((await gridOf('sep=;\nKafe;5', 'parties')).rows).toMatchObject([
      { line: 2, cells: ['Kafe', '5'] },
    ]);
  });

  test('keeps its rows and line numbers wherever the pieces that it is read in end', async () => {
    const row = '"a,""b""\r\nc",5\r\n';
    for (let shift = 0; shift < row.length; shift++) {
      const { rows } = await gridOf(`Name,Price${' '.repeat(shift)}\r\n${row.repeat(2100)}`);
      expect(rows.map(({ line, cells }) => `${line} ${cells.join('|')}`)).toEqual(
        Array.from({ length: 2100 }, (_, n) => `${2 + 2 * n} a,"b"\nc|5`),
      );
    }
  });
});

describe('a workbook', () => {
  const TITLES = ['Ad', 'Barkod', 'Fiyat', 'Miktar'];

  test('keeps its numbers exact beside text that has a decimal comma', async () => {
    const rows = [
      ['Zeytin', { v: '8.690000000036E+12' }, { v: '1.0049999999999999' }, 1.125],
      ['Halı', '0042', '1.250,50 TL', { v: '1.4210854715202004E-14' }],
    ];
    expect(await added(products(workbook({ Liste: [['Mart'], [], TITLES, ...rows] })))).toMatchObject([
      { codes: ['8690000000036'], salePrice: 101, startingQuantity: 1125 },
      { codes: ['0042'], salePrice: 125050, startingQuantity: 0 },
    ]);
  });

  test('leaves out an error, a price turned into a date and a code whose digits are lost', async () => {
    const rows = [
      ['Çay', null, 8, { t: 'e', v: '#REF!' }],
      ['Un', null, { s: DATE_STYLE, v: 46154 }],
      ['Tuz', { v: '1.23456789012345E+17' }, 3],
    ];
    expect(await leftOut(products(workbook({ Liste: [[], TITLES, ...rows] })))).toEqual([
      '3 badNumber',
      '4 badNumber',
      '5 ruinedCode',
    ]);
  });

  test('gives debts their dates', async () => {
    const file = workbook({
      Defter: [
        ['Ad', 'Bakiye', 'Tarih'],
        ['Kafe', 70, { s: DATE_STYLE, v: 46024 }],
      ],
    });
    expect(await added(parties(file))).toMatchObject([{ balance: 7000, owedSince: '2026-01-02' }]);
  });

  test('is read from its one list, and leaves the choice among several to the owner', async () => {
    const list = [TITLES, ['Çay', null, 8]];
    expect((await gridOf(workbook({ Kapak: [['2026']], Liste: list, Boş: [] }))).name).toBe('Liste');
    expect(await gridOf(workbook({ Şubat: list, Mart: list }))).toBeUndefined();
  });
});

describe('a file that cannot be read', () => {
  const list = (...rows) => workbook({ Liste: [['Ad', 'Fiyat'], ...rows] });
  const bytes = (text) => Buffer.from(text, 'latin1');

  test.each([
    ['Excel 4', () => bytes('\x09\x04\x06\x00\x00\x00\x10\x00'), 'oldWorkbook'],
    ['Excel 97', () => bytes('\xd0\xcf\x11\xe0\xa1\xb1'), 'oldWorkbook'],
    ['half a workbook', () => list(['Çay', 8]).slice(0, 300), 'badWorkbook'],
    ['another zip', () => zipSync({ 'content.xml': bytes('<a/>') }), 'badWorkbook'],
    ['a cell in the last column', () => list(['Çay', 8, { r: 'XFD2', v: 1 }]), 'fileTooLong'],
    ['too much once unzipped', () => list(['x'.repeat(LIMITS.workbookBytes)]), 'workbookTooBig'],
    ['a header alone', () => 'Name,Price\n', 'fileEmpty'],
    ['a stray quote', () => 'Name,Price\nRug,4\n"Mat,9\nPin,1', 'brokenQuote: 3'],
    ['a cell of a megabyte', () => `Name,Unit,Price\nRug,${'('.repeat(2 ** 20)},4`, 'rowTooLong: 2'],
    ['too many rows', () => `Name,Price\n${'Rug,4\n'.repeat(LIMITS.csvRows + 1)}`, 'fileTooBig'],
  ])('is refused by its cause: %s', async (_, file, problem) => {
    await expect(gridOf(file())).rejects.toThrow(problem);
  });

  test('is refused by its size before it is read', async () => {
    await expect(bytesToImport({ size: LIMITS.csvBytes + 1 })).rejects.toThrow('fileTooBig');
  });

  test('is refused within the first hundredth of 19 MB of blank lines', async () => {
    let reached = 0;
    const reading = readGrids(
      Buffer.alloc(19 * 2 ** 20, '\n'),
      'products',
      'utf-8',
      (share) => void (reached = share),
    );
    await expect(reading).rejects.toThrow('fileTooLong');
    expect(reached).toBeLessThan(0.01);
  });
});

test('each stage of a 10,000-row preview goes forward in small steps, and stops when it is told to', async () => {
  const { shop } = await openShop();
  const file = Buffer.from(
    `Name,Price\n${Array.from({ length: 10_000 }, (_, n) => `Item ${n},1`).join('\n')}`,
  );
  const [grid, rows] = [await gridOf(file), await products(file)];
  for (const work of [
    (pace) => readGrids(file, 'products', 'utf-8', pace),
    (pace) => readRows(grid, { kind: 'products' }, {}, pace),
    (pace) => shop.planImport(rows, pace),
  ]) {
    const shares = [];
    await work((share) => void shares.push(share));
    expect(shares.length).toBeGreaterThan(100);
    expect(shares).toEqual([...shares].sort((a, b) => a - b));
    await expect(work((share) => share > 0.5 && Promise.reject(new Error('stop')))).rejects.toThrow('stop');
  }
});
