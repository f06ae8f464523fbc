import { expect, test } from '@jest/globals';
import { refused, workedCases } from '../support/books';

const unknown = { costPrice: null, startingQuantity: 0 };

workedCases((inShop) => {
  test(
    'goods sold before their delivery get its cost, and lose it again with a mistyped one',
    inShop(async ({ shop, stock, sell, buy, product, figures }) => {
      await stock('bread', unknown);
      await sell('s', [['bread', 100000, 1500]]);
      await buy('typo', [['bread', 100000, 12000]]);
      await shop.voidRecord('typo');
      expect(await product('bread')).toMatchObject({ quantity: -100000, costPrice: null });
      expect(await figures(2)).toMatchObject({ gross: 150000, uncosted: 150000 });
      await buy('b', [['bread', 100000, 1200]]);
      expect(await figures(2)).toMatchObject({ gross: 30000, uncosted: 0 });
      await buy('dearer', [['bread', 10000, 2000]]);
      await shop.saveReturn({ id: 'r', saleId: 's', method: 'cash', lines: [{ position: 0, qty: 10000 }] });
      expect(await product('bread')).toMatchObject({ quantity: 20000, costPrice: 1600 });
    }),
  );

  test(
    'a typed cost fills in an untracked product’s lines, and then applies only from now on',
    inShop(async ({ shop, stock, sell, figures }) => {
      await stock('cake', { ...unknown, tracked: false });
      await sell('s', [['cake', 9000, 1000]]);
      await shop.saveCosts([{ id: 'cake', costPrice: 800 }]);
      await shop.saveCosts([{ id: 'cake', costPrice: 900 }]);
      expect((await figures(2)).gross).toBe(1800);
    }),
  );

  test(
    'a wrong cost is corrected back to its day, and later purchases average from it',
    inShop(async ({ shop, at, stock, sell, buy, product, figures }) => {
      await stock('oil', { costPrice: 900000, startingQuantity: 12000 });
      await sell('monday', [['oil', 1000]]);
      at(3);
      await shop.saveCosts([{ id: 'oil', costPrice: 777 }]);
      await sell('tuesday', [['oil', 1000]]);
      await buy('b', [['oil', 10000, 11000]]);
      await shop.saveCosts([{ id: 'oil', costPrice: 9000, costSince: '2026-03-02' }]);
      expect((await product('oil')).costPrice).toBe(10000);
      await shop.saveCosts([{ id: 'oil', costPrice: 10000, costSince: '2026-03-03' }]);
      expect([(await figures(2)).gross, (await figures(3)).gross, (await product('oil')).costPrice]).toEqual([
        3000, 2000, 10500,
      ]);
      await refused(shop.saveCosts([{ id: 'oil', costPrice: 1, costSince: '2026-03-04' }]), 'futureDay');
    }),
  );

  test(
    'a corrected cost goes by the day on which a line was entered, not by its date',
    inShop(async ({ shop, at, sell, figures }) => {
      await sell('then', [['tea', 1000]]);
      at(4);
      await sell('forgotten', [['tea', 1000]], { day: '2026-03-02' });
      await shop.saveCosts([{ id: 'tea', costPrice: 100, costSince: '2026-03-04' }]);
      expect((await figures(2)).cost).toBe(9100);
    }),
  );

  test(
    'losses, own use and counts are valued apart, and can be voided',
    inShop(async ({ shop, adjust, product, figures }) => {
      await adjust('typo', 'loss', 'tea', { lost: 10000 });
      await shop.voidRecord('typo');
      await adjust('a', 'damage', 'tea', { lost: 1000 });
      await adjust('b', 'own', 'tea', { quantity: 7000 });
      await adjust('c', 'count', 'tea', { quantity: 2000 });
      await refused(adjust('d', 'loss', 'tea', { quantity: 3000 }), 'lossRaisesStock');
      expect(await product('tea')).toMatchObject({ quantity: 2000, costPrice: 9000 });
      expect(await figures(2)).toMatchObject({
        losses: 9000,
        ownUse: 18000,
        countShort: 45000,
        net: 0,
        result: -9000,
      });
    }),
  );

  test(
    'a count’s difference is fixed when it is typed',
    inShop(async ({ sell, adjust, product }) => {
      await sell('meanwhile', [['tea', 2000]]);
      await adjust('c', 'count', 'tea', { quantity: 7000, seen: 10000 });
      expect((await product('tea')).quantity).toBe(5000);
    }),
  );

  test(
    'a blank quantity is never low, and its first count has no value',
    inShop(async ({ shop, stock, sell, buy, adjust, product, figures }) => {
      await stock('gum', { startingQuantity: null });
      await sell('s', [['gum', 3000]]);
      await buy('b', [['gum', 3000, 9000]]);
      expect((await shop.stockSummary()).low).toBe(0);
      await adjust('typo', 'count', 'gum', { quantity: 400000 });
      await shop.voidRecord('typo');
      expect((await product('gum')).counted).toBe(false);
      await adjust('first', 'count', 'gum', { quantity: 4000 });
      await adjust('second', 'count', 'gum', { quantity: 5000 });
      expect([(await shop.stockSummary()).low, (await figures(2)).countOver]).toEqual([1, 9000]);
    }),
  );

  test(
    'a unit cannot become whole after a movement that was not',
    inShop(async ({ stock, adjust }) => {
      await stock('rice', { unit: 'kg', startingQuantity: 500 });
      await adjust('c', 'count', 'rice', { quantity: 3000 });
      await refused(stock('rice', { unit: 'piece' }), 'unitNeedsWhole');
    }),
  );
});
