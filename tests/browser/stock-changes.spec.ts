import { choose, confirmTwice, openStock, press, sees } from './goods';
import { openSampleShop } from './seeded';
import { button, doubleTap, expect, field, listed, openTab, scan, test } from './shop';

test.use({ viewport: { width: 360, height: 640 } });

const WATER = { codes: ['8690000000011'], pack: { size: 24000, price: null, code: null } };

test('six whole rows show, and search, Reorder and count stay in reach', async ({ page }) => {
  await openSampleShop(page, 'en');
  await openTab(page, 'Stock');
  await expect(button(page, /₺/).nth(5)).toBeInViewport({ ratio: 1 });
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 1500);
  await expect(page.getByText('Stock value at cost')).not.toBeInViewport();
  for (const control of [
    field(page, 'Search by name or code'),
    button(page, 'Reorder list'),
    button(page, 'Stock count'),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
});

test('count, sell two, restart, scan past it, save: the stock is the count less two', async ({ page }) => {
  await openStock(page, { Tea: {} });
  await press(page, 'Stock count');
  await field(page, 'Counted: Tea').fill('9');
  await press(page, 'Back');
  await openTab(page, 'Sell');
  await button(page, /^Tea/).first().click();
  await button(page, /^Tea/).first().click();
  await press(page, 'Confirm ₺240.00');
  await sees(page, 'Sale saved');
  await page.reload();
  await openTab(page, 'Stock');
  await press(page, 'Stock count');
  await expect(field(page, 'Counted: Tea')).toHaveValue('9');
  await field(page, 'Counted: Tea').focus();
  await scan(page, '22222222');
  await sees(page, 'Unknown code');
  await press(page, /^Leave out/);
  await sees(page, 'Since you counted: −2 pieces');
  await press(page, 'Review count (1)');
  await sees(page, 'Short, at cost₺90.00');
  await doubleTap(button(page, 'Save count'));
  await expect(button(page, /^Tea.* 7 pieces$/)).toBeVisible();
  await press(page, 'Stock count');
  await expect(field(page, 'Counted: Tea')).toHaveValue('');
});

test('a count takes scans and cases, and Enter on a name shows its matches', async ({ page }) => {
  await openStock(page, { Water: WATER, 'Tea black': { codes: ['8690000000028'] }, 'Tea green': {} });
  await press(page, 'Stock count');
  await expect(field(page, 'Search or scan a code')).toBeFocused();
  await scan(page, '8690000000011');
  const sheet = page.getByRole('dialog');
  await field(sheet, 'Counted: Water (cases)').fill('2');
  await field(sheet, 'Counted: Water').fill('5');
  await page.waitForTimeout(500);
  await scan(page, '8690000000028');
  await expect(field(sheet, 'Counted: Tea black')).toBeFocused();
  await page.keyboard.type('12\n', { delay: 150 });
  await expect(field(page, 'Search or scan a code')).toBeFocused();
  await page.keyboard.type('tea\n');
  await expect(field(page, 'Counted: Water')).toHaveCount(0);
  await expect(field(page, 'Counted: Tea green')).toBeVisible();
  await press(page, 'Review count (2)', 'Save count');
  await expect(button(page, /^Water.*2 cases \+ 5$/)).toBeVisible();
  await expect(button(page, /^Tea black.*12 pieces$/)).toBeVisible();
});

test('an unreadable count is named, and a discarded one changes nothing', async ({ page }) => {
  await openStock(page, { Tea: {} });
  await press(page, 'Stock count');
  await field(page, 'Counted: Tea').fill('2.5');
  await press(page, 'Review count (1)');
  await sees(page, 'The quantity of Tea cannot be read');
  await expect(button(page, 'Save count')).toBeDisabled();
  await press(page, 'Close');
  await confirmTwice(page, 'Discard the count');
  await press(page, 'Stock count');
  await expect(field(page, 'Counted: Tea')).toHaveValue('');
  await sees(page, 'Expected 10 pieces');
});

test('three products that are searched for and ticked in turn all change, once', async ({ page }) => {
  await openStock(page, { Tea: {}, Salt: {}, Rice: {}, Oil: {} });
  await press(page, 'Stock tools', /^Change prices/);
  for (const name of ['Tea', 'Salt', 'Rice']) {
    await field(page, 'Search by name or code').fill(name);
    await expect(button(page, /₺120/)).toHaveText([`${name}₺120.00`].map((text) => new RegExp(text)));
    await press(page, /₺120/);
  }
  await press(page, 'Set new prices (3)');
  await page.getByRole('radio', { name: '₺' }).click();
  await field(page, 'Amount').fill('2.5');
  await doubleTap(button(page, 'Apply (3)'));
  await expect(button(page, /₺122\.50/)).toHaveCount(3);
  await expect(button(page, /^Oil ₺120\.00/)).toBeVisible();
});

test('a sale shows each style once, and two quick touches take back one of two changes', async ({ page }) => {
  await openStock(page, { Belt: {} }, (shop) =>
    shop.saveFamily({
      id: 'coat',
      name: 'Coat',
      sizes: ['S', 'M', 'L'],
      colours: [],
      changes: { salePrice: 200000 },
      cells: [],
    }),
  );
  for (const [belt, coat] of [
    [/^Belt.*₺108/, /^Coat.*₺1,800/],
    [/^Belt.*₺97/, /^Coat.*₺1,620/],
  ]) {
    await press(page, 'Stock tools', /^Change prices/, 'Select all', 'Set new prices (4)');
    await choose(page, 'Lower');
    await field(page, 'Percentage').fill('10');
    await listed(page.getByRole('dialog').getByText(/^Was /i).locator('../..'), [belt, coat]);
    await press(page, 'Apply (4)');
  }
  await press(page, 'Stock tools', /^Change prices/);
  await confirmTwice(page, 'Take back');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Back');
  await expect(button(page, /^Coat ₺1,800/)).toBeVisible();
});

test('a scan that runs from one count into the next changes neither', async ({ page }) => {
  await openStock(page, { Rice: {}, Salt: {}, Tea: { codes: ['8690000000028'] } });
  await press(page, 'Stock count');
  const [rice, salt] = [field(page, 'Counted: Rice'), field(page, 'Counted: Salt')];
  await salt.fill('7');
  await rice.fill('4');
  await page.waitForTimeout(400);
  await scan(page, '8690000000028', (count) => count === 11 && salt.focus());
  await expect(field(page.getByRole('dialog'), 'Counted: Tea')).toBeFocused();
  await expect(rice).toHaveValue('4');
  await expect(salt).toHaveValue('7');
});
