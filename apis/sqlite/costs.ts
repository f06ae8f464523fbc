import { obtain } from '@/src/rules/collections';
import { TURNS } from '@/src/rules/records';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { CostLine, CostStep, CostTables } from '@/src/types/storage';
import { LIST, keyOf, list, selectIds, updating, type Stored } from './sql';

/** As the index `lines_uncosted` has it. */
const WAS_UNCOSTED = 'lines.product IS NOT NULL AND (unitCost IS NULL OR filledAt IS NOT NULL)';

const STEP_COLUMNS = `seq, coalesce(place, seq) AS place, records.kind, reason, voidedAt, replaced, fillsCosts,
  (SELECT coalesce(place, seq) FROM records AS parents WHERE parents.seq = records.parent) AS parentPlace,
  position, qty, tracked, unitCost, costBefore, filledAt`;

const writeCosts = updating(
  'lines',
  ['record', 'position'],
  ['unitCost', 'costBefore', 'filledAt', 'costSeal'],
);

export function costTables(db: SqlDriver): CostTables {
  async function steps(sql: string, params: SqlValue[]): Promise<CostStep[]> {
    const found = new Map<number, CostStep>();
    for (const row of await db.all<Stored<Omit<CostStep, 'lines'> & CostLine>>(sql, params)) {
      const {
        seq,
        place,
        kind,
        reason,
        voidedAt,
        parentPlace,
        position,
        qty,
        unitCost,
        costBefore,
        filledAt,
      } = row;
      const [replaced, fillsCosts] = [row.replaced === 1, row.fillsCosts === 1];
      const step = { seq, place, kind, reason, voidedAt, parentPlace, replaced, fillsCosts, lines: [] };
      const line = { position, qty, unitCost, costBefore, filledAt, tracked: row.tracked === 1 };
      obtain(found, seq, () => step).lines.push(line);
    }
    return [...found.values()];
  }

  const uncosted = (filled: string) => `SELECT ${STEP_COLUMNS}
    FROM lines INDEXED BY lines_uncosted CROSS JOIN records ON seq = record
    WHERE ${WAS_UNCOSTED} AND product = ${keyOf('products')} AND coalesce(place, seq) < ? AND ${filled}`;

  return {
    // No record's place is after its own seq.
    costSteps: (productId, from) =>
      steps(
        `SELECT ${STEP_COLUMNS} FROM movements CROSS JOIN records ON seq = movements.record
        CROSS JOIN lines ON lines.record = seq AND lines.product = movements.product
        WHERE movements.product = ${keyOf('products')} AND movements.record >= ? AND coalesce(place, seq) >= ?
        ORDER BY movements.record, position`,
        [productId, from, from],
      ),
    uncostedSteps: (productId, at) =>
      steps(`${uncosted('filledAt IS NULL')} UNION ALL ${uncosted('filledAt >= ?')} ORDER BY seq, position`, [
        productId,
        at,
        productId,
        at,
        at,
      ]),
    uncostedProducts: (kinds, productIds) =>
      selectIds(
        db,
        `SELECT id FROM products WHERE id IN ${LIST} AND EXISTS (
          SELECT 1 FROM lines INDEXED BY lines_uncosted CROSS JOIN records ON seq = record
          WHERE ${WAS_UNCOSTED} AND product = key AND filledAt IS NULL AND kind IN ${LIST}
        )`,
        [list(productIds), list(kinds)],
      ),
    async lastPlaceBefore(productId, day, dayStart) {
      const [row] = await db.all<{ seq: number }>(
        `SELECT seq FROM movements CROSS JOIN records ON seq = record
        WHERE product = ${keyOf('products')} AND place IS NULL AND iif(turn = ${TURNS.backDated}, createdAt < ?, day < ?)
        ORDER BY record DESC LIMIT 1`,
        [productId, dayStart, day],
      );
      return row?.seq ?? 0;
    },
    putLineCosts: (changed) =>
      writeCosts(
        db,
        changed.flatMap(({ seq, lines }) => lines.map((line) => ({ ...line, record: seq }))),
      ),
  };
}
