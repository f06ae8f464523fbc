import { saleDraft } from '../node/support/shop';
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
  test,
} from './shop';
import { openCounter } from './till/counter';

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
    await doubleTap(button(page, 'Void').last());
    await button(page.getByRole('dialog'), 'Void').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  await button(page, 'Return or exchange').click();
  await field(page, "M&M's <45g>").fill('2');
  await doubleTap(button(page, 'Refund ₺240.00'));
  await expect(page.getByText('2 pieces returned')).toBeVisible();
  await button(page, /^Return \d/).click();
  await voidRecord();
  await button(page, 'Back').last().click();
  await voidRecord();

  await page.reload();
  await expect(button(page, /^M&M's <45g>, ₺120.00, 10/)).toBeVisible();
  await openTab(page, 'Reports');
  await expect(button(page, /^Sales.{0,2}₺0\.00/)).toBeVisible();
});

async function openHistory(page) {
  const hands = await openCounter(page, async (shop) => {
    const discount = { kind: 'percent', value: 1000 };
    await shop.saveSale(saleDraft('shirt', [['Shirt · M', 1000, 109900]], { discount, cardPart: 50000 }));
    await shop.saveSale(
      saleDraft('milk', [['Milk', 2000, 3490]], { method: 'credit', partyId: 'Sample Cafe' }),
    );
  });
  const again = () => openTab(page, 'More').then(() => hands.press(/^Sales history/));
  await again();
  return { ...hands, again, lists: (texts) => listed(button(page, /^(Sale #|Return)/), texts) };
}

test('a shirt is exchanged for another size at the price paid, in five taps', async ({ page }) => {
  const { press, sees, again, lists } = await openHistory(page);
  await press(/^Sale #1/);
  const taps = await countTaps(page, async () => {
    for (const name of ['Return or exchange', 'All of it', 'Exchange', /^Shirt · L/, 'Confirm ₺0.00'])
      await press(name);
  });
  expect(taps).toBe(5);
  await sees('Exchange saved');
  await again();
  await lists([/#3.*₺989\.10/, /^Return.*−₺989\.10/, /#2/, /#1.*Cash \+ Card/]);
  await press(/^Sale #1/);
  await sees('1 piece returned');
  await expect(button(page, 'Return or exchange')).toHaveCount(0);
});

test('an exchange takes the chosen method, is corrected as a whole, and leaves the till when it is voided', async ({
  page,
}) => {
  const { add, press, sees, method, confirm, again, lists } = await openHistory(page);
  for (const name of [/^Sale #1/, 'Return or exchange', 'All of it']) await press(name);
  await method('Card');
  await doubleTap(button(page, 'Exchange'));
  await add('Shirt · L', 'Bread');
  await confirm('12.50');
  await again();
  for (const name of [/^Sale #3.*Card/, 'Correct']) await press(name);
  await sees('Correcting sale #3');
  await method('Transfer');
  await confirm('12.50');
  await again();
  await lists([/#4.*Transfer/, /^Return.*Transfer/, /#3.*Corrected/, /^Return.*Corrected/, /#2/, /#1/]);
  for (const name of [/^Sale #4/, 'Void']) await press(name);
  await doubleTap(button(page.getByRole('dialog'), 'Void'));
  await sees(/^Voided on/);
  for (const name of ['Back', 'Back']) await press(name);
  await openTab(page, 'Sell');
  await expect(page.getByText('Sale corrected')).toHaveCount(0);
});

test('history narrows by method, date and words, and an unpaid sale goes back to the account', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { press, sees, lists } = await openHistory(page);
  await press('Card');
  await lists([/#1.*₺500\.00.*Total ₺989\.10/]);
  for (const name of ['Card', 'Date', 'Show these days']) await press(name);
  await lists([/#2/, /#1/]);
  await field(page, 'Number, customer or product').fill('cafe milk');
  await lists([/#2/]);
  for (const name of [
    /^Sale #2/,
    'Return or exchange',
    'All of it',
    'Refund ₺69.80',
    /^Return \d/,
    'Send as text',
  ])
    await press(name);
  await sees('Text copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Return from sale #2.*Balance after: ₺500\.00/s,
  );
});

test('a sale is corrected, and sold again, from its page', async ({ page }) => {
  const { press, sees, again, lists, asks } = await openHistory(page);
  for (const name of [/^Sale #2/, 'Correct', 'One more Milk', 'Confirm ₺104.70']) await press(name);
  await sees('Sale corrected');
  await again();
  await lists([/#3.*₺104\.70/, /#2.*Corrected/, /#1/]);
  for (const name of [/^Sale #3/, 'Sell again']) await press(name);
  await asks('104.70');
});
