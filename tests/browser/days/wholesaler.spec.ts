import { expect } from '../shop';
import { shopDay } from './day';

const OIL = 'Soğuk Sıkım Natürel Sızma Zeytinyağı, Erken Hasat, Teneke, 18 Litre, Paletli';
const HOTEL = 'Sample Turizm Otelcilik ve Gıda Sanayi Ticaret Limited Şirketi';
const MILL = 'Sample Un ve Yağ Fabrikaları';

async function bringLists({ page, t, look, tap, open, type, sees, tab, give }) {
  await tab('Stock');
  await tap('stock.import');
  await look('import');
  const products = `Ad;Birim;Fiyat;Maliyet;Miktar\n${OIL};koli;1.250.000,00;1.100.000,00;8\nUn;kg;24,50;19,00;12500\nTuz;kg;sor;;`;
  await give('csv.choose', 'products.csv', products);
  await sees(t('csv.rows.problems'));
  await look('import-review');
  await tap('csv.save', { rows: 2 });
  await sees(t('stock.value'));
  await look('stock');

  await tab('Ledger');
  await look('empty-ledger');
  await tap('ledger.tools');
  await look('ledger-tools');
  await open(t('csv.title.customer'));
  await give('csv.choose', 'customers.csv', `Ad;Bakiye;Veresiye limiti\n${HOTEL};-1.234.567,89;2.000.000,00`);
  await sees(t('csv.direction.customer.ask'));
  await look('import-question');
  await tap('csv.direction.customer.owed');
  await tap('csv.save', { rows: 1 });
  await page.getByRole('radio', { name: t('ledger.supplier.many') }).click();
  await tap('ledger.supplier.add');
  await type('ledger.form.name', MILL);
  await type('ledger.form.opening', '2500000');
  await look('new-supplier');
  await tap('common.save');
}

async function takeDelivery({ t, look, tap, open, choose, type, sees, back, money, sheetsClosed }) {
  await open(MILL);
  await tap('ledger.supplier.trade');
  await type('purchase.search', 'zeytin');
  await open(OIL);
  await type('sell.quantity', '2', { unit: t('units.box') });
  await type('purchase.unit', '1200000');
  await look('purchase-line');
  await tap('sell.done');
  await choose('purchase.partPaid');
  await type('purchase.paidAmount', '400000');
  await tap('ledger.due.addOrSplit');
  await tap('ledger.due.quick.month');
  await look('purchase-terms');
  await tap('sell.done');
  await look('purchase');
  await tap('purchase.purchase.save', { total: money(240000000) });
  await sees(money(450000000));
  await look('supplier');
  await open(t('kinds.purchase'));
  await tap('history.void');
  await sees(t('history.voidedToo', { name: `${t('kinds.payment')}, ${money(40000000)}` }));
  await look('void');
  await tap('history.voidNow');
  await sheetsClosed();
  await look('voided');
  await back();
  await tap('ledger.supplier.pay');
  await tap('ledger.money.quick.all', { amount: money(250000000) });
  await tap('ledger.supplier.savePayment');
  await sheetsClosed();
  await sees(t('ledger.settled'));
  await back();
}

async function sellOnAccount({
  page,
  t,
  look,
  press,
  tap,
  open,
  choose,
  type,
  sees,
  tab,
  back,
  money,
  ...hands
}) {
  await tab('Sell');
  await open(OIL);
  await choose('methods.credit');
  await open(HOTEL);
  await sees(t('sell.overLimit', { balance: money(248456789), limit: money(200000000) }));
  await look('over-limit');
  if (page.viewportSize().width < 768) await tap('sell.cartCount', { n: 1 });
  await look('cart');
  await tap('sell.confirm', { amount: money(125000000) });
  await sees(t('sell.saved'));
  await look('sold');

  await tab('Ledger');
  await page.getByRole('radio', { name: t('ledger.customer.many') }).click();
  await look('ledger');
  await open(HOTEL);
  await look('customer');
  await tap('ledger.customer.pay');
  await type('ledger.money.amount', '1000000');
  await tap('common.today');
  await press(/ 9 \S+ 2026$/);
  await look('payment');
  await tap('common.close');
  await look('leave');
  await tap('common.cancel');
  await tap('ledger.customer.savePayment');
  await hands.sheetsClosed();
  await tap('ledger.page.more');
  await look('more-actions');
  await open(t('ledger.entries.writeOff'));
  await type('ledger.money.amount', '567,89');
  await look('write-off');
  await tap('common.save');
  await hands.sheetsClosed();
  await tap('ledger.page.remind');
  await look('reminder');
  await tap('common.close');
  await tap('ledger.page.statement');
  await open(t('ledger.statement.periods.custom'));
  await tap('kit.apply');
  await look('statement');
  await tap('ledger.statement.share');
  await hands.printed(money(148400000));
  await back();
  await tap('ledger.tools');
  expect(await hands.download(() => open(t('ledger.exportCsv')))).toMatch(/1484000[.,]00/);
}

async function closeBooks({ t, look, tap, open, tab, back, sees, money, give, download }) {
  await tab('Reports');
  await sees(money(15000000));
  await look('reports');
  await tap('reports.drawer.title');
  await look('end-of-day');
  await back();
  await tab('More');
  await open(t('more.purchases'));
  await look('purchases');
  await back();
  await open(t('more.backup'));
  const backup = await download(() => tap('backup.share'));
  await tap('backup.kept');
  await give('backup.restore', 'backup.json', backup);
  await sees(t('backup.replaces'));
  await look('restore');
}

shopDay('wholesaler', ['tr', 'large-text'], async (hands) => {
  for (const part of [bringLists, takeDelivery, sellOnAccount, closeBooks]) await part(hands);
});
