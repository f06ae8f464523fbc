// The end of a day as rows of words. The screen and the PDF draw these same rows.
import type { Wording } from '@/lib/format';
import { differenceOf, type Drawer, type DrawerCount } from '@/src/rules/drawer';
import type { Day, Money } from '@/src/types/records';
import { moneyTables, type FigureRow, type FigureTable } from './figureTables';
import { dotted, recordMoment } from './recordWords';

/** `difference` is what was counted less what was expected. */
export const differenceRow = (difference: Money, { t, format }: Wording) =>
  ({
    label: t(`reports.drawer.${difference === 0 ? 'even' : difference > 0 ? 'over' : 'short'}`),
    value: format.money(Math.abs(difference)),
    tone: difference === 0 ? 'green' : difference > 0 ? 'amber' : 'red',
    strong: true,
  }) as const;

/** "Short ₺10.00". Null for the first count, of which nothing was expected. */
export function differenceBadge(count: Parameters<typeof differenceOf>[0], wording: Wording) {
  const difference = differenceOf(count);
  if (difference === null) return null;
  const { label, value, tone } = differenceRow(difference, wording);
  return { label: difference === 0 ? label : `${label} ${value}`, tone };
}

export const expectedRow = (expected: Money, isNow: boolean, { t, format }: Wording): FigureRow => ({
  label: t(isNow ? 'reports.drawer.expected' : 'reports.drawer.atDayEnd'),
  value: format.money(expected),
  tone: expected < 0 ? 'red' : 'accent',
  strong: true,
});

export function countRows(count: Parameters<typeof differenceOf>[0], wording: Wording): FigureRow[] {
  const { t, format } = wording;
  const counted = { label: t('reports.drawer.counted'), value: format.money(count.total) };
  const difference = differenceOf(count);
  if (count.expected === null || difference === null) return [counted];
  const expected = { label: t('reports.drawer.wasExpected'), value: format.money(count.expected) };
  return [expected, counted, differenceRow(difference, wording)];
}

const countTable = (count: DrawerCount, wording: Wording): FigureTable => ({
  heading: dotted(
    wording.t(`reasons.${count.reason}`),
    count.reason === 'counted' && wording.format.time(count),
  ),
  rows: countRows(count, wording),
});

function runningTable({ day, latest, emptied, expected }: Drawer, today: Day, wording: Wording): FigureTable {
  const { t, format } = wording;
  const heading = t('reports.drawer.heading');
  if (!latest || expected === null) return { heading, rows: [], note: t('reports.drawer.notCounted') };
  const sameDay = latest.day === day;
  const moment = sameDay ? format.time(latest) : recordMoment(latest, format);
  const label =
    sameDay && latest.reason === 'dayBegan'
      ? t('reasons.dayBegan')
      : t('reports.drawer.lastCount', { moment });
  return {
    heading,
    rows: [
      { label, value: format.money(latest.total) },
      ...(emptied ? [{ label: t('reports.drawer.emptied'), value: format.money(-emptied) }] : []),
      { label: t('reports.drawer.since'), value: format.money(expected - latest.total + emptied) },
      expectedRow(expected, day >= today, wording),
    ],
  };
}

export function endOfDayTables(
  drawer: Drawer,
  today: Day,
  openTabs: FigureRow[],
  wording: Wording,
): FigureTable[] {
  const { t } = wording;
  const { figures, counts, latest } = drawer;
  const tabs = {
    heading: t('reports.drawer.openTabs'),
    rows: openTabs,
    note: t('reports.drawer.openTabsHint'),
  };
  // The drawer's own table says all that there is to say about a first count.
  const compared = counts.filter((count) => count.expected !== null || count.id !== latest?.id);
  return [
    ...compared.map((count) => countTable(count, wording)),
    runningTable(drawer, today, wording),
    ...(drawer.day === today && openTabs.length > 0 ? [tabs] : []),
    ...moneyTables(figures, wording),
  ];
}
