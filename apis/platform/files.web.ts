import { getDocumentAsync } from 'expo-document-picker';

import type { ByteSource, OutgoingFile } from '@/src/types/platform';

import { safeFileName } from './fileName';

const DOWNLOAD_START_MS = 60_000;

export async function pickFile(): Promise<ByteSource | null> {
  // By default the picker reads the whole file into a base64 string.
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

export async function shareFile({ name, mimeType, write }: OutgoingFile): Promise<void> {
  // Blobs live outside the JavaScript heap, and the browser moves large ones to disk.
  const pieces: Blob[] = [];
  await write(async (text) => {
    pieces.push(new Blob([text]));
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export const canSaveToFolder: boolean = false;

export async function saveToFolder(_file: OutgoingFile): Promise<boolean> {
  throw new Error('A browser cannot save to a folder.');
}

/** A browser keeps no copies of what was picked or downloaded. */
export async function clearSharedFiles(): Promise<void> {}
