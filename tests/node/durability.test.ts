import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from '@jest/globals';
import fc from 'fast-check';
import { nodeDriver } from '@/tools/nodeDriver';
import { STORAGES, openShop, partyDraft, productDraft, saleDraft } from './support/shop';

const folder = mkdtempSync(join(tmpdir(), 'tezgah-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function shopOn(driver) {
  const opened = await openShop(() => STORAGES.sqlite(driver));
  await opened.shop.saveProduct(productDraft('tea'));
  await opened.shop.saveParty(partyDraft('cafe'));
  return opened;
}

const creditSale = (id, lines = 1) =>
  saleDraft(id, Array(lines).fill(['tea', 1000]), {
    method: 'credit',
    partyId: 'cafe',
    paidNow: { amount: 100, method: 'cash' },
  });

const books = (shop) =>
  Promise.all([
    shop.getProducts(['tea']),
    shop.timeline('cafe'),
    shop.report({ from: '2026-01-01', to: '2026-12-31' }),
  ]);

test('a failure at any statement of a sale changes nothing', async () => {
  const driver = nodeDriver();
  let untilFailure = -1;
  const failing = (call) => (sql, params) =>
    untilFailure-- === 0 ? Promise.reject(new Error('injected')) : call(sql, params);
  const { shop } = await shopOn({ ...driver, run: failing(driver.run), all: failing(driver.all) });
  const before = await books(shop);
  let statement = 0;
  for (; ; statement++) {
    untilFailure = statement;
    const error = await shop.saveSale(creditSale('s')).then(
      () => null,
      (thrown) => thrown,
    );
    untilFailure = -1;
    if (!error) break;
    expect(error.message).toBe('injected');
    expect(await books(shop)).toEqual(before);
  }
  expect(statement).toBeGreaterThan(10);
  expect(await shop.audit()).toEqual([]);
});

test('overlapping saves all land whole', async () => {
  const { shop } = await shopOn(nodeDriver());
  const sales = await Promise.all(
    Array.from({ length: 30 }, (_, index) => shop.saveSale(creditSale(`s${index}`))),
  );
  expect(sales.map((sale) => sale.number)).toEqual(sales.map((_, index) => index + 1));
  expect((await shop.getProducts(['tea']))[0].quantity).toBe(-20000);
  expect(await shop.audit()).toEqual([]);
});

test('a full disk refuses the sale, which saves once there is room', async () => {
  const driver = nodeDriver(join(folder, 'full.db'));
  const { shop } = await shopOn(driver);
  const before = await books(shop);
  await driver.exec('PRAGMA max_page_count = 1');
  await expect(shop.saveSale(creditSale('s', 500))).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(await books(shop)).toEqual(before);
  await driver.exec('PRAGMA max_page_count = 100000');
  expect((await shop.saveSale(creditSale('s', 500))).number).toBe(1);
});

test('a newer or damaged database is refused untouched', async () => {
  const [newer, damaged] = ['newer.db', 'damaged.db'].map((name) => join(folder, name));
  const driver = nodeDriver(newer);
  await driver.exec('PRAGMA user_version = 999');
  await driver.close();
  writeFileSync(damaged, 'not SQLite '.repeat(500));
  for (const [path, problem] of [
    [newer, 'newerDatabase'],
    [damaged, 'damagedDatabase'],
  ]) {
    const bytes = readFileSync(path);
    await expect(STORAGES.sqlite(nodeDriver(path))).rejects.toMatchObject({ problem });
    expect(readFileSync(path).equals(bytes)).toBe(true);
  }
});

const KILLS = Number(process.env.KILLS ?? 4);

test(
  'killing the writer loses no confirmed sale and leaves none partial',
  async () => {
    for (const [run, delay] of fc.sample(fc.nat(60), { seed: 7, numRuns: KILLS }).entries()) {
      const path = join(folder, `killed-${run}.db`);
      await (await shopOn(nodeDriver(path))).storage.close();
      const child = spawn(process.execPath, ['--import', 'tsx', 'tests/node/support/endlessSeller.ts', path]);
      let printed = '';
      child.stdout.on('data', (data) => (printed += data));
      child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delay));
      expect(await once(child, 'close')).toEqual([null, 'SIGKILL']);

      const confirmed = printed.split('\n').slice(0, -1);
      const { shop, storage } = await openShop(() => STORAGES.sqlite(nodeDriver(path)));
      expect(await storage.read((tables) => tables.getRecords(confirmed))).toHaveLength(confirmed.length);
      expect(await shop.audit()).toEqual([]);
      await storage.close();
    }
  },
  KILLS * 30_000,
);
