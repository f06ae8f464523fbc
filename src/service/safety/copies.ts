// Taking, checking and thinning out the app's own copies.
import { dayOf } from '../../rules/days';
import { LIMITS } from '../../rules/limits';
import { ensure, isRefusal } from '../../rules/refusal';
import { copiesAmong, expendable, fileOfCopy, worthKeeping } from '../../rules/safetyCopies';
import type { CopyReason, Databases, SafetyCopy } from '../../types/safety';
import { loadBackup } from '../backup/load';
import { checkPages, checkShop } from '../backup/write';
import { SCRATCH, SHOP, withScratch } from './layout';
import type { LiveShop } from './liveShop';

/** The shop, its journal and one file in the making. */
const WORKING_FILES = 3;

export function createCopies(databases: Databases, live: LiveShop, now: () => Date) {
  const most = Math.min(LIMITS.safetyCopies, databases.mostFiles - WORKING_FILES);
  const list = async () => copiesAmong(await databases.list());
  const remove = (copy: SafetyCopy) => databases.remove(fileOfCopy(copy));
  const mark = (copy: SafetyCopy, state: SafetyCopy['state']) =>
    databases.rename(fileOfCopy(copy), fileOfCopy({ ...copy, state }));

  async function nextFile(reason: CopyReason, state: SafetyCopy['state'] = 'unchecked') {
    const number = ((await list())[0]?.number ?? 0) + 1;
    return fileOfCopy({ number, takenAt: now().toISOString(), reason, state });
  }

  /** A file of an earlier format cannot be audited until it is brought back. */
  async function isSound(file: string, signal?: AbortSignal) {
    try {
      const { currentFormat } = await databases.measure(file);
      await databases.view<unknown>(file, currentFormat ? checkShop : checkPages, signal);
      return true;
    } catch (error) {
      if (isRefusal(error, 'damagedDatabase')) return false;
      throw error;
    }
  }

  /** Checks the new copies, and only then lets old ones go. False if a new one was damaged. */
  async function settle(signal?: AbortSignal): Promise<boolean> {
    let allSound = true;
    for (const copy of await list()) {
      if (copy.state !== 'unchecked') continue;
      const sound = await isSound(fileOfCopy(copy), signal);
      allSound &&= sound;
      if (sound) await mark(copy, 'checked');
      // What a restore replaced is the shop's own file. Any other is only a copy of it.
      else await (copy.reason === 'restore' ? mark(copy, 'damaged') : remove(copy));
    }
    const copies = await list();
    const kept = worthKeeping(copies).slice(0, most);
    for (const copy of copies) if (!kept.includes(copy)) await remove(copy);
    return allSound;
  }

  async function freeSlot(signal?: AbortSignal) {
    if ((await list()).length > most) await settle(signal);
  }

  const hasRoom = async (bytes: number) => (await databases.freeBytes()) >= bytes + LIMITS.spareBytes;

  /** On a full phone older copies make way, but only for a sound shop, and only if that would be enough. */
  async function makeRoom(bytes: number, signal: AbortSignal) {
    if (await hasRoom(bytes)) return;
    await live.view(checkShop, signal);
    const older = expendable(await list(), dayOf(now()));
    // Each copy is about as large as the shop.
    if (!(await hasRoom(bytes - older.length * bytes))) return;
    for (const copy of older) if (!(await hasRoom(bytes))) await remove(copy);
  }

  const copyShop = (reason: CopyReason) =>
    withScratch(databases, async () => {
      ensure(await hasRoom((await databases.measure(SHOP)).bytes), 'noRoom');
      const file = await nextFile(reason);
      await databases.copy(SHOP, SCRATCH);
      await databases.rename(SCRATCH, file);
    });

  return {
    list,
    mark,
    nextFile,
    settle,
    freeSlot,
    async take(reason: CopyReason, signal: AbortSignal) {
      await freeSlot(signal);
      await live.alongside(() => databases.view(SHOP, checkPages, signal));
      await makeRoom((await live.alongside(() => databases.measure(SHOP))).bytes, signal);
      signal.throwIfAborted();
      await live.alongside(() => copyShop(reason));
    },
    /** While the shop is being opened, so nothing else uses its file. */
    async takeBeforeUpgrade() {
      await copyShop('upgrade');
      await settle();
    },
    /** Turns format 1's embedded backup into the oldest copy. It is dropped only once that copy exists. */
    async adoptEmbeddedBackup(signal?: AbortSignal) {
      const piece = (position: number) => live.onDatabase((open) => open.embeddedBackup.piece(position));
      let position = 0;
      async function load() {
        const { savedAt } = await databases.fill(SCRATCH, (tables) =>
          loadBackup(tables, () => (signal?.throwIfAborted(), piece(position++))),
        );
        const file = fileOfCopy({ number: 0, takenAt: savedAt, reason: 'restore', state: 'checked' });
        if (!(await databases.list()).includes(file)) await databases.rename(SCRATCH, file);
      }
      if ((await piece(0)) !== null) {
        await withScratch(databases, load).catch((error: unknown) => {
          if (!isRefusal(error, 'invalidBackup')) throw error;
        });
      }
      await live.onDatabase((open) => open.embeddedBackup.drop());
    },
  };
}

export type Copies = ReturnType<typeof createCopies>;
