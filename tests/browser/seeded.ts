import { restoreShop } from '@/tools/browser';
import { backupOf, liveSampleMonth } from '@/tools/sample/shop';

/** Fills a shop through the repository, restores it from the first-run screen, and ends on the Sell tab. */
export async function openSeededShop(page, live, now = new Date()) {
  const buffer = await backupOf(live, now);
  await page.goto('/');
  await restoreShop(page, { name: 'backup.json', mimeType: 'application/json', buffer });
}

/** A grocer with 150 products, 40 customers and a month of trade that ends at `now`. */
export const openSampleShop = (page, language = 'tr', now = new Date()) =>
  openSeededShop(page, (shop, clock) => liveSampleMonth(shop, clock, language), now);
