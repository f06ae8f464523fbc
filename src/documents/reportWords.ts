// A report's parts in words, for both the screen and the PDF.
import type { Format, Wording } from '@/lib/format';
import type { Report, Volumes } from '@/src/rules/report';
import { stockValue } from '@/src/rules/stock';
import type { DayRange, Money, PartyType } from '@/src/types/records';
import type { SlowMover, Volume } from '@/src/types/reports';
import { dotted } from './recordWords';

export interface RankedRow {
  title: string;
  subtitle?: string;
  value: string;
  productId?: string | null;
  partyId?: string | null;
  /** Set on the row that sums up the parties outside the first ten. */
  othersOf?: PartyType;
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
  subtitle: dotted(
    format.qty(product.quantity, product.unit),
    product.lastSold ? t('reports.lastSold', { day: format.day(product.lastSold) }) : t('reports.neverSold'),
  ),
  value: format.money(stockValue(product)),
  productId: product.id,
});

export const volumeRow = (volume: Volume, type: PartyType, { t, format }: Wording): RankedRow => ({
  title: volume.name,
  subtitle: t(type === 'customer' ? 'reports.salesOf' : 'reports.purchasesOf', { number: volume.count }),
  value: format.money(volume.amount),
  partyId: volume.partyId,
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
  const traded = ({ rows, others, unnamed }: Volumes, type: PartyType) => ({
    heading: t(`reports.volume.${type}`),
    rows: [
      ...rows.map((row) => volumeRow(row, type, wording)),
      ...(others ? [{ title: t('reports.others'), value: format.money(others), othersOf: type }] : []),
      ...(unnamed ? [{ title: t(`ledger.${type}.none`), value: format.money(unnamed) }] : []),
    ],
  });
  return [
    {
      heading: t('reports.topByQuantity'),
      rows: sold(report.topByQuantity).map((row) => ({ ...row, value: row.subtitle, subtitle: row.value })),
    },
    { heading: t('reports.topByRevenue'), rows: sold(report.topByRevenue) },
    { heading: t('reports.slowMovers'), rows: report.slowMovers.map((row) => slowMoverRow(row, wording)) },
    traded(report.customers, 'customer'),
    traded(report.suppliers, 'supplier'),
  ].filter((list) => list.rows.length > 0);
}

/** `difference` is what was counted less what was expected. */
export const differenceRow = (difference: Money, { t, format }: Wording) =>
  ({
    label: t(`reports.drawer.${difference === 0 ? 'even' : difference > 0 ? 'over' : 'short'}`),
    value: format.money(Math.abs(difference)),
    tone: difference === 0 ? 'green' : difference > 0 ? 'amber' : 'red',
  }) as const;
