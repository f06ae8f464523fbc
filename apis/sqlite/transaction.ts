import type { SqlDriver } from '@/src/types/platform';

export async function transaction<Result>(db: SqlDriver, job: () => Promise<Result>) {
  await db.run('BEGIN IMMEDIATE', []);
  try {
    const result = await job();
    await db.run('COMMIT', []);
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back by itself, and then refuses to do it again.
    await db.run('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
