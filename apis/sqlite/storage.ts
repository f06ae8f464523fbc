import { createQueue } from '@/src/rules/queue';
import { Refusal, ensure } from '@/src/rules/refusal';
import type { SqlDriver } from '@/src/types/platform';
import type { Job, Storage, Tables } from '@/src/types/storage';
import { costTables } from './costs';
import { MIGRATIONS, migrate } from './migrate';
import { partyTables } from './parties';
import { pickingTables } from './picking';
import { productTables } from './products';
import { recordReader } from './recordReader';
import { recordWriter } from './recordWriter';
import { firstRow } from './sql';
import { stateTables } from './state';
import { tallyWriter } from './tallyWriter';
import { totalReader } from './totalReader';
import { transaction } from './transaction';

/** Neither driver sets any of these. With them, a commit that has returned survives a power cut. */
export const DURABLE_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA journal_size_limit = 8388608;`;

/** 16 MB of cache holds a large catalogue and a year's totals. Both phones keep temporary tables in memory anyway. */
const MEMORY_SETTINGS = 'PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY;';

/** A sale changes a row or two on some twenty pages, so half the usual size halves what it writes. It must come first. */
const SMALL_PAGES = 'PRAGMA page_size = 2048;';

/** SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB. The drivers pass on no codes. */
const DAMAGE = /malformed|not a database/i;

export function nameFailure(error: unknown): never {
  throw DAMAGE.test(String(error)) && !(error instanceof Refusal) ? new Refusal('damagedDatabase') : error;
}

/** Does the part of an upgrade that needs the app's rules. */
export type Upgrade = (tables: Tables, fromVersion: number) => Promise<void>;

export const tablesOn = (db: SqlDriver): Tables => ({
  ...stateTables(db),
  ...productTables(db),
  ...pickingTables(db),
  ...partyTables(db),
  ...recordReader(db),
  ...recordWriter(db),
  ...costTables(db),
  ...totalReader(db),
  ...tallyWriter(db),
});

/** Takes the connection over, and closes it if the file cannot be used. */
export async function openSqliteStorage(
  db: SqlDriver,
  upgrade: Upgrade,
  beforeUpgrade?: () => Promise<void>,
): Promise<Storage> {
  const tables = tablesOn(db);
  try {
    const { user_version: version } = await firstRow<{ user_version: number }>(db, 'PRAGMA user_version');
    ensure(version <= MIGRATIONS.length, 'newerDatabase');
    if (version > 0 && version < MIGRATIONS.length) await beforeUpgrade?.();
    await db.exec(SMALL_PAGES + DURABLE_SETTINGS + MEMORY_SETTINGS);
    if (version < MIGRATIONS.length) await migrate(db, version, () => upgrade(tables, version));
  } catch (error) {
    await db.close();
    nameFailure(error);
  }

  // Reads queue too: on one connection they would otherwise see half of a write.
  const enqueue = createQueue();
  const read = <Result>(job: Job<Result>) => enqueue(() => job(tables)).catch(nameFailure);
  return {
    read,
    write: (job) => read(() => transaction(db, () => job(tables))),
    snapshot: read,
    close: () => enqueue(() => db.close()),
  };
}
