// `format-1-odd` was written by the format 1 release. It holds what later rules treat otherwise: a closing with
// records after it, an opening dated after a payment, more paid now than the total, and a sale of unknown cost.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from '@jest/globals';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { upgradeShop } from '@/src/service/upgrade';
import { loadBackup } from '@/src/service/backup/load';
import { fileFeed } from '@/src/service/backup/read';
import { nodeDriver } from '@/tools/nodeDriver';
import { fileOf } from '../support/backups';
import { bookkeeper } from '../support/books';
import { correct } from '../support/history';
import { STORAGES, openShop } from '../support/shop';

const FIXTURE = 'tests/fixtures/format-1-odd';
const folder = mkdtempSync(join(tmpdir(), 'tezgah-'));
afterAll(() => rmSync(folder, { recursive: true }));

function copied() {
  const path = join(mkdtempSync(join(folder, 'shop-')), 'shop.db');
  copyFileSync(`${FIXTURE}.db`, path);
  return path;
}

const WAYS = {
  database: () => openShop(() => STORAGES.sqlite(nodeDriver(copied()))),
  async backup() {
    const bytes = readFileSync(`${FIXTURE}.json`);
    const opened = await openShop();
    await opened.storage.write((tables) => loadBackup(tables, fileFeed(fileOf(bytes))));
    return opened;
  },
};

describe.each(Object.entries(WAYS))('from a format 1 %s', (_name, open) => {
  async function upgraded() {
    const books = bookkeeper(await open());
    books.at(5);
    return books;
  }

  test('a closing keeps its figures, and the drawer runs on from it', async () => {
    const { shop, drawer } = await upgraded();
    expect(await shop.drawer('2026-03-02')).toMatchObject({
      counts: [
        { total: 10000, expected: null },
        { total: 42500, expected: 43000 },
      ],
      figures: { cashChange: 35000, putIn: 5000, takenOut: 2000 },
    });
    expect((await drawer()).expected).toBe(54500);
    expect(await shop.audit()).toEqual([]);
  });

  test('balances stay, and only a late opening moves', async () => {
    const { party } = await upgraded();
    expect([await party('cafe'), await party('mill')]).toMatchObject([
      { balance: -3000 },
      { balance: 300000, owedSince: '2026-02-27' },
    ]);
  });

  test('a 0 is real, a code still scans, and categories are one whatever their case', async () => {
    const { shop } = await upgraded();
    expect((await shop.listProducts({ lowOnly: true })).items).toMatchObject([{ id: 'salt' }]);
    expect((await shop.scan('42')).product.id).toBe('tea');
    expect(await shop.categories()).toMatchObject([{ name: 'Drinks', count: 2 }]);
  });

  test('a line of unknown cost stays so until the next purchase', async () => {
    const { shop, buy, figures } = await upgraded();
    await correct(shop, 'delivery', 'same');
    expect(await figures(2)).toMatchObject({ uncosted: 15000, gross: 21000 });
    await buy('next', [['bread', 10000, 1400]]);
    expect(await figures(2)).toMatchObject({ uncosted: 0, gross: 8000 });
  });
});

test('a parked cart comes through', async () => {
  const { parked } = await (await WAYS.database()).shop.loadCarts();
  expect(parked).toMatchObject([
    { lines: [{ productId: 'tea', unitPrice: 12000 }], discount: { value: 1000 } },
  ]);
});

test('an upgrade that fails leaves the old file as it was', async () => {
  const path = copied();
  const failing = async (...args) => {
    await upgradeShop(...args);
    throw new Error('The disk is full');
  };
  await expect(openSqliteStorage(nodeDriver(path), failing)).rejects.toThrow('The disk is full');
  expect(readFileSync(path).equals(readFileSync(`${FIXTURE}.db`))).toBe(true);
});

test('an unreadable setting or cart falls back alone', async () => {
  const { shop, storage } = await WAYS.database();
  await storage.write(async (tables) => {
    const carts = JSON.parse(await tables.getState('carts'));
    await tables.putState('carts', JSON.stringify({ ...carts, open: { id: 'open', lines: 7 } }));
    await tables.putState('settings', JSON.stringify({ shopName: 'Corner Shop', language: 'xx' }));
  });
  expect(await shop.loadCarts()).toMatchObject({ open: null, parked: [{ id: 'parked' }] });
  expect(await shop.getSettings()).toMatchObject({ shopName: 'Corner Shop', language: 'en', currency: '₺' });
});
