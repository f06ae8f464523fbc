// Opens the shop, keeps checked copies of it, finds damage, restores and erases. docs/backup.md describes each.
import { dayOf, stampOf } from '../../rules/days';
import { isDailyCopyDue } from '../../rules/safetyCopies';
import type { Append } from '../../types/platform';
import type { Progress } from '../../types/reports';
import type { Databases, Trouble, Watch } from '../../types/safety';
import type { Job, Storage, Tables } from '../../types/storage';
import { checkShop, writeBackup } from '../backup/write';
import { createRepository } from '../repository';
import { createChores } from './chores';
import { createCopies } from './copies';
import { DAMAGE_FOUND, decideToErase, finishChanges } from './layout';
import { createLiveShop } from './liveShop';
import { createRestoring } from './restoring';

interface Dependencies {
  databases: Databases;
  now: () => Date;
  newId: () => string;
  onTrouble?: (trouble: Trouble) => void;
  /** Hears of failures that do not keep the shop from opening. */
  onError?: (error: unknown) => void;
  /** Removes what the app keeps outside the folder of databases. */
  eraseElsewhere?: () => Promise<unknown>;
}

export function createKeeper({ databases, now, newId, onTrouble, onError, eraseElsewhere }: Dependencies) {
  const chores = createChores();
  const live = createLiveShop(databases, onTrouble);
  const copies = createCopies(databases, live, now);
  const { isWaiting, ...restoring } = createRestoring(databases, live, copies, chores);
  const finish = () => finishChanges(databases, eraseElsewhere);
  const goOn = (error: unknown) => onError?.(error);
  let uses = 0;

  const snapshot = <Result>(job: Job<Result>, cancel?: AbortSignal) =>
    chores.run((signal) => copies.freeSlot(signal).then(() => live.view(job, signal)), cancel);
  const backupTo = (append: Append, progress?: Progress) => (tables: Tables) =>
    writeBackup({ tables, stamp: stampOf(now()) }, append, progress);

  const storage: Storage = {
    read: (job) => (uses++, live.read(job)),
    write: (job) => (uses++, live.write(job)),
    snapshot,
    close: () => chores.alone(live.close),
  };

  async function open(progress?: Progress) {
    let upgraded = false;
    async function before() {
      upgraded = true;
      progress?.(0, 1);
      // An upgrade that fails changes nothing, so a phone with no room for the copy still gets its shop.
      await copies.takeBeforeUpgrade().catch(goOn);
    }
    await live.reopen(finish, { before, progress });
    if (upgraded) await copies.adoptEmbeddedBackup().catch(goOn);
  }

  async function upkeep(signal: AbortSignal) {
    if (live.trouble() || isWaiting() || !(await live.isSetUp())) return;
    if (isDailyCopyDue(await copies.list(), dayOf(now()))) {
      await copies.take('daily', signal);
      await copies.adoptEmbeddedBackup(signal);
    }
    if (!(await copies.settle(signal))) await live.view(checkShop, signal);
  }

  return {
    storage,
    repository: createRepository({
      storage,
      now,
      newId,
      beforeImport: () => chores.run((signal) => copies.take('import', signal)),
    }),
    ...restoring,
    /** `progress` is called only if the file needs an upgrade. */
    open: (progress?: Progress) => chores.alone(() => open(progress)),
    trouble: live.trouble,
    listCopies: copies.list,
    /** Takes the day's copy and checks the new ones, which is how hidden damage is found. Cheap when none is due. */
    upkeep: () => chores.quietly(upkeep),
    /** Cancelling stops it at the next statement, also in the check that comes before its first text. */
    backUp: (append: Append, { progress, signal }: Watch) => snapshot(backupTo(append, progress), signal),
    /** A backup that nobody is waiting for. */
    backUpQuietly: (append: Append) => chores.quietly((signal) => live.view(backupTo(append), signal)),
    /** Rises with every read and write, so two equal counts mean a lull. */
    uses: () => uses,
    checkpoint: async () => (live.trouble() ? undefined : live.onDatabase((open) => open.checkpoint())),
    /** Goes through a shop that was found damaged, and lets it save again if nothing is wrong with it. */
    checkAgain: ({ progress, signal }: Watch = {}) =>
      chores.alone(async () => {
        await open(progress);
        if (!live.isDamaged()) return;
        await live.view((tables) => checkShop(tables, progress), signal);
        await live.reopen(() => databases.remove(DAMAGE_FOUND));
      }),
    erase: () =>
      chores.alone(async () => {
        await decideToErase(databases);
        await live.reopen(finish);
      }),
  };
}

export type Keeper = ReturnType<typeof createKeeper>;
