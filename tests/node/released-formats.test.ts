// The fixtures are frozen: every later version must open them and find the same shop.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from '@jest/globals';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { nodeDriver } from '@/tools/nodeDriver';
import { openShop } from './support/shop';

const folder = mkdtempSync(join(tmpdir(), 'tezgah-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function expectFormat1Shop(shop) {
  const { figures } = await shop.report({ from: '2026-03-02', to: '2026-03-02' });
  const { customer, supplier } = await shop.ledgerSummary();
  const stockValue = (await shop.stockSummary()).value;
  expect({ ...figures, receivable: customer.owed, payable: supplier.owed, stockValue }).toMatchObject({
    sales: 506585,
    saleCount: 23,
    gross: 119345,
    net: 109345,
    cashChange: 271890,
    receivable: 123602902,
    payable: 100000,
    stockValue: 833568,
  });
  expect(await shop.audit()).toEqual([]);
}

test('opens a database of format 1', async () => {
  const path = join(folder, 'shop.db');
  copyFileSync('tests/fixtures/format-1.db', path);
  await expectFormat1Shop((await openShop(() => openSqliteStorage(nodeDriver(path)))).shop);
});

test('restores a backup of format 1', async () => {
  const bytes = readFileSync('tests/fixtures/format-1.json');
  const { shop } = await openShop();
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  await shop.restoreBackup({ name: 'backup.json', size: bytes.length, read });
  await expectFormat1Shop(shop);
});
