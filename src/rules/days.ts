// Days are calendar labels. Their arithmetic runs in UTC, where no clock change can shift one.
import moment from 'moment';
import type { Day, DayRange, Stamp } from '../types/records';

const FORMAT = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;
const calendar = (day: Day) => moment.utc(Date.parse(day));
const dayAt = (utc: number): Day => new Date(utc).toISOString().slice(0, 10);

export const ALL_TIME: DayRange = { from: '1900-01-01', to: '2999-12-31' };

export const inRange = (day: Day, { from, to }: DayRange): boolean => from <= day && day <= to;

export function dayOf(time: Date | string): Day {
  const local = new Date(time);
  return dayAt(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()));
}

export const stampOf = (time: Date): Stamp => ({
  createdAt: time.toISOString(),
  day: dayOf(time),
  hour: time.getHours(),
});

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "14:05". A record's stored hour wins over the phone's present time zone. */
export function clockTime({ createdAt, hour }: { createdAt: string; hour?: number }): string {
  const made = new Date(createdAt);
  return `${twoDigits(hour ?? made.getHours())}:${twoDigits(made.getMinutes())}`;
}

export const addDays = (day: Day, days: number): Day => dayAt(Date.parse(day) + days * DAY_MS);
/** A short month ends on its last day. */
export const addMonths = (day: Day, months: number): Day =>
  months === 0 ? day : calendar(day).add(months, 'months').format(FORMAT);
/** The moment at which a day began here. */
export const startOfDay = (day: Day): string => moment(day, FORMAT).toISOString();
export const endOfDay = (day: Day): string => startOfDay(addDays(day, 1));
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;
export const lengthOf = ({ from, to }: DayRange): number => daysBetween(from, to) + 1;

export const oneDay = (day: Day): DayRange => ({ from: day, to: day });
export const daysAfter = (day: Day): DayRange => ({ ...ALL_TIME, from: addDays(day, 1) });
export const inOrder = (a: Day, b: Day): DayRange => (a <= b ? { from: a, to: b } : { from: b, to: a });
/** The days that two ranges share. With none, it ends before it starts. */
export const overlap = (a: DayRange, b: DayRange): DayRange => ({
  from: inOrder(a.from, b.from).to,
  to: inOrder(a.to, b.to).from,
});

export const lastDays = (today: Day, days: number): DayRange => ({
  from: addDays(today, 1 - days),
  to: today,
});

/** The week (from Monday, whatever the language), month or year that holds a day. */
export const spanOf = (day: Day, span: 'isoWeek' | 'month' | 'year'): DayRange => ({
  from: calendar(day).startOf(span).format(FORMAT),
  to: calendar(day).endOf(span).format(FORMAT),
});

export const sameRange = (a: DayRange, b: DayRange): boolean => a.from === b.from && a.to === b.to;

export const PRESETS = ['today', 'yesterday', 'week', 'month'] as const;
export type Preset = (typeof PRESETS)[number];

export function presetRange(preset: Preset, today: Day): DayRange {
  if (preset === 'today') return oneDay(today);
  if (preset === 'yesterday') return oneDay(addDays(today, -1));
  return spanOf(today, preset === 'week' ? 'isoWeek' : 'month');
}

/** The range just before or after: a month for a month, otherwise as many days. */
export function steppedRange(range: DayRange, direction: 1 | -1): DayRange {
  if (sameRange(range, spanOf(range.from, 'month'))) {
    return spanOf(addDays(direction === 1 ? range.to : range.from, direction), 'month');
  }
  const days = direction * lengthOf(range);
  return { from: addDays(range.from, days), to: addDays(range.to, days) };
}

/** A day is compared with the same weekday before; a running span, with as many days of the span before. */
export function comparisonRange(range: DayRange, today: Day): DayRange {
  if (range.from === range.to) return oneDay(addDays(range.from, -7));
  const before = steppedRange(range, -1);
  if (today >= range.to || today < range.from) return before;
  const sameDay = addDays(before.from, daysBetween(range.from, today));
  return overlap(before, { ...before, to: sameDay });
}

export function untilNextHour(now: Date): number {
  return moment(now).endOf('hour').diff(now) + 1;
}
