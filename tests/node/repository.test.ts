import { describe, expect, test } from '@jest/globals';
import { emptyCart, withLine } from '@/src/rules/cart';
import { refused } from './support/books';
import { STORAGES, openShop, partyDraft, productDraft, purchaseDraft, saleDraft } from './support/shop';

const TODAY = { from: '2026-03-02', to: '2026-03-02' };

describe.each(Object.entries(STORAGES))('on %s', (_name, open) => {
  async function teaShop() {
    const { shop } = await openShop(open);
    await shop.saveProduct(productDraft('tea', { lowStock: 3000, codes: ['036000291452'] }));
    await shop.saveParty(partyDraft('cafe'));
    await shop.saveParty(partyDraft('mill', 'supplier'));
    const tea = async () => (await shop.getProducts(['tea']))[0];
    const balance = async (id) => (await shop.getParties([id]))[0].balance;
    return { shop, tea, balance };
  }

  test('a sale lowers stock and reaches the report, once however often it is confirmed', async () => {
    const { shop, tea } = await teaShop();
    const draft = saleDraft('s', [['tea', 8000]]);
    await Promise.all([shop.saveSale(draft), shop.saveSale(draft)]);
    expect((await tea()).quantity).toBe(2000);
    expect((await shop.stockSummary()).low).toBe(1);
    expect((await shop.report(TODAY)).figures).toMatchObject({ sales: 96000, saleCount: 1, gross: 24000 });
  });

  test('refuses bad sales and changes nothing', async () => {
    const { shop, tea } = await teaShop();
    await refused(shop.saveSale(saleDraft('s', [['tea', 1000]], { method: 'credit' })), 'needsCustomer');
    await refused(shop.saveSale(saleDraft('s', [['tea', 500]])), 'badCount');
    await refused(shop.saveSale(saleDraft('s', [['tea', 86900001000]])), 'quantityTooBig');
    const discount = { kind: 'amount', value: 12001 };
    await refused(shop.saveSale(saleDraft('s', [['tea', 1000]], { discount })), 'discountTooBig');
    await shop.setProductArchived('tea', true);
    await refused(shop.saveSale(saleDraft('s', [['tea', 1000]])), 'productGone');
    expect((await tea()).quantity).toBe(10000);
  });

  test('a part paid now is voided with its sale', async () => {
    const { shop, balance } = await teaShop();
    const paidNow = { amount: 2000, method: 'cash' };
    await shop.saveSale(saleDraft('s', [['tea', 1000]], { method: 'credit', partyId: 'cafe', paidNow }));
    expect(await balance('cafe')).toBe(10000);
    await refused(shop.setPartyArchived('cafe', true), 'hasBalance');
    await shop.voidRecord('s');
    expect(await balance('cafe')).toBe(0);
    await refused(shop.voidRecord('s'), 'alreadyVoided');
  });

  test('a purchase averages the cost, and its void repairs later sales', async () => {
    const { shop, tea, balance } = await teaShop();
    await shop.saveSale(saleDraft('s1', [['tea', 8000]]));
    await shop.savePurchase(
      purchaseDraft('p', [['tea', 10000, 10000]], { method: 'credit', partyId: 'mill' }),
    );
    expect(await tea()).toMatchObject({ quantity: 12000, costPrice: 9833 });
    expect(await balance('mill')).toBe(100000);
    await shop.saveSale(saleDraft('s2', [['tea', 1000]]));
    expect(await shop.salesRecostedBy('p')).toBe(1);
    await shop.voidRecord('p');
    expect(await tea()).toMatchObject({ quantity: 1000, costPrice: 9000 });
    expect((await shop.report(TODAY)).figures.gross).toBe(27000);
  });

  test('part returns add up to the discounted line', async () => {
    const { shop } = await teaShop();
    await shop.saveSale(saleDraft('s', [['tea', 3000, 1000]], { discount: { kind: 'amount', value: 1000 } }));
    const back = (id) =>
      shop.saveReturn({ id, saleId: 's', method: 'cash', lines: [{ position: 0, qty: 1000 }] });
    expect((await Promise.all(['a', 'b', 'c'].map(back))).map((record) => record.total)).toEqual([
      667, 666, 667,
    ]);
    await refused(back('d'), 'returnTooMuch');
    await refused(shop.voidRecord('s'), 'returnsFirst');
    await refused(shop.voidRecord('a'), 'newerReturnFirst');
  });

  test('only what has no history can be deleted', async () => {
    const { shop } = await teaShop();
    await shop.saveProduct(productDraft('salt'));
    await shop.deleteProduct('salt');
    await shop.saveParty(partyDraft('mill', 'supplier', { opening: { amount: 500 } }));
    await shop.deleteParty('mill');
    expect([await shop.productFacts('salt'), await shop.partyFacts('mill')]).toEqual([null, null]);
    await shop.saveSale(saleDraft('s', [['tea', 1000]], { partyId: 'cafe' }));
    await refused(shop.deleteProduct('tea'), 'hasHistory');
    await refused(shop.deleteParty('cafe'), 'hasHistory');
    await refused(shop.saveProduct(productDraft('tea', { unit: 'kg' })), 'unitLocked');
  });

  test('finds and sorts by the Turkish alphabet, and scans whole codes', async () => {
    const { shop } = await teaShop();
    const sorted = ['Ceviz', 'Çay', 'Ispanak', 'İçim Süt', 'Süt %3', 'Şeker', 'tea'];
    for (const name of sorted.slice(0, -1).reverse()) await shop.saveProduct(productDraft(name));
    await shop.saveSettings({ language: 'tr' });
    const names = async (filter) => (await shop.listProducts(filter)).items.map((product) => product.name);
    expect(await names({})).toEqual(sorted);
    expect(await names({ text: 'sut ICIM' })).toEqual(['İçim Süt']);
    expect(await names({ text: '%' })).toEqual(['Süt %3']);
    expect((await shop.scan('0036000291452')).product.id).toBe('tea');
    expect(await shop.scan('0360002')).toBeNull();
  });

  test('a cart whose sale was saved never comes back', async () => {
    const { shop } = await teaShop();
    const [sold, parked] = ['s', 'p'].map((id) =>
      withLine(emptyCart(id), saleDraft(id, [['tea', 1000]]).lines[0]),
    );
    await shop.saveCarts({ open: sold, parked: [parked] });
    await shop.saveSale(sold);
    expect(await shop.loadCarts()).toMatchObject({ open: null, parked: [parked] });
  });
});
