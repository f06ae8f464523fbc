// The test storage. It answers every question by plainly going through the records, which makes it
// the reference that the SQL is tested against.
import { createQueue } from '@/src/rules/queue';
import type { Job, StateTables, Storage, Tables } from '@/src/types/storage';
import { costTables } from './costs';
import { partyTables } from './parties';
import { productTables } from './products';
import { recordReads, recordWrites } from './records';
import { copyShop, type MemoryShop } from './shop';
import { totalTables } from './totals';

const stateTables = (shop: MemoryShop): StateTables => ({
  getState: async (key) => shop.state.get(key) ?? null,
  putState: async (key, value) => void (value === null ? shop.state.delete(key) : shop.state.set(key, value)),
  getChanges: async () => ({ revision: shop.counters.revision, unsavedSince: shop.counters.unsavedSince }),
  async noteChange(at) {
    const { revision, unsavedSince } = shop.counters;
    Object.assign(shop.counters, {
      revision: revision + 1,
      unsavedSince: [unsavedSince ?? at, at].sort()[0],
    });
  },
  putUnsavedSince: async (at) => void (shop.counters.unsavedSince = at),
  clearShop: async () => void Object.assign(shop, copyShop(), { undo: shop.undo }),
  putUndoPiece: async (copy, position, text) =>
    void shop.undo.set(copy, [...(shop.undo.get(copy) ?? []).slice(0, position), text]),
  getUndoPiece: async (copy, position) => shop.undo.get(copy)?.[position] ?? null,
  keepUndoCopy: async (copy) => void (shop.undo = new Map([...shop.undo].filter(([key]) => key === copy))),
  newestUndoCopy: async () => (shop.undo.size > 0 ? Math.max(...shop.undo.keys()) : null),
});

const tablesOf = (shop: MemoryShop): Tables => ({
  ...stateTables(shop),
  ...productTables(shop),
  ...partyTables(shop),
  ...recordReads(shop),
  ...recordWrites(shop),
  ...costTables(shop),
  ...totalTables(shop),
});

export interface MemoryStorage extends Storage {
  /** While true, every write does its work and then fails to commit. */
  failing: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  let shop = copyShop();
  const enqueue = createQueue();

  async function onCopy<Result>(job: Job<Result>) {
    const copy = copyShop(shop);
    return { copy, result: await job(tablesOf(copy)) };
  }

  const storage: MemoryStorage = {
    failing: false,
    read: (job) => enqueue(() => job(tablesOf(shop))),
    write: (job) =>
      enqueue(async () => {
        const { copy, result } = await onCopy(job);
        if (storage.failing) throw new Error('The memory storage was told to fail');
        shop = copy;
        return result;
      }),
    replace: (job) => storage.write(job),
    rehearse: (job) => enqueue(async () => (await onCopy(job)).result),
    compact: () => enqueue(async () => undefined),
    close: () => enqueue(async () => undefined),
  };
  return storage;
}
