// The drawer runs from count to count, whatever the date.
import type { Day, Money, RecordOf, ShopRecord } from '../types/records';
import type { Figures } from '../types/reports';
import { ascending } from './collections';
import { CASH_TERMS, OWN_CASH_TERMS, sumTerms, type Results } from './figures';

export type DrawerCount = RecordOf<'drawer'>;

export interface Drawer {
  day: Day;
  figures: Results;
  /** The day's standing counts, earliest first. */
  counts: DrawerCount[];
  /** The count from which the drawer runs. It may be from an earlier day. */
  latest: DrawerCount | null;
  /** What did not stay in the drawer after that count, and was saved with it as taken out. */
  emptied: Money;
  /** Now, or at the end of an earlier day. Null before the first count. */
  expected: Money | null;
}

type Moment = Pick<ShopRecord, 'day' | 'turn'>;

export const byTurn = (a: Moment, b: Moment): number => ascending(a.day, b.day) || ascending(a.turn, b.turn);

/** Whether a record is after a count, of the drawer or of stock. */
export const isAfter = (record: Moment, count: Moment): boolean => byTurn(record, count) > 0;

/** The cash change, with the owner's own cash. */
export const drawerChange = (figures: Partial<Figures>): Money =>
  sumTerms(figures, CASH_TERMS) + sumTerms(figures, OWN_CASH_TERMS);

/** Above zero is over, and below is short. */
export const differenceOf = ({ total, expected }: Pick<DrawerCount, 'total' | 'expected'>): Money | null =>
  expected === null ? null : total - expected;
