import { describe, expect, test } from '@jest/globals';
import { added, leftOut, planned, products, reasons } from './support/imports';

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
    ['a cost of 0, as tills write a blank', 'Name,Price,Cost\nTea,8.00,0.00', { costPrice: null }],
    ['a blank quantity', 'Name,Price,Qty\nTea,8,', { startingQuantity: null }],
    ['a quantity of 0', 'Name,Price,Qty\nTea,8,0', { startingQuantity: 0 }],
    ['numbered titles', 'Adi_1;Adi_2;Fiyati_1;Bakiye\nÇay;Rize;8;6', { name: 'Çay', startingQuantity: 6000 }],
    [
      "a database's titles",
      'product_id,product_name,product_price,product_cost\n1,Tea,8,5',
      { costPrice: 500 },
    ],
    ['sacks', 'Ürün;Fiyat;Birim\nUn;8;ÇUVAL', { unit: 'piece' }],
    ['bunches', 'Ürün;Fiyat;Miktar\nNane;8;3 demet', { unit: 'piece', startingQuantity: 3000 }],
    [
      'a name that starts like a total',
      'Ürün;Fiyat\nToplam Koruma Macun;8\nGenel toplam;8',
      { name: 'Toplam Koruma Macun' },
    ],
    [
      'two barcodes in a cell',
      'Ürün;Fiyat;Barkod\nSu;8;40000015, 40000022',
      { codes: ['40000015', '40000022'] },
    ],
    [
      'a pack of one, and no wholesale price',
      'Ürün;Fiyat;Koli içi;Toptan fiyat\nSu;8;1;0',
      { pack: null, wholesalePrice: null },
    ],
  ])('%s', async (_, text, fields) => {
    expect(await added(products(text))).toMatchObject([{ salePrice: 800, ...fields }]);
  });

  test.each([
    'Fiyat (KDV hariç);Fiyat (KDV dahil)',
    'Fiyat;Yeni fiyat',
    'Price;Selling price',
    'Cost;Etiket',
  ])('asks which of %s is the price', async (titles) => {
    const text = `Name;${titles}\nTea;10;12`;
    expect(await products(text)).toEqual({ ask: 'columns', missing: ['price'] });
    expect(await added(products(text, { answers: { price: 2 } }))).toMatchObject([{ salePrice: 1200 }]);
  });

  test('asks whether words under an unknown title are the names', async () => {
    expect(await products('Barkod;Cinsi;Fiyat\n501;Çay;8')).toEqual({ ask: 'columns', missing: ['name'] });
  });

  test('lists each problem with its line in the file', async () => {
    const lines = [
      'Name,SKU,Barcode,Unit,Price,Qty',
      '"Two\nlines",A1,501,,1.50,1',
      'Same SKU,A1,502,,1,1',
      'Same barcode,A2,501,,1,1',
      'Ruined,,8.69E+12,,1,1',
      'Free,,,,,1',
      'Half,,,piece,1,0.5',
      'Saffron,,,gram,1,1',
      'Nuts, salted,,,,1,1',
      'Refund,,,,-1,1',
      ',,503,,1,1',
      'TOTAL,,,,9,9',
    ];
    const plan = await planned(products(lines.join('\n')));
    expect(plan.added).toMatchObject([{ line: 2, after: { name: 'Two lines', codes: ['501', 'A1'] } }]);
    expect(reasons(plan).join(', ')).toBe(
      '4 repeatedCode, 5 repeatedCode, 6 ruinedCode, 7 noPrice, 8 badCount, 9 badUnit, 10 extraCells, 11 notNegative, 12 unknownCode, 13 totalRow',
    );
  });

  test.each([
    ['another currency', 'Ürün;Fiyat\nMatkap;$40\nÇivi;2 TL', ['2 otherCurrency']],
    ['another currency in a column', 'Ürün;Fiyat;Döviz\nMatkap;40;USD\nÇivi;2;TRY', ['2 otherCurrency']],
    ['another currency in a title', 'Ürün;Fiyat;Alış (EUR)\nMatkap;900;20\nÇivi;2;', ['2 otherCurrency']],
    ['a price split by its comma', 'Name,Price,Cost\nTea,12,50,\nJam,3,2', ['2 extraCells']],
    ['thousands split into a text column', 'Name,Price,Category\nOil,1,250.50\nJam,3,101', ['2 splitAmount']],
    ['another unit', 'Ürün;Fiyat;Birim;Miktar\nSu;5;adet;3 koli', ['2 otherUnit']],
    ['a second table', 'Ürün;Satış\nÇay;8\nÜrün;Alış;Satış\nUn;4;6', ['3 otherTable', '4 otherTable']],
    ['a pack without a size', 'Ürün;Fiyat;Koli içi;Koli fiyatı\nSu;5;;100', ['2 noPackSize']],
  ])('leaves out %s', async (_, text, problems) => {
    expect(await leftOut(products(text, { currency: '₺' }))).toEqual(problems);
  });

  test('one stock code and name with several barcodes is one product, with its stock counted once', async () => {
    const rows = [
      '77;Mayonez;40000015;21;6',
      '78;Un;;9;1',
      '77;MAYONEZ;40000022;21;6',
      '77;Mayonez;40000022;21;6',
      '77;Mayonez;40000039;240;6',
    ];
    const plan = await planned(products(`Stok_Kodu;Adi;Barkod;Fiyati;Bakiye\n${rows.join('\n')}`));
    expect(plan.added.map(({ after }) => [after.codes, after.startingQuantity])).toEqual([
      [['40000015', '40000022', '77'], 6000],
      [['78'], 1000],
    ]);
    expect(reasons(plan)).toEqual(['5 repeatedCode', '6 rowsDisagree']);
  });
});

describe('sizes and colours', () => {
  async function families(...lines) {
    const plan = await planned(products(lines.join('\n')));
    expect(plan.problems).toEqual([]);
    return plan.added.map(({ after: { name, family, codes } }) => [name, family?.position, ...codes]);
  }

  test('in option columns under a blank name are a family, in the order given', async () => {
    expect(
      await families(
        'Handle,Title,Option1 Name,Option1 Value,Option2 Name,Option2 Value,Variant Price,Image Src',
        'shirt,Linen Shirt,Color,Black,Size,S,499,a.jpg',
        'shirt,,,,,,,b.jpg',
        'mug,Mug,Title,Default Title,,,90,',
        'shirt,,,Black,,M,499,',
        'shirt-2,Linen Shirt,Size,L,Fit,Slim,599,',
      ),
    ).toEqual([
      ['Linen Shirt · S · Black', 0],
      ['Mug', undefined],
      ['Linen Shirt · M · Black', 1],
      ['Linen Shirt · L · Slim', 0],
    ]);
  });

  test("that share the style's stock code keep their own barcodes", async () => {
    expect(
      await families(
        'Stok kodu;Ad;Beden;Renk;Barkod;Fiyat',
        'E1;Etek;38;Mavi;501;300',
        'E1;;40;Mavi;502;300',
      ),
    ).toEqual([
      ['Etek · 38 · Mavi', 0, '501'],
      ['Etek · 40 · Mavi', 1, '502'],
    ]);
  });

  test("take the first row's category and unit", async () => {
    const text = 'Name,Colour,Category,Unit,Price\nRibbon,Red,Trims,metre,5\n,Blue,,,5';
    expect((await added(products(text)))[1]).toMatchObject({
      category: 'Trims',
      unit: 'metre',
      family: { size: null, colour: 'Blue' },
    });
  });
});
