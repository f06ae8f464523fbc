import { expect, test } from '@jest/globals';
import { daysOfBar, drawnBars } from '@/src/documents/chart';
import { endOfDayTables } from '@/src/documents/drawerTables';
import { BREAKDOWNS } from '@/src/documents/figureTables';
import { endOfDayHtml, reportHtml } from '@/src/documents/report';
import { performanceRow } from '@/src/documents/reportWords';
import { oneDay } from '@/src/rules/days';
import { wording } from './support/documents';
import { openShop, partyDraft, productDraft, purchaseDraft, saleDraft } from './support/shop';

const TODAY = '2026-03-02';
const english = wording();
const read = (tables) =>
  Object.fromEntries(
    tables.map(({ heading, rows }) => [heading, rows.map((row) => `${row.label} ${row.value}`)]),
  );

/** Tea sells at 120.00 and costs 90.00. */
async function busyDay() {
  const opened = await openShop();
  const { shop } = opened;
  await shop.saveProduct(productDraft('tea', { startingQuantity: 50_000 }));
  await shop.saveParty(partyDraft('cafe'));
  await shop.countDrawer({ id: 'began', counted: 20000, dayBegan: true });
  await shop.saveSale(saleDraft('split', [['tea', 5000]], { cardPart: 10000 }));
  await shop.saveSale(saleDraft('sent', [['tea', 2000]], { method: 'transfer' }));
  await shop.saveReturn({ id: 'back', saleId: 'split', method: 'cash', lines: [{ position: 0, qty: 1000 }] });
  await shop.recordPayment({ id: 'paid', partyId: 'cafe', amount: 3000, method: 'card', refund: false });
  await shop.recordExpense({ id: 'rent', amount: 5000, method: 'transfer', category: 'rent' });
  await shop.recordExpense({ id: 'van', amount: 1000, method: 'cash', category: 'transport' });
  await shop.recordIncome({ id: 'fridge', amount: 4000, method: 'cash' });
  await shop.recordOwnCash({ id: 'home', amount: 10000, reason: 'takenOut' });
  await shop.saveSendBack(purchaseDraft('stale', [['tea', 1000, 9500]]));
  for (const reason of ['loss', 'own'])
    await shop.adjustStock({ id: reason, reason, lines: [{ productId: 'tea', lost: 1000 }] });
  return opened;
}

test('the result, the expenses and each method’s money add up line by line', async () => {
  const { figures } = await (await busyDay()).shop.overview(oneDay(TODAY));
  expect(read(Object.values(BREAKDOWNS).flatMap((tables) => tables(figures, english)))).toEqual({
    'How your earnings add up': [
      'Sales ₺840.00',
      'Returns −₺120.00',
      'Cost of the goods sold −₺630.00',
      'Cost of the goods returned ₺90.00',
      'Gross profit ₺180.00',
      'Expenses −₺60.00',
      'Net earnings ₺120.00',
      'Other income ₺40.00',
      'Stock losses −₺90.00',
      'Gain on goods sent back ₺5.00',
      'Result ₺75.00',
    ],
    'Not in the result': ['Own use ₺90.00'],
    'Expenses by category': ['Rent ₺50.00', 'Transport ₺10.00', 'Expenses ₺60.00'],
    Cash: [
      'Cash sales ₺500.00',
      'Other income in cash ₺40.00',
      'Cash for goods sent back ₺95.00',
      'Received ₺635.00',
      'Cash refunds −₺120.00',
      'Cash expenses −₺10.00',
      'Paid −₺130.00',
    ],
    Card: ['Card sales ₺100.00', 'Payments taken by card ₺30.00', 'Received ₺130.00'],
    Transfer: ['Sales by transfer ₺240.00', 'Expenses by transfer −₺50.00'],
  });
});

test('End of day keeps a count’s difference through a later sale, and its PDF holds every row', async () => {
  const { shop, clock } = await busyDay();
  clock.now = new Date(2026, 2, 2, 21);
  await shop.countDrawer({ id: 'night', counted: 60000, left: 20000 });
  await shop.saveSale(saleDraft('late', [['tea', 1000]]));
  const drawer = await shop.drawer(TODAY);
  const tables = endOfDayTables(drawer, TODAY, [{ label: 'Table 4', value: '₺35.00' }], english);
  expect(read(tables)).toMatchObject({
    'Drawer count · 21:00': ['Expected ₺605.00', 'Counted ₺600.00', 'Short ₺5.00'],
    'The drawer': [
      'Last count, 21:00 ₺600.00',
      'You took out then −₺400.00',
      'In and out since ₺120.00',
      'Should be in the drawer ₺320.00',
    ],
    'Open tabs': ['Table 4 ₺35.00'],
    'Cash in and out': expect.arrayContaining(['Change in cash ₺625.00', 'Cash you took out −₺500.00']),
  });
  const printed = endOfDayHtml('Shop', drawer, tables, english).replace(/(<[^>]*>)+/g, ' ');
  for (const row of [...Object.values(read(tables)).flat(), 'Sales less returns ₺840.00'])
    expect(printed).toContain(row);
});

test('nine cakes without a cost and one with give that one’s margin, and a profit "at most"', async () => {
  const cakes = { productId: 'cake', name: 'Cake', unit: 'piece', qty: 10_000, revenue: 100000, sales: 2 };
  const row = (sums) => performanceRow({ ...cakes, ...sums }, null, english);
  expect(row({ cost: 8000, uncosted: 90000 })).toMatchObject({
    subtitle: '10 pieces · Profit ₺20.00',
    caption: '20% margin',
    badge: { label: 'Partly no cost' },
  });
  expect(row({ cost: 0, uncosted: 100000 })).toMatchObject({
    caption: undefined,
    badge: { label: 'No cost' },
  });
  expect(row({ revenue: 10000, cost: 10500, uncosted: 0 }).caption).toBe('5% loss');
  expect(row({ cost: 0, uncosted: 0 })).toMatchObject({ caption: '100% margin', badge: undefined });

  const { shop } = await openShop();
  await shop.saveProduct(productDraft('cake', { costPrice: null }));
  await shop.saveSale(saleDraft('s', [['cake', 1000]]));
  const html = reportHtml('Shop', { ...(await shop.report(oneDay(TODAY))), groups: [] }, english);
  expect(html).toMatch(/Gross profit, at most.*Net earnings, at most/s);
});

test('the chart leaves out the hours of the night, and a month’s bar keeps to the range', async () => {
  const { shop, clock } = await busyDay();
  const ends = async () =>
    drawnBars(await shop.overview(oneDay(TODAY)))
      .map((bar) => bar.label)
      .join()
      .replace(/,.*,/, '–');
  expect(await ends()).toBe('08–20');
  clock.now = new Date(2026, 2, 2, 23);
  await shop.saveSale(saleDraft('late', [['tea', 1000]]));
  expect(await ends()).toBe('08–23');

  const year = { grain: 'month', range: { from: '2025-03-15', to: TODAY } };
  expect(daysOfBar({ label: '2025-03' }, year)).toEqual({ from: '2025-03-15', to: '2025-03-31' });
  expect(daysOfBar({ label: '2026-03' }, year)).toEqual({ from: '2026-03-01', to: TODAY });
});
