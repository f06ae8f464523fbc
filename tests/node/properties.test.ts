import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { sumOf } from '@/src/rules/collections';
import { addDays, dayOf } from '@/src/rules/days';
import { PRODUCTS, countedIds, histories, play, stockShop } from './support/history';
import { STORAGES, openShop, purchaseDraft } from './support/shop';

const RUNS = { seed: 20260302, numRuns: 25 };
const ranges = fc
  .tuple(fc.nat(200), fc.nat(200))
  .map(([start, days]) => ({ from: addDays('2026-02-01', start), to: addDays('2026-02-01', start + days) }));

async function stocked(open = STORAGES.sqlite) {
  const opened = await openShop(open, countedIds());
  await stockShop(opened.shop);
  return opened;
}

const views = (shop, range) =>
  Promise.all([
    shop.report(range),
    shop.ledgerSummary(),
    shop.stockSummary(),
    shop.reorderList(),
    shop.listProducts({ sort: 'quantity' }),
    shop.listProducts({ lowOnly: true }),
    shop.listParties({ type: 'customer', sort: 'oldest', band: 0 }),
    shop.listRecords({ kind: 'sale', text: 'cay' }),
    shop.listRecords({ kind: 'sale', text: 'cafe' }),
    shop.listRecords({ kind: 'purchase' }),
    shop.listMovements('Çay'),
    shop.productSuppliers('Un'),
    shop.timeline('cafe'),
    shop.statement('mill', range),
  ]);

test('SQLite answers as the plain sums of the memory storage do, and the audit passes', () =>
  fc.assert(
    fc.asyncProperty(histories, ranges, async (steps, range) => {
      const [sql, memory] = [await stocked(), await stocked(STORAGES.memory)];
      expect(await play(sql, steps)).toEqual(await play(memory, steps));
      expect(await views(sql.shop, range)).toEqual(await views(memory.shop, range));
      expect(await sql.shop.audit()).toEqual([]);
    }),
    RUNS,
  ));

test('voiding a purchase gives the same costs and profit as never entering it', () =>
  fc.assert(
    fc.asyncProperty(histories, histories, async (before, after) => {
      const [mistaken, clean] = [await stocked(), await stocked()];
      for (const opened of [mistaken, clean]) await play(opened, before, 'early');
      await mistaken.shop.savePurchase(purchaseDraft('typo', [['Çay', 9000, 100000]]));
      const outcomes = await play(clean, after);
      // An adjustment that only the mistaken stock would allow is no part of the shared history.
      const shared = after.map((step, index) => (outcomes[index] ? { ...step, kind: 'expense' } : step));
      await play(mistaken, shared);
      await mistaken.shop.voidRecord('typo');

      const result = async ({ shop }) => {
        const { gross, losses } = (await shop.report({ from: '2026-01-01', to: '2029-12-31' })).figures;
        const stock = (await shop.getProducts(PRODUCTS)).map(({ quantity, costPrice }) => [
          quantity,
          costPrice,
        ]);
        return { gross, losses, stock };
      };
      expect(await result(mistaken)).toEqual(await result(clean));
    }),
    RUNS,
  ));

test('a statement and the age bands add up to the balance', () =>
  fc.assert(
    fc.asyncProperty(histories, ranges, async (steps, range) => {
      const opened = await stocked();
      await play(opened, steps);
      const { shop, clock } = opened;
      const whole = await shop.statement('cafe', { from: '2000-01-01', to: dayOf(clock.now) });
      const upTo = (keep) => sumOf(whole.rows, (row) => (keep(row.record.day) ? row.delta : 0));
      const part = await shop.statement('cafe', range);
      expect(whole.broughtForward).toBe(0);
      expect(part.broughtForward).toBe(upTo((day) => day < range.from));
      expect(part.closing).toBe(upTo((day) => day <= range.to));
      const { customer } = await shop.ledgerSummary();
      expect(sumOf(customer.bands, (band) => band)).toBe(Math.max(whole.closing, 0));
    }),
    RUNS,
  ));

test('the chart and the lists add up to the cards', () =>
  fc.assert(
    fc.asyncProperty(histories, ranges, async (steps, range) => {
      const opened = await stocked();
      await play(opened, steps);
      const { shop } = opened;
      const { figures, bars, customers } = await shop.report(range);
      const products = (await shop.productPerformance(range, 'revenue')).items;
      const sales = (await shop.recordsBehind('sales', range)).items;
      expect(sumOf(bars, (bar) => bar.sales)).toBe(figures.sales);
      expect(figures.cash + figures.card + figures.credit).toBe(figures.sales);
      expect(sumOf(products, (row) => row.revenue)).toBe(figures.sales - figures.returns);
      expect(sumOf(products, (row) => row.revenue - row.cost)).toBe(figures.gross);
      expect(sumOf(sales, (sale) => sale.total)).toBe(figures.sales);
      expect(customers.unnamed).toBe(sumOf(sales, (sale) => (sale.partyId === null ? sale.total : 0)));
    }),
    RUNS,
  ));
