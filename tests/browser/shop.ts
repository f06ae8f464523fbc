import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { clickLikeAFinger } from '@/tools/finger';

export { scrollDown } from '@/tools/browser';
export { countTaps, doubleTap } from '@/tools/finger';
export { scan } from './scanner';
export { expect };

/** Clicks are as deliberate as a finger's. Every test also fails if the app asks another origin for anything. */
export const test = base.extend<{ staysLocal: void }>({
  async page({ page }, run) {
    await clickLikeAFinger(page);
    await run(page);
  },
  staysLocal: [
    async ({ context, baseURL }, run) => {
      const outside: string[] = [];
      const home = new URL(baseURL ?? '').origin;
      await context.route(
        (url) => url.origin !== home,
        (route) => {
          outside.push(route.request().url());
          return route.abort();
        },
      );
      await run();
      expect(outside).toEqual([]);
    },
    { auto: true },
  ],
});

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, tab: 'Sell' | 'Stock' | 'Ledger' | 'Reports' | 'More') =>
  page.getByTestId(`tab-${tab}`).click();

/** From top to bottom. A list recycles its rows, so their order in the page's markup says nothing. */
export async function listed(rows: Locator, texts: RegExp[]) {
  const shown = () =>
    rows.evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.textContent),
    );
  await expect.poll(shown).toEqual(texts.map((text) => expect.stringMatching(text)));
}

/** Goes through the first run, and ends on the Sell tab. */
export async function openShop(page: Page, language: 'en' | 'tr' = 'en'): Promise<void> {
  await clickLikeAFinger(page);
  await page.goto('/');
  await field(page, 'Shop name').fill('Corner Grocery', { timeout: 90_000 });
  if (language === 'tr') await page.getByText('Türkçe').click();
  await button(page, language === 'tr' ? 'Dükkânı aç' : 'Open my shop').click();
  await expect(page.getByTestId('tab-More')).toBeVisible();
}

interface TypedProduct {
  name: string;
  price: string;
  cost?: string;
  qty?: string;
  threshold?: string;
}

/** Types a product into the form, in English, and ends on the Stock tab. */
export async function addProduct(
  page: Page,
  { name, price, cost, qty, threshold }: TypedProduct,
): Promise<void> {
  await openTab(page, 'Stock');
  await button(page, 'Add product').first().click();
  await field(page, 'Name').fill(name);
  await field(page, 'Sale price').fill(price);
  if (cost) await field(page, 'Cost price').fill(cost);
  if (qty) await field(page, 'Starting quantity').fill(qty);
  if (threshold) await field(page, 'Low-stock threshold').fill(threshold);
  await button(page, 'Save').click();
  await expect(page.getByTestId('tab-Stock')).toBeVisible();
}
