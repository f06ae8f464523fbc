import { File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { DatabaseFolder } from '@/src/types/platform';

import { privateFolder } from './fileHandles';
import { connect } from './sqlDriver';

const fileOf = (name: string) => new File(privateFolder(), name);

export const databaseFolder: DatabaseFolder = {
  list: async () => (privateFolder().exists ? privateFolder().list() : []).map((entry) => entry.name),
  connect,
  async create(name) {
    fileOf(name).create({ intermediates: true });
    return `${defaultDatabaseDirectory}/${name}`;
  },
  // Not `rename`, which copies and then deletes before Android 8.
  rename: (from, to) => fileOf(from).move(fileOf(to)),
  remove: async (name) => fileOf(name).delete(),
  freeBytes: async () => Paths.availableDiskSpace,
  mostFiles: Infinity,
  sideBySide: true,
};

/** Only a browser can run the app twice. */
export function isOpenElsewhere(_error: unknown): boolean {
  return false;
}
