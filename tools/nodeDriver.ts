import Database from 'better-sqlite3';
import { obtain } from '@/src/rules/collections';
import type { SqlDriver } from '@/src/types/platform';

/** The app's SQL driver for Node, on real SQLite. */
export function nodeDriver(path = ':memory:'): SqlDriver {
  const db = new Database(path);
  const statements = new Map<string, Database.Statement>();
  const prepared = (sql: string) => obtain(statements, sql, () => db.prepare(sql));
  return {
    exec: async (sql) => void db.exec(sql),
    run: async (sql, params) => void prepared(sql).run(params),
    all: async <Row>(sql: string, params: unknown[]) => prepared(sql).all(params) as Row[],
    close: async () => void db.close(),
  };
}
