// A shop with enough products that SQLite takes its shortcuts, held against the memory storage's plain sums.
import { beforeAll, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { addDays, dayOf } from '@/src/rules/days';
import { createRepository } from '@/src/service/repository';
import { PERFORMANCE_SORTS } from '@/src/types/reports';
import { NOW, createDice, seedShop } from '@/tools/bench/seed';
import { STORAGES } from './support/shop';

const SIZE = { products: 450, parties: 40, sales: 900, days: 45 };
const today = dayOf(NOW);
let sql, memory;

async function tradingShop(open) {
  const storage = await open();
  const dice = createDice(7);
  await seedShop(storage, SIZE, dice);
  const shop = createRepository({ storage, now: () => NOW, newId: dice.newId });
  const older = await shop.recordsBehind('sales', { from: addDays(today, -40), to: addDays(today, -35) });
  for (const [index, { id, lines }] of older.items.entries()) {
    if (index % 2) await shop.voidRecord(id);
    else await shop.saveReturn({ id: dice.newId(), saleId: id, method: 'cash', lines });
  }
  return shop;
}

beforeAll(async () => {
  [sql, memory] = [await tradingShop(STORAGES.sqlite), await tradingShop(STORAGES.memory)];
});

const ranges = fc
  .tuple(fc.nat(50), fc.nat(50))
  .map(([start, days]) => ({ from: addDays(today, -start), to: addDays(today, days - start) }));

test('top lists, groups, slow movers and their records are those of the plain sums', () =>
  fc.assert(
    fc.asyncProperty(ranges, fc.constantFrom(...PERFORMANCE_SORTS), async (range, sort) => {
      const bestSeller = (await sql.topProducts(range)).topByRevenue[0]?.productId ?? null;
      const views = (shop) =>
        Promise.all([
          shop.report(range),
          shop.productPerformance(range, sort),
          shop.slowMovers(range, 40),
          shop.overview(range),
          shop.groupPerformance(range, sort, 'category'),
          shop.groupPerformance(range, sort, 'family'),
          shop.groupPerformance(range, sort, { by: 'category', id: 'reyon 3' }),
          shop.partyVolumes(range, 'customer'),
          shop.recordsAbout({ about: 'customer', id: null }, range),
          shop.recordsAbout({ about: 'product', id: bestSeller }, range),
        ]);
      expect(await views(sql)).toEqual(await views(memory));
    }),
    { seed: 20260630, numRuns: 20 },
  ));

test('the pages of a figure’s records add up to it', async () => {
  const range = { from: addDays(today, -40), to: today };
  const totals = [];
  let cursor;
  do {
    const page = await sql.recordsBehind('credit', range, cursor);
    totals.push(...page.items.map((sale) => sale.total));
    cursor = page.next;
  } while (cursor);
  expect(totals.length).toBeGreaterThan(80);
  expect(totals.reduce((sum, total) => sum + total)).toBe((await sql.report(range)).figures.credit);
});
