// Two touches 200 ms apart, on the buttons that save or remove and that no other test presses so.
import { productDraft, saleDraft } from '../node/support/shop';
import { confirmTwice, openStock, press, pressTwice, sees } from './goods';
import { openSeededShop } from './seeded';
import { button, doubleTap, expect, field, listed, openTab, test } from './shop';
import { CODES, openCounter } from './till/counter';

test.use({ viewport: { width: 360, height: 640 } });

const sheet = (page) => page.getByRole('dialog');
const closed = (page) => expect(sheet(page)).toHaveCount(0);
const onTab = (page, tab) => expect(page.getByTestId(`tab-${tab}`)).toHaveAttribute('aria-selected', 'true');

test('an expense, an income and a cost are saved once, after the question about the clock', async ({
  page,
}) => {
  await openStock(page, { Tea: { costPrice: null } }, async (shop, clock) => {
    await shop.saveSale(saleDraft('today', [['Tea', 2000]]));
    clock.now = new Date(clock.now.getFullYear() + 2, 0);
    await shop.saveSale(saleDraft('ahead', [['Tea', 1000]]));
  });
  await openTab(page, 'More');
  await press(page, /^Income and expenses/, 'Add expense');
  await field(page, 'Amount').fill('10');
  await confirmTwice(page, 'Save', 'It is right, save');
  await closed(page);
  await press(page, 'Add income');
  await field(page, 'Amount').fill('750');
  await pressTwice(page, 'Save');
  await closed(page);
  await press(page, 'Back');
  await openTab(page, 'Reports');
  await press(page, /^Gross profit, at most/);
  await field(page, 'Tea').fill('96');
  await pressTwice(page, 'Save costs');
  await sees(page, 'Every product sold has a cost');
  await press(page, 'Back');
  await expect(button(page, /^Net earnings/)).toContainText(/₺38\.00.*Result ₺788\.00/);
});

test('a missed scan is charged once, whichever way it is dealt with', async ({ page }) => {
  const { scan, asks } = await openCounter(page);
  await scan(CODES.archived);
  await pressTwice(page, 'Bring back');
  await asks('22.00');
  await scan('22222222');
  await press(page, 'Add', 'Add to a product');
  await pressTwice(sheet(page), /^Milk/);
  await asks('56.90');
  await closed(page);
  await scan(CODES.cheeseLabel);
  await pressTwice(sheet(page), /0\.735/);
  await asks('203.90');
});

test('a back-dated purchase asks about the count since, and is saved once', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2026, 2, 7, 12));
  await openSeededShop(
    page,
    async (shop) => {
      await shop.saveProduct(productDraft('Tea'));
      await shop.adjustStock({
        id: 'count',
        reason: 'count',
        lines: [{ productId: 'Tea', quantity: 11000 }],
      });
    },
    new Date(2026, 2, 7, 9),
  );
  await openTab(page, 'More');
  await press(
    page,
    /^Purchases/,
    'New purchase',
    /^Invoice number and date/,
    'Today',
    / 6 \S+ 2026$/,
    'Done',
  );
  await field(page, 'Search or scan a product').fill('tea');
  await press(page, /^Tea In stock/, 'Done');
  await confirmTwice(page, 'Save purchase · ₺90.00', /^Yes, keep the counted stock/);
  await listed(button(page, /^Purchase/), [/₺90\.00/]);
});

test('a shop is opened, set up, backed up, erased and restored', async ({ page }) => {
  await page.goto('/');
  await field(page, 'Shop name').fill('Kiosk', { timeout: 90_000 });
  await pressTwice(page, 'Open my shop');
  await onTab(page, 'Sell');

  await openTab(page, 'More');
  await press(page, /^Settings/);
  await field(page, 'Shop name').fill('Corner Kiosk');
  await pressTwice(page, 'Save');
  await press(page, /^Set a PIN/);
  for (const label of ['New PIN', 'New PIN again']) await field(page, label).fill('2580');
  await pressTwice(sheet(page), 'Save');
  await closed(page);
  await pressTwice(page, /^Remove PIN/);
  await field(page, 'Current PIN').fill('2580');
  await pressTwice(sheet(page), 'Remove PIN');
  await expect(button(page, /^Set a PIN/)).toBeVisible();
  await closed(page);

  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await field(page, 'Shop name').fill('Not kept');
  await confirmTwice(page, 'Back', 'Leave');
  await press(page, /^Backup and restore/);
  await confirmTwice(page, 'Export backup', 'Yes, I kept it');
  await closed(page);

  await press(page, 'Back', /^Settings/);
  await pressTwice(page, /Erase all data/);
  await field(page, 'Type ERASE to confirm').fill('erase');
  await pressTwice(page, 'Erase everything');
  await expect(field(page, 'Shop name')).toHaveValue('');
  expect(downloads).toHaveLength(1);

  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Restore from a file');
  await (await chooser).setFiles(await downloads[0].path());
  await field(page, 'Type RESTORE to confirm').fill('restore');
  await pressTwice(page, 'Replace all data');
  await sees(page, 'Corner Kiosk is restored');
  await onTab(page, 'Sell');
});

test('a product is pinned once, wherever it stands, and a category takes one colour', async ({ page }) => {
  await openStock(page, { Bread: { category: 'Bakery' }, Milk: {}, Tea: {} });
  await openTab(page, 'Sell');
  await press(page, /^Pin products/);
  await pressTwice(page, /^Bread, /);
  await listed(button(page, /, Pinned$/), [/^Bread/]);
  await pressTwice(page, /^Tea, /);
  await listed(button(page, /, Pinned$/), [/^(Bread|Tea)/, /^(Bread|Tea)/]);
  await pressTwice(page, 'Category colours');
  const other = sheet(page).getByRole('radio', { checked: false }).first();
  const name = await other.getAttribute('aria-label');
  await doubleTap(other);
  await expect(sheet(page).getByRole('radio', { checked: true })).toHaveAccessibleName(name);
});

test('a style is archived only after the question, and comes back once', async ({ page }) => {
  const { add, confirm } = await openCounter(page);
  await add('Shirt', 'Shirt · M');
  await confirm('1,099.00');
  await openTab(page, 'Stock');
  await field(page, 'Search by name or code').fill('shirt');
  await listed(button(page, /₺/), [/^Shirt/]);
  await press(page, /^Shirt/, 'Edit');
  await confirmTwice(page, 'Archive');
  await press(page, 'Archived · 3', /^Shirt/);
  await pressTwice(page, 'Bring back');
  await press(page, 'Back', 'All · 8');
  await field(page, 'Search by name or code').fill('shirt');
  await listed(button(page, /₺/), [/^Shirt/]);
  await press(page, /^Shirt/);
  await pressTwice(page, /^Bring back/);
  await press(page, 'Back');
  await expect(button(page, 'Archived · 1')).toBeVisible();
});
