import { useState } from 'react';
import {
  Platform,
  type TextInputChangeEvent,
  type TextInputKeyPressEvent,
  type TextInputProps,
  type TextInputSubmitEditingEvent,
} from 'react-native';
import { useScanPace } from './useScanPace';

/** Keeps a scanned code out of a number. `refused` counts the scans since a key was last typed. */
export function useScanGuard({ value = '', onChangeText }: TextInputProps, onScan?: (code: string) => void) {
  const { pressed, changed, entered } = useScanPace();
  const [refused, setRefused] = useState(0);
  return {
    refused,
    noteChange(event: TextInputChangeEvent) {
      changed(value, event.nativeEvent.text, event);
      setRefused(0);
    },
    noteKey(event: TextInputKeyPressEvent) {
      pressed(event);
      // A browser reports no change when a key replaces the same character.
      if (Platform.OS !== 'web' || event.nativeEvent.key !== value) return;
      const { selectionStart, selectionEnd } = event.target as unknown as HTMLInputElement;
      if (selectionStart !== selectionEnd) changed(value, value, event);
    },
    /** At Enter. If it ends a scan, the field gets its text back. */
    tookScan(event: TextInputSubmitEditingEvent): boolean {
      const scan = entered(event);
      if (!scan) return false;
      onChangeText?.(scan.before);
      setRefused(refused + 1);
      onScan?.(scan.code);
      return true;
    },
  };
}
