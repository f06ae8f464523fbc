// Totals are kept by hour (2026030214), day (20260302), month (202603) and year (2026).
import { addDays, overlap, spanOf } from '@/src/rules/days';
import { PARTY_SUMS, PRODUCT_SUMS } from '@/src/rules/tally';
import type { SqlDriver } from '@/src/types/platform';
import type { Day, DayRange } from '@/src/types/records';
import { LIST, allOf, firstRow, list, type Clause } from './sql';

type Span = 'year' | 'month';

export function periodsOf(day: Day): Record<'day' | Span, number> {
  const key = Number(day.replace(/-/g, ''));
  return { day: key, month: Math.floor(key / 100), year: Math.floor(key / 10_000) };
}

export const hourPeriod = (day: Day, hour: number): number => periodsOf(day).day * 100 + hour;

/** A day's or a month's period as YYYY-MM-DD or YYYY-MM. */
export const labelOf = (period: number): string => String(period).replace(/(^\d{4}|\d{2})(?=\d)/g, '$&-');

/**
 * The fewest periods that hold exactly the range's trade. `trading` is the span in which anything was recorded:
 * a year or month will do as soon as all of its trade lies in the range.
 */
function periodsCovering(range: DayRange, trading: DayRange, spans: Span[]): number[] {
  const { from, to } = overlap(range, trading);
  const periods: number[] = [];
  for (let day = from; day <= to;) {
    const keys = periodsOf(day);
    const mayStartMonth = day === trading.from || day.endsWith('-01');
    const wholes = mayStartMonth
      ? spans.map((span) => ({ key: keys[span], ...overlap(spanOf(day, span), trading) }))
      : [];
    const whole = wholes.find((span) => span.from === day && span.to <= to);
    periods.push(whole?.key ?? keys.day);
    day = addDays(whole?.to ?? day, 1);
  }
  return periods;
}

/** Years first, then months, then days. */
export async function coverOf(
  db: SqlDriver,
  range: DayRange,
  spans: Span[] = ['year', 'month'],
): Promise<number[]> {
  if (range.from === range.to) return [periodsOf(range.from).day];
  const { first, last } = await firstRow<Record<'first' | 'last', Day | null>>(
    db,
    'SELECT (SELECT min(day) FROM records) AS first, (SELECT max(day) FROM records) AS last',
  );
  return first && last ? periodsCovering(range, { from: first, to: last }, spans).sort((a, b) => a - b) : [];
}

/** A WITH clause for `summed`: one row for each product or party. One period is read in place, ungrouped. */
export async function summed(
  db: SqlDriver,
  of: 'product' | 'party',
  range: DayRange,
  only?: Clause,
): Promise<Clause> {
  const periods = await coverOf(db, range);
  if (periods.length <= 1) {
    const where = allOf(['period = ?', periods[0] ?? 0], only);
    return [
      `WITH summed AS NOT MATERIALIZED (SELECT * FROM ${of}_totals WHERE ${where.sql})`,
      ...where.params,
    ];
  }
  const where = allOf([`period IN ${LIST}`, list(periods)], only);
  const sums = (of === 'product' ? PRODUCT_SUMS : PARTY_SUMS).map((field) => `sum(${field}) AS ${field}`);
  return [
    `WITH summed AS MATERIALIZED (SELECT ${of}, ${sums.join()} FROM ${of}_totals WHERE ${where.sql} GROUP BY ${of})`,
    ...where.params,
  ];
}
