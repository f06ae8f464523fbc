// What happens to a shop's money in an ordinary week, each through the screens.
import { productDraft, saleDraft } from '../node/support/shop';
import { choose, flip, press, sees } from './goods';
import { openSeededShop } from './seeded';
import { button, countTaps, doubleTap, expect, field, openTab, test } from './shop';

/** In March 2026, whose 6th is a Friday. */
const at = (day, hour = 12, minute = 0) => new Date(2026, 2, day, hour, minute);

async function openOn(page, now, live = async (_shop, _clock) => {}, tea = {}) {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.clock.setSystemTime(now);
  const stocked = async (shop, clock) => {
    await shop.saveProduct(productDraft('Tea', { startingQuantity: 100_000, ...tea }));
    await live(shop, clock);
  };
  await openSeededShop(page, stocked, at(6, 9));
}

async function countedOnFriday(shop, clock) {
  clock.now = at(6, 20);
  await shop.countDrawer({ id: 'friday', counted: 44000 });
  clock.now = at(7);
  await shop.saveSale(saleDraft('saturday', [['Tea', 2000]]));
}

const shows = (page, label, amount) =>
  expect(page.getByText(label, { exact: true }).filter({ visible: true }).last().locator('..')).toContainText(
    amount,
  );
const tile = (page, name, amount) =>
  expect(button(page, new RegExp(`^${name}`)).first()).toContainText(amount);
const pickDay = (page, day) => press(page, new RegExp(` ${day} \\S+ 2026$`));
const closed = (page) => expect(page.getByRole('dialog')).toHaveCount(0);

async function count(page, amount) {
  await openTab(page, 'Reports');
  await press(page, 'End of day', 'Count the drawer');
  await field(page, 'Counted').fill(amount);
}

async function sellTea(page) {
  await openTab(page, 'Sell');
  await press(page, /^Tea, /, 'Confirm ₺120.00');
  await sees(page, 'Sale saved');
}

test('the drawer runs across a day that was not counted, and the owner says what stays', async ({ page }) => {
  await openOn(page, at(8), countedOnFriday);
  await count(page, '680');
  await shows(page, 'No difference', '₺0.00');
  await field(page, 'Counted').fill('630');
  await shows(page, 'Short', '₺50.00');
  await flip(page, /^I took the missing cash/);
  await field(page, 'Stays in the drawer').fill('200');
  await doubleTap(button(page, 'Save the count'));
  await closed(page);
  await shows(page, 'Should be in the drawer', '₺200.00');
  await shows(page, 'Cash you took out', '₺480.00');
});

test('a count after midnight stands, whatever is sold after it or dated back before it', async ({ page }) => {
  await openOn(page, at(8, 0, 40), countedOnFriday);
  await count(page, '680');
  await press(page, 'Save the count');
  await closed(page);
  await press(page, 'Back');
  await sellTea(page);
  await openTab(page, 'More');
  await press(page, /^Income and expenses/, 'Add expense');
  await field(page, 'Amount').fill('4995.50');
  await press(page, 'Rent', 'Today');
  await pickDay(page, 6);
  await press(page, 'Save');
  await closed(page);
  await press(page, 'Back');
  await openTab(page, 'Reports');
  await press(page, 'End of day');
  await shows(page, 'Should be in the drawer', '₺800.00');
  await press(page, 'Export PDF');
  await expect(page.locator('#print-frame')).toHaveAttribute(
    'srcdoc',
    /No difference.*Should be in the drawer.*₺800\.00/,
  );
  await expect(page.getByText(/^(Short|Over)\b/)).toHaveCount(0);
});

test('cash that went home overnight is no shortage in the morning', async ({ page }) => {
  await openOn(page, at(8, 8), countedOnFriday);
  await openTab(page, 'Reports');
  await press(page, 'End of day', 'Enter what the day began with');
  await field(page, 'Counted').fill('200');
  await shows(page, 'Short', '₺480.00');
  await flip(page, /^I took the missing cash/);
  await press(page, 'Save the count');
  await closed(page);
  await shows(page, 'Should be in the drawer', '₺200.00');
  await expect(page.getByText(/^Short\b/)).toHaveCount(0);
});

test('a mistyped count is voided from End of day, with the cash that it sent home', async ({ page }) => {
  await openOn(page, at(8), countedOnFriday);
  await count(page, '6800');
  await field(page, 'Stays in the drawer').fill('200');
  await press(page, 'Save the count');
  await shows(page, 'Should be in the drawer', '₺200.00');
  await press(page, 'Wrong count?', /^Void/, 'Void');
  await closed(page);
  await press(page, 'Back');
  await shows(page, 'Should be in the drawer', '₺680.00');
});

test('End of day names each open tab', async ({ page }) => {
  await openOn(page, at(6));
  await press(page, /^Tea, /, 'Cart · 1', 'More for this cart', /^Table or name/, 'Table 2');
  await closed(page);
  await openTab(page, 'Reports');
  await press(page, 'End of day');
  await expect(page.getByRole('group', { name: 'Open tabs' })).toContainText('Table 2₺120.00');
});

test('cash goes home at noon without a count, and a mistyped amount is corrected', async ({ page }) => {
  await openOn(page, at(7, 13), countedOnFriday);
  await openTab(page, 'Reports');
  await press(page, 'Cash in or out');
  await field(page, 'Amount').fill('50');
  await doubleTap(button(page, 'Save'));
  await shows(page, 'Should be in the drawer', '₺630.00');
  await press(page, 'End of day', /^Cash you took out/, /^Cash taken out/, 'Correct');
  await expect(field(page, 'Amount')).toHaveValue('50.00');
  await field(page, 'Amount').fill('500');
  await press(page, 'Save');
  await closed(page);
  await shows(page, 'Amount', '₺500.00');
  await press(page, 'Back', 'Back', 'Back');
  await shows(page, 'Should be in the drawer', '₺180.00');
  await tile(page, 'Net earnings', '₺60.00');
});

test('a transfer takes three taps, and other income stands beside the earnings', async ({ page }) => {
  await openOn(page, at(6));
  const taps = await countTaps(page, async () => {
    await press(page, /^Tea, /);
    await choose(page, 'Transfer');
    await press(page, 'Confirm ₺120.00');
  });
  expect(taps).toBe(3);
  await sees(page, 'Sale saved');
  await openTab(page, 'More');
  await press(page, /^Income and expenses/, 'Add income');
  await field(page, 'Amount').fill('750');
  await press(page, 'Save');
  await tile(page, 'Other income', '₺750.00');
  await press(page, 'Back');
  await openTab(page, 'Reports');
  await expect(button(page, 'Sales by transfer ₺120.00')).toBeInViewport({ ratio: 1 });
  await tile(page, 'Net earnings', /₺30\.00.*Result ₺780\.00/);
  await shows(page, 'Change in cash', '₺750.00');
  await expect(page.getByText('Change in cash')).toBeInViewport({ ratio: 1 });
});

test('yesterday’s sale and delivery count on their day, and the first cost fills in', async ({ page }) => {
  await openOn(page, at(7), undefined, { costPrice: null, startingQuantity: null });
  await press(page, /^Tea, /, 'Cart · 1', 'More for this cart', /^Date/);
  await pickDay(page, 6);
  await press(page, 'Confirm ₺120.00');
  await sees(page, 'Sale saved');
  await openTab(page, 'Stock');
  await press(page, 'New purchase', /^Invoice number and date/, 'Today');
  await pickDay(page, 6);
  await press(page, 'Done');
  await field(page, 'Search or scan a product').fill('tea');
  await press(page, 'Tea Not counted');
  await field(page, 'Unit cost').fill('96');
  await press(page, 'Done', 'Save purchase · ₺96.00');
  await openTab(page, 'Reports');
  await tile(page, 'Sales ₺', '₺0.00');
  await choose(page, 'Yesterday');
  await tile(page, 'Gross profit', '₺24.00');
  await shows(page, 'Change in cash', '₺24.00');
});

const soldTwo = (shop) => shop.saveSale(saleDraft('two', [['Tea', 2000]]));

test('a cost that was mistyped is put right since a day', async ({ page }) => {
  await openOn(page, at(6), soldTwo, { costPrice: 900000 });
  await openTab(page, 'Reports');
  await tile(page, 'Gross profit', '−₺17,760.00');
  await openTab(page, 'Stock');
  await press(page, /^Tea/, 'Edit');
  await field(page, 'Cost price').fill('90');
  await flip(page, /^The old cost was wrong/);
  await press(page, 'Save');
  await expect(field(page, 'Cost price')).toHaveCount(0);
  await press(page, 'Back');
  await openTab(page, 'Reports');
  await tile(page, 'Gross profit', '₺60.00');
});

test('profit without a cost is "at most", and a tap asks for the cost', async ({ page }) => {
  await openOn(page, at(6), soldTwo, { costPrice: null });
  await openTab(page, 'Reports');
  await press(page, /^Gross profit, at most.*₺240\.00/);
  await field(page, 'Tea').fill('96');
  await press(page, 'Save costs');
  await sees(page, 'Every product sold has a cost');
  await press(page, 'Back');
  await tile(page, 'Gross profit ', '₺48.00');
});

test('a count’s difference and own use are valued, and a mistyped loss is voided', async ({ page }) => {
  await openOn(page, at(6));
  await openTab(page, 'Stock');
  await press(page, /^Tea/);
  for (const [reason, label, typed] of [
    ['Count', 'New quantity', '95'],
    ['Own use', 'Quantity you took', '1'],
    ['Loss', 'Quantity lost', '20'],
  ]) {
    await press(page, 'Adjust stock');
    await choose(page, reason);
    await field(page, label).fill(typed);
    await press(page, 'Save');
    await closed(page);
  }
  await press(page, 'Back');
  await openTab(page, 'Reports');
  await press(page, /^Net earnings.*Result −₺1,800\.00/);
  await shows(page, 'Found short in counts', '₺450.00');
  await shows(page, 'Own use', '₺90.00');
  await press(page, /^Stock losses/, /^Stock adjustment/, 'Void', 'Void');
  await closed(page);
  await page.reload();
  await expect(button(page, /^Tea, ₺120.00, 94/)).toBeVisible();
});

test('a sale that a wrong clock dated a year ahead is found and brought to its day', async ({ page }) => {
  await openOn(page, at(6), async (shop, clock) => {
    clock.now = new Date(2027, 2, 6, 10);
    await soldTwo(shop);
  });
  await openTab(page, 'Reports');
  await press(page, 'Show', /^Sale #1/, 'Correct', 'Confirm ₺240.00', 'It is right, save');
  await sees(page, 'Sale corrected');
  await openTab(page, 'Reports');
  await tile(page, 'Sales ₺', '₺240.00');
  await expect(button(page, 'Show')).toHaveCount(0);
});
