// Makes the README's pictures from the test shop. The web build must exist.
import { chromium } from '@playwright/test';
import { phoneSizedChromium, restoreShop } from './browser';
import { serveBuild } from './serve';

async function main() {
  const { executablePath, ...phone } = phoneSizedChromium();
  const [server, browser] = await Promise.all([serveBuild(0), chromium.launch({ executablePath })]);
  const page = await browser.newPage(phone);
  const press = (name: RegExp) => page.getByRole('button', { name }).click();
  const openTab = (tab: string) => page.getByTestId(`tab-${tab}`).click();
  async function shoot(name: string) {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await page.clock.setSystemTime(new Date(2026, 2, 9, 20, 30));
  await page.goto(server.url);
  await restoreShop(page, 'tests/fixtures/format-1.json');
  await page.reload();
  await openTab('Stock');
  await shoot('stock');
  await openTab('Sell');
  await press(/^Ekmek/);
  await press(/^Çay/);
  await shoot('sell');
  await openTab('Reports');
  await shoot('reports');
  await openTab('Ledger');
  await press(/^Sample Cafe/);
  await shoot('party');
  await browser.close();
  server.close();
}

void main();
