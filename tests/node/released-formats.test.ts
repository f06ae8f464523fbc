// The fixtures are frozen: every later version must open them and find the same shop.
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { restore } from './support/backups';
import { launch, newFolder } from './support/phone';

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

/** It holds every kind of record, with voids and corrections. */
async function expectFormat2Shop(shop) {
  const { figures } = await shop.report({ from: '2026-01-01', to: '2026-03-31' });
  const { customer, supplier } = await shop.ledgerSummary();
  expect({
    ...figures,
    receivable: customer.owed,
    payable: supplier.owed,
    stockValue: (await shop.stockSummary()).value,
    drawer: (await shop.drawer('2026-04-02')).expected,
  }).toMatchObject({
    sales: 1229379,
    transfer: 85487,
    gross: 165858,
    result: 117525,
    cashChange: 237713,
    ownUse: 28790,
    countShort: 29299,
    receivable: 331751,
    payable: 14025,
    stockValue: 135376,
    drawer: 45684,
  });
  const dues = ['2026-03-31', '2026-04-30', '2026-05-31'].map((day) => ({ day, amount: 9000 }));
  expect(await shop.getParties(['kiosk'])).toMatchObject([{ dues, wholesale: true, termDays: 14 }]);
  expect([...(await shop.getProducts(['Soda'])), ...(await shop.getProducts(['Gömlek · M']))]).toMatchObject([
    {
      codes: ['8690000000012', 'S-1'],
      pack: { size: 24000, price: 27000, code: '18690000000019' },
      quantity: 124000,
      wholesalePrice: 1200,
      pinned: true,
    },
    { family: { name: 'Gömlek', size: 'M', position: 1 }, counted: false },
  ]);
  expect(await shop.getSettings()).toMatchObject({ shopDetails: 'Çarşı 4', scaleLabels: 'weight' });
  expect(await shop.audit()).toEqual([]);
}

async function opened(format) {
  const folder = newFolder();
  copyFileSync(`tests/fixtures/format-${format}.db`, join(folder, 'shop.db'));
  return (await launch(folder)).shop;
}

describe.each([
  [1, expectFormat1Shop],
  [2, expectFormat2Shop],
])('format %i', (format, expectShop) => {
  test('opens as a database', async () => {
    await expectShop(await opened(format));
  });

  test('restores from a backup', async () => {
    const { keeper, shop } = await launch();
    await restore(keeper, readFileSync(`tests/fixtures/format-${format}.json`));
    await expectShop(shop);
  });
});

test('a database of format 2 keeps the work that was under way', async () => {
  const shop = await opened(2);
  expect((await shop.loadCarts()).parked).toMatchObject([{ name: 'Masa 4', lines: [{ unitPrice: 1600 }] }]);
  expect(await shop.loadUnfinished('count')).toMatchObject({ entries: [{ quantity: 122000, seen: 124000 }] });
});
