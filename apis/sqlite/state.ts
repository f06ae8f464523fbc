import type { SqlDriver } from '@/src/types/platform';
import type { StateTables } from '@/src/types/storage';
import { firstRow } from './sql';

/** Children before their parents. */
const SHOP_TABLES = [
  'lines',
  'movements',
  'records',
  'open_debts',
  'parties',
  'codes',
  'products',
  'figure_totals',
  'product_totals',
  'party_totals',
  'state',
];

export function stateTables(db: SqlDriver): StateTables {
  const text = async (sql: string, params: (string | number)[]) =>
    (await db.all<{ text: string }>(sql, params))[0]?.text ?? null;

  return {
    getState: (key) => text('SELECT value AS text FROM state WHERE key = ?', [key]),
    putState: (key, value) =>
      value === null
        ? db.run('DELETE FROM state WHERE key = ?', [key])
        : db.run('REPLACE INTO state (key, value) VALUES (?, ?)', [key, value]),
    getChanges: () => firstRow(db, 'SELECT revision, unsavedSince FROM counters'),
    noteChange: (at) =>
      db.run(
        'UPDATE counters SET revision = revision + 1, unsavedSince = min(coalesce(unsavedSince, ?), ?)',
        [at, at],
      ),
    putUnsavedSince: (at) => db.run('UPDATE counters SET unsavedSince = ?', [at]),
    clearShop: () =>
      db.exec(`${SHOP_TABLES.map((table) => `DELETE FROM ${table};`).join('')}
        UPDATE counters SET unsavedSince = NULL, reservedSeq = 0;`),
    putUndoPiece: (copy, position, piece) =>
      db.run('INSERT INTO undo_pieces VALUES (?, ?, ?)', [copy, position, piece]),
    getUndoPiece: (copy, position) =>
      text('SELECT text FROM undo_pieces WHERE copy = ? AND position = ?', [copy, position]),
    keepUndoCopy: (copy) => db.run('DELETE FROM undo_pieces WHERE copy IS NOT ?', [copy]),
    newestUndoCopy: async () =>
      (await firstRow<{ copy: number | null }>(db, 'SELECT max(copy) AS copy FROM undo_pieces')).copy,
  };
}
