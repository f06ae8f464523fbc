// Whole database files: opening, viewing, filling, copying and moving them.
import { ensure } from '@/src/rules/refusal';
import type { DatabaseFolder, SqlDriver } from '@/src/types/platform';
import type { Progress } from '@/src/types/reports';
import type { Databases } from '@/src/types/safety';
import type { Tables } from '@/src/types/storage';
import { MIGRATIONS } from './migrate';
import { firstRow } from './sql';
import { nameFailure, openSqliteStorage, tablesOn } from './storage';

type UpgradeShop = (tables: Tables, fromVersion: number, progress?: Progress) => Promise<void>;

/** The database itself comes last, so that work which was cut short can be done again. */
const PARTS = ['-wal', '-shm', '-journal', ''];

/** A copy is flushed to the disk as its source's connection says. */
const VISITOR_SETTINGS = `PRAGMA busy_timeout = 5000; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON;
  PRAGMA cache_size = -8000; PRAGMA temp_store = MEMORY;`;

/** The one commit still flushes the file to the disk. */
const FILLING_SETTINGS = 'PRAGMA journal_mode = MEMORY; PRAGMA foreign_keys = OFF;';

/** What SQLite says when the damage is in the text of the schema. */
const DAMAGED_SCHEMA =
  /no such (table|column|index|collation)|unknown function|no query solution|unsupported file format/;

async function embeddedPiece(db: SqlDriver, position: number) {
  if ((await db.all(`SELECT 1 FROM sqlite_schema WHERE name = 'undo_pieces'`, [])).length === 0) return null;
  const [piece] = await db.all<{ text: string }>(
    'SELECT text FROM undo_pieces WHERE copy = (SELECT max(copy) FROM undo_pieces) AND position = ?',
    [position],
  );
  return piece?.text ?? null;
}

export function sqliteDatabases({ connect, ...folder }: DatabaseFolder, upgrade: UpgradeShop): Databases {
  async function visit<Result>(name: string, job: (db: SqlDriver) => Promise<Result>) {
    const db = await connect(name);
    return db
      .exec(VISITOR_SETTINGS)
      .then(() => job(db))
      .catch((error: unknown) => {
        ensure(!DAMAGED_SCHEMA.test(String(error)), 'damagedDatabase');
        return nameFailure(error);
      })
      .finally(db.close);
  }

  async function partsOf(name: string) {
    const present = await folder.list();
    return PARTS.filter((part) => present.includes(name + part));
  }

  return {
    ...folder,
    async rename(from, to) {
      for (const part of await partsOf(from)) await folder.rename(from + part, to + part);
    },
    async remove(name) {
      for (const part of await partsOf(name)) await folder.remove(name + part);
    },
    async open(name, { before, progress } = {}) {
      const db = await connect(name);
      const storage = await openSqliteStorage(db, (tables, from) => upgrade(tables, from, progress), before);
      return {
        ...storage,
        checkpoint: () => storage.read(() => db.exec('PRAGMA wal_checkpoint(TRUNCATE)')),
        embeddedBackup: {
          piece: (position) => storage.read(() => embeddedPiece(db, position)),
          drop: () => storage.read(() => db.exec('DROP TABLE IF EXISTS undo_pieces')),
        },
      };
    },
    view: (name, job, signal) =>
      visit(name, async (db) => {
        await db.exec('PRAGMA query_only = ON; BEGIN;');
        const all: SqlDriver['all'] = async (sql, params) => {
          signal?.throwIfAborted();
          return db.all(sql, params);
        };
        return job(tablesOn({ ...db, all }));
      }),
    async fill(name, job) {
      const db = await connect(name);
      const storage = await openSqliteStorage(db, upgrade);
      return db
        .exec(FILLING_SETTINGS)
        .then(() => storage.write(job))
        .finally(storage.close);
    },
    copy: (from, to) => visit(from, async (db) => db.run('VACUUM INTO ?', [await folder.create(to)])),
    measure: (name) =>
      visit(name, async (db) => {
        const { bytes, format } = await firstRow<{ bytes: number; format: number }>(
          db,
          `SELECT (page_count - freelist_count) * page_size AS bytes, user_version AS format
          FROM pragma_page_count, pragma_freelist_count, pragma_page_size, pragma_user_version`,
        );
        return { bytes, currentFormat: format === MIGRATIONS.length };
      }),
  };
}
