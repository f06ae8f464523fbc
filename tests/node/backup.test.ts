import fc from 'fast-check';
import { NO_SUM, withText } from '@/src/rules/checksum';
import { ALL_TIME } from '@/src/rules/days';
import { LIMITS } from '@/src/rules/limits';
import { loadBackup } from '@/src/service/backup/load';
import { fileFeed } from '@/src/service/backup/read';
import { EVERY_ROW, everyParty, everyProduct } from '@/src/service/walk';
import { backupOf, fileOf } from './support/backups';
import { histories, play, stockShop } from './support/history';
import { STORAGES, openShop, productDraft, purchaseDraft, saleDraft } from './support/shop';

const DAY = 86_400_000;

/** Loads a backup into a new storage. */
async function loaded(file, open = STORAGES.sqlite) {
  const opened = await openShop(open);
  await opened.storage.write((tables) => loadBackup(tables, fileFeed(file)));
  return opened;
}

/** An edited backup with its checksum put right, so that it is the edit that must be refused. */
function resummed(file) {
  const parts = [file.shop, file.products, file.parties ?? [], file.records, file.state].flat();
  const checksum = parts.reduce((sum, part) => withText(sum, JSON.stringify(part)), NO_SUM) >>> 0;
  return fileOf(JSON.stringify({ ...file, checksum }));
}

const contents = (storage) =>
  storage.read(async (tables) => ({
    settings: JSON.parse(await tables.getState('settings')),
    carts: await tables.getState('carts'),
    products: await everyProduct(tables),
    parties: await everyParty(tables),
    records: await tables.recordsAfter(0, EVERY_ROW.limit),
    sold: await tables.productFigures(ALL_TIME, 'revenue', EVERY_ROW),
  }));

async function tradingShop(open) {
  const opened = await openShop(open);
  const { shop, storage } = opened;
  await stockShop(shop);
  await shop.saveProduct(productDraft('Simit 🥯', { codes: ['0042'] }));
  const credit = { method: 'credit', paidNow: { amount: 100, method: 'cash' } };
  await shop.saveSale(saleDraft('sale', [['Çay', 2500]], { ...credit, partyId: 'cafe' }));
  await shop.saveReturn({ id: 'return', saleId: 'sale', method: 'cash', lines: [{ position: 0, qty: 500 }] });
  await shop.savePurchase(purchaseDraft('purchase', [['Un', 1000, 500]], { ...credit, partyId: 'mill' }));
  await shop.voidRecord('purchase');
  await shop.countDrawer({ id: 'count', counted: 400, left: 100 });
  await shop.recordExpense({ id: 'rent', category: 'rent', amount: 1, method: 'cash', note: '"}],\\' });
  await shop.saveCarts({ open: saleDraft('open', []), parked: [saleDraft('table', [['Çay', 1]])] });
  return { ...opened, text: await backupOf(shop), before: await contents(storage) };
}

const refused = (promise, problem = 'invalidBackup') => expect(promise).rejects.toMatchObject({ problem });

const record = (file, id) => file.records.find((item) => item.id === id);
const DAMAGE = {
  'an unknown product': (file) => (record(file, 'sale').lines[0].productId = 'gone'),
  'an unknown party': (file) => (record(file, 'sale').partyId = 'gone'),
  'a sale to a supplier': (file) => (record(file, 'sale').partyId = 'mill'),
  'an unknown parent': (file) => (record(file, 'return').parentId = 'gone'),
  'a total that is not its lines': (file) => (record(file, 'sale').total += 1),
  'a quantity that is not its total': (file) => (record(file, 'sale').lines[0].qty += 100),
  'a day that does not exist': (file) => (record(file, 'sale').day = '2026-02-30'),
  'a void of a standing record': (file) => delete record(file, 'purchase').voidedAt,
  'a repeated record id': (file) => (file.records[1].id = file.records[0].id),
  'a repeated code': (file) => (file.products[0].codes = ['0042']),
  'a repeated party': (file) => (file.parties[1].id = 'cafe'),
  'records out of order': (file) => file.records.reverse(),
  'a missing record': (file) => file.records.shift(),
  'a missing list': (file) => delete file.parties,
  'a wrong next sale number': (file) => (file.shop.nextSaleNumber = 1),
  'deep nesting': (file) => (file.records[0].note = [[[[[[[[[]]]]]]]]]),
};

describe.each(Object.entries(STORAGES))('backups on %s', (_, open) => {
  test('any shop comes back the same from its backup', () =>
    fc.assert(
      fc.asyncProperty(histories, fc.integer({ min: 50, max: 9000 }), async (steps, mostBytes) => {
        const opened = await openShop(open);
        await stockShop(opened.shop);
        await play(opened, steps);
        const text = await backupOf(opened.shop);
        const { shop, storage, clock } = await loaded(fileOf(text, mostBytes), open);
        clock.now = opened.clock.now;
        expect(await contents(storage)).toEqual(await contents(opened.storage));
        expect(await backupOf(shop)).toBe(text);
      }),
      { numRuns: 25, seed: 2 },
    ));

  test('a file saved again with a byte order mark, indentation, escapes and CRLF is the same backup', async () => {
    const { text, before } = await tradingShop(open);
    const indented = `${JSON.stringify(JSON.parse(text), null, 4)}\n`.replace(/\n/g, '\r\n');
    const escape = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
    const files = [fileOf(`\ufeff${indented}`, 1), fileOf(indented.replace(/[^\0-~]/g, escape), 7)];
    for (const file of [...files, resummed(JSON.parse(text))]) {
      expect(await contents((await loaded(file, open)).storage)).toEqual(before);
    }
  });

  test.each(Object.entries(DAMAGE))('a backup with %s is refused', async (_name, damage) => {
    const file = JSON.parse((await tradingShop(open)).text);
    damage(file);
    await refused(loaded(resummed(file), open));
  });
});

test('a backup cut off at any point is refused', async () => {
  const bytes = Buffer.from((await tradingShop()).text);
  for (let length = bytes.length - 1; length >= 0; length -= 13) {
    await refused(loaded(fileOf(bytes.subarray(0, length)), STORAGES.memory));
  }
});

test('a backup with any bit flipped is refused', async () => {
  const { text } = await tradingShop();
  for (let at = text.indexOf('"shop"'); at < Buffer.byteLength(text); at += 11) {
    const bytes = Buffer.from(text);
    bytes[at] ^= 1 << (at % 8);
    await refused(loaded(fileOf(bytes), STORAGES.memory));
  }
});

test('any field of the wrong type is refused', async () => {
  const { text } = await tradingShop();
  const itemsOf = ({ products, parties, records, state }) =>
    [products, parties, records, state, records.flatMap((item) => item.lines ?? [])].flat();
  for (const [index, item] of itemsOf(JSON.parse(text)).entries()) {
    for (const field of Object.keys(item)) {
      const file = JSON.parse(text);
      itemsOf(file)[index][field] = 0.5;
      await refused(loaded(resummed(file), STORAGES.memory));
    }
  }
});

test('a video is refused from its first bytes', async () => {
  const read = jest.fn(async (_offset, length) => new Uint8Array(length));
  await refused(loaded({ name: 'video.json', size: 2 * LIMITS.backupBytes, read }));
  expect(read).toHaveBeenCalledTimes(1);
});

test('newer, oversized and other files are each refused for their own reason', async () => {
  const { text } = await tradingShop();
  await refused(loaded(fileOf('{"format":"tezgah-backup","version":3,"new":1}')), 'newerBackup');
  await refused(loaded({ ...fileOf(text), size: LIMITS.backupBytes + 1 }), 'backupTooBig');
  const endless = ['"x', '["",', '[['].map((run) => `{"format":${run[0]}${run.slice(1).repeat(9_000_000)}`);
  for (const other of ['', '[]', '{}', '42', '{"name":"x"}', `${text}{}`, ...endless]) {
    await refused(loaded(fileOf(other)));
  }
});

test('long sales are written a few at a time', async () => {
  const { shop } = await tradingShop();
  for (let sale = 0; sale < 30; sale++)
    await shop.saveSale(saleDraft(`long-${sale}`, Array(300).fill(['Çay', 1])));
  const lines = [];
  await shop.exportBackup(async (piece) => void lines.push(piece.split('"productId"').length - 1));
  expect(Math.max(...lines)).toBe(1800);
});

test('the reminder comes after seven days of unsaved records, until a backup is confirmed', async () => {
  const { shop, clock } = await tradingShop();
  const reminds = async (daysOn) => {
    clock.now = new Date(clock.now.getTime() + daysOn * DAY);
    return (await shop.backupStatus()).remind;
  };
  expect([await reminds(6), await reminds(1)]).toEqual([false, true]);
  const mark = await shop.exportBackup(async () => undefined);
  expect(await reminds(0)).toBe(true);
  await shop.markBackedUp(mark);
  expect(await reminds(30)).toBe(false);
});

test('the audit finds a wrong quantity, balance and report total', async () => {
  const { shop, storage, before } = await tradingShop();
  await storage.write(async (tables) => {
    await tables.putStock([{ id: 'Un', quantity: 1, costPrice: null, counted: true }]);
    await tables.putAccounts([{ ...before.parties[0], balance: 1 }]);
    await tables.addTally({
      hours: [{ day: '2026-03-02', hour: 9, figures: { cash: 1 } }],
      products: [],
      parties: [],
    });
  });
  expect(await shop.audit()).toEqual(
    expect.arrayContaining([
      'product Un: wrong quantity',
      'party cafe: wrong balance',
      'day 2026-03-02: wrong total of cash',
    ]),
  );
});
