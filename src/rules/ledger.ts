// The credit book: what is written in it by hand, and what it offers.
import type { EntryDraft, PurchaseDraft, SaleDraft } from '../types/drafts';
import type { Debt, Party } from '../types/parties';
import type { LedgerView } from '../types/queries';
import type { Day, DayRange, Money, ShopRecord } from '../types/records';
import type { LedgerSide } from '../types/reports';
import { passesLimit } from './balance';
import { NO_PAYMENT_PARTS } from './cart';
import { ALL_TIME, inRange } from './days';
import { dueBy, dueIn, overdueOf } from './dues';
import { kindOf } from './kinds';
import { ONE } from './money';
import { NO_PRODUCT } from './sale';

type Written = Omit<EntryDraft, 'reason'>;

/** A credit sale with one open line, which the text names. */
export const saleByAmount = ({ amount, note, ...rest }: Written): SaleDraft => ({
  ...rest,
  method: 'credit',
  lines: [{ ...NO_PRODUCT, name: note ?? '', amount }],
  discount: null,
  ...NO_PAYMENT_PARTS,
});

/** A purchase on account with one open line. */
export const billByAmount = ({ amount, ...rest }: Written): PurchaseDraft => ({
  ...rest,
  method: 'credit',
  lines: [{ productId: null, qty: ONE, packSize: null, costIs: 'total', cost: amount, newSalePrice: null }],
  paidNow: null,
});

/** What is likely to be paid, or paid back, smallest first. No amount is offered twice. */
export function quickAmounts(party: Party, today: Day, refund: boolean) {
  const all = refund ? -party.balance : party.balance;
  const [overdue, due] = [overdueOf(party, today), dueBy(party, today)];
  const offers = [
    ['overdue', overdue],
    ['due', due > overdue ? due : 0],
    ['next', due === 0 ? (party.dues[0]?.amount ?? 0) : 0],
  ] as const;
  return all > 0 ? [...offers.filter(([, amount]) => amount > 0 && amount < all), ['all', all] as const] : [];
}

/** Why a change to a balance deserves a second look, with the amount that it goes past. */
export function balanceWarning(party: Party, change: Money, refund: boolean) {
  const { balance, creditLimit } = party;
  const after = balance + change;
  if (change < 0 && after < 0) return { about: 'overpaid', bound: Math.max(balance, 0) } as const;
  if (refund && balance < 0 && after > 0) return { about: 'overRefunded', bound: -balance } as const;
  if (change > 0 && passesLimit(party, after))
    return { about: 'overLimit', bound: creditLimit ?? 0 } as const;
  return null;
}

/** What falls due in a range, and since when. Without a range: all that is due by today, or else the next part. */
export function toCollect(party: Party, today: Day, range?: DayRange): Debt | null {
  const first = party.dues.find((due) => inRange(due.day, range ?? ALL_TIME));
  if (!first) return null;
  return { day: first.day, amount: range ? dueIn(party, range) : dueBy(party, today) || first.amount };
}

/** The views of a side that have anyone in them. */
export function viewsOf({ dueCount, owed, inCredit, archived }: LedgerSide): LedgerView[] {
  const held: Record<LedgerView, number> = { all: 1, due: dueCount, age: owed, inCredit, archived };
  return (Object.keys(held) as LedgerView[]).filter((view) => held[view] > 0);
}

const ORDERS_OFFERED = 8;

/** The first few standing sales or purchases that hold a product. */
export const recentOrders = (newestFirst: ShopRecord[]): ShopRecord[] =>
  newestFirst
    .filter((record) => record.voidedAt === null && kindOf(record).volume > 0)
    .filter((record) => record.lines.some((line) => line.productId !== null))
    .slice(0, ORDERS_OFFERED);
