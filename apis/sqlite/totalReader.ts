import { NO_FIGURES } from '@/src/rules/figures';
import { PARTY_SUMS, PRODUCT_SUMS } from '@/src/rules/tally';
import type { SqlDriver } from '@/src/types/platform';
import type { DayRange, Product } from '@/src/types/records';
import type { Figures, Grain, ProductFigures, Volume } from '@/src/types/reports';
import type { TotalTables } from '@/src/types/storage';
import { coverOf, hourPeriod, labelOf, periodsOf } from './periods';
import { IS_LOW, PRODUCT_FIELDS, selectProducts, toProduct } from './products';
import { LIST, allOf, fromJson, list, type Clause, type Stored } from './sql';

/** `costedPart` in SQL: profit and margin leave out the lines of unknown cost. */
const RANK_BY = {
  qty: 'qty',
  revenue: 'revenue',
  sales: 'sales',
  profit: 'iif(revenue = uncosted AND cost = 0, NULL, revenue - uncosted - cost)',
  margin: 'iif(revenue > uncosted, 1.0 * (revenue - uncosted - cost) / (revenue - uncosted), NULL)',
};

/** Names the rows of a ranking, which are few by then. */
const named = (ranking: string, rank: string) =>
  `SELECT * FROM (SELECT id AS productId, coalesce(name, '') AS name, coalesce(unit, 'piece') AS unit,
    ${PRODUCT_SUMS.join()} FROM (${ranking}) LEFT JOIN products ON key = product ORDER BY ${rank} DESC, product)`;

export function totalReader(db: SqlDriver): Omit<TotalTables, 'addTally' | 'clearTotals'> {
  /** A WITH clause for `summed`: one row for each product or party. One period is read in place, ungrouped. */
  async function summed(of: 'product' | 'party', range: DayRange, only?: Clause): Promise<Clause> {
    const periods = await coverOf(db, range);
    if (periods.length <= 1) {
      const where = allOf(['period = ?', periods[0] ?? 0], only);
      return [
        `WITH summed AS NOT MATERIALIZED (SELECT * FROM ${of}_totals WHERE ${where.sql})`,
        ...where.params,
      ];
    }
    const where = allOf([`period IN ${LIST}`, list(periods)], only);
    const sums = (of === 'product' ? PRODUCT_SUMS : PARTY_SUMS).map((field) => `sum(${field}) AS ${field}`);
    return [
      `WITH summed AS MATERIALIZED (SELECT ${of}, ${sums.join()} FROM ${of}_totals WHERE ${where.sql} GROUP BY ${of})`,
      ...where.params,
    ];
  }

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

    async productFigures(range, sort, { limit, offset }) {
      const rank = RANK_BY[sort];
      const [sold, ...params] = await summed('product', range);
      const ranking = `SELECT * FROM summed WHERE ${PRODUCT_SUMS.join(' OR ')}
        ORDER BY ${rank} DESC, product LIMIT ? OFFSET ?`;
      return db.all<ProductFigures>(`${sold} ${named(ranking, rank)}`, [...params, limit, offset]);
    },

    async highlights(range, limit) {
      const [sold, ...params] = await summed('product', range);
      const top = (rank: string) => {
        const ranking = `SELECT * FROM summed WHERE product > 0 AND ${rank} > 0 ORDER BY ${rank} DESC, product LIMIT ?`;
        return `SELECT '${rank}' AS list, * FROM (${named(ranking, rank)})`;
      };
      const rows = await db.all<ProductFigures & { list: string }>(
        `${sold} ${top('qty')} UNION ALL ${top('revenue')}`,
        [...params, limit, limit],
      );
      const only = (rank: string) => rows.flatMap(({ list: of, ...row }) => (of === rank ? [row] : []));
      return { topByQuantity: only('qty'), topByRevenue: only('revenue') };
    },

    async unsoldProducts(range, { limit, offset }) {
      const [longest = 0, ...others] = await coverOf(db, range);
      // The longest period rules most products out. With ORDER BY, SQLite merges the two lists in one pass.
      return selectProducts(
        db,
        `SELECT ${PRODUCT_FIELDS} FROM products WHERE key IN (
          SELECT key FROM (
            SELECT key FROM products WHERE +archived = 0 AND tracked AND quantity > 0
            EXCEPT SELECT product FROM product_totals WHERE period = ? AND sales > 0 ORDER BY 1 LIMIT -1
          ) AS unsold CROSS JOIN products USING (key)
          WHERE NOT EXISTS (SELECT 1 FROM product_totals WHERE period IN ${LIST} AND product = unsold.key AND sales > 0)
          ORDER BY stockValue DESC, key LIMIT ? OFFSET ?
        ) ORDER BY stockValue DESC, key`,
        [longest, list(others), limit, offset],
      );
    },

    async scarceProducts(range, times, defaultLowStock) {
      const [sold, ...params] = await summed('product', range);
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
      const [traded, ...params] = await summed('party', range, ['side = ?', type]);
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
