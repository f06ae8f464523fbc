// Product and party totals are kept by day (20260302), month (202603) and year (2026).
import { addDays, spanOf } from '@/src/rules/days';
import type { Day, DayRange } from '@/src/types/records';

export function periodsOf(day: Day): [day: number, month: number, year: number] {
  const period = Number(day.replace(/-/g, ''));
  return [period, Math.floor(period / 100), Math.floor(period / 10_000)];
}

/**
 * The fewest periods that hold exactly the range's trade. `trading` is the span in which anything was recorded:
 * a year or month will do as soon as all of its trade lies in the range.
 */
export function periodsCovering(range: DayRange, trading: DayRange): number[] {
  const clip = ({ from, to }: DayRange) => ({
    from: from > trading.from ? from : trading.from,
    to: to < trading.to ? to : trading.to,
  });
  const { from, to } = clip(range);
  const periods: number[] = [];
  for (let day = from; day <= to;) {
    const [dayPeriod, month, year] = periodsOf(day);
    const mayStartMonth = day === trading.from || day.endsWith('-01');
    const wholes = mayStartMonth
      ? [
          { period: year, ...clip(spanOf(day, 'year')) },
          { period: month, ...clip(spanOf(day, 'month')) },
        ]
      : [];
    const whole = wholes.find((span) => span.from === day && span.to <= to);
    periods.push(whole?.period ?? dayPeriod);
    day = addDays(whole?.to ?? day, 1);
  }
  return periods;
}
