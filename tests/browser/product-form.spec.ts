import { saleDraft } from '../node/support/shop';
import { confirmTwice, flip, openStock, press, pressTwice, sees } from './goods';
import { button, expect, field, openTab, test } from './shop';

test('a name and a price are enough: it reads as not counted, and sells without a warning', async ({
  page,
}) => {
  await openStock(page, {});
  await press(page, 'Add product');
  await field(page, 'Name').fill('Gum');
  await press(page, 'Save');
  await expect(field(page, 'Sale price')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Sale price').fill('5');
  await press(page, 'Save');
  await openTab(page, 'Sell');
  await press(page, /^Gum/, /^Confirm/);
  await sees(page, 'Sale saved');
  await openTab(page, 'Stock');
  await expect(button(page, 'Gum ₺5.00 Not counted')).toBeVisible();
});

test('a case, a second code, a wholesale price, a pin and a cost of 0 are all kept', async ({ page }) => {
  await openStock(page, { Apple: {} });
  await press(page, 'Add product', /^More options/);
  await flip(page, 'Comes in cases');
  await flip(page, 'Pin to the front');
  const typed = {
    Name: 'Water',
    'Sale price': '10',
    'Cost price': '0',
    'Starting quantity': '53',
    'In one case': '24',
    'Case barcode': '333',
    'Wholesale price': '8',
    'Barcode or code': '111',
  };
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await press(page, 'Add another code');
  await page.keyboard.type('222');
  await press(page, 'Add another code', 'Save', /^Water.*2 cases \+ 5$/);
  for (const text of [
    'Case price₺240.00',
    'Wholesale price₺8.00',
    'Cost price₺0.00',
    '111 222',
    'Case barcode333',
  ])
    await sees(page, text);
  await press(page, 'Edit');
  await expect(page.getByRole('switch', { name: 'Pin to the front' })).toBeChecked();
});

test('the threshold outlasts tracking being switched off and on', async ({ page }) => {
  await openStock(page, { Tea: { lowStock: 3000 } });
  await press(page, /^Tea/, 'Edit', /^More options/);
  await flip(page, 'Keep count of its stock');
  await press(page, 'Save', 'Edit');
  await flip(page, 'Keep count of its stock');
  await expect(field(page, 'Low-stock threshold')).toHaveValue('3');
});

test('kg cannot become pieces after a count with a fraction', async ({ page }) => {
  await openStock(page, { Rice: { unit: 'kg' } }, (shop) =>
    shop.adjustStock({ id: 'count', reason: 'count', lines: [{ productId: 'Rice', quantity: 12500 }] }),
  );
  await press(page, /^Rice/, 'Edit');
  await page.getByRole('radio', { name: 'piece' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('fractions');
});

test('a duplicate saved unchanged names the other product first', async ({ page }) => {
  await openStock(page, { Tea: { codes: ['111', '222'] } });
  await press(page, /^Tea/, 'Duplicate');
  await pressTwice(page, 'Save');
  await sees(page, 'Tea sells at ₺120.00');
  await pressTwice(page, 'Save anyway');
  await sees(page, 'Tea saved');
  await press(page, 'Back');
  await expect(button(page, /^Tea/)).toHaveCount(2);
});

test('a filter goes with its last product', async ({ page }) => {
  await openStock(page, { Tea: {}, Cola: { category: 'Drinks' }, Salt: {} });
  await press(page, 'Drinks · 1', /^Cola/, 'Edit', 'Delete', 'Delete');
  await expect(button(page, /^Tea/)).toBeVisible();
  await field(page, 'Search by name or code').fill('sal');
  await expect(button(page, /^Tea/)).toHaveCount(0);
  await press(page, /^Salt/, 'Edit', 'Delete', 'Delete');
  await expect(button(page, /^Tea/)).toBeVisible();
  await expect(field(page, 'Search by name or code')).toHaveValue('');
});

test('a category’s filter goes when its last product moves to another', async ({ page }) => {
  await openStock(page, { Tea: { category: 'Drnks' }, Salt: {} });
  await press(page, /^Drnks/, /^Tea/, 'Edit');
  await field(page, 'Category').fill('Drinks');
  await press(page, 'Save');
  await expect(button(page, 'Adjust stock')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /^Salt/)).toBeVisible();
});

test('a cost that was wrong is corrected in the sales made since', async ({ page }) => {
  await openStock(page, { Tea: { costPrice: 9000_00 } }, (shop) =>
    shop.saveSale(saleDraft('sale', [['Tea', 2000]])),
  );
  await press(page, /^Tea/, 'Edit');
  await field(page, 'Cost price').fill('90');
  await flip(page, 'The old cost was wrong');
  await press(page, 'Save');
  await sees(page, 'Cost price₺90.00');
  await press(page, 'Back');
  await openTab(page, 'Reports');
  await sees(page, '₺60.00');
});

test('own use asks how many, opens from the movements, and can be voided', async ({ page }) => {
  await openStock(page, { Tea: {} });
  await press(page, /^Tea/, 'Adjust stock');
  await page.getByRole('radio', { name: 'Own use' }).click();
  await page.keyboard.type('3');
  await pressTwice(page, 'Save');
  await press(page, /Own use.*−3 pieces 7 left$/, /^Void/, /^Void/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Back');
  await sees(page, 'In stock10 pieces');
});

test('two quick touches save one product or style, and delete a style only after the question', async ({
  page,
}) => {
  await openStock(page, {});
  await press(page, 'Add product');
  await field(page, 'Name').fill('Belt');
  await field(page, 'Sale price').fill('250');
  await pressTwice(page, 'Save and add another');
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field(page, 'Name').fill('Shirt');
  await field(page, 'Sale price').fill('900');
  await press(page, /^More options/);
  await flip(page, 'Comes in sizes or colours');
  await press(page, 'S, M, L, XL');
  await pressTwice(page, 'Save');
  await expect(button(page, 'All · 5')).toBeVisible();
  await press(page, /^Shirt/, 'Edit');
  await confirmTwice(page, 'Delete');
  await expect(button(page, 'All · 1')).toBeVisible();
});
