// The folder's fixed names, and the two changes that take several steps. Each of those first leaves a file that
// says what is to be done, so that a launch after a kill finishes it.
import type { Databases } from '../../types/safety';

export const SHOP = 'shop.db';
/** A copy in the making. */
export const SCRATCH = 'scratch.db';
/** A restored shop that waits for the owner's word. */
export const INCOMING = 'incoming.db';
/** While this exists the shop counts as damaged, even if it opens. */
export const DAMAGE_FOUND = 'damage-found';

const ERASING = 'erasing';
/** Starts the name of a shop that is taking over. The rest is the name that the old shop gets. */
const SUCCESSOR = 'after-';

export async function leaveMark(databases: Databases, name: string): Promise<void> {
  if (!(await databases.list()).includes(name)) await databases.create(name);
}

export const decideToSwap = (databases: Databases, oldShopBecomes: string): Promise<void> =>
  databases.rename(INCOMING, SUCCESSOR + oldShopBecomes);

export const decideToErase = (databases: Databases): Promise<void> => leaveMark(databases, ERASING);

/** Carries out what was decided, and clears away half-made files. No database may be open. */
export async function finishChanges(databases: Databases, eraseElsewhere?: () => Promise<unknown>) {
  const files = await databases.list();
  if (files.includes(ERASING)) {
    for (const file of files) if (file !== ERASING) await databases.remove(file);
    await eraseElsewhere?.();
    return databases.remove(ERASING);
  }
  const successor = files.find((file) => file.startsWith(SUCCESSOR) && file.endsWith('.db'));
  if (successor) {
    if (files.includes(SHOP)) await databases.rename(SHOP, successor.slice(SUCCESSOR.length));
    // A log whose database has gone would be played into the new one.
    else await databases.remove(SHOP);
    await databases.remove(DAMAGE_FOUND);
    await databases.rename(successor, SHOP);
  }
  for (const leftover of [SCRATCH, INCOMING]) {
    if (successor || files.includes(leftover)) await databases.remove(leftover);
  }
}

/** Runs work that makes the scratch file, and removes what is left of it. */
export const withScratch = <Result>(databases: Databases, work: () => Promise<Result>): Promise<Result> =>
  work().finally(() => databases.remove(SCRATCH));
