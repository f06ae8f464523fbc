import { memberName } from '@/src/rules/family';
import { STORAGES, openShop, productDraft, saleDraft } from './support/shop';

const member = (name, size, colour, position, fields) => {
  const family = { id: `family ${name}`, name, size, colour, position };
  return productDraft(memberName(family), { family, lowStock: 0, ...fields });
};

describe.each(Object.entries(STORAGES))('families on %s', (_, open) => {
  let shop;
  const listed = async (filter) =>
    (await shop.listProducts({ byFamily: true, ...filter })).items.map(
      (item) => item.family?.name ?? item.name,
    );

  beforeEach(async () => {
    ({ shop } = await openShop(open));
    await shop.saveProducts([
      productDraft('Belt', { startingQuantity: 6000 }),
      member('Shirt', 'M', 'Black', 1, { startingQuantity: 4000, salePrice: 45000 }),
      member('Shirt', 'S', 'Black', 0, { startingQuantity: 0, salePrice: 45000 }),
      member('Shirt', 'XL', 'White', 2, { startingQuantity: 3000, salePrice: 52000 }),
      member('Shirt', 'XXL', 'White', 3, { startingQuantity: 9000, salePrice: 99000 }),
      member('Scarf', null, 'Red', 0, { startingQuantity: null }),
    ]);
    await shop.setProductArchived('Shirt · XXL · White', true);
  });

  test('a family is one item, which sums up its active members', async () => {
    const { items } = await shop.listProducts({ byFamily: true });
    expect(items.map((item) => item.group)).toEqual([
      undefined,
      { id: 'family Scarf', members: 1, quantity: null, lowestPrice: 12000, highestPrice: 12000, low: 0 },
      { id: 'family Shirt', members: 3, quantity: 7000, lowestPrice: 45000, highestPrice: 52000, low: 1 },
    ]);
  });

  test('any member brings its family into a search', async () => {
    expect(await listed({ text: 'white' })).toEqual(['Shirt']);
    expect(await listed({ text: 'xxl' })).toEqual([]);
  });

  test('a family sorts by all of its stock', async () => {
    expect(await listed({ sort: 'quantity' })).toEqual(['Scarf', 'Belt', 'Shirt']);
  });

  test('a family with a best seller is listed once', async () => {
    await shop.saveSale(saleDraft('sale', [['Shirt · XL · White', 1000]]));
    await shop.rankBestSellers();
    const { items } = await shop.pickProducts({ byFamily: true });
    expect(items.map(({ family, name }) => family?.name ?? name)).toEqual(['Shirt', 'Belt', 'Scarf']);
  });

  test('members come in the order given', async () => {
    const sizes = async (...options) =>
      (await shop.familyMembers('family Shirt', ...options)).map(({ family }) => family.size);
    expect(await sizes()).toEqual(['S', 'M', 'XL']);
    expect(await sizes({ archivedToo: true })).toEqual(['S', 'M', 'XL', 'XXL']);
  });
});
