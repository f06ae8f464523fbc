// The rows of a receipt. The screen and the PDF show the same ones.
import type { TFunction } from 'i18next';
import type { Format } from '@/lib/format';
import { sumOf } from '@/src/rules/collections';
import { dayOf } from '@/src/rules/days';
import { cashDue } from '@/src/rules/sale';
import type { Line, ShopRecord } from '@/src/types/records';
import { a4Document, valueTable } from './html';

interface Words {
  t: TFunction;
  format: Format;
}

export function recordTitle({ kind, number, reason }: ShopRecord, t: TFunction): string {
  if (kind === 'sale') return `${t('kinds.sale')} #${number}`;
  if (reason === null) return t(`kinds.${kind}`);
  if (kind === 'payment' || kind === 'entry') return t(`reasons.${reason}`);
  return `${t(`kinds.${kind}`)}: ${t(`reasons.${reason}`)}`;
}

export const recordMoment = (record: ShopRecord, format: Format): string =>
  `${format.day(record.day)} ${format.time(record)}`;

export const voidNote = (voidedAt: string, { t, format }: Words): string =>
  t('history.voidedAt', { day: format.day(dayOf(voidedAt)), time: format.time({ createdAt: voidedAt }) });

export const lineName = (line: Line, t: TFunction): string => line.name || t('history.openAmount');

export const lineDetail = (line: Line, format: Format): string =>
  line.productId === null ? '' : `${format.qty(line.qty, line.unit)} × ${format.money(line.unitPrice)}`;

/** Everything under the lines: the sum, how it was paid, and what it did to the balance. */
export function sumRows(record: ShopRecord, children: ShopRecord[], { t, format }: Words) {
  const { kind, total, discount, method, cardPart, tendered, balanceBefore } = record;
  const rows: { label: string; value: string; strong: boolean }[] = [];
  const add = (label: string, amount: number, strong = false) =>
    rows.push({ label, value: format.money(amount), strong });

  if (discount > 0) {
    add(t('history.subtotal'), total + discount);
    add(t('history.discount'), -discount);
  }
  add(t('history.total'), total, true);
  if (method === 'credit' && kind !== 'sale') add(t('history.onAccount'), total);
  else if (method !== null) add(t(`methods.${method}`), cashDue(total, cardPart));
  if (cardPart > 0) add(t('methods.card'), cardPart);
  if (tendered !== null) {
    add(t('history.handedOver'), tendered);
    add(t('history.change'), tendered - cashDue(total, cardPart), true);
  }
  // A part paid that was voided on its own no longer counts; one voided with the record is shown as it was.
  const paid = children.filter((child) => child.kind === 'payment' && child.voidedAt === record.voidedAt);
  for (const part of paid)
    add(t('history.paidNow', { method: t(`methods.${part.method ?? 'cash'}`) }), part.total);
  const left = total - sumOf(paid, (part) => part.total);
  if (paid.length > 0) add(t('history.leftOnAccount'), left);
  if (balanceBefore !== null) {
    add(t('history.balanceBefore'), balanceBefore);
    add(t('history.balanceAfter'), balanceBefore + left, true);
  }
  return rows;
}

export function receiptHtml(
  shopName: string,
  { record, children }: { record: ShopRecord & { partyName: string | null }; children: ShopRecord[] },
  words: Words,
): string {
  const { t, format } = words;
  return a4Document({
    title: shopName,
    language: format.language,
    subtitles: [
      `${recordTitle(record, t)} · ${recordMoment(record, format)}`,
      ...(record.partyName === null ? [] : [record.partyName]),
      ...(record.voidedAt === null ? [] : [voidNote(record.voidedAt, words)]),
    ],
    sections: [
      {
        columns: [
          { label: t('history.item'), share: 4 },
          { label: t('history.quantity'), share: 3, numeric: true },
          { label: t('history.amount'), share: 2, numeric: true },
        ],
        rows: record.lines.map((line) => ({
          cells: [lineName(line, t), lineDetail(line, format), format.money(line.total)],
        })),
      },
      valueTable(
        sumRows(record, children, words).map(({ label, value, strong }) => ({
          cells: [label, value],
          look: strong ? 'strong' : undefined,
        })),
      ),
      { note: t('history.notTax') },
    ],
  });
}
