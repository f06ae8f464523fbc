import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ByteSource, OutgoingFile } from '@/src/types/platform';

import { cacheSlot } from './cache';
import { fillOrDelete, withHandle, writeText } from './fileHandles';
import { showShareSheet } from './shareSheet';

export { clearSharedFiles } from './cache';
export { canSaveToFolder, saveToFolder } from './folder';

/** An Android provider need not list a size, so the open file is asked. */
const sizeOf = (file: File) => withHandle(file, FileMode.ReadOnly, async (handle) => handle.size ?? 0);

/** The picked file, or its copy in the cache, which the next launch removes. */
async function readable(picked: File, name: string): Promise<File> {
  if (Platform.OS === 'ios') {
    // iOS always hands over a temporary copy.
    await picked.move(cacheSlot(name));
    return picked;
  }
  if ((await sizeOf(picked)) > 0) return picked;
  // A provider that streams gives a pipe. It has no size, and a handle reads nothing from it.
  const copy = cacheSlot(name);
  await fillOrDelete(copy, () => picked.copy(copy));
  return copy;
}

/** Offers every type, because Android's filters grey out real backups. Null if cancelled. */
export async function pickFile(): Promise<ByteSource | null> {
  // The picker's copy is made on the UI thread, however large the file. Android reads the original instead.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = await readable(new File(asset.uri), asset.name);
  return {
    name: asset.name,
    size: await sizeOf(file),
    read: (offset, length) =>
      withHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
  };
}

/** Resolves when the share sheet closes, which does not tell whether the file went anywhere. */
export async function shareFile({ name, mimeType, write }: OutgoingFile): Promise<void> {
  const file = cacheSlot(name);
  file.create();
  await fillOrDelete(file, () => writeText(file, write));
  await showShareSheet(file, mimeType);
}
