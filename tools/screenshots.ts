// Makes the README's pictures from the sample shop. The web build must exist.
import { chromium } from '@playwright/test';
import { phoneSizedChromium, restoreShop } from './browser';
import { backupOf, liveSampleMonth } from './sample/shop';
import { serveBuild } from './serve';

async function main() {
  const { executablePath, ...phone } = phoneSizedChromium();
  const [server, browser] = await Promise.all([serveBuild(0), chromium.launch({ executablePath })]);
  const page = await browser.newPage(phone);
  const press = (name: RegExp) => page.getByRole('button', { name }).first().click();
  const openTab = (tab: string) => page.getByTestId(`tab-${tab}`).click();
  async function shoot(name: string) {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  const evening = new Date(2026, 2, 12, 19, 30);
  const buffer = await backupOf((shop, clock) => liveSampleMonth(shop, clock, 'en'), evening);
  await page.clock.setSystemTime(evening);
  await page.goto(server.url);
  await restoreShop(page, { name: 'backup.json', mimeType: 'application/json', buffer });
  await page.reload();
  await openTab('Stock');
  await shoot('stock');
  await openTab('Sell');
  for (const place of [0, 0, 1, 4]) await page.getByTestId('shelf').getByLabel(/, ₺/).nth(place).click();
  await shoot('sell');
  await openTab('Reports');
  await shoot('reports');
  await openTab('Ledger');
  await press(/^Köşe Kafe/);
  await shoot('party');
  await browser.close();
  server.close();
}

void main();
