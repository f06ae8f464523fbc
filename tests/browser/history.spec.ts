import { addProduct, button, expect, field, openShop, openTab, test } from './shop';

test('a sale is reprinted, part returned, and voided back into stock', async ({ page }) => {
  await openShop(page);
  await addProduct(page, { name: "M&M's <45g>", price: '120', cost: '90', qty: '10' });
  await openTab(page, 'Sell');
  for (let taps = 0; taps < 8; taps++)
    await button(page, /^M&M's <45g>, /)
      .first()
      .click();
  await button(page, 'Confirm ₺960.00').click();
  await button(page, 'New sale').click();
  await openTab(page, 'More');
  await button(page, /Sales history/).click();
  await button(page, /#1/).click();

  await button(page, 'Print/Share PDF').click();
  await expect(page.frameLocator('#print-frame').locator('body')).toContainText("M&M's <45g>");

  const voidRecord = async () => {
    await button(page, 'Void').last().click();
    await button(page.getByRole('dialog'), 'Void').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  await button(page, 'Take a return').click();
  await field(page, "M&M's <45g>").fill('2');
  await button(page, 'Refund ₺240.00').click();
  await button(page, /^Return/).click();
  await voidRecord();
  await button(page, 'Back').last().click();
  await voidRecord();

  await page.reload();
  await expect(button(page, /^M&M's <45g>, ₺120.00, 10/)).toBeVisible();
  await openTab(page, 'Reports');
  await expect(button(page, /^Sales.{0,2}₺0\.00/)).toBeVisible();
});
