import { beforeEach, describe, expect, test } from '@jest/globals';
import { parties, products, reasons } from './support/imports';
import { STORAGES, openShop, partyDraft, productDraft, purchaseDraft, saleDraft } from './support/shop';

const [BARCODE, OTHER_BARCODE] = ['8691111111116', '8692222222227'];

describe.each(Object.entries(STORAGES))('a list of what is already saved, on %s', (_, storage) => {
  let shop;
  beforeEach(async () => void ({ shop } = await openShop(storage)));

  async function run(reading) {
    const result = await shop.runImport(await reading);
    expect(await shop.audit()).toEqual([]);
    return { ...result, problems: reasons(result) };
  }
  const product = async (id) => (await shop.getProducts([id]))[0];
  const party = async (id) => (await shop.getParties([id]))[0];
  const listed = async () => (await shop.listProducts({})).items;

  test.each([
    ['another barcode', [BARCODE], `${OTHER_BARCODE};`, null],
    ['another stock code', ['S1'], ';S2', null],
    ['another short number', ['1234567'], '7654321;', null],
    ['a barcode and another stock code', ['S1'], `${BARCODE};S2`, null],
    ['a stock code against a barcode', [BARCODE], ';S2', [BARCODE, 'S2']],
    ['a barcode against a short number', ['1234567'], '12345678;', ['1234567', '12345678']],
    ['no code', [BARCODE], ';', [BARCODE]],
    [
      'its stock code and another barcode',
      [BARCODE, 'S1'],
      `${OTHER_BARCODE};S1`,
      [BARCODE, 'S1', OTHER_BARCODE],
    ],
  ])('a namesake with %s', async (_, codes, cells, joined) => {
    await shop.saveProduct(productDraft('Süt', { codes }));
    expect(await run(products(`Barkod;Stok kodu;Ad;Fiyat\n${cells};SÜT;48`))).toMatchObject({
      added: joined ? 0 : 1,
    });
    expect(await product('Süt')).toMatchObject({ codes: joined ?? codes, salePrice: joined ? 4800 : 12000 });
  });

  test('a name with other accents is another product', async () => {
    await shop.saveProduct(productDraft('Şiş'));
    expect(await run(products('Ad;Fiyat\nSis;5'))).toMatchObject({ added: 1, updated: 0 });
  });

  test('the preview names the saved product and says what changes, and what does not', async () => {
    await shop.saveProduct(productDraft('Ayran', { codes: ['0042'] }));
    const rows = await products('Name,Barcode,Price,Cost,Qty\nAyran 200 ml,42,11,0.00,99');
    expect((await shop.planImport(rows)).updated).toMatchObject([
      { before: { name: 'Ayran' }, changed: ['name', 'salePrice'], kept: ['stock'] },
    ]);
    await run(rows);
    expect(await listed()).toMatchObject([
      { name: 'Ayran 200 ml', codes: ['0042'], salePrice: 1100, costPrice: 9000, quantity: 10000 },
    ]);
  });

  test('the same list again changes nothing, after a purchase or an archiving either', async () => {
    const list = 'Name,Barcode,Price,Cost,Qty\nJam,,12,8,3\nTea,501,120,90,2';
    await run(products(list));
    const [jam, tea] = await listed();
    await shop.savePurchase(purchaseDraft('bought', [[tea.id, 10000, 10000]]));
    await shop.setProductArchived(jam.id, true);
    expect(await run(products(list))).toEqual({ added: 0, updated: 0, problems: [] });
    expect(await listed()).toMatchObject([{ quantity: 12000, costPrice: 9833 }]);
    await run(products('Name,Price,Cost\nJam,13,9\nTea,130,95'));
    expect(await product(jam.id)).toMatchObject({ archived: true, salePrice: 1300, costPrice: 900 });
    expect(await product(tea.id)).toMatchObject({ salePrice: 13000, costPrice: 9833 });
  });

  test("barcodes and prices are enough, and a pack's barcode prices the pack", async () => {
    const pack = { size: 24000, price: null, code: OTHER_BARCODE };
    await shop.saveProduct(productDraft('Su', { codes: [BARCODE], pack }));
    const { problems } = await run(
      products(`Barkod;Yeni fiyat;Alış\n${BARCODE};6;4\n${OTHER_BARCODE};130;96\n501;9;`),
    );
    expect(problems).toEqual(['4 unknownCode']);
    expect(await listed()).toMatchObject([
      { name: 'Su', codes: [BARCODE], salePrice: 600, costPrice: 400, pack: { ...pack, price: 13000 } },
    ]);
  });

  test('a row that could be several saved products is left out, and so is a second row for one', async () => {
    await run(products('Name,Code,Price\nSimit,A,12\nSimit,B,15\nTea,501,9'));
    const again = 'Name,Barcode,Code,Price\nSimit,,,1\nRoll,501,A,1\nTea,,,2\nTea,,,3';
    expect((await run(products(again))).problems).toEqual([
      '2 severalSaved',
      '3 severalSaved',
      '5 repeatedItem',
    ]);
    expect((await listed()).map(({ salePrice }) => salePrice)).toEqual([1200, 1500, 200]);
  });

  test('of two brands under one saved name, the second is new', async () => {
    await shop.saveProduct(productDraft('Süt'));
    const list = `Ad;Barkod;Fiyat\nSüt;${BARCODE};35\nSüt;${OTHER_BARCODE};48`;
    expect(await run(products(list))).toEqual({ added: 1, updated: 1, problems: [] });
    expect(await run(products(list))).toEqual({ added: 0, updated: 0, problems: [] });
  });

  test('a further size joins its saved family, and a size keeps its name under a plain row', async () => {
    await run(products('Name,Size,Code,Price\nShirt,S,A,5\n,M,B,5'));
    await run(products('Name,Size,Code,Price\nSHIRT,L,C,5\nShirt medium,,B,6'));
    const sizes = await listed();
    expect(sizes.map(({ name, salePrice }) => `${name} ${salePrice}`)).toEqual([
      'Shirt · S 500',
      'Shirt · M 600',
      'Shirt · L 500',
    ]);
    expect(new Set(sizes.map(({ family }) => family.id)).size).toBe(1);
  });

  test('a row that would change a locked unit is left out', async () => {
    await shop.saveProduct(productDraft('Tea', { unit: 'kg' }));
    await shop.saveSale(saleDraft('sale', [['Tea', 1000]]));
    expect(await run(products('Name,Unit,Price\nTea,box,5\nJam,box,6'))).toMatchObject({
      added: 1,
      problems: ['2 unitLocked'],
    });
  });

  test('a failure or a cancel part-way saves nothing', async () => {
    const rows = await products(
      `Name,Price\n${Array.from({ length: 600 }, (_, n) => `Item ${n},1`).join('\n')}`,
    );
    await expect(
      shop.runImport(rows, (share) => share === 1 && Promise.reject(new Error('stop'))),
    ).rejects.toThrow('stop');
    expect(await listed()).toEqual([]);
  });

  test('another phone is another customer, and another spelling of it is not', async () => {
    await shop.saveParty(
      partyDraft('Örnek Kafe', 'customer', { phone: '0555 000 00 01', opening: { amount: 10000 } }),
    );
    const list = 'Ad;Telefon;Bakiye\nÖrnek Kafe;0555 000 00 02;500\nÖrnek Kafe;+90 555 000 00 01;100';
    expect(await run(parties(list))).toEqual({ added: 1, updated: 0, problems: [] });
    expect((await run(parties('Ad;Bakiye\nÖrnek Kafe;1'))).problems).toEqual(['2 severalSaved']);
    expect((await shop.ledgerSummary()).customer.owed).toBe(60000);
  });

  test('a balance is saved until the party has records, and a blank one changes nothing', async () => {
    const ids = ['Kafe', 'Büfe', 'Fırın', 'Manav'];
    for (const id of ids)
      await shop.saveParty(partyDraft(id, 'customer', { opening: { amount: 1000, day: '2026-01-05' } }));
    await shop.recordPayment({
      id: 'paid',
      partyId: 'Büfe',
      amount: 400,
      method: 'cash',
      refund: false,
      note: null,
    });
    const rows = await parties('Ad;Bakiye\nKafe;70\nBüfe;70\nFırın;\nManav;0');
    expect((await shop.planImport(rows)).unchanged.map(({ kept }) => kept)).toEqual([['balance'], []]);
    expect(await run(rows)).toMatchObject({ updated: 2 });
    expect((await Promise.all(ids.map(party))).map(({ balance }) => balance)).toEqual([7000, 600, 1000, 0]);
    expect((await party('Kafe')).owedSince).toBe('2026-01-05');
  });

  test('an archived customer who is given a balance is active again', async () => {
    await shop.saveParty(partyDraft('Kafe'));
    await shop.setPartyArchived('Kafe', true);
    await run(parties('Ad;Bakiye;Tarih\nKafe;70;01.11.2025'));
    expect(await party('Kafe')).toMatchObject({ archived: false, balance: 7000, owedSince: '2025-11-01' });
  });
});
