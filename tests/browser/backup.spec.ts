import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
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
  await field(page, 'Type RESTORE to confirm').fill('restore');
  await button(page, 'Replace all data').click();
  await expect(page.getByText('Corner Grocery is restored')).toBeVisible();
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
  await expect(page.getByText('None yet')).toHaveCount(0);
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

test('a restore can be undone', async ({ page }) => {
  await openShop(page);
  const backup = await exportBackup(page);
  await addProduct(page, { name: 'Sugar', price: '40' });
  await openBackups(page);
  await restore(page, backup);
  await button(page, 'Undo the last restore').click();
  await button(page, 'Bring back the earlier data').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await button(page, 'Back').click();
  await openTab(page, 'Stock');
  await expect(button(page, /Sugar/)).toBeVisible();
});
