// Small helpers over the driver. Values are always bound; only the code's own constants are spliced into SQL.
// iOS and better-sqlite3 bind every number as REAL, so no statement does arithmetic on a bound value.
import { sortKey } from '@/src/rules/text';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import { LANGUAGES } from '@/src/types/records';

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
export const list = (values: SqlValue[]): string => JSON.stringify(values);

export const holdsWords = (words: string[] = []): Clause[] => words.map((word) => ['instr(search, ?)', word]);

export const keyOf = (table: 'products' | 'parties'): string => `(SELECT key FROM ${table} WHERE id = ?)`;

export const marks = (count: number): string => Array<string>(count).fill('?').join(', ');

export const replacing = (columns: readonly string[]): string =>
  columns.map((column) => `${column} = excluded.${column}`).join(', ');

export const adding = (columns: readonly string[]): string =>
  columns.map((column) => `${column} = ${column} + excluded.${column}`).join(', ');

/** SQLite has no booleans. */
export type Stored<Row> = { [Field in keyof Row]: Row[Field] extends boolean ? number : Row[Field] };

export const valuesOf = <Row>(row: Row, fields: readonly (keyof Row)[]): SqlValue[] =>
  fields.map((field) => {
    const value = row[field] as SqlValue | boolean;
    return typeof value === 'boolean' ? Number(value) : value;
  });

/** Enough for a 30-line sale's totals, and well under SQLite's 32,766 parameters. */
const MOST_ROWS = 128;

/**
 * How many of the rows that are left go into the next statement. Each count is a statement to prepare and keep,
 * so a long write uses only powers of two.
 */
const nextCount = (left: number, all: number) =>
  all <= MOST_ROWS ? left : Math.min(MOST_ROWS, 2 ** (31 - Math.clz32(left)));

/** Builds a statement that writes many rows at once: `before VALUES (row), (row)… after`. */
export function rowWriter(before: string, row: string, after = '') {
  const texts: string[] = [];
  return async (db: SqlDriver, rows: SqlValue[][]): Promise<void> => {
    for (let done = 0; done < rows.length;) {
      const chunk = rows.slice(done, (done += nextCount(rows.length - done, rows.length)));
      const text = (texts[chunk.length] ??=
        `${before} VALUES ${chunk.map(() => `(${row})`).join(', ')} ${after}`);
      await db.run(text, ([] as SqlValue[]).concat(...chunk));
    }
  };
}

export async function firstRow<Row>(db: SqlDriver, sql: string, params: SqlValue[] = []): Promise<Row> {
  const [row] = await db.all<Row>(sql, params);
  if (row === undefined) throw new Error(`No row from: ${sql}`);
  return row;
}

export const SORT_COLUMNS = LANGUAGES.map((language) => `sort_${language}`);
export const sortKeysOf = (name: string): string[] => LANGUAGES.map((language) => sortKey(name, language));
