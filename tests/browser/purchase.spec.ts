import { addProduct, button, expect, field, openShop, openTab, test } from './shop';

test('a purchase on account raises stock, averages the cost and is owed to the supplier', async ({
  page,
}) => {
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last();
  await openShop(page);
  await addProduct(page, { name: 'Tea 1kg', price: '120', cost: '90', qty: '2' });
  await openTab(page, 'More');
  await button(page, /^Purchases/).click();
  await button(page, 'New purchase').click();

  await field(page, 'Search or scan a product').fill('tea');
  await button(page, /^Tea 1kg In stock/).click();
  await field(page, 'Quantity').fill('10');
  await field(page, 'Unit cost').fill('100');
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'On account' }).click();
  await button(page, 'Save purchase · ₺1,000.00').click();
  await expect(shown('Pick a supplier to buy on account')).toBeVisible();

  await button(page, /^Choose a supplier/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Rize Tea');
  await button(page, /^Add .*Rize Tea/).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, /^Save purchase/).click();
  await expect(button(page, /^Purchase · Rize Tea/)).toContainText('₺1,000.00');

  await button(page, 'Back').last().click();
  await openTab(page, 'Ledger');
  await page.getByRole('radio', { name: /^Suppliers/ }).click();
  await expect(button(page, /^Rize Tea/)).toContainText('₺1,000.00');
  await openTab(page, 'Stock');
  await button(page, /^Tea 1kg.*12 piece/).click();
  await expect(shown('₺98.33')).toBeVisible();
});
