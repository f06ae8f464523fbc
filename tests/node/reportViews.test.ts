import { describe, expect, test } from '@jest/globals';
import { ALL_TIME, daysAfter, oneDay } from '@/src/rules/days';
import { partAbout } from '@/src/rules/subjects';
import { nodeDriver } from '@/tools/nodeDriver';
import { STORAGES, openShop, partyDraft, productDraft, purchaseDraft, saleDraft } from './support/shop';

const MONDAY = oneDay('2026-03-02');
const WEEK = { from: '2026-03-02', to: '2026-03-08' };
const shirt = (size, position) => ({
  category: position ? 'tops' : 'Tops',
  family: { id: 'shirt', name: 'Shirt', size, colour: null, position },
});
const openAmount = (id, amount) => {
  const draft = saleDraft(id, [[null, 1000]]);
  return { ...draft, lines: [{ ...draft.lines[0], name: '', unit: 'piece', amount }] };
};
const giveBack = (shop, id, saleId, qty = 1000) =>
  shop.saveReturn({ id, saleId, method: 'cash', lines: [{ position: 0, qty }] });

describe.each(Object.entries(STORAGES))('the views of a report on %s', (_name, open) => {
  /** Everything sells at 120.00 and costs 90.00, but for the cake, whose cost is unknown. */
  async function boutique() {
    const opened = await openShop(open);
    await opened.shop.saveProducts([
      productDraft('S', shirt('S', 0)),
      productDraft('M', shirt('M', 1)),
      productDraft('belt', { category: 'Extras' }),
      productDraft('cake', { costPrice: null }),
    ]);
    const listed = async (subject, range = WEEK) =>
      (await opened.shop.recordsAbout(subject, range)).items.map((record) => [
        record.id,
        partAbout(subject, record),
      ]);
    return { ...opened, listed };
  }

  test('sizes add up to their family, and spellings of a category to one', async () => {
    const { shop } = await boutique();
    await shop.saveSale(
      saleDraft('a', [
        ['S', 2000],
        ['M', 3000],
        ['belt', 3000],
        ['cake', 1000],
      ]),
    );
    await shop.saveSale(openAmount('b', 500));
    await giveBack(shop, 'r', 'a');
    const rows = async (of, sort = 'revenue') =>
      (await shop.groupPerformance(WEEK, sort, of)).items.map((row) => [row.name, row.revenue, row.cost]);

    expect(await rows('family')).toEqual([
      ['Shirt', 48000, 36000],
      ['belt', 36000, 27000],
      ['cake', 12000, 0],
      ['', 500, 0],
    ]);
    expect(await rows('category', 'profit')).toEqual([
      ['Tops', 48000, 36000],
      ['Extras', 36000, 27000],
      ['', 12500, 0],
    ]);
    expect(await rows({ by: 'family', id: 'shirt' })).toEqual([
      ['M', 36000, 27000],
      ['S', 12000, 9000],
    ]);
    expect(await rows({ by: 'category', id: null })).toEqual([
      ['cake', 12000, 0],
      ['', 500, 0],
    ]);
  });

  test('only the groupings that a shop uses are offered', async () => {
    const { shop } = await openShop(open);
    await shop.saveProduct(productDraft('tea'));
    expect(await shop.groupingsInUse()).toEqual([]);
    await shop.saveProduct(productDraft('belt', { category: 'Extras' }));
    expect(await shop.groupingsInUse()).toEqual(['category']);
    await shop.saveProduct(productDraft('S', shirt('S', 0)));
    expect(await shop.groupingsInUse()).toEqual(['family', 'category']);
  });

  test('a cost is asked for what was sold and kept, never for an open amount or a typed 0', async () => {
    const { shop } = await boutique();
    const asked = async () => [
      (await shop.overview(WEEK)).needsCosts,
      (await shop.missingCosts(WEEK)).map(({ product, uncosted }) => [product.id, uncosted]),
    ];
    await shop.saveSale(openAmount('open', 500));
    expect(await asked()).toEqual([false, []]);
    await shop.saveSale(saleDraft('a', [['cake', 1000]]));
    expect(await asked()).toEqual([true, [['cake', 12000]]]);
    await giveBack(shop, 'r', 'a');
    expect(await asked()).toEqual([false, []]);
    await shop.saveSale(saleDraft('b', [['cake', 2000]]));
    await shop.saveCosts([{ id: 'cake', costPrice: 0 }]);
    expect(await asked()).toEqual([false, []]);
  });

  test('a past range’s slow movers leave out what was added since', async () => {
    const { shop, clock } = await openShop(open);
    clock.now = new Date(2026, 2, 2, 23, 59);
    await shop.saveProduct(productDraft('old'));
    clock.now = new Date(2026, 2, 3, 0, 0);
    await shop.saveProduct(productDraft('new'));
    expect((await shop.slowMovers(MONDAY)).items).toMatchObject([{ id: 'old' }]);
    expect((await shop.slowMovers(WEEK)).items).toMatchObject([{ id: 'old' }, { id: 'new' }]);
  });

  test('an hour, a product and "no customer" each list their own standing records', async () => {
    const { shop, clock, listed } = await boutique();
    await shop.saveParty(partyDraft('cafe'));
    await shop.saveSale(
      saleDraft('nine', [
        ['belt', 2000],
        ['S', 1000],
      ]),
    );
    await shop.saveSale(saleDraft('voided', [['belt', 1000]]));
    await shop.voidRecord('voided');
    clock.now = new Date(2026, 2, 2, 10);
    await shop.saveSale(saleDraft('named', [['S', 1000]], { partyId: 'cafe' }));
    clock.now = new Date(2026, 2, 4, 9);
    await shop.saveSale(openAmount('open', 500));
    await giveBack(shop, 'back', 'nine');

    expect(await listed({ about: 'hour', hour: 9 }, MONDAY)).toEqual([['nine', 36000]]);
    expect(await listed({ about: 'product', id: 'belt' })).toEqual([
      ['back', -12000],
      ['nine', 24000],
    ]);
    expect(await listed({ about: 'product', id: 'belt' }, MONDAY)).toEqual([['nine', 24000]]);
    expect(await listed({ about: 'product', id: null })).toEqual([['open', 500]]);
    expect(await listed({ about: 'customer', id: null })).toEqual([
      ['open', 500],
      ['nine', 36000],
    ]);
    expect(await listed({ about: 'customer', id: 'cafe' })).toEqual([['named', 12000]]);
  });

  test('a supplier’s volume and records are after goods sent back', async () => {
    const { shop, listed } = await boutique();
    await shop.savePurchase(purchaseDraft('in', [['belt', 5000, 9000]]));
    await shop.saveSendBack(purchaseDraft('out', [['belt', 1000, 9000]]));
    expect((await shop.partyVolumes(WEEK, 'supplier')).items).toMatchObject([
      { partyId: null, amount: 36000 },
    ]);
    expect(await listed({ about: 'supplier', id: null })).toEqual([
      ['out', -9000],
      ['in', 45000],
    ]);
  });

  test('income and expenses are one list by date, with no row lost between its pages', async () => {
    const { shop } = await openShop(open);
    for (let n = 0; n < 90; n++) {
      const draft = { id: `r${n}`, amount: 100, method: 'cash', day: n < 60 ? '2026-03-02' : '2026-03-01' };
      await (n % 3 ? shop.recordExpense({ ...draft, category: 'rent' }) : shop.recordIncome(draft));
    }
    const subject = { about: 'incomeAndExpenses' };
    const rows = [];
    for (let cursor; cursor !== null;) {
      const page = await shop.recordsAbout(subject, ALL_TIME, cursor);
      rows.push(...page.items);
      cursor = page.next;
    }
    expect(rows.map(({ id }) => id)).toEqual(Array.from({ length: 90 }, (_, n) => `r${(149 - n) % 90}`));
    expect(rows.slice(0, 3).map((record) => partAbout(subject, record))).toEqual([-100, -100, 100]);
  });

  test('a sale that a wrong clock dated ahead is pointed out until it is corrected', async () => {
    const { shop, clock, listed } = await boutique();
    clock.now = new Date(2027, 2, 2, 9);
    await shop.saveSale(saleDraft('ahead', [['belt', 1000]]));
    clock.now = new Date(2026, 2, 2, 10);
    expect(await shop.overview(MONDAY)).toMatchObject({ aheadDay: '2027-03-02', figures: { sales: 0 } });
    expect(await listed({ about: 'anything' }, daysAfter(MONDAY.to))).toEqual([['ahead', 12000]]);
    await shop.saveSale(saleDraft('right', [['belt', 1000]], { corrects: 'ahead', day: MONDAY.to }));
    expect(await shop.overview(MONDAY)).toMatchObject({ aheadDay: null, figures: { sales: 12000 } });
  });
});

test('the first screen reads no product’s or party’s totals', async () => {
  const [db, statements] = [nodeDriver(), []];
  const watched = { ...db, all: (sql, params) => (statements.push(sql), db.all(sql, params)) };
  const { shop } = await openShop(() => STORAGES.sqlite(watched));
  await shop.saveProduct(productDraft('tea'));
  await shop.saveSale(saleDraft('s', [['tea', 1000]]));
  statements.length = 0;
  expect((await shop.overview(WEEK)).figures.gross).toBe(3000);
  expect(statements.join()).toContain('figure_totals');
  expect(statements.join()).not.toMatch(/product_totals|party_totals|FROM products/);
});
