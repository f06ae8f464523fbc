import { LIMITS } from '@/src/rules/limits';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { HistoryQuery, RecordQuery } from '@/src/types/queries';
import type { Day, Line, ShopRecord } from '@/src/types/records';
import type { RecordReads } from '@/src/types/storage';
import { holdsSold } from './productTotals';
import { LINE_FIELDS, RECORD_FIELDS } from './recordFields';
import { matchingRecords } from './recordSearch';
import { LIST, allOf, firstRow, keyOf, kindIn, list, movementsOf, selectIds, type Stored } from './sql';

const RECORD_COLUMNS = `${RECORD_FIELDS.join()}, coalesce(place, seq) AS place, coalesce(turn, seq) AS turn,
  (SELECT id FROM parties WHERE key = records.party) AS partyId,
  (SELECT id FROM records AS parents WHERE parents.seq = records.parent) AS parentId`;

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
    async searchRecords(search) {
      const [found, ...params] = await matchingRecords(db, search);
      return select(
        `SELECT ${RECORD_COLUMNS} FROM records WHERE seq IN (${found}) ORDER BY seq DESC LIMIT ?`,
        [...params, search.limit],
      );
    },
    productHistory,
    productsWith: (kinds, ids) =>
      selectIds(
        db,
        `SELECT id FROM products WHERE id IN ${LIST} AND EXISTS (
          SELECT 1 FROM ${movementsOf(kinds)} CROSS JOIN records ON seq = record
          WHERE product = key AND ${kindIn(kinds, 'movements')} AND voidedAt IS NULL
        )`,
        [list(ids)],
      ),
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
    lastBought: (ids, partyId = null) =>
      db.all(
        `SELECT productId, partyId, packSize, unitPrice, unitCost FROM (
          SELECT products.id AS productId, (SELECT id FROM parties WHERE key = party) AS partyId,
            packSize, unitPrice, unitCost, max(lines.total * ${LIMITS.lines} - position)
          FROM products CROSS JOIN records ON seq = (
            SELECT record FROM ${movementsOf(['purchase'])} CROSS JOIN records ON seq = record
            WHERE product = products.key AND ${kindIn(['purchase'], 'movements')} AND voidedAt IS NULL
              AND (? IS NULL OR party = ${keyOf('parties')})
            ORDER BY record DESC LIMIT 1
          ) CROSS JOIN lines ON record = seq AND product = products.key
          WHERE products.id IN ${LIST} GROUP BY products.id
        )`,
        [partyId, partyId, list(ids)],
      ),
    lastSoldDays: (ids) =>
      db.all(
        `SELECT * FROM (SELECT id AS productId, (
          SELECT day FROM movements CROSS JOIN records ON seq = record
          WHERE product = products.key AND movements.kind = 'sale' AND voidedAt IS NULL ORDER BY record DESC LIMIT 1
        ) AS day FROM products WHERE id IN ${LIST}) WHERE day IS NOT NULL`,
        [list(ids)],
      ),
  };
}
