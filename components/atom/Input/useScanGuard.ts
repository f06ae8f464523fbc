import { useId, useState } from 'react';
import {
  Platform,
  type TextInputChangeEvent,
  type TextInputKeyPressEvent,
  type TextInputProps,
  type TextInputSubmitEditingEvent,
} from 'react-native';
import { noteEdit, notePress, takeScan } from '@/lib/keyStream';
import { couldBeBarcode } from '@/src/rules/scanBurst';

export interface ScanProps {
  /** Gets a scanned code in place of the field. A decimal field never takes one anyway. */
  onScan?: (code: string) => void;
  /** Puts things back as they are now, where a scan's keys would change more than the text. */
  onUndo?: () => void;
}

/** Keeps a scanned code out of a number. `refusal` is new for each Enter that was held back, until a key is typed. */
export function useScanGuard(props: TextInputProps, { onScan, onUndo }: ScanProps) {
  const { value = '', inputMode, onChangeText } = props;
  const present = { field: useId(), from: value, undo: onUndo ?? (() => onChangeText?.(value)) };
  const [refusal, setRefusal] = useState<{ why: 'scanRefused' | 'looksScanned' } | null>(null);
  return {
    refusal,
    noteChange(event: TextInputChangeEvent) {
      noteEdit({ ...present, to: event.nativeEvent.text }, event);
      setRefusal(null);
    },
    noteKey(event: TextInputKeyPressEvent) {
      notePress(event.nativeEvent.key, event);
      // A browser reports no change when a key replaces the same character.
      if (Platform.OS !== 'web' || event.nativeEvent.key !== value) return;
      const { selectionStart, selectionEnd } = event.target as unknown as HTMLInputElement;
      if (selectionStart !== selectionEnd) noteEdit({ ...present, to: value }, event);
    },
    /** At Enter. If it ends a scan, the field gets its text back. */
    holdsBack(event: TextInputSubmitEditingEvent): boolean {
      const scan = takeScan(event);
      // A scanner that is set to type slowly looks like a thumb, so a number as long as a code waits for its button.
      if (!scan && !(inputMode === 'decimal' && couldBeBarcode(event.nativeEvent.text))) return false;
      setRefusal({ why: scan ? 'scanRefused' : 'looksScanned' });
      scan?.undo();
      if (scan) onScan?.(scan.code);
      return true;
    },
  };
}
