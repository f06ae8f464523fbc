import type { Page } from '@playwright/test';
import { button, expect, field, openShop, openTab, test } from './shop';

async function openSettings(page: Page) {
  await openShop(page);
  await openTab(page, 'More');
  await button(page, /Settings/).click();
}

async function tryPin(page: Page, pin: string) {
  await field(page, 'PIN').fill(pin);
  await button(page, 'Unlock').click();
}

test('settings ask before losing text, switch language at once and outlast a restart', async ({ page }) => {
  await openSettings(page);
  await field(page, 'Shop name').fill('Yıldız Bakkal');
  await button(page, 'Back').click();
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByText('Türkçe').click();
  await button(page, 'Geri').click();
  await expect(button(page, /Ayarlar.*Yıldız Bakkal/)).toBeVisible();
  await page.reload();
  await openTab(page, 'More');
  await expect(button(page, /Ayarlar.*Yıldız Bakkal/)).toBeVisible();
});

test('the PIN locks the shop, waits after five wrong tries, and yields only to erasing', async ({ page }) => {
  await openSettings(page);
  await button(page, /Set a PIN/).click();
  await field(page, 'New PIN').fill('2580');
  await field(page, 'New PIN again').fill('2580');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(button(page, /Remove PIN/)).toBeVisible();

  await page.reload();
  await tryPin(page, '2580');
  await expect(page.getByTestId('tab-More')).toBeVisible();

  await page.reload();
  for (let tries = 0; tries < 5; tries += 1) await tryPin(page, '1111');
  await expect(page.getByText(/Too many wrong tries/)).toBeVisible();
  await page.reload();
  await expect(button(page, 'Unlock')).toBeDisabled();
  await expect(page.getByTestId('tab-More')).toHaveCount(0);

  await button(page, 'I forgot my PIN').click();
  await expect(button(page, 'Erase everything')).toBeDisabled();
  await field(page, 'Type ERASE to confirm').fill('erase');
  await button(page, 'Erase everything').click();
  await expect(field(page, 'Shop name')).toHaveValue('');
});

test('a second tab says that the app is open elsewhere', async ({ page, context }) => {
  await openShop(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Tezgah is open in another tab')).toBeVisible();
});
