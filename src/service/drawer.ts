import { sumOf } from '../rules/collections';
import { ALL_TIME, addDays, oneDay } from '../rules/days';
import { drawerDraft } from '../rules/draftSchemas';
import { byTurn, drawerChange, isAfter, type Drawer, type DrawerCount } from '../rules/drawer';
import { figuresOf } from '../rules/figures';
import { TURNS, standing } from '../rules/records';
import { checked, ensure } from '../rules/refusal';
import type { DrawerDraft } from '../types/drafts';
import type { Day, Money, ShopRecord } from '../types/records';
import type { Tables } from '../types/storage';
import { newRecord, one, type Context } from './context';
import { post } from './posting';
import { resultsIn } from './reports';
import { EVERY_ROW } from './walk';

const COUNTS = { kinds: ['drawer'], standingOnly: true, headsOnly: true } as const;

async function countsOn(tables: Tables, day: Day): Promise<DrawerCount[]> {
  const counts = await tables.findRecords({ ...COUNTS, ...EVERY_ROW, range: oneDay(day) });
  return standing(counts, 'drawer').sort((a, b) => byTurn(a, b) || a.seq - b.seq);
}

/** The standing counts of the last day, up to `to`, that has any. */
async function latestCounts(tables: Tables, to: Day): Promise<DrawerCount[]> {
  const [last] = await tables.findRecords({ ...COUNTS, range: { ...ALL_TIME, to }, limit: 1 });
  return last ? countsOn(tables, last.day) : [];
}

/** The count, and the cash of all that stands after it up to the end of a day. */
async function expectedAfter(tables: Tables, count: DrawerCount | undefined, to: Day): Promise<Money | null> {
  if (!count) return null;
  const wholeDay = count.turn === TURNS.dayBegan;
  const query = { range: oneDay(count.day), standingOnly: true, headsOnly: true, ...EVERY_ROW };
  const sameDay = wholeDay ? [] : await tables.findRecords({ ...query, afterSeq: count.turn });
  const from = wholeDay ? count.day : addDays(count.day, 1);
  return (
    count.total +
    sumOf(sameDay, (record) => (isAfter(record, count) ? drawerChange(figuresOf(record)) : 0)) +
    (from <= to ? drawerChange(await resultsIn(tables, { from, to })) : 0)
  );
}

async function emptiedAfter(tables: Tables, count: DrawerCount): Promise<Money> {
  const own = (await tables.childRecords(count.id)).filter((record) => isAfter(record, count));
  return sumOf(own, (record) => figuresOf(record).takenOut ?? 0);
}

export async function drawer({ tables, stamp }: Context, day: Day): Promise<Drawer> {
  const to = day < stamp.day ? day : ALL_TIME.to;
  const counts = await latestCounts(tables, to);
  const latest = counts.at(-1);
  return {
    day,
    figures: await resultsIn(tables, oneDay(day)),
    counts:
      latest && latest.day > day ? await countsOn(tables, day) : counts.filter((count) => count.day === day),
    latest: latest ?? null,
    emptied: latest ? await emptiedAfter(tables, latest) : 0,
    expected: await expectedAfter(tables, latest, to),
  };
}

export async function countDrawer(context: Context, input: DrawerDraft): Promise<ShopRecord> {
  const { tables, stamp } = context;
  const { id, counted, dayBegan, tookShortage, left = counted } = checked(drawerDraft, input);
  if (await tables.hasRecord(id)) return one(tables.getRecords([id]));
  ensure(left <= counted, 'leftTooMuch');
  ensure(!dayBegan || left === counted, 'invalid');

  const to = dayBegan ? addDays(stamp.day, -1) : ALL_TIME.to;
  const due = await expectedAfter(tables, (await latestCounts(tables, to)).at(-1), to);
  const took = tookShortage && due !== null ? Math.max(due - counted, 0) : 0;
  const turn = dayBegan ? TURNS.dayBegan : (await tables.lastNumbers()).seq + 1;
  const count = newRecord(context, 'drawer', {
    id,
    turn,
    reason: dayBegan ? 'dayBegan' : 'counted',
    total: counted,
    expected: due === null ? null : due - took,
  });
  const takenOut = (total: Money, fields = {}) =>
    total === 0 ? [] : newRecord(context, 'ownCash', { parentId: id, reason: 'takenOut', total, ...fields });
  // What the owner took is not after the count: it ends the day before, or has the count's own turn.
  const justBefore = dayBegan ? { day: to } : { turn };
  return one(post(tables, [count, takenOut(took, justBefore), takenOut(counted - left)].flat()));
}
