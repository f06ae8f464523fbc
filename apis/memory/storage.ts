// The test storage. It answers every question by plainly going through the records, which makes it
// the reference that the SQL is tested against.
import { createQueue } from '@/src/rules/queue';
import type { StateTables, Storage, Tables } from '@/src/types/storage';
import { costTables } from './costs';
import { partyTables } from './parties';
import { pickingTables } from './picking';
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
  everyState: async () => [...shop.state].sort().map(([key, value]) => ({ key, value })),
  arePagesSound: async () => true,
  areRowsSound: async () => true,
});

const tablesOf = (shop: MemoryShop): Tables => ({
  ...stateTables(shop),
  ...productTables(shop),
  ...pickingTables(shop),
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

  const storage: MemoryStorage = {
    failing: false,
    read: (job) => enqueue(() => job(tablesOf(shop))),
    write: (job) =>
      enqueue(async () => {
        const copy = copyShop(shop);
        const result = await job(tablesOf(copy));
        if (storage.failing) throw new Error('The memory storage was told to fail');
        shop = copy;
        return result;
      }),
    // A write replaces the shop and never changes it.
    snapshot: async (job) => job(await enqueue(async () => tablesOf(shop))),
    close: () => enqueue(async () => undefined),
  };
  return storage;
}
