import { addProduct, button, expect, field, openShop, openTab, test } from './shop';

test('an unknown code becomes a product in the cart, paid partly by card', async ({ page }) => {
  await openShop(page);
  await addProduct(page, { name: 'Tea', price: '120', qty: '10' });
  await openTab(page, 'Sell');
  await field(page, 'Search or scan a code').fill('8690001');
  await page.keyboard.press('Enter');
  await button(page, 'Add').click();
  await button(page, 'New product').click();
  await field(page, 'Name').fill('Soap');
  await field(page, 'Sale price').fill('50');
  await field(page, 'Starting quantity').fill('9');
  await button(page, 'Save').click();

  await button(page, 'Cart · 1').click();
  await button(page, /Part by card/).click();
  await page.getByRole('textbox').filter({ visible: true }).last().fill('20');
  await button(page, 'Apply').click();
  await button(page, 'Confirm ₺50.00').click();
  await expect(page.getByText('Sale saved')).toBeVisible();
  await openTab(page, 'Reports');
  await expect(button(page, /^Cash.*₺30\.00/).first()).toBeVisible();
  await expect(button(page, /^Card.*₺20\.00/).first()).toBeVisible();
});

test('an edited price reaches the till, and a product archived while in the cart is refused', async ({
  page,
}) => {
  await openShop(page);
  await addProduct(page, { name: 'Tea', price: '120', qty: '10' });
  const edit = async () => {
    await openTab(page, 'Stock');
    await button(page, /^Tea/).last().click();
    await button(page, /^Edit/).click();
  };
  await edit();
  await field(page, 'Sale price').fill('130,5');
  await button(page, 'Save').click();
  await expect(field(page, 'Sale price')).toHaveCount(0);
  await button(page, 'Back').click();
  await openTab(page, 'Sell');
  await button(page, /^Tea, ₺130.50/).click();
  await button(page, 'Confirm ₺130.50').click();
  await button(page, /^Tea, ₺130.50/).click();

  await edit();
  await button(page, /^Archive/).click();
  await button(page.getByRole('dialog'), /^Archive/).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await button(page, 'Confirm ₺130.50').click();
  await expect(page.getByText(/archived.*\(Tea\)/)).toBeVisible();
  await expect(button(page, 'Cart · 1')).toBeVisible();
});
