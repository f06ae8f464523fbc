// Everything under a record's lines: the sum, how it was paid, and what it did to the balance.
import type { Wording } from '@/lib/format';
import { sumOf } from '@/src/rules/collections';
import { kindOf, sideOf } from '@/src/rules/kinds';
import { isKind, standing } from '@/src/rules/records';
import { cashDue, changeDue, discountIn, savingIn } from '@/src/rules/sale';
import type { Debt } from '@/src/types/parties';
import type { LinkedRecord, Money, RecordOf } from '@/src/types/records';
import { countRows } from './drawerTables';
import type { FigureRow } from './figureTables';
import { balanceWords, termsText } from './ledgerWords';
import { methodName } from './recordWords';

export interface Receipt extends LinkedRecord {
  /** The party's balance on the day on which the receipt is shared. */
  balanceNow?: Debt;
}

type Sum = [label: string, amount: Money, strong?: boolean] | false;

/** In an exchange: the return that was saved with this sale. */
const exchangedIn = ({ record, parent }: LinkedRecord) => (isKind(record, 'sale') ? parent : null);

/** One that was voided by itself no longer counts. One voided with the record is shown as it was. */
const partsPaid = ({ record, children }: LinkedRecord) =>
  children.filter(
    (child): child is RecordOf<'payment'> => isKind(child, 'payment') && child.voidedAt === record.voidedAt,
  );

function totalSums({ record, parent }: LinkedRecord, { t }: Wording): Sum[] {
  const discount = discountIn(record, parent);
  const saving = isKind(record, 'sale') ? savingIn(record) : 0;
  return [
    discount > 0 && [t('history.subtotal'), record.total + discount],
    discount > 0 && [t('history.discount'), -discount],
    [t(record.lines.length > 0 ? 'history.total' : 'history.amount'), record.total, true],
    saving > discount && [t('history.saving'), saving],
  ];
}

function paymentSums(linked: LinkedRecord, wording: Wording): Sum[] {
  const { t } = wording;
  const { record } = linked;
  const { total, method, cardPart, tendered } = record;
  const exchanged = exchangedIn(linked);
  const due = total - (exchanged?.total ?? 0);
  const change = changeDue(due, record);
  const parts = partsPaid(linked);
  const left = total - sumOf(parts, (part) => part.total);
  const terms = termsText(record, wording);
  return [
    exchanged !== null && [t('sell.cameBack'), -exchanged.total],
    method !== null && [methodName(record, t), cashDue(due, cardPart)],
    cardPart > 0 && [t('methods.card'), cardPart],
    tendered !== null && [t('sell.tendered'), tendered],
    change !== null && [t('sell.change'), change, true],
    ...parts.map((part): Sum => [t('history.paidNow', { method: methodName(part, t) }), part.total]),
    (parts.length > 0 || terms !== '') && [terms || t('history.leftOnAccount'), left],
  ];
}

/** The balance when the record was entered and, if later records or voids have moved it, what it is now. */
function balanceRows(linked: Receipt, wording: Wording): { entered?: FigureRow[]; now?: FigureRow[] } {
  const { t, format } = wording;
  const { record, balanceNow } = linked;
  const side = sideOf(record);
  if (record.balanceBefore === null || side === null) return {};
  const before = exchangedIn(linked)?.balanceBefore ?? record.balanceBefore;
  const after =
    record.balanceBefore + kindOf(record).balance(record) - sumOf(partsPaid(linked), (part) => part.total);
  const row = (label: string, balance: Money, strong?: boolean) => ({
    label,
    value: balanceWords(side, balance, wording).text,
    strong,
  });
  const moved = balanceNow !== undefined && balanceNow.amount !== after;
  return {
    entered: [row(t('history.balanceBefore'), before), row(t('history.balanceAfter'), after, !moved)],
    now: moved
      ? [row(t('ledger.balanceOn', { day: format.day(balanceNow.day) }), balanceNow.amount, true)]
      : [],
  };
}

export function sumRows(linked: Receipt, wording: Wording): FigureRow[] {
  const { t, format } = wording;
  const { record, children } = linked;
  if (isKind(record, 'drawer')) return countRows(record, wording);
  if (kindOf(record).total === null) return [];
  const worded = (sums: Sum[]) =>
    sums
      .filter((sum) => sum !== false)
      .map(([label, amount, strong]) => ({ label, value: format.money(amount), strong }));
  const returns = standing(children, 'return').map(({ day, total }): Sum => [
    t('history.returnedOn', { day: format.day(day) }),
    -total,
  ]);
  const { entered = [], now = [] } = balanceRows(linked, wording);
  return [
    ...worded([...totalSums(linked, wording), ...paymentSums(linked, wording)]),
    ...entered,
    ...worded(returns),
    ...now,
  ];
}
