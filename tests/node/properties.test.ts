import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { sumOf } from '@/src/rules/collections';
import { costMetBy, dropsOut, inHistoryOrder, recosted } from '@/src/rules/costHistory';
import { ALL_TIME, addDays, dayOf } from '@/src/rules/days';
import { EVERY_ROW, everyParty, everyProduct } from '@/src/service/walk';
import {
  ACTIONS,
  PRODUCTS,
  correct,
  correctable,
  countedIds,
  everyRecord,
  histories,
  play,
  stockShop,
} from './support/history';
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
    shop.drawer(range.to),
    shop.ledgerSummary(),
    shop.getParties(['mill']),
    shop.stockSummary(),
    shop.reorderList(),
    shop.listProducts({ sort: 'quantity' }),
    shop.listProducts({ lowOnly: true }),
    shop.listParties({ type: 'customer', view: 'age', band: 0 }),
    shop.listParties({ type: 'customer', view: 'due' }),
    shop.ledgerBands('customer', 'age'),
    shop.ledgerBands('customer', 'due'),
    shop.listRecords({ kinds: ['sale'], text: 'cay' }),
    shop.listRecords({ kinds: ['sale'], text: 'cafe' }),
    shop.listRecords({ kinds: ['purchase'] }),
    shop.listRecords({ kinds: ['sale', 'return'], text: 'cafe un', range }),
    shop.listRecords({ kinds: ['sale'], text: 'un', method: 'card' }),
    shop.listRecords({ kinds: ['purchase', 'sendBack'], text: 'mill cay' }),
    shop.supplyOf(['Çay', 'Un'], 'mill'),
    shop.listMovements('Çay'),
    shop.productSuppliers('Un'),
    shop.timeline('cafe'),
    shop.statement('mill', range),
  ]);

/** Every figure that the shop's records come to. */
const books = async ({ shop, storage, clock }) => ({
  drawer: (await shop.drawer(dayOf(clock.now))).expected,
  ...(await storage.read(async (tables) => {
    const busy = async (grain) =>
      (await tables.buckets(ALL_TIME, grain)).filter(({ label: _, ...figures }) =>
        Object.values(figures).some(Boolean),
      );
    return {
      days: await busy('day'),
      hours: await busy('hour'),
      sold: await tables.productFigures(ALL_TIME, 'revenue', EVERY_ROW),
      products: await everyProduct(tables),
      parties: (await everyParty(tables)).map(({ lastAt: _, ...party }) => party),
    };
  })),
});

test.each(ACTIONS)('in a generated history, a step to %s saves its record', async (kind) => {
  for (const [last, ...before] of fc.sample(histories, { ...RUNS, numRuns: 2 })) {
    const opened = await stocked(STORAGES.memory);
    await play(opened, before, 'early');
    const known = (await everyRecord(opened)).length;
    await play(opened, [{ ...last, kind }]);
    const saved = kind === 'correct' ? { kind: 'void', replaced: true } : { kind };
    expect((await everyRecord(opened)).slice(known)).toContainEqual(expect.objectContaining(saved));
  }
});

test('SQLite answers as the plain sums of the memory storage do, and the audit passes', () =>
  fc.assert(
    fc.asyncProperty(histories, ranges, async (steps, range) => {
      const [sql, memory] = [await stocked(), await stocked(STORAGES.memory)];
      for (const opened of [sql, memory]) await play(opened, steps);
      expect(await views(sql.shop, range)).toEqual(await views(memory.shop, range));
      expect(await sql.shop.audit()).toEqual([]);
    }),
    RUNS,
  ));

const delivery = (id, cost, fields) =>
  purchaseDraft(
    id,
    [
      ['Çay', 9000, cost],
      ['Un', cost, 500],
    ],
    { method: 'card', ...fields },
  );

test.each([
  ['voiding', 'never entering it', async () => undefined, (shop) => shop.voidRecord('typo')],
  [
    'correcting',
    'entering it rightly',
    (shop) => shop.savePurchase(delivery('right', 1000)),
    (shop) => shop.savePurchase(delivery('right', 1000, { corrects: 'typo', keepCounts: false })),
  ],
])('%s a mistyped purchase gives the same figures as %s', (_mending, _avoiding, enterRightly, mend) =>
  fc.assert(
    fc.asyncProperty(histories, histories, async (before, after) => {
      const [mistaken, clean] = [await stocked(), await stocked()];
      for (const opened of [mistaken, clean]) await play(opened, before.slice(0, 12), 'early');
      await mistaken.shop.savePurchase(delivery('typo', 100000));
      await enterRightly(clean.shop);
      for (const opened of [mistaken, clean]) await play(opened, after);
      await mend(mistaken.shop);
      expect(await books(mistaken)).toEqual(await books(clean));
    }),
    RUNS,
  ),
);

test('correcting any record, with nothing edited, changes no figure', () =>
  fc.assert(
    fc.asyncProperty(histories, async (steps) => {
      const opened = await stocked();
      await play(opened, steps);
      opened.clock.now = new Date(opened.clock.now.getTime() + 30 * 3_600_000);
      const before = await books(opened);
      // Newest first, because a part paid now is replaced along with its sale.
      for (const { id } of correctable(await everyRecord(opened)).reverse()) {
        await correct(opened.shop, id, `new-${id}`);
      }
      expect(await books(opened)).toEqual(before);
      expect(await opened.shop.audit()).toEqual([]);
    }),
    RUNS,
  ));

test('costs kept step by step are those of the whole history gone through again', () =>
  fc.assert(
    fc.asyncProperty(histories, async (steps) => {
      const opened = await stocked();
      await play(opened, steps);
      for (const { id, costPrice } of await opened.shop.getProducts(PRODUCTS)) {
        const all = await opened.storage.read((tables) => tables.costSteps(id, 0));
        const history = inHistoryOrder(all.filter((step) => !dropsOut(step)));
        const start = { quantity: 0, costPrice: history[0] ? costMetBy(history[0]) : costPrice };
        expect(recosted(start, [], history)).toEqual({ costPrice, changed: [] });
      }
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
      const bands = await shop.ledgerBands('customer', 'age');
      expect(sumOf(bands, (band) => band)).toBe(Math.max(whole.closing, 0));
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
      const sales = [];
      for (let next; next !== null;) {
        const page = await shop.recordsBehind('sales', range, next);
        sales.push(...page.items);
        next = page.next;
      }
      expect(sumOf(bars, (bar) => bar.sales)).toBe(figures.sales);
      expect(figures.cash + figures.card + figures.transfer + figures.credit).toBe(figures.sales);
      expect(sumOf(products, (row) => row.revenue)).toBe(figures.sales - figures.returns);
      expect(sumOf(products, (row) => row.revenue - row.cost)).toBe(figures.gross);
      expect(sumOf(sales, (sale) => sale.total)).toBe(figures.sales);
      expect(customers.unnamed).toBe(sumOf(sales, (sale) => (sale.partyId === null ? sale.total : 0)));
    }),
    RUNS,
  ));
