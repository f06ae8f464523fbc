import { selectionAsync } from 'expo-haptics';

/** A light tap under the finger. A phone that cannot give one must not disturb the sale. */
export function tick(): void {
  selectionAsync().catch(() => {});
}
