import { useRef, useState } from 'react';
import { Platform, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';
import { scanIn, withEdit, type TextEdit } from '@/src/rules/scanBurst';

/** Keeps a scanned code out of a number. `refused` counts the scans since a key was last typed. */
export function useScanGuard({ value = '', onChangeText }: TextInputProps, onScan?: (code: string) => void) {
  const edits = useRef<TextEdit[]>([]);
  const [refused, setRefused] = useState(0);
  const note = (to: string) =>
    (edits.current = withEdit(edits.current, { from: value, to, at: performance.now() }));
  return {
    refused,
    noteText(text: string) {
      note(text);
      setRefused(0);
      onChangeText?.(text);
    },
    /** A browser reports no change when a key replaces the same character. */
    noteKey({ nativeEvent, target }: TextInputKeyPressEvent) {
      if (Platform.OS !== 'web' || nativeEvent.key !== value) return;
      const { selectionStart, selectionEnd } = target as unknown as HTMLInputElement;
      if (selectionStart !== selectionEnd) note(value);
    },
    /** At Enter. If it ends a scan, the field gets its text back. */
    tookScan(): boolean {
      const scan = scanIn(edits.current, performance.now());
      edits.current = [];
      if (!scan) return false;
      onChangeText?.(scan.before);
      setRefused(refused + 1);
      onScan?.(scan.code);
      return true;
    },
  };
}
