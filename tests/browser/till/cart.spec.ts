import { addDays, dayOf } from '@/src/rules/days';
import { saleDraft } from '../../node/support/shop';
import { button, countTaps, doubleTap, expect, field, openTab, test } from '../shop';
import { openCounter } from './counter';

test('counted taps: cash 2, undo 2, transfer 3, one size 3, a drink for a table 2', async ({ page }) => {
  const { add, confirm, press, method, asks, sees, tile, openCart } = await openCounter(page);
  const taps = (...steps) =>
    countTaps(page, () => steps.reduce((done, step) => done.then(step), Promise.resolve()));
  expect(
    await taps(
      () => add('Bread'),
      () => confirm('12.50'),
    ),
  ).toBe(2);
  await expect(tile('Bread')).toHaveAccessibleName(/99 pieces$/);
  expect(
    await taps(
      () => press('Undo'),
      () => press('Undo the sale'),
    ),
  ).toBe(2);
  await sees('Sale #1 voided');
  await expect(tile('Bread')).toHaveAccessibleName(/100 pieces, 1 in the cart$/);
  await openCart();
  await press('More for this cart');
  await press(/^Table or name/);
  await press('Table 2');

  expect(
    await taps(
      () => add('Gum'),
      () => method('Transfer'),
      () => confirm('5.00'),
    ),
  ).toBe(3);
  expect(
    await taps(
      () => add('Shirt', 'Shirt · M'),
      () => confirm('1,099.00'),
    ),
  ).toBe(3);
  await expect(tile('Shirt')).toHaveAccessibleName(/19 pieces$/);
  expect(
    await taps(
      () => press(/^Table 2/),
      () => add('Water'),
    ),
  ).toBe(2);
  await asks('22.50');
});

test('a double tap does one thing, on every button that saves, voids or removes', async ({ page }) => {
  const { add, press, asks, sees, tile, openCart } = await openCounter(page);
  const twice = (name) => doubleTap(button(page, name).last());
  await doubleTap(tile('Tea'), 3);
  await add('Bread', 'Gum', 'Milk');
  await press(/^Change quantity or price: Milk/);
  await twice('Remove');
  await asks('377.50');
  await press('Open amount');
  await field(page, 'Amount').fill('10');
  await twice('Add to cart');
  await asks('387.50');
  await openCart();
  await twice('Remove Bread');
  await asks('375.00');
  await press('Discount');
  await field(page, 'Amount').fill('5');
  await twice('Apply');
  await asks('370.00');
  await twice('₺400.00');
  await sees('₺30.00');
  await twice('Park');
  await asks('0.00');
  await press('Parked · 1');
  await twice(/^Cart · 5/);
  await asks('370.00');

  await twice('Confirm ₺370.00');
  await sees('Stock will go negative');
  await twice('Sell anyway');
  await sees('Receipt #1');
  await twice('Undo');
  await sees('Undo sale #1?');
  await twice('Undo the sale');
  await asks('370.00');
  await openCart();
  await press('More for this cart');
  await press(/^Pay some items/);
  await press(/^Gum ₺5.00 0/);
  await twice('Pay for these ₺4.93');
  await twice('Confirm ₺4.93');
  await sees('Receipt #2');
  await add('Milk');
  await openCart();
  await twice('Empty the cart');
  await asks('0.00');
  await sees('Parked · 1');
});

test('an emptied cart keeps nothing, and a part that no longer fits gives no change', async ({ page }) => {
  const { add, press, asks, sees, answer, method, confirm, openCart } = await openCounter(page);
  await add('Tea');
  await method('On credit');
  await press(/Sample Cafe/);
  await openCart();
  await press('Discount');
  await answer('Amount', '20');
  await press('Paid now');
  await answer('Amount', '30');
  await press('Close');
  await sees('Discount −₺20.00 · Paid now ₺30.00');
  await openCart();
  await press('Remove Tea');
  await add('Milk');
  await expect(page.getByRole('radio', { name: 'Cash' })).toBeChecked();
  await confirm('34.90');

  await add('Tea', 'Bread');
  await openCart();
  await press('Part by card');
  await answer('Amount', '100');
  await press('₺50.00');
  await sees('₺17.50');
  await press('Remove Tea');
  await asks('12.50');
  await expect(page.getByRole('alert')).toContainText('card');
  await expect(page.getByText('Change', { exact: true })).toHaveCount(0);
});

test('prices: wholesale, typed, last paid, a percentage off, a case, and none', async ({ page }) => {
  const { add, press, asks, sees, answer, confirm, openCart } = await openCounter(page, (shop) =>
    shop.saveSale(saleDraft('earlier', [['Milk', 1000, 2800]], { partyId: 'Sample Market' })),
  );
  await add('Milk');
  await openCart();
  await press('Customer');
  await press(/Sample Market/);
  await asks('30.00');
  await press('Last paid ₺28.00');
  await press('Remove the customer');
  await sees('Usually ₺34.90');
  await confirm('28.00');

  await add('Repair');
  await expect(field(page, 'Price per piece')).toBeFocused();
  await answer('Price per piece', '75');
  await press('Sell by the case: Water');
  await field(page, 'Quantity (case)').fill('2');
  await answer('Percent off', '10');
  await sees('2 cases × ₺180.00');
  await confirm('435.00');
});

test('a price changed in Stock reaches the lines at the list price, and no typed one', async ({ page }) => {
  const { add, press, asks, answer } = await openCounter(page);
  await add('Bread');
  await press(/^Change quantity or price: Bread/);
  await answer('Price per piece', '10');
  await add('Bread');
  await asks('22.50');
  await openTab(page, 'Stock');
  await press(/^Bread/);
  await press(/^Edit/);
  await field(page, 'Sale price').fill('15');
  await press('Save');
  await expect(field(page, 'Sale price')).toHaveCount(0);
  await press('Back');
  await openTab(page, 'Sell');
  await asks('25.00');
});

test('a sale from a customer’s page parks the open cart, and its receipt shows the saving', async ({
  page,
}) => {
  const { add, press, sees, answer, confirm } = await openCounter(page);
  await add('Bread');
  await openTab(page, 'Ledger');
  await press(/^Sample Cafe/);
  await press('New sale');
  await sees('Parked · 1');
  await add('Milk');
  await press(/^Change quantity or price: Milk/);
  await answer('Percent off', '10');
  await confirm('31.41');
  await sees('Sample Cafe · Owes you ₺531.41');
  await press(/Receipt #1$/);
  await expect(page.getByRole('dialog')).toContainText('You saved₺3.49');
});

test('on credit: what is overdue, instalments, and the new balance', async ({ page }) => {
  const { add, press, sees, method, confirm, openCart } = await openCounter(page, (shop, { now }) => {
    const day = addDays(dayOf(now), -3);
    return shop.saveSale(
      saleDraft('late', [['Milk', 1000, 3490]], {
        partyId: 'Sample Market',
        method: 'credit',
        day,
        due: day,
      }),
    );
  });
  await add('Tea');
  await method('On credit');
  await press(/Sample Market/);
  await sees('₺34.90 overdue since');
  await openCart();
  await press('Due date or instalments');
  await press('More instalments');
  await press('More instalments');
  await press('Done');
  await sees(/^3 instalments/);
  await confirm('120.00');
  await sees('Sample Market · Owes you ₺154.90');
});

test('yesterday’s sale asks whether a count made since stands', async ({ page }) => {
  const { add, press, sees, tile, openCart } = await openCounter(page, (shop) =>
    shop.adjustStock({ id: 'count', reason: 'count', lines: [{ productId: 'Bread', quantity: 40000 }] }),
  );
  const yesterday = Number(addDays(dayOf(new Date()), -1).slice(8));
  await add('Bread');
  await openCart();
  await press('More for this cart');
  await press(/^Date/);
  if (new Date().getDate() === 1) await press(/^Previous/);
  await press(new RegExp(` ${yesterday} \\S+ \\d{4}$`));
  await press('Confirm ₺12.50');
  await sees('You have counted Bread since then.');
  await press(/^Yes, keep the counted stock/);
  await sees('Sale saved');
  await page.reload();
  await expect(tile('Bread')).toHaveAccessibleName(/40 pieces$/);
});

test('a corrected sale does not ask for its change to be given again', async ({ page }) => {
  const { add, press, openCart, confirm, asks, sees } = await openCounter(page);
  const change = page.getByText('Change', { exact: true });
  await add('Bread');
  await openCart();
  await press('₺100.00');
  await confirm('12.50');
  await expect(change).toBeVisible();
  await openTab(page, 'More');
  for (const name of ['Sales history', /^Sale #1/, 'Correct', 'One more Bread']) await press(name);
  await asks('25.00');
  await expect(change).toHaveCount(0);
  await press('Close');
  await asks('25.00');
  await expect(change).toHaveCount(0);
  await confirm('25.00');
  await sees('Sale corrected');
  await expect(change).toHaveCount(0);
});
