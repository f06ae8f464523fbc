// The rows of a receipt. The screen and the PDF show the same ones.
import type { Wording } from '@/lib/format';
import { balanceDelta } from '@/src/rules/balance';
import { sumOf } from '@/src/rules/collections';
import { cashDue, changeDue } from '@/src/rules/sale';
import type { NamedRecord, ShopRecord } from '@/src/types/records';
import { a4Document, valueTable } from './html';
import { dotted, lineDetail, lineName, methodName, recordMoment, recordTitle, voidNote } from './recordWords';

/** Everything under the lines: the sum, how it was paid, and what it did to the balance. */
export function sumRows(record: ShopRecord, children: ShopRecord[], { t, format }: Wording) {
  const { total, discount, method, cardPart, tendered, balanceBefore } = record;
  const rows: { label: string; value: string; strong: boolean }[] = [];
  const add = (label: string, amount: number, strong = false) =>
    rows.push({ label, value: format.money(amount), strong });

  if (discount > 0) {
    add(t('history.subtotal'), total + discount);
    add(t('history.discount'), -discount);
  }
  add(t('history.total'), total, true);
  if (method !== null) add(methodName(record, t), cashDue(total, cardPart));
  if (cardPart > 0) add(t('methods.card'), cardPart);
  const change = changeDue(total, record);
  if (tendered !== null && change !== null) {
    add(t('history.handedOver'), tendered);
    add(t('history.change'), change, true);
  }
  // A part paid that was voided on its own no longer counts; one voided with the record is shown as it was.
  const paid = children.filter((child) => child.kind === 'payment' && child.voidedAt === record.voidedAt);
  for (const part of paid)
    add(t('history.paidNow', { method: t(`methods.${part.method ?? 'cash'}`) }), part.total);
  const left = total - sumOf(paid, (part) => part.total);
  if (paid.length > 0) add(t('history.leftOnAccount'), left);
  if (balanceBefore !== null) {
    add(t('history.balanceBefore'), balanceBefore);
    add(
      t('history.balanceAfter'),
      balanceBefore + balanceDelta({ ...record, voidedAt: null }) - (total - left),
      true,
    );
  }
  return rows;
}

export function receiptHtml(
  shopName: string,
  { record, children }: { record: NamedRecord; children: ShopRecord[] },
  words: Wording,
): string {
  const { t, format } = words;
  return a4Document({
    title: shopName,
    language: format.language,
    subtitles: [
      dotted(recordTitle(record, t), recordMoment(record, format)),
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
