import { button, expect, test } from '../shop';
import { openCounter } from './counter';

async function seatTables(page, ...numbers) {
  const hands = await openCounter(page);
  for (const number of numbers) {
    await hands.add('Water', 'Milk', 'Water');
    await hands.openCart();
    if (number === numbers[0]) await hands.press('More for this cart');
    await hands.press(/^Table or name/);
    await hands.press(`Table ${number}`);
  }
  const owes = (number, amount) =>
    expect(button(page, new RegExp(`^Table ${number} ₺${amount}`))).toBeVisible();
  return { ...hands, owes };
}

test('a shop with no table open sees nothing of tables in its cart', async ({ page }) => {
  const { add, openCart } = await openCounter(page);
  await add('Water', 'Milk');
  await openCart();
  await expect(button(page, 'Discount')).toBeVisible();
  await expect(button(page, /^(Table or name|Pay some items|Date)/)).toHaveCount(0);
});

test('a drink that is tapped before its table stays in sight, and can join it', async ({ page }) => {
  const { add, press, openCart, owes } = await seatTables(page, 1, 2, 3, 4);
  await add('Water');
  await press(/^Table 2/);
  await expect(button(page, 'Parked · 1')).toBeInViewport({ ratio: 1 });
  await press('Add to this tab');
  await owes(2, '64.90');
  await expect(button(page, /^Parked/)).toHaveCount(0);

  await openCart();
  await press('More for this cart');
  await press(/^Move or rename/);
  await press('Table 1');
  await owes(1, '119.80');
  await expect(button(page, /^Table 2/)).toHaveCount(0);
});

test('what a guest does not pay for after all stays on the table', async ({ page }) => {
  const { add, press, openCart, owes, asks, confirm } = await seatTables(page, 1);
  await press(/^Table 1/);
  await openCart();
  for (const name of ['Pay some items', /^Water ₺/, /^Water ₺/, 'Pay for these ₺20.00']) await press(name);
  await add('Gum');
  await openCart();
  await press('Remove Gum');
  await button(page.getByTestId('toast'), 'Remove').click();
  await asks('20.00');
  await press('One less Water');
  await confirm('10.00');
  await page.reload();
  await owes(1, '44.90');
});
