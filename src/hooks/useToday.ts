import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, untilNextHour } from '@/src/rules/days';
import type { Day } from '@/src/types/records';

const localHour = () => `${dayOf(new Date())} ${new Date().getHours()}`;

function onNewHour(notify: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hour = localHour();
  const check = () => {
    clearTimeout(timer);
    timer = setTimeout(check, untilNextHour(new Date()));
    if (hour === localHour()) return;
    hour = localHour();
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
export const useToday = (): Day => useSyncExternalStore(onNewHour, () => dayOf(new Date()));

/** Today's comparison, the ages of debts and the backup reminder change with the clock alone. */
export function useHourlyRefresh(): void {
  const client = useQueryClient();
  useEffect(() => onNewHour(() => void client.invalidateQueries()), [client]);
}
