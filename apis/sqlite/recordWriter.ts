import { balanceDelta } from '@/src/rules/balance';
import { lastDueOf } from '@/src/rules/dues';
import { productIdsOf } from '@/src/rules/records';
import { recordSearchKey } from '@/src/rules/text';
import type { SqlDriver } from '@/src/types/platform';
import type { ShopRecord } from '@/src/types/records';
import type { RecordWrites } from '@/src/types/storage';
import { LINE_FIELDS, RECORD_FIELDS } from './recordFields';
import { LIST, forRows, list, updating } from './sql';

const RECORD_COLUMNS = [
  ...RECORD_FIELDS,
  'place',
  'turn',
  'balanceDelta',
  'lastDue',
  'search',
  'recordSeal',
  'markSeal',
] as const;
const LINE_COLUMNS = [...LINE_FIELDS, 'lineSeal', 'costSeal'] as const;

const recordRow = (record: ShopRecord) => ({
  balanceDelta: balanceDelta(record),
  lastDue: lastDueOf(record),
  search: recordSearchKey(record),
  ...record,
  place: record.place === record.seq ? null : record.place,
  turn: record.turn === record.seq ? null : record.turn,
});

const writeRecords = forRows(
  ['partyId', ...RECORD_COLUMNS],
  `INSERT INTO records (party, ${RECORD_COLUMNS.join()})
  SELECT (SELECT key FROM parties WHERE parties.id = partyId), ${RECORD_COLUMNS.join()} FROM given`,
);
// A parent may be among the rows of the same statement, so it is linked afterwards.
const writeParents = forRows(
  ['seq', 'parentId'],
  `UPDATE records SET parent = (SELECT seq FROM records AS parents WHERE parents.id = parentId)
  FROM given WHERE records.seq = given.seq`,
);
const writeMovements = forRows(
  ['productId', 'seq', 'kind'],
  `INSERT INTO movements (product, record, kind)
  SELECT (SELECT key FROM products WHERE id = productId), seq, kind FROM given`,
);
const writeLines = forRows(
  ['seq', 'productId', ...LINE_COLUMNS],
  `INSERT INTO lines (record, product, ${LINE_COLUMNS.join()})
  SELECT seq, (SELECT key FROM products WHERE id = productId), ${LINE_COLUMNS.join()} FROM given`,
);
const writeMarks = updating('records', ['seq'], ['voidedAt', 'replaced', 'turn', 'balanceDelta', 'markSeal']);
const writeKeys = updating('records', ['seq'], ['search']);

export function recordWriter(db: SqlDriver): RecordWrites {
  async function insertRecords(records: ShopRecord[]) {
    await writeRecords(db, records.map(recordRow));
    await writeParents(
      db,
      records.filter((record) => record.parentId !== null),
    );
    await writeMovements(
      db,
      records.flatMap(({ seq, kind, lines }) =>
        productIdsOf({ lines }).map((productId) => ({ productId, seq, kind })),
      ),
    );
    await writeLines(
      db,
      records.flatMap(({ seq, lines }) => lines.map((line) => ({ seq, ...line }))),
    );
  }

  return {
    insertRecords,
    amendRecords: (records) => writeMarks(db, records.map(recordRow)),
    putRecordKeys: (records) => writeKeys(db, records.filter(recordSearchKey).map(recordRow)),
    reserveSeq: (seq) => db.run('UPDATE counters SET reservedSeq = ? WHERE reservedSeq < ?', [seq, seq]),
    async deleteRecords(ids) {
      const params = [list(ids)];
      await db.run(
        'UPDATE counters SET reservedSeq = max(reservedSeq, coalesce((SELECT max(seq) FROM records), 0))',
        [],
      );
      const moved = await db.all<{ product: number; record: number }>(
        `DELETE FROM lines WHERE record IN (SELECT seq FROM records WHERE id IN ${LIST}) RETURNING product, record`,
        params,
      );
      for (const { product, record } of moved) {
        await db.run('DELETE FROM movements WHERE product = ? AND record = ?', [product, record]);
      }
      await db.run(`DELETE FROM records WHERE id IN ${LIST}`, params);
    },
  };
}
