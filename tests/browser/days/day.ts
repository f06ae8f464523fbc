// A shop's day, lived through the screens by their own words, so that one script serves both languages.
import { createFormat } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import { button, expect, field, openTab, scrollDown, test } from '../shop';
import { enlargeText, faultsOn } from './inspect';

const PHONES = {
  small: { width: 360, height: 640, textScale: 1 },
  usual: { width: 390, height: 844, textScale: 1 },
  dark: { width: 360, height: 640, textScale: 1, colorScheme: 'dark' },
  tablet: { width: 1024, height: 768, textScale: 1 },
  'large-text': { width: 360, height: 640, textScale: 1.5 },
};

const startsWith = (text) => new RegExp(`^\\W*${text.replace(/[^\p{L}\d ,]/gu, '.')}`, 'u');

function handsOn(page, language, look) {
  const t = i18n.getFixedT(language);
  const press = (name) => button(page, name).last().click();
  const tap = (key, values) => press(t(key, values));
  return {
    page,
    t,
    look,
    press,
    tap,
    money: createFormat(language, '₺').money,
    /** A row, tile or chip, by the start of its text. */
    open: (text) => press(startsWith(text)),
    choose: (key) => page.getByRole('radio', { name: t(key), exact: true }).click(),
    type: (key, text, values) => field(page, t(key, values)).last().fill(text),
    sees: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
    tab: (name) => openTab(page, name),
    scroll: () => scrollDown(page),
    back: () => tap('common.back'),
    sheetsClosed: () => expect(page.getByRole('dialog')).toHaveCount(0),
    async give(key, name, text) {
      const chooser = page.waitForEvent('filechooser');
      await tap(key);
      await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
    },
    async download(action) {
      const [file] = await Promise.all([page.waitForEvent('download'), action()]);
      return Buffer.concat(await (await file.createReadStream()).toArray()).toString();
    },
    printed: (text) => expect.poll(() => page.locator('#print-frame').getAttribute('srcdoc')).toContain(text),
  };
}

/**
 * Runs in the language and on the phone given, or with EVERY_PHONE=1 in both languages on all of them.
 * `look` inspects the screen, and with SHOTS set to a folder saves its picture there.
 */
export function shopDay(shop, usual, live) {
  const runs = ['en', 'tr'].flatMap((language) => Object.keys(PHONES).map((phone) => [language, phone]));
  for (const [language, phone] of process.env.EVERY_PHONE ? runs : [usual]) {
    test(`the ${shop}’s day, ${language} ${phone}`, async ({ page }) => {
      test.setTimeout(300_000);
      const { textScale, colorScheme = 'light', ...size } = PHONES[phone];
      const faults = [];
      let count = 10;
      const hands = handsOn(page, language, async (name) => {
        faults.push(...(await faultsOn(page)).map((fault) => `${name}: ${fault}`));
        if (!process.env.SHOTS) return;
        await page.screenshot({
          path: `${process.env.SHOTS}/${shop}-${language}-${phone}/${count++}-${name}.png`,
        });
      });
      await page.setViewportSize(size);
      await page.emulateMedia({ colorScheme });
      await enlargeText(page, textScale);
      await page.clock.setSystemTime(new Date(2026, 2, 12, 10, 30));
      await page.goto('/');
      await page.getByText(language === 'tr' ? 'Türkçe' : 'English').click({ timeout: 90_000 });
      await hands.type('more.shopName', `Sample ${shop}`);
      await hands.look('first-run');
      await hands.tap('shell.start');
      await live(hands);
      expect(faults).toEqual([]);
    });
  }
}
