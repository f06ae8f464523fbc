import { Directory, File, Paths } from 'expo-file-system';

import type { Memos } from '@/src/types/platform';

/** The folder that iCloud leaves out. */
const folder = () => new Directory(Paths.document, 'SQLite');
const fileOf = (name: string) => new File(folder(), `memo-${name}.txt`);

export const memos: Memos = {
  get(name) {
    const file = fileOf(name);
    return file.exists ? file.textSync() : null;
  },
  set(name, text) {
    if (!folder().exists) folder().create();
    fileOf(name).writeSync(text);
  },
  remove(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
};
