import { expect, test } from '@jest/globals';
import { receiptHtml, receiptText } from '@/src/documents/receipt';
import { goodsNamed } from '@/src/documents/recordWords';
import { workedCases } from '../support/books';
import { rowsIn, wording } from '../support/documents';
import { saleDraft } from '../support/shop';

const SHOP = { shopName: 'Shop', shopDetails: 'Market Street 1\nTR00 <IBAN>' };
const credit = { method: 'credit', partyId: 'cafe' };
const pdfOf = async (shop, id) => receiptHtml(SHOP, await shop.getRecord(id), wording());
/** Without the shop's name and details. */
const textOf = async (shop, id, language) =>
  receiptText(SHOP, await shop.getRecord(id), wording(language))
    .split(/\n+/)
    .slice(1, -3);

function reduced(id, lines, fields) {
  const draft = saleDraft(id, lines, fields);
  return { ...draft, lines: draft.lines.map((line) => ({ ...line, listPrice: 12000 })) };
}

workedCases((inShop) => {
  test(
    'a receipt shows the saving, the instalments and the balance, and a reprint what came back',
    inShop(async ({ shop }) => {
      await shop.saveSale(
        reduced('s', [['tea', 3000, 10000]], {
          ...credit,
          discount: { kind: 'percent', value: 1000 },
          paidNow: { amount: 7000, method: 'card' },
          due: '2026-04-02',
          instalments: 2,
        }),
      );
      await shop.saveReturn({ id: 'r', saleId: 's', method: 'credit', lines: [{ position: 0, qty: 1000 }] });
      expect(await textOf(shop, 's')).toEqual([
        'Sale #1 · 2 Mar 2026 09:00',
        'cafe',
        'tea: 3 pieces × ₺100.00 = ₺300.00 (Usually ₺120.00 · 1 piece returned)',
        'Subtotal: ₺300.00',
        'Discount: −₺30.00',
        'Total: ₺270.00',
        'You saved: ₺90.00',
        'On credit: ₺270.00',
        'Paid now (Card): ₺70.00',
        '2 instalments from 2 Apr 2026: ₺200.00',
        'Balance before: ₺0.00',
        'Balance after: ₺200.00',
        'Returned on 2 Mar 2026: −₺90.00',
      ]);
      expect(await textOf(shop, 'r')).toEqual([
        'Return from sale #1 · 2 Mar 2026 09:00',
        'cafe',
        'tea: 1 piece × ₺100.00 = ₺100.00',
        'Subtotal: ₺100.00',
        'Discount: −₺10.00',
        'Total: ₺90.00',
        'Off the account: ₺90.00',
        'Balance before: ₺200.00',
        'Balance after: ₺110.00',
      ]);
    }),
  );

  test(
    'an exchange shows the difference, and the change from that',
    inShop(async ({ shop, sell }) => {
      await sell('s', [['tea', 1000]]);
      const exchange = { id: 'r', saleId: 's', lines: [{ position: 0, qty: 1000 }], refund: 12000 };
      await sell('x', [['tea', 1000, 15000]], { exchange, tendered: 5000 });
      expect((await textOf(shop, 'x')).slice(2)).toEqual([
        'Total: ₺150.00',
        'Goods returned: −₺120.00',
        'Cash: ₺30.00',
        'Cash handed over: ₺50.00',
        'Change: ₺20.00',
      ]);
    }),
  );

  test(
    'a case is priced as a case, also where a part of one comes back',
    inShop(async ({ shop }) => {
      const draft = saleDraft('s', [['tea', 48000, 24000]]);
      await shop.saveSale({ ...draft, lines: [{ ...draft.lines[0], packSize: 24000 }] });
      await shop.saveReturn({ id: 'r', saleId: 's', method: 'cash', lines: [{ position: 0, qty: 5000 }] });
      expect((await textOf(shop, 's'))[1]).toBe('tea: 2 cases × ₺240.00 = ₺480.00 (5 pieces returned)');
      expect((await textOf(shop, 'r'))[1]).toBe('tea: 5 pieces (1 case ₺240.00) = ₺50.00');
    }),
  );

  test(
    'a payment’s receipt has the balance that is left and the shop’s details, but no note',
    inShop(async ({ shop, sell, pay }) => {
      await sell('s', [['tea', 1000]], credit);
      await pay('p', 'cafe', 15000, { note: 'pays badly' });
      expect(await textOf(shop, 'p', 'tr')).toEqual([
        'Tahsilat makbuzu · 2 Mar 2026 09:00',
        'cafe',
        'Tutar: ₺150,00',
        'Nakit: ₺150,00',
        'Önceki bakiye: ₺120,00',
        'Yeni bakiye: ₺30,00 fazla ödeme',
      ]);
      const printed = rowsIn(await pdfOf(shop, 'p')).join();
      expect(printed).toContain('Balance after | ₺30.00 in credit | Market Street 1\nTR00 &#60;IBAN&#62;');
      expect(printed).not.toContain('badly');
    }),
  );

  test(
    'a receipt shared after the balance has moved gives the present one too',
    inShop(async ({ shop, sell, pay, party }) => {
      await sell('s', [['tea', 10000]], credit);
      await pay('mistyped', 'cafe', 50000);
      await pay('p', 'cafe', 5000);
      const shared = async () => {
        const balanceNow = { day: '2026-03-03', amount: (await party('cafe')).balance };
        return receiptText(SHOP, { ...(await shop.getRecord('p')), balanceNow }, wording());
      };
      expect(await shared()).toContain('Balance after: ₺650.00\n\n');
      await shop.voidRecord('mistyped');
      expect(await shared()).toContain('Balance after: ₺650.00\nBalance now (3 Mar 2026): ₺1,150.00\n\n');
    }),
  );

  test(
    'thirty lines with a wholesaler’s long names fit on a page',
    inShop(async ({ shop, stock }) => {
      await stock('milk', { name: 'Ova Yarım Yağlı Uzun Ömürlü Süt 200 ml 27’li Koli' });
      await shop.saveSale(reduced('s', Array(30).fill(['milk', 12000, 10000]), credit));
      expect((await pdfOf(shop, 's')).match(/<section>/g)).toHaveLength(1);
    }),
  );

  test(
    'thirty lines fit on a page, and the sums never stand alone on the last',
    inShop(async ({ shop }) => {
      const fields = {
        ...credit,
        discount: { kind: 'amount', value: 100 },
        paidNow: { amount: 100, method: 'cash' },
      };
      const pages = [];
      for (let count = 1; count <= 90; count++) {
        await shop.saveSale(reduced(`s${count}`, Array(count).fill(['tea', 1000, 10000]), fields));
        pages[count] = (await pdfOf(shop, `s${count}`)).split('<section>').slice(1);
        expect(pages[count].at(-1)).toMatch(/>tea<.*Subtotal.*Balance after.*not a tax receipt/s);
      }
      expect([15, 30, 50, 90].map((count) => pages[count].length)).toEqual([1, 1, 2, 3]);
    }),
  );
});

test('goods are named as they were sold', () => {
  const line = (name, qty, packSize = null) => ({ name, qty, packSize, unit: 'piece' });
  const lines = [line('Bread', 1000), line('Milk', 2000), line('Water', 72000, 24000)];
  expect(goodsNamed(lines, wording())).toBe('Bread, 2 × Milk, 3 cases × Water');
});
