import { expect, test } from '@jest/globals';
import { reminderText } from '@/src/documents/reminder';
import { statementHtml } from '@/src/documents/statement';
import { ALL_TIME } from '@/src/rules/days';
import { workedCases } from '../support/books';
import { rowsIn, wording } from '../support/documents';
import { partyDraft } from '../support/shop';

const credit = { method: 'credit', partyId: 'cafe' };

async function printed(shop, id, { range = ALL_TIME, ...choices } = {}) {
  const html = statementHtml(
    await shop.statement(id, range),
    { shopName: 'Shop', shopDetails: null, ...choices },
    wording(),
  );
  return rowsIn(html);
}

workedCases((inShop) => {
  test(
    'a statement has a line for each of the goods, and names what is overdue',
    inShop(async ({ shop, at, stock, sell, pay }) => {
      await stock('sugar');
      await sell(
        's',
        [
          ['tea', 2000],
          ['sugar', 1000, 7000],
        ],
        { ...credit, discount: { kind: 'amount', value: 1000 }, due: '2026-03-05', instalments: 3 },
      );
      at(9);
      await pay('p', 'cafe', 4000);
      const rows = await printed(shop, 'cafe', { shopDetails: 'Market Street 1\nTR00 <IBAN>' });
      expect(rows[0]).toContain('Market Street 1\nTR00 &#60;IBAN&#62;');
      expect(rows).toEqual(
        expect.arrayContaining([
          'Amount due · 9 Mar 2026 | ₺260.00',
          'Of which overdue | ₺60.00',
          '2 Mar 2026 | Sale #1 · On credit | ₺300.00 | ₺300.00',
          'tea | 2 pieces × ₺120.00 = ₺240.00',
          'sugar | 1 piece × ₺70.00 = ₺70.00',
          'Discount | −₺10.00',
          '3 instalments from 5 Mar 2026',
          '5 Mar 2026 | 4 days late | ₺60.00',
          '5 May 2026 | ₺100.00',
        ]),
      );
    }),
  );

  test(
    'the owner’s notes are printed only when chosen',
    inShop(async ({ shop, pay }) => {
      await shop.saveParty(partyDraft('cafe', 'customer', { note: 'haggles' }));
      await pay('p', 'cafe', 100, { note: 'pays badly, no more credit' });
      expect((await printed(shop, 'cafe')).join()).not.toMatch(/pays badly|haggles/);
      expect(await printed(shop, 'cafe', { withNotes: true })).toContain('pays badly, no more credit');
    }),
  );

  test(
    'an opening balance comes before a payment dated earlier, and goods sent back come off',
    inShop(async ({ shop, pay, sendBack }) => {
      await shop.saveParty(partyDraft('mill', 'supplier', { opening: { amount: 500000 } }));
      await pay('p', 'mill', 200000, { day: '2026-03-01' });
      await sendBack('k', [['tea', 2000, 9000]], { method: 'credit', partyId: 'mill' });
      await sendBack('cash', [['tea', 1000, 9000]], { partyId: 'mill' });
      expect((await printed(shop, 'mill')).slice(-8)).toEqual([
        'Date | Details | Added | Paid or deducted | Balance',
        '1 Mar 2026 | Opening balance | ₺5,000.00 | ₺5,000.00',
        '1 Mar 2026 | Payment · Cash | ₺2,000.00 | ₺3,000.00',
        '2 Mar 2026 | Goods sent back | ₺180.00 | ₺2,820.00',
        'tea | 2 pieces × ₺90.00 = ₺180.00',
        '2 Mar 2026 | Goods sent back · Cash (₺90.00, not on the account) | ₺2,820.00',
        'tea | 1 piece × ₺90.00 = ₺90.00',
        '2 Mar 2026 | Closing balance | ₺2,820.00',
      ]);
    }),
  );

  test(
    'a return after a discount is not priced, and money lent is not called a refund',
    inShop(async ({ shop, sell, pay }) => {
      await sell('s', [['tea', 2000]], { ...credit, discount: { kind: 'percent', value: 1000 } });
      await shop.saveReturn({ id: 'r', saleId: 's', method: 'credit', lines: [{ position: 0, qty: 1000 }] });
      await pay('p', 'cafe', 11000);
      await pay('back', 'cafe', 200, { refund: true });
      await pay('lent', 'cafe', 5000, { refund: true });
      expect((await printed(shop, 'cafe')).slice(-6, -1)).toEqual([
        '2 Mar 2026 | Return | ₺108.00 | ₺108.00',
        'tea | 1 piece = ₺108.00',
        '2 Mar 2026 | Payment · Cash | ₺110.00 | −₺2.00',
        '2 Mar 2026 | Refund · Cash | ₺2.00 | ₺0.00',
        '2 Mar 2026 | Money lent · Cash | ₺50.00 | ₺50.00',
      ]);
    }),
  );

  test(
    'each page of movements starts with a record, so neither goods nor the closing balance stand alone',
    inShop(async ({ shop, sell }) => {
      const starts = new Set();
      for (let count = 30; count <= 90; count++) {
        const { id } = await shop.saveParty(partyDraft(`c${count}`));
        await sell(`s${count}`, Array(count).fill(['tea', 1000]), { ...credit, partyId: id });
        const rows = await printed(shop, id);
        for (const [at, row] of rows.entries()) {
          if (row !== 'Movements' || at === rows.indexOf(row)) continue;
          starts.add(`${rows[at + 2].replace(/#\d+/, '#')} / ${rows[at + 3]}`);
        }
      }
      expect([...starts]).toEqual([
        '2 Mar 2026 | Sale # · On credit (continued) / tea | 1 piece × ₺120.00 = ₺120.00',
      ]);
    }),
  );

  test(
    'a corrected record shows once, and a voided one stays',
    inShop(async ({ shop, sell, pay }) => {
      const paidNow = { amount: 1000, method: 'cash' };
      await sell('wrong', [['tea', 5000]], { ...credit, paidNow });
      await sell('right', [['tea', 1000]], { ...credit, paidNow, corrects: 'wrong' });
      await pay('p', 'cafe', 700);
      await shop.voidRecord('p');
      const { rows, broughtForward } = await shop.statement('cafe', ALL_TIME);
      expect([broughtForward, ...rows.map(({ record, balance }) => [record.total, balance])]).toEqual([
        0,
        [12000, 12000],
        [1000, 11000],
        [700, 11000],
      ]);
    }),
  );

  test(
    'a corrected sale stays before the payment that settled it, and behind an opening balance',
    inShop(async ({ shop, sell, pay }) => {
      const balances = async (id) => {
        const { rows } = await shop.statement(id, ALL_TIME);
        const shown = (await shop.timeline(id)).items.filter(({ record }) => !record.replaced);
        expect(shown.reverse()).toEqual(rows);
        return rows.map((row) => row.balance);
      };
      await sell('wrong', [['tea', 3000]], credit);
      await pay('p', 'cafe', 20000);
      await sell('right', [['tea', 2000]], { ...credit, corrects: 'wrong' });
      expect(await balances('cafe')).toEqual([24000, 4000]);

      await shop.saveParty(partyDraft('barber', 'customer', { opening: { amount: 500 } }));
      await sell('moved', [['tea', 2000]], { ...credit, partyId: 'barber', corrects: 'right' });
      expect(await balances('barber')).toEqual([500, 24500]);
    }),
  );

  test(
    'a correction keeps its place on a day that is longer than a page',
    inShop(async ({ shop, at, sell, pay }) => {
      await sell('old', [['tea', 1000]], credit);
      at(3);
      await sell('wrong', [['tea', 3000]], credit);
      for (let count = 0; count < 45; count++) await pay(`p${count}`, 'cafe', 800);
      await sell('right', [['tea', 2000]], { ...credit, corrects: 'wrong' });
      const { items, next } = await shop.timeline('cafe');
      expect(Math.min(...items.map((row) => row.balance))).toBe(0);
      expect(await shop.timeline('cafe', next)).toMatchObject({ items: [{ balance: 12000 }], next: null });
    }),
  );

  test(
    'a sale made with the clock a year ahead is in the statement of everything',
    inShop(async ({ shop, at, sell }) => {
      at(2 + 365);
      await sell('ahead', [['tea', 1000]], credit);
      at(3);
      await sell('now', [['tea', 2000]], credit);
      expect(await shop.statement('cafe', ALL_TIME)).toMatchObject({
        range: { from: '2026-03-03', to: '2027-03-02' },
        rows: [{ balance: 24000 }, { balance: 36000 }],
        closing: 36000,
      });
    }),
  );

  test(
    'a reminder names what is overdue and what comes next',
    inShop(async ({ sell, party }) => {
      await sell('s', [['tea', 3000]], { ...credit, due: '2026-03-05', instalments: 3 });
      const text = async (today, language) =>
        reminderText(await party('cafe'), 'Shop', today, wording(language));
      expect(await text('2026-03-06')).toContain(
        '₺360.00. ₺120.00 is overdue, going back to 5 Mar 2026. ₺120.00 falls due on 5 Apr 2026.',
      );
      expect(await text('2026-03-06', 'tr')).toContain('Geciken tutar ₺120,00 (ilk vade 5 Mar 2026).');
      expect(await text('2026-03-05')).toContain('₺360.00. ₺120.00 falls due on 5 Mar 2026. Thank you!');
    }),
  );
});
