import { writeFile } from 'node:fs/promises';
import { createMemoryStorage } from '@/apis/memory/storage';
import { createRepository } from '@/src/service/repository';
import { NOW, createDice, seedShop } from '@/tools/bench/seed';
import { restoreShop } from '@/tools/browser';
import { faultsOn } from './days/inspect';
import { addProduct, button, expect, field, openShop, openTab, scrollDown, test } from './shop';

test('a sale and an expense show in the day’s report, its PDF and the drawer count', async ({ page }) => {
  await openShop(page);
  await addProduct(page, { name: 'Tea 1kg', price: '120', cost: '90', qty: '10' });
  await openTab(page, 'Sell');
  await button(page, /^Tea 1kg, ₺/).click({ clickCount: 8 });
  await button(page, 'Confirm ₺960.00').click();
  await expect(page.getByText('Sale saved')).toBeVisible();

  await openTab(page, 'More');
  await button(page, /Income and expenses/).click();
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill('100');
  await button(page, 'Save').click();
  await expect(button(page, /^Expense: Other.*₺100\.00/)).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Reports');
  await expect(button(page, /^Gross profit/)).toContainText('₺240.00');
  await expect(button(page, /^Net earnings/)).toContainText('₺140.00');
  await scrollDown(page);
  await expect(page.getByRole('group', { name: 'Top 10 by revenue' })).toContainText('Tea 1kg');
  await button(page, 'Export PDF').click();
  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', /₺140\.00.*<svg.*Tea 1kg/);

  await button(page, 'End of day').click();
  for (const [task, amount] of [
    ['Enter what the day began with', '200'],
    ['Count the drawer', '1050'],
  ]) {
    await button(page, task).click();
    await field(page, 'Counted').fill(amount);
    await button(page, 'Save the count').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(page.getByText('Short', { exact: true }).locator('..')).toContainText('₺10.00');
});

test('with the app open, the comparison follows the hour and Today moves on at midnight', async ({
  page,
}) => {
  const sales = button(page, /^Sales ₺/);
  await page.clock.install({ time: new Date(2026, 2, 2, 23, 10) });
  await openShop(page);
  await addProduct(page, { name: 'Tea', price: '120', qty: '10' });
  await openTab(page, 'Sell');
  for (const clickCount of [3, 1]) {
    await button(page, /^Tea, ₺/).click({ clickCount });
    await button(page, `Confirm ₺${120 * clickCount}.00`).click();
    await button(page, 'New sale').click();
    await page.clock.setSystemTime(new Date(2026, 2, 9, 22, 10));
  }

  await openTab(page, 'Reports');
  await expect(sales).toHaveAccessibleName('Sales ₺120.00');
  await page.clock.fastForward('01:00:00');
  await expect(sales).toHaveAccessibleName('Sales ₺120.00 ▼ ₺240.00 less');
  await page.clock.fastForward('01:00:00');
  await expect(page.getByText('10 Mar 2026, Tuesday')).toBeVisible();
  await expect(sales).toHaveAccessibleName('Sales ₺0.00');
});

test('every customer’s volume is one tap away', async ({ page }, testInfo) => {
  const [storage, dice, pieces] = [createMemoryStorage(), createDice(3), []];
  await seedShop(storage, { products: 20, parties: 30, sales: 200, days: 1 }, dice);
  const shop = createRepository({ storage, now: () => NOW, newId: dice.newId });
  await shop.saveSettings({ language: 'en' });
  await shop.exportBackup(async (text) => void pieces.push(text));
  await writeFile(testInfo.outputPath('shop.json'), pieces);
  const eleventh = (await shop.partyVolumes({ from: '2026-06-30', to: '2026-06-30' }, 'customer')).items[10];
  const row = button(page, new RegExp(`^${eleventh.name} Sales`));

  await page.clock.setSystemTime(NOW);
  await page.goto('/');
  await restoreShop(page, testInfo.outputPath('shop.json'));
  await openTab(page, 'Reports');
  await scrollDown(page);
  await button(page, /^Customer volume/).click();
  await expect(row).toBeVisible();
  expect(await faultsOn(page)).toEqual([]);
});
