import { expect, test } from '@jest/globals';
import { refused, workedCases } from '../support/books';
import { partyDraft } from '../support/shop';

const credit = { method: 'credit', partyId: 'cafe' };
const due = (day, amount) => ({ day: `2026-${day}`, amount });

workedCases((inShop) => {
  test(
    'instalments are of what is left after the part paid now, and a return comes off the last',
    inShop(async ({ shop, sell, pay, party }) => {
      await sell('s', [['tea', 10000]], {
        ...credit,
        paidNow: { amount: 20000, method: 'cash' },
        due: '2026-03-31',
        instalments: 3,
      });
      await pay('p', 'cafe', 40000);
      expect((await party('cafe')).dues).toEqual([due('04-30', 26667), due('05-31', 33333)]);
      await shop.saveReturn({ id: 'r', saleId: 's', method: 'credit', lines: [{ position: 0, qty: 1000 }] });
      expect(await party('cafe')).toMatchObject({
        balance: 48000,
        dues: [due('04-30', 26667), due('05-31', 21333)],
      });
    }),
  );

  test(
    'many debts on a usual term all fall due',
    inShop(async ({ shop, at, buy, party }) => {
      await shop.saveParty(partyDraft('mill', 'supplier', { termDays: 30 }));
      for (let day = 2; day < 22; day++) {
        at(day);
        await buy(`b${day}`, [[null, 1000, 100]], { method: 'credit', partyId: 'mill' });
      }
      const { dues } = await party('mill');
      expect([dues.length, dues[0], dues[19]]).toEqual([20, due('04-01', 100), due('04-20', 100)]);
    }),
  );

  test(
    'more paid now than the total is refused',
    inShop(async ({ sell, buy, party }) => {
      const paidNow = { amount: 10000, method: 'cash' };
      await refused(sell('s', [['tea', 1000, 1250]], { ...credit, paidNow }), 'paidNowTooBig');
      await refused(
        buy('b', [['tea', 1000, 1250]], { method: 'credit', partyId: 'mill', paidNow }),
        'paidNowTooBig',
      );
      expect((await party('cafe')).balance).toBe(0);
    }),
  );

  test(
    'an earlier record moves the opening balance back, for good',
    inShop(async ({ shop, pay, party }) => {
      await shop.saveParty(partyDraft('mill', 'supplier', { opening: { amount: 500000 } }));
      await pay('p', 'mill', 200000, { day: '2026-03-01' });
      expect((await shop.timeline('mill')).items.map(({ balance }) => balance)).toEqual([300000, 500000]);
      await shop.voidRecord('p');
      expect(await party('mill')).toMatchObject({ balance: 500000, owedSince: '2026-03-01' });
    }),
  );

  test(
    'the last movement goes back when the latest record is voided',
    inShop(async ({ shop, at, sell, pay, party }) => {
      await sell('s', [['tea', 1000]], credit);
      at(9);
      await pay('p', 'cafe', 100);
      await shop.voidRecord('p');
      expect((await party('cafe')).lastDay).toBe('2026-03-02');
    }),
  );

  test(
    'cases are owed to the kuruş, and goods sent back come off the account at their own price',
    inShop(async ({ shop, stock, buy, sendBack, party, product, figures }) => {
      const account = { method: 'credit', partyId: 'mill' };
      await stock('cola', {
        costPrice: null,
        startingQuantity: 0,
        pack: { size: 24000, price: null, code: null },
      });
      const cases = {
        productId: 'cola',
        qty: 72000,
        packSize: 24000,
        costIs: 'unit',
        cost: 43000,
        newSalePrice: null,
      };
      await buy('b', [], { ...account, lines: [cases] });
      await sendBack('k', [['cola', 10000, 2000]], account);
      expect([(await party('mill')).balance, await product('cola')]).toMatchObject([
        109000,
        { quantity: 62000, costPrice: 1792 },
      ]);
      expect(await figures(2)).toMatchObject({ sentBack: 20000, losses: 0, net: 0, result: 2080 });
      await shop.voidRecord('k');
      expect([(await party('mill')).balance, (await product('cola')).quantity]).toEqual([129000, 72000]);
    }),
  );
});
