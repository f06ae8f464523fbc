import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { workbook } from '../node/support/workbook';
import { button, doubleTap, expect, openShop, openTab, test } from './shop';

async function choose(page: Page, content: string | Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  await (await chooser).setFiles({ name: 'list', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function pickTool(page: Page, name: string) {
  await openTab(page, 'Stock');
  await button(page, 'Stock tools').click();
  await page.getByText(name).last().click();
}

test.beforeEach(async ({ page }) => {
  await openShop(page);
  await openTab(page, 'Stock');
  await button(page, 'Import from a file').click();
});

test('a Turkish Excel file becomes products that sell and export', async ({ page }) => {
  await choose(page, '\x09\x04\x06\x00');
  await expect(page.getByText('This is an old Excel workbook')).toBeVisible();

  await choose(page, Buffer.from('Ad;Etiket;Miktar\r\n\xdeeker;1.250;10\r\nTuz;sor;3\r\n', 'latin1'));
  await page.getByText('Turkish Windows').click();
  await page.getByText('Choose', { exact: true }).click();
  await page.getByText('Etiket').click();
  await page.getByText('12,50, with a comma').click();
  await expect(page.getByText('Line 3 · Tuz')).toBeVisible();
  await doubleTap(button(page, 'Import (1)'));
  await expect(page.getByText('Imported: 1 new, 0 updated')).toBeVisible();

  await openTab(page, 'Sell');
  await button(page, /^Şeker, ₺/).click();
  await button(page, 'Confirm ₺1,250.00').click();
  await expect(page.getByText('Sale saved')).toBeVisible();

  const download = page.waitForEvent('download');
  await pickTool(page, 'Export to CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Şeker,,,,piece,1250.00,,9,');
});

test("a workbook's tab of new prices says what it changes, and changes it once", async ({ page }) => {
  const file = workbook({
    Liste: [
      ['Ad', 'Barkod', 'Fiyat'],
      ['Çay', 8690000000036, 120],
    ],
    Zam: [
      ['Barkod', 'Fiyat'],
      [8690000000036, 132.5],
    ],
  });
  async function open(tab: string) {
    await choose(page, file);
    await page.getByText(tab, { exact: true }).click();
  }
  await open('Liste');
  await button(page, 'Import (1)').dblclick();
  await pickTool(page, 'Import from a file');
  await open('Zam');
  await expect(page.getByText('Sale price: ₺120.00 → ₺132.50')).toBeVisible();
  await button(page, 'Import (1)').click();
  await expect(page.getByText('Imported: 0 new, 1 updated')).toBeVisible();
  await pickTool(page, 'Import from a file');
  await open('Zam');
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('a long list can be cancelled while it is read, and while it is saved', async ({ page }) => {
  const list = `Name,Price,Qty\n${Array.from({ length: 40_000 }, (_, n) => `Item ${n},1,2`).join('\n')}`;
  await choose(page, list);
  await button(page, 'Cancel').click();
  await expect(page.getByText('Reading the file…')).toBeHidden();

  await choose(page, list);
  await button(page, 'Import (40000)').click();
  await expect(page.getByText('Importing…')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByText('Cancelled')).toBeVisible();

  await choose(page, 'Name,Price\nItem 0,1');
  await expect(page.getByText('To be added')).toBeVisible();
});
