import fc from 'fast-check';
import { isBelowCost, repriced } from '@/src/rules/repricing';
import { STORAGES, openShop, productDraft } from './support/shop';

const newPrices = (fields, rule) =>
  repriced(productDraft('Tea', fields), { step: null, othersToo: true, ...rule });

test.each([
  // price, cost, by, value, step, new price
  [92_00, null, 'percent', 8_00, null, 99_50],
  [92_00, null, 'percent', 8_00, 1, 99_36],
  [80, null, 'percent', 10_00, null, 88],
  [6_00, null, 'percent', 12_00, null, 6_70],
  [15_00, null, 'percent', 8_00, null, 16_25],
  [120_00, null, 'percent', 12_00, null, 134_00],
  [1099_00, null, 'percent', -30_00, null, 770_00],
  [12_345_00, null, 'percent', 10_00, null, 13_600_00],
  [600_00, null, 'percent', 25, null, 602_00],
  [6_00, null, 'percent', 15_00, 5_00, 6_00],
  [9_00, null, 'percent', -10_00, 5_00, 9_00],
  [3_00, null, 'percent', -50_00, 5_00, 3_00],
  [3_00, null, 'percent', -100_00, null, 3_00],
  [34_90, null, 'amount', 2_00, null, 36_90],
  [34_90, null, 'amount', 2_00, 1_00, 37_00],
  [34_90, null, 'amount', -40_00, null, 34_90],
  [0, null, 'amount', 2_00, null, 0],
  [90_00, 80_00, 'margin', 20_00, null, 100_00],
  [200_00, 90_00, 'margin', 30_00, null, 129_00],
  [90_00, null, 'margin', 20_00, null, 90_00],
  [90_00, 0, 'margin', 20_00, null, 90_00],
])('%d, cost %s, by %s %d to a step of %s is %d', (salePrice, costPrice, by, value, step, sale) => {
  expect(newPrices({ salePrice, costPrice }, { by, value, step }).sale).toBe(sale);
});

test('a raise never lowers a price, a cut never raises one, and nothing becomes free', () => {
  const rules = fc.record({
    by: fc.constantFrom('percent', 'amount'),
    value: fc.integer({ min: -100_00, max: 100_00 }),
    step: fc.constantFrom(null, 1, 25, 1_00, 5_00, 10_00),
  });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 200_00 }), rules, (salePrice, rule) => {
      const { sale } = newPrices({ salePrice }, rule);
      return sale > 0 && [0, Math.sign(rule.value)].includes(Math.sign(sale - salePrice));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('case and wholesale prices move in proportion, unless they are left alone', () => {
  const water = { salePrice: 10_00, wholesalePrice: 8_00, pack: { size: 24000, price: 200_00, code: null } };
  const rule = { by: 'percent', value: 20_00 };
  expect(newPrices(water, rule)).toEqual({ sale: 12_00, wholesale: 9_60, pack: 240_00 });
  expect(newPrices(water, { ...rule, othersToo: false })).toEqual({
    sale: 12_00,
    wholesale: 8_00,
    pack: 200_00,
  });
});

test.each([
  [{ sale: 9000, wholesale: 9000, pack: 216000 }, false],
  [{ sale: 8999, wholesale: null, pack: null }, true],
  [{ sale: 10000, wholesale: 8999, pack: null }, true],
  [{ sale: 10000, wholesale: null, pack: 215999 }, true],
])('%j is below a cost of 90.00: %s', (prices, answer) => {
  expect(isBelowCost(productDraft('Cola', { pack: { size: 24000 } }), prices)).toBe(answer);
});

describe.each(Object.entries(STORAGES))('price changes on %s', (_, open) => {
  let shop;
  const change = async (id, value, filter = {}) => {
    const rule = { by: 'percent', value, step: null, othersToo: true };
    const products = (await shop.priceList(filter)).map((item) => ({
      id: item.id,
      prices: repriced(item, rule),
    }));
    await shop.savePriceChange({ id, rule, products });
  };
  const prices = async () => (await shop.priceList({})).map(({ salePrice }) => salePrice);

  beforeEach(async () => {
    ({ shop } = await openShop(open));
    await shop.saveProducts([
      productDraft('Ayran', { salePrice: 20_00, wholesalePrice: 15_00, category: 'drinks' }),
      productDraft('Bread', { salePrice: 15_00 }),
      productDraft('Cola', { salePrice: 49_90, category: 'Drinks' }),
    ]);
  });

  test('categories that differ only in case are raised as one', async () => {
    expect(await shop.categories()).toEqual([{ name: 'Drinks', count: 2 }]);
    await change('raise', 10_00, { category: 'Drinks' });
    expect(await prices()).toEqual([22_00, 15_00, 55_00]);
  });

  test('a category goes by its commonest spelling', async () => {
    const spellings = ['içecek', 'İçecek', 'İçecek'];
    await shop.saveProducts(spellings.map((category, at) => productDraft(`Su ${at}`, { category })));
    expect(await shop.categories()).toEqual([
      { name: 'Drinks', count: 2 },
      { name: 'İçecek', count: 3 },
    ]);
  });

  test('a repeated request changes prices once', async () => {
    await change('raise', 10_00);
    await change('raise', 10_00);
    expect(await prices()).toEqual([22_00, 16_50, 55_00]);
  });

  test('changes are taken back to the kuruş, latest first, and once', async () => {
    await change('raise', 10_00);
    await change('cut', -50_00, { text: 'cola' });
    expect(await shop.lastPriceChange()).toEqual({
      id: 'cut',
      day: '2026-03-02',
      rule: { by: 'percent', value: -50_00 },
      count: 1,
    });
    await shop.takeBackPriceChange('cut');
    await expect(shop.takeBackPriceChange('cut')).rejects.toMatchObject({ problem: 'notFound' });
    expect(await prices()).toEqual([22_00, 16_50, 55_00]);
    await shop.takeBackPriceChange('raise');
    expect(await prices()).toEqual([20_00, 15_00, 49_90]);
    expect(await shop.lastPriceChange()).toBeNull();
  });

  test('taking back leaves a price that was set since, and passes over a deleted product', async () => {
    await change('raise', 10_00);
    const [ayran] = await shop.getProducts(['Ayran']);
    await shop.saveProduct({ ...ayran, salePrice: 25_00 });
    await shop.deleteProduct('Bread');
    expect(await shop.takeBackPriceChange('raise')).toBe(2);
    expect(await shop.priceList({})).toMatchObject([
      { salePrice: 25_00, wholesalePrice: 15_00 },
      { salePrice: 49_90 },
    ]);
  });

  test('one price past the limit changes none', async () => {
    await shop.saveProduct(productDraft('Yacht', { salePrice: 99_999_999_00 }));
    await expect(change('raise', 10_00)).rejects.toMatchObject({ problem: 'priceTooBig', subject: 'Yacht' });
    expect((await prices())[0]).toBe(20_00);
  });
});
