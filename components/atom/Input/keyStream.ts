// The latest keys, whichever fields got them: a sheet can open or close in the middle of a scan. They are timed by
// the system's clock, so that a slow render does not make a scanner look like a thumb.
import { Platform } from 'react-native';
import { scanIn, withEdit, type TextEdit } from '@/src/rules/scanBurst';

interface Timed {
  timeStamp: number;
}

interface KeyedField {
  id: string | symbol;
  /** Gives it the text that it held before a scan. */
  restore: (text: string) => void;
}

export interface TakenScan {
  code: string;
  /** Takes its keys out of every field again. */
  undo: () => void;
}

const FIELDS_KEPT = 8;

let runs: { field: KeyedField; edits: TextEdit[] }[] = [];
let pressedAt: number | null = null;

/** A phone stamps a change as its key arrives. A browser stamps only the key so, and the change when it is handled. */
export function notePress({ timeStamp }: Timed): void {
  if (Platform.OS === 'web') pressedAt = timeStamp;
}

export function noteEdit(field: KeyedField, from: string, to: string, { timeStamp }: Timed): void {
  const earlier = runs.at(-1)?.field.id === field.id ? runs.pop() : undefined;
  const edits = to === '' ? [] : withEdit(earlier?.edits ?? [], { from, to, at: pressedAt ?? timeStamp });
  runs = [...runs.slice(1 - FIELDS_KEPT), { field, edits }];
  pressedAt = null;
}

/** The scan that this Enter ends, if it ends one. */
export function takeScan({ timeStamp }: Timed): TakenScan | null {
  const scan = scanIn(runs, timeStamp);
  runs = [];
  pressedAt = null;
  return (
    scan && { code: scan.code, undo: () => scan.parts.forEach(({ field, before }) => field.restore(before)) }
  );
}
