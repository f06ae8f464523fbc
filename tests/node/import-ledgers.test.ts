import { describe, expect, test } from '@jest/globals';
import { added, leftOut, parties } from './support/imports';

const balances = async (text, choices) =>
  (await added(parties(text, choices))).map((row) => row.balance / 100);
const names = async (text) => (await added(parties(text))).map((row) => row.name);

describe('ledgers as shops keep them', () => {
  test.each([
    ['Borç and Alacak', 'Ad;Borç;Alacak\nKafe;1.070,00;1.000,00\nBüfe;;20'],
    ['credits with a minus', 'Name,Debit,Credit\nCafe,100,-30\nKiosk,,(20)'],
    ['an amount brought forward', 'Ad;Devir;Borç;Alacak\nKafe;10;90;30\nBüfe;5 A;;15'],
    ['a balance without its sign', 'Ad;Borç;Alacak;Bakiye\nKafe;100;30;70\nBüfe;10;30;20'],
    [
      'two balance columns',
      'Ad;Devir;Borç;Alacak;Bakiye (Borç);Bakiye (Alacak)\nKafe;9;91;30;70;\nBüfe;;;20;;20',
    ],
    ['opening and closing balances', 'Name,Opening balance,Closing balance\nCafe,5,70\nKiosk,5,-20'],
    ['what was paid', 'Name,Amount,Paid\nCafe,100,30\nKiosk,10,30'],
    ['B and A', 'Ad;Bakiye\nKafe;70,00 TL (B)\nBüfe;20,00A'],
    ['Dr and Cr', 'Name,Balance\nCafe,70.00 Dr\nKiosk,20.00 Cr.'],
    ['a column of marks', 'Ad;Bakiye;B/A\nKafe;70;Borçlu\nBüfe;20;(A)'],
    ['dashes', 'Ad;Bakiye\nKafe;70.-\nBüfe;20-'],
  ])('customers with %s', async (_, text) => {
    expect(await balances(text)).toEqual([70, -20]);
  });

  test.each([
    'Ad;Borç;Alacak\nUn;30;100',
    'Ad;Borç;Alacak;Bakiye\nUn;30;100;-70',
    'Name,Balance\nMill,70 Cr',
    'Ad;Borç\nUn;70',
    'Ad;Alacak\nUn;70',
    'Ad;Borç;Ödenen\nUn;100;30',
    'Ad;Borç;Ödenen;Kalan\nUn;100;30;',
  ])('the shop owes the supplier of %j', async (text) => {
    expect(await balances(text, { type: 'supplier' })).toEqual([70]);
  });

  test.each([
    ['supplier', 'Ad;Borç;Alacak\nUn;100;30'],
    ['supplier', 'Ad;Bakiye\nUn;-70'],
    ['customer', 'Ad;Alacak;Borç\nKafe;100;30'],
  ])('asks which way the %s balances of %j run', async (type, text) => {
    expect(await parties(text, { type })).toEqual({ ask: 'columns', missing: [type] });
    expect(await balances(text, { type, answers: { reversed: { [type]: true } } })).toEqual([70]);
    expect(await balances(text, { type, answers: { reversed: { [type]: false } } })).toEqual([-70]);
  });

  test.each([
    ['balance', 1, 'Ad;Hesap\nKafe;70\nBüfe;20', [70, 20], [0, 0]],
    ['paid', 2, 'Ad;Borç;Verdiği\nKafe;70;30', [40], [70]],
    ['side', 2, 'Ad;Bakiye;Durum\nKafe;70;B\nBüfe;20;A', [70, -20], [70, 20]],
  ])(
    'asks whether a column of unknown title holds the %s',
    async (field, column, text, matched, declined) => {
      expect(await parties(text)).toEqual({ ask: 'columns', missing: [field] });
      expect(await balances(text, { answers: { [field]: column } })).toEqual(matched);
      expect(await balances(text, { answers: { [field]: null } })).toEqual(declined);
    },
  );

  test.each([
    ['a title above one column', 'Veresiye\n\nAd soyad\nKöşe Kafe\nBüfe'],
    ['a delimiter hint above one column', 'sep=;\nAd\nKöşe Kafe\nBüfe'],
    ['a repeated header', 'Ad;Telefon\nKöşe Kafe;1\nAd;Telefon\nBüfe;2'],
    ['row numbers and surnames', 'Sıra no;Ad;Soyad\n1;Köşe;Kafe\n2;Büfe;'],
  ])('%s', async (_, text) => {
    expect(await names(text)).toEqual(['Köşe Kafe', 'Büfe']);
    expect(await leftOut(parties(text))).toEqual([]);
  });

  test.each([
    [';Toplam alacak;5', 'totalRow'],
    [';Toplam müşteri borcu (TL);5', 'totalRow'],
    [';Mart toplamı;5', 'totalRow'],
    [';YEKÜN;5', 'totalRow'],
    [';Total owed:;5', 'totalRow'],
    ['Toplam;1 hesap;5', 'totalRow'],
    [';Sayfa 1/2;', 'footerRow'],
    [';Rapor tarihi: 01.03.2026;', 'footerRow'],
    [';-----;', 'footerRow'],
  ])('%s is not an account', async (row, problem) => {
    const text = `No;Ad;Bakiye\n1;Total Oil;5\n${row}`;
    expect([await names(text), await leftOut(parties(text))]).toEqual([['Total Oil'], [`3 ${problem}`]]);
  });

  test.each([
    ['Ad;Borç;Alacak;Bakiye\nKafe;100;30;75', ['2 balanceDisagrees']],
    ['Ad;Tel;Bakiye\nKafe;0555 000 00 01;5\nKAFE;+90 555 000 00 01;5', ['3 repeatedItem']],
    ['Ad;Bakiye;Tarih\nKafe;5;30.02.2026\nBüfe;5;03.03.2026\nFırın;0;?', ['2 badDate', '3 futureDay']],
    ['Ad;Bakiye;B/A\nKafe;70;X\nBüfe;0;Kapalı', ['2 badSide']],
    [
      'Tarih;Ad;Borç\n1.3.2026;Kafe;5\n1.3.2026;Büfe;6\n2.3.2026;Kafe;7',
      ['2 datedEntries', '4 datedEntries'],
    ],
  ])('leaves out the balances that %j does not settle', async (text, problems) => {
    expect(await leftOut(parties(text))).toEqual(problems);
  });
});

describe('a debt with a date', () => {
  const listOf = (...dates) =>
    `Name;Balance;Date\n${dates.map((date, n) => `Müşteri ${n};70;${date}`).join('\n')}`;
  const firstDay = async (text, choices) => (await added(parties(text, choices)))[0].owedSince;

  test.each(['2025-02-01', '2025/2/1 14:05', '01.02.2025', '1.2.25', '1 Feb 2025', '01-Şubat-2025'])(
    'keeps its age from %s',
    async (date) => expect(await firstDay(listOf(date))).toBe('2025-02-01'),
  );

  test('asks which is the month only when the dates cannot tell', async () => {
    expect(await parties(listOf('01/02/2025'))).toEqual({ ask: 'order', doubt: '01/02/2025' });
    expect(await firstDay(listOf('01/02/2025'), { order: 'monthFirst' })).toBe('2025-01-02');
    expect(await firstDay(listOf('01/02/2025', '13/02/2025'))).toBe('2025-02-01');
    expect(await firstDay(listOf('01/02/2025', '02/13/2025'))).toBe('2025-01-02');
  });
});
