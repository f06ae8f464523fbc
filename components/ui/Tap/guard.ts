import type { GestureResponderEvent } from 'react-native';
import { repeats, type Lift } from '@/src/rules/doubleTap';

let last: (Lift & { control: string }) | null = null;

/**
 * Where and when the finger lifted, by the system's clock, so that a slow render does not part a double tap.
 * A phone presses with a touch and a browser with a click. A keyboard or a screen reader has no finger.
 */
function liftOf({ nativeEvent }: Partial<GestureResponderEvent> = {}): Lift | null {
  if (!nativeEvent) return null;
  const inBrowser = nativeEvent as unknown as MouseEvent;
  const touch = nativeEvent.changedTouches?.[0];
  if (!touch && !inBrowser.detail) return null;
  const { pageX, pageY } = touch ?? inBrowser;
  return { x: pageX, y: pageY, at: touch?.timestamp ?? inBrowser.timeStamp };
}

/** Hears every touch, so that a finger which goes on drumming, even on a busy button, stays with its first control. */
export function followFinger(event?: GestureResponderEvent): void {
  const lift = liftOf(event);
  if (lift && last && repeats(lift, last)) last = { ...last, ...lift };
}

/** The control has been disabled, so the rest of a double tap does not count, however soon it is back. */
export function spend(control: string): void {
  if (last?.control === control) last = { ...last, control: '' };
}

/** Notes a press, and says whether it counts. */
export function admit(control: string, event?: GestureResponderEvent): boolean {
  const lift = liftOf(event);
  if (!lift) return true;
  last = { ...lift, control: last && repeats(lift, last) ? last.control : control };
  return last.control === control;
}
