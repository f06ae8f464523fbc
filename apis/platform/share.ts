import { Platform, Share } from 'react-native';

const SHEET_OPENS_MS = 600;

/** 'shared' means that the share sheet was shown, whatever the owner did with it. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  // Android answers before its sheet is up, when a second tap would still open another.
  if (Platform.OS === 'android') await new Promise<void>((resolve) => setTimeout(resolve, SHEET_OPENS_MS));
  return 'shared';
}
