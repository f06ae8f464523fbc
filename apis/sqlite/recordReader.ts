import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { Day, Line, RecordKind, ShopRecord } from '@/src/types/records';
import type { HistoryQuery, RecordQuery, RecordReads, SaleSearch } from '@/src/types/storage';
import { holdsSold } from './productTotals';
import { LINE_FIELDS, RECORD_FIELDS } from './recordFields';
import { LIST, allOf, firstRow, holdsWords, keyOf, kindIn, list, type Clause, type Stored } from './sql';

const RECORD_COLUMNS = `${RECORD_FIELDS.join()}, coalesce(place, seq) AS place, coalesce(turn, seq) AS turn,
  (SELECT id FROM parties WHERE key = records.party) AS partyId,
  (SELECT id FROM records AS parents WHERE parents.seq = records.parent) AS parentId`;

/** Without statistics, SQLite would go through all of a product's sales to find its few other records. */
const movementsOf = (kinds?: readonly RecordKind[]) =>
  kinds && !kinds.includes('sale') ? 'movements INDEXED BY movements_kind' : 'movements';

/** Up to this many matching products or customers, a search follows each one's own index. */
const FEW_MATCHES = 200;
const NO_END = Number.MAX_SAFE_INTEGER;

export function recordReader(db: SqlDriver): RecordReads {
  async function selectHeads(sql: string, params: SqlValue[]): Promise<ShopRecord[]> {
    return (await db.all<Stored<Omit<ShopRecord, 'lines'>>>(sql, params)).map(
      (row) =>
        Object.assign(row as object, {
          fillsCosts: row.fillsCosts === 1,
          replaced: row.replaced === 1,
          lines: [] as Line[],
        }) as ShopRecord,
    );
  }

  async function select(sql: string, params: SqlValue[], productId?: string): Promise<ShopRecord[]> {
    const records = new Map((await selectHeads(sql, params)).map((record) => [record.seq, record]));
    if (records.size === 0) return [];
    const where = allOf(
      [`record IN ${LIST}`, list([...records.keys()])],
      productId !== undefined && [`product = ${keyOf('products')}`, productId],
    );
    const lines = await db.all<Stored<Line> & { record: number }>(
      `SELECT record, ${LINE_FIELDS.join()}, (SELECT id FROM products WHERE key = product) AS productId
      FROM lines WHERE ${where.sql} ORDER BY record, position`,
      where.params,
    );
    for (const { record, ...line } of lines) {
      records
        .get(record)
        ?.lines.push(Object.assign(line, { tracked: line.tracked === 1, baseline: line.baseline === 1 }));
    }
    return [...records.values()];
  }

  function findRecords(query: RecordQuery) {
    const { kinds, range, partyId, before, afterSeq, limit } = query;
    const to = before && (!range || before.day < range.to) ? before.day : range?.to;
    const where = allOf(
      partyId !== undefined && [`party = ${keyOf('parties')}`, partyId],
      // A party's own index is the narrower.
      kinds &&
        (partyId === undefined || kinds.join() === 'opening'
          ? [kindIn(kinds, 'records')]
          : [`+kind IN ${LIST}`, list(kinds)]),
      afterSeq !== undefined && ['+seq > ?', afterSeq],
      query.standingOnly && ['voidedAt IS NULL'],
      query.hour !== undefined && ['hour = ?', query.hour],
      query.withoutParty && ['party IS NULL'],
      range && query.sold !== undefined && holdsSold(query.sold, range),
      range && ['day >= ?', range.from],
      to !== undefined && ['day <= ?', to],
      before && ['(+day < ? OR +seq < ?)', before.day, before.seq],
    );
    return (query.headsOnly ? selectHeads : select)(
      `SELECT ${RECORD_COLUMNS} FROM records WHERE ${where.sql} ORDER BY day DESC, seq DESC LIMIT ?`,
      [...where.params, limit],
    );
  }

  function productHistory(productId: string, { kinds, before, after, onlySeqs, limit }: HistoryQuery) {
    const direction = after === undefined ? 'DESC' : 'ASC';
    const where = allOf(
      [`product = ${keyOf('products')}`, productId],
      ['record > ? AND record < ?', after ?? 0, before ?? NO_END],
      kinds && [kindIn(kinds, 'movements')],
      onlySeqs && [`record IN ${LIST}`, list(onlySeqs)],
    );
    const page = `SELECT record FROM ${movementsOf(kinds)} WHERE ${where.sql} ORDER BY record ${direction} LIMIT ?`;
    return select(
      `SELECT ${RECORD_COLUMNS} FROM records WHERE seq IN (${page}) ORDER BY seq ${direction}`,
      [...where.params, limit],
      productId,
    );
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
    return select(`SELECT ${RECORD_COLUMNS} FROM records WHERE seq IN (${found}) ORDER BY seq DESC LIMIT ?`, [
      ...sources.flatMap(([, ...params]) => params),
      limit,
    ]);
  }

  /** For each product, a column of its latest standing record of a kind. */
  const latest = (kind: 'sale' | 'purchase', column: string, alias: string) =>
    `SELECT * FROM (SELECT id AS productId, (
      SELECT ${column} FROM ${movementsOf([kind])}
      CROSS JOIN records ON seq = record
      WHERE product = products.key AND ${kindIn([kind], 'movements')} AND voidedAt IS NULL ORDER BY record DESC LIMIT 1
    ) AS ${alias} FROM products WHERE id IN ${LIST}) WHERE ${alias} IS NOT NULL`;

  return {
    lastNumbers: () =>
      firstRow(
        db,
        `SELECT max(coalesce((SELECT max(seq) FROM records), 0), reservedSeq) AS seq,
          coalesce((SELECT max(number) FROM records WHERE number IS NOT NULL), 0) AS saleNumber
        FROM counters`,
      ),
    getRecords: (ids) => select(`SELECT ${RECORD_COLUMNS} FROM records WHERE id IN ${LIST}`, [list(ids)]),
    hasRecord: async (id) => (await db.all('SELECT 1 FROM records WHERE id = ?', [id])).length > 0,
    childRecords: (parentId) =>
      select(
        `SELECT ${RECORD_COLUMNS} FROM records WHERE parent = (SELECT seq FROM records WHERE id = ?) ORDER BY seq`,
        [parentId],
      ),
    recordsAfter: (seq, limit, mostLines = NO_END) =>
      select(
        `SELECT ${RECORD_COLUMNS} FROM records WHERE seq > ? AND seq <= coalesce(
          (SELECT record FROM lines WHERE record > ? ORDER BY record LIMIT 1 OFFSET ?), ${NO_END}
        ) ORDER BY seq LIMIT ?`,
        [seq, mostLines < NO_END ? seq : NO_END, mostLines, limit],
      ),
    findRecords,
    searchSales,
    productHistory,
    async productsWith(kinds, ids) {
      const rows = await db.all<{ id: string }>(
        `SELECT id FROM products WHERE id IN ${LIST} AND EXISTS (
          SELECT 1 FROM ${movementsOf(kinds)} CROSS JOIN records ON seq = record
          WHERE product = key AND ${kindIn(kinds, 'movements')} AND voidedAt IS NULL
        )`,
        [list(ids)],
      );
      return rows.map(({ id }) => id);
    },
    async lastCounts(ids) {
      const rows = await db.all<{ productId: string; day: Day; turn: number; baseline: number }>(
        `SELECT products.id AS productId, day, coalesce(turn, seq) AS turn, baseline
        FROM products CROSS JOIN records ON seq = (
          SELECT record FROM ${movementsOf(['adjust'])} CROSS JOIN records ON seq = record
          WHERE product = key AND ${kindIn(['adjust'], 'movements')} AND reason = 'count' AND parent IS NULL
            AND voidedAt IS NULL
          ORDER BY record DESC LIMIT 1
        ) CROSS JOIN lines ON record = seq AND product = key WHERE products.id IN ${LIST} ORDER BY key`,
        [list(ids)],
      );
      return rows.map((row) => ({ ...row, baseline: row.baseline === 1 }));
    },
    lastSuppliers: (ids) =>
      db.all(latest('purchase', '(SELECT id FROM parties WHERE key = party)', 'partyId'), [list(ids)]),
    lastSoldDays: (ids) => db.all(latest('sale', 'day', 'day'), [list(ids)]),
  };
}
