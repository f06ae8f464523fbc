// A report's parts in words, for both the screen and the PDF.
import type { Format, Wording } from '@/lib/format';
import { expectedInDrawer } from '@/src/rules/figures';
import type { Drawer, Report, Volumes } from '@/src/rules/report';
import { stockValue } from '@/src/rules/stock';
import type { DayRange, Money } from '@/src/types/records';
import type { SlowMover } from '@/src/types/reports';

interface RankedRow {
  title: string;
  subtitle?: string;
  value: string;
  productId?: string | null;
  partyId?: string | null;
}

export const rangeText = ({ from, to }: DayRange, format: Format): string =>
  from === to ? `${format.day(from)}, ${format.weekday(from)}` : `${format.day(from)} – ${format.day(to)}`;

export const comparisonText = ({ before }: Report, { t, format }: Wording): string =>
  t(before.soFar ? 'reports.againstSoFar' : 'reports.against', { range: rangeText(before.range, format) });

export function changeText(change: Money, { t, format }: Wording): string {
  if (change === 0) return t('reports.same');
  return t(change > 0 ? 'reports.more' : 'reports.less', { amount: format.money(Math.abs(change)) });
}

export const slowMoverRow = (product: SlowMover, { t, format }: Wording): RankedRow => ({
  title: product.name,
  subtitle: [
    format.qty(product.quantity, product.unit),
    product.lastSold ? t('reports.lastSold', { day: format.day(product.lastSold) }) : t('reports.neverSold'),
  ].join(' · '),
  value: format.money(stockValue(product)),
  productId: product.id,
});

/** The report's lists, without the empty ones. */
export function rankedLists(report: Report, wording: Wording): { heading: string; rows: RankedRow[] }[] {
  const { t, format } = wording;
  const sold = (list: Report['topByRevenue']) =>
    list.map(({ name, productId, qty, unit, revenue }) => ({
      title: name,
      subtitle: format.qty(qty, unit),
      value: format.money(revenue),
      productId,
    }));
  const remainder = (title: string, amount: Money) =>
    amount ? [{ title, value: format.money(amount) }] : [];
  const traded = ({ rows, others, unnamed }: Volumes, count: 'salesOf' | 'purchasesOf', nobody: string) => [
    ...rows.map((row) => ({
      title: row.name,
      subtitle: t(`reports.${count}`, { number: row.count }),
      value: format.money(row.amount),
      partyId: row.partyId,
    })),
    ...remainder(t('reports.others'), others),
    ...remainder(nobody, unnamed),
  ];
  return [
    {
      heading: t('reports.topByQuantity'),
      rows: sold(report.topByQuantity).map((row) => ({ ...row, value: row.subtitle, subtitle: row.value })),
    },
    { heading: t('reports.topByRevenue'), rows: sold(report.topByRevenue) },
    { heading: t('reports.slowMovers'), rows: report.slowMovers.map((row) => slowMoverRow(row, wording)) },
    { heading: t('reports.customers'), rows: traded(report.customers, 'salesOf', t('ledger.customer.none')) },
    {
      heading: t('reports.suppliers'),
      rows: traded(report.suppliers, 'purchasesOf', t('ledger.supplier.none')),
    },
  ].filter((list) => list.rows.length > 0);
}

/** `difference` is what was counted less what was expected. */
export const differenceRow = (difference: Money, { t, format }: Wording) =>
  ({
    label: t(`reports.drawer.${difference === 0 ? 'even' : difference > 0 ? 'over' : 'short'}`),
    value: format.money(Math.abs(difference)),
    tone: difference === 0 ? 'green' : difference > 0 ? 'amber' : 'red',
  }) as const;

export function closingNotes({ closing, figures }: Drawer, { t, format }: Wording) {
  if (!closing) return { saved: null, changed: null };
  const since = figures.cashChange - closing.cashChange;
  return {
    saved: t('reports.drawer.saved', { moment: format.moment(closing.savedAt) }),
    changed: since
      ? t('reports.drawer.changed', {
          amount: format.money(since),
          expected: format.money(expectedInDrawer(closing, closing.cashChange)),
        })
      : null,
  };
}
