import { describe, expect, test } from '@jest/globals';
import { ALL_TIME } from '@/src/rules/days';
import { parties, products, textOf } from './support/imports';
import { STORAGES, openShop, partyDraft, productDraft, saleDraft } from './support/shop';

const shirt = (size, position) =>
  productDraft(`Shirt · ${size} · Black`, {
    family: { id: 'shirt', name: 'Shirt', size, colour: 'Black', position },
  });

const CATALOGUE = [
  productDraft('=1+1', { codes: ['0012345678901'], unit: 'kg', startingQuantity: 1125 }),
  productDraft('Vida 3"; uzun, ince', { costPrice: null, lowStock: 0, category: '@ev' }),
  productDraft("'=x", {
    tracked: false,
    warnLow: false,
    codes: ["'12"],
    unit: 'box',
    startingQuantity: null,
  }),
  productDraft('Total', { startingQuantity: -2000 }),
  productDraft('Uncounted', { startingQuantity: null, codes: ['A 1', '007', '-B, 2'], pinned: true }),
  productDraft('Su', { wholesalePrice: 11000, pack: { size: 24000, price: 250000, code: '08690000000017' } }),
  shirt('40', 1),
  shirt('8', 0),
];

describe.each(Object.entries(STORAGES))('exports on %s', (_, storage) => {
  const twoShops = async () => [(await openShop(storage)).shop, (await openShop(storage)).shop];

  test.each(['en', 'tr'])('products exported in %s import back as the same catalogue', async (language) => {
    const [shop, other] = await twoShops();
    for (const each of [shop, other]) await each.saveSettings({ language });
    for (const draft of CATALOGUE) await shop.saveProduct(draft);
    const text = await textOf(shop.exportProducts);
    expect(text).toContain("\r\n'=1+1");
    expect(text).toContain('"=""0012345678901"""');
    await other.runImport(await products(text));
    const withoutIds = async (from) =>
      (await from.listProducts({})).items.map(({ family, ...item }) => ({
        ...item,
        family: family && { ...family, id: '' },
        id: '',
      }));
    expect(await withoutIds(other)).toEqual(await withoutIds(shop));
    expect(await shop.runImport(await products(text))).toEqual({ added: 0, updated: 0, problems: [] });
  });

  test.each(['en', 'tr'])(
    'a ledger exported in %s opens the same balances, as old, once',
    async (language) => {
      const [shop, other] = await twoShops();
      await shop.saveSettings({ language });
      const kafe = { phone: '+90 555 000', wholesale: true, termDays: 30, creditLimit: 500000 };
      await shop.saveParty(partyDraft('Örnek Kafe', 'customer', { ...kafe, opening: { amount: -250 } }));
      await shop.saveParty(
        partyDraft('Mill', 'supplier', {
          note: 'Mondays\nonly',
          opening: { amount: 123456, day: '2025-10-03' },
        }),
      );
      const rows = await parties(await textOf(shop.exportLedger));
      await other.runImport(rows);
      expect(await other.runImport(rows)).toEqual({ added: 0, updated: 0, problems: [] });
      expect((await other.listParties({ type: 'customer' })).items).toMatchObject([
        { ...kafe, balance: -250 },
      ]);
      expect((await other.listParties({ type: 'supplier' })).items).toMatchObject([
        { note: 'Mondays\nonly', balance: 123456, owedSince: '2025-10-03' },
      ]);
    },
  );

  test('sales show each method and packs, with returns as negative and voids as zero', async () => {
    const { shop } = await openShop(storage);
    await shop.saveProduct(
      productDraft('Tea', { unit: 'kg', pack: { size: 5000, price: 55000, code: null } }),
    );
    await shop.saveSale(saleDraft('kept', [['Tea', 2000]], { cardPart: 4000 }));
    await shop.saveReturn({
      id: 'back',
      saleId: 'kept',
      method: 'transfer',
      lines: [{ position: 0, qty: 500 }],
    });
    await shop.saveSale(saleDraft('mistake', [['Tea', 1000]]));
    await shop.voidRecord('mistake');
    const packs = saleDraft('packs', [['Tea', 10000, 55000]], { method: 'transfer' });
    await shop.saveSale({ ...packs, lines: [{ ...packs.lines[0], packSize: 5000 }] });
    const text = await textOf((append) => shop.exportSales(ALL_TIME, append));
    expect(text.trim().split('\r\n')).toEqual([
      'Date,Time,Type,Sale number,Customer,Discount,Total,Cash,Card,Transfer,On credit,Cost,Goods',
      '2026-03-02,09:00,Sale,3,,0.00,1100.00,0.00,0.00,1100.00,0.00,900.00,Tea: 2 × 5 kg',
      '2026-03-02,09:00,Voided,2,,0.00,0.00,0.00,0.00,0.00,0.00,0.00,Tea: 1 kg',
      '2026-03-02,09:00,Return,1,,0.00,-60.00,0.00,0.00,-60.00,0.00,-45.00,Tea: 0.5 kg',
      '2026-03-02,09:00,Sale,1,,0.00,240.00,200.00,40.00,0.00,0.00,180.00,Tea: 2 kg',
    ]);
  });

  test('the sale of an exchange has its own number, and the return that of the first sale', async () => {
    const { shop } = await openShop(storage);
    await shop.saveProduct(productDraft('Tea'));
    await shop.saveSale(saleDraft('first', [['Tea', 1000]]));
    const exchange = { id: 'back', saleId: 'first', lines: [{ position: 0, qty: 1000 }], refund: 12000 };
    await shop.saveSale(saleDraft('second', [['Tea', 1000]], { exchange }));
    const text = await textOf((append) => shop.exportSales(ALL_TIME, append));
    expect(text.match(/(Sale|Return),\d*/g)).toEqual(['Sale,2', 'Return,1', 'Sale,1']);
  });
});
