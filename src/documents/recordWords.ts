// A record in words, for lists, receipts and statements.
import type { TFunction } from 'i18next';
import type { Format, Wording } from '@/lib/format';
import { otherWay } from '@/src/rules/balance';
import { dayOf } from '@/src/rules/days';
import { goesBack } from '@/src/rules/kinds';
import { ONE } from '@/src/rules/money';
import type { Line, RecordKind, ShopRecord } from '@/src/types/records';

/** More than fit on a row's line. */
const LINES_NAMED = 6;

/** The parts that are there, with a dot between them. */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Their reasons say what they are. */
const NAMED_BY_REASON: RecordKind[] = ['payment', 'entry', 'expense', 'ownCash', 'drawer'];

export function recordTitle({ kind, number, reason, side, balanceBefore }: ShopRecord, t: TFunction): string {
  const name = t(`kinds.${kind}`);
  if (reason === null) return number === null ? name : `${name} #${number}`;
  if (reason === 'settlement' && side === 'customer') return t('history.collection');
  if (reason === 'refund' && side && balanceBefore !== null && otherWay(balanceBefore) === 'loan')
    return t(`ledger.${side}.lent`);
  const reasonSaysAll = NAMED_BY_REASON.includes(kind) && reason !== 'other';
  return reasonSaysAll ? t(`reasons.${reason}`) : `${name}: ${t(`reasons.${reason}`)}`;
}

export function methodName({ kind, method }: Pick<ShopRecord, 'kind' | 'method'>, t: TFunction): string {
  if (method === null) return '';
  if (method !== 'credit' || kind === 'sale') return t(`methods.${method}`);
  return t(goesBack({ kind }) ? 'history.toAccount' : 'purchase.onAccount');
}

/** Empty for a record that was dated back, whose time of entry says nothing about its day. */
export const recordTime = (record: ShopRecord, format: Format): string =>
  dayOf(record.createdAt) === record.day ? format.time(record) : '';

export const recordMoment = (record: ShopRecord, format: Format): string =>
  `${format.day(record.day)} ${recordTime(record, format)}`.trim();

/** Empty while the record stands. */
export const voidNote = ({ voidedAt, replaced }: ShopRecord, { t, format }: Wording): string =>
  voidedAt === null
    ? ''
    : t(replaced ? 'history.correctedAt' : 'history.voidedAt', { moment: format.moment(voidedAt) });

export const voidBadge = ({ voidedAt, replaced }: ShopRecord, t: TFunction) =>
  voidedAt === null ? null : { label: t(replaced ? 'history.corrected' : 'history.voided') };

export const lineName = ({ name }: Pick<Line, 'name'>, t: TFunction): string => name || t('sell.openAmount');

/** "2 cases × ₺200.00". For a part of a pack, the price is said to be that of a whole one. */
export function lineDetail(
  {
    productId,
    qty,
    unit,
    packSize,
    unitPrice,
  }: Pick<Line, 'productId' | 'qty' | 'unit' | 'packSize' | 'unitPrice'>,
  { packs, money }: Format,
): string {
  if (productId === null) return '';
  const [quantity, price] = [packs(qty, packSize, unit), money(unitPrice)];
  return packSize !== null && qty % packSize !== 0
    ? `${quantity} (${packs(packSize, packSize, unit)} ${price})`
    : `${quantity} × ${price}`;
}

/** "Bread, 2 × Milk, 3 cases × Water". */
export const goodsNamed = (
  lines: Pick<Line, 'name' | 'qty' | 'packSize' | 'unit'>[],
  { t, format }: Wording,
): string =>
  lines
    .slice(0, LINES_NAMED)
    .map(({ qty, packSize, unit, name }) => {
      const count = packSize ? format.packs(qty, packSize, unit) : format.qty(qty);
      return (qty === ONE ? '' : `${count} × `) + lineName({ name }, t);
    })
    .join(', ');
