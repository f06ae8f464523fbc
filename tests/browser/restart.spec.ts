import { addProduct, button, expect, openShop, openTab, test } from './shop';

test('a shop set up and run offline is there after the browser restarts', async ({
  playwright,
  launchOptions,
  baseURL,
  viewport,
  locale,
}, testInfo) => {
  const launch = () =>
    playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      baseURL,
      viewport,
      locale,
    });

  const first = await launch();
  const page = await first.newPage();
  await openShop(page);
  await first.setOffline(true);
  await addProduct(page, { name: 'Tea 1kg', price: '120', cost: '90', qty: '10' });
  await openTab(page, 'Sell');
  await button(page, /^Tea 1kg, ₺/).click();
  await button(page, 'Confirm ₺120.00').click();
  await expect(page.getByText('Sale saved')).toBeVisible();
  await first.close();

  const second = await launch();
  const reopened = await second.newPage();
  await reopened.goto('/');
  await expect(button(reopened, /^Tea 1kg, ₺120.00, 9 /)).toBeVisible();
  await second.close();
});
