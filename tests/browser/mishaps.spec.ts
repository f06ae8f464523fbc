import { addProduct, button, expect, field, openShop, openTab, test } from './shop';

const YEAR_MS = 365 * 24 * 3_600_000;

test('a sale with the clock a year ahead is asked about, and can be found afterwards', async ({ page }) => {
  await openShop(page);
  await addProduct(page, { name: 'Tea 1kg', price: '120', qty: '10' });
  await openTab(page, 'Sell');
  async function sellTea() {
    await button(page, /^Tea 1kg/)
      .first()
      .click();
    await button(page, 'Confirm ₺120.00').click();
  }

  await sellTea();
  await expect(button(page, 'Confirm ₺120.00')).toHaveCount(0);

  await page.clock.setSystemTime(Date.now() + YEAR_MS);
  await sellTea();
  await button(page, 'It is wrong').click();
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await button(page, 'Confirm ₺120.00').click();
  await button(page, 'It is right, save').click();
  await expect(button(page, 'Confirm ₺120.00')).toHaveCount(0);

  await page.clock.setSystemTime(Date.now());
  await sellTea();
  await button(page, 'Show that record').click();
  await expect(page.getByRole('heading', { name: /Sale #2/ })).toBeVisible();
});

test('a PIN that cannot be read holds the shop for ten minutes, and loses nothing', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.install();
  await openShop(page);
  await openTab(page, 'More');
  await button(page, /Settings/).click();
  await button(page, /Set a PIN/).click();
  await field(page, 'New PIN').fill('2580');
  await field(page, 'New PIN again').fill('2580');
  await button(page.getByRole('dialog'), 'Save').click();
  await expect(button(page, /Remove PIN/)).toBeVisible();

  await page.evaluate(() => localStorage.setItem('tezgah.vault.pin', 'spoiled'));
  await page.reload();
  await expect(button(page, 'Remove PIN and open')).toBeDisabled();
  await page.clock.runFor('10:00');
  await button(page, 'Remove PIN and open').click();
  await openTab(page, 'More');
  await button(page, /Settings.*Corner Grocery/).click();
  await expect(button(page, /Set a PIN/)).toBeVisible();

  await button(page, 'Share error report').click();
  await expect(page.getByText('Text copied')).toBeVisible();
  const report = await page.evaluate(() => navigator.clipboard.readText());
  expect(report).toContain('readPin: SyntaxError');
  expect(report).not.toContain('spoiled');
});
