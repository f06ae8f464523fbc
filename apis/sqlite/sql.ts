// Small helpers over the driver. Values are always bound; only the code's own constants are spliced into SQL.
// iOS and better-sqlite3 bind every number as REAL, so no statement does arithmetic on a bound value.
import { idsOf } from '@/src/rules/collections';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { RecordKind } from '@/src/types/records';
import { isSeal, sealOf, type Seal } from './seals';

/** A piece of SQL with the values for its placeholders. */
export type Clause = [sql: string, ...params: SqlValue[]];

/** Joins the conditions that apply. */
export function allOf(...clauses: (Clause | false | undefined)[]): { sql: string; params: SqlValue[] } {
  const applied = clauses.filter((clause) => !!clause);
  return {
    sql: applied.map(([sql]) => sql).join(' AND ') || '1',
    params: applied.flatMap(([, ...params]) => params),
  };
}

/** Follows IN. One bound JSON array, so that a list of any length shares one prepared statement. */
export const LIST = '(SELECT value FROM json_each(?))';
export const list = (values: readonly SqlValue[]): string => JSON.stringify(values);

export const holdsWords = (words: string[] = []): Clause[] => words.map((word) => ['instr(search, ?)', word]);

export const keyOf = (table: 'products' | 'parties'): string => `(SELECT key FROM ${table} WHERE id = ?)`;

/**
 * The indexes by kind leave sales out, and SQLite uses such an index only when it can read that in the condition.
 */
export function kindIn(kinds: readonly RecordKind[], table: 'records' | 'movements'): string {
  const names = kinds.map((kind) => `'${kind}'`).join();
  const among = kinds.length === 1 ? `${table}.kind = ${names}` : `${table}.kind IN (${names})`;
  return kinds.includes('sale') ? among : `${among} AND ${table}.kind <> 'sale'`;
}

/** Without statistics, SQLite would go through all of a product's sales to find its few other records. */
export const movementsOf = (kinds?: readonly RecordKind[]): string =>
  kinds && !kinds.includes('sale') ? 'movements INDEXED BY movements_kind' : 'movements';

export const adding = (columns: readonly string[]): string =>
  columns.map((column) => `${column} = ${column} + excluded.${column}`).join(', ');

/** SQLite has no booleans, and lists and objects are kept as JSON. */
export type Stored<Row> = {
  [Field in keyof Row]: Row[Field] extends boolean
    ? number
    : Row[Field] extends SqlValue
      ? Row[Field]
      : string | null;
};

export const fromJson = <Value>(text: string | null) => (text === null ? null : JSON.parse(text)) as Value;

function stored(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** Enough for a 30-line sale's totals, and well under SQLite's 32,766 parameters. */
const MOST_ROWS = 128;

/**
 * How many of the rows that are left go into the next statement. Each count is a statement to prepare and keep,
 * so a long write uses only powers of two.
 */
const nextCount = (left: number, all: number) =>
  all <= MOST_ROWS ? left : Math.min(MOST_ROWS, 2 ** (31 - Math.clz32(left)));

/** Runs a statement for many rows at once. It reads these fields of theirs as the table `given`; seals are worked out. */
export function forRows<Field extends string>(fields: readonly Field[], statement: string) {
  const marks = `(${fields.map(() => '?').join()})`;
  const texts: string[] = [];
  const readers = fields.map((field): ((row: Record<string, unknown>) => SqlValue) =>
    isSeal(field) ? (row) => sealOf(field, (column) => stored(row[column])) : (row) => stored(row[field]),
  );
  return async (db: SqlDriver, rows: Record<Exclude<Field, Seal>, unknown>[]): Promise<void> => {
    for (let done = 0; done < rows.length;) {
      const chunk = rows.slice(done, (done += nextCount(rows.length - done, rows.length)));
      const params: SqlValue[] = [];
      for (const row of chunk) for (const read of readers) params.push(read(row));
      const text = (texts[chunk.length] ??=
        `WITH given (${fields.join()}) AS (VALUES ${chunk.map(() => marks).join()}) ${statement}`);
      await db.run(text, params);
    }
  };
}

/** Writes these columns of the rows that `key` picks out. */
export const updating = <Field extends string>(
  table: string,
  key: readonly Field[],
  columns: readonly Field[],
) =>
  forRows(
    [...key, ...columns],
    `UPDATE ${table} SET ${columns.map((column) => `${column} = given.${column}`).join()}
     FROM given WHERE ${key.map((column) => `${table}.${column} = given.${column}`).join(' AND ')}`,
  );

/** Adds rows, or writes over those that have their `id`, which is the first column. */
export function upserting<Field extends string>(table: string, columns: readonly ['id', ...Field[]]) {
  const changes = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  return forRows(
    columns,
    `INSERT INTO ${table} (${columns.join()}) SELECT ${columns.join()} FROM given WHERE true
     ON CONFLICT (id) DO UPDATE SET ${changes.join()}`,
  );
}

export const selectIds = async (db: SqlDriver, sql: string, params: SqlValue[] = []) =>
  idsOf(await db.all<{ id: string }>(sql, params));

export async function firstRow<Row>(db: SqlDriver, sql: string, params: SqlValue[] = []): Promise<Row> {
  const [row] = await db.all<Row>(sql, params);
  if (row === undefined) throw new Error(`No row from: ${sql}`);
  return row;
}
