import { Directory, File, Paths } from 'expo-file-system';

import { newId } from './crypto';
import { removeIfThere } from './fileHandles';
import { safeFileName } from './fileName';

const OWN_FOLDER = 'Transfers';
/** Where expo-print, expo-document-picker and expo-sharing leave their copies. */
const LIBRARY_FOLDERS = ['Print', 'DocumentPicker', 'expo-sharing-tmp'];

/** A place for a file on its way in or out. It has a folder to itself, so equal names never collide. */
export function cacheSlot(name: string): File {
  const folder = new Directory(Paths.cache, OWN_FOLDER, newId());
  folder.create({ intermediates: true });
  return new File(folder, safeFileName(name));
}

/** For launch. A file cannot go sooner: the app it was shared with may read it after the sheet has closed. */
export async function clearSharedFiles(): Promise<void> {
  for (const name of [OWN_FOLDER, ...LIBRARY_FOLDERS]) removeIfThere(new Directory(Paths.cache, name));
}
