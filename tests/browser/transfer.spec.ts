import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, expect, openShop, openTab, test } from './shop';

async function choose(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

test('a Turkish Excel file becomes products that sell and export', async ({ page }) => {
  await openShop(page);
  await openTab(page, 'Stock');
  await button(page, 'Import from CSV').click();
  await choose(page, Buffer.from('PK\x03\x04'));
  await expect(page.getByText('Save this spreadsheet as CSV')).toBeVisible();

  await choose(page, Buffer.from('Ad;Etiket;Miktar\r\n\xdeeker;1.250;10\r\nTuz;sor;3\r\n', 'latin1'));
  await page.getByText('Turkish Windows').click();
  await page.getByText('Not in the file').click();
  await page.getByText('Etiket').click();
  await page.getByText('12,50, with a comma').click();
  await expect(page.getByText('Line 3 · Tuz')).toBeVisible();
  await button(page, 'Import (1)').click();
  await expect(page.getByText('Imported: 1 new, 0 updated')).toBeVisible();

  await openTab(page, 'Sell');
  await button(page, /^Şeker, ₺/).click();
  await button(page, 'Confirm ₺1,250.00').click();
  await expect(page.getByText('Sale saved')).toBeVisible();

  await openTab(page, 'Stock');
  await button(page, 'Stock tools').click();
  const download = page.waitForEvent('download');
  await page.getByText('Export to CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Şeker,,piece,1250.00,,9,');
});
