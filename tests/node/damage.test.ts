import fs from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { backupOf, bringBack, restore } from './support/backups';
import { PAGE, changeFile, closedShop, launch, newFolder, refused, sell, zeroPage } from './support/phone';

const RUNS = Number(process.env.DAMAGES ?? 12);
const problemOf = (keeper) => keeper.trouble()?.cause.problem ?? null;
const shopFile = (folder) => join(folder, 'shop.db');
const copyFile = ({ path, files }, start) =>
  join(
    path,
    files().find((name) => name.startsWith(start)),
  );
const misspell = (path) => changeFile(path, (bytes) => (bytes[bytes.indexOf('0555 000')] ^= 1));

test(
  'with any page zeroed, the damage is found and the shop comes back from a copy and from a file',
  async () => {
    const { path, text } = await closedShop(400);
    const pages = Array.from({ length: fs.statSync(shopFile(path)).size / PAGE - 1 }, (_, page) => page + 1);
    const lengths = { minLength: RUNS - 1, maxLength: RUNS - 1 };
    const [chosen] = fc.sample(fc.shuffledSubarray(pages, lengths), { seed: 17, numRuns: 1 });
    for (const page of [0, ...chosen]) {
      for (const comeBack of [bringBack, (keeper) => restore(keeper, text)]) {
        const folder = newFolder(path);
        zeroPage(shopFile(folder), page);
        const { keeper, shop, clock, nextDay, copies } = await launch(folder);
        const { now } = clock;
        nextDay();
        await keeper.upkeep().catch(() => undefined);
        expect([page, problemOf(keeper)]).toEqual([page, 'damagedDatabase']);
        await refused(sell(shop, 'lost'), 'damagedDatabase');

        await comeBack(keeper);
        clock.now = now;
        expect(await backupOf(shop)).toBe(text);
        expect(await copies()).toEqual(['damaged restore', 'checked daily']);
        expect((await sell(shop, 'next')).number).toBe(401);
        await keeper.storage.close();
      }
    }
  },
  RUNS * 10_000,
);

test(
  'with any bit flipped, a backup is either refused or the same as before',
  async () => {
    const { path, text } = await closedShop(30);
    const bytes = fs.readFileSync(shopFile(path));
    const used = [...bytes.keys()].filter((at) => bytes[at] !== 0);
    const flips = fc.noBias(fc.tuple(fc.nat(used.length - 1), fc.nat(7)));
    let found = 0;
    for (const [place, bit] of fc.sample(flips, { seed: 5, numRuns: 10 * RUNS })) {
      const folder = newFolder(path);
      changeFile(shopFile(folder), (file) => (file[used[place]] ^= 1 << bit));
      const { keeper, shop } = await launch(folder);
      const written = await backupOf(shop).catch((error) => (keeper.trouble() ? null : error.stack));
      if (written === null) found += 1;
      else expect(written).toBe(text);
      await keeper.storage.close();
    }
    expect(found).toBeGreaterThan(5 * RUNS);
  },
  RUNS * 10_000,
);

test.each([
  ['NULL AND (', 'NULL\xa0AND ('],
  ['REFERENCES products', 'REFERENCES produsts'],
])('a flipped bit in the schema, at "%s", is damage', async (written, flipped) => {
  const { path } = await closedShop();
  changeFile(shopFile(path), (bytes) =>
    bytes.write(bytes.toString('latin1').replaceAll(written, flipped), 'latin1'),
  );
  const { keeper, nextDay, copies } = await launch(path);
  nextDay();
  await keeper.upkeep().catch(() => undefined);
  expect([problemOf(keeper), await copies()]).toEqual(['damagedDatabase', ['checked daily']]);
});

test.each([
  ['missing', (file) => fs.rmSync(file)],
  ['empty', (file) => fs.truncateSync(file)],
])('a database that is %s beside a copy is damage, not a new shop', async (_name, lose) => {
  const { path, text } = await closedShop();
  lose(shopFile(path));
  await (await launch(path)).keeper.storage.close();
  const { keeper, shop } = await launch(path);
  expect(problemOf(keeper)).toBe('damagedDatabase');
  await refused(keeper.startEmpty(), 'invalid');
  await bringBack(keeper);
  expect(await backupOf(shop)).toBe(text);
});

test('damage that was found is remembered, leaves the shop readable, and is let go only by a clean check', async () => {
  const { path } = await closedShop();
  misspell(shopFile(path));
  const first = await launch(path);
  await refused(backupOf(first.shop), 'damagedDatabase');
  await first.keeper.storage.close();

  const second = await launch(path);
  expect(second.keeper.trouble()).toMatchObject({ readable: true });
  expect(await second.shop.getProducts(['Çay 0'])).toHaveLength(1);
  await refused(second.keeper.checkAgain(), 'damagedDatabase');
  await refused(sell(second.shop, 'next'), 'damagedDatabase');
  await second.keeper.storage.close();

  changeFile(shopFile(path), (bytes) => (bytes[bytes.indexOf('1555 000')] ^= 1));
  const third = await launch(path);
  const control = new AbortController();
  const cancelled = third.keeper.checkAgain({
    signal: control.signal,
    progress: () => control.abort('enough'),
  });
  await expect(cancelled).rejects.toBe('enough');
  await refused(sell(third.shop, 'next'), 'damagedDatabase');
  await third.keeper.checkAgain();
  expect((await sell(third.shop, 'next')).number).toBe(7);
});

test('a damaged shop pushes no good copy out, however many days pass', async () => {
  const { path, text } = await closedShop();
  misspell(shopFile(path));
  const { keeper, shop, clock, nextDay } = await launch(path);
  const [{ now }, before] = [clock, await keeper.listCopies()];
  for (let day = 0; day < 10; day++) await (nextDay(), keeper.upkeep().catch(() => undefined));
  expect(await keeper.listCopies()).toEqual(before);
  await bringBack(keeper);
  clock.now = now;
  expect(await backupOf(shop)).toBe(text);
});

test('a copy that has gone bad is refused, and the latest good one is offered in its place', async () => {
  const phone = await launch((await closedShop()).path);
  const { keeper, shop, nextDay, copies } = phone;
  for (const id of ['second', 'third']) {
    nextDay();
    await sell(shop, id);
    await keeper.upkeep();
  }
  zeroPage(copyFile(phone, 'checked-3-'), 0);
  misspell(copyFile(phone, 'checked-2-'));
  await refused(keeper.prepareCopy(3), 'damagedCopy');
  expect((await keeper.prepareCopy(null)).summary).toMatchObject({
    savedAt: new Date(2026, 3, 2, 9).toISOString(),
    sales: 6,
  });
  expect(await copies()).toEqual(['damaged daily', 'damaged daily', 'checked daily']);
  expect(keeper.trouble()).toBeNull();
});

test('a damaged shop can be erased, and with no copy it can be put aside for an empty one', async () => {
  const { path } = await closedShop();
  zeroPage(shopFile(path), 0);
  const erased = await launch(newFolder(path));
  await erased.keeper.erase();
  expect([await erased.shop.getSettings(), erased.files()]).toEqual([null, ['shop.db']]);

  const phone = await launch(path);
  fs.rmSync(copyFile(phone, 'checked-'));
  await phone.keeper.startEmpty();
  await phone.shop.saveSettings({ shopName: 'New Shop' });
  expect(await phone.copies()).toEqual(['damaged restore']);
});
