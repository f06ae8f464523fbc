import type { SqlDriver } from '@/src/types/platform';
import { sealEveryRow } from './fileCheck';
import { FORMAT_1 } from './migrations/format1';
import { FORMAT_2 } from './migrations/format2';
import { transaction } from './transaction';

/** Migration n takes the file from version n to n + 1. A released migration is never edited. */
export const MIGRATIONS = [FORMAT_1, FORMAT_2];

/**
 * Brings the file from its version to the newest in one transaction, so a failure or a kill leaves it as it was.
 * `finish` does what SQL cannot. A table can be rebuilt only with foreign keys off, so they are checked at the end.
 */
export async function migrate(db: SqlDriver, version: number, finish: () => Promise<void>): Promise<void> {
  await db.exec('PRAGMA foreign_keys = OFF');
  await transaction(db, async () => {
    await db.exec(`${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`);
    // In an older file, this table goes once it has become a safety copy.
    if (version === 0) return db.exec('DROP TABLE undo_pieces');
    await sealEveryRow(db);
    await finish();
    const [broken] = await db.all<{ table: string }>(
      'SELECT "table" FROM pragma_foreign_key_check LIMIT 1',
      [],
    );
    if (broken) throw new Error(`The database is malformed: a row of ${broken.table} refers to nothing`);
  });
  await db.exec('PRAGMA foreign_keys = ON');
}
