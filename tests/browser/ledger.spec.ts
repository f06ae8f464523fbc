import type { Page } from '@playwright/test';
import { addProduct, button, doubleTap, expect, field, openShop, openTab, test } from './shop';

const balance = (page: Page) => page.getByRole('group', { name: 'Balance now' });
const row = (page: Page, name: RegExp) => button(page, name).filter({ visible: true });

async function addCustomer(page: Page, name: string, opening = '') {
  await openTab(page, 'Ledger');
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Opening balance (optional)').fill(opening);
  await doubleTap(button(page, 'Save'));
  await expect(page.getByTestId('tab-Ledger')).toBeVisible();
}

async function takePayment(page: Page, amount: string) {
  await button(page, 'Take payment').click();
  await field(page, 'Amount').fill(amount);
  await button(page, 'Save payment').click();
}

test('a credit sale is receivable, and a dated payment lowers it', async ({ page }) => {
  await openShop(page);
  await addProduct(page, { name: 'Coffee beans', price: '250', qty: '10' });
  await addCustomer(page, 'Sample Cafe');
  await expect(row(page, /^(Sample Cafe|All)/)).toHaveText([/^Sample Cafe/]);
  await row(page, /^Sample Cafe/).click();
  await button(page, 'New sale').click();
  await row(page, /^Coffee beans/).click();
  await page.getByText('On credit', { exact: true }).click();
  await button(page, /^Confirm/).click();
  await button(page, 'New sale').click();

  await openTab(page, 'Ledger');
  await expect(page.getByRole('radio', { name: 'Total receivable' })).toContainText('₺250.00');
  await row(page, /^Sample Cafe/).click();
  await takePayment(page, '100');
  await expect(balance(page)).toHaveText('₺150.00owes you');
  await expect(row(page, /^Payment · Cash/)).toContainText(
    new RegExp(`${new Date().getDate()} \\w{3} \\d{4}`),
  );
});

test('a mistyped payment is voided, and the debt is paid in four taps', async ({ page }) => {
  await openShop(page);
  await addCustomer(page, 'Sample Cafe', '150');
  await row(page, /^Sample Cafe/).click();
  await takePayment(page, '0');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await field(page, 'Amount').fill('1500');
  await expect(page.getByText('More than the ₺150.00 owed.')).toBeVisible();
  await button(page, 'Save payment').click();
  await expect(balance(page)).toHaveText('₺1,350.00in credit');

  await row(page, /^Payment · Cash/).click();
  await button(page, 'Void').click();
  await button(page.getByRole('dialog'), 'Void').click();
  await expect(page.getByText(/^Voided on/)).toBeVisible();
  await button(page, 'Back').last().click();
  await expect(balance(page)).toHaveText('₺150.00owes you');
  await expect(row(page, /^Payment · Cash/)).toContainText('Voided');
  await button(page, 'Back').click();

  await row(page, /^Sample Cafe/).click();
  await button(page, 'Take payment').click();
  await button(page, 'All of it: ₺150.00').click();
  await button(page, 'Save payment').click();
  await expect(balance(page)).toHaveText('₺0.00settled');
});
