import { partyDraft, purchaseDraft } from '../node/support/shop';
import { choose, confirmTwice, openStock, press, pressTwice, sees } from './goods';
import {
  addProduct,
  button,
  countTaps,
  doubleTap,
  expect,
  field,
  listed,
  openShop,
  openTab,
  scan,
  test,
} from './shop';

const search = (page, text) => field(page, 'Search or scan a product').fill(text);
const fromBakery = { partyId: 'Bakery', method: 'credit' };

async function openSupplier(page, name) {
  await openTab(page, 'Ledger');
  await page.getByRole('radio', { name: /^Suppliers/ }).click();
  await press(page, new RegExp(`^${name}`));
}

const withBread = (page, products = {}) =>
  openStock(page, { Bread: { salePrice: 1500, costPrice: 1000 }, ...products }, async (shop) => {
    await shop.saveParty(partyDraft('Bakery', 'supplier'));
    await shop.savePurchase(purchaseDraft('p', [['Bread', 10000, 1200]], fromBakery));
  });

test('a purchase on account raises stock, averages the cost and is owed to the supplier', async ({
  page,
}) => {
  await openShop(page);
  await addProduct(page, { name: 'Tea 1kg', price: '120', cost: '90', qty: '2' });
  await openTab(page, 'More');
  await press(page, /^Purchases/, 'New purchase');

  await search(page, 'tea');
  await press(page, /^Tea 1kg In stock/);
  await field(page, 'Quantity (piece)').fill('10');
  await field(page, 'Unit cost').fill('100');
  await pressTwice(page, 'Done');
  await choose(page, 'On account');
  await press(page, 'Save purchase · ₺1,000.00');
  await sees(page, 'Pick a supplier to buy on account');

  await press(page, /^Choose a supplier/);
  await page.getByRole('dialog').getByRole('textbox').fill('Rize Tea');
  await pressTwice(page, /^Add .*Rize Tea/);
  await press(page, /^Invoice, date and due date/);
  await field(page, 'Invoice number or note').fill('FTR-41');
  await press(page, 'Due date or instalments', '1 week', 'Done');
  await doubleTap(button(page, /^Save purchase/));
  await field(page, 'Invoice, supplier or product').fill('ftr-41');
  await expect(button(page, /^Purchase · Rize Tea/)).toContainText('₺1,000.00');

  await press(page, 'Back');
  await openTab(page, 'Ledger');
  await page.getByRole('radio', { name: /^Suppliers/ }).click();
  await expect(button(page, /^Rize Tea/)).toContainText('₺1,000.00');
  await openTab(page, 'Stock');
  await press(page, /^Tea 1kg.*12 piece/);
  await sees(page, '₺98.33');
});

test('cases are scanned in, and the purchase outlasts a restart', async ({ page }) => {
  const pack = { size: 24000, price: null, code: '18690000000026' };
  await openStock(page, { Cola: { costPrice: 1000, startingQuantity: 5000, pack } });
  await press(page, 'New purchase');
  await sees(page, /^Search or scan to add/);
  for (const cases of ['1', '2', '3']) {
    await scan(page, pack.code);
    await expect(field(page, 'Quantity (case)')).toHaveValue(cases);
  }
  await press(page, 'Done');
  await sees(page, '3 cases × ₺240.00');
  await page.reload();
  await openTab(page, 'Stock');
  await press(page, 'New purchase', 'Save purchase · ₺720.00');
  await sees(page, '3 cases + 5');
  await press(page, 'New purchase');
  await sees(page, /^Search or scan to add/);
});

test('a short name is found first, a line total converts, and a new product is stocked once', async ({
  page,
}) => {
  const longer = Array.from({ length: 9 }, (_, at) => [`Meyve Suyu ${at}`, {}]);
  await openStock(page, { ...Object.fromEntries(longer), Su: { costPrice: 2800 } });
  await press(page, 'New purchase');
  await search(page, 'Su');
  await listed(button(page, /In stock/), [/Su\s*In stock/, ...longer.map(([name]) => new RegExp(name))]);
  await press(page, /^Su In stock/);
  await field(page, 'Quantity (piece)').fill('10');
  await choose(page, 'Line total');
  await press(page, 'Done');
  await sees(page, 'Save purchase · ₺280.00');

  await search(page, 'Ayran');
  await press(page, 'New product');
  await expect(field(page, 'Name')).toHaveValue('Ayran');
  await expect(field(page, 'Starting quantity')).toHaveCount(0);
  await field(page, 'Sale price').fill('15');
  await press(page, 'Save');
  await field(page, 'Quantity (piece)').fill('12');
  await field(page, 'Unit cost').fill('10');
  await press(page, 'Done', 'Save purchase · ₺400.00');
  await expect(button(page, /^Ayran/)).toContainText('12 pieces');
});

test('stale bread goes back to its supplier at the last price, in five taps with the warning', async ({
  page,
}) => {
  await withBread(page);
  await openSupplier(page, 'Bakery');
  const taps = await countTaps(page, async () => {
    await press(page, 'Send goods back', /^Bread In stock/);
    await field(page, 'Quantity (piece)').fill('21');
    await press(page, 'Done', 'Send back · ₺252.00');
    await sees(page, 'Bread: −1 piece afterwards');
    await press(page, 'Send back anyway');
  });
  expect(taps).toBe(5);
  await expect(button(page, /^Goods sent back/)).toContainText('₺132.00 in credit');
});

test('a product goes back from its own page, and from its purchase', async ({ page }) => {
  await withBread(page);
  await press(page, /^Bread/, 'Send back', 'Done');
  await choose(page, 'Money back now');
  await pressTwice(page, 'Send back · ₺12.00');
  await sees(page, '19 pieces');
  await press(page, 'Back');
  await openSupplier(page, 'Bakery');
  await press(page, /^Purchase/, 'Send goods back', /^Bread In stock/, 'Done', 'Send back · ₺12.00');
  await sees(page, 'Goods sent back');
  await press(page, 'Back');
  await sees(page, 'Balance ₺108.00');
});

test('a purchase is corrected in place, and its void offers the old sale price back', async ({ page }) => {
  await withBread(page);
  await openSupplier(page, 'Bakery');
  await press(page, /^Purchase/, 'Correct', /^Bread 10 pieces/);
  await field(page, 'Quantity (piece)').fill('20');
  await field(page, 'New sale price (optional)').fill('17.5');
  await pressTwice(page, 'Done', 'Save purchase · ₺240.00');
  await expect(page.getByRole('heading', { name: 'Correct: Purchase' })).toHaveCount(0);
  await sees(page, '20 pieces × ₺12.00');
  await press(page, 'Void');
  await sees(page, 'Bread: ₺17.50 → ₺15.00');
  await press(page, 'Void');
  await sees(page, /^Voided on/);
  await page.reload();
  await expect(button(page, /^Bread, ₺15.00, 10/)).toBeVisible();
});

test('an unfinished purchase is not lost to one from the reorder list', async ({ page }) => {
  await withBread(page, { Salt: { startingQuantity: 0 } });
  await press(page, 'New purchase');
  await search(page, 'bread');
  await press(page, /^Bread In stock/, 'Done');
  await sees(page, 'Save purchase · ₺12.00');
  await press(page, 'Back', 'Reorder list', 'Enter purchase', 'Go on with it', 'Save purchase · ₺12.00');
  await press(page, 'Enter purchase');
  await sees(page, 'Save purchase · ₺900.00');
});

test('two quick touches remove one line, and skip no question on the way back to a supplier', async ({
  page,
}) => {
  await withBread(page, { Salt: { startingQuantity: 0 }, Tea: { startingQuantity: 0 } });
  await press(page, 'Reorder list', 'Enter purchase', /^Tea 10 pieces/);
  await pressTwice(page, 'Remove');
  await sees(page, 'Save purchase · ₺900.00');
  await press(page, 'Back', 'Enter purchase');
  await pressTwice(page, 'Discard it and start afresh');
  await sees(page, 'Save purchase · ₺1,800.00');
  await confirmTwice(page, 'Discard');
  await expect(button(page, 'Enter purchase')).toBeVisible();

  await press(page, 'Back', /^Bread/, 'Send back');
  await field(page, 'Quantity (piece)').fill('21');
  await press(page, 'Done');
  await confirmTwice(page, 'Send back · ₺252.00', 'Send back anyway');
  await sees(page, 'In stock−1 piece');
});
