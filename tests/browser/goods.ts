import { productDraft } from '../node/support/shop';
import { openSeededShop } from './seeded';
import { button, expect, openTab } from './shop';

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

export const flip = (page, name) => page.getByRole('switch', { name }).click();

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).last().click();

export const sees = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
