import type { Day, DayRange, Debt, Money, Party, ShopRecord, Standing } from '../types/records';
import { ALL_TIME, addDays } from './days';

export const NO_STANDING: Standing = { balance: 0, owedSince: null, lastDay: null, lastAt: null };

/** What a record adds to its party's balance. */
export function balanceDelta(
  record: Pick<ShopRecord, 'kind' | 'method' | 'reason' | 'total' | 'voidedAt'>,
): Money {
  const { kind, method, total } = record;
  if (record.voidedAt !== null) return 0;
  if (kind === 'entry' || kind === 'opening') return total;
  if (kind === 'payment') return record.reason === 'refund' ? total : 0 - total;
  if (method !== 'credit') return 0;
  return kind === 'return' ? 0 - total : total;
}

const later = (a: string | null, b: string) => (a !== null && a > b ? a : b);

/** The party once a new record is counted; `owedSince` is settled apart. */
export const withRecord = (party: Party, record: ShopRecord): Party => ({
  ...party,
  balance: party.balance + balanceDelta(record),
  lastDay: later(party.lastDay, record.day),
  lastAt: later(party.lastAt, record.createdAt),
});

/** Payments settle the oldest debt first, so what is still owed is the newest charges, up to the balance. */
export function unsettled(balance: Money, chargesNewestFirst: Debt[]): Debt[] {
  const debts: Debt[] = [];
  let left = balance;
  for (const { day, amount } of chargesNewestFirst) {
    if (left <= 0) break;
    debts.push({ day, amount: Math.min(amount, left) });
    left -= amount;
  }
  return debts;
}

/** The age, in days, at which each band starts. */
export const AGE_BANDS = [0, 31, 61, 91] as const;

export const bandRanges = (today: Day): DayRange[] =>
  AGE_BANDS.map((age, index) => {
    const next = AGE_BANDS[index + 1];
    return {
      from: next === undefined ? ALL_TIME.from : addDays(today, 1 - next),
      to: age === 0 ? ALL_TIME.to : addDays(today, -age),
    };
  });

export const passesLimit = ({ creditLimit }: Party, balanceAfter: Money): boolean =>
  creditLimit !== null && balanceAfter > creditLimit;
