// What products sold in a range: one by one, or by family or category.
import { PRODUCT_SUMS } from '@/src/rules/tally';
import type { SqlDriver } from '@/src/types/platform';
import type { DayRange } from '@/src/types/records';
import { GROUPINGS, type GroupFigures, type Grouping, type ProductFigures } from '@/src/types/reports';
import type { TotalTables } from '@/src/types/storage';
import { summed } from './periods';
import { firstRow, keyOf, type Clause } from './sql';

/** `costedPart` in SQL: profit and margin leave out the lines of unknown cost. */
const RANK_BY = {
  qty: 'qty',
  revenue: 'revenue',
  sales: 'sales',
  uncosted: 'uncosted',
  profit: 'iif(revenue = uncosted AND cost = 0, NULL, revenue - uncosted - cost)',
  margin: 'iif(revenue > uncosted, 1.0 * (revenue - uncosted - cost) / (revenue - uncosted), NULL)',
};

/** `loner` is the id of a product that is a row of its own. */
const GROUP_COLUMNS = {
  family: {
    id: 'familyId',
    name: `coalesce(family ->> 'name', name)`,
    loner: 'iif(familyId IS NULL, id, NULL)',
  },
  category: { id: 'categoryKey', name: 'category', loner: 'NULL' },
};

const SUMS = PRODUCT_SUMS.join();
const HAS_TRADE = `(${PRODUCT_SUMS.join(' OR ')})`;

/** Names the rows of a ranking, which are few by then. */
const named = (ranking: string, rank: string) =>
  `SELECT id AS productId, coalesce(name, '') AS name, coalesce(unit, 'piece') AS unit, ${SUMS}
  FROM (${ranking}) LEFT JOIN products ON key = product ORDER BY ${rank} DESC, product`;

/** Whether a record has a line of the product, or an open one. Only the days on which it sold are looked through. */
export const holdsSold = (productId: string | null, { from, to }: DayRange): Clause => [
  `day IN (
    WITH RECURSIVE calendar (date) AS (SELECT ? UNION ALL SELECT date(date, '+1 day') FROM calendar WHERE date < ?)
    SELECT date FROM calendar CROSS JOIN product_totals
    ON period = CAST(replace(date, '-', '') AS INTEGER) AND product = coalesce(${keyOf('products')}, 0)
  ) AND EXISTS (SELECT 1 FROM lines WHERE record = seq AND product IS ${keyOf('products')})`,
  from,
  to,
  productId,
  productId,
];

type ProductTotals = Pick<
  TotalTables,
  'productFigures' | 'groupFigures' | 'groupingsInUse' | 'openAmounts' | 'highlights'
>;

export const productTotals = (db: SqlDriver): ProductTotals => ({
  async productFigures(range, sort, { limit, offset }, within) {
    const rank = RANK_BY[sort];
    const members: Clause | undefined = within && [
      `(SELECT ${GROUP_COLUMNS[within.by].id} FROM products WHERE key = product) IS ?`,
      within.id,
    ];
    const [sold, ...params] = await summed(db, 'product', range, members);
    const ranking = `SELECT * FROM summed WHERE ${HAS_TRADE} ORDER BY ${rank} DESC, product LIMIT ? OFFSET ?`;
    return db.all<ProductFigures>(`${sold} ${named(ranking, rank)}`, [...params, limit, offset]);
  },

  async groupFigures(range, sort, { limit, offset }, by) {
    const { id, name, loner } = GROUP_COLUMNS[by];
    const [sold, ...params] = await summed(db, 'product', range);
    return db.all<GroupFigures>(
      `${sold}
      SELECT groupId, productId, name, unit, ${SUMS} FROM (
        SELECT ${id} AS groupId, ${loner} AS productId, coalesce(min(${name}), '') AS name,
          min(coalesce(unit, 'piece')) AS unit, min(product) AS oldest,
          ${PRODUCT_SUMS.map((field) => `sum(${field}) AS ${field}`).join()}
        FROM summed LEFT JOIN products ON key = product WHERE ${HAS_TRADE} GROUP BY groupId, productId
      ) ORDER BY ${RANK_BY[sort]} DESC, oldest LIMIT ? OFFSET ?`,
      [...params, limit, offset],
    );
  },

  async groupingsInUse() {
    const used = await firstRow<Record<Grouping, number>>(
      db,
      `SELECT EXISTS (SELECT 1 FROM products INDEXED BY products_family WHERE familyId IS NOT NULL) AS family,
        EXISTS (
          SELECT 1 FROM products INDEXED BY products_category WHERE archived = 0 AND categoryKey IS NOT NULL
        ) AS category`,
    );
    return GROUPINGS.filter((by) => used[by]);
  },

  async openAmounts(range) {
    const [sold, ...params] = await summed(db, 'product', range, ['product = 0']);
    const [row] = await db.all<{ revenue: number }>(`${sold} SELECT revenue FROM summed`, params);
    return row?.revenue ?? 0;
  },

  async highlights(range, limit) {
    const [sold, ...params] = await summed(db, 'product', range);
    const top = (rank: string) => {
      const ranking = `SELECT * FROM summed WHERE product > 0 AND ${rank} > 0 ORDER BY ${rank} DESC, product LIMIT ?`;
      return `SELECT '${rank}' AS list, * FROM (SELECT * FROM (${named(ranking, rank)}))`;
    };
    const rows = await db.all<ProductFigures & { list: string }>(
      `${sold} ${top('qty')} UNION ALL ${top('revenue')}`,
      [...params, limit, limit],
    );
    const only = (rank: string) => rows.flatMap(({ list: of, ...row }) => (of === rank ? [row] : []));
    return { topByQuantity: only('qty'), topByRevenue: only('revenue') };
  },
});
