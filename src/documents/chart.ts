// Where the bars of the sales chart go, for both the screen and the PDF.
import type { Format } from '@/lib/format';
import { oneDay, overlap, spanOf, twoDigits } from '@/src/rules/days';
import type { Bar, Summary } from '@/src/rules/report';
import type { DayRange } from '@/src/types/records';
import type { Grain } from '@/src/types/reports';

export const CHART = { height: 150, baseline: 128, labelLine: 145, labelSize: 12 };
const WIDEST_BAR = 36;
const LABEL_ROOM = { hour: 32, day: 32, month: 68 };

/** Drawn even without sales. Earlier and later hours are drawn as far as they have any. */
const SHOP_HOURS = [8, 20];

export const hourName = (hour: number): string =>
  ['00', '59'].map((minute) => `${twoDigits(hour)}:${minute}`).join('–');

export function barName({ label }: Bar, grain: Grain, format: Format): string {
  if (grain === 'hour') return hourName(Number(label));
  return grain === 'day' ? format.day(label) : format.day(`${label}-01`).replace(/^1 /, '');
}

export const highestBar = (bars: Bar[]): Bar | undefined =>
  bars.reduce<Bar | undefined>((best, bar) => (best && best.sales >= bar.sales ? best : bar), undefined);

/** The days of the range that a bar stands for. */
export function daysOfBar({ label }: Bar, { grain, range }: Summary): DayRange {
  if (grain !== 'month') return grain === 'day' ? oneDay(label) : range;
  return overlap(spanOf(`${label}-01`, 'month'), range);
}

export function drawnBars({ bars, grain }: Summary): Bar[] {
  if (grain !== 'hour') return bars;
  const hours = [...SHOP_HOURS, ...bars.flatMap((bar, hour) => (bar.saleCount > 0 ? hour : []))];
  return bars.slice(Math.min(...hours), Math.max(...hours) + 1);
}

export function placeBars(summary: Summary, width: number, format: Format) {
  const { grain } = summary;
  const bars = drawnBars(summary);
  const most = highestBar(bars)?.sales || 1;
  const slot = width / bars.length;
  const thickness = Math.min(slot * 0.72, WIDEST_BAR);
  const room = LABEL_ROOM[grain];
  const every = Math.ceil(room / slot);
  return bars.map((bar, index) => {
    const height = bar.sales > 0 ? Math.max(2, (bar.sales / most) * CHART.baseline) : 0;
    const middle = slot * (index + 0.5);
    const labelled = index % every === Math.floor(every / 2) && width - middle >= room / 2.5;
    const text = grain === 'month' ? barName(bar, grain, format) : bar.label.slice(-2);
    const box = { x: middle - thickness / 2, y: CHART.baseline - height, width: thickness, height };
    return { bar, box, middle, slot, axisLabel: labelled ? text : null };
  });
}
