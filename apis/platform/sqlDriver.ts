import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/src/types/platform';

const MAX_STATEMENTS = 100;

/** A driver on expo-sqlite that keeps its recently used statements prepared. */
export async function connect(fileName: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  /** By SQL text, least recently used first. */
  const prepared = new Map<string, SQLiteStatement>();

  async function trimTo(size: number): Promise<void> {
    for (const [sql, statement] of prepared) {
      if (prepared.size <= size) return;
      prepared.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function all<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    // Room is made first, so that nothing can fail after a statement has taken effect.
    if (!prepared.has(sql)) await trimTo(MAX_STATEMENTS - 1);
    const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
    prepared.delete(sql);
    try {
      const result = await statement.executeAsync<Row>(params);
      // Reading to the end releases the statement's locks. It makes no native call when there are no rows.
      const rows = await result.getAllAsync();
      prepared.set(sql, statement);
      return rows;
    } catch (error) {
      // Finalizing frees a failed statement and then reports the same failure again, on the web without its cause.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    exec: (sql) => database.execAsync(sql),
    all,
    async run(sql, params) {
      await all(sql, params);
    },
    async close() {
      await trimTo(0);
      await database.closeAsync();
    },
  };
}
