// A record in words, for lists, receipts and statements.
import type { TFunction } from 'i18next';
import type { Format, Wording } from '@/lib/format';
import { dayOf } from '@/src/rules/days';
import { ONE } from '@/src/rules/money';
import type { Line, ShopRecord } from '@/src/types/records';

/** More than fit on a row's line. */
const LINES_NAMED = 6;

/** The parts that are there, with a dot between them. */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

export function recordTitle({ kind, number, reason, side }: ShopRecord, t: TFunction): string {
  const name = t(`kinds.${kind}`);
  if (reason === null) return number === null ? name : `${name} #${number}`;
  if (reason === 'settlement' && side === 'customer') return t('history.collection');
  const reasonSaysAll = kind === 'payment' || kind === 'entry' || (kind === 'expense' && reason !== 'other');
  return reasonSaysAll ? t(`reasons.${reason}`) : `${name}: ${t(`reasons.${reason}`)}`;
}

export function methodName({ kind, method }: Pick<ShopRecord, 'kind' | 'method'>, t: TFunction): string {
  if (method === null) return '';
  return method === 'credit' && kind !== 'sale' ? t('history.onAccount') : t(`methods.${method}`);
}

/** Empty for a record that was dated back, whose time of entry says nothing about its day. */
export const recordTime = (record: ShopRecord, format: Format): string =>
  record.lines.length > 0 || dayOf(record.createdAt) === record.day ? format.time(record) : '';

export const recordMoment = (record: ShopRecord, format: Format): string =>
  `${format.day(record.day)} ${recordTime(record, format)}`.trim();

export const voidNote = (voidedAt: string, { t, format }: Wording): string =>
  t('history.voidedAt', { moment: format.moment(voidedAt) });

export const lineName = ({ name }: Pick<Line, 'name'>, t: TFunction): string => name || t('sell.openAmount');

export const lineDetail = (
  line: Pick<Line, 'productId' | 'qty' | 'unit' | 'unitPrice'>,
  format: Format,
): string =>
  line.productId === null ? '' : `${format.qty(line.qty, line.unit)} × ${format.money(line.unitPrice)}`;

/** "Bread, 2 × Milk". */
export const goodsNamed = (lines: Pick<Line, 'name' | 'qty'>[], { t, format }: Wording): string =>
  lines
    .slice(0, LINES_NAMED)
    .map((line) => (line.qty === ONE ? '' : `${format.qty(line.qty)} × `) + lineName(line, t))
    .join(', ');
