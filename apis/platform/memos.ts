import { File } from 'expo-file-system';

import type { Memos } from '@/src/types/platform';
import { privateFolder, removeIfThere } from './fileHandles';

const fileOf = (name: string) => new File(privateFolder(), `memo-${name}.txt`);

export const memos: Memos = {
  get(name) {
    const file = fileOf(name);
    return file.exists ? file.textSync() : null;
  },
  set(name, text) {
    if (!privateFolder().exists) privateFolder().create();
    fileOf(name).writeSync(text);
  },
  remove: (name) => removeIfThere(fileOf(name)),
};
