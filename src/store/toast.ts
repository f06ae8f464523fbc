import { create } from 'zustand';
import type { Toast } from '@/src/types/toast';

export const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

let count = 0;
let stopWatching: (() => void) | undefined;

function show(shown: Toast | null) {
  const condition = shown?.action?.onlyWhile;
  stopWatching?.();
  stopWatching = condition?.store.subscribe(() => condition.holds() || show(null));
  useToast.setState({ shown });
}

export const dismissToast = (): void => show(null);

/** Replaces the toast on show. Its action can be pressed once. */
export function toast(text: string, action?: Toast['action']): void {
  count += 1;
  const key = count;
  function onPress() {
    if (useToast.getState().shown?.key !== key) return;
    dismissToast();
    action?.onPress();
  }
  show({ key, text, action: action && { ...action, onPress } });
}
