import { readQuantity, reviewOf, withTyped } from '@/src/rules/shelfCount';
import { openShop, productDraft, saleDraft } from './support/shop';

const CASE = { size: 24000, price: null, code: null };

test.each([
  ['2', '5', 53000],
  ['2', '', 48000],
  ['', '0', 0],
  ['', ' ', null],
  ['1.5', '', 'badCount'],
  ['999999', '', 'quantityTooBig'],
])('"%s" cases and "%s" loose is %s', (packs, loose, answer) => {
  const read = readQuantity({ unit: 'piece', pack: CASE }, { packs, loose }, 'en');
  expect(read?.problem ?? read).toBe(answer);
});

describe('an unfinished count', () => {
  let shop, count;
  const review = async () =>
    reviewOf(await shop.loadUnfinished('count'), await shop.getProducts(['Tea', 'Salt', 'Gum']), 'en');
  const save = async () => shop.adjustStock({ id: count.id, reason: 'count', lines: (await review()).lines });
  const stock = async () =>
    Object.fromEntries((await shop.priceList({})).map(({ id, quantity }) => [id, quantity]));

  beforeEach(async () => {
    ({ shop } = await openShop());
    await shop.saveProducts([
      productDraft('Tea'),
      productDraft('Salt'),
      productDraft('Gum', { startingQuantity: null }),
    ]);
    const typed = { Tea: '7', Salt: '11', Gum: '40' };
    count = { id: 'count', entries: [] };
    for (const product of await shop.priceList({}))
      count = withTyped(count, product, { packs: '', loose: typed[product.id] });
    await shop.keepUnfinished('count', count);
  });

  test('values what is short and over, but not a first count', async () => {
    expect(await review()).toMatchObject({ short: 270_00, over: 90_00 });
  });

  test('does not undo a sale made before it is saved, and is gone once saved', async () => {
    await shop.saveSale(saleDraft('sale', [['Tea', 2000]]));
    await save();
    expect(await stock()).toEqual({ Tea: 5000, Salt: 11000, Gum: 40000 });
    expect(await shop.loadUnfinished('count')).toBeNull();
  });

  test('counts cases at the size that they were given meanwhile', async () => {
    const withCase = (size) => shop.saveProduct(productDraft('Tea', { pack: { ...CASE, size } }));
    await shop.keepUnfinished('count', withTyped(count, await withCase(24000), { packs: '2', loose: '5' }));
    await withCase(12000);
    await save();
    expect((await stock()).Tea).toBe(29000);
  });

  test('leaves out a product that was counted by itself or archived meanwhile', async () => {
    await shop.adjustStock({
      id: 'own count',
      reason: 'count',
      lines: [{ productId: 'Tea', quantity: 7000 }],
    });
    await shop.setProductArchived('Salt', true);
    await save();
    expect(await stock()).toEqual({ Tea: 7000, Gum: 40000 });
  });
});

test('keeping a form is no change to the books', async () => {
  const { shop, storage } = await openShop();
  const changes = () => storage.read((tables) => tables.getChanges());
  const before = await changes();
  await shop.keepUnfinished('purchase', { id: 'delivery', lines: [] });
  expect(await shop.loadUnfinished('purchase')).toEqual({ id: 'delivery', lines: [] });
  expect(await changes()).toEqual(before);
});
