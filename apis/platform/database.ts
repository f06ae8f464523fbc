import { Directory, File, Paths } from 'expo-file-system';

import type { SqlDriver } from '@/src/types/platform';

import { newId } from './crypto';
import { connect } from './sqlDriver';

const FILE_NAME = 'shop.db';
const ASIDE_PREFIX = 'damaged-';

/** expo-sqlite's folder. Damaged files stay in it, because it is the one that iCloud leaves out. */
const databaseFolder = () => new Directory(Paths.document, 'SQLite');

export function openDriver(): Promise<SqlDriver> {
  return connect(FILE_NAME);
}

/** Keeps a damaged database under another name, so that the next open starts a new one. Close the driver first. */
export async function setDatabaseAside(): Promise<void> {
  const asideName = `${ASIDE_PREFIX}${newId()}.db`;
  // The main file goes first: left behind without its log, it could open and lack the latest sales.
  for (const suffix of ['', '-wal', '-shm', '-journal']) {
    const file = new File(databaseFolder(), FILE_NAME + suffix);
    if (file.exists) file.rename(asideName + suffix);
  }
}

export async function deleteDatabasesSetAside(): Promise<void> {
  for (const entry of databaseFolder().list()) {
    if (entry.name.startsWith(ASIDE_PREFIX)) entry.delete();
  }
}

/** Only a browser can run the app twice. */
export function isOpenElsewhere(_error: unknown): boolean {
  return false;
}
