import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ByteSource, OutgoingFile } from '@/src/types/platform';

import { cacheSlot } from './cache';
import { fillOrDelete, withHandle, writeText } from './fileHandles';

export { clearSharedFiles } from './cache';
export { canSaveToFolder, saveToFolder } from './folder';

/** Offers every type, because Android's filters grey out real backups. Null if cancelled. */
export async function pickFile(): Promise<ByteSource | null> {
  // The picker's copy is made on the UI thread, however large the file. Android reads the original instead.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  // iOS always hands over a temporary copy. In the cache, the next launch removes it.
  if (Platform.OS === 'ios') await file.move(cacheSlot(asset.name));
  return {
    name: asset.name,
    // An Android provider need not list a size, so the open file is asked.
    size: await withHandle(file, FileMode.ReadOnly, async (handle) => handle.size ?? 0),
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
  await shareAsync(file.uri, { mimeType });
}
