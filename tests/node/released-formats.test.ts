// The fixtures are frozen: every later version must open them and find the same shop.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from '@jest/globals';
import { nodeDriver } from '@/tools/nodeDriver';
import { STORAGES, openShop } from './support/shop';

const folder = mkdtempSync(join(tmpdir(), 'tezgah-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function expectFormat1Shop(shop) {
  const { figures, topByRevenue, customers } = await shop.report({ from: '2026-03-01', to: '2026-03-31' });
  const { customer, supplier } = await shop.ledgerSummary();
  expect({
    ...figures,
    topRevenue: topByRevenue[0].revenue,
    topCustomer: customers.rows[0].amount,
    receivable: customer.owed,
    payable: supplier.owed,
    stockValue: (await shop.stockSummary()).value,
  }).toMatchObject({
    sales: 1658421,
    saleCount: 72,
    gross: 441666,
    net: 416666,
    cashChange: 779347,
    topRevenue: 526800,
    topCustomer: 321129,
    receivable: 123702329,
    payable: 1776000,
    stockValue: 1926302,
  });
  expect(await shop.audit()).toEqual([]);
}

test('opens a database of format 1', async () => {
  const path = join(folder, 'shop.db');
  copyFileSync('tests/fixtures/format-1.db', path);
  await expectFormat1Shop((await openShop(() => STORAGES.sqlite(nodeDriver(path)))).shop);
});

test('restores a backup of format 1', async () => {
  const bytes = readFileSync('tests/fixtures/format-1.json');
  const { shop } = await openShop();
  const read = async (offset, length) => bytes.subarray(offset, offset + length);
  await shop.restoreBackup({ name: 'backup.json', size: bytes.length, read });
  await expectFormat1Shop(shop);
});
