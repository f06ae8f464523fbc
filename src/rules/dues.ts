// Due dates and instalments.
import type { DueDraft } from '../types/drafts';
import type { Account, Debt, Party } from '../types/parties';
import type { Day, DayRange, DueTerms, Money } from '../types/records';
import type { DebtRecord } from '../types/storage';
import { unsettled } from './balance';
import { ascending, groupBy, sumOf } from './collections';
import { ALL_TIME, addDays, addMonths, inRange, oneDay, spanOf } from './days';
import { spread } from './money';
import { ensure } from './refusal';

/** What a draft asks for a debt of this day, unchecked. */
export function chosenTerms(draft: DueDraft, day: Day, { termDays }: Pick<Party, 'termDays'>): DueTerms {
  const { due = termDays === null ? null : addDays(day, termDays), instalments = 1 } = draft;
  return { due, instalments };
}

/** The due dates that one tap chooses. The month's end is left out if it is the day itself, or one of the others. */
export function quickDues(day: Day) {
  const spans = [
    ['week', addDays(day, 7)],
    ['halfMonth', addDays(day, 15)],
    ['month', addMonths(day, 1)],
  ] as const;
  const end = spanOf(day, 'month').to;
  return end === day || spans.some(([, on]) => on === end)
    ? [...spans]
    : [...spans, ['monthEnd', end] as const];
}

/** The terms of a debt of this day, or a refusal. */
export function dueTerms(draft: DueDraft, day: Day, party: Pick<Party, 'termDays'>): DueTerms {
  const { due, instalments } = chosenTerms(draft, day, party);
  ensure(due === null || due >= day, 'dueTooEarly');
  ensure(due !== null || instalments === 1, 'needsDueDate');
  return { due, instalments };
}

/** Equal monthly parts. The earlier ones take the odd kuruş. */
export const instalmentsOf = (amount: Money, first: Day, count: number): Debt[] =>
  spread(amount, Array<number>(count).fill(1)).map((part, index) => ({
    day: addMonths(first, index),
    amount: part,
  }));

export const lastDueOf = ({ due, instalments }: DueTerms): Day | null =>
  due && addMonths(due, instalments - 1);

interface Part extends Debt {
  place: number;
  /** False for a debt without a due date, which only takes its turn on its own day. */
  dated: boolean;
}

/** The part paid now comes off the whole, and returns come off the last parts. */
function partsOf({ amount, paid, returned, day, due, instalments, place }: DebtRecord): Part[] {
  const owed = Math.max(amount - paid, 0);
  const parts = unsettled(owed - returned, instalmentsOf(owed, due ?? day, instalments));
  return parts.map((part) => ({ ...part, place, dated: due !== null }));
}

/**
 * What is unsettled on each due date, earliest first. Money goes to what falls due first, so that is the last
 * parts, up to the balance. `debts` are in order of their last part, latest first. If they are not `all` of the
 * party's, and the rest could matter, the answer is null.
 */
export function unsettledDues(balance: Money, debts: DebtRecord[], all: boolean): Debt[] | null {
  const last = debts.at(-1);
  const horizon = all || !last ? '' : (lastDueOf(last) ?? last.day);
  const parts = debts.flatMap(partsOf).filter((part) => part.day > horizon);
  if (!all && sumOf(parts, (part) => part.amount) < balance) return null;
  parts.sort((a, b) => ascending(b.day, a.day) || b.place - a.place);
  const open = unsettled(balance, parts).filter((part) => part.dated);
  return [...groupBy(open.reverse(), (part) => part.day)].map(([day, own]) => ({
    day,
    amount: sumOf(own, (part) => part.amount),
  }));
}

export const overdueOf = ({ dues }: Pick<Account, 'dues'>, today: Day): Money =>
  sumOf(dues, (due) => (due.day < today ? due.amount : 0));

/** What is to be paid by the end of a day, the overdue included. */
export const dueBy = (account: Pick<Account, 'dues'>, day: Day): Money => overdueOf(account, addDays(day, 1));

export const dueIn = ({ dues }: Pick<Account, 'dues'>, range: DayRange): Money =>
  sumOf(dues, (due) => (inRange(due.day, range) ? due.amount : 0));

export const DUE_SPANS = ['overdue', 'today', 'week'] as const;

/** The days of each of `DUE_SPANS`. They do not overlap, so on a Sunday the week has none left. */
export const dueRanges = (today: Day): DayRange[] => [
  { from: ALL_TIME.from, to: addDays(today, -1) },
  oneDay(today),
  { from: addDays(today, 1), to: spanOf(today, 'isoWeek').to },
];

export const nextDueOf = ({ dues }: Pick<Account, 'dues'>): Day | null => dues[0]?.day ?? null;
