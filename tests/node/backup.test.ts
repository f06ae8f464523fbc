import fc from 'fast-check';
import { ALL_TIME } from '@/src/rules/days';
import { LIMITS } from '@/src/rules/limits';
import { EVERY_ROW, everyParty, everyProduct } from '@/src/service/walk';
import { histories, play, stockShop } from './support/history';
import { STORAGES, openShop, partyDraft, productDraft, purchaseDraft, saleDraft } from './support/shop';

const DAY = 86_400_000;

function fileOf(content, mostBytes = Infinity) {
  const bytes = Buffer.from(content);
  const read = async (offset, length) => bytes.subarray(offset, offset + Math.min(length, mostBytes));
  return { name: 'backup.json', size: bytes.length, read };
}

async function backupOf(shop) {
  let text = '';
  await shop.exportBackup(async (piece) => void (text += piece));
  return text;
}

const contents = (storage) =>
  storage.read(async (tables) => ({
    settings: JSON.parse(await tables.getState('settings')),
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
  test('any shop survives export, erasing and restore', () =>
    fc.assert(
      fc.asyncProperty(histories, fc.integer({ min: 50, max: 9000 }), async (steps, mostBytes) => {
        const opened = await openShop(open);
        const { shop, storage } = opened;
        await stockShop(shop);
        await play(opened, steps);
        const [before, text] = [await contents(storage), await backupOf(shop)];
        await shop.eraseAll();
        await shop.restoreBackup(fileOf(text, mostBytes));
        expect(await contents(storage)).toEqual(before);
        expect(await backupOf(shop)).toBe(text);
        expect(await shop.audit()).toEqual([]);
      }),
      { numRuns: 25 },
    ));

  test('a file saved again with a byte order mark, indentation and CRLF is the same backup', async () => {
    const { shop, storage, text, before } = await tradingShop(open);
    const resaved = `\ufeff${JSON.stringify(JSON.parse(text), null, 4)}\n`.replace(/\n/g, '\r\n');
    await shop.eraseAll();
    await shop.restoreBackup(fileOf(resaved, 1));
    expect(await contents(storage)).toEqual(before);
  });

  test('a backup cut off at any point is refused and changes nothing', async () => {
    const { shop, storage, text, before } = await tradingShop(open);
    const bytes = Buffer.from(text);
    for (let length = bytes.length - 1; length >= 0; length -= 13) {
      await refused(shop.restoreBackup(fileOf(bytes.subarray(0, length))));
    }
    expect(await contents(storage)).toEqual(before);
    expect((await shop.backupStatus()).canUndo).toBe(false);
  });

  test('any field of the wrong type is refused', async () => {
    const { shop, storage, text, before } = await tradingShop(open);
    const itemsOf = ({ products, parties, records }) =>
      [products, parties, records, records.flatMap((item) => item.lines ?? [])].flat();
    for (const [index, item] of itemsOf(JSON.parse(text)).entries()) {
      for (const field of Object.keys(item)) {
        const file = JSON.parse(text);
        itemsOf(file)[index][field] = 0.5;
        await refused(shop.restoreBackup(fileOf(JSON.stringify(file))));
      }
    }
    expect(await contents(storage)).toEqual(before);
  });

  test.each(Object.entries(DAMAGE))('a backup with %s is refused', async (_name, damage) => {
    const { shop, storage, text, before } = await tradingShop(open);
    const file = JSON.parse(text);
    damage(file);
    await refused(shop.restoreBackup(fileOf(JSON.stringify(file))));
    expect(await contents(storage)).toEqual(before);
  });

  test('a check changes nothing, and an undo swaps the two shops until all is erased', async () => {
    const { shop, storage, text, before } = await tradingShop(open);
    await shop.saveParty(partyDraft('newcomer'));
    const later = await contents(storage);
    expect(await shop.checkBackup(fileOf(text))).toMatchObject({ products: 5, parties: 2, sales: 1 });
    expect(await contents(storage)).toEqual(later);

    await shop.restoreBackup(fileOf(text));
    expect(await contents(storage)).toEqual(before);
    await shop.undoRestore();
    expect(await contents(storage)).toEqual(later);
    await shop.undoRestore();
    expect(await contents(storage)).toEqual(before);
    expect((await shop.saveSale(saleDraft('next', [['Çay', 1000]]))).number).toBe(2);

    await shop.eraseAll();
    expect(await shop.getSettings()).toBeNull();
    await refused(shop.undoRestore(), 'notFound');
  });
});

test('a video is refused from its first bytes', async () => {
  const { shop } = await openShop();
  const read = jest.fn(async (_offset, length) => new Uint8Array(length));
  await refused(shop.checkBackup({ name: 'video.json', size: 2 * LIMITS.backupBytes, read }));
  expect(read).toHaveBeenCalledTimes(1);
});

test('newer, oversized and other files are each refused for their own reason', async () => {
  const { shop, text } = await tradingShop();
  await refused(shop.checkBackup(fileOf('{"format":"tezgah-backup","version":3,"new":1}')), 'newerBackup');
  await refused(shop.checkBackup({ ...fileOf(text), size: LIMITS.backupBytes + 1 }), 'backupTooBig');
  const endless = `{"format":"${'x'.repeat(2 * LIMITS.backupItemBytes)}`;
  for (const other of ['[]', '{}', '42', '{"name":"x"}', `${text}{}`, endless]) {
    await refused(shop.checkBackup(fileOf(other)));
  }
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
