import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { LIMITS } from '@/src/rules/limits';
import { isRefusal } from '@/src/rules/refusal';
import type { DailyFolder, OutgoingFile } from '@/src/types/platform';

import { fillOrDelete, removeIfThere } from './fileHandles';
import { safeFileName } from './fileName';
import { pickFolder, writeAndVerify } from './folder';
import { memos } from './memos';

interface Choice {
  uri: string;
  name: string;
  day: string | null;
  failed: boolean;
  /** The app's own backups there, newest first. No other file is ever removed. */
  written: string[];
  /** A backup that was begun, and may have been cut short. */
  begun: string | null;
}

/** The choice belongs to this phone and not to the shop's file, so it outlasts a restore. */
const MEMO = 'daily-folder';

const readChoice = () => JSON.parse(memos.get(MEMO) || 'null') as Choice | null;
const writeChoice = (choice: Choice) => memos.set(MEMO, JSON.stringify(choice));

async function save(choice: Choice, day: string, { name, mimeType, write }: OutgoingFile) {
  if (choice.begun) removeIfThere(new File(choice.begun));
  const file = new Directory(choice.uri).createFile(name, mimeType);
  writeChoice({ ...choice, begun: file.uri });
  await fillOrDelete(file, () => writeAndVerify(file, write));
  const written = [...new Set([file.uri, ...choice.written])];
  const old = written.splice(LIMITS.folderBackups);
  writeChoice({ ...choice, day, failed: false, written, begun: null });
  for (const uri of old) removeIfThere(new File(uri));
}

const onAndroid: DailyFolder = {
  status: async () => readChoice(),
  async choose() {
    const folder = await pickFolder();
    if (!folder) return false;
    const { uri } = folder;
    const earlier = readChoice();
    const written = earlier?.uri === uri ? earlier.written : [];
    // A picked folder's address ends in its drive and path, such as "primary:Documents/Yedek".
    const name = decodeURIComponent(uri).split(/[:/]/).filter(Boolean).at(-1) ?? '';
    writeChoice({ uri, name, day: null, failed: false, written, begun: null });
    return true;
  },
  forget: async () => memos.remove(MEMO),
  saverFor: (day) => async (file) => {
    const choice = readChoice();
    if (!choice) return;
    await save(choice, day, { ...file, name: safeFileName(file.name) }).catch(async (error: unknown) => {
      const latest = readChoice();
      if (latest && !isRefusal(error, 'cancelled')) writeChoice({ ...latest, failed: true });
      throw error;
    });
  },
};

/** iOS keeps the right to a picked folder only until the app ends. */
export const dailyFolder: DailyFolder | null = Platform.OS === 'android' ? onAndroid : null;
