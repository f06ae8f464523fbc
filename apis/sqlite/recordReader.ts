import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { Line, RecordKind, ShopRecord } from '@/src/types/records';
import type { HistoryQuery, RecordQuery, RecordReads, SaleSearch } from '@/src/types/storage';
import { LINE_FIELDS, RECORD_FIELDS } from './recordFields';
import { LIST, allOf, firstRow, holdsWords, keyOf, list, type Clause, type Stored } from './sql';

const SELECT_RECORDS = `SELECT ${RECORD_FIELDS.join()},
  (SELECT id FROM parties WHERE key = records.party) AS partyId,
  (SELECT id FROM records AS parents WHERE parents.seq = records.parent) AS parentId
  FROM records`;

const SELECT_LINES = `SELECT record, ${LINE_FIELDS.join()},
  (SELECT id FROM products WHERE key = product) AS productId
  FROM lines WHERE record IN ${LIST}`;

/** Spelled out, because SQLite uses a partial index only when it can read the condition. */
const kindIn = (kinds: readonly RecordKind[]): Clause => [
  kinds.length === 1 ? `kind = '${kinds[0]}'` : `kind IN (${kinds.map((kind) => `'${kind}'`).join()})`,
];

/** Up to this many matching products or customers, a search follows each one's own index. */
const FEW_MATCHES = 200;
const NO_END = Number.MAX_SAFE_INTEGER;

export function recordReader(db: SqlDriver): RecordReads {
  async function select(rest: string, params: SqlValue[], productId?: string): Promise<ShopRecord[]> {
    const rows = await db.all<Omit<ShopRecord, 'lines'>>(`${SELECT_RECORDS} ${rest}`, params);
    if (rows.length === 0) return [];
    const records = new Map(rows.map((row) => [row.seq, Object.assign(row, { lines: [] as Line[] })]));
    const only = allOf(productId !== undefined && [`product = ${keyOf('products')}`, productId]);
    const lines = await db.all<Stored<Line> & { record: number }>(
      `${SELECT_LINES} AND ${only.sql} ORDER BY record, position`,
      [list([...records.keys()]), ...only.params],
    );
    for (const { record, ...line } of lines) {
      records.get(record)?.lines.push(Object.assign(line, { tracked: line.tracked === 1 }));
    }
    return [...records.values()];
  }

  function findRecords({ kinds, range, partyId, before, limit }: RecordQuery) {
    const to = before && (!range || before.day < range.to) ? before.day : range?.to;
    const where = allOf(
      partyId !== undefined && [`party = ${keyOf('parties')}`, partyId],
      kinds && kindIn(kinds),
      kinds && partyId === undefined && !kinds.includes('sale') && [`kind <> 'sale'`],
      range && ['day >= ?', range.from],
      to !== undefined && ['day <= ?', to],
      before && ['(+day < ? OR +seq < ?)', before.day, before.seq],
    );
    return select(`WHERE ${where.sql} ORDER BY day DESC, seq DESC LIMIT ?`, [...where.params, limit]);
  }

  function productHistory(productId: string, { kinds, before, after, limit }: HistoryQuery) {
    const direction = after === undefined ? 'DESC' : 'ASC';
    const where = allOf(
      [`product = ${keyOf('products')}`, productId],
      ['record > ? AND record < ?', after ?? 0, before ?? NO_END],
      kinds && kindIn(kinds),
    );
    const index = kinds?.join() === 'purchase' ? 'INDEXED BY movements_purchase' : '';
    const page = `SELECT record FROM movements ${index} WHERE ${where.sql} ORDER BY record ${direction} LIMIT ?`;
    return select(`WHERE seq IN (${page}) ORDER BY seq ${direction}`, [...where.params, limit], productId);
  }

  async function searchSales({ words, number, before = NO_END, limit }: SaleSearch) {
    const holds = allOf(...holdsWords(words));
    const matches = async (table: string, condition: string) => {
      const sql = `SELECT key FROM ${table} WHERE ${condition} AND ${holds.sql} LIMIT ${FEW_MATCHES + 1}`;
      return (await db.all<{ key: number }>(sql, holds.params)).map((row) => row.key);
    };
    const products = await matches('products', '1');
    const customers = await matches('parties', `+type = 'customer'`);
    const newest = (condition: string) =>
      `SELECT seq FROM records WHERE +kind = 'sale' AND seq < ? AND ${condition} ORDER BY seq DESC LIMIT ?`;

    // Words that match many names match many sales, so reading back from the newest sale soon fills a page.
    const sources: Clause[] = [
      [newest('number = ?'), before, number, limit],
      customers.length > FEW_MATCHES
        ? [newest(`+party IN (SELECT key FROM parties WHERE ${holds.sql})`), before, ...holds.params, limit]
        : [
            `SELECT seq FROM records INDEXED BY records_customer
            WHERE kind = 'sale' AND party IS NOT NULL AND party IN ${LIST} AND seq < ? ORDER BY seq DESC LIMIT ?`,
            list(customers),
            before,
            limit,
          ],
      products.length > FEW_MATCHES
        ? [
            newest(`EXISTS (SELECT 1 FROM lines CROSS JOIN products ON key = product
              WHERE record = seq AND ${holds.sql})`),
            before,
            ...holds.params,
            limit,
          ]
        : [
            `SELECT DISTINCT record FROM json_each(?) CROSS JOIN movements ON product = value AND record IN (
              SELECT record FROM movements WHERE product = value AND record < ? AND kind = 'sale'
              ORDER BY record DESC LIMIT ?
            ) ORDER BY record DESC LIMIT ?`,
            list(products),
            before,
            limit,
            limit,
          ],
    ];
    const found = sources.map(([sql]) => `SELECT * FROM (${sql})`).join(' UNION ');
    return select(`WHERE seq IN (${found}) ORDER BY seq DESC LIMIT ?`, [
      ...sources.flatMap(([, ...params]) => params),
      limit,
    ]);
  }

  /** For each product, a column of its latest standing record of a kind. */
  const latest = (kind: 'sale' | 'purchase', column: string, alias: string) =>
    `SELECT * FROM (SELECT id AS productId, (
      SELECT ${column} FROM movements ${kind === 'purchase' ? 'INDEXED BY movements_purchase' : ''}
      CROSS JOIN records ON seq = record
      WHERE product = products.key AND movements.kind = '${kind}' AND voidedAt IS NULL ORDER BY record DESC LIMIT 1
    ) AS ${alias} FROM products WHERE id IN ${LIST}) WHERE ${alias} IS NOT NULL`;

  return {
    lastNumbers: () =>
      firstRow(
        db,
        `SELECT coalesce((SELECT max(seq) FROM records), 0) AS seq,
          coalesce((SELECT max(number) FROM records WHERE number IS NOT NULL), 0) AS saleNumber`,
      ),
    getRecords: (ids) => select(`WHERE id IN ${LIST}`, [list(ids)]),
    hasRecord: async (id) => (await db.all('SELECT 1 FROM records WHERE id = ?', [id])).length > 0,
    childRecords: (parentId) =>
      select('WHERE parent = (SELECT seq FROM records WHERE id = ?) ORDER BY seq', [parentId]),
    recordsAfter: (seq, limit) => select('WHERE seq > ? ORDER BY seq LIMIT ?', [seq, limit]),
    findRecords,
    searchSales,
    productHistory,
    lastSuppliers: (ids) =>
      db.all(latest('purchase', '(SELECT id FROM parties WHERE key = party)', 'partyId'), [list(ids)]),
    lastSoldDays: (ids) => db.all(latest('sale', 'day', 'day'), [list(ids)]),
  };
}
