// Dates as spreadsheets write them. A time after the date is ignored.
import type { Day } from '../../types/records';
import * as schemas from '../schemas';
import { monthOf } from './words';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:$|[ T])/;
const YEAR_LAST = /^(\d\d?)([-/. ])(\d\d?|[^-/. \d]{3,9})\2(\d{4}|\d\d)(?:$|[ T,])/;

function dayFrom(year: string, month: string, day: string): Day | null {
  const text = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return schemas.day.safeParse(text).data ?? null;
}

export function cellDay(cell: string, order: DateOrder): Day | null {
  const [, isoYear, isoMonth = '', isoDay = ''] = YEAR_FIRST.exec(cell) ?? [];
  if (isoYear) return dayFrom(isoYear, isoMonth, isoDay);
  const [, first = '', separator, second = '', year = ''] = YEAR_LAST.exec(cell) ?? [];
  const named = monthOf(second);
  // Those who write the month first use no dots.
  if (named || separator === '.' || order === 'dayFirst') return dayFrom(year, named ?? second, first);
  return dayFrom(year, first, second);
}
