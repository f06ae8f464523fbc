import { stockValue } from '@/src/rules/stock';
import { codeKey, productSearchKey } from '@/src/rules/text';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { Product } from '@/src/types/records';
import type { StockSummary } from '@/src/types/reports';
import type { ProductQuery, ProductTables } from '@/src/types/storage';
import {
  LIST,
  SORT_COLUMNS,
  allOf,
  firstRow,
  holdsWords,
  list,
  marks,
  replacing,
  rowWriter,
  sortKeysOf,
  valuesOf,
  type Stored,
} from './sql';

const FIELDS = [
  'id',
  'name',
  'code',
  'unit',
  'salePrice',
  'costPrice',
  'quantity',
  'lowStock',
  'warnLow',
  'tracked',
  'category',
  'archived',
  'createdAt',
  'updatedAt',
] as const;
const COLUMNS = [...FIELDS, 'stockValue', 'codeKey', 'search', ...SORT_COLUMNS];

export const PRODUCT_FIELDS = FIELDS.join();

/** `isLow` in SQL. It takes the default threshold. */
export const IS_LOW = '(archived = 0 AND tracked AND warnLow AND quantity <= coalesce(lowStock, ?))';

export const toProduct = (row: Stored<Product>): Product => ({
  ...row,
  warnLow: row.warnLow === 1,
  tracked: row.tracked === 1,
  archived: row.archived === 1,
});

export const selectProducts = async (db: SqlDriver, rest: string, params: SqlValue[]): Promise<Product[]> =>
  (await db.all<Stored<Product>>(`SELECT ${PRODUCT_FIELDS} FROM products ${rest}`, params)).map(toProduct);

const writeProducts = rowWriter(
  `INSERT INTO products (${COLUMNS.join()})`,
  marks(COLUMNS.length),
  `ON CONFLICT (id) DO UPDATE SET ${replacing(COLUMNS.slice(1))}`,
);

const writeStock = rowWriter(
  'UPDATE products SET quantity = column2, costPrice = column3, stockValue = column4 FROM (',
  marks(4),
  ') WHERE id = column1',
);

function findProducts(db: SqlDriver, query: ProductQuery) {
  const { sort, archived, category, lowAt, onlyIds, exceptIds } = query;
  const order = {
    name: `sort_${query.language}, key`,
    quantity: `tracked DESC, quantity, sort_${query.language}, key`,
    entry: 'key',
  }[sort];
  // The name index serves a list by name alone. For any other, a plain scan beats a look-up for each of its entries.
  const byNameIndex = sort === 'name' && lowAt === undefined && !onlyIds;
  const where = allOf(
    archived !== undefined && [byNameIndex ? 'archived = ?' : '+archived = ?', Number(archived)],
    category !== undefined && ['+category = ?', category],
    query.trackedOnly && ['tracked'],
    lowAt !== undefined && [`+${IS_LOW}`, lowAt],
    onlyIds && [`id IN ${LIST}`, list(onlyIds)],
    exceptIds && [`key NOT IN (SELECT key FROM products WHERE id IN ${LIST})`, list(exceptIds)],
    ...holdsWords(query.words),
  );
  const page = `SELECT key FROM products WHERE ${where.sql} ORDER BY ${order} LIMIT ? OFFSET ?`;
  return selectProducts(db, `WHERE key IN (${page}) ORDER BY ${order}`, [
    ...where.params,
    query.limit,
    query.offset,
  ]);
}

export const productTables = (db: SqlDriver): ProductTables => ({
  getProducts: (ids) => selectProducts(db, `WHERE id IN ${LIST}`, [list(ids)]),
  findProducts: (query) => findProducts(db, query),
  productsByCode: (code) =>
    selectProducts(
      db,
      'INDEXED BY products_code WHERE codeKey = ? AND archived = 0 AND code IS NOT NULL ORDER BY key',
      [codeKey(code)],
    ),
  putProducts: (products) =>
    writeProducts(
      db,
      products.map((product) => [
        ...valuesOf(product, FIELDS),
        stockValue(product),
        product.code === null ? null : codeKey(product.code),
        productSearchKey(product),
        ...sortKeysOf(product.name),
      ]),
    ),
  putStock: (stock) =>
    writeStock(
      db,
      stock.map((item) => [item.id, item.quantity, item.costPrice, stockValue(item)]),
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
  categories: () =>
    db.all(
      `SELECT category AS name, count(*) AS count FROM products INDEXED BY products_category
      WHERE archived = 0 AND category IS NOT NULL GROUP BY category`,
      [],
    ),
});
