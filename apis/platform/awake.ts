import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the function that it gives is called. A phone that refuses must not disturb the sale. */
export function keepAwake(): () => void {
  holds += 1;
  const tag = `hold-${holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
