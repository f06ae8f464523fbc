import { expect, test } from '@jest/globals';
import { oneDay } from '@/src/rules/days';
import { saleByAmount } from '@/src/rules/ledger';
import { nodeDriver } from '@/tools/nodeDriver';
import { bookkeeper, workedCases } from '../support/books';
import { STORAGES, openShop, productDraft } from '../support/shop';

const found = async (shop, filter, kinds = ['sale', 'return']) =>
  (await shop.listRecords({ kinds, ...filter })).items.map(({ id }) => id).join(' ');

workedCases((inShop) => {
  test(
    'sales and returns are found by number, label, customer, product, date and method',
    inShop(async ({ shop, stock, sell, at }) => {
      await stock('Şeker');
      await sell('both', [['tea', 1000]], { partyId: 'cafe', cardPart: 2000 });
      await sell('sugar', [['Şeker', 1000]], { partyId: 'cafe', method: 'transfer' });
      at(3);
      await sell('card', [['tea', 1000]], { method: 'card' });
      await sell('voided', [['tea', 1000]], { method: 'card' });
      await shop.voidRecord('voided');
      await shop.saveSale(saleByAmount({ id: 'gas', partyId: 'cafe', amount: 500, note: 'Tüp DEĞİŞİMİ' }));
      await shop.saveReturn({
        id: 'back',
        saleId: 'both',
        method: 'cash',
        lines: [{ position: 0, qty: 1000 }],
      });

      for (const [filter, ids] of [
        [{}, 'back gas voided card sugar both'],
        [{ text: '#2' }, 'sugar'],
        [{ text: 'degisimi tup' }, 'gas'],
        [{ text: 'cafe tüp' }, 'gas'],
        [{ text: 'cafe' }, 'back gas sugar both'],
        [{ text: 'seker CAFE' }, 'sugar'],
        [{ text: 'cafe tea' }, 'back both'],
        [{ text: '%' }, ''],
        [{ range: oneDay('2026-03-02') }, 'sugar both'],
        [{ range: oneDay('2026-03-03'), text: 'tea' }, 'back voided card'],
        [{ range: oneDay('2026-03-01'), text: 'tea' }, ''],
        [{ method: 'card' }, 'card both'],
        [{ method: 'card', text: 'tea' }, 'card both'],
        [{ method: 'cash' }, 'back both'],
        [{ method: 'cash', text: 'tea' }, 'back both'],
        [{ method: 'credit' }, 'gas'],
        [{ method: 'cash', text: 'tea', range: oneDay('2026-03-03') }, 'back'],
      ]) {
        expect([filter, await found(shop, filter)]).toEqual([filter, ids]);
      }
    }),
  );

  test(
    'a word that hundreds of products hold finds the same',
    inShop(async ({ shop, sell }) => {
      await shop.saveProducts(Array.from({ length: 210 }, (_, at) => productDraft(`soap ${at}`)));
      await sell('soap', [['soap 209', 1000]]);
      await sell('tea', [['tea', 1000]]);
      expect(await found(shop, { text: 'soap' })).toBe('soap');
    }),
  );

  test(
    'purchases and goods sent back are found by invoice number, supplier and product',
    inShop(async ({ shop, buy, sendBack }) => {
      await buy('p', [['tea', 1000, 9000]], { partyId: 'mill', note: 'FTR-2026/41' });
      await buy('q', [['tea', 1000, 9000]]);
      await sendBack('k', [['tea', 1000, 9000]], { partyId: 'mill' });
      const texts = ['ftr-2026', '41', 'mill', 'tea', 'mill 41', 'tea 41', 'tea mill'];
      expect(await Promise.all(texts.map((text) => found(shop, { text }, ['purchase', 'sendBack'])))).toEqual(
        ['p', 'p', 'k p', 'k q p', 'p', 'p', 'k p'],
      );
    }),
  );
});

test('a method that was never used is looked for once, however many days have returns', async () => {
  const [db, asked] = [nodeDriver(), []];
  const watched = { ...db, all: (sql, params) => (asked.push(...params), db.all(sql, params)) };
  const { shop, stock, sell, at } = bookkeeper(await openShop(() => STORAGES.sqlite(watched)));
  await stock('tea');
  await sell('sale', [['tea', 5000]]);
  for (const day of [3, 4, 5]) {
    at(day);
    await shop.saveReturn({
      id: `${day}`,
      saleId: 'sale',
      method: 'cash',
      lines: [{ position: 0, qty: 1000 }],
    });
  }
  expect(await found(shop, { method: 'credit' })).toBe('');
  expect(asked.filter((value) => value === 'credit')).toHaveLength(1);
});
