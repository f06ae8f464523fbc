// A report's dates and lists in words, for both the screens and the PDF.
import type { Format, Wording } from '@/lib/format';
import { costedPart } from '@/src/rules/figures';
import { percentOf } from '@/src/rules/money';
import type { Summary } from '@/src/rules/report';
import { stockValue } from '@/src/rules/stock';
import type { DayRange, Money, PartyType } from '@/src/types/records';
import type {
  GroupFigures,
  Grouping,
  Highlights,
  ProductFigures,
  SlowMover,
  Volume,
} from '@/src/types/reports';
import { dotted } from './recordWords';

export interface RankedRow {
  title: string;
  subtitle?: string;
  value: string;
  caption?: string;
  badge?: { label: string; tone: 'amber' };
}

export const rangeText = ({ from, to }: DayRange, format: Format): string =>
  from === to ? `${format.day(from)}, ${format.weekday(from)}` : `${format.day(from)} – ${format.day(to)}`;

export const comparisonText = ({ before }: Summary, { t, format }: Wording): string =>
  t(before.soFar ? 'reports.againstSoFar' : 'reports.against', { range: rangeText(before.range, format) });

export function changeText(change: Money, { t, format }: Wording): string {
  if (change === 0) return t('reports.same');
  return t(change > 0 ? 'reports.more' : 'reports.less', { amount: format.money(Math.abs(change)) });
}

export function topRow(row: ProductFigures, list: keyof Highlights, { format }: Wording): RankedRow {
  const [qty, revenue] = [format.qty(row.qty, row.unit), format.money(row.revenue)];
  const [value, subtitle] = list === 'topByQuantity' ? [qty, revenue] : [revenue, qty];
  return { title: row.name, value, subtitle };
}

/** Profit and margin are those of the lines whose cost is known. A category's mixed units are not added up. */
export function performanceRow(
  row: ProductFigures | GroupFigures,
  by: Grouping | null,
  { t, format }: Wording,
): RankedRow {
  const costed = costedPart(row);
  const percent = costed && percentOf(costed.profit, costed.revenue);
  return {
    title: row.name || t(by === 'category' ? 'reports.noCategory' : 'reports.openLines'),
    subtitle: dotted(
      by !== 'category' && row.name && format.qty(row.qty, row.unit),
      costed && t('reports.profitOf', { amount: format.money(costed.profit) }),
    ),
    value: format.money(row.revenue),
    caption:
      percent === null
        ? undefined
        : t(percent < 0 ? 'reports.lossOf' : 'reports.marginOf', { percent: Math.abs(percent) }),
    badge:
      row.uncosted > 0
        ? { label: t(costed ? 'reports.someNoCost' : 'reports.noCost'), tone: 'amber' }
        : undefined,
  };
}

export const slowMoverRow = (product: SlowMover, { t, format }: Wording): RankedRow => ({
  title: product.name,
  subtitle: product.lastSold
    ? t('reports.lastSold', { day: format.day(product.lastSold) })
    : t('reports.neverSold'),
  value: product.costPrice === null ? '' : format.money(stockValue(product)),
  caption: format.qty(product.quantity, product.unit),
  badge: product.costPrice === null ? { label: t('reports.noCost'), tone: 'amber' } : undefined,
});

export function volumeRow(
  { partyId, name, amount, count }: Volume,
  type: PartyType,
  { t, format }: Wording,
): RankedRow {
  const value = format.money(amount);
  if (partyId === null) return { title: t(`ledger.${type}.none`), value };
  const subtitle = t(type === 'customer' ? 'reports.salesOf' : 'reports.purchasesOf', { number: count });
  return { title: name, subtitle, value };
}
