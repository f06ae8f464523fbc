import { openAsBlob } from 'node:fs';
import { readdir, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import Database from 'better-sqlite3';
import { obtain } from '@/src/rules/collections';
import type { ByteSource, DatabaseFolder, SqlDriver } from '@/src/types/platform';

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

/** The app's folder of databases for Node. */
export function nodeFolder(folder: string): DatabaseFolder {
  const pathOf = (name: string) => join(folder, name);
  return {
    list: () => readdir(folder),
    connect: async (name) => nodeDriver(pathOf(name)),
    create: (name) => writeFile(pathOf(name), '', { flag: 'wx' }).then(() => pathOf(name)),
    rename: (from, to) => rename(pathOf(from), pathOf(to)),
    remove: (name) => rm(pathOf(name)),
    freeBytes: () => statfs(folder).then(({ bavail, bsize }) => bavail * bsize),
    mostFiles: Infinity,
    sideBySide: true,
  };
}

/** A file as the picker hands it over. */
export async function nodeFile(path: string): Promise<ByteSource> {
  const blob = await openAsBlob(path);
  const read = async (offset: number, length: number) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  return { name: basename(path), size: blob.size, read };
}
