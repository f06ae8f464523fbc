// The fixtures are frozen: every later version must open them and find the same shop.
import { readFileSync } from 'node:fs';
import { restore } from './support/backups';
import { format1Folder, launch } from './support/phone';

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
  await expectFormat1Shop((await launch(format1Folder())).shop);
});

test('restores a backup of format 1', async () => {
  const { keeper, shop } = await launch();
  await restore(keeper, readFileSync('tests/fixtures/format-1.json'));
  await expectFormat1Shop(shop);
});
