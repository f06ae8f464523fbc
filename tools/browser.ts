// Steps in the web build that the tests, the benchmark and the screenshots share.
import { expect, type FileChooser, type Page } from '@playwright/test';
import { chromiumPath } from './chromium';
import { clickLikeAFinger } from './finger';

export const phoneSizedChromium = () => ({
  executablePath: chromiumPath(),
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
});

const RESTORE_TIMEOUT_MS = 30 * 60_000;

/** From the first-run screen to the Sell tab. Clicks from here on are as deliberate as a finger's. */
export async function restoreShop(page: Page, backup: Parameters<FileChooser['setFiles']>[0]) {
  const timeout = RESTORE_TIMEOUT_MS;
  await clickLikeAFinger(page);
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  await (await chooser).setFiles(backup);
  await page.getByLabel('Type RESTORE to confirm').fill('RESTORE', { timeout });
  await page.getByRole('button', { name: 'Replace all data' }).click();
  await page.getByTestId('tab-Sell').waitFor({ timeout });
}

/** Lists and long pages draw what is out of sight only once they are scrolled. */
export async function scrollDown(page: Page) {
  await expect(page.getByRole('progressbar').filter({ visible: true })).toHaveCount(0);
  await page.mouse.move((page.viewportSize()?.width ?? 0) / 2, 300);
  await page.mouse.wheel(0, 400);
}
