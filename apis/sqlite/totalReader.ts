import { endOfDay } from '@/src/rules/days';
import { NO_FIGURES } from '@/src/rules/figures';
import type { SqlDriver } from '@/src/types/platform';
import type { Product } from '@/src/types/products';
import type { DayRange } from '@/src/types/records';
import type { Figures, Grain, Volume } from '@/src/types/reports';
import type { TotalTables } from '@/src/types/storage';
import { coverOf, hourPeriod, labelOf, periodsOf, summed } from './periods';
import { IS_LOW, PRODUCT_FIELDS, selectProducts, toProduct } from './products';
import { productTotals } from './productTotals';
import { LIST, fromJson, list, type Clause, type Stored } from './sql';

/** The first page of slow movers is nearly always among this many products, which spares sorting the catalogue. */
const DEAREST = 400;

export function totalReader(db: SqlDriver): Omit<TotalTables, 'addTally' | 'clearTotals'> {
  /** Which rows of `figure_totals` make up a range, and the bucket into which each goes. */
  async function bucketing(range: DayRange, grain: Grain): Promise<[bucket: string, ...rows: Clause]> {
    const { from, to } = range;
    if (grain === 'hour')
      return ['period % 100', 'period BETWEEN ? AND ?', hourPeriod(from, 0), hourPeriod(to, 23)];
    if (grain === 'day') return ['period', 'period BETWEEN ? AND ?', periodsOf(from).day, periodsOf(to).day];
    return [
      'iif(period > 999999, period / 100, period)',
      `period IN ${LIST}`,
      list(await coverOf(db, range, ['month'])),
    ];
  }

  return {
    ...productTotals(db),

    async buckets(range, grain) {
      const [bucket, rows, ...params] = await bucketing(range, grain);
      const found = await db.all<{ bucket: number; figures: string }>(
        `SELECT bucket, json_group_object(figure, amount) AS figures FROM (
          SELECT ${bucket} AS bucket, figure, sum(amount) AS amount FROM figure_totals WHERE ${rows}
          GROUP BY bucket, figure
        ) GROUP BY bucket ORDER BY bucket`,
        params,
      );
      return found.map((row) => ({
        ...NO_FIGURES,
        ...fromJson<Partial<Figures>>(row.figures),
        label: labelOf(row.bucket).padStart(2, '0'),
      }));
    },

    async lastDayWith(figure, { from, to }) {
      const [row] = await db.all<{ period: number }>(
        `SELECT period FROM figure_totals WHERE period BETWEEN ? AND ? AND figure = ? AND amount <> 0
        ORDER BY period DESC LIMIT 1`,
        [periodsOf(from).day, periodsOf(to).day, figure],
      );
      return row ? labelOf(row.period) : null;
    },

    async unsoldProducts(range, { limit, offset }) {
      const periods = list(await coverOf(db, range));
      const amongDearest = (count: number) =>
        selectProducts(
          db,
          `SELECT ${PRODUCT_FIELDS} FROM (
            SELECT key AS dear, stockValue AS tiedUp FROM products WHERE +archived = 0 AND tracked AND quantity > 0
            ORDER BY tiedUp DESC, dear LIMIT ?
          ) CROSS JOIN products ON key = dear
          WHERE createdAt < ?
            AND NOT EXISTS (SELECT 1 FROM product_totals WHERE period IN ${LIST} AND product = dear AND sales > 0)
          ORDER BY tiedUp DESC, dear LIMIT ? OFFSET ?`,
          [count, endOfDay(range.to), periods, limit, offset],
        );
      const found = await amongDearest(DEAREST);
      return found.length === limit ? found : amongDearest(-1);
    },

    async scarceProducts(range, times, defaultLowStock) {
      const [sold, ...params] = await summed(db, 'product', range);
      const rows = await db.all<Stored<Product> & { sold: number }>(
        `${sold}
        SELECT ${PRODUCT_FIELDS}, coalesce(qty, 0) AS sold FROM products LEFT JOIN summed ON product = key
        WHERE +archived = 0 AND tracked AND counted AND warnLow AND (${IS_LOW} OR quantity <= qty * CAST(? AS INTEGER))
        ORDER BY key`,
        [...params, defaultLowStock, times],
      );
      return rows.map(({ sold: qty, ...row }) => ({ product: toProduct(row), sold: qty }));
    },

    async volumes(range, type, { limit, offset }) {
      const [traded, ...params] = await summed(db, 'party', range, ['side = ?', type]);
      const rows = await db.all<Volume & { named: number }>(
        `${traded}
        SELECT id AS partyId, name, amount, count, (SELECT sum(amount) FROM summed) AS named
        FROM (SELECT * FROM summed WHERE count OR amount ORDER BY amount DESC, party LIMIT ? OFFSET ?)
        CROSS JOIN parties ON key = party ORDER BY amount DESC, party`,
        [...params, limit, offset],
      );
      return { rows: rows.map(({ named: _, ...row }) => row), named: rows[0]?.named ?? 0 };
    },
  };
}
