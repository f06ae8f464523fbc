import { describe, expect, test } from '@jest/globals';
import { a4Document } from '@/src/documents/html';
import { oneDay } from '@/src/rules/days';
import { STORAGES, openShop, partyDraft, productDraft, saleDraft } from './support/shop';

const oneTea = (id, fields = {}) => saleDraft(id, [['tea', 1000]], fields);

describe.each(Object.entries(STORAGES))('reports on %s', (_name, open) => {
  async function teaShop() {
    const opened = await openShop(open);
    await opened.shop.saveProduct(productDraft('tea', { startingQuantity: 900_000 }));
    return opened;
  }

  test('today is compared with the same weekday before, up to the same hour', async () => {
    const { shop, clock } = await teaShop();
    await shop.saveSale(oneTea('morning'));
    clock.now = new Date(2026, 2, 2, 18);
    await shop.saveSale(oneTea('evening'));
    clock.now = new Date(2026, 2, 9, 12);
    const report = await shop.report(oneDay('2026-03-09'));
    expect(report.before).toMatchObject({ sales: 12000, soFar: true });
    expect(report.slowMovers).toMatchObject([{ id: 'tea', lastSold: '2026-03-02' }]);
    clock.now = new Date(2026, 2, 10, 12);
    expect((await shop.report(oneDay('2026-03-09'))).before).toMatchObject({ sales: 24000, soFar: false });
  });

  test('bars are hours, days, and months past 92 days', async () => {
    const { shop } = await teaShop();
    await shop.saveSale(oneTea('s'));
    const bars = async (to) => (await shop.report({ from: '2026-03-02', to })).bars;
    expect((await bars('2026-03-02'))[9]).toEqual({ label: '09', sales: 12000, saleCount: 1 });
    expect(await bars('2026-06-01')).toHaveLength(92);
    expect((await bars('2026-06-02')).map((bar) => bar.sales)).toEqual([12000, 0, 0, 0]);
  });

  test('a month counts each sale once, through a clock set back and voids in the next month', async () => {
    const { shop, clock } = await teaShop();
    await shop.saveParty(partyDraft('cafe'));
    const soldInMarch = async () => {
      const { topByQuantity, customers } = await shop.report({ from: '2026-03-01', to: '2026-03-31' });
      return [topByQuantity[0].sales, customers.rows[0].count];
    };
    for (const [index, date] of [2, 2, 20, 5, 31].entries()) {
      clock.now = new Date(2026, 2, date, 9);
      await shop.saveSale(oneTea(`s${index}`, { partyId: 'cafe' }));
      expect(await soldInMarch()).toEqual([index + 1, index + 1]);
    }
    clock.now = new Date(2026, 3, 1, 9);
    await shop.voidRecord('s4');
    await shop.saveSale(oneTea('april', { partyId: 'cafe' }));
    await shop.voidRecord('s0');
    expect(await soldInMarch()).toEqual([3, 3]);
  });

  test('a product’s pace is that of its own days, up to thirty', async () => {
    const { shop, clock } = await teaShop();
    await shop.saveSale(saleDraft('s', [['tea', 300_000]]));
    const needs = async (date) => {
      clock.now = new Date(2026, 2, date, 18);
      return (await shop.reorderList()).flatMap((group) => group.items);
    };
    expect(await needs(2)).toMatchObject([{ daysLeft: 2, suggested: 3_600_000 }]);
    expect(await needs(4)).toMatchObject([{ daysLeft: 6, suggested: 800_000 }]);
    expect(await needs(5)).toEqual([]);
    clock.now = new Date(2026, 2, 60);
    await shop.saveSale(saleDraft('later', [['tea', 500_000]]));
    expect(await needs(60)).toMatchObject([{ daysLeft: 6 }]);
  });

  test('customer volume adds up to sales beyond the top ten', async () => {
    const { shop } = await teaShop();
    for (let n = 0; n < 12; n++) {
      await shop.saveParty(partyDraft(`c${n}`));
      await shop.saveSale(oneTea(`s${n}`, { partyId: `c${n}` }));
    }
    await shop.saveSale(oneTea('nobody'));
    const { customers } = await shop.report(oneDay('2026-03-02'));
    expect(customers).toMatchObject({ rows: { length: 10 }, others: 24000, unnamed: 12000 });
    const { items } = await shop.partyVolumes(oneDay('2026-03-02'), 'customer');
    expect(items).toHaveLength(13);
    expect(items[0]).toMatchObject({ partyId: null, amount: 12000 });
  });

  test('a figure’s records are found behind pages of others', async () => {
    const { shop } = await teaShop();
    await shop.saveSale(oneTea('card', { method: 'card' }));
    for (let n = 0; n < 90; n++) await shop.saveSale(oneTea(`cash${n}`));
    expect(await shop.recordsBehind('card', oneDay('2026-03-02'))).toMatchObject({
      items: [{ id: 'card' }],
      next: null,
    });
  });

  test('a count keeps what was expected through a later void, and the drawer runs on from it', async () => {
    const { shop } = await teaShop();
    await shop.countDrawer({ id: 'morning', counted: 500, dayBegan: true });
    await shop.saveSale(oneTea('s'));
    await shop.countDrawer({ id: 'evening', counted: 12400 });
    await shop.voidRecord('s');
    expect(await shop.drawer('2026-03-02')).toMatchObject({
      figures: { cashChange: 0 },
      latest: { expected: 12500, total: 12400 },
      expected: 12400,
    });
  });
});

test('a long table repeats its header on every page, with all text escaped', () => {
  const rows = Array.from({ length: 200 }, () => ({ cells: ['<script>'] }));
  const sections = [{ columns: [{ label: 'Product', share: 1 }], rows }];
  const html = a4Document({ title: '<script>', subtitles: ['<script>'], language: 'en', sections });
  const pages = html.split('<section>').slice(1);
  expect(pages.length).toBeGreaterThan(1);
  expect(pages.every((page) => page.includes('Product'))).toBe(true);
  expect(html.match(/class="row "/g)).toHaveLength(200);
  expect(html).not.toContain('<script>');
});
