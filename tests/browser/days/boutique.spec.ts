import { countTaps, expect, field, scan } from '../shop';
import { shopDay } from './day';

const SHIRT = 'Keten Gömlek';

async function hangNewStyle({ page, t, look, tap, press, open, type, sees, tab, back }) {
  await tab('Stock');
  await tap('stock.add');
  await type('stock.editor.name', SHIRT);
  await type('stock.editor.salePrice', '1099');
  await type('stock.editor.costPrice', '500');
  await open(t('stock.editor.more'));
  await look('options');
  await page.getByRole('switch', { name: t('stock.editor.sized') }).click();
  await press('S, M, L, XL');
  await type('stock.family.colours', 'Siyh, Beyaz');
  await field(page, t('stock.family.quantityOf', { name: 'S · Siyh' })).focus();
  await page.keyboard.type('2\n3\n3\n1\n2\n2\n0\n1', { delay: 100 });
  await type('stock.family.colours', 'Siyah, Beyaz');
  await look('grid');
  await tap('stock.family.codes');
  await field(page, t('stock.family.codeOf', { name: 'S · Siyah' })).focus();
  for (const code of ['8690000000011', '8690000000028']) await scan(page, code);
  await look('grid-codes');
  await tap('common.save');
  await sees(t('stock.family.members', { total: 8 }));
  await look('stock');

  await open(SHIRT);
  await tap('stock.family.addMore');
  await expect(field(page, t('stock.family.sizes'))).toBeInViewport();
  await type('stock.family.sizes', 'XS, S, M, L, XL');
  await type('stock.family.quantityOf', '2', { name: 'XS · Siyah' });
  await look('more-sizes');
  await tap('common.save');
  await sees(/^16 /);
  await look('family');
  await open(`${SHIRT} · M · Siyah`);
  await sees('8690000000028');
  await look('size');
  await back();
  await back();
}

async function cutPrices({ t, look, tap, open, choose, type, sees, money }) {
  await tap('stock.tools');
  await open(t('stock.prices.title'));
  await open(SHIRT);
  await look('ticks');
  await tap('stock.prices.next', { total: 10 });
  await choose('stock.prices.lower');
  await type('stock.prices.percent', '30');
  await sees(money(770_00));
  await look('new-prices');
  await tap('stock.prices.apply', { total: 10 });
}

async function sellOneSize({ page, t, look, tap, open, sees, tab, money }) {
  await tab('Sell');
  const taps = await countTaps(page, async () => {
    await open(SHIRT);
    await look('sizes');
    await open(`${SHIRT} · M · Siyah`);
    await tap('sell.confirm', { amount: money(770_00) });
  });
  expect(taps).toBe(3);
  await sees(t('sell.saved'));
}

async function endTheSale({ t, look, tap, open, sees, tab, back, money }) {
  await tab('Stock');
  await tap('stock.tools');
  await open(t('stock.prices.title'));
  await look('last-change');
  await tap('stock.prices.takeBack');
  await look('take-back');
  await tap('stock.prices.takeBack');
  await sees(t('stock.prices.takenBack', { total: 10 }));
  await back();
  await sees(money(1099_00));
  await sees(/^15 /);
}

shopDay('boutique', ['tr', 'small'], async (hands) => {
  for (const part of [hangNewStyle, cutPrices, sellOneSize, endTheSale]) await part(hands);
});
