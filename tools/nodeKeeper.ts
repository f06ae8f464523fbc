import { randomUUID } from 'node:crypto';
import { open } from 'node:fs/promises';
import { sqliteDatabases } from '@/apis/sqlite/databases';
import type { Repository } from '@/src/service/repository';
import { createKeeper, type Keeper } from '@/src/service/safety/keeper';
import { upgradeShop } from '@/src/service/upgrade';
import type { DatabaseFolder } from '@/src/types/platform';
import { nodeFile } from './nodeDriver';

/** The service that the app opens its shop with, in Node. */
export const nodeKeeper = (
  folder: DatabaseFolder,
  now: () => Date,
  newId: () => string = randomUUID,
): Keeper => createKeeper({ databases: sqliteDatabases(folder, upgradeShop), now, newId });

export async function backUpTo(shop: Repository, path: string): Promise<void> {
  const file = await open(path, 'w');
  await shop.exportBackup((text) => file.appendFile(text)).finally(() => file.close());
}

/** From picking the file to the open shop. */
export async function restoreFrom(keeper: Keeper, path: string): Promise<void> {
  await (await keeper.prepareFile(await nodeFile(path))).confirm();
}
