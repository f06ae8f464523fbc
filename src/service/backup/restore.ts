import { ensure } from '../../rules/refusal';
import type { BackupSummary } from '../../types/backup';
import type { ByteSource } from '../../types/platform';
import type { Progress } from '../../types/reports';
import type { Tables } from '../../types/storage';
import type { Context } from '../context';
import { getSettings } from '../settings';
import { loadBackup } from './load';
import { fileFeed, type Feed } from './read';
import { markBackedUp } from './status';
import { writeBackup } from './write';

/** Loads a backup and keeps the shop that it replaces as the only undo copy. */
async function replaceShop(context: Context, feed: Feed): Promise<BackupSummary> {
  const { tables } = context;
  const copy = ((await tables.newestUndoCopy()) ?? 0) + 1;
  const summary = await loadBackup(tables, feed, async () => {
    let position = 0;
    if (!(await getSettings(context))) return;
    await writeBackup(context, (text) => tables.putUndoPiece(copy, position++, text));
  });
  await tables.keepUndoCopy(copy);
  return summary;
}

/** A whole restore, for a transaction that is then taken back. */
export const checkBackup = (
  { tables }: Context,
  source: ByteSource,
  progress?: Progress,
): Promise<BackupSummary> => loadBackup(tables, fileFeed(source, progress));

export async function restoreBackup(context: Context, source: ByteSource, progress?: Progress) {
  const summary = await replaceShop(context, fileFeed(source, progress));
  const { revision } = await context.tables.getChanges();
  await markBackedUp(context, { savedAt: summary.savedAt, revision });
  return summary;
}

/** Swaps the shop with its undo copy, so that what was entered since the restore is not lost either. */
export async function undoRestore(context: Context): Promise<BackupSummary> {
  const { tables } = context;
  const copy = await tables.newestUndoCopy();
  ensure(copy !== null, 'notFound');
  return replaceShop(context, async (take) => {
    for (let position = 0; ; position += 1) {
      const piece = await tables.getUndoPiece(copy, position);
      if (piece === null) return;
      await take(piece);
    }
  });
}

export async function eraseAll(tables: Tables): Promise<void> {
  await tables.clearShop();
  await tables.keepUndoCopy(null);
}
