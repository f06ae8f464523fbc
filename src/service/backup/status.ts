import { dayOf, daysBetween } from '../../rules/days';
import type { BackupMark, BackupStatus } from '../../types/backup';
import type { Context } from '../context';
import { readState, writeState } from '../settings';

const MARK = 'backupMark';
const REMIND_AFTER_DAYS = 7;

export const markBackedUp = ({ tables }: Context, mark: BackupMark): Promise<void> =>
  writeState(tables, MARK, mark);

export async function backupStatus({ tables, stamp }: Context): Promise<BackupStatus> {
  const mark = await readState<BackupMark>(tables, MARK);
  const unsavedSince = (await tables.recordsAfter(mark?.seq ?? 0, 1))[0]?.createdAt ?? null;
  return {
    savedAt: mark?.savedAt ?? null,
    unsavedSince,
    remind: unsavedSince !== null && daysBetween(dayOf(unsavedSince), stamp.day) >= REMIND_AFTER_DAYS,
    canUndo: (await tables.newestUndoCopy()) !== null,
  };
}
