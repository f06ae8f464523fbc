import { expect, test } from '@jest/globals';
import { refused, workedCases } from '../support/books';

const tea = [['tea', 1000]];

workedCases((inShop) => {
  test(
    'what the day began with comes before all of its records',
    inShop(async ({ shop, sell, drawer }) => {
      await sell('bank', tea, { method: 'transfer' });
      await sell('cash', tea);
      await shop.recordIncome({ id: 'fridge', amount: 50000, method: 'cash' });
      await shop.recordOwnCash({ id: 'home', amount: 20000, reason: 'takenOut' });
      expect(await drawer()).toMatchObject({
        expected: null,
        figures: { transfer: 12000, cashChange: 62000, net: 6000, result: 56000 },
      });
      await shop.countDrawer({ id: 'morning', counted: 10000, dayBegan: true });
      expect(await drawer()).toMatchObject({ expected: 52000, latest: { expected: null } });
    }),
  );

  test(
    'it runs from count to count, over an uncounted day and past midnight',
    inShop(async ({ shop, at, sell, pay, drawer }) => {
      await shop.countDrawer({ id: 'friday', counted: 44000 });
      await sell('after', tea);
      at(3);
      await pay('lent', 'cafe', 9500, { refund: true });
      at(4, 0);
      await sell('night', tea);
      expect((await shop.countDrawer({ id: 'sunday', counted: 58000 })).expected).toBe(58500);
      expect((await shop.drawer('2026-03-03')).expected).toBe(46500);
      await shop.countDrawer({ id: 'typo', counted: 5800000 });
      await shop.voidRecord('typo');
      expect(await drawer()).toMatchObject({ expected: 58000, counts: [{ id: 'sunday' }] });
    }),
  );

  test(
    'what is dated back to a count’s day, or voided before it, is in that count already',
    inShop(async ({ shop, at, sell, drawer }) => {
      await sell('before', tea);
      await shop.countDrawer({ id: 'count', counted: 44000 });
      at(5);
      await shop.recordExpense({
        id: 'rent',
        category: 'rent',
        amount: 500000,
        method: 'cash',
        day: '2026-03-02',
      });
      await shop.voidRecord('before');
      expect((await drawer()).expected).toBe(44000);
      await sell('forgotten', tea, { day: '2026-03-03' });
      expect((await drawer()).expected).toBe(56000);
      await refused(sell('tomorrow', tea, { day: '2026-03-06' }), 'futureDay');
    }),
  );

  test(
    'what the owner took is no shortage, and what does not stay is taken out',
    inShop(async ({ shop, sell, drawer }) => {
      await shop.countDrawer({ id: 'morning', counted: 10000, dayBegan: true });
      await sell('s', tea);
      await refused(shop.countDrawer({ id: 'evening', counted: 20000, left: 20001 }), 'leftTooMuch');
      await shop.countDrawer({ id: 'evening', counted: 20000, tookShortage: true, left: 5000 });
      expect(await drawer()).toMatchObject({
        expected: 5000,
        latest: { expected: 20000 },
        figures: { takenOut: 17000 },
      });
      await shop.voidRecord('evening');
      expect(await drawer()).toMatchObject({ expected: 22000, figures: { takenOut: 0 } });
    }),
  );

  test(
    'what the owner took overnight is no shortage in the morning',
    inShop(async ({ shop, at, sell, drawer }) => {
      await shop.countDrawer({ id: 'evening', counted: 200000 });
      at(3);
      await sell('s', tea);
      await shop.countDrawer({ id: 'morning', counted: 20000, dayBegan: true, tookShortage: true });
      expect([await shop.drawer('2026-03-02'), await drawer()]).toMatchObject([
        { expected: 20000, figures: { takenOut: 180000 } },
        { expected: 32000, figures: { takenOut: 0 }, latest: { total: 20000, expected: 20000 } },
      ]);
      await shop.voidRecord('morning');
      expect((await drawer()).expected).toBe(212000);
    }),
  );

  test(
    'the clock is doubted behind the latest standing record, and months ahead of it',
    inShop(async ({ shop, at, sell }) => {
      at(367);
      expect(await shop.clockDoubt()).toMatchObject({ side: 'ahead' });
      at(2);
      await sell('s', tea);
      at(40);
      expect(await shop.clockDoubt()).toBeNull();
      at(367);
      expect(await shop.clockDoubt()).toMatchObject({ side: 'ahead' });
      await sell('ahead', tea);
      at(3);
      expect(await shop.clockDoubt()).toMatchObject({ side: 'behind', recordId: 'ahead' });
      await sell('right', tea, { corrects: 'ahead', day: '2026-03-03' });
      expect(await shop.clockDoubt()).toBeNull();
    }),
  );
});
