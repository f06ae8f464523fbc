import fs from 'node:fs';
import { join } from 'node:path';
import { dayOf } from '@/src/rules/days';
import { LIMITS } from '@/src/rules/limits';
import { backupOf, bringBack, fileOf, restore } from './support/backups';
import { format1Folder, launch, refused, sell, trading } from './support/phone';
import { productDraft, saleDraft } from './support/shop';

const days = async (keeper) => (await keeper.listCopies()).map((copy) => dayOf(copy.takenAt).slice(5));
const importNothing = (shop) => shop.runImport({ kind: 'products', rows: [], problems: [] });

async function trade({ keeper, shop, nextDay }, count) {
  for (let day = 0; day < count; day++) {
    await sell(shop, nextDay().toISOString());
    await keeper.upkeep();
    await keeper.upkeep();
  }
}

test('there is one copy a day, thinned out to the last two and the oldest of the week', async () => {
  const empty = await launch();
  await empty.keeper.upkeep();
  expect(await empty.copies()).toEqual([]);

  const phone = await trading();
  await trade(phone, 8);
  expect(await days(phone.keeper)).toEqual(['04-10', '04-09', '04-03']);
  await trade(phone, 3);
  expect(await days(phone.keeper)).toEqual(['04-13', '04-12', '04-09']);
});

test('a day with the clock in 2206 neither stops the copies nor stays the latest', async () => {
  const { keeper, shop, clock } = await trading();
  const { now } = clock;
  clock.now = new Date(2206, 0, 1, 9);
  await keeper.upkeep();
  clock.now = now;
  await sell(shop, 'after');
  await keeper.upkeep();
  expect((await keeper.prepareCopy(null)).summary).toMatchObject({ savedAt: now.toISOString(), sales: 7 });
});

const ODDITIES = {
  async 'a voided sale of 2206'({ shop, clock }) {
    const { now } = clock;
    clock.now = new Date(2206, 0, 1);
    await sell(shop, 'far');
    clock.now = now;
    await shop.voidRecord('far');
  },
  'half an emoji in a name': ({ shop }) => shop.saveProduct(productDraft('half', { name: 'Simit \ud83e' })),
  async 'a loss that a later cost would take past the limit'({ shop }) {
    const lost = 1_000_000;
    await shop.saveProduct(productDraft('gold', { costPrice: null, startingQuantity: lost }));
    await shop.adjustStock({ id: 'loss', reason: 'loss', lines: [{ productId: 'gold', lost }] });
    await refused(shop.saveProduct(productDraft('gold', { costPrice: LIMITS.price })), 'totalTooBig');
  },
};

test.each(Object.entries(ODDITIES))(
  'a shop with %s is copied, backed up and restored',
  async (_name, live) => {
    const phone = await trading();
    await live(phone);
    await phone.keeper.upkeep();
    expect(await phone.copies()).toEqual(['checked daily']);
    const text = await backupOf(phone.shop);
    await restore(phone.keeper, text);
    expect(await backupOf(phone.shop)).toBe(text);
  },
);

test('the shop, with its parked carts, outlasts any number of wrong restores', async () => {
  const { keeper, shop } = await trading();
  const wrong = await backupOf(shop);
  await sell(shop, 'later');
  const table = saleDraft('table', [['Çay 0', 2000]]);
  table.lines[0].key = 1;
  await shop.saveCarts({ open: saleDraft('open', []), parked: [table] });
  const live = await backupOf(shop);
  for (let tries = 0; tries < 12; tries++) {
    await restore(keeper, wrong);
    if (tries > 9) await keeper.upkeep();
    expect((await keeper.listCopies()).length).toBeLessThanOrEqual(LIMITS.safetyCopies + 1);
  }
  await bringBack(keeper, 1);
  expect(await backupOf(shop)).toBe(live);
  expect((await shop.loadCarts()).parked).toMatchObject([{ id: 'table' }]);
});

test('a shop that was itself restored this week outlasts a run of wrong restores too', async () => {
  const phone = await trading();
  const { keeper, shop } = phone;
  const old = await backupOf(shop);
  await restore(keeper, old);
  await trade(phone, 3);
  const live = await backupOf(shop);
  await restore(keeper, old);
  const [{ number }] = await keeper.listCopies();
  for (let tries = 0; tries < 4; tries++) await keeper.upkeep().then(() => restore(keeper, old));
  await bringBack(keeper, number);
  expect(await backupOf(shop)).toBe(live);
});

test("trying today's copy leaves it and yesterday's to be tried next", async () => {
  const phone = await trading();
  const { keeper } = phone;
  await trade(phone, 4);
  const before = await keeper.listCopies();
  for (let tries = 0; tries < 3; tries++) await bringBack(keeper, before[0].number).then(keeper.upkeep);
  expect(await keeper.listCopies()).toEqual(expect.arrayContaining(before));
});

test('a check changes nothing, and only the offer that still stands can be confirmed', async () => {
  const { keeper, shop, files } = await trading();
  const text = await backupOf(shop);
  const first = await keeper.prepareFile(fileOf(text));
  expect(first.summary).toMatchObject({ shopName: 'Corner Shop', products: 6, parties: 2, sales: 6 });
  await first.discard();
  expect(files()).toEqual(['shop.db']);

  const second = await keeper.prepareFile(fileOf(text));
  await refused(first.confirm(), 'notFound');
  await first.discard();
  await sell(shop, 'meanwhile');
  await second.confirm();
  await refused(second.confirm(), 'notFound');
  expect((await keeper.prepareCopy(null)).summary.sales).toBe(7);
});

test('an import takes its copy first, and is refused if there is no room for one', async () => {
  let free = Infinity;
  const { shop, copies } = await trading(6, () => ({ freeBytes: async () => free }));
  await importNothing(shop);
  expect(await copies()).toEqual(['unchecked import']);
  free = LIMITS.spareBytes;
  await refused(importNothing(shop), 'noRoom');
});

describe('on a phone that fills up', () => {
  let roomFor;
  beforeEach(() => void (roomFor = 9));
  const filling = ({ list }) => ({
    async freeBytes() {
      const taken = (await list()).filter((name) => name.includes('checked')).length;
      return LIMITS.spareBytes + (roomFor - taken) * 1_000_000;
    },
  });

  test('older copies make way, but not in vain, and the last good one stays', async () => {
    const phone = await trading(6, filling);
    await trade(phone, 3);
    roomFor = 3;
    await trade(phone, 1);
    expect(await days(phone.keeper)).toEqual(['04-06', '04-05', '04-04']);
    roomFor = 1;
    await refused(trade(phone, 1), 'noRoom');
    expect(await days(phone.keeper)).toEqual(['04-06', '04-05', '04-04']);
    expect((await sell(phone.shop, 'still')).number).toBe(12);
  });

  test('the shop that a wrong restore replaced does not make way for a copy of the wrong one', async () => {
    const { keeper, shop } = await trading(6, filling);
    const wrong = await backupOf(shop);
    await sell(shop, 'later');
    await restore(keeper, wrong);
    await keeper.upkeep();
    await restore(keeper, wrong);
    roomFor = 3;
    await refused(keeper.upkeep(), 'noRoom');
    expect((await keeper.prepareCopy(1)).summary.sales).toBe(7);
  });
});

test('a phone with no room for a copy is upgraded all the same', async () => {
  const { keeper, copies } = await launch(format1Folder(), () => ({ freeBytes: async () => 0 }));
  expect([keeper.trouble(), await copies()]).toEqual([null, []]);
});

test('a checkpoint leaves every sale in the database file itself', async () => {
  const { keeper, path } = await trading();
  const logBytes = () => fs.statSync(join(path, 'shop.db-wal')).size;
  expect(logBytes()).toBeGreaterThan(0);
  await keeper.checkpoint();
  expect(logBytes()).toBe(0);
});

/** Six files, of which one is the journal's, and no second connection while the first may write. */
function asInBrowser(folder) {
  const counted = (call) => async (name) => {
    const databases = new Set([...(await folder.list()), name].filter((file) => file.endsWith('.db')));
    expect(databases.size).toBeLessThanOrEqual(5);
    return call(name);
  };
  return {
    mostFiles: 6,
    sideBySide: false,
    connect: counted(folder.connect),
    create: counted(folder.create),
  };
}

test("everything fits in a browser's six files", async () => {
  const phone = await trading(6, asInBrowser);
  const { keeper, shop } = phone;
  await trade(phone, 4);
  await importNothing(shop);
  for (let tries = 0; tries < 3; tries++) await restore(keeper, await backupOf(shop));
  await bringBack(keeper, (await keeper.listCopies()).at(-1).number);
  await trade(phone, 1);
  expect(await phone.copies()).toEqual(['checked daily', 'checked restore', 'checked restore']);
});

describe.each([
  ['a phone', undefined],
  ['a browser', asInBrowser],
])('on %s', (_name, change) => {
  const APRIL = { from: '2026-04-01', to: '2026-04-30' };

  test.each([
    ['a backup', (shop, append) => shop.exportBackup(append)],
    ['an export of sales', (shop, append) => shop.exportSales(APRIL, append)],
    ['an export of products', (shop, append) => shop.exportProducts(append)],
  ])('sales are saved in the middle of %s, which does not see them', async (_job, write) => {
    const { shop } = await trading(6, change);
    const [calm, busy] = [[], []];
    await write(shop, async (text) => void calm.push(text));
    await write(shop, async (text) => void (await sell(shop, `meanwhile-${busy.push(text)}`)));
    expect(busy).toEqual(calm);
    expect((await sell(shop, 'last')).number).toBe(7 + busy.length);
  });

  test('sales are saved in the middle of a file check, and cancelling it leaves nothing behind', async () => {
    const { keeper, shop, files } = await trading(6, change);
    const file = fileOf(await backupOf(shop), 500);
    const control = new AbortController();
    const read = jest.fn(async (offset, length) => {
      if ((await sell(shop, `at-${offset}`)).number === 9) control.abort();
      return file.read(offset, length);
    });
    await refused(keeper.prepareFile({ ...file, read }, { signal: control.signal }), 'cancelled');
    expect(read).toHaveBeenCalledTimes(3);
    expect(files()).toEqual(['shop.db']);
  });

  test('a backup that is cancelled during its check stops before it writes anything', async () => {
    const { keeper, files } = await trading(6, change);
    const [control, append] = [new AbortController(), jest.fn()];
    const progress = () => control.abort();
    await refused(keeper.backUp(append, { signal: control.signal, progress }), 'cancelled');
    expect([append.mock.calls, files(), keeper.trouble()]).toEqual([[], ['shop.db'], null]);
  });

  test('upkeep gives way to what the owner asks for, and is done later', async () => {
    const { keeper, shop, copies } = await trading(6, change);
    await Promise.all([refused(keeper.upkeep(), 'cancelled'), backupOf(shop)]);
    await keeper.upkeep();
    expect(await copies()).toEqual(['checked daily']);
  });
});

test('a sale is saved while the daily copy is being made', async () => {
  const sold = [];
  const phone = await trading(6, ({ create }) => ({
    create: async (name) => (sold.push(await sell(phone.shop, 'meanwhile')), create(name)),
  }));
  await phone.keeper.upkeep();
  expect(sold).toMatchObject([{ number: 7 }]);
});
