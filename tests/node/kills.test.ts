import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import fc from 'fast-check';
import { backupOf, bringBack, restore } from './support/backups';
import { closedShop, format1Folder, launch, newFolder, sell, zeroPage } from './support/phone';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const marchSales = async (shop) => (await shop.report(MARCH)).figures.sales;
const bytesIn = (path) =>
  Buffer.concat(fs.readdirSync(path).map((name) => fs.readFileSync(join(path, name))));

/** Every different folder that a kill could leave, just before any statement or file operation of the work. */
async function leftByKills(path, work) {
  const left = new Map();
  function note() {
    const key = createHash('sha1').update(fs.readdirSync(path).join()).update(bytesIn(path)).digest('hex');
    if (!left.has(key)) left.set(key, newFolder(path));
  }
  const noting = (calls, names) =>
    Object.fromEntries(names.map((name) => [name, (...args) => (note(), calls[name](...args))]));
  const phone = await launch(path, (folder) => ({
    ...noting(folder, ['create', 'rename', 'remove']),
    connect: async (name) => noting(await folder.connect(name), ['exec', 'run', 'all', 'close']),
  }));
  await work(phone);
  note();
  return [...left.values()];
}

test('a kill at any step of a copy leaves the shop, and no half copy', async () => {
  const { path, text } = await closedShop();
  const folders = await leftByKills(path, ({ keeper, nextDay }) => (nextDay(), keeper.upkeep()));
  const counts = new Set();
  for (const folder of folders) {
    const { keeper, shop, files } = await launch(folder);
    const copies = await keeper.listCopies();
    counts.add(copies.length);
    expect(files()).toHaveLength(1 + copies.length);
    expect(await backupOf(shop)).toBe(text);
    await bringBack(keeper, copies[0].number);
    expect(await backupOf(shop)).toBe(text);
  }
  expect([...counts]).toEqual([1, 2]);
});

test('a kill at any step of a restore leaves the old shop, or the new one with the old as a copy', async () => {
  const { path, text } = await closedShop();
  const first = await launch(path);
  await sell(first.shop, 'later');
  const later = await backupOf(first.shop);
  await first.keeper.storage.close();

  const outcomes = [];
  for (const folder of await leftByKills(path, ({ keeper }) => restore(keeper, text))) {
    const { keeper, shop, copies } = await launch(folder);
    const swapped = (await backupOf(shop)) === text;
    outcomes.push(swapped);
    expect(await copies()).toEqual([...(swapped ? ['unchecked restore'] : []), 'checked daily']);
    if (swapped) await bringBack(keeper);
    expect(await backupOf(shop)).toBe(later);
  }
  expect(outcomes.join()).toMatch(/^(false,){3,}(true,){3,}true$/);
});

test('a kill at any step of a restore over a damaged file keeps that file', async () => {
  const { path, text } = await closedShop();
  zeroPage(join(path, 'shop.db'), 0);
  const damaged = fs.readFileSync(join(path, 'shop.db'));
  for (const folder of await leftByKills(path, ({ keeper }) => bringBack(keeper))) {
    const { keeper, shop, files } = await launch(folder);
    if (keeper.trouble()) await bringBack(keeper);
    expect(await backupOf(shop)).toBe(text);
    const kept = files().find((name) => name.startsWith('damaged-'));
    expect(fs.readFileSync(join(folder, kept)).equals(damaged)).toBe(true);
  }
});

test('a kill at any step of erasing leaves everything, or by the next launch no trace', async () => {
  const { path, text } = await closedShop();
  const outcomes = [];
  for (const folder of await leftByKills(path, ({ keeper }) => keeper.erase())) {
    const { keeper, shop, files } = await launch(folder);
    const erased = (await shop.getSettings()) === null;
    outcomes.push(erased);
    expect(bytesIn(folder).includes('Simit')).toBe(!erased);
    expect(files()).toHaveLength(erased ? 1 : 2);
    if (erased) await restore(keeper, text);
    expect(await backupOf(shop)).toBe(text);
  }
  expect(outcomes.join()).toMatch(/^(false,)+(true,){3,}true$/);
});

test('a kill at any step of the upgrade loses neither the shop nor its undo copy', async () => {
  const path = format1Folder();
  const earlier = JSON.parse(fs.readFileSync('tests/fixtures/format-1.json', 'utf8'));
  earlier.shop.settings.shopName = 'Earlier Shop';
  const db = new Database(join(path, 'shop.db'));
  for (const [position, piece] of JSON.stringify(earlier)
    .match(/.{1,9000}/gsu)
    .entries()) {
    db.prepare('INSERT INTO undo_pieces VALUES (3, ?, ?)').run(position, piece);
  }
  db.close();

  const folders = await leftByKills(path, async () => undefined);
  expect(folders.length).toBeGreaterThan(8);
  for (const folder of folders) {
    const { keeper, shop, copies } = await launch(folder);
    await keeper.upkeep();
    expect(await copies()).toEqual(['checked daily', 'checked upgrade', 'checked restore']);
    const upgraded = new Database(join(folder, 'shop.db'));
    expect(upgraded.pragma('table_info(undo_pieces)')).toHaveLength(0);
    upgraded.close();
    expect(await marchSales(shop)).toBe(1658421);

    const [, beforeUpgrade, undone] = await keeper.listCopies();
    expect((await keeper.prepareCopy(undone.number)).summary.shopName).toBe('Earlier Shop');
    await bringBack(keeper, beforeUpgrade.number);
    expect(await marchSales(shop)).toBe(1658421);
  }
});

const KILLS = Number(process.env.KILLS ?? 3);

test(
  'killing a process that upgrades, copies and swaps loses no confirmed sale',
  async () => {
    for (const share of fc.sample(fc.noBias(fc.nat(100)), { seed: 11, numRuns: KILLS })) {
      const path = format1Folder();
      const child = spawn(process.execPath, ['--import', 'tsx', 'tests/node/support/endlessKeeper.ts', path]);
      let printed = '';
      child.stdout.on('data', (data) => (printed += data));
      // Squared, so that many kills fall in the upgrade.
      child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), share ** 2 / 5));
      expect(await once(child, 'close')).toEqual([null, 'SIGKILL']);

      const confirmed = printed.split('\n').slice(1, -1);
      const { keeper, shop } = await launch(path);
      expect(await keeper.storage.read((tables) => tables.getRecords(confirmed))).toHaveLength(
        confirmed.length,
      );
      expect(await marchSales(shop)).toBe(1658421);
      await keeper.upkeep();
      expect(keeper.trouble()).toBeNull();
    }
  },
  KILLS * 30_000,
);
