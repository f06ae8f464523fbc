import { expect, test } from '@jest/globals';
import { correctedDates } from '@/src/rules/correction';
import * as days from '@/src/rules/days';

const range = (from, to = from) => ({ from, to });

test('a moment belongs to its local day and hour', () => {
  const late = new Date(2026, 2, 2, 23, 59);
  expect(days.stampOf(late)).toEqual({ day: '2026-03-02', hour: 23, createdAt: late.toISOString() });
  expect(days.dayOf(new Date(2026, 2, 3, 0, 0).toISOString())).toBe('2026-03-03');
  expect(days.startOfDay('2026-03-03')).toBe(new Date(2026, 2, 3).toISOString());
  expect(days.untilNextHour(late)).toBe(60_000);
});

test('a range includes both its ends', () => {
  const march = range('2026-03-01', '2026-03-31');
  const inMarch = (day) => days.inRange(day, march);
  expect(['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'].map(inMarch)).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(days.lengthOf(march)).toBe(31);
  expect(days.lastDays('2026-03-02', 3)).toEqual(range('2026-02-28', '2026-03-02'));
  expect([days.inOrder(march.to, march.from), days.inOrder(march.from, march.to)]).toEqual([march, march]);
  expect(['1899-12-31', '2206-01-01', '3000-01-01'].map((day) => days.inRange(day, days.ALL_TIME))).toEqual([
    false,
    true,
    false,
  ]);
});

test('a short month ends on its last day, and the next goes back to the first one’s', () => {
  expect([0, 1, 2, 25].map((months) => days.addMonths('2026-01-31', months))).toEqual([
    '2026-01-31',
    '2026-02-28',
    '2026-03-31',
    '2028-02-29',
  ]);
});

test('on Sunday 1 March, the week began on Monday', () => {
  expect(days.PRESETS.map((preset) => [preset, days.presetRange(preset, '2026-03-01')])).toEqual([
    ['today', range('2026-03-01')],
    ['yesterday', range('2026-02-28')],
    ['week', range('2026-02-23', '2026-03-01')],
    ['month', range('2026-03-01', '2026-03-31')],
  ]);
});

test.each([
  [range('2026-03-01', '2026-03-31'), -1, range('2026-02-01', '2026-02-28')],
  [range('2026-03-01', '2026-03-31'), 1, range('2026-04-01', '2026-04-30')],
  [range('2026-03-01', '2026-03-10'), 1, range('2026-03-11', '2026-03-20')],
  [range('2026-03-22', '2026-03-31'), -1, range('2026-03-12', '2026-03-21')],
])('%j stepped by %i', (from, direction, to) => expect(days.steppedRange(from, direction)).toEqual(to));

test.each([
  ['the same weekday', range('2026-03-10'), '2026-03-10', range('2026-03-03')],
  ['as many days', range('2026-03-01', '2026-03-31'), '2026-03-10', range('2026-02-01', '2026-02-10')],
  ['one day, on the first', range('2026-03-01', '2026-03-31'), '2026-03-01', range('2026-02-01')],
  [
    'no more than the month',
    range('2026-03-01', '2026-03-31'),
    '2026-03-30',
    range('2026-02-01', '2026-02-28'),
  ],
  [
    'all of it, on the last day',
    range('2026-02-01', '2026-02-28'),
    '2026-02-28',
    range('2026-01-01', '2026-01-31'),
  ],
  [
    'all of it, before it starts',
    range('2026-04-01', '2026-04-30'),
    '2026-03-10',
    range('2026-03-01', '2026-03-31'),
  ],
])('a range is compared with %s', (_, shown, today, before) => {
  expect(days.comparisonRange(shown, today)).toEqual(before);
});

test('a correction brings a record that was dated ahead to today, with its term', () => {
  const dates = (day, due) => correctedDates({ day, due }, '2026-03-02');
  expect(dates('2027-03-01', '2027-03-15')).toEqual({ day: '2026-03-02', due: '2026-03-16' });
  expect(dates('2026-02-01', '2026-04-01')).toEqual({ day: '2026-02-01', due: '2026-04-01' });
  expect(dates('2027-03-01', null)).toEqual({ day: '2026-03-02', due: null });
});

test('a time of day keeps the hour that was stored with it', () => {
  const createdAt = new Date(2026, 2, 2, 9, 5).toISOString();
  expect([days.clockTime({ createdAt }), days.clockTime({ createdAt, hour: 0 })]).toEqual(['09:05', '00:05']);
});
