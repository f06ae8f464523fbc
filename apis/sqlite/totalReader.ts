import { PARTY_SUMS, PRODUCT_SUMS } from '@/src/rules/tally';
import type { SqlDriver } from '@/src/types/platform';
import type { Day, DayRange, Product } from '@/src/types/records';
import { FIGURES, type Bucket, type ProductFigures, type Volume } from '@/src/types/reports';
import type { TotalTables } from '@/src/types/storage';
import { contenders } from './contenders';
import { WHOLE_DAY, coverOf, keysOf, type Period } from './periods';
import { IS_LOW, PRODUCT_FIELDS, selectProducts, toProduct } from './products';
import { LIST, allOf, list, type Clause, type Stored } from './sql';

const sums = (fields: readonly string[]) => fields.map((field) => `sum(${field}) AS ${field}`).join();

const BUCKET_LABEL = { hour: "printf('%02d', hour)", day: 'day', month: 'substr(day, 1, 7)' };

const RANK_BY = {
  qty: 'qty',
  revenue: 'revenue',
  sales: 'sales',
  profit: 'revenue - cost',
  margin: 'iif(revenue > 0, 1.0 * (revenue - cost) / revenue, NULL)',
};

const IN_STOCK =
  'SELECT key, valueBand, stockValue FROM products WHERE +archived = 0 AND tracked AND quantity > 0';
const BY_VALUE = 'ORDER BY valueBand DESC, stockValue DESC, key';
/** Unsold products are first looked for among this many times a page of the most valuable. */
const LIKELY_UNSOLD = 40;

/** Names the rows of a ranking, which are few by then. */
const named = (ranking: string, rank: string) =>
  `SELECT * FROM (SELECT id AS productId, coalesce(name, '') AS name, coalesce(unit, 'piece') AS unit,
    ${PRODUCT_SUMS.join()} FROM (${ranking}) LEFT JOIN products ON key = product ORDER BY ${rank} DESC, product)`;

/** The body of a WITH clause with one row for each product or party. One period is read in place, ungrouped. */
function summed(of: 'product' | 'party', periods: Period[], only?: Clause): Clause {
  const [first, second] = periods;
  const where = allOf(
    second ? [`period IN ${LIST}`, keysOf(periods)] : ['period = ?', first?.key ?? 0],
    only,
  );
  const rows = `FROM ${of}_totals WHERE ${where.sql}`;
  const fields = sums(of === 'product' ? PRODUCT_SUMS : PARTY_SUMS);
  return [
    second
      ? `MATERIALIZED (SELECT ${of}, ${fields} ${rows} GROUP BY ${of})`
      : `NOT MATERIALIZED (SELECT * ${rows})`,
    ...where.params,
  ];
}

export function totalReader(db: SqlDriver): Omit<TotalTables, 'addTally'> {
  /** Products' sums, of which those that cannot reach the first places by any rank may be left out. */
  async function leading(range: DayRange, ranks: string[], places: number): Promise<Clause> {
    const cover = await coverOf(db, range);
    const few = await contenders(db, cover, ranks, places);
    return summed('product', cover.periods, few ? [`product IN ${LIST}`, list(few)] : undefined);
  }

  return {
    buckets: ({ from, to }, grain) =>
      db.all<Bucket>(
        `SELECT ${BUCKET_LABEL[grain]} AS label, ${sums(FIGURES)} FROM hour_totals
        WHERE day BETWEEN ? AND ? AND hour ${grain === 'hour' ? '<' : '='} ${WHOLE_DAY}
        GROUP BY label ORDER BY label`,
        [from, to],
      ),

    async lastDayWith(figure, { from, to }) {
      const [row] = await db.all<{ day: Day }>(
        `SELECT day FROM hour_totals WHERE day BETWEEN ? AND ? AND hour = ${WHOLE_DAY} AND ${figure} <> 0
        ORDER BY day DESC LIMIT 1`,
        [from, to],
      );
      return row?.day ?? null;
    },

    async productFigures(range, sort, { limit, offset }) {
      const rank = RANK_BY[sort];
      const [sold, ...params] = await leading(range, sort === 'margin' ? [] : [rank], offset + limit);
      const ranking = `SELECT * FROM sold WHERE ${PRODUCT_SUMS.join(' OR ')}
        ORDER BY ${rank} DESC, product LIMIT ? OFFSET ?`;
      return db.all<ProductFigures>(`WITH sold AS ${sold} ${named(ranking, rank)}`, [
        ...params,
        limit,
        offset,
      ]);
    },

    async highlights(range, limit) {
      const [sold, ...params] = await leading(range, ['qty', 'revenue'], limit);
      const top = (rank: string) =>
        `SELECT '${rank}' AS list, * FROM (${named(
          `SELECT * FROM sold WHERE product > 0 AND ${rank} > 0 ORDER BY ${rank} DESC, product LIMIT ?`,
          rank,
        )})`;
      const rows = await db.all<ProductFigures & { list: string }>(
        `WITH sold AS ${sold} ${top('qty')} UNION ALL ${top('revenue')}`,
        [...params, limit, limit],
      );
      const only = (rank: string) => rows.flatMap(({ list: of, ...row }) => (of === rank ? [row] : []));
      return { topByQuantity: only('qty'), topByRevenue: only('revenue') };
    },

    async unsoldProducts(range, { limit, offset }) {
      const { periods } = await coverOf(db, range);
      async function among(products: string, param: number) {
        const page = `SELECT key FROM (${products}) AS stocked WHERE NOT EXISTS (
          SELECT 1 FROM product_totals WHERE period IN ${LIST} AND product = stocked.key AND sales > 0
        ) ${BY_VALUE} LIMIT ? OFFSET ?`;
        return selectProducts(db, `NOT INDEXED WHERE key IN (${page}) ${BY_VALUE}`, [
          param,
          keysOf(periods),
          limit,
          offset,
        ]);
      }
      const likely = await among(`${IN_STOCK} ${BY_VALUE} LIMIT ?`, LIKELY_UNSOLD * (offset + limit));
      if (likely.length === limit) return likely;
      // Most products sold, then. With ORDER BY, SQLite merges the two lists in one pass.
      return among(
        `${IN_STOCK} AND key IN (SELECT * FROM (
          SELECT key FROM products EXCEPT SELECT product FROM product_totals WHERE period = ? AND sales > 0
          ORDER BY 1 LIMIT -1
        ))`,
        periods[0]?.key ?? 0,
      );
    },

    async runningOut(range, [part, whole], defaultLowStock) {
      const [sold, ...params] = summed('product', (await coverOf(db, range)).periods);
      const rows = await db.all<Stored<Product> & { sold: number }>(
        `WITH sold AS ${sold}
        SELECT ${PRODUCT_FIELDS}, coalesce(qty, 0) AS sold FROM products LEFT JOIN sold ON product = key
        WHERE +archived = 0 AND tracked AND warnLow
          AND (${IS_LOW} OR qty > 0
            AND quantity * iif(createdAt > ?, 1, CAST(? AS INTEGER)) <= qty * CAST(? AS INTEGER))
        ORDER BY key`,
        [...params, defaultLowStock, range.from, whole, part],
      );
      return rows.map(({ sold: qty, ...row }) => ({ product: toProduct(row), sold: qty }));
    },

    async volumes(range, type, { limit, offset }) {
      const [traded, ...params] = summed('party', (await coverOf(db, range)).periods, ['side = ?', type]);
      const rows = await db.all<Volume & { named: number }>(
        `WITH traded AS ${traded}
        SELECT id AS partyId, name, amount, count, (SELECT sum(amount) FROM traded) AS named
        FROM (SELECT * FROM traded WHERE count > 0 ORDER BY amount DESC, party LIMIT ? OFFSET ?)
        CROSS JOIN parties ON key = party ORDER BY amount DESC, party`,
        [...params, limit, offset],
      );
      return { rows: rows.map(({ named: _, ...row }) => row), named: rows[0]?.named ?? 0 };
    },
  };
}
