import { productDraft } from '../node/support/shop';
import { openSeededShop } from './seeded';
import { button, doubleTap, expect, openTab } from './shop';

/** Opens the Stock tab of a shop with these products, by name. Unless told, each has 10 at 120.00 that cost 90.00. */
export async function openStock(page, products, trade = async (_shop, _clock) => {}) {
  await openSeededShop(page, async (shop, clock) => {
    await shop.saveProducts(Object.entries(products).map(([name, fields]) => productDraft(name, fields)));
    await trade(shop, clock);
  });
  await openTab(page, 'Stock');
}

export async function press(page, ...names) {
  for (const name of names) await button(page, name).last().click();
}

/** With two quick touches on each, of which only one may count. */
export async function pressTwice(page, ...names) {
  for (const name of names) await doubleTap(button(page, name).last());
}

/** The same for a button that asks first, and then for the answer. */
export async function confirmTwice(page, name, answer = name) {
  await pressTwice(page, name);
  await pressTwice(page.getByRole('dialog'), answer);
}

export const flip = (page, name) => page.getByRole('switch', { name }).click();

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).last().click();

export const sees = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
