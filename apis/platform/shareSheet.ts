import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createQueue } from '@/src/rules/queue';

const inTurn = createQueue();

/** Resolves when the sheet closes. Android rejects a share while another's sheet is up, so there they take turns. */
export function showShareSheet(file: File, mimeType: string): Promise<void> {
  const show = () => shareAsync(file.uri, { mimeType });
  return Platform.OS === 'android' ? inTurn(show) : show();
}
