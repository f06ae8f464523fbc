import { z } from 'zod';
import { dayOf, daysBetween } from '../../rules/days';
import type { BackupMark, BackupStatus } from '../../types/backup';
import type { Context } from '../context';
import { readState, writeState } from '../state';

const MARK = 'backupMark';
const storedMark = z.object({ savedAt: z.iso.datetime() });
const REMIND_AFTER_DAYS = 7;

/** What changed while the backup was being written is not in it. */
export async function markBackedUp(
  { tables }: Pick<Context, 'tables'>,
  { savedAt, revision }: BackupMark,
): Promise<void> {
  await writeState(tables, MARK, { savedAt });
  await tables.putUnsavedSince((await tables.getChanges()).revision === revision ? null : savedAt);
}

export async function backupStatus({ tables, stamp }: Context): Promise<BackupStatus> {
  const mark = await readState(tables, MARK, storedMark);
  const { unsavedSince } = await tables.getChanges();
  return {
    savedAt: mark?.savedAt ?? null,
    unsavedSince,
    // A change stamped by a clock that was far ahead is of unknown age.
    remind:
      unsavedSince !== null && Math.abs(daysBetween(dayOf(unsavedSince), stamp.day)) >= REMIND_AFTER_DAYS,
  };
}
