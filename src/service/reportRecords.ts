// The records behind what a report shows.
import { ascending, distinct } from '../rules/collections';
import { addDays, oneDay } from '../rules/days';
import { figuresOf, kindsBehind } from '../rules/figures';
import { isPaidBy } from '../rules/records';
import { filterFor } from '../rules/subjects';
import type { RecordQuery } from '../types/queries';
import type { Day, DayRange, Method, RecordKind, ShopRecord } from '../types/records';
import type { Figure, RecordSubject } from '../types/reports';
import { withPartyNames, type Context } from './context';
import { PAGE_SIZE, pageOfRecords } from './paging';

export type Cursor = Pick<ShopRecord, 'day' | 'seq'>;

/** Newest first, out of the records that add to any of the figures. Days on which they are zero are not read. */
async function recordsAmong(
  { tables }: Context,
  figures: Figure[],
  isWanted: (record: ShopRecord) => unknown,
  range: DayRange,
  cursor?: Cursor,
) {
  const lastDays = new Map<Figure, Day | null>();
  async function lastDayUpTo(to: Day) {
    for (const figure of figures) {
      const known = lastDays.get(figure);
      if (known === undefined || (known !== null && known > to))
        lastDays.set(figure, await tables.lastDayWith(figure, { from: range.from, to }));
    }
    const day = distinct([...lastDays.values()])
      .sort()
      .at(-1);
    const kinds = figures.filter((figure) => lastDays.get(figure) === day).flatMap(kindsBehind);
    return day && { kinds, range: oneDay(day) };
  }
  const found: ShopRecord[] = [];
  let place = cursor;
  let day = await lastDayUpTo(cursor?.day ?? range.to);
  while (day && found.length < PAGE_SIZE / 2) {
    const records = await tables.findRecords({ ...day, before: place, limit: PAGE_SIZE });
    found.push(...records.filter(isWanted));
    place = records.at(-1) ?? place;
    if (records.length < PAGE_SIZE) day = await lastDayUpTo(addDays(day.range.to, -1));
  }
  const next = place && day ? { day: place.day, seq: place.seq } : null;
  return { items: await withPartyNames(tables, found), next };
}

/** The standing records that add to a figure. */
export const recordsBehind = (context: Context, figure: Figure, range: DayRange, cursor?: Cursor) =>
  recordsAmong(context, [figure], (record) => figuresOf(record)[figure], range, cursor);

/** The standing sales that were paid this way, or partly so, and the returns that were refunded so. */
export const recordsPaidBy = (context: Context, method: Method, range: DayRange, cursor?: Cursor) =>
  recordsAmong(
    context,
    [method, method === 'credit' ? 'returns' : `${method}Refunds`],
    (record) => isPaidBy(record, method),
    range,
    cursor,
  );

/** Newest first. Each kind is read by itself, because its own index passes over the sales in between. */
export async function recordsOfKinds(
  { tables }: Context,
  { kinds, ...query }: Partial<RecordQuery> & { kinds: RecordKind[] },
) {
  const found: ShopRecord[] = [];
  for (const kind of kinds) {
    found.push(...(await tables.findRecords({ ...query, kinds: [kind], limit: PAGE_SIZE })));
  }
  return pageOfRecords(
    tables,
    found.sort((a, b) => ascending(b.day, a.day) || b.seq - a.seq),
  );
}

export const recordsAbout = (context: Context, subject: RecordSubject, range: DayRange, before?: Cursor) =>
  recordsOfKinds(context, { ...filterFor(subject), range, before });
