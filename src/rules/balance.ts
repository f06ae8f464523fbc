import type { Account, Debt, Party } from '../types/parties';
import type { Day, DayRange, Money, ShopRecord } from '../types/records';
import { ALL_TIME, addDays } from './days';
import { kindOf } from './kinds';

export const EMPTY_ACCOUNT: Account = { balance: 0, owedSince: null, dues: [], lastDay: null, lastAt: null };

/** What a record adds to its party's balance. */
export const balanceDelta = (record: ShopRecord): Money =>
  record.voidedAt === null ? kindOf(record).balance(record) : 0;

/** What is still owed is the debts that money reaches last, up to the balance. They are given in that order. */
export function unsettled<Owed extends Debt>(balance: Money, lastSettledFirst: Owed[]): Owed[] {
  const debts: Owed[] = [];
  let left = balance;
  for (const debt of lastSettledFirst) {
    if (left <= 0) break;
    if (debt.amount > 0) debts.push({ ...debt, amount: Math.min(debt.amount, left) });
    left -= debt.amount;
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

/** Money that goes the other way pays back what was held. If nothing was, it is lent. */
export const otherWay = (balanceBefore: Money) => (balanceBefore < 0 ? 'refund' : 'loan');

export const passesLimit = ({ creditLimit }: Party, balanceAfter: Money): boolean =>
  creditLimit !== null && balanceAfter > creditLimit;
