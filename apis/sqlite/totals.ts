import { obtain } from '@/src/rules/collections';
import { PARTY_SUMS, PRODUCT_SUMS, addInto } from '@/src/rules/tally';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { Day, DayRange, Product } from '@/src/types/records';
import { FIGURES, type Bucket, type ProductFigures, type Volume } from '@/src/types/reports';
import type { TotalTables } from '@/src/types/storage';
import { periodsCovering, periodsOf } from './periods';
import { IS_LOW, PRODUCT_FIELDS, selectProducts, toProduct } from './products';
import { LIST, adding, firstRow, keyOf, list, marks, rowWriter, type Stored } from './sql';

const addHours = rowWriter(
  `INSERT INTO hour_totals (day, hour, ${FIGURES.join()})`,
  marks(FIGURES.length + 2),
  `ON CONFLICT DO UPDATE SET ${adding(FIGURES)}`,
);
const addProducts = rowWriter(
  `INSERT INTO product_totals (period, product, ${PRODUCT_SUMS.join()})`,
  `?, coalesce(${keyOf('products')}, 0), ${marks(PRODUCT_SUMS.length)}`,
  `ON CONFLICT DO UPDATE SET ${adding(PRODUCT_SUMS)}`,
);
const addParties = rowWriter(
  `INSERT INTO party_totals (period, party, ${PARTY_SUMS.join()})`,
  `?, ${keyOf('parties')}, ${marks(PARTY_SUMS.length)}`,
  `ON CONFLICT DO UPDATE SET ${adding(PARTY_SUMS)}`,
);

/** Each day's sums, as rows for that day, its month and its year. */
function periodRows<Field extends string, Row extends { day: Day } & Record<Field, number>>(
  rows: Row[],
  fields: readonly Field[],
  idOf: (row: Row) => string,
): SqlValue[][] {
  const merged = new Map<string, { period: number; id: string; sums: Partial<Record<Field, number>> }>();
  for (const row of rows) {
    const id = idOf(row);
    for (const period of periodsOf(row.day)) {
      addInto(obtain(merged, `${period} ${id}`, () => ({ period, id, sums: {} })).sums, row, fields);
    }
  }
  return [...merged.values()].map(({ period, id, sums }) => [
    period,
    id,
    ...fields.map((field) => sums[field] ?? 0),
  ]);
}

const sums = (fields: readonly string[]) => fields.map((field) => `sum(${field}) AS ${field}`).join();

const BUCKET_LABEL = { hour: "printf('%02d', hour)", day: 'day', month: 'substr(day, 1, 7)' };

const RANK_BY = {
  qty: 'qty',
  revenue: 'revenue',
  sales: 'sales',
  profit: 'revenue - cost',
  margin: 'iif(revenue > 0, 1.0 * (revenue - cost) / revenue, NULL)',
};

/** Names the rows of a ranking, which are few by then. */
const named = (ranking: string, rank: string) =>
  `SELECT * FROM (SELECT id AS productId, coalesce(name, '') AS name, coalesce(unit, 'piece') AS unit,
    ${PRODUCT_SUMS.join()} FROM (${ranking}) LEFT JOIN products ON key = product ORDER BY ${rank} DESC, product)`;

export function totalTables(db: SqlDriver): TotalTables {
  async function periods(range: DayRange): Promise<number[]> {
    const trading = await firstRow<{ from: Day | null; to: Day }>(
      db,
      'SELECT (SELECT min(day) FROM hour_totals) AS "from", (SELECT max(day) FROM hour_totals) AS "to"',
    );
    return trading.from === null ? [] : periodsCovering(range, { from: trading.from, to: trading.to });
  }

  /** A WITH clause that names `sold`: one row for each product. One period is read in place, with no grouping. */
  async function withSold(range: DayRange): Promise<[sql: string, param: SqlValue]> {
    const [first, ...more] = await periods(range);
    return more.length === 0
      ? ['WITH sold AS NOT MATERIALIZED (SELECT * FROM product_totals WHERE period = ?)', first ?? 0]
      : [
          `WITH sold AS MATERIALIZED (SELECT product, ${sums(PRODUCT_SUMS)} FROM product_totals
            WHERE period IN ${LIST} GROUP BY product)`,
          list([first ?? 0, ...more]),
        ];
  }

  return {
    async addTally({ hours, products, parties }) {
      await addHours(
        db,
        hours.map(({ day, hour, figures }) => [day, hour, ...FIGURES.map((figure) => figures[figure] ?? 0)]),
      );
      await addProducts(
        db,
        periodRows(products, PRODUCT_SUMS, (row) => row.productId),
      );
      await addParties(
        db,
        periodRows(parties, PARTY_SUMS, (row) => row.partyId),
      );
    },

    buckets: ({ from, to }, grain) =>
      db.all<Bucket>(
        `SELECT ${BUCKET_LABEL[grain]} AS label, ${sums(FIGURES)} FROM hour_totals
        WHERE day BETWEEN ? AND ? GROUP BY label ORDER BY label`,
        [from, to],
      ),

    async productFigures(range, sort, { limit, offset }) {
      const [sold, param] = await withSold(range);
      const ranking = `SELECT * FROM sold WHERE ${PRODUCT_SUMS.join(' OR ')}
        ORDER BY ${RANK_BY[sort]} DESC, product LIMIT ? OFFSET ?`;
      return db.all<ProductFigures>(`${sold} ${named(ranking, RANK_BY[sort])}`, [param, limit, offset]);
    },

    async highlights(range, limit) {
      const [sold, param] = await withSold(range);
      const top = (rank: string) =>
        `SELECT '${rank}' AS list, * FROM (${named(
          `SELECT * FROM sold WHERE product > 0 AND ${rank} > 0 ORDER BY ${rank} DESC, product LIMIT ?`,
          rank,
        )})`;
      const rows = await db.all<ProductFigures & { list: string }>(
        `${sold} ${top('qty')} UNION ALL ${top('revenue')}`,
        [param, limit, limit],
      );
      const only = (rank: string) => rows.flatMap(({ list: of, ...row }) => (of === rank ? [row] : []));
      return { topByQuantity: only('qty'), topByRevenue: only('revenue') };
    },

    async unsoldProducts(range, { limit, offset }) {
      const order = 'ORDER BY stockValue DESC, key';
      const page = `SELECT key FROM products WHERE +archived = 0 AND tracked AND quantity > 0
        AND key NOT IN (SELECT product FROM product_totals WHERE period IN ${LIST} AND sales > 0)
        ${order} LIMIT ? OFFSET ?`;
      return selectProducts(db, `WHERE key IN (${page}) ${order}`, [
        list(await periods(range)),
        limit,
        offset,
      ]);
    },

    async runningOut(range, [part, whole], defaultLowStock) {
      const rows = await db.all<Stored<Product> & { sold: number }>(
        `SELECT ${PRODUCT_FIELDS}, coalesce(sold, 0) AS sold FROM products LEFT JOIN (
          SELECT product, sum(qty) AS sold FROM product_totals WHERE period IN ${LIST} GROUP BY product
        ) ON product = key
        WHERE +archived = 0 AND tracked AND warnLow
          AND (${IS_LOW} OR (sold > 0 AND quantity * CAST(? AS INTEGER) <= sold * CAST(? AS INTEGER)))
        ORDER BY key`,
        [list(await periods(range)), defaultLowStock, whole, part],
      );
      return rows.map(({ sold, ...row }) => ({ product: toProduct(row), sold }));
    },

    async volumes(range, type, { limit, offset }) {
      const rows = await db.all<Volume & { named: number }>(
        `WITH traded AS MATERIALIZED (
          SELECT party, ${sums(PARTY_SUMS)} FROM party_totals
          WHERE period IN ${LIST} AND +party IN (SELECT key FROM parties WHERE type = ?) GROUP BY party
        )
        SELECT id AS partyId, name, amount, count, (SELECT sum(amount) FROM traded) AS named
        FROM (SELECT * FROM traded WHERE count > 0 ORDER BY amount DESC, party LIMIT ? OFFSET ?)
        CROSS JOIN parties ON key = party ORDER BY amount DESC, party`,
        [list(await periods(range)), type, limit, offset],
      );
      return { rows: rows.map(({ named: _, ...row }) => row), named: rows[0]?.named ?? 0 };
    },
  };
}
