import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { OutgoingFile, TextWriter } from '@/src/types/platform';

import { fillOrDelete, withHandle, writeText } from './fileHandles';
import { safeFileName } from './fileName';

/**
 * The folder picker rejects when it is cancelled. The error's code comes from a class name, which R8 changes in an
 * Android release, so it is known by the words that both phones use.
 */
const CANCELLED = 'was cancelled by the user';

export const canSaveToFolder: boolean = true;

/** True once the file is in a folder of the owner's choice and reads back as written; false if cancelled. */
export async function saveToFolder({ name, mimeType, write }: OutgoingFile): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;
  const file = folder.createFile(unusedName(folder, name), mimeType);
  await fillOrDelete(file, () => writeAndVerify(file, write));
  return true;
}

export async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as Error).message.includes(CANCELLED)) return null;
    throw error;
  }
}

function unusedName(folder: Directory, name: string): string {
  let copy = 1;
  // An Android folder has no paths to test, and numbers a repeated name itself.
  while (Platform.OS === 'ios' && new File(folder, safeFileName(name, copy)).exists) copy += 1;
  return safeFileName(name, copy);
}

async function fingerprint(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)).join();
}

export async function writeAndVerify(file: File, write: TextWriter): Promise<void> {
  const chunks: { length: number; hash: string }[] = [];
  await writeText(file, write, async (bytes) => {
    chunks.push({ length: bytes.length, hash: await fingerprint(bytes) });
  });
  const intact = await withHandle(file, FileMode.ReadOnly, async (handle) => {
    for (const { length, hash } of chunks) {
      if ((await fingerprint(await handle.readBytes(length))) !== hash) return false;
    }
    return (await handle.readBytes(1)).length === 0;
  });
  if (!intact) throw new Error('The saved file differs from what was written.');
}
