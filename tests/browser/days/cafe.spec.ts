import { expect } from '../shop';
import { shopDay } from './day';

async function writeMenu({ page, t, look, tap, open, type, sees, tab, back }) {
  await tab('Stock');
  await look('empty-stock');
  await tap('stock.add');
  await open(t('stock.editor.more'));
  await page.getByRole('switch', { name: t('stock.editor.tracked') }).click();
  for (const [name, price, cost] of [
    ['Türk Kahvesi', '60', '12'],
    ['Çay', '20', ''],
  ]) {
    await type('stock.editor.name', name);
    await type('stock.editor.salePrice', price);
    await type('stock.editor.costPrice', cost);
    await tap('stock.editor.saveAndNext');
    await sees(t('stock.editor.saved', { name }));
  }
  await back();
  await tap('stock.tools');
  await open(t('stock.prices.title'));
  await tap('stock.prices.selectAll');
  await tap('stock.prices.next', { total: 2 });
  await type('stock.prices.percent', '25');
  await look('prices');
  await tap('stock.prices.apply', { total: 2 });
  await sees(t('stock.prices.saved', { total: 2 }));
}

async function serveTables({ page, t, look, tap, open, choose, type, sees, tab, money }) {
  const openCart = (n) => page.viewportSize().width < 768 && tap('sell.cartCount', { n });
  await tab('Sell');
  await open('Türk Kahvesi,');
  await open('Türk Kahvesi,');
  await openCart(2);
  await tap('sell.park');
  await open('Çay,');
  await choose('methods.card');
  await tap('sell.confirm', { amount: money(2500) });
  await open(t('sell.parkedChip'));
  await look('parked');
  await open(t('sell.cartCount', { n: 2 }));
  await tap('sell.openAmount');
  await type('sell.amount', '50');
  await look('open-amount');
  await tap('sell.addToCart');
  await openCart(3);
  await open(t('sell.discount'));
  await page.keyboard.press('Escape');
  await open(t('sell.discount'));
  await choose('sell.percent');
  await type('sell.percent', '10');
  await look('discount');
  await tap('sell.apply');
  await open(t('sell.cardPart'));
  await type('sell.amount', '100');
  await tap('sell.apply');
  await look('cart');
  await tap('sell.confirm', { amount: money(18000) });
  await sees(t('sell.receipt', { number: 2 }));
}

async function keepTabs({ page, t, look, tap, open, type, sees, money, sheetsClosed }) {
  const openCart = (n) => page.viewportSize().width < 768 && tap('sell.cartCount', { n });
  const table = t('sell.table', { n: 1 });
  await open('Çay,');
  await openCart(1);
  await tap('sell.tools');
  await open(t('sell.name'));
  await tap('sell.table', { n: 1 });
  await open('Çay,');
  await openCart(1);
  await tap('sell.name');
  await type('sell.nameLabel', 'Bahçe');
  await look('name');
  await tap('sell.park');
  await sheetsClosed();
  await open(table);
  await open('Çay,');
  await open('Çay,');
  await look('tabs');

  await page.clock.setSystemTime(new Date(2026, 2, 12, 11, 45));
  await page.reload();
  await sees(`${money(7500)} · ${t('sell.hours', { n: 1 })}`);
  await openCart(3);
  await tap('sell.split');
  await open('Çay');
  await look('split');
  await tap('sell.payChosen', { amount: money(2500) });
  await look('part');
  await tap('sell.confirm', { amount: money(2500) });
  await sees(t('sell.receipt', { number: 3 }));
  await open(table);
  await tap('sell.confirm', { amount: money(5000) });
  await sees(t('sell.receipt', { number: 4 }));
  await open('Bahçe');
  await tap('sell.confirm', { amount: money(2500) });
  await sees(t('sell.receipt', { number: 5 }));
}

async function review({
  page,
  t,
  look,
  press,
  tap,
  open,
  sees,
  tab,
  back,
  money,
  download,
  sheetsClosed,
  scroll,
}) {
  await tab('Reports');
  await page.getByText(t('reports.custom')).click();
  await press(/ 2 \S+ 2026$/);
  await press(/ 12 \S+ 2026$/);
  await look('range');
  await tap('kit.apply');
  await sheetsClosed();
  await scroll();
  await sees(t('reports.chart.day'));
  await look('range-report');
  expect(await download(() => tap('reports.exportCsv'))).toMatch(/180.00.80.00.100.00/);
  await look('rankings');
  await open(t('reports.performance'));
  await sees(money(13500));
  await look('performance');
  await open('Çay');
  await tap('reports.openPage.product');
  await tap('stock.page.edit');
  await tap('stock.removal.archive');
  await look('archive');
  await tap('stock.removal.archive');
  await sheetsClosed();
  await tab('Stock');
  await open(t('stock.archived'));
  await open('Çay');
  await look('archived');
  await tap('stock.removal.restore');
  await sees(t('stock.removal.restored', { name: 'Çay' }));
  await back();
  await page.clock.setSystemTime(new Date(2026, 2, 20, 9));
  await page.reload();
}

async function lockUp({ page, t, look, tap, open, type, sees, tab, back, download, sheetsClosed }) {
  await expect(page.getByTestId('tab-More')).toContainText('!');
  await tab('More');
  await look('backup-reminder');
  await tap('backup.backUp');
  await look('backup');
  await download(() => tap('backup.share'));
  await look('backup-kept');
  await tap('backup.kept');
  await back();
  await expect(page.getByTestId('tab-More')).not.toContainText('!');

  await open(t('more.settings'));
  await look('settings');
  for (const [task, old, pin] of [
    ['more.setPin', '', '1234'],
    ['more.changePin', '1234', '567890'],
  ]) {
    await open(t(task));
    if (old) await type('more.oldPin', old);
    await type('more.newPin', pin);
    await type('more.repeatPin', pin);
    if (old) await look('pin');
    await tap('common.save');
    await sheetsClosed();
  }
  await page.reload();
  await type('more.pin', '1234');
  await tap('more.unlock');
  await sees(t('more.wrongPin'));
  await look('lock');
  await tap('more.forgotPin');
  await look('erase');
  await tap('common.cancel');
  await type('more.pin', '567890');
  await tap('more.unlock');
  await tab('More');
  await open(t('more.settings'));
  await open(t('more.removePin'));
  await type('more.oldPin', '567890');
  await tap('more.removePin');
  await sees(t('more.pinRemoved'));
}

shopDay('cafe', ['en', 'dark'], async (hands) => {
  for (const part of [writeMenu, serveTables, keepTabs, review, lockUp]) await part(hands);
});
