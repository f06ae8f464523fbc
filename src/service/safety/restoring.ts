// A restore is built and checked in a file beside the shop. Confirming it only renames files.
import { ensure, isRefusal, Refusal } from '../../rules/refusal';
import { fileOfCopy, isUsable } from '../../rules/safetyCopies';
import type { BackupSummary } from '../../types/backup';
import type { ByteSource } from '../../types/platform';
import type { Databases, PreparedRestore, SafetyCopy, Watch } from '../../types/safety';
import { loadBackup } from '../backup/load';
import { fileFeed } from '../backup/read';
import { checkShop } from '../backup/write';
import type { Chores } from './chores';
import type { Copies } from './copies';
import { INCOMING, SCRATCH, decideToSwap, finishChanges } from './layout';
import type { LiveShop } from './liveShop';

export function createRestoring(databases: Databases, live: LiveShop, copies: Copies, chores: Chores) {
  let waiting: PreparedRestore | null = null;

  async function swap() {
    const worthKeeping = live.trouble() !== null || (await live.isSetUp().catch(() => true));
    const state = live.isDamaged() ? 'damaged' : 'unchecked';
    await decideToSwap(databases, worthKeeping ? await copies.nextFile('restore', state) : SCRATCH);
    await live.reopen(() => finishChanges(databases));
  }

  async function clear() {
    waiting = null;
    await databases.remove(INCOMING);
  }

  const prepare = (watch: Watch, build: (watch: Watch) => Promise<BackupSummary>) =>
    chores.run(async (signal) => {
      await clear();
      try {
        await copies.freeSlot(signal);
        const prepared: PreparedRestore = {
          summary: await build({ ...watch, signal }),
          confirm: () =>
            chores.alone(async () => {
              ensure(waiting === prepared, 'notFound');
              await swap();
              waiting = null;
            }),
          discard: () => chores.run(async () => (waiting === prepared ? clear() : undefined)),
        };
        signal.throwIfAborted();
        return (waiting = prepared);
      } catch (error) {
        await clear();
        throw error;
      }
    }, watch.signal);

  /** Null if the copy turns out to be damaged. */
  async function fromCopy(copy: SafetyCopy, { progress, signal }: Watch): Promise<BackupSummary | null> {
    try {
      await databases.copy(fileOfCopy(copy), INCOMING);
      await (await databases.open(INCOMING, { progress })).close();
      const summary = await databases.view(INCOMING, (tables) => checkShop(tables, progress), signal);
      return { ...summary, savedAt: copy.takenAt };
    } catch (error) {
      if (!isRefusal(error, 'damagedDatabase')) throw error;
      await clear();
      await copies.mark(copy, 'damaged');
      return null;
    }
  }

  return {
    isWaiting: () => waiting !== null,
    prepareFile: (source: ByteSource, watch: Watch = {}) =>
      prepare(watch, (own) =>
        databases.fill(INCOMING, (tables) => loadBackup(tables, fileFeed(source, own))),
      ),
    /** The copy of this number or, given null, the latest one that is good. */
    prepareCopy: (number: number | null, watch: Watch = {}) =>
      prepare(watch, async (own) => {
        const usable = (await copies.list()).filter(isUsable);
        const wanted = usable.filter((copy) => number === null || copy.number === number);
        ensure(wanted.length > 0, 'notFound');
        for (const copy of wanted) {
          const summary = await fromCopy(copy, own);
          if (summary) return summary;
        }
        throw new Refusal('damagedCopy');
      }),
    /** The last resort, when there is nothing to bring back. The old file is kept. */
    startEmpty: () =>
      chores.alone(async () => {
        ensure(live.isDamaged() && !(await copies.list()).some(isUsable), 'invalid');
        await clear();
        await databases.create(INCOMING);
        await swap();
      }),
  };
}
