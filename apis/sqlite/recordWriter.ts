import { balanceDelta } from '@/src/rules/balance';
import { distinct } from '@/src/rules/collections';
import type { SqlDriver } from '@/src/types/platform';
import type { ShopRecord } from '@/src/types/records';
import type { RecordWrites } from '@/src/types/storage';
import { LINE_FIELDS, RECORD_FIELDS } from './recordFields';
import { LIST, keyOf, list, marks, rowWriter, valuesOf } from './sql';

const writeRecords = rowWriter(
  `INSERT INTO records (party, balanceDelta, ${RECORD_FIELDS.join()})`,
  `${keyOf('parties')}, ?, ${marks(RECORD_FIELDS.length)}`,
);
// A parent may be among the rows of the same statement, so it is linked afterwards.
const writeParents = rowWriter(
  'UPDATE records SET parent = (SELECT seq FROM records AS parents WHERE parents.id = column2) FROM (',
  marks(2),
  ') WHERE seq = column1',
);
const writeMovements = rowWriter('INSERT INTO movements', `${keyOf('products')}, ?, ?`);
const writeLines = rowWriter(
  `INSERT INTO lines (record, product, ${LINE_FIELDS.join()})`,
  `?, ${keyOf('products')}, ${marks(LINE_FIELDS.length)}`,
);
const writeLineCosts = rowWriter(
  'UPDATE lines SET unitCost = column3, stockBefore = column4, costBefore = column5 FROM (',
  marks(5),
  ') WHERE record = column1 AND position = column2',
);

const SEQS_OF_IDS = `(SELECT seq FROM records WHERE id IN ${LIST})`;

export function recordWriter(db: SqlDriver): RecordWrites {
  async function insertRecords(records: ShopRecord[]) {
    await writeRecords(
      db,
      records.map((record) => [record.partyId, balanceDelta(record), ...valuesOf(record, RECORD_FIELDS)]),
    );
    await writeParents(
      db,
      records.flatMap(({ seq, parentId }) => (parentId === null ? [] : [[seq, parentId]])),
    );
    await writeMovements(
      db,
      records.flatMap(({ seq, kind, lines }) =>
        distinct(lines.map((line) => line.productId)).map((productId) => [productId, seq, kind]),
      ),
    );
    await writeLines(
      db,
      records.flatMap(({ seq, lines }) =>
        lines.map((line) => [seq, line.productId, ...valuesOf(line, LINE_FIELDS)]),
      ),
    );
  }

  return {
    insertRecords,
    markVoided: (ids, at) =>
      db.run(`UPDATE records SET voidedAt = ?, balanceDelta = 0 WHERE id IN ${LIST}`, [at, list(ids)]),
    putLineCosts: (records) =>
      writeLineCosts(
        db,
        records.flatMap(({ seq, lines }) =>
          lines.map((line) => [seq, line.position, line.unitCost, line.stockBefore, line.costBefore]),
        ),
      ),
    async deleteRecords(ids) {
      const params = [list(ids)];
      const moved = await db.all<{ product: number; record: number }>(
        `DELETE FROM lines WHERE record IN ${SEQS_OF_IDS} RETURNING product, record`,
        params,
      );
      for (const { product, record } of moved) {
        await db.run('DELETE FROM movements WHERE product = ? AND record = ?', [product, record]);
      }
      await db.run(`DELETE FROM records WHERE id IN ${LIST}`, params);
    },
  };
}
