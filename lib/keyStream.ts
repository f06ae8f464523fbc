// The latest keys, whichever fields got them: a sheet can open or close in the middle of a scan. They are timed by
// the system's clock, so that a slow render does not make a scanner look like a thumb.
import { Platform } from 'react-native';
import { MEAN_GAP_MS, scanIn, withEdit, type TextEdit } from '@/src/rules/scanBurst';

interface Timed {
  timeStamp: number;
}

interface FieldEdit extends TextEdit {
  field: string | symbol;
  /** Puts the field back as it was before this edit. */
  undo: () => void;
}

export interface TakenScan {
  code: string;
  /** Takes its keys out of every field again. */
  undo: () => void;
}

const FIELDS_KEPT = 8;
const onWeb = Platform.OS === 'web';

let runs: FieldEdit[][] = [];
let pressedAt: number | null = null;
/** When a key last changed a field, unless an Enter has followed it. */
let keyed: { at: number } | null = null;

function forget() {
  runs = [];
  pressedAt = null;
  keyed = null;
}

/** A phone stamps a change as its key arrives. A browser stamps only the key so, and the change when it is handled. */
export function notePress(key: string, { timeStamp }: Timed): void {
  if (key === 'Tab') forget();
  else if (onWeb) pressedAt = timeStamp;
}

export function noteEdit(edit: Omit<FieldEdit, 'at'>, { timeStamp }: Timed): void {
  const at = pressedAt ?? timeStamp;
  const earlier = runs.at(-1)?.[0]?.field === edit.field ? runs.pop() : undefined;
  runs = edit.to === '' ? [] : [...runs.slice(1 - FIELDS_KEPT), withEdit(earlier ?? [], { ...edit, at })];
  keyed = onWeb && pressedAt === null ? null : { at };
  pressedAt = null;
}

/** The scan that this Enter ends, if it ends one. */
export function takeScan({ timeStamp }: Timed): TakenScan | null {
  const scan = scanIn(runs, timeStamp);
  forget();
  return scan && { code: scan.code, undo: () => scan.starts.forEach((edit) => edit.undo()) };
}

/** Whether this came so soon after a key that a scan may be under way. */
export const isAmidKeys = (event?: Timed): boolean =>
  keyed !== null && event !== undefined && Math.abs(event.timeStamp - keyed.at) <= MEAN_GAP_MS;

/** Calls back once the keys have stopped. Returns what gives the wait up. */
export function afterKeys(action: () => void): () => void {
  let seen = keyed;
  const timer = setInterval(() => {
    if (keyed !== seen) return void (seen = keyed);
    clearInterval(timer);
    action();
  }, MEAN_GAP_MS);
  return () => clearInterval(timer);
}
