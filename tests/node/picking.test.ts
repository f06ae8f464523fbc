import { beforeEach, describe, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { barcodeEnding, countFor, productFromSearch, requestIn, wordForms } from '@/src/rules/picking';
import { codeToKeep, pickedBy, tapped } from '@/src/rules/scan';
import { categoryColours, nameInTwo, withWholeSizes } from '@/src/rules/tiles';
import { STORAGES, openShop, partyDraft, productDraft, saleDraft } from './support/shop';

describe('what the box holds', () => {
  test.each([
    ['3*', 3000, ''],
    ['3 * çay', 3000, 'çay'],
    ['0,5*domates', 500, 'domates'],
    ['2 ekmek', 2000, 'ekmek'],
    ['12*8690000000012', 12000, '8690000000012'],
    ['8690000000012', null, '8690000000012'],
    ['0 şeker', null, '0 şeker'],
    ['3xl', null, '3xl'],
  ])('%s', (text, count, rest) => expect(requestIn(text)).toMatchObject({ count, rest }));

  test('a number that is part of the name is no count, unless it has a star', () => {
    expect(countFor('7 up', { name: '7 Up 330 ml' })).toBeNull();
    expect(countFor('5 l su', { name: 'Su 5 L' })).toBeNull();
    expect(countFor('7*up', { name: '7 Up 330 ml' })).toBe(7000);
    expect(countFor('2 7 up', { name: '7 Up 330 ml' })).toBe(2000);
  });

  test.each([
    ['bre8690000000012', null, '8690000000012'],
    ['su 58690000000012', '8690000000012', '8690000000012'],
    ['8690000000012', '8690000000012', null],
    ['su 500', null, null],
  ])('the barcode behind what was typed in %s', (text, burst, code) =>
    expect(barcodeEnding(text, burst)).toBe(code),
  );

  test('a new product takes digits as its code and words as its name', () => {
    expect(['8690001', 'Süt 1000 ml', '3*Kek 86900017'].map(productFromSearch)).toEqual([
      { code: '8690001', name: '' },
      { name: 'Süt 1000 ml' },
      { code: '86900017', name: 'Kek' },
    ]);
  });

  test('only longer words soften', () => {
    expect(['yogurt', 'sut'].map(wordForms)).toEqual([['yogurt', 'yogurdi', 'yogurdu'], ['sut']]);
  });
});

describe('what a scan hands over', () => {
  const water = { unit: 'piece', pack: { size: 24000 } };
  const cheese = { unit: 'kg', pack: null };
  test.each([
    ['a single', water, false, null, 'weight', null, { qty: 1000, stated: false }],
    ['three cases', water, true, null, 'weight', 3000, { qty: 72000, inPacks: true, stated: true }],
    ['half a piece', water, false, null, 'weight', 500, { qty: null }],
    ['weighed goods by their own code', cheese, false, null, 'weight', null, { qty: null, amount: null }],
    ['a typed weight', cheese, false, null, 'weight', 250, { qty: 250 }],
    ['a weight label', cheese, false, 735, 'weight', null, { qty: 735, amount: null, stated: true }],
    ['two price labels', cheese, false, 735, 'price', 2000, { qty: null, amount: 1470 }],
    ['a label on counted goods', water, false, 735, 'weight', null, { qty: null, amount: null }],
  ])('%s', (_name, product, inPacks, labelValue, reading, count, picked) =>
    expect(pickedBy({ product, inPacks, labelValue }, reading, count)).toMatchObject(picked),
  );

  test('a tap is one, or the count if it fits the unit', () => {
    expect([tapped(cheese), tapped(cheese, 500), tapped(water, 500)].map(({ qty }) => qty)).toEqual([
      1000,
      500,
      null,
    ]);
  });

  test('of a label, only the part that every label shares is kept', () => {
    expect([true, false].map((weighed) => codeToKeep('2700001007357', weighed))).toEqual([
      '2700001',
      '2700001007357',
    ]);
  });
});

describe('tiles', () => {
  test('a long name keeps its end', () => {
    expect(nameInTwo('Tam Yağlı Günlük Pastörize Süt 500 ml', 7)?.[1]).toBe('Süt 500 ml');
    expect(nameInTwo('Tam Buğday Ekmeği', 7)).toBeNull();
    expect(withWholeSizes('Yağ 1 L 2 Adet')).toBe('Yağ 1\u00a0L 2 Adet');
  });

  test('categories differ in colour while colours last, and a chosen one stays', () => {
    const colours = categoryColours([...'ABCDEFG'], [{ category: 'c', colour: 'red' }]);
    expect([colours.get('c'), new Set(colours.values()).size]).toEqual(['red', 7]);
  });
});

const member = (size, position) =>
  productDraft(`Shirt · ${size}`, { family: { id: 'shirt', name: 'Shirt', size, colour: null, position } });

describe.each(Object.entries(STORAGES))('picking on %s', (_name, open) => {
  let shop;
  const stock = (...names) => shop.saveProducts(names.map((name) => productDraft(name)));
  const found = async (filter) =>
    (await shop.pickProducts(filter)).items.map((item) => (item.group ? item.family.name : item.name));
  beforeEach(async () => void ({ shop } = await openShop(open)));

  test('the whole name ranks first, then whole words, then word starts', async () => {
    await stock('Beef Steak', 'A Teapot', 'Ice-Tea', 'Green Tea', 'Tea', 'Sugar');
    expect(await found({ text: 'TEA' })).toEqual(['Tea', 'Green Tea', 'Ice-Tea', 'A Teapot', 'Beef Steak']);
  });

  test('"ekmek" finds "Ekmeği" where a product is picked, and not in the Stock list', async () => {
    await stock('Ekmeklik Un', 'Tam Buğday Ekmeği', 'Ekmek');
    expect(await found({ text: '2 ekmek' })).toEqual(['Ekmek', 'Tam Buğday Ekmeği', 'Ekmeklik Un']);
    expect((await shop.listProducts({ text: 'ekmek' })).items).toHaveLength(2);
  });

  test('a name that begins with the typed number comes first, and marks are plain text', async () => {
    await stock('Up', '7 Up', 'A [b]? c', 'A bx');
    expect(await found({ text: '7 up' })).toEqual(['7 Up', 'Up']);
    expect(await found({ text: '[b]?' })).toEqual(['A [b]? c']);
  });

  test('pinned products lead, then best sellers once they are ranked', async () => {
    await stock('A cake', 'B cake', 'C cake');
    await shop.setPinned('C cake', true);
    await shop.saveSale(saleDraft('sale', [['B cake', 1000]]));
    expect(await found({})).toEqual(['C cake', 'A cake', 'B cake']);
    await shop.rankBestSellers();
    expect(await found({})).toEqual(['C cake', 'B cake', 'A cake']);
    expect(await found({ text: 'cake' })).toEqual(['B cake', 'C cake', 'A cake']);
  });

  test('a family is one result, unless the words find just one size', async () => {
    await shop.saveProducts([member('M', 0), member('XL', 1), productDraft('A Shirt Hanger')]);
    expect(await found({ text: 'shirt', byFamily: true })).toEqual(['Shirt', 'A Shirt Hanger']);
    expect(await found({ text: 'shirt xl', byFamily: true })).toEqual(['Shirt · XL']);
  });

  test('an added code scans, keeps the old ones, and types no cost', async () => {
    await shop.saveProducts([productDraft('Tea', { codes: ['111'] }), productDraft('Salt')]);
    expect(await shop.addCode('Tea', '222')).toMatchObject({ codes: ['111', '222'], quantity: 10000 });
    expect((await shop.scan('222')).product.id).toBe('Tea');
    expect((await shop.listRecords({ kinds: ['cost'] })).items).toEqual([]);
    await expect(shop.addCode('Salt', '222')).rejects.toMatchObject({ problem: 'codeTaken' });
  });

  test('the last price paid is this customer’s own, from a sale that stands', async () => {
    await stock('Tea');
    for (const id of ['one', 'other']) await shop.saveParty(partyDraft(id));
    for (const [price, partyId] of [
      [100, 'one'],
      [110, 'one'],
      [120, 'one'],
      [130, 'other'],
    ])
      await shop.saveSale(saleDraft(`at ${price}`, [['Tea', 1000, price]], { partyId }));
    await shop.voidRecord('at 120');
    expect(await shop.pricesPaid('one')).toEqual([{ productId: 'Tea', packSize: null, unitPrice: 110 }]);
  });
});

test('the SQL ranks and pages as the plain storage does', async () => {
  const word = fc.constantFrom('su', 'Süt', 'sucuk', 'ekmek', 'Ekmeği', 'tuz-su', '(su)', '5', 'Işık', 'a*');
  const words = fc.array(word, { minLength: 1, maxLength: 3 }).map((all) => all.join(' '));
  const drafts = fc.sample(words, { seed: 13, numRuns: 150 }).map((name, at, names) => {
    const family =
      at % 3 === 0
        ? { id: `f${at % 12}`, name: names[at % 12], size: name, colour: null, position: at }
        : null;
    const fields = { family, pinned: at % 17 === 0, tracked: at % 5 > 0 };
    return productDraft(`p${at}`, { ...fields, name: family ? `${family.name} · ${name}` : name });
  });
  const answers = [];
  for (const open of Object.values(STORAGES)) {
    const { shop } = await openShop(open);
    await shop.saveSettings({ language: 'tr' });
    await shop.saveProducts(drafts);
    const pages = ['', 's', ...fc.sample(words, { seed: 14, numRuns: 40 })].flatMap((text, at) =>
      [0, 40].map((cursor) =>
        shop.pickProducts({ text, byFamily: at % 2 === 0, trackedOnly: at % 3 === 2 }, cursor),
      ),
    );
    answers.push(await Promise.all(pages));
  }
  expect(answers[0].filter(({ items }) => items.length > 1).length).toBeGreaterThan(20);
  expect(answers[0]).toEqual(answers[1]);
});
