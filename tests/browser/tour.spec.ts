// Visits the screens of a trading shop with an axe check on each. With SHOTS set to a folder, it saves pictures there.
import axe from 'axe-core';
import { button, expect, field, openTab, test } from './shop';

const WORDS = {
  en: { history: /Sales history/, return: 'Take a return', back: 'Back', cart: /^Cart/, void: 'Void' },
  tr: { history: /Satış geçmişi/, return: 'İade al', back: 'Geri', cart: /^Sepet ·/, void: 'İptal et' },
};

async function openFixture(page, language) {
  await page.clock.setSystemTime(new Date(2026, 2, 2, 20, 30));
  await page.goto('/');
  const chooser = page.waitForEvent('filechooser', { timeout: 90_000 });
  await button(page, 'Restore from a file').click({ timeout: 90_000 });
  await (await chooser).setFiles('tests/fixtures/format-1.json');
  await field(page, 'Type RESTORE to confirm').fill('RESTORE');
  await button(page, 'Replace all data').click();
  await expect(page.getByTestId('tab-More')).toBeVisible();
  if (language === 'tr') {
    await openTab(page, 'More');
    await button(page, /Settings/).click();
    await page.getByText('Türkçe').click();
    await expect(page.getByText('Dükkân adı')).toBeVisible();
  }
  await page.reload();
  await page.evaluate(axe.source);
}

for (const [language, width, height] of [
  ['en', 390, 844],
  ['tr', 360, 640],
  ['en', 1024, 768],
]) {
  test(`the screens pass axe in ${language} at ${width}`, async ({ page }) => {
    const words = WORDS[language];
    const faults = [];
    async function look(name, shown) {
      await expect(page.getByText(shown).filter({ visible: true }).first()).toBeVisible();
      // Contrast is measured once fades are over.
      await page.waitForTimeout(500);
      if (process.env.SHOTS)
        await page.screenshot({ path: `${process.env.SHOTS}/${name}-${language}-${width}.png` });
      const { violations } = await page.evaluate(() => window.axe.run({ runOnly: ['wcag2a', 'wcag2aa'] }));
      faults.push(...violations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`));
    }
    const back = () => button(page, words.back).last().click();

    await page.setViewportSize({ width, height });
    await openFixture(page, language);
    await button(page, /^Ekmek/).click();
    await button(page, /^Çay/).click();
    await look('sell', /135[.,]00/);
    await openTab(page, 'Stock');
    await look('stock', /Beyaz Peynir/);
    await button(page, /^Beyaz Peynir/)
      .last()
      .click();
    await look('product', /Beyaz Peynir/);
    await back();
    await openTab(page, 'Ledger');
    await look('ledger', /Sample Hotel/);
    await button(page, /^Sample Cafe/).click();
    await look('party', /Sample Cafe/);
    await back();
    await openTab(page, 'Reports');
    await look('reports', /2 Mar 2026/);
    await openTab(page, 'More');
    await look('more', words.history);
    await button(page, words.history).click();
    await look('history', /#24/);
    await button(page, /#24/).click();
    await look('record', words.void);
    await button(page, words.return).click();
    await look('return', /Siyah Zeytin/);
    expect(faults).toEqual([]);
  });
}
