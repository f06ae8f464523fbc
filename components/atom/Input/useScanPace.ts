import { useRef } from 'react';
import { Platform } from 'react-native';
import { scanIn, withEdit, type TextEdit } from '@/src/rules/scanBurst';

interface Timed {
  timeStamp: number;
}

/**
 * Times a field's keys by the system's clock, so that a slow render does not make a scanner look like a thumb.
 * A phone stamps a change as the key arrives. A browser stamps only the key so, and the change when it is handled.
 */
export function useScanPace() {
  const edits = useRef<TextEdit[]>([]);
  const pressedAt = useRef<number | null>(null);
  return {
    pressed({ timeStamp }: Timed) {
      if (Platform.OS === 'web') pressedAt.current = timeStamp;
    },
    changed(from: string, to: string, { timeStamp }: Timed) {
      edits.current =
        to === '' ? [] : withEdit(edits.current, { from, to, at: pressedAt.current ?? timeStamp });
      pressedAt.current = null;
    },
    /** The scan that this Enter ends, if it ends one. */
    entered({ timeStamp }: Timed) {
      const scan = scanIn(edits.current, timeStamp);
      edits.current = [];
      pressedAt.current = null;
      return scan;
    },
  };
}
