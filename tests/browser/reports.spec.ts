import { addProduct, button, expect, field, openShop, openTab, test } from './shop';

test('a sale and an expense show in the day’s report, its PDF and the drawer count', async ({ page }) => {
  await openShop(page);
  await addProduct(page, { name: 'Tea 1kg', price: '120', cost: '90', qty: '10' });
  await openTab(page, 'Sell');
  await button(page, /^Tea 1kg, ₺/).click({ clickCount: 8 });
  await button(page, 'Confirm ₺960.00').click();
  await expect(page.getByText('Sale saved')).toBeVisible();

  await openTab(page, 'More');
  await button(page, /Expenses/).click();
  await button(page, 'Add expense').click();
  await field(page, 'Amount').fill('100');
  await button(page, 'Save').click();
  await expect(button(page, /Other.*₺100\.00/)).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Reports');
  await expect(button(page, /^Gross profit/)).toContainText('₺240.00');
  await expect(button(page, /^Net earnings/)).toContainText('₺140.00');
  await expect(page.getByRole('group', { name: 'Top 10 by revenue' })).toContainText('Tea 1kg');
  await button(page, 'Export PDF').click();
  await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', /₺140\.00.*<svg.*Tea 1kg/);

  await button(page, /count the drawer/).click();
  await field(page, 'In the drawer at opening').fill('200');
  await expect(page.getByText('₺1,060.00')).toBeVisible();
  await field(page, 'Counted').fill('1050');
  await button(page, 'Save the count').click();
  await expect(page.getByText(/^Counted on/)).toBeVisible();
  await expect(page.getByText('Short', { exact: true }).locator('..')).toContainText('₺10.00');
});
