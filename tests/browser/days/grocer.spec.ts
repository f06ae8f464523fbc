import { expect, field, scan } from '../shop';
import { shopDay } from './day';

async function stockShelves({ t, look, tap, open, choose, type, sees, tab, back }) {
  await look('empty-sell');
  await tap('sell.firstProduct');
  for (const [name, price, cost, qty, code, category] of [
    ['Ekmek', '15', '12', '40', '', 'Fırın'],
    ['Süt 1 L', '42,5', '35', '6', '8690001', 'Süt ürünleri'],
    ['Beyaz Peynir', '320', '240', '9', '', 'Süt ürünleri'],
  ]) {
    await type('stock.editor.name', name);
    await type('stock.editor.salePrice', price);
    await type('stock.editor.costPrice', cost);
    if (name === 'Beyaz Peynir') await choose('units.kg');
    await type('stock.editor.startingQuantity', qty);
    await type('stock.editor.code', code);
    await type('stock.editor.category', category);
    if (code) await look('new-product');
    await tap('stock.editor.saveAndNext');
    await sees(t('stock.editor.saved', { name }));
  }
  await back();
  await tab('Stock');
  await open('Ekmek');
  await tap('stock.page.duplicate');
  await type('stock.editor.name', 'Kepekli Ekmek');
  await type('stock.editor.startingQuantity', '0');
  await tap('common.save');
  await look('product');
  await back();
  await sees('Kepekli Ekmek');
  await look('stock');
}

async function serve({ page, t, look, press, tap, open, choose, type, sees, tab, money }) {
  await tab('Sell');
  await open('Ekmek,');
  await scan(page, '8690001');
  await press('Süt ürünleri');
  await expect(page.getByText('Kepekli Ekmek').filter({ visible: true })).toHaveCount(0);
  await tap('sell.weigh', { name: 'Beyaz Peynir' });
  await type('sell.quantity', '0,35', { unit: 'kg' });
  await look('weigh');
  await tap('sell.addToCart');
  await tap('sell.all');
  await look('sell');
  if (page.viewportSize().width < 768) await tap('sell.cartCount', { n: 3 });
  await press(money(20000));
  await sees(money(3050));
  await look('cart');
  await tap('sell.confirm', { amount: money(16950) });
  await sees(t('sell.saved'));
  await look('sold');
  await page.getByText(t('sell.saved')).click();
  await look('receipt');
  await tap('sell.newSale');

  await open('Kepekli Ekmek,');
  await choose('methods.credit');
  await type('ledger.search', 'Üst Kat');
  await look('pick-customer');
  await tap('ledger.addNamed', { name: 'Üst Kat' });
  await sees(t('sell.settled'));
  await tap('sell.confirm', { amount: money(1500) });
  await look('stock-warning');
  await tap('sell.sellAnyway');
  await sees(t('sell.receipt', { number: 2 }));
}

async function putThingsRight({
  page,
  t,
  look,
  tap,
  open,
  choose,
  type,
  sees,
  tab,
  back,
  money,
  sheetsClosed,
}) {
  await tab('More');
  await look('more');
  await open(t('more.sales'));
  await look('sales-history');
  await open(`${t('kinds.sale')} #1`);
  await look('sale');
  await tap('history.return');
  await tap('history.returnEverything');
  await sees(t('history.refund', { amount: money(16950) }));
  for (const kept of ['Süt 1 L', 'Beyaz Peynir']) await field(page, kept).clear();
  await look('return');
  await tap('history.refund', { amount: money(1500) });
  await sees(t('history.linked'));
  await back();
  await back();
  await open(t('more.expenses'));
  await tap('reports.form.addExpense');
  await type('reports.form.amount', '20');
  await look('new-expense');
  await tap('common.save');
  await sheetsClosed();
  await look('expenses');
  await back();

  await page.reload();
  await sees(t('shell.lowStock', { total: 2 }));
  await look('low-stock-banner');
  await tap('shell.showLow');
  await tap('stock.reorder');
  await look('reorder');
  await open('Süt 1 L');
  await tap('stock.adjust.title');
  await choose('reasons.damage');
  await type('stock.adjust.asks.damage', '1');
  await look('adjust');
  await tap('common.close');
  await sees(t('shell.leaveTitle'));
  await tap('common.cancel');
  await tap('common.save');
  await sheetsClosed();
  await back();
  await back();
  await tap('stock.count.title');
  await type('stock.count.counted', '38', { name: 'Ekmek' });
  await look('count');
  await tap('stock.count.review', { total: 1 });
  await look('count-review');
  await tap('stock.count.save');
}

async function closeUp({ t, look, tap, open, type, sees, tab, back, money, printed, scroll, sheetsClosed }) {
  await tab('Reports');
  await sees(money(18450));
  await look('reports');
  await scroll();
  await tap('reports.previousBar');
  await sees('09:00–09:59');
  await look('chart');
  await open(t('reports.figures.net'));
  await look('earnings');
  await open(t('reports.figures.sales'));
  await look('figure-records');
  await back();
  await back();
  await tap('reports.drawer.title');
  await look('end-of-day');
  for (const [task, amount] of [
    ['dayBegan', '500'],
    ['count', '630'],
  ]) {
    await tap(`reports.drawer.${task}`);
    await type('reports.drawer.counted', amount);
    await look(task);
    await tap('reports.drawer.save');
    await sheetsClosed();
  }
  await look('drawer');
  await tap('reports.exportPdf');
  await printed(money(63450));
}

shopDay('grocer', ['tr', 'small'], async (hands) => {
  for (const part of [stockShelves, serve, putThingsRight, closeUp]) await part(hands);
});
