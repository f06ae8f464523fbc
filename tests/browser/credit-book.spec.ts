import { PLAIN_PARTY, PLAIN_PRODUCT } from '@/src/rules/blanks';
import { saleByAmount } from '@/src/rules/ledger';
import { saleDraft } from '../node/support/shop';
import { faultsOn } from './days/inspect';
import { confirmTwice, press, pressTwice } from './goods';
import { openSampleShop, openSeededShop } from './seeded';
import { button, countTaps, doubleTap, expect, field, openTab, test } from './shop';

const NOW = new Date(2026, 2, 12, 15);

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });
test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

const balance = (page) => page.getByRole('group', { name: 'Balance now' });
const row = (page, name) => button(page, name).filter({ visible: true });
const sheet = (page) => page.getByRole('dialog');
const printed = (page) => page.locator('#print-frame').getAttribute('srcdoc');

/** How many of the rows lie wholly above a control at the foot of the screen. */
async function wholeRows(rows, foot) {
  await rows.first().waitFor();
  const { y } = await foot.boundingBox();
  return rows.evaluateAll(
    (all, end) => all.filter((one) => one.getBoundingClientRect().bottom <= end).length,
    y,
  );
}

/** The café owes 900 in three instalments, one of them overdue. It ends on the Ledger, or on a party's page. */
async function openBook(page, partyName, more) {
  await openSeededShop(
    page,
    async (shop, clock) => {
      const enrol = (id, type, name, fields) => shop.saveParty({ ...PLAIN_PARTY, id, type, name, ...fields });
      clock.now = new Date(2026, 2, 2, 9);
      await enrol('cafe', 'customer', 'Sample Cafe', { phone: '0555 000 11 22' });
      await enrol('barber', 'customer', 'Sample Barber', { opening: { amount: -5000 } });
      await enrol('mill', 'supplier', 'Sample Mill', { opening: { amount: 500000 } });
      await shop.saveSale(
        saleByAmount({ id: 's', partyId: 'cafe', amount: 90000, due: '2026-03-09', instalments: 3 }),
      );
      await more?.(shop);
    },
    NOW,
  );
  await openTab(page, 'Ledger');
  if (!partyName) return;
  await field(page, 'Search by name or phone').fill(partyName);
  await row(page, new RegExp(`^${partyName}`)).click();
}

const stock = (shop, count) =>
  shop.saveProducts(
    Array.from({ length: count }, (_, index) => ({
      ...PLAIN_PRODUCT,
      id: `p${index}`,
      name: `Flour ${index}`,
      salePrice: 1200,
      wholesalePrice: 1100,
      costPrice: 800,
      startingQuantity: 50000,
    })),
  );

test('a debt takes two taps, a payment two, and its receipt one more', async ({ page }) => {
  await openBook(page, 'Sample Cafe');
  const write = (start, digits, save) => async () => {
    await button(page, start).click();
    await expect(field(page, 'Amount')).toBeFocused();
    await page.keyboard.type(digits, { delay: 80 });
    await button(page, save).click();
  };
  expect(await countTaps(page, write('Sell on credit', '140', 'Write it in the book'))).toBe(2);
  await expect(balance(page)).toHaveText('₺1,040.00owes you');
  expect(await countTaps(page, write('Take payment', '100', 'Save payment'))).toBe(2);
  expect(await countTaps(page, () => button(page, 'Share receipt').click())).toBe(1);
  expect(await printed(page)).toContain('₺940.00');
  await expect(row(page, /^Sale #2 · On credit/)).toContainText('+₺140.00');
});

test('a receipt is offered until the next payment, and later gives the present balance too', async ({
  page,
}) => {
  await openBook(page, 'Sample Cafe');
  for (const amount of ['100', '50']) {
    await button(page, 'Take payment').click();
    await field(page, 'Amount').fill(amount);
    expect(await button(page, 'Share receipt').count()).toBe(0);
    await button(page, 'Save payment').click();
    await expect(button(page, 'Share receipt')).toBeVisible();
  }
  await row(page, /^Payment.*−₺100.00/).click();
  await button(page, 'Print/Share PDF').click();
  expect(await printed(page)).toMatch(/Payment receipt.*₺800.00.*Balance now \(12 Mar 2026\).*₺750.00/);
});

test('a receipt is not offered on the next customer’s page', async ({ page }) => {
  await openBook(page);
  await press(page, /^Sample Cafe/, 'Take payment', 'Overdue: ₺300.00', 'Save payment');
  await expect(button(page, 'Share receipt')).toBeVisible();
  await press(page, 'Back', /^Sample Barber/);
  await expect(row(page, /^Opening balance/)).toBeVisible();
  expect(await button(page, 'Share receipt').count()).toBe(0);
});

test('two quick touches write one debt, with the instalments that were previewed', async ({ page }) => {
  await openBook(page, 'Sample Mill');
  await button(page, 'Enter a bill').click();
  await field(page, 'Amount').fill('1000');
  await button(page, 'Due date or instalments').click();
  await button(page, 'Month’s end').click();
  await doubleTap(button(page, 'More instalments'));
  await expect(page.getByText('1 × ₺333.34 + 2 × ₺333.33')).toBeInViewport({ ratio: 1 });
  await expect(sheet(page)).toContainText('31 Mar 2026 – 31 May 2026');
  await doubleTap(button(page, 'Write it in the book'));
  await expect(balance(page)).toHaveText('₺6,000.00you owe');
  await expect(sheet(page)).toHaveCount(0);
  await button(page, /^Due 31 Mar/).click();
  await expect(sheet(page)).toContainText('30 Apr 2026Thursday₺333.33');
});

test('“Due” is the collection round, and a side without due dates has no such chip', async ({ page }) => {
  await openBook(page);
  await button(page, 'Due · 1').click();
  await expect(button(page, /^Overdue/)).toContainText('₺300.00');
  await expect(row(page, /^Sample/)).toHaveText(['Sample CafeBalance ₺900.00₺300.003 days late']);
  expect(await faultsOn(page)).toEqual([]);
  await row(page, /^Sample Cafe/).click();
  await button(page, 'Take payment').click();
  await button(page, 'Overdue: ₺300.00').click();
  await pressTwice(page, 'Save payment');
  await button(page, 'Back').click();
  await expect(button(page, /^Overdue/)).toContainText('₺0.00');
  await expect(row(page, /^Sample Cafe/)).toContainText('9 Apr');
  await page.getByRole('radio', { name: 'Suppliers' }).click();
  await expect(row(page, /^Sample Mill/)).toBeVisible();
  await expect(button(page, /^Due/)).toHaveCount(0);
});

for (const [language, last, ages, band, history, pay] of [
  ['en', /Last movement/, 'Debt age', /^(\d+–\d+|Over 90) days/, /Balance ₺/, 'Take payment'],
  ['tr', /Son hareket/, 'Borç yaşı', /^(\d+–)?\d+ gün/, /Bakiye ₺/, 'Tahsilat'],
]) {
  test(`a small phone shows six customers, four age bands and three rows of history, ${language}`, async ({
    page,
  }) => {
    await openSampleShop(page, language, NOW);
    await openTab(page, 'Ledger');
    await expect
      .poll(() => wholeRows(row(page, last), page.getByTestId('tab-Ledger')))
      .toBeGreaterThanOrEqual(6);
    await row(page, last).first().click();
    await expect
      .poll(() => wholeRows(row(page, history), button(page, pay).locator('../..')))
      .toBeGreaterThanOrEqual(3);
    await button(page, language === 'en' ? 'Back' : 'Geri').click();
    await button(page, ages).click();
    await expect(button(page, band)).toHaveCount(4);
    for (const tile of await button(page, band).all()) await expect(tile).toBeInViewport({ ratio: 1 });
  });
}

test('a note stays off the statement unless chosen, and a reminder offers the shop’s details', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openBook(page, 'Sample Cafe', async (shop) => {
    await shop.saveSettings({ shopDetails: 'IBAN TR00 0000' });
    await shop.recordPayment({
      id: 'p',
      partyId: 'cafe',
      amount: 10000,
      method: 'cash',
      refund: false,
      note: 'pays badly',
    });
  });
  await button(page, 'Share statement').click();
  await button(page, 'Share PDF').click();
  expect(await printed(page)).toContain('IBAN TR00 0000');
  expect(await printed(page)).not.toContain('pays badly');
  await button(page, 'Share statement').click();
  await page.getByRole('switch', { name: 'Print my notes too' }).click();
  await button(page, 'Share PDF').click();
  await expect.poll(() => printed(page)).toContain('pays badly');

  await button(page, 'Remind').click();
  await button(page, 'Share message').click();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toMatch(/₺200.00 is overdue.*\s+IBAN TR00 0000$/);
});

test('a statement of long names in capitals prints on the pages that it numbers', async ({
  page,
  context,
}) => {
  await openBook(page, 'Sample Cafe', async (shop) => {
    const name = 'ÇİKOLATALI KAPLAMALI KAMPANYALI GOFRET EKONOMİK 24X500GR';
    await shop.saveProduct({ ...PLAIN_PRODUCT, id: 'wafer', name, salePrice: 1200 });
    const lines = Array(90).fill(['wafer', 1000, 1200]);
    await shop.saveSale(saleDraft('order', lines, { method: 'credit', partyId: 'cafe' }));
  });
  await button(page, 'Share statement').click();
  await button(page, 'Share PDF').click();
  const paper = await context.newPage();
  await paper.setContent(await printed(page));
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(
    await paper.locator('section').count(),
  );
});

test('a note typed before Archive is kept, and search finds the archived by it', async ({ page }) => {
  await openBook(page, 'Sample Barber', (shop) =>
    shop.recordPayment({ id: 'p', partyId: 'barber', amount: 5000, method: 'cash', refund: true }),
  );
  await button(page, 'Edit customer').click();
  await field(page, 'Note (optional)').fill('Monday route');
  await confirmTwice(page, 'Archive');
  await expect(page.getByTestId('tab-Ledger')).toBeVisible();
  await field(page, 'Search by name or phone').fill('monday');
  await expect(row(page, /^Sample/)).toHaveText([/^Sample BarberMonday route.*Archived$/]);
  await row(page, /^Sample/).click();
  await pressTwice(page, 'Restore');
  await expect(button(page, 'Take payment')).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
});

test('a namesake, a refund of more than is held and a deleted opening debt each get a warning', async ({
  page,
}) => {
  await openBook(page);
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill('sample cafe');
  await pressTwice(page, 'Save');
  await expect(sheet(page)).toContainText(/“Sample Cafe” is in the ledger already.*0555 000 11 22₺900.00/);
  await pressTwice(page, 'Save as someone else');
  await expect(button(page, 'All · 3')).toBeVisible();

  await row(page, /^Sample Barber/).click();
  await button(page, 'More actions').click();
  await row(page, /Give a refund/).click();
  await field(page, 'Amount').fill('500');
  await expect(sheet(page)).toContainText('You hold only ₺50.00. Sample Barber will owe you ₺450.00.');
  await button(page, 'All of it: ₺50.00').click();
  await pressTwice(page, 'Save');
  await expect(balance(page)).toHaveText('₺0.00settled');
  await button(page, 'Back').click();

  await page.getByRole('radio', { name: 'Suppliers' }).click();
  await row(page, /^Sample Mill/).click();
  await button(page, 'Edit supplier').click();
  await pressTwice(page, 'Delete');
  await expect(sheet(page)).toContainText('The opening balance of ₺5,000.00 (you owe) is deleted too.');
  await pressTwice(sheet(page), 'Delete');
  await expect(page.getByRole('radio', { name: 'Suppliers ₺0.00' })).toBeChecked();
});

test('two quick touches write one of each entry', async ({ page }) => {
  await openBook(page, 'Sample Cafe');
  for (const [way, amount, save, left] of [
    [['Sell on credit'], '60', 'Write it in the book', '960'],
    [['More actions', /^Add a charge/], '30', 'Save', '990'],
    [['More actions', /^Write off/], '200', 'Save', '790'],
    [['More actions', /^Take off a mistake/], '5', 'Save', '785'],
  ]) {
    await press(page, ...way);
    await field(page, 'Amount').fill(amount);
    await pressTwice(page, save);
    await expect(balance(page)).toHaveText(`₺${left}.00owes you`);
    await expect(sheet(page)).toHaveCount(0);
  }
});

test('a usual term dates new debts, and a wholesale customer gets the wholesale price', async ({ page }) => {
  await openBook(page, 'Sample Cafe', (shop) => stock(shop, 1));
  await button(page, 'Edit customer').click();
  await button(page, 'Term, limit, wholesale').click();
  await field(page, 'Usual term (optional)').fill('1000');
  await button(page, 'Save').click();
  await expect(page.getByText('Type a number of days from 0 to 999')).toBeVisible();
  await field(page, 'Usual term (optional)').fill('10');
  await page.getByRole('switch', { name: 'Wholesale customer' }).click();
  await button(page, 'Save').click();
  await button(page, 'New sale').click();
  await row(page, /^Flour 0/).click();
  await button(page, /^Confirm/).click();
  await openTab(page, 'Ledger');
  await row(page, /^Sample Cafe/).click();
  await expect(row(page, /^Sale #2 · On credit/)).toContainText(/Due 22 Mar 2026.*\+₺11.00/);
});

test('a 30-line order is repeated in at most five taps', async ({ page }) => {
  await openBook(page, 'Sample Cafe', async (shop) => {
    const lines = (await stock(shop, 30)).map(({ id }) => [id, 2000, 1000]);
    await shop.saveSale(saleDraft('order', lines, { method: 'credit', partyId: 'cafe' }));
  });
  const taps = await countTaps(page, async () => {
    await button(page, 'Repeat').click();
    await button(page, 'Put it in the cart').click();
    await button(page, /Last time/).click();
    await button(page, /^Confirm/).click();
  });
  expect(taps).toBeLessThanOrEqual(5);
  await openTab(page, 'Ledger');
  await expect(row(page, /^Sample Cafe/)).toContainText('₺2,100.00');
});
