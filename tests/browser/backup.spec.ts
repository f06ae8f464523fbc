import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { nodeDriver } from '@/tools/nodeDriver';
import { confirmTwice, pressTwice } from './goods';
import { addProduct, button, expect, field, openShop, openTab, test } from './shop';

async function chooseFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from a file').click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function restore(page: Page, backup: Buffer) {
  await chooseFile(page, backup);
  await expect(page.getByText('Restore Corner Grocery?')).toBeVisible();
  await expect(button(page, 'Replace all data')).toBeDisabled();
  await confirmRestore(page);
}

async function openBackups(page: Page) {
  await openTab(page, 'More');
  await button(page, /Backup and restore/).click();
}

async function exportBackup(page: Page): Promise<Buffer> {
  await openBackups(page);
  const download = page.waitForEvent('download');
  await button(page, 'Export backup').click();
  await button(page, 'Yes, I kept it').click();
  await expect(page.getByText('None yet', { exact: true })).toHaveCount(0);
  await button(page, 'Back').click();
  return readFile(await (await download).path());
}

test('a backup brings an erased shop back, and a renamed image is refused', async ({ page }) => {
  await openShop(page);
  await addProduct(page, { name: 'Tea 1kg', price: '120', cost: '90', qty: '10' });
  await openTab(page, 'Ledger');
  await button(page, 'Add customer').first().click();
  await field(page, 'Name').fill('Sample Cafe');
  await field(page, 'Opening balance (optional)').fill('250');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveCount(0);
  await page.reload();
  const backup = await exportBackup(page);

  await button(page, /Settings/).click();
  await button(page, /Erase all data/).click();
  await field(page, 'Type ERASE to confirm').fill('ERASE');
  await button(page, 'Erase everything').click();
  await expect(button(page, 'Open my shop')).toBeVisible();

  await chooseFile(page, await readFile('assets/icon.png'));
  await expect(page.getByText('This is not a valid backup', { exact: true })).toBeVisible();
  await restore(page, backup);
  await openTab(page, 'Stock');
  await expect(button(page, /Tea 1kg.*10/)).toBeVisible();
  await openTab(page, 'Ledger');
  await expect(button(page, /Sample Cafe.*250\.00/)).toBeVisible();
});

async function confirmRestore(page: Page) {
  await field(page, 'Type RESTORE to confirm').fill('restore');
  await button(page, 'Replace all data').click();
  await expect(page.getByText('Corner Grocery is restored')).toBeVisible();
}

/** Closes the app, and writes into the file that the browser's SQLite knows as shop.db. */
async function overwriteShop(page: Page, offset: number, bytes: number[]) {
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
  const write = () =>
    page.evaluate(
      async (change) => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const file of pool.values()) {
          // Each file of the pool starts with 4 KB that hold its name.
          if ((await (await file.getFile()).slice(0, 9).text()) !== '/shop.db\0') continue;
          const stream = await file.createWritable({ keepExistingData: true });
          await stream.write({
            type: 'write',
            position: 4096 + change.offset,
            data: new Uint8Array(change.bytes),
          });
          await stream.close();
        }
      },
      { offset, bytes },
    );
  // SQLite's worker lets go of its files a moment after the page has gone.
  await expect(write).toPass();
  await page.goto('/');
}

test('the shop outlasts two wrong restores', async ({ page }) => {
  await openShop(page);
  const backup = await exportBackup(page);
  await addProduct(page, { name: 'Sugar', price: '40' });
  for (let tries = 0; tries < 2; tries++) {
    await openBackups(page);
    await restore(page, backup);
    await page.reload();
  }
  await openBackups(page);
  await button(page, /Before a restore/)
    .nth(1)
    .click();
  await confirmRestore(page);
  await expect(button(page, /^Sugar/)).toBeVisible();
});

test('damage that is met while selling leads to the daily copy, and the cart is kept', async ({ page }) => {
  await page.clock.install();
  await openShop(page);
  await addProduct(page, { name: 'Sugar', price: '40', qty: '10' });
  await openBackups(page);
  await expect(async () => {
    await page.clock.fastForward(15_000);
    await expect(button(page, /Daily copy/)).toBeVisible({ timeout: 1000 });
  }).toPass();

  // Which page holds the table of totals follows from the schema.
  const db = nodeDriver();
  await openSqliteStorage(db, async () => undefined);
  const [{ rootpage }] = await db.all(`SELECT rootpage FROM sqlite_schema WHERE name = 'figure_totals'`, []);
  await overwriteShop(page, (rootpage - 1) * 2048, Array(2048).fill(0));
  await button(page, /^Sugar/).click();
  await button(page, /^Confirm/).click();

  await expect(page.getByText(/The latest safety copy is from/)).toBeVisible();
  await pressTwice(page, 'Bring back the copy');
  await confirmRestore(page);
  await button(page, /^Confirm/).click();
  await expect(page.getByText('Sale saved')).toBeVisible();
});

test('a damaged shop with no copy starts empty only after the question', async ({ page }) => {
  await openShop(page);
  await overwriteShop(page, 0, Array(2048).fill(0));
  await confirmTwice(page, 'Start an empty shop', 'Yes, start empty');
  await expect(field(page, 'Shop name')).toHaveValue('');
});

test('a shop of format 1 is copied and upgraded at launch', async ({ page }) => {
  await openShop(page);
  // Bytes 18 and 19 say that the file has no WAL, as none has in a browser.
  await overwriteShop(page, 0, [...(await readFile('tests/fixtures/format-1.db')).fill(1, 18, 20)]);
  await openBackups(page);
  await button(page, /Before an app update/).click();
  await expect(page.getByRole('dialog').getByText('Customers and suppliers')).toBeVisible();
});
