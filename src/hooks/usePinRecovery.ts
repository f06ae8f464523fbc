import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { i18n, problemText } from '@/lib/i18n';
import { useLock } from '@/src/store/lock';
import { toast } from '@/src/store/toast';
import { lockIfPinSet, savePin } from './pin';

const WAIT_SECONDS = 10 * 60;
const RETRY_SECONDS = 5;

async function removeIfStillUnreadable() {
  await lockIfPinSet();
  if (!useLock.getState().unreadable) return;
  await savePin(null);
  toast(i18n.t('more.pinRemoved'));
}

/**
 * The way past a PIN that the phone cannot read. The secure store is asked again and again, and its first answer
 * brings the PIN back. Only after it has failed for the whole wait can the PIN be removed.
 */
export function usePinRecovery() {
  // Counted in ticks, so setting the clock forward gains nothing. They stop while the phone sleeps.
  const [waited, setWaited] = useState(0);
  const removal = useMutation({ mutationFn: removeIfStillUnreadable });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const timers = [
      setInterval(() => setWaited((seconds) => Math.min(seconds + 1, WAIT_SECONDS)), 1000),
      setInterval(lockIfPinSet, RETRY_SECONDS * 1000),
    ];
    return () => timers.forEach(clearInterval);
  }, []);

  return {
    secondsLeft: WAIT_SECONDS - waited,
    remove: () => removal.mutate(),
    pending: removal.isPending,
    error: removal.error && problemText(removal.error),
  };
}
