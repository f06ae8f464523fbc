// Product and party totals are kept by day (20260302), month (202603) and year (2026).
import { addDays, lengthOf, spanOf } from '@/src/rules/days';
import type { SqlDriver } from '@/src/types/platform';
import type { Day, DayRange } from '@/src/types/records';
import { firstRow, list } from './sql';

/** The row of `hour_totals` that holds all of a day's hours. */
export const WHOLE_DAY = 24;

export interface Period {
  key: number;
  days: number;
}

export interface Cover {
  /** Longest first. */
  periods: Period[];
  /** The period of the day with the most sales among the range's last two weeks of trade. */
  busiestDay: number;
}

export const keysOf = (periods: Period[]): string => list(periods.map(({ key }) => key));

export function periodsOf(day: Day): [day: number, month: number, year: number] {
  const key = Number(day.replace(/-/g, ''));
  return [key, Math.floor(key / 100), Math.floor(key / 10_000)];
}

/**
 * The fewest periods that hold exactly the range's trade. `trading` is the span in which anything was recorded:
 * a year or month will do as soon as all of its trade lies in the range.
 */
function periodsCovering(range: DayRange, trading: DayRange): Period[] {
  const clip = ({ from, to }: DayRange) => ({
    from: from > trading.from ? from : trading.from,
    to: to < trading.to ? to : trading.to,
  });
  const { from, to } = clip(range);
  const periods: Period[] = [];
  for (let day = from; day <= to;) {
    const [key, month, year] = periodsOf(day);
    const mayStartMonth = day === trading.from || day.endsWith('-01');
    const wholes = mayStartMonth
      ? [
          { key: year, ...clip(spanOf(day, 'year')) },
          { key: month, ...clip(spanOf(day, 'month')) },
        ]
      : [];
    const whole = wholes.find((span) => span.from === day && span.to <= to);
    periods.push(whole ? { key: whole.key, days: lengthOf(whole) } : { key, days: 1 });
    day = addDays(whole?.to ?? day, 1);
  }
  return periods.sort((a, b) => b.days - a.days);
}

export async function coverOf(db: SqlDriver, range: DayRange): Promise<Cover> {
  const { busiest, ...trading } = await firstRow<DayRange & { busiest: Day | null }>(
    db,
    `SELECT (SELECT min(day) FROM hour_totals) AS "from", (SELECT max(day) FROM hour_totals) AS "to", (
      SELECT day FROM (
        SELECT day, saleCount FROM hour_totals WHERE day BETWEEN ? AND ? AND hour = ${WHOLE_DAY}
        ORDER BY day DESC LIMIT 14
      ) ORDER BY saleCount DESC LIMIT 1
    ) AS busiest`,
    [range.from, range.to],
  );
  if (busiest === null) return { periods: [], busiestDay: 0 };
  return { periods: periodsCovering(range, trading), busiestDay: periodsOf(busiest)[0] };
}
