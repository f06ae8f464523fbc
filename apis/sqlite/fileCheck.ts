import { distinct, groupBy } from '@/src/rules/collections';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import { SEALS, sealOf, type Seal } from './seals';
import { firstRow, updating } from './sql';

type Row = Record<string, SqlValue>;

const BATCH = 1024;

/** Each sealed table, with all the columns that its seals need. */
const SEALED = [...groupBy(Object.keys(SEALS) as Seal[], (seal) => SEALS[seal].table)].map(
  ([table, seals]) => ({
    table,
    seals,
    key: distinct(seals.flatMap((seal) => SEALS[seal].key)),
    columns: seals.flatMap((seal) => [seal, ...SEALS[seal].columns]),
  }),
);

async function walkRows(
  db: SqlDriver,
  { table, key, columns }: (typeof SEALED)[number],
  visit: (rows: Row[]) => Promise<unknown>,
) {
  const sql = `SELECT ${[...key, ...columns].join()} FROM ${table}
    WHERE (${key.join()}) > (${key.map(() => '?').join()}) ORDER BY ${key.join()} LIMIT ${BATCH}`;
  for (let last: Row | undefined = {}; last;) {
    const after: Row = last;
    const rows: Row[] = await db.all(
      sql,
      key.map((column) => after[column] ?? -1),
    );
    await visit(rows);
    last = rows[BATCH - 1];
  }
}

/** For the rows that a migration leaves. */
export async function sealEveryRow(db: SqlDriver): Promise<void> {
  for (const sealed of SEALED) {
    const write = updating(sealed.table, sealed.key, sealed.seals);
    await walkRows(db, sealed, (rows) => write(db, rows));
  }
}

/** A misspelt table in the schema passes SQLite's own check, and then fails every write. */
const DANGLING_KEYS = `SELECT 1 FROM sqlite_schema, pragma_foreign_key_list(name) AS reference
  WHERE reference."table" NOT IN (SELECT name FROM sqlite_schema)`;

export const arePagesSound = async (db: SqlDriver): Promise<boolean> =>
  (await firstRow<{ integrity_check: string }>(db, 'PRAGMA integrity_check(1)')).integrity_check === 'ok' &&
  (await db.all(DANGLING_KEYS, [])).length === 0;

export async function areRowsSound(db: SqlDriver): Promise<boolean> {
  let sound = true;
  for (const sealed of SEALED) {
    const fits = (row: Row) =>
      sealed.seals.every((seal) => row[seal] === sealOf(seal, (column) => row[column]));
    await walkRows(db, sealed, async (rows) => (sound &&= rows.every(fits)));
  }
  return sound;
}
