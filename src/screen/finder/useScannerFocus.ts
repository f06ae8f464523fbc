import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useUnderSheet } from '@/components/organisms/Sheet/SheetHost';
import { useFocused } from '@/lib/useFocused';
import type { Finder } from '@/src/hooks/useFinder';
import { useLock } from '@/src/store/lock';

const onWeb = Platform.OS === 'web';
/** The focus passes from one field to the next within this time. */
const HANDOVER_MS = 50;
const LONGEST_SCAN_MS = 3000;

function focusIsFree(): boolean {
  if (!onWeb) return !TextInput.State.currentlyFocusedInput();
  const holder = document.activeElement;
  return (
    !holder?.matches('input, textarea, :focus-visible') || getComputedStyle(holder).visibility === 'hidden'
  );
}

function onFocusLost(listener: () => void): () => void {
  if (onWeb) {
    document.addEventListener('focusout', listener);
    return () => document.removeEventListener('focusout', listener);
  }
  const subscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => subscription.remove();
}

/** On a phone the box keeps the focus under a sheet. A browser takes it away, so the keys are gathered here. */
function onStrayScan(listener: (code: string) => void): () => void {
  let keys = '';
  let closed = false;
  const stop = () => document.removeEventListener('keydown', hear, true);
  function hear(event: KeyboardEvent) {
    if (document.activeElement?.matches('[role=dialog] :is(input, textarea)')) return;
    if (event.key.length === 1) keys = (keys + event.key).trimStart();
    if (event.key !== 'Enter' || keys === '') return;
    event.preventDefault();
    event.stopPropagation();
    const code = keys;
    keys = '';
    if (closed) stop();
    listener(code);
  }
  document.addEventListener('keydown', hear, true);
  return () => {
    closed = true;
    // A scan that began as the sheet was closing is heard to its end.
    if (/^\d+$/.test(keys)) setTimeout(stop, LONGEST_SCAN_MS);
    else stop();
  };
}

/**
 * A scanner's keys reach only a focused field, so the box takes the focus whenever no other field has it. The soft
 * keyboard stays down until the box is touched. Gives the box's props.
 */
export function useScannerFocus({ store, enter }: Pick<Finder, 'store' | 'enter'>) {
  const ref = useRef<ComponentRef<typeof TextInput>>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const keyboard = useStore(store, (state) => state.keyboard);
  const locked = useLock((state) => state.locked);
  const inFront = useFocused() && !locked;
  const covered = useUnderSheet();
  const raise = () => store.setState({ keyboard: true });

  function regainSoon() {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (!inFront || !focusIsFree()) return;
      store.setState({ keyboard: false });
      if (!keyboard) ref.current?.focus();
    }, HANDOVER_MS);
  }

  const lost = useEffectEvent(() => {
    // Android's Back closes the keyboard and leaves the focus.
    if (!onWeb) store.setState({ keyboard: false });
    regainSoon();
  });
  const strayed = useEffectEvent((code: string) => enter(code, null));

  useEffect(() => {
    if (covered || !inFront) store.setState({ keyboard: false });
    if (!inFront) return ref.current?.blur();
    const stops = [onFocusLost(() => lost()), onWeb && covered && onStrayScan((code) => strayed(code))];
    return () => {
      clearTimeout(timer.current);
      stops.forEach((stop) => stop && stop());
    };
  }, [covered, inFront, store]);

  // A focused field takes up a change of keyboard only when it is focused anew, except that iOS raises one itself.
  useEffect(() => {
    if (!ref.current?.isFocused() || (keyboard && Platform.OS === 'ios')) return;
    ref.current.blur();
    ref.current.focus();
  }, [keyboard]);

  // A field of the screen that was left may still hold the focus.
  useEffect(() => void (inFront && !onWeb && Keyboard.dismiss()), [inFront]);

  useEffect(() => {
    if (inFront && focusIsFree()) ref.current?.focus();
  }, [covered, inFront, keyboard]);

  return {
    ref,
    inputMode: keyboard ? ('text' as const) : ('none' as const),
    onBlur: regainSoon,
    onAccessibilityTap: raise,
    ...(onWeb ? { onPointerDown: raise } : { onPressIn: raise }),
  };
}
