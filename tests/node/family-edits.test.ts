import { axesOfMembers, namesIn, typedNames } from '@/src/rules/familyGrid';
import { STORAGES, openShop, productDraft, saleDraft } from './support/shop';

test.each([
  ['S, M,L ,, m', ['S', 'M', 'L']],
  ['36,38,50,52', ['36', '38', '50', '52']],
  ['37, 37,5, 38', ['37', '37,5', '38']],
  ['3,4,5', ['3', '4', '5']],
  ['1,5 m; 2 m', ['1,5 m', '2 m']],
  ['', []],
])('the list "%s"', (typed, names) => {
  expect(namesIn(typed)).toEqual(names);
  expect(namesIn(typedNames(names))).toEqual(names);
});

describe.each(Object.entries(STORAGES))('a style’s grid on %s', (_, open) => {
  let shop;
  const shirt = {
    id: 'shirt',
    name: 'Shirt',
    sizes: ['S', 'M'],
    colours: ['Black', 'White'],
    changes: {},
    cells: [],
  };
  const save = (fields) => shop.saveFamily({ ...shirt, ...fields });
  const members = () => shop.familyMembers('shirt');
  const shelf = async () =>
    (await members()).map((item) => `${item.name} ${item.counted ? item.quantity / 1000 : '?'}`);

  beforeEach(async () => {
    ({ shop } = await openShop(open));
    await save({
      changes: { salePrice: 450_00, costPrice: 200_00, category: 'Tops' },
      cells: [
        { size: 'S', colour: 'Black', startingQuantity: 2000, code: '111' },
        { size: 'M', colour: 'Black', startingQuantity: 0 },
        { size: 'M', colour: 'White', startingQuantity: 1000 },
      ],
    });
  });

  test('one save makes every size in every colour, and only a sold-out one is low', async () => {
    expect(await shelf()).toEqual([
      'Shirt · S · Black 2',
      'Shirt · M · Black 0',
      'Shirt · S · White ?',
      'Shirt · M · White 1',
    ]);
    expect((await shop.scan('111')).product).toMatchObject({
      name: 'Shirt · S · Black',
      costPrice: 200_00,
      lowStock: 0,
    });
    expect(await shop.stockSummary()).toMatchObject({ low: 1, value: 600_00 });
  });

  test('saving it unchanged changes nothing', async () => {
    const before = await members();
    expect(await save()).toEqual(before);
    expect((await shop.listMovements(before[0].id)).items).toHaveLength(1);
  });

  test('a size added later takes its place, and takes after the others but for the code', async () => {
    const [added] = await save({
      sizes: ['XS', 'S', 'M'],
      cells: [{ size: 'XS', colour: 'Black', startingQuantity: 5000 }],
    });
    expect(added).toMatchObject({
      salePrice: 450_00,
      costPrice: 200_00,
      category: 'Tops',
      lowStock: 0,
      codes: [],
    });
    expect((await shelf()).slice(0, 4)).toEqual([
      'Shirt · XS · Black 5',
      'Shirt · S · Black 2',
      'Shirt · M · Black 0',
      'Shirt · XS · White ?',
    ]);
  });

  test('a new name, spelling and price reach every member, with its stock', async () => {
    const saved = await save({ name: 'Blouse', colours: ['Black', 'Ecru'], changes: { salePrice: 500_00 } });
    expect(saved.map(({ salePrice }) => salePrice)).toEqual([500_00, 500_00, 500_00, 500_00]);
    expect((await shelf()).slice(2)).toEqual(['Blouse · S · Ecru ?', 'Blouse · M · Ecru 1']);
  });

  test('a deleted size stays a gap until something is typed there, and one left off the list stays', async () => {
    await shop.deleteProduct((await members())[0].id);
    expect(axesOfMembers(await members())).toEqual({ sizes: ['S', 'M'], colours: ['Black', 'White'] });
    await save({ colours: ['White'] });
    expect(await shelf()).toEqual(['Shirt · S · White ?', 'Shirt · M · White 1', 'Shirt · M · Black 0']);
    expect(await save()).toHaveLength(3);
    expect(await save({ cells: [{ size: 'S', colour: 'Black', startingQuantity: 0 }] })).toHaveLength(4);
  });

  test('an archived size stays away until it is added again', async () => {
    const before = await shelf();
    for (const { id, family } of await members())
      if (family.size === 'M') await shop.setProductArchived(id, true);
    expect(await save({ sizes: ['S'] })).toHaveLength(2);
    await save();
    expect(await shelf()).toEqual(before);
  });

  test.each([
    ['noSizes', { sizes: [], colours: [' '] }],
    ['tooManySizes', { sizes: Array.from({ length: 201 }, (_, size) => String(size)) }],
    ['codeTaken', { sizes: ['S', 'M', 'L'], cells: [{ size: 'L', colour: 'White', code: '111' }] }],
    ['nameTooLong', { name: 'x'.repeat(75) }],
    ['required', { id: 'priceless' }],
  ])('%s saves nothing', async (problem, fields) => {
    const before = await shop.priceList({});
    await expect(save(fields)).rejects.toMatchObject({ problem });
    expect(await shop.priceList({})).toEqual(before);
  });

  test('once one size is sold, the style can be archived but not deleted', async () => {
    await shop.saveSale(saleDraft('sale', [[(await members())[3].id, 1000]]));
    expect(await shop.familyFacts('shirt')).toMatchObject({ deletable: false, unitLocked: true });
    await expect(shop.deleteFamily('shirt')).rejects.toMatchObject({ problem: 'hasHistory' });
    await shop.setFamilyArchived('shirt', true);
    expect(await shop.stockSummary()).toMatchObject({ count: 0, archived: 4 });
  });

  test('a namesake is another product or style of the same name, case aside', async () => {
    await shop.saveProducts([productDraft('Şeker'), productDraft('Şeker 1 kg')]);
    const namesake = async (id, name) => (await shop.productNamesake({ id, name, family: null }))?.name;
    expect(await namesake('new', 'ŞEKER')).toBe('Şeker');
    expect(await namesake('new', 'shirt')).toBe('Shirt · S · Black');
    expect([
      await namesake('Şeker', 'Şeker'),
      await namesake('new', 'Seker'),
      await namesake('shirt', 'Shirt'),
    ]).toEqual([undefined, undefined, undefined]);
  });
});
