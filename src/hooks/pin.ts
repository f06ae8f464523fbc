import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { newId, sha256 } from '@/apis/platform/crypto';
import { memos } from '@/apis/platform/memos';
import { coverInSwitcher } from '@/apis/platform/switcher';
import { vault } from '@/apis/platform/vault';
import { useTranslation } from '@/lib/i18n';
import { createPinLock } from '@/src/service/pin';
import { useLock } from '@/src/store/lock';
import { keys } from './data/keys';
import { logError } from './errorLog';

/** Android reports a picker or share sheet as being away, so a short absence does not lock. */
const GRACE_MS = 60_000;

const pinLock = createPinLock({ vault, memos, sha256, newId, now: () => Date.now() });

/** Sets the PIN, or removes it when given null. */
export async function savePin(pin: string | null): Promise<void> {
  await (pin === null ? pinLock.remove() : pinLock.set(pin));
  useLock.setState({ hasPin: pin !== null, locked: false, unreadable: false });
}

/** Never rejects: a PIN that cannot be read locks the shop too. */
export const lockIfPinSet = (): Promise<void> =>
  pinLock.isSet().then(
    (hasPin) => useLock.setState({ hasPin, locked: hasPin, unreadable: false }),
    (error: unknown) => {
      if (!useLock.getState().unreadable) logError('readPin', error);
      useLock.setState({ hasPin: true, locked: true, unreadable: true });
    },
  );

/** The iOS keychain outlives an uninstall, so a database without a shop drops any PIN left there. */
export const lockAtLaunch = (hasShop: boolean): Promise<void> =>
  hasShop ? lockIfPinSet() : savePin(null).catch((error: unknown) => logError('dropPin', error));

/** With a PIN set, the app switcher does not show the shop. */
export function useSwitcherCover(): void {
  const hasPin = useLock((state) => state.hasPin);
  const holder = useId();
  useEffect(() => {
    if (!hasPin) return;
    const cover = (covered: boolean) =>
      void coverInSwitcher(covered, holder).catch((error: unknown) => logError('coverInSwitcher', error));
    cover(true);
    return () => cover(false);
  }, [hasPin, holder]);
}

export function useLockAfterAbsence(): void {
  useEffect(() => {
    let leftAt: number | null = null;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === null) return;
      const away = Date.now() - leftAt;
      leftAt = null;
      if (!useLock.getState().hasPin || (away >= 0 && away < GRACE_MS)) return;
      Keyboard.dismiss();
      useLock.setState({ locked: true });
    });
    return () => watch.remove();
  }, []);
}

/** Checks a typed PIN, and words a wrong try or the wait that follows five of them. */
export function usePinCheck() {
  const { t } = useTranslation();
  const [miss, setMiss] = useState<'wrongPin' | 'pinFailed' | null>(null);
  const { data: seconds = 0, refetch } = useQuery({
    queryKey: keys.pinWait,
    queryFn: pinLock.secondsToWait,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? 500 : false),
  });

  async function check(pin: string): Promise<boolean> {
    const right = await pinLock.check(pin).catch(() => null);
    const { data: wait } = await refetch();
    if (right === null) setMiss('pinFailed');
    else setMiss(right || wait ? null : 'wrongPin');
    return right === true;
  }

  const missText = miss ? t(`more.${miss}`) : undefined;
  return { check, waiting: seconds > 0, error: seconds > 0 ? t('more.pinWait', { seconds }) : missText };
}
