import type { SqlDriver } from '@/src/types/platform';
import type { StateTables } from '@/src/types/storage';
import { arePagesSound, areRowsSound } from './fileCheck';
import { firstRow, forRows } from './sql';

const writeState = forRows(
  ['key', 'value', 'stateSeal'],
  'REPLACE INTO state (key, value, stateSeal) SELECT key, value, stateSeal FROM given',
);

export function stateTables(db: SqlDriver): StateTables {
  return {
    getState: async (key) =>
      (await db.all<{ value: string }>('SELECT value FROM state WHERE key = ?', [key]))[0]?.value ?? null,
    putState: (key, value) =>
      value === null ? db.run('DELETE FROM state WHERE key = ?', [key]) : writeState(db, [{ key, value }]),
    getChanges: () => firstRow(db, 'SELECT revision, unsavedSince FROM counters'),
    noteChange: (at) =>
      db.run(
        'UPDATE counters SET revision = revision + 1, unsavedSince = min(coalesce(unsavedSince, ?), ?)',
        [at, at],
      ),
    putUnsavedSince: (at) => db.run('UPDATE counters SET unsavedSince = ?', [at]),
    everyState: () => db.all('SELECT key, value FROM state ORDER BY key', []),
    arePagesSound: () => arePagesSound(db),
    areRowsSound: () => areRowsSound(db),
  };
}
