// A phone leaves the focus in the box. A browser takes it away for a sheet, a Tab or a touch on the bare page.
import { noteEdit, notePress, takeScan, type TakenScan } from '@/lib/keyStream';
import { STALL_MS } from '@/src/rules/scanBurst';

/** Whether the focus is on something of this kind. A screen that was left may still hold it, unseen. */
export function focusIsOn(selector: string): boolean {
  const holder = document.activeElement;
  return Boolean(holder?.matches(selector) && getComputedStyle(holder).visibility !== 'hidden');
}

const inField = () => focusIsOn(':is(input, textarea):not([inert] *)');
const isText = ({ key, ctrlKey, metaKey }: KeyboardEvent) => key.length === 1 && !ctrlKey && !metaKey;

/**
 * Sends a key that no field would get to the box. Under a sheet the box cannot take it, so it is gathered here up to a
 * scanner's Enter. Returns what stops listening.
 */
export function catchStrayKeys(
  focusBox: () => void,
  onEnter: (text: string, scan: TakenScan | null) => void,
) {
  let text = '';
  let typedAt = -Infinity;
  const stray = { field: Symbol(), undo: () => (text = '') };

  function hear(event: KeyboardEvent) {
    if (inField()) return;
    // The box gets the letter, but does not hear the key.
    notePress(event.key, event);
    // Space presses a button.
    if (isText(event) && event.key !== ' ') focusBox();
    if (inField()) return;
    if (isText(event)) {
      noteEdit({ ...stray, from: text, to: text + event.key }, event);
      text += event.key;
      typedAt = event.timeStamp;
    }
    if (event.key !== 'Enter') return;
    const [typed, scan] = [text.trim(), takeScan(event)];
    text = '';
    if (!scan && (typed === '' || event.timeStamp - typedAt > STALL_MS)) return;
    event.preventDefault();
    event.stopPropagation();
    onEnter(typed, scan);
  }

  document.addEventListener('keydown', hear, true);
  return () => document.removeEventListener('keydown', hear, true);
}
