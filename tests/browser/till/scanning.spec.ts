import { button, expect, field, openTab, test } from '../shop';
import { CODES, openCounter } from './counter';

test('a scan is added at any moment, with no click on the box and no keyboard', async ({ page }) => {
  const { scan, add, asks, confirm, box, openCart, press } = await openCounter(page);
  await scan(CODES.milk);
  await asks('34.90');
  await add('Bread');
  await scan(CODES.milk);
  await confirm('82.30');
  await scan(CODES.gum);
  await openCart();
  await expect(page.getByRole('dialog')).toBeVisible();
  await scan(CODES.gum);
  await asks('10.00');
  await press('Close');
  await scan(CODES.waterCase);
  await asks('210.00');
  await openTab(page, 'Stock');
  await page.getByRole('textbox').click();
  await openTab(page, 'Sell');
  await scan(CODES.shirtL);
  await asks('1,309.00');
  await add('Shirt');
  await expect(page.getByRole('dialog')).toBeVisible();
  await scan(CODES.shirtL);
  await asks('2,408.00');
  await expect(box).toHaveAttribute('inputmode', 'none');
});

test('typed words never run into a scan, and a count multiplies it', async ({ page }) => {
  const { scan, add, asks, confirm, box, tile } = await openCounter(page);
  await box.click();
  await expect(box).toHaveAttribute('inputmode', 'text');
  await page.keyboard.type('bre');
  await expect(tile('Milk')).toBeHidden();
  await add('Bread');
  await scan(CODES.milk);
  await asks('47.40');
  await scan(`che${CODES.milk}`);
  await confirm('82.30');
  await expect(box).toHaveAttribute('inputmode', 'none');

  await scan(`3*${CODES.gum}`);
  await asks('15.00');
  await page.keyboard.type('3*');
  await add('Water');
  await asks('45.00');
  await page.keyboard.type('2 bread\n');
  await asks('70.00');
  await page.keyboard.type('2*\n');
  await scan(CODES.gum);
  await asks('80.00');
  await page.keyboard.type('2*');
  await add('Shirt', 'Shirt · M');
  await asks('2,278.00');
});

test('weighed goods: their code asks the weight, a scan is no weight, and a label is asked about once', async ({
  page,
}) => {
  const { scan, asks, sees, press, answer } = await openCounter(page);
  await scan(CODES.cheese);
  await expect(field(page, 'Quantity (kg)')).toBeFocused();
  await scan(CODES.gum);
  await expect(field(page, 'Quantity (kg)')).toHaveValue('');
  await sees('That scan was not added');
  await answer('Quantity (kg)', '0,25');
  await press('Weigh Cheese');
  await answer('Quantity (kg)', '0.5');
  await asks('150.00');
  await scan(CODES.cheeseLabel);
  await sees('₺7.35');
  await press(/^Weight 0.735 kg/);
  await asks('297.00');
  await scan(CODES.cheeseLabel);
  await asks('444.00');
  await sees('Cart · 4');

  await openTab(page, 'More');
  await press(/^Settings/);
  await page.getByRole('radio', { name: 'Price' }).click();
  await press('Back');
  await openTab(page, 'Sell');
  await scan(CODES.cheeseLabel);
  await asks('451.35');
});

test('missed scans stay in view until each is dealt with, or the sale ends', async ({ page }) => {
  const { scan, asks, sees, press, confirm } = await openCounter(page);
  const about = (code, name) => button(page.getByRole('group', { name: code }), name).click();
  await scan(CODES.archived);
  await sees('Old Soap is archived');
  await press('Bring back');
  await asks('22.00');

  for (const code of ['11111111', '22222222', '11111111', '33333333']) await scan(code);
  await sees('Unknown code 11111111 (×2)');
  await sees('Unknown code 22222222');
  await press('Add');
  await about('11111111', 'New product');
  await field(page, 'Name').fill('Candle');
  await field(page, 'Sale price').fill('7');
  await press('Save');
  await about('22222222', 'Add to a product');
  await press(/^Milk/);
  await sees('Code added to Milk');
  await press('Close');
  await asks('70.90');
  await scan('11111111');
  await scan('22222222');
  await sees('Unknown code 33333333');
  await confirm('112.80');
  await expect(page.getByText('Unknown code')).toHaveCount(0);
});

test('a missed scan has no typed digit in it, and goes when the cart is emptied', async ({ page }) => {
  const { scan, add, sees, press, openCart } = await openCounter(page);
  await add('Bread');
  await page.keyboard.type('cola 1');
  await sees('No product matches');
  await scan('22222222');
  await sees('Unknown code 22222222');
  await openCart();
  await press('Empty the cart');
  await expect(page.getByText('Unknown code')).toHaveCount(0);
  await press('Undo');
  await sees('Unknown code 22222222');
});

test('words that find nothing become the new product’s name', async ({ page }) => {
  const { press, asks } = await openCounter(page);
  await page.keyboard.type('Green Olives');
  await press('Add product');
  await expect(field(page, 'Name')).toHaveValue('Green Olives');
  await field(page, 'Sale price').fill('80');
  await press('Save');
  await asks('80.00');
});

test('a weighed result ends the search, and a scan never becomes a line’s label', async ({ page }) => {
  const { press, answer, scan, box, sees, asks } = await openCounter(page);
  await page.keyboard.type('chee');
  await press(/^Weigh Cheese/);
  await answer('Quantity (kg)', '0.5');
  await expect(box).toHaveValue('');
  await press('Open amount');
  await field(page, 'Amount').fill('5');
  const label = page.getByRole('dialog').getByRole('textbox').last();
  await label.focus();
  await scan(CODES.milk);
  await sees('That was a barcode');
  await expect(label).toHaveValue('');
  await page.keyboard.press('Enter');
  await asks('105.00');
});

test('a scan that a sheet opens or closes in the middle of stays whole, and is no amount', async ({
  page,
}) => {
  const { add, openCart, scan, asks, box, press, sees } = await openCounter(page);
  const amount = field(page, 'Amount');
  const scanMilk = (cut, step) => scan(CODES.milk, (count) => count === cut && step());
  const ask = () => press('Open amount').then(() => expect(amount).toBeFocused());
  const close = () => page.keyboard.press('Escape').then(() => expect(box).toBeFocused());
  await add('Bread');
  for (const [cut, total] of [
    [3, '47.40'],
    [11, '82.30'],
    [13, '117.20'],
  ]) {
    await scanMilk(cut, ask);
    await sees('That was a barcode');
    await expect(amount).toHaveValue('');
    await close();
    await expect(box).toHaveValue('');

    await openCart();
    await expect(box).not.toBeFocused();
    await scanMilk(cut, close);
    await asks(total);
    await expect(box).toHaveValue('');
  }
});

test('under the open cart a count waits for its scan, and a stray key spoils nothing', async ({ page }) => {
  const { add, openCart, scan, asks, box } = await openCounter(page);
  const type = (keys) => page.keyboard.type(keys).then(() => page.waitForTimeout(400));
  await add('Bread');
  await openCart();
  await expect(box).not.toBeFocused();
  await type('3*');
  await scan(CODES.gum);
  await asks('27.50');
  await type('5');
  await scan(CODES.gum);
  await asks('32.50');
  await type('x');
  await button(page, 'Close').press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a scan is whole while a button has the focus, or nothing has it yet, and presses nothing', async ({
  page,
}) => {
  await page.clock.install();
  const { scan, asks, box, openCart } = await openCounter(page);
  await page.keyboard.press('Tab');
  await expect(button(page, 'Open amount')).toBeFocused();
  await scan(CODES.milk);
  await asks('34.90');

  // With the timers held, the box cannot take the focus back by itself.
  await page.clock.pauseAt(Date.now() + 60_000);
  await box.blur();
  await page.keyboard.type(CODES.gum.slice(0, 1));
  await page.clock.resume();
  await expect(box).toBeFocused();
  await scan(CODES.gum.slice(1));
  await asks('39.90');

  await openCart();
  await expect(box).not.toBeFocused();
  await scan(CODES.gum, async (count) => {
    if (count !== 2) return;
    await page.keyboard.press('Escape');
    await expect(box).toBeFocused();
    await button(page, 'Open amount').press('Shift');
    await page.waitForTimeout(500);
  });
  await asks('44.90');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(field(page, 'Amount')).toBeFocused();
});
