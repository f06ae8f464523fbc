import { describe, expect, test } from '@jest/globals';
import type { ImportKind } from '@/src/rules/csv/header';
import { previewParties, previewProducts, type Choices, type Preview } from '@/src/rules/csv/preview';
import { csvBytes, readSheet } from '@/src/rules/csv/sheet';
import { ALL_TIME } from '@/src/rules/days';
import { LIMITS } from '@/src/rules/limits';
import type { Repository } from '@/src/service/repository';
import type { TextWriter } from '@/src/types/platform';
import { STORAGES, openShop, partyDraft, productDraft, saleDraft } from './support/shop';

function sheetOf(text: string, kind: ImportKind = 'products') {
  const sheet = readSheet(Buffer.from(text), kind);
  if (!sheet) throw new Error('Not UTF-8');
  return sheet;
}

function answered<Row>(preview: Preview<Row>) {
  if (preview.ask !== null) throw new Error(`Asks for ${preview.ask}`);
  return preview;
}

const products = (text: string, choices?: Choices) =>
  ({ kind: 'products', ...answered(previewProducts(sheetOf(text), choices)) }) as const;
const parties = (text: string) =>
  ({ kind: 'parties', ...answered(previewParties(sheetOf(text, 'parties'), 'customer')) }) as const;
const fresh = (text: string, choices?: Choices) => products(text, choices).rows.map((row) => row.fresh);
const listed = async (shop: Repository) => (await shop.listProducts({})).items;

async function textOf(write: TextWriter) {
  let text = '';
  await write(async (piece) => void (text += piece));
  return text;
}

describe('reading a file', () => {
  test.each([
    ['commas', 'Name,Price,Qty\nZeytin,"1,340.50",2.5\n'],
    [
      'a title, CRLF and currency',
      '\ufeffListe, Mart\r\n\r\nÜRÜN ADI;FİYAT (TL);MİKTAR\r\n Zeytin ;1.340,50 TL;2,5\r\n;;',
    ],
    ['tabs and spaced thousands', 'Stock\tItem\tPrice\r2,5\tZeytin\t₺1\u00a0340,50'],
    ['a delimiter hint', 'sep=;\nName;Price;Qty\nZeytin;1340.5;2.500'],
  ])('%s', (_, text) => {
    expect(fresh(text)).toMatchObject([
      { name: 'Zeytin', salePrice: 134050, startingQuantity: 2500, unit: 'kg' },
    ]);
  });

  test('asks for the letters when the text is not UTF-8', () => {
    const turkish = Buffer.from('Ad;Fiyat\n\xdeeker;5', 'latin1');
    const wide = Buffer.from('Ad\tFiyat\nŞeker\t5', 'utf16le');
    expect([readSheet(turkish, 'products'), readSheet(wide, 'products')]).toEqual([null, null]);
    expect(readSheet(turkish, 'products', 'windows-1254')?.rows[0]?.cells[0]).toBe('Şeker');
    expect(readSheet(wide, 'products', 'utf-16le')?.rows[0]?.cells[0]).toBe('Şeker');
  });

  test('asks for the decimal mark only when the cells cannot tell', () => {
    const text = 'Name;Price\nRug;4.750';
    expect(previewProducts(sheetOf(text))).toEqual({ ask: 'mark', doubt: '4.750' });
    expect(fresh(text, { mark: '.' })[0]?.salePrice).toBe(475);
    expect(fresh(`${text}\nMat;9,90`)[0]?.salePrice).toBe(475000);
    expect(previewProducts(sheetOf(`${text}\nMat;9,90\nPin;0.50`)).ask).toBe('mark');
  });

  test('asks for the columns of a file without a header, and keeps its first row', () => {
    const text = 'Rug;40\nMat;9';
    expect(previewProducts(sheetOf(text))).toEqual({ ask: 'columns', missing: ['name', 'price'] });
    expect(fresh(text, { columns: { name: 0, price: 1 } })).toHaveLength(2);
  });

  test('lists each problem with its line in the file', () => {
    const { rows, problems } = products(
      [
        'Name,SKU,Barcode,Unit,Price,Qty',
        '"Two\nlines",A1,501,,1.50,1',
        'Same SKU,A1,502,,1,1',
        'Same barcode,A2,501,,1,1',
        'Ruined,,8.69E+12,,1,1',
        'Free,,,,,1',
        'Half,,,piece,1,0.5',
        'Sack,,,sack,1,1',
        'Nuts, salted,,,,1,1',
        'Refund,,,,-1,1',
        'TOTAL,,,,9,9',
      ].join('\n'),
    );
    expect(rows).toMatchObject([{ line: 2, fresh: { name: 'Two lines', codes: ['501'] } }]);
    expect(problems.map(({ line, problem }) => `${line} ${problem}`).join(', ')).toBe(
      '4 repeatedCode, 5 repeatedCode, 6 ruinedCode, 7 noPrice, 8 badCount, 9 badUnit, 10 extraCells, 11 notNegative, 12 totalRow',
    );
  });

  test('refuses workbooks, empty files, stray quotes and files past the limits', async () => {
    const source = (size: number) => ({ name: 'a.csv', size, read: async () => Buffer.from('PK\x03\x04') });
    await expect(csvBytes(source(4))).rejects.toThrow('fileIsWorkbook');
    await expect(csvBytes(source(LIMITS.csvBytes + 1))).rejects.toThrow('fileTooBig');
    expect(() => sheetOf('Name,Price\n')).toThrow('fileEmpty');
    expect(() => sheetOf('Name,Price\nRug,4\n"Mat,9\nPin,1')).toThrow('brokenQuote: 3');
    expect(() => sheetOf(`Name,Price\n${'Rug,4\n'.repeat(LIMITS.csvRows + 1)}`)).toThrow('fileTooBig');
  });
});

const leftOut = ({ problems }) => problems.map(({ line, problem }) => `${line} ${problem}`);

describe('price lists as shops keep them', () => {
  test.each([
    ['asides that tell cost from price', 'Ürün;Fiyat (Alış);Fiyat (Satış)\nÇay;5;8', { costPrice: 500 }],
    ['a dash for no fraction', 'Ürün;Fiyat;Alış\nÇay;8,-;5.-TL', { costPrice: 500 }],
    ["the accounting format's dash", 'Name,Price,Cost\nTea, $8.00 , $-   ', { costPrice: null }],
    [
      'a unit after the quantity',
      'Ürün;Fiyat;Miktar\nSüt;8;2,5 lt',
      { unit: 'litre', startingQuantity: 2500 },
    ],
  ])('%s', (_, text, fields) => {
    expect(fresh(text)).toMatchObject([{ salePrice: 800, ...fields }]);
  });

  test.each(['Fiyat (KDV hariç);Fiyat (KDV dahil)', 'Fiyat;Yeni fiyat', 'Price;Selling price'])(
    'asks which of %s is the price',
    (titles) => {
      const text = `Name;${titles}\nTea;10;12`;
      expect(previewProducts(sheetOf(text))).toEqual({ ask: 'columns', missing: ['price'] });
      expect(fresh(text, { columns: { name: 0, price: 2 } })).toMatchObject([{ salePrice: 1200 }]);
    },
  );

  test('asks before a price of 1.250 becomes 1.25', () => {
    expect(previewProducts(sheetOf('Ürün;Fiyat;Miktar\nHalı;1.250;2.5'))).toEqual({
      ask: 'mark',
      doubt: '1.250',
    });
  });

  test.each([
    ['another currency', 'Ürün;Fiyat\nMatkap;$40\nÇivi;2 TL', ['2 otherCurrency']],
    ['another currency in a column', 'Ürün;Fiyat;Döviz\nMatkap;40;USD\nÇivi;2;TRY', ['2 otherCurrency']],
    ['another currency in a title', 'Ürün;Fiyat;Alış (EUR)\nMatkap;900;20\nÇivi;2;', ['2 otherCurrency']],
    ['a price split by its comma', 'Name,Price,Cost\nTea,12,50,\nJam,3,2', ['2 extraCells']],
    ['thousands split into a text column', 'Name,Price,Category\nOil,1,250.50\nJam,3,101', ['2 splitAmount']],
    ['another unit', 'Ürün;Fiyat;Birim;Miktar\nSu;5;adet;3 koli', ['2 otherUnit']],
    ['a second table', 'Ürün;Satış\nÇay;8\nÜrün;Alış;Satış\nUn;4;6', ['3 otherTable', '4 otherTable']],
  ])('leaves out %s', (_, text, problems) => {
    expect(leftOut(products(text, { currency: '₺' }))).toEqual(problems);
  });
});

describe('ledgers as shops keep them', () => {
  function ledger(text, type = 'customer', answers = {}) {
    const sheet = sheetOf(text, 'parties');
    return previewParties(sheet, type, { columns: { ...sheet.columns, ...answers } });
  }
  const balances = (...args) => answered(ledger(...args)).rows.map((row) => row.opening / 100);
  const names = (text) => parties(text).rows.map((row) => row.name);

  test.each([
    ['Borç and Alacak', 'Ad;Borç;Alacak\nKafe;1.070,00;1.000,00\nBüfe;;20'],
    ['credits with a minus', 'Name,Debit,Credit\nCafe,100,-30\nKiosk,,(20)'],
    ['an amount brought forward', 'Ad;Devir;Borç;Alacak\nKafe;10;90;30\nBüfe;5 A;;15'],
    ['a balance without its sign', 'Ad;Borç;Alacak;Bakiye\nKafe;100;30;70\nBüfe;10;30;20'],
    [
      'two balance columns',
      'Ad;Devir;Borç;Alacak;Bakiye (Borç);Bakiye (Alacak)\nKafe;9;91;30;70;\nBüfe;;;20;;20',
    ],
    ['opening and closing balances', 'Name,Opening balance,Closing balance\nCafe,5,70\nKiosk,5,-20'],
    ['what was paid', 'Name,Amount,Paid\nCafe,100,30\nKiosk,10,30'],
    ['B and A', 'Ad;Bakiye\nKafe;70,00 TL (B)\nBüfe;20,00A'],
    ['Dr and Cr', 'Name,Balance\nCafe,70.00 Dr\nKiosk,20.00 Cr.'],
    ['a column of marks', 'Ad;Bakiye;B/A\nKafe;70;Borçlu\nBüfe;20;(A)'],
    ['dashes', 'Ad;Bakiye\nKafe;70.-\nBüfe;20-'],
  ])('customers with %s', (_, text) => {
    expect(balances(text)).toEqual([70, -20]);
  });

  test.each([
    'Ad;Borç;Alacak\nUn;30;100',
    'Ad;Borç;Alacak;Bakiye\nUn;30;100;-70',
    'Name,Balance\nMill,70 Cr',
    'Ad;Borç\nUn;70',
    'Ad;Alacak\nUn;70',
    'Ad;Borç;Ödenen\nUn;100;30',
    'Ad;Borç;Ödenen;Kalan\nUn;100;30;',
  ])('the shop owes the supplier of %j', (text) => {
    expect(balances(text, 'supplier')).toEqual([70]);
  });

  test.each([
    ['supplier', 'Ad;Borç;Alacak\nUn;100;30'],
    ['supplier', 'Ad;Bakiye\nUn;-70'],
    ['customer', 'Ad;Alacak;Borç\nKafe;100;30'],
  ])('asks which way the %s balances of %j run', (type, text) => {
    expect(ledger(text, type)).toEqual({ ask: 'columns', missing: [type] });
    expect(balances(text, type, { reversed: { [type]: true } })).toEqual([70]);
    expect(balances(text, type, { reversed: { [type]: false } })).toEqual([-70]);
  });

  test.each([
    ['balance', 1, 'Ad;Hesap\nKafe;70\nBüfe;20', [70, 20], [0, 0]],
    ['paid', 2, 'Ad;Borç;Verdiği\nKafe;70;30', [40], [70]],
    ['side', 2, 'Ad;Bakiye;Durum\nKafe;70;B\nBüfe;20;A', [70, -20], [70, 20]],
  ])('asks whether a column of unknown title holds the %s', (field, column, text, matched, declined) => {
    expect(ledger(text)).toEqual({ ask: 'columns', missing: [field] });
    expect(balances(text, 'customer', { [field]: column })).toEqual(matched);
    expect(balances(text, 'customer', { [field]: null })).toEqual(declined);
  });

  test.each([
    ['a title above one column', 'Veresiye\n\nAd soyad\nKöşe Kafe\nBüfe'],
    ['a delimiter hint above one column', 'sep=;\nAd\nKöşe Kafe\nBüfe'],
    ['a repeated header', 'Ad;Telefon\nKöşe Kafe;1\nAd;Telefon\nBüfe;2'],
    ['row numbers and surnames', 'Sıra no;Ad;Soyad\n1;Köşe;Kafe\n2;Büfe;'],
  ])('%s', (_, text) => {
    expect(names(text)).toEqual(['Köşe Kafe', 'Büfe']);
    expect(parties(text).problems).toEqual([]);
  });

  test('a delimiter hint is not a row of a file without a header', () => {
    expect(sheetOf('sep=;\nKafe;5', 'parties').rows).toMatchObject([{ line: 2, cells: ['Kafe', '5'] }]);
  });

  test.each([
    [';Toplam alacak;5', 'totalRow'],
    [';YEKÜN;5', 'totalRow'],
    [';Total owed:;5', 'totalRow'],
    ['Toplam;1 hesap;5', 'totalRow'],
    [';Sayfa 1/2;', 'footerRow'],
    [';Rapor tarihi: 01.03.2026;', 'footerRow'],
    [';-----;', 'footerRow'],
  ])('%s is not an account', (row, problem) => {
    const text = `No;Ad;Bakiye\n1;Total Oil;5\n${row}`;
    expect([names(text), leftOut(parties(text))]).toEqual([['Total Oil'], [`3 ${problem}`]]);
  });

  test.each([
    ['Ad;Borç;Alacak;Bakiye\nKafe;100;30;75', ['2 balanceDisagrees']],
    ['Ad;Bakiye;B/A\nKafe;70;X\nBüfe;0;Kapalı', ['2 badSide']],
    [
      'Tarih;Ad;Borç\n1.3.2026;Kafe;5\n1.3.2026;Büfe;6\n2.3.2026;Kafe;7',
      ['2 datedEntries', '4 datedEntries'],
    ],
  ])('leaves out the balances that %j does not settle', (text, problems) => {
    expect(leftOut(parties(text))).toEqual(problems);
  });
});

describe.each(Object.entries(STORAGES))('on %s', (_, storage) => {
  test('importing again updates details and prices, and leaves stock alone', async () => {
    const { shop } = await openShop(storage);
    const first = 'Name,Barcode,Price,Cost,Qty\nAyran,0042,10,7,5\nSimit,,12,,3\nSimit,,15,,4';
    expect(await shop.runImport(products(first))).toMatchObject({ added: 3, updated: 0 });
    expect(await shop.runImport(products(first))).toMatchObject({ added: 0, updated: 3 });
    await shop.runImport(products('Name,Barcode,Price,Qty\nAyran 200 ml,42,11,99'));
    expect(await listed(shop)).toMatchObject([
      { name: 'Ayran 200 ml', codes: ['0042'], salePrice: 1100, costPrice: 700, quantity: 5000 },
      { salePrice: 1200, quantity: 3000 },
      { salePrice: 1500, quantity: 4000 },
    ]);
  });

  test('a row that would change a locked unit is left out', async () => {
    const { shop } = await openShop(storage);
    await shop.saveProduct(productDraft('Tea', { unit: 'kg' }));
    await shop.saveSale(saleDraft('sale', [['Tea', 1000]]));
    expect(await shop.runImport(products('Name,Unit,Price\nTea,box,5\nJam,box,6'))).toMatchObject({
      added: 1,
      problems: [{ line: 2, problem: 'unitLocked' }],
    });
  });

  test('a failure part-way saves nothing', async () => {
    const { shop } = await openShop(storage);
    const rows = products(`Name,Price\n${Array.from({ length: 600 }, (_, n) => `Item ${n},1`).join('\n')}`);
    const failing = shop.runImport(rows, (done, total) => {
      if (done === total) throw new Error('disk full');
    });
    await expect(failing).rejects.toThrow('disk full');
    expect(await listed(shop)).toEqual([]);
  });

  test.each(['en', 'tr'] as const)('products exported in %s import back unchanged', async (language) => {
    const [{ shop }, { shop: other }] = [await openShop(storage), await openShop(storage)];
    await shop.saveSettings({ language });
    await shop.saveProduct(
      productDraft('=1+1', { codes: ['0012345678901'], unit: 'kg', startingQuantity: 1125 }),
    );
    await shop.saveProduct(
      productDraft('Vida 3"; uzun, ince', { costPrice: null, lowStock: 0, category: '@ev' }),
    );
    await shop.saveProduct(
      productDraft("'=x", { tracked: false, warnLow: false, codes: ["'12"], unit: 'box' }),
    );
    await shop.saveProduct(productDraft('Total', { startingQuantity: -2000 }));
    const text = await textOf(shop.exportProducts);
    expect(text).toContain("\r\n'=1+1");
    expect(text).toContain('"=""0012345678901"""');
    await other.runImport(products(text));
    const withoutIds = async (from: Repository) => (await listed(from)).map((item) => ({ ...item, id: '' }));
    expect(await withoutIds(other)).toEqual(expect.arrayContaining(await withoutIds(shop)));
  });

  test('an exported ledger opens the same balances, once', async () => {
    const [{ shop }, { shop: other }] = [await openShop(storage), await openShop(storage)];
    await shop.saveParty(partyDraft('Ayşe', 'customer', { phone: '+90 555 000', opening: { amount: -250 } }));
    await shop.saveParty(
      partyDraft('Mill', 'supplier', { note: 'Mondays\nonly', opening: { amount: 123456 } }),
    );
    const rows = parties(await textOf(shop.exportLedger));
    await other.runImport(rows);
    await other.runImport(rows);
    expect(await textOf(other.exportLedger)).toBe(await textOf(shop.exportLedger));
  });

  test('exported sales show returns as negative and voids as zero', async () => {
    const { shop } = await openShop(storage);
    await shop.saveProduct(productDraft('Tea', { unit: 'kg' }));
    await shop.saveSale(saleDraft('kept', [['Tea', 2000]], { cardPart: 4000 }));
    await shop.saveReturn({ id: 'back', saleId: 'kept', method: 'cash', lines: [{ position: 0, qty: 500 }] });
    await shop.saveSale(saleDraft('mistake', [['Tea', 1000]]));
    await shop.voidRecord('mistake');
    const text = await textOf((append) => shop.exportSales(ALL_TIME, append));
    expect(text.trim().split('\r\n').slice(1)).toEqual([
      '2026-03-02,09:00,Voided,2,,0.00,0.00,0.00,0.00,0.00,0.00',
      '2026-03-02,09:00,Return,1,,0.00,-60.00,-60.00,0.00,0.00,-45.00',
      '2026-03-02,09:00,Sale,1,,0.00,240.00,200.00,40.00,0.00,180.00',
    ]);
  });
});
