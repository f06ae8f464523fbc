// The one connection that sales go through. It outlasts a swap of the file, and stops saving once damage is met.
import { createQueue } from '../../rules/queue';
import { Refusal, ensure, isRefusal } from '../../rules/refusal';
import { copiesAmong, isUsable } from '../../rules/safetyCopies';
import type { Databases, OpenDatabase, Trouble } from '../../types/safety';
import type { Job } from '../../types/storage';
import { getSettings } from '../settings';
import { DAMAGE_FOUND, SCRATCH, SHOP, leaveMark, withScratch } from './layout';

type Upgrading = Parameters<Databases['open']>[1];

const isSetUp: Job<boolean> = async (tables) => (await getSettings({ tables })) !== null;

export function createLiveShop(databases: Databases, onTrouble?: (trouble: Trouble) => void) {
  const inTurn = createQueue();
  let database: OpenDatabase | null = null;
  let trouble: Trouble | null = null;

  function report(cause: unknown) {
    trouble = { cause, readable: database !== null };
    onTrouble?.(trouble);
  }

  async function noteDamage(cause: unknown): Promise<never> {
    if (isRefusal(cause, 'damagedDatabase') && !trouble) {
      report(cause);
      await leaveMark(databases, DAMAGE_FOUND);
    }
    throw cause;
  }

  const onDatabase = <Result>(job: (open: OpenDatabase) => Promise<Result>) =>
    inTurn(() => {
      if (!database) throw trouble?.cause ?? new Error('The shop is closed.');
      return job(database).catch(noteDamage);
    });

  async function close() {
    const closing = database;
    database = null;
    await closing?.close();
  }

  async function open(upgrading: Upgrading) {
    const files = await databases.list();
    const hadShop = copiesAmong(files).some(isUsable);
    ensure(files.includes(SHOP) || !hadShop, 'damagedDatabase');
    database = await databases.open(SHOP, upgrading);
    ensure((await database.read(isSetUp)) || !hadShop, 'damagedDatabase');
    trouble = null;
    if (files.includes(DAMAGE_FOUND)) report(new Refusal('damagedDatabase'));
  }

  /** Runs work that has its own connection to the shop's file. Where two cannot share one, sales wait for it. */
  const alongside = <Result>(work: () => Promise<Result>) =>
    (databases.sideBySide ? work() : inTurn(work)).catch(noteDamage);

  return {
    trouble: () => trouble,
    isDamaged: () => isRefusal(trouble?.cause, 'damagedDatabase'),
    isSetUp: () => onDatabase((open) => open.read(isSetUp)),
    onDatabase,
    alongside,
    read: <Result>(job: Job<Result>) => onDatabase((open) => open.read(job)),
    write: <Result>(job: Job<Result>) =>
      onDatabase((open) => (trouble ? Promise.reject(trouble.cause) : open.write(job))),
    /** Reads one unchanging state, for as long as it takes, while sales go on. */
    view<Result>(job: Job<Result>, signal?: AbortSignal) {
      if (databases.sideBySide) return alongside(() => databases.view(SHOP, job, signal));
      return withScratch(databases, async () => {
        await alongside(() => databases.copy(SHOP, SCRATCH));
        return databases.view(SCRATCH, job, signal).catch(noteDamage);
      });
    },
    /** Closes the file, lets the folder be changed, and opens what is then the shop. */
    reopen: (change: () => Promise<void>, upgrading?: Upgrading) =>
      inTurn(async () => {
        try {
          await close();
          await change();
          await open(upgrading);
        } catch (cause) {
          await close().finally(() => report(cause));
          throw cause;
        }
      }),
    close: () => inTurn(close),
  };
}

export type LiveShop = ReturnType<typeof createLiveShop>;
