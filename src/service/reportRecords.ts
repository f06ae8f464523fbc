// The records behind what a report shows.
import { ascending } from '../rules/collections';
import { addDays, oneDay } from '../rules/days';
import { figuresOf, kindsBehind } from '../rules/figures';
import { filterFor } from '../rules/subjects';
import type { Day, DayRange, RecordKind, ShopRecord } from '../types/records';
import type { Figure, RecordSubject } from '../types/reports';
import type { RecordQuery } from '../types/storage';
import { PAGE_SIZE, pageOfRecords, withPartyNames, type Context } from './context';

export type Cursor = Pick<ShopRecord, 'day' | 'seq'>;

/** The standing records that add to a figure, newest first. Days on which it is zero are not read. */
export async function recordsBehind({ tables }: Context, figure: Figure, range: DayRange, cursor?: Cursor) {
  const dayUpTo = (to: Day) => tables.lastDayWith(figure, { from: range.from, to });
  const found: ShopRecord[] = [];
  let place = cursor;
  let day = await dayUpTo(cursor?.day ?? range.to);
  while (day && found.length < PAGE_SIZE / 2) {
    const query = { kinds: kindsBehind(figure), range: oneDay(day), before: place, limit: PAGE_SIZE };
    const records = await tables.findRecords(query);
    found.push(...records.filter((record) => figuresOf(record)[figure]));
    place = records.at(-1) ?? place;
    if (records.length < PAGE_SIZE) day = await dayUpTo(addDays(day, -1));
  }
  const next = place && day ? { day: place.day, seq: place.seq } : null;
  return { items: await withPartyNames(tables, found), next };
}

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
