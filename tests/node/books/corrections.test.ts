import { expect, test } from '@jest/globals';
import { refused, workedCases } from '../support/books';

const tea = [['tea', 1000]];

workedCases((inShop) => {
  test(
    'a corrected purchase takes the old one’s place in the history of costs',
    inShop(async ({ at, sell, buy, product, figures }) => {
      await buy('typo', [['tea', 10000, 110000]]);
      await sell('s', [['tea', 19000]]);
      at(3);
      await buy('right', [['tea', 10000, 11000]], { corrects: 'typo' });
      expect(await product('tea')).toMatchObject({ quantity: 1000, costPrice: 10000 });
      expect(await figures(2)).toMatchObject({ purchases: 110000, cost: 190000 });
      await refused(buy('again', [['tea', 1000, 1]], { corrects: 'typo' }), 'alreadyVoided');
      await refused(sell('other', tea, { corrects: 'right' }), 'invalid');
    }),
  );

  test(
    'a product put into a corrected sale gets the cost that it had then',
    inShop(async ({ shop, stock, sell }) => {
      await stock('salt', { costPrice: 500 });
      await sell('s', tea);
      await shop.saveCosts([{ id: 'salt', costPrice: 900 }]);
      expect(await sell('right', [['salt', 1000]], { corrects: 's' })).toMatchObject({
        number: 2,
        lines: [{ unitCost: 500 }],
      });
    }),
  );

  test(
    'a correction keeps its hour and its side of a count, unless its date changes',
    inShop(async ({ shop, at, sell, drawer }) => {
      await sell('s', tea);
      await shop.countDrawer({ id: 'count', counted: 50000 });
      at(2, 15);
      expect((await sell('more', [['tea', 2000]], { corrects: 's' })).hour).toBe(9);
      expect((await drawer()).expected).toBe(50000);
      at(3);
      await sell('moved', tea, { corrects: 'more', day: '2026-03-03' });
      expect((await drawer()).expected).toBe(62000);
    }),
  );

  test(
    'what is moved to today stays before a count that it was entered before',
    inShop(async ({ shop, at, sell, drawer }) => {
      const rent = { category: 'rent', amount: 10000, method: 'cash' };
      at(367);
      await sell('ahead', tea);
      at(3);
      await shop.recordExpense({ ...rent, id: 'early', day: '2026-03-02' });
      await shop.countDrawer({ id: 'count', counted: 50000 });
      await shop.recordExpense({ ...rent, id: 'late', day: '2026-03-02' });
      await sell('sale', tea, { corrects: 'ahead', day: '2026-03-03' });
      await shop.recordExpense({ ...rent, id: 'before', corrects: 'early', day: '2026-03-03' });
      expect((await drawer()).expected).toBe(50000);
      await shop.recordExpense({ ...rent, id: 'after', corrects: 'late', day: '2026-03-03' });
      expect((await drawer()).expected).toBe(40000);
    }),
  );

  test(
    'a sale whose date is corrected across a stock count gains or loses its offset',
    inShop(async ({ at, sell, adjust, product, figures }) => {
      const stockAndSurplus = async () => [(await product('tea')).quantity, (await figures(3)).countOver];
      at(3);
      await adjust('count', 'count', 'tea', { quantity: 9000 });
      at(4);
      await sell('undated', tea);
      const back = { corrects: 'undated', day: '2026-03-02' };
      await refused(sell('back', tea, back), 'countedSince');
      await sell('back', tea, { ...back, keepCounts: true });
      expect(await stockAndSurplus()).toEqual([9000, 9000]);
      await sell('forth', tea, { corrects: 'back', day: '2026-03-04' });
      expect(await stockAndSurplus()).toEqual([8000, 0]);
    }),
  );

  test(
    'a sale entered before a stock count needs no offset, whatever its date was',
    inShop(async ({ at, sell, adjust, product }) => {
      at(367);
      await sell('ahead', tea);
      at(3);
      await adjust('count', 'count', 'tea', { quantity: 9000 });
      await sell('right', tea, { corrects: 'ahead', day: '2026-03-02' });
      expect((await product('tea')).quantity).toBe(9000);
    }),
  );

  test(
    'a blank quantity is blank again when its product is corrected out of the purchase',
    inShop(async ({ stock, sell, buy, product }) => {
      for (const id of ['salt', 'sugar']) await stock(id, { startingQuantity: null });
      const sugar = ['sugar', 1000, 500];
      await buy('wrong', [['salt', 5000, 500], sugar]);
      await sell('s', [['sugar', 1000]]);
      await buy('right', [['tea', 5000, 500], sugar], { corrects: 'wrong' });
      expect([await product('salt'), await product('sugar')]).toMatchObject([
        { quantity: 0, counted: false },
        { quantity: 0, counted: true },
      ]);
    }),
  );

  test(
    'a back-dated line asks whether a later count stands, and is offset if it does',
    inShop(async ({ shop, at, sell, adjust, product, figures }) => {
      const quantity = async () => (await product('tea')).quantity;
      at(3);
      await adjust('count', 'count', 'tea', { quantity: 8000 });
      at(4);
      await refused(sell('s', [['tea', 2000]], { day: '2026-03-02' }), 'countedSince');
      await sell('s', [['tea', 2000]], { day: '2026-03-02', keepCounts: true });
      expect([await quantity(), await figures(3)]).toMatchObject([
        8000,
        { countShort: 18000, countOver: 18000 },
      ]);
      await sell('card', [['tea', 2000]], { corrects: 's', method: 'card' });
      expect(await quantity()).toBe(8000);
      await shop.voidRecord('card');
      expect(await quantity()).toBe(8000);
      await sell('moves', tea, { day: '2026-03-02', keepCounts: false });
      expect(await quantity()).toBe(7000);
    }),
  );

  test(
    'an exchange is a return and a sale, saved and voided together',
    inShop(async ({ shop, stock, sell, product, figures }) => {
      await stock('coffee');
      await sell('s', tea, { discount: { kind: 'percent', value: 1000 } });
      const exchange = { id: 'back', saleId: 's', lines: [{ position: 0, qty: 1000 }], refund: 10800 };
      await refused(sell('out', [['coffee', 500]], { exchange }), 'badCount');
      await sell('out', [['coffee', 1000, 15000]], { exchange, tendered: 5000 });
      expect(await figures(2)).toMatchObject({ sales: 25800, returns: 10800, cashChange: 15000 });
      await shop.voidRecord('out');
      expect([await figures(2), await product('tea')]).toMatchObject([
        { sales: 10800, returns: 0 },
        { quantity: 9000 },
      ]);
    }),
  );

  test(
    'a voided purchase can give back the sale price that it replaced',
    inShop(async ({ shop, buy, product }) => {
      const lines = [
        { productId: 'tea', qty: 1000, packSize: null, costIs: 'unit', cost: 1, newSalePrice: 15000 },
      ];
      await buy('b', [], { lines });
      expect(await shop.pricesSetBy('b')).toMatchObject([
        { product: { salePrice: 15000 }, priceBefore: 12000 },
      ]);
      await shop.voidRecord('b', { restorePrices: true });
      expect((await product('tea')).salePrice).toBe(12000);
    }),
  );

  test(
    'a deleted record’s number is not used again',
    inShop(async ({ shop, stock, sell }) => {
      await stock('salt');
      await shop.deleteProduct('salt');
      expect((await sell('s', tea)).seq).toBe(3);
    }),
  );
});
