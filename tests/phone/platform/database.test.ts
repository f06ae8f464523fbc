import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { databaseFolder } from '@/apis/platform/database';
import { sqliteDatabases } from '@/apis/sqlite/databases';

import { filesIn, phone, removePhone, resetPhone } from './standIns/fileSystem';
import { native } from './standIns/sqlite';

jest.mock('@/node_modules/expo-sqlite/build/ExpoSQLite', () => jest.requireActual('./standIns/sqlite'));
jest.mock('@/node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('@/node_modules/expo-file-system/build/ExpoFileSystem', () =>
  jest.requireActual('./standIns/fileSystem'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const INSERT = 'INSERT INTO items VALUES (?, ?)';
const folder = join(phone.documents, 'SQLite');
let driver;

beforeEach(async () => {
  resetPhone();
  driver = await databaseFolder.connect('shop.db');
  await driver.exec(
    'PRAGMA journal_mode = WAL; CREATE TABLE items (id INTEGER PRIMARY KEY, name TEXT) STRICT',
  );
});
afterEach(() => driver.close());
afterAll(removePhone);

test('safe integers, text and null come back as they went in', async () => {
  const rows = [
    { id: Number.MIN_SAFE_INTEGER, name: 'Şükrü 😀' },
    { id: 2 ** 31, name: null },
    { id: Number.MAX_SAFE_INTEGER, name: '' },
  ];
  for (const { id, name } of rows) await driver.run(INSERT, [id, name]);
  expect(await driver.all('SELECT * FROM items ORDER BY id', [])).toEqual(rows);
});

test('a repeated write is one native call', async () => {
  await driver.run(INSERT, [1, 'tea']);
  native.calls = [];
  await driver.run(INSERT, [2, 'sugar']);
  expect(native.calls).toEqual(['run']);
});

test('a failed statement reports its cause, is freed, and can be run again', async () => {
  await driver.run(INSERT, [1, 'tea']);
  await expect(driver.run(INSERT, [1, 'sugar'])).rejects.toThrow('UNIQUE constraint failed: items.id');
  expect(native.statements.size).toBe(0);
  await driver.run(INSERT, [2, 'sugar']);
  expect(await driver.all('SELECT id FROM items', [])).toEqual([{ id: 1 }, { id: 2 }]);
});

test('running a statement that returns rows does not hold up the commit', async () => {
  await driver.exec('BEGIN IMMEDIATE');
  await driver.run("INSERT INTO items VALUES (1, 'tea'), (2, 'sugar') RETURNING id", []);
  await driver.exec('COMMIT');
  expect(await driver.all('SELECT count(*) AS count FROM items', [])).toEqual([{ count: 2 }]);
});

test('the statement cache is bounded and keeps what is in use', async () => {
  native.calls = [];
  for (let id = 0; id < 300; id += 1) {
    await driver.run(INSERT, [id, 'tea']);
    await driver.all(`SELECT ${id}`, []);
  }
  expect(native.statements.size).toBe(100);
  expect(native.calls.filter((call) => call === 'prepare')).toHaveLength(301);
});

test('closing finalizes every statement and keeps the data', async () => {
  await driver.run(INSERT, [1, 'tea']);
  await driver.close();
  expect(native.statements.size).toBe(0);
  driver = await databaseFolder.connect('shop.db');
  expect(await driver.all('SELECT name FROM items', [])).toEqual([{ name: 'tea' }]);
});

test('a database is renamed and removed together with its logs', async () => {
  const databases = sqliteDatabases(databaseFolder);
  for (const part of ['', '-wal', '-shm']) writeFileSync(join(folder, `old.db${part}`), part);
  await databases.rename('old.db', 'new.db');
  for (const part of ['', '-wal', '-shm'])
    expect(readFileSync(join(folder, `new.db${part}`), 'utf8')).toBe(part);
  await databases.remove('new.db');
  expect(filesIn(folder)).toEqual(['shop.db', 'shop.db-shm', 'shop.db-wal']);
});

test('a copy holds what is committed, while another write is under way', async () => {
  await driver.run(INSERT, [1, 'tea']);
  await driver.exec('BEGIN IMMEDIATE');
  await driver.run(INSERT, [2, 'sugar']);
  await sqliteDatabases(databaseFolder).copy('shop.db', 'copy.db');
  await driver.exec('COMMIT');
  const copy = await databaseFolder.connect('copy.db');
  expect(await copy.all('SELECT name FROM items', [])).toEqual([{ name: 'tea' }]);
  await copy.close();
});
