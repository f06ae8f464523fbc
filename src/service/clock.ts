import { dayOf, daysBetween } from '../rules/days';
import { VOIDABLE_KINDS } from '../rules/kinds';
import type { RecordKind } from '../types/records';
import type { Context } from './context';

/** A clock that was just put right is a little behind what it stamped. */
const GRACE_MS = 3_600_000;
const LONGEST_QUIET_DAYS = 60;

/** Whether the phone's clock is behind the latest record, or months ahead of it. */
export async function clockDoubt({ tables, stamp }: Context) {
  const latestOf = async (kinds?: RecordKind[]) =>
    (await tables.findRecords({ kinds, standingOnly: true, headsOnly: true, limit: 1 }))[0];
  // Only what can be put right may show that the clock is behind.
  const entered = await latestOf(VOIDABLE_KINDS);
  const latest = entered ?? (await latestOf());
  if (!latest) return null;
  const about = { latestAt: latest.createdAt, recordId: latest.id };
  const lagMs = Date.parse(latest.createdAt) - Date.parse(stamp.createdAt);
  if (entered && lagMs > GRACE_MS) return { side: 'behind' as const, ...about };
  const quietDays = daysBetween(dayOf(latest.createdAt), stamp.day);
  return quietDays > LONGEST_QUIET_DAYS ? { side: 'ahead' as const, ...about } : null;
}
