import { useId, useState } from 'react';
import {
  Platform,
  type TextInputChangeEvent,
  type TextInputKeyPressEvent,
  type TextInputProps,
  type TextInputSubmitEditingEvent,
} from 'react-native';
import { couldBeBarcode } from '@/src/rules/scanBurst';
import { noteEdit, notePress, takeScan } from './keyStream';

/** Keeps a scanned code out of a number. `refusal` is new for each Enter that was held back, until a key is typed. */
export function useScanGuard(props: TextInputProps, onScan?: (code: string) => void) {
  const { value = '', inputMode, onChangeText } = props;
  const field = { id: useId(), restore: (text: string) => onChangeText?.(text) };
  const [refusal, setRefusal] = useState<{ why: 'scanRefused' | 'looksScanned' } | null>(null);
  return {
    refusal,
    noteChange(event: TextInputChangeEvent) {
      noteEdit(field, value, event.nativeEvent.text, event);
      setRefusal(null);
    },
    noteKey(event: TextInputKeyPressEvent) {
      notePress(event);
      // A browser reports no change when a key replaces the same character.
      if (Platform.OS !== 'web' || event.nativeEvent.key !== value) return;
      const { selectionStart, selectionEnd } = event.target as unknown as HTMLInputElement;
      if (selectionStart !== selectionEnd) noteEdit(field, value, value, event);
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
