// The till of a realistic shop on a small phone, in Turkish. With SHOTS set to a folder, its pictures are saved there.
import { faultsOn } from '../days/inspect';
import { openSampleShop } from '../seeded';
import { button, expect, field, scan, test } from '../shop';
import { barcodeOf } from '@/tools/bench/seed';

const SMALL = { width: 360, height: 640 };
const UNDER_KEYBOARD = { width: 360, height: 382 };

const wholeTiles = (page) =>
  page.getByTestId('shelf').evaluate((shelf) => {
    const room = shelf.getBoundingClientRect();
    const tiles = [...shelf.querySelectorAll('[aria-label*=", ₺"]')].map((tile) =>
      tile.getBoundingClientRect(),
    );
    return tiles.filter(({ top, bottom }) => top >= room.top && bottom <= room.bottom).length;
  });

for (const colorScheme of ['light', 'dark']) {
  test(`the goods have the room, ${colorScheme}`, async ({ page }) => {
    const faults = [];
    const press = (name) => button(page, name).last().click();
    let count = 10;
    async function look(name) {
      faults.push(...(await faultsOn(page)).map((fault) => `${name}: ${fault}`));
      if (process.env.SHOTS)
        await page.screenshot({ path: `${process.env.SHOTS}/till-${colorScheme}/${count++}-${name}.png` });
    }
    await page.setViewportSize(SMALL);
    await page.emulateMedia({ colorScheme });
    await openSampleShop(page);
    await expect(button(page, 'Sepet · 0')).toBeVisible();
    await expect(page.getByText(/geri yüklendi$/)).toHaveCount(0);
    await look('launch');

    await scan(page, `2*${barcodeOf(10)}`);
    await scan(page, '8699999999991');
    await scan(page, '8699999999992');
    await look('missed');
    expect.soft(await wholeTiles(page)).toBeGreaterThanOrEqual(9);
    await press('Ekle');
    await look('missed-sheet');
    await press('Kapat');
    await press(/^Sepet · /);
    await press('Sepet işlemleri');
    await press(/^Masa veya isim/);
    await look('name');
    await press('Masa 1');
    await scan(page, barcodeOf(11));
    await page.getByRole('radio', { name: 'Veresiye' }).click();
    await page.getByRole('textbox').fill('Köşe Kafe');
    await press(/^Köşe Kafe/);
    await expect(page.getByText(/^Geciken/)).toBeVisible();
    await look('credit');
    expect.soft(await wholeTiles(page)).toBeGreaterThanOrEqual(9);
    await press(/^Onayla/);
    await expect(page.getByText('Satış kaydedildi')).toBeVisible();
    await look('saved');

    for (const name of [/^Masa 1/, 'Sepet · 2', 'Ayrı öde', /^Süt 1 L ₺/, /^Bunları öde/]) await press(name);
    await expect(page.getByText('Masa 1: kalanı açık kalacak')).toBeVisible();
    await look('part');
    expect.soft(await wholeTiles(page)).toBeGreaterThanOrEqual(9);
    for (const name of ['Vazgeç', 'Beklet']) await press(name);

    await scan(page, barcodeOf(12));
    await look('under-way');
    expect.soft(await wholeTiles(page)).toBeGreaterThanOrEqual(9);
    await field(page, 'Ürün ara veya barkod okut').click();
    await page.setViewportSize(UNDER_KEYBOARD);
    await look('keyboard');
    await page.keyboard.type('süt');
    await expect(page.getByText('Süt 200 ml', { exact: true })).toBeInViewport();
    await expect(page.getByText('Süt 500 ml', { exact: true })).toBeInViewport();
    await look('search');
    expect.soft(await wholeTiles(page)).toBeGreaterThanOrEqual(3);
    await field(page, 'Ürün ara veya barkod okut').fill('domates');
    await press('Tart: Domates');
    await page.keyboard.type('1,25');
    await look('weighing');
    await press('Sepete ekle');
    await page.setViewportSize(SMALL);

    for (let index = 122; index < 150; index += 1)
      await scan(page, barcodeOf(index < 125 ? index - 80 : index));
    await press('Sepet · 30');
    await page.getByRole('group', { name: 'Alınan nakit' }).getByRole('button').first().click();
    await look('long-cart');
    for (const name of ['İndirim', 'Beklet', 'Masa veya isim'])
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Para üstü')).toBeInViewport();
    await button(page, 'Sepeti boşalt').scrollIntoViewIfNeeded();
    await look('cart-end');
    await press('Sepet işlemleri');
    await press(/^Ayrı öde/);
    await look('split');
    await press('Kapat');
    await press('Kapat');

    await press('Ürün sabitle, kategori renklendir');
    await page.keyboard.type('kibrit');
    await press(/^Kibrit, /);
    await press('Temizle');
    await expect(button(page, /^Kibrit, .*Sabit/)).toBeInViewport();
    await look('arranging');
    await press('Kategori renkleri');
    const red = page.getByRole('radiogroup', { name: 'Fırın' }).getByRole('radio', { name: 'Kırmızı' });
    await red.click();
    await expect(red).toBeChecked();
    await look('colours');
    expect(faults).toEqual([]);
  });
}
