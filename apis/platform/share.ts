import { Share } from 'react-native';

/** 'shared' means that the share sheet was shown, whatever the owner did with it. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
