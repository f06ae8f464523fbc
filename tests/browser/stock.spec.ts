import { confirmTwice, pressTwice } from './goods';
import { addProduct, button, expect, field, openShop, openTab, test } from './shop';

const TEA = { name: 'Tea 1kg', price: '120.00', cost: '90.00', qty: '10', threshold: '3' };

test.beforeEach(async ({ page }) => {
  await openShop(page);
  await addProduct(page, TEA);
});

test('a new product is listed with its quantity, and can be deleted while it has no history', async ({
  page,
}) => {
  await button(page, /^Tea 1kg.*10 pieces$/).click();
  await expect(page.getByText('10 left')).toBeVisible();
  await expect(button(page, 'Send back')).toHaveCount(0);
  await button(page, 'Edit').click();
  await confirmTwice(page, 'Delete');
  await expect(page.getByText('No products yet')).toBeVisible();
});

test('a product that was sold can only be archived, and keeps its history', async ({ page }) => {
  await openTab(page, 'Sell');
  await button(page, /^Tea 1kg/).click();
  await button(page, /^Confirm/).click();
  await button(page, 'New sale').click();

  await openTab(page, 'Stock');
  await button(page, /^Tea 1kg.*9 pieces$/).click();
  await button(page, 'Edit').click();
  await expect(button(page, 'Archive')).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);
  await confirmTwice(page, 'Archive');

  await button(page, 'Archived · 1').click();
  await button(page, /^Tea 1kg.*Archived$/).click();
  await expect(button(page, /^Sale #1.*9 left$/)).toBeVisible();
  await pressTwice(page, 'Bring back');
  await expect(button(page, 'Adjust stock')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a loss, a count and a price change all reach the list', async ({ page }) => {
  await button(page, /^Tea 1kg.*10 pieces$/).click();
  await button(page, 'Adjust stock').click();
  await page.getByRole('radio', { name: 'Loss' }).click();
  await field(page, 'Quantity lost').fill('2');
  await expect(page.getByRole('dialog')).toContainText('₺180.00');
  await button(page, 'Save').click();
  await expect(page.getByText('8 left')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Stock count').click();
  await field(page, 'Counted: Tea 1kg').fill('3');
  await button(page, 'Review count (1)').click();
  await expect(page.getByRole('dialog')).toContainText('−5 pieces');
  await button(page, 'Save count').click();

  await button(page, 'Stock tools').click();
  await button(page, /^Change prices/).click();
  await button(page, 'Select all').click();
  await button(page, 'Set new prices (1)').click();
  await expect(field(page, 'Percentage')).toBeFocused();
  await page.keyboard.type('12.5');
  await button(page, 'Apply (1)').click();
  await expect(button(page, /^Tea 1kg.*₺135\.00.*3 pieces.*Low stock$/)).toBeVisible();
});
