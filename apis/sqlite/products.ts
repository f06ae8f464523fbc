import { distinct, idsOf } from '@/src/rules/collections';
import { stockValue } from '@/src/rules/stock';
import { caseKey, codeKey, codesOf, productSearchKey, productSortKey, sortKey } from '@/src/rules/text';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { Product } from '@/src/types/products';
import type { ProductQuery } from '@/src/types/queries';
import type { StockSummary } from '@/src/types/reports';
import type { ProductTables } from '@/src/types/storage';
import {
  LIST,
  allOf,
  firstRow,
  forRows,
  fromJson,
  holdsWords,
  list,
  updating,
  upserting,
  type Stored,
} from './sql';

const FIELDS = [
  'id',
  'name',
  'codes',
  'unit',
  'salePrice',
  'wholesalePrice',
  'pack',
  'family',
  'costPrice',
  'quantity',
  'lowStock',
  'warnLow',
  'tracked',
  'counted',
  'pinned',
  'category',
  'archived',
  'createdAt',
  'updatedAt',
] as const;
const KEYS = ['familyId', 'categoryKey', 'search', 'sort_en', 'sort_tr'] as const;
const COLUMNS = [...FIELDS, ...KEYS, 'stockValue', 'productSeal', 'stockSeal'] as const;

export const PRODUCT_FIELDS = FIELDS.join();

/** `isLow` in SQL. It takes the default threshold. */
export const IS_LOW =
  '(archived = 0 AND tracked AND counted AND warnLow AND quantity <= coalesce(lowStock, ?))';

export const toProduct = (row: Stored<Product>): Product => ({
  ...row,
  codes: fromJson(row.codes),
  pack: fromJson(row.pack),
  family: fromJson(row.family),
  counted: row.counted === 1,
  pinned: row.pinned === 1,
  warnLow: row.warnLow === 1,
  tracked: row.tracked === 1,
  archived: row.archived === 1,
});

const productRow = (product: Product) => ({
  ...product,
  stockValue: stockValue(product),
  familyId: product.family?.id ?? null,
  categoryKey: product.category && caseKey(product.category),
  search: productSearchKey(product),
  sort_en: productSortKey(product, 'en'),
  sort_tr: productSortKey(product, 'tr'),
});

export const selectProducts = async (db: SqlDriver, sql: string, params: SqlValue[]): Promise<Product[]> =>
  (await db.all<Stored<Product>>(sql, params)).map(toProduct);

const writeProducts = upserting('products', COLUMNS);

const writeCodes = forRows(
  ['codeKey', 'productId'],
  'INSERT INTO codes (codeKey, product) SELECT codeKey, (SELECT key FROM products WHERE id = productId) FROM given',
);

const writeStock = updating(
  'products',
  ['id'],
  ['quantity', 'costPrice', 'counted', 'stockValue', 'stockSeal'],
);

async function putProducts(db: SqlDriver, products: Product[]) {
  if (products.length === 0) return;
  await writeProducts(db, products.map(productRow));
  await db.run(`DELETE FROM codes WHERE product IN (SELECT key FROM products WHERE id IN ${LIST})`, [
    list(idsOf(products)),
  ]);
  await writeCodes(
    db,
    products.flatMap((product) =>
      distinct(codesOf(product).map(codeKey)).map((key) => ({ codeKey: key, productId: product.id })),
    ),
  );
}

/** `hasRealStock` in SQL. */
const HAS_REAL_STOCK = 'tracked AND counted AND NOT archived';

const FAMILY_STOCK = `iif(familyId IS NULL, quantity,
  (SELECT total(quantity) FROM products AS kin WHERE familyId = products.familyId AND ${HAS_REAL_STOCK}))`;

/** Narrows a condition to the earliest entered member of each family that meets it. */
const oneOfEachFamily = ({ sql, params }: ReturnType<typeof allOf>) => ({
  sql: `${sql} AND (familyId IS NULL OR NOT EXISTS (
    SELECT 1 FROM products AS kin INDEXED BY products_family
    WHERE familyId = products.familyId AND key < products.key AND ${sql}))`,
  params: [...params, ...params],
});

function findProducts(db: SqlDriver, query: ProductQuery) {
  const { sort, archived, category, lowAt, onlyIds, exceptIds } = query;
  const order = {
    name: `sort_${query.language}, key`,
    quantity: `tracked DESC, ${query.byFamily ? FAMILY_STOCK : 'quantity'}, sort_${query.language}, key`,
    entry: 'key',
  }[sort];
  // The name index serves a list by name alone. For any other, a plain scan beats a look-up for each of its entries.
  const byNameIndex = sort === 'name' && lowAt === undefined && !onlyIds && !query.familyId;
  const matching = allOf(
    archived !== undefined && [byNameIndex ? 'archived = ?' : '+archived = ?', Number(archived)],
    category !== undefined && ['+categoryKey = ?', caseKey(category)],
    query.trackedOnly && ['tracked'],
    query.familyId !== undefined && ['familyId = ?', query.familyId],
    lowAt !== undefined && [`+${IS_LOW}`, lowAt],
    onlyIds && [`id IN ${LIST}`, list(onlyIds)],
    exceptIds && [`key NOT IN (SELECT key FROM products WHERE id IN ${LIST})`, list(exceptIds)],
    query.byFamily &&
      exceptIds && [
        `coalesce(familyId, '') NOT IN (SELECT familyId FROM products WHERE id IN ${LIST} AND +familyId IS NOT NULL)`,
        list(exceptIds),
      ],
    ...holdsWords(query.words),
  );
  const where = query.byFamily ? oneOfEachFamily(matching) : matching;
  const page = `SELECT key FROM products WHERE ${where.sql} ORDER BY ${order} LIMIT ? OFFSET ?`;
  return selectProducts(
    db,
    `SELECT ${PRODUCT_FIELDS} FROM products WHERE key IN (${page}) ORDER BY ${order}`,
    [...where.params, query.limit, query.offset],
  );
}

export const productTables = (db: SqlDriver): ProductTables => ({
  getProducts: (ids) =>
    selectProducts(db, `SELECT ${PRODUCT_FIELDS} FROM products WHERE id IN ${LIST}`, [list(ids)]),
  findProducts: (query) => findProducts(db, query),
  productsByCode: (code) =>
    selectProducts(
      db,
      `SELECT ${PRODUCT_FIELDS} FROM codes CROSS JOIN products ON key = product WHERE codeKey = ? ORDER BY product`,
      [codeKey(code)],
    ),
  // A member's sort key is its family's, a tab and its place.
  productsNamed: (name) =>
    selectProducts(
      db,
      `SELECT ${PRODUCT_FIELDS} FROM products WHERE archived = 0 AND sort_en BETWEEN ? AND ? ORDER BY +key`,
      [sortKey(name, 'en'), `${sortKey(name, 'en')}\n`],
    ),
  familySummaries: (familyIds, defaultLowStock) =>
    db.all(
      `SELECT familyId AS id, count(*) AS members, sum(quantity) FILTER (WHERE ${HAS_REAL_STOCK}) AS quantity,
        min(salePrice) AS lowestPrice, max(salePrice) AS highestPrice, count(*) FILTER (WHERE ${IS_LOW}) AS low
      FROM products WHERE familyId IN ${LIST} AND NOT archived GROUP BY familyId`,
      [defaultLowStock, list(familyIds)],
    ),
  putProducts: (products) => putProducts(db, products),
  putStock: (stock) =>
    writeStock(
      db,
      stock.map((item) => ({ stockValue: stockValue(item), ...item })),
    ),
  deleteProduct: (id) => db.run('DELETE FROM products WHERE id = ?', [id]),
  stockSummary: (defaultLowStock) =>
    firstRow<StockSummary>(
      db,
      `SELECT count(*) FILTER (WHERE archived = 0) AS count, count(*) FILTER (WHERE ${IS_LOW}) AS low,
        count(*) FILTER (WHERE archived) AS archived,
        total(stockValue) FILTER (WHERE archived = 0 AND tracked) AS value
      FROM products`,
      [defaultLowStock],
    ),
  // A category goes by its commonest spelling.
  categories: () =>
    db.all(
      `SELECT DISTINCT first_value(category) OVER (kin ORDER BY count(*) DESC, category) AS name,
        sum(count(*)) OVER kin AS count
      FROM products INDEXED BY products_category WHERE archived = 0 AND categoryKey IS NOT NULL
      GROUP BY categoryKey, category WINDOW kin AS (PARTITION BY categoryKey)`,
      [],
    ),
});
