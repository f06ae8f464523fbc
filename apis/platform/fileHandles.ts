import { Directory, FileMode, Paths, type File, type FileHandle } from 'expo-file-system';

import type { TextWriter } from '@/src/types/platform';

const CHUNK_LENGTH = 256 * 1024;

/** expo-sqlite's folder, the one that iCloud leaves out. */
export const privateFolder = () => new Directory(Paths.document, 'SQLite');

export function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export async function withHandle<T>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Promise<T>,
): Promise<T> {
  const handle = file.open(mode);
  try {
    return await work(handle);
  } finally {
    handle.close();
  }
}

/** Fills an empty file with UTF-8 text, gathered into large chunks because each one is a native call. */
export function writeText(
  file: File,
  write: TextWriter,
  onChunk?: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>,
): Promise<void> {
  return withHandle(file, FileMode.WriteOnly, async (handle) => {
    let pending = '';
    async function flush(): Promise<void> {
      const bytes = new TextEncoder().encode(pending);
      pending = '';
      await handle.writeBytes(bytes);
      await onChunk?.(bytes);
    }
    await write(async (text) => {
      pending += text;
      if (pending.length >= CHUNK_LENGTH) await flush();
    });
    if (pending) await flush();
  });
}

/** Runs the work that fills a file, and leaves no half file if it fails. */
export async function fillOrDelete(file: File, fill: () => Promise<void>): Promise<void> {
  try {
    await fill();
  } catch (error) {
    removeIfThere(file);
    throw error;
  }
}
