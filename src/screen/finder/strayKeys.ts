// A phone leaves the focus in the box. A browser takes it away for a sheet, a Tab or a touch on the bare page.

const LONGEST_PAUSE_MS = 3000;

/** Whether the focus is on something of this kind. A screen that was left may still hold it, unseen. */
export function focusIsOn(selector: string): boolean {
  const holder = document.activeElement;
  return Boolean(holder?.matches(selector) && getComputedStyle(holder).visibility !== 'hidden');
}

const isText = ({ key, ctrlKey, metaKey }: KeyboardEvent) => key.length === 1 && !ctrlKey && !metaKey;

/**
 * Sends a key that no field would get to the box. Under a sheet the box cannot take it, so a code that begins there is
 * gathered up to its Enter, even if the sheet closes first. Returns what stops listening.
 */
export function catchStrayKeys(focusBox: () => void, onCode: (code: string) => void): () => void {
  const inField = () => focusIsOn(':is(input, textarea):not([inert] *)');
  let keys = '';
  let heardAt = 0;

  function hear(event: KeyboardEvent) {
    if (event.timeStamp - heardAt > LONGEST_PAUSE_MS) keys = '';
    heardAt = event.timeStamp;
    // Space presses a button.
    if (isText(event) && event.key !== ' ' && !inField()) focusBox();
    if (inField() && (!/^\d+$/.test(keys) || focusIsOn('[role=dialog] *'))) keys = '';
    else if (isText(event)) keys = (keys + event.key).trimStart();
    if (event.key !== 'Enter' || keys === '') return;
    event.preventDefault();
    event.stopPropagation();
    const code = keys;
    keys = '';
    onCode(code);
  }

  document.addEventListener('keydown', hear, true);
  return () => document.removeEventListener('keydown', hear, true);
}
