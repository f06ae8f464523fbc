import type { SqlDriver } from '@/src/types/platform';
import type { Closing } from '@/src/types/records';
import type { StateTables } from '@/src/types/storage';
import { firstRow, marks, rowWriter, valuesOf } from './sql';

const CLOSING = ['day', 'openingFloat', 'putIn', 'takenOut', 'counted', 'cashChange', 'savedAt'] as const;
const writeClosings = rowWriter(`REPLACE INTO closings (${CLOSING.join()})`, marks(CLOSING.length));

/** Children before their parents. */
const SHOP_TABLES = [
  'lines',
  'movements',
  'records',
  'open_debts',
  'parties',
  'products',
  'hour_totals',
  'product_totals',
  'party_totals',
  'closings',
  'state',
];

export function stateTables(db: SqlDriver): StateTables {
  const text = async (sql: string, params: (string | number)[]) =>
    (await db.all<{ text: string }>(sql, params))[0]?.text ?? null;

  return {
    getState: (key) => text('SELECT value AS text FROM state WHERE key = ?', [key]),
    putState: (key, value) => db.run('REPLACE INTO state VALUES (?, ?)', [key, value]),
    findClosings: (upTo, limit) =>
      db.all<Closing>('SELECT * FROM closings WHERE day <= ? ORDER BY day DESC LIMIT ?', [upTo, limit]),
    putClosings: (closings) =>
      writeClosings(
        db,
        closings.map((closing) => valuesOf(closing, CLOSING)),
      ),
    clearShop: () => db.exec(SHOP_TABLES.map((table) => `DELETE FROM ${table};`).join('')),
    putUndoPiece: (copy, position, piece) =>
      db.run('INSERT INTO undo_pieces VALUES (?, ?, ?)', [copy, position, piece]),
    getUndoPiece: (copy, position) =>
      text('SELECT text FROM undo_pieces WHERE copy = ? AND position = ?', [copy, position]),
    keepUndoCopy: (copy) => db.run('DELETE FROM undo_pieces WHERE copy IS NOT ?', [copy]),
    newestUndoCopy: async () =>
      (await firstRow<{ copy: number | null }>(db, 'SELECT max(copy) AS copy FROM undo_pieces')).copy,
  };
}
