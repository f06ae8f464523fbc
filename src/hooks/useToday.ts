import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, untilMidnight } from '@/src/rules/days';
import type { Day } from '@/src/types/records';

function watchDay(notify: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = () => {
    clearTimeout(timer);
    timer = setTimeout(check, untilMidnight(new Date()));
    notify();
  };
  check();
  // Timers stand still while the phone sleeps.
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

/** The local day, which moves on at midnight. */
export const useToday = (): Day => useSyncExternalStore(watchDay, () => dayOf(new Date()));
