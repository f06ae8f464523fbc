import { oneDay } from '../rules/days';
import { checked } from '../rules/refusal';
import type { Drawer } from '../rules/report';
import { drawerCount } from '../rules/schemas';
import type { Closing, Day, DrawerCount } from '../types/records';
import { chosenDay, type Context } from './context';
import { resultsIn } from './reports';

export async function drawer({ tables }: Context, day: Day): Promise<Drawer> {
  const closings = await tables.findClosings(day, 2);
  return {
    day,
    figures: await resultsIn(tables, oneDay(day)),
    closing: closings.find((closing) => closing.day === day) ?? null,
    proposedFloat: closings.find((closing) => closing.day < day)?.counted ?? 0,
  };
}

/** Replaces the day's earlier count, if it has one. */
export async function saveClosing(context: Context, draft: DrawerCount): Promise<Closing> {
  const count = checked(drawerCount, draft);
  const { cashChange } = await resultsIn(context.tables, oneDay(chosenDay(context, count.day)));
  const closing = { ...count, cashChange, savedAt: context.stamp.createdAt };
  await context.tables.putClosings([closing]);
  return closing;
}
