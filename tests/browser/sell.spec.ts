import type { Page } from '@playwright/test';
import { addProduct, button, expect, field, openShop, openTab, test } from './shop';

const tea = (page: Page) => button(page, /^Tea 1kg, ₺/);
const method = (page: Page, name: string) => page.getByRole('radio', { name });
const confirm = (page: Page, amount: string) => button(page, `Confirm ₺${amount}`);

async function shopWithTea(page: Page) {
  await openShop(page);
  await expect(button(page, 'Add your first product')).toBeVisible();
  await addProduct(page, { name: 'Tea 1kg', price: '120', cost: '90', qty: '10', threshold: '3' });
  await openTab(page, 'Sell');
}

test('an offline cash sale lowers stock once, and a reload loses neither cart nor sale', async ({
  page,
  context,
}) => {
  await shopWithTea(page);
  await tea(page).click({ clickCount: 8 });
  await expect(confirm(page, '960.00')).toBeVisible();
  // The stock list is read after the cart is written, so the write is over once it shows.
  await openTab(page, 'Stock');
  await field(page, 'Search by name or code').fill('coffee');
  await expect(page.getByText('No product matches')).toBeVisible();
  await page.reload();
  await expect(confirm(page, '960.00')).toBeVisible({ timeout: 60_000 });

  await context.setOffline(true);
  await confirm(page, '960.00').dblclick({ delay: 100 });
  await expect(tea(page)).toHaveAccessibleName(/, 2 \S+, Low$/);
  await expect(page.getByText('Sale saved')).toBeVisible();
  await expect(page.getByTestId('tab-Stock')).toContainText('1');

  await context.setOffline(false);
  await page.reload();
  await expect(tea(page)).toHaveAccessibleName(/, 2 \S+, Low$/, { timeout: 60_000 });
  await expect(confirm(page, '0.00')).toBeDisabled();
});

test('credit needs a customer; cash takes 2 taps, card 3 and credit 4, with none between', async ({
  page,
}) => {
  await shopWithTea(page);
  await tea(page).click();
  await method(page, 'On credit').click();
  await button(page, 'Close').click();
  await confirm(page, '120.00').click();
  await expect(page.getByText('Pick a customer to sell on credit')).toBeVisible();
  await button(page, 'Choose').click();
  await field(page, 'Search by name or phone').fill('Sample Cafe');
  await button(page, 'Add “Sample Cafe”').click();
  await confirm(page, '120.00').click();
  await expect(page.getByText('Sale saved')).toBeVisible();

  const pay = confirm(page, '120.00');
  const cash = [tea(page), pay];
  const card = [tea(page), method(page, 'Card'), pay];
  const credit = [tea(page), method(page, 'On credit'), button(page, /Sample Cafe/), pay];
  for (const taps of [cash, card, credit]) {
    for (const target of taps) await target.click();
    await expect(page.getByText('Sale saved')).toBeVisible();
  }
  await expect(tea(page)).toHaveAccessibleName(/, 6 \S+$/);
});

test('an unknown code becomes a product, and twenty scans add twenty items', async ({ page }) => {
  await openShop(page);
  const search = field(page, 'Search or scan a code');
  await search.pressSequentially('8690001\n');
  await button(page, 'Add').click();
  await button(page, 'New product').click();
  await field(page, 'Name').fill('Gum');
  await field(page, 'Sale price').fill('5');
  await button(page, 'Save').click();
  await expect(confirm(page, '5.00')).toBeVisible();

  await search.pressSequentially('8690001\n'.repeat(20), { timeout: 60_000 });
  await confirm(page, '105.00').click();
  await expect(page.getByText('Sale saved')).toBeVisible();
});
