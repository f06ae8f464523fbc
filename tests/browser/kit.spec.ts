import { faultsOn } from './days/inspect';
import { openSampleShop } from './seeded';
import {
  addProduct,
  button,
  countTaps,
  doubleTap,
  expect,
  field,
  openShop,
  openTab,
  scan,
  test,
} from './shop';

test.use({ viewport: { width: 360, height: 640 } });

const tile = (page, name) => button(page, new RegExp(`^${name}, ₺`));
const sheet = (page) => page.getByRole('dialog');
const toast = (page) => page.getByTestId('toast');

async function shopWith(page, ...names) {
  await openShop(page);
  for (const name of names) await addProduct(page, { name, price: '10', qty: '50' });
  await openTab(page, 'Sell');
}

async function openCartOf(page, ...names) {
  await shopWith(page, ...new Set(names));
  for (const name of names) await tile(page, name).click();
  await button(page, /^Cart/).click();
}

test.describe('a double tap', () => {
  test('counts every touch on a tile and a stepper, but not on the bin that the stepper becomes', async ({
    page,
  }) => {
    await shopWith(page, 'Tea');
    expect(await countTaps(page, () => doubleTap(tile(page, 'Tea'), 3))).toBe(3);
    await expect(button(page, 'Confirm ₺30.00')).toBeVisible();
    await button(page, /^Cart/).click();
    await doubleTap(button(page, 'One more Tea'));
    await expect(button(sheet(page), 'Confirm ₺50.00')).toBeVisible();
    await doubleTap(button(page, 'One less Tea'), 7);
    await expect(button(sheet(page), 'Confirm ₺10.00')).toBeVisible();
  });

  test('on a bin removes one line, and a deliberate second tap removes the next', async ({ page }) => {
    await openCartOf(page, 'Tea', 'Bread', 'Milk');
    const bins = button(sheet(page), /^Remove /);
    await doubleTap(bins.last());
    await expect(bins).toHaveCount(2);
    await bins.last().click();
    await expect(bins).toHaveCount(1);
  });

  test('does not close the sheet that it opened, and the keyboard is never held back', async ({ page }) => {
    await openShop(page);
    await doubleTap(button(page, 'Open amount'));
    await expect(sheet(page)).toBeVisible();
    await button(sheet(page), 'Close').press('Enter');
    await expect(sheet(page)).toHaveCount(0);
  });

  test('on Save does not reach the tab bar that takes its place', async ({ page }) => {
    await openShop(page);
    await openTab(page, 'Stock');
    await button(page, 'Add product').first().click();
    await field(page, 'Name').fill('Tea');
    await field(page, 'Sale price').fill('10');
    await doubleTap(button(page, 'Save'), 4);
    await expect(page.getByTestId('tab-Stock')).toHaveAttribute('aria-selected', 'true');
  });
});

test.describe('a toast', () => {
  /** The titles and controls that would be touched if the toast were not there. */
  const coveredBy = (bar) =>
    bar.evaluate((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      const under = [];
      for (let x = left + 2; x < right; x += 8)
        for (let y = top + 2; y < bottom; y += 8) under.push(...document.elementsFromPoint(x, y));
      return [...new Set(under)]
        .filter(
          (each) =>
            each.matches('h1, h2, button, input, [role=radio], [role=tab]') && !element.contains(each),
        )
        .map((each) => each.textContent);
    });

  test('covers no title or button, on a page or with a sheet', async ({ page }) => {
    await openCartOf(page, 'Tea', 'Bread');
    await button(page, 'Remove Bread').click();
    expect(await coveredBy(toast(page))).toEqual([]);
    await page.keyboard.press('Escape');
    await addProduct(page, { name: 'Milk', price: '10' });
    expect(await coveredBy(toast(page))).toEqual([]);
  });

  test('leaves Confirm where it was, and its Undo lapses with the sale', async ({ page }) => {
    await openCartOf(page, 'Tea', 'Bread');
    const confirm = button(sheet(page), /^Confirm/);
    await confirm.hover();
    const place = await confirm.boundingBox();
    await button(page, 'Remove Bread').click();
    await expect(button(toast(page), 'Undo')).toBeVisible();
    expect(await confirm.boundingBox()).toEqual(place);
    await confirm.click();
    await expect(sheet(page)).toHaveCount(0);
    expect(await button(toast(page), 'Undo').count()).toBe(0);
  });
});

test('a scan never becomes the amount that a sheet asks for', async ({ page }) => {
  await openShop(page);
  await button(page, 'Open amount').click();
  const amount = sheet(page).locator('input[inputmode=decimal]').first();
  await expect(amount).toBeFocused();
  await page.keyboard.type('8');
  await page.waitForTimeout(400);
  // The second scan finds the 8 selected, and starts with an 8.
  for (const code of ['86900017', '86900017', '8690000000012']) {
    await scan(page, code);
    await expect(amount).toHaveValue('8');
    await expect(sheet(page).getByRole('alert')).toContainText('That was a barcode');
  }
  await scan(page, '86900017', () => page.waitForTimeout(350));
  await expect(amount).toHaveValue('8');
  // At a thumb's pace it stays in the field, and Enter does not save it.
  await page.keyboard.type('86900017\n', { delay: 150 });
  await expect(amount).toHaveValue('86900017');
  await expect(sheet(page).getByRole('alert')).toContainText('This looks like a barcode');
  await page.keyboard.type('25\n');
  await expect(button(page, 'Confirm ₺25.00')).toBeVisible();
});

test('an error below the fold scrolls into view', async ({ page }) => {
  await openShop(page);
  await openTab(page, 'Stock');
  await button(page, 'Add product').first().click();
  await field(page, 'Name').fill('Tea');
  // The field itself is in sight, so taking the focus scrolls nothing.
  const price = await field(page, 'Sale price').boundingBox();
  const save = await button(page, 'Save').boundingBox();
  await page.setViewportSize({ width: 360, height: Math.ceil(price.y + price.height + 640 - save.y) + 16 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
});

test('the app follows the phone into the dark and back, and every tab can be read in both', async ({
  page,
}) => {
  await shopWith(page, 'Tea');
  await tile(page, 'Tea').click();
  await button(page, /^Confirm/).click();
  for (const [colorScheme, ink] of [
    ['dark', 'rgb(240, 240, 242)'],
    ['light', 'rgb(26, 26, 26)'],
  ]) {
    await page.emulateMedia({ colorScheme });
    for (const tab of ['Sell', 'Stock', 'Ledger', 'Reports', 'More']) {
      await openTab(page, tab);
      expect(await faultsOn(page), `${tab}, ${colorScheme}`).toEqual([]);
    }
    await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', ink);
  }
});

test('a list draws the rows in sight, and outlives filters that change faster than it can measure', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', ({ message }) => errors.push(message));
  await openSampleShop(page, 'en');
  await openTab(page, 'Stock');
  const rows = button(page, /₺/);
  await expect(rows.nth(4)).toBeVisible();
  expect(await rows.count()).toBeLessThan(14);
  await expect(page.getByTestId('more-right').filter({ visible: true }).first()).toBeVisible();
  await button(page, /^(Atıştırmalık|Fırın|İçecek|Manav|Low)[^₺]*$/).evaluateAll(async (chips) => {
    for (let turn = 0; turn < 60; turn += 1) {
      await new Promise((next) => requestAnimationFrame(() => setTimeout(next)));
      chips[turn % chips.length].click();
    }
  });
  expect(errors).toEqual([]);
});
