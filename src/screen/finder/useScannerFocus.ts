import { useEffect, useEffectEvent, useRef, type ComponentRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { useUnderSheet } from '@/components/organisms/Sheet/SheetHost';
import { useFocused } from '@/lib/useFocused';
import type { Finder } from '@/src/hooks/useFinder';
import { useLock } from '@/src/store/lock';
import { catchStrayKeys, focusIsOn } from './strayKeys';

const onWeb = Platform.OS === 'web';
/** The focus passes from one field to the next within this time. */
const HANDOVER_MS = 50;

const focusIsFree = () =>
  onWeb ? !focusIsOn('input, textarea, :focus-visible') : !TextInput.State.currentlyFocusedInput();

function onFocusLost(listener: () => void): () => void {
  if (onWeb) {
    document.addEventListener('focusout', listener);
    return () => document.removeEventListener('focusout', listener);
  }
  const subscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => subscription.remove();
}

/**
 * A scanner's keys reach only a focused field, so the box takes the focus whenever no other field has it. The soft
 * keyboard stays down until the box is touched. Gives the box's props.
 */
export function useScannerFocus(store: Finder['store'], submit: Parameters<typeof catchStrayKeys>[1]) {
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
  const strayed = useEffectEvent(submit);

  useEffect(() => {
    if (covered || !inFront) store.setState({ keyboard: false });
    if (!inFront) return ref.current?.blur();
    const stop = onFocusLost(() => lost());
    return () => {
      clearTimeout(timer.current);
      stop();
    };
  }, [covered, inFront, store]);

  // What was typed under a sheet goes with it.
  useEffect(() => {
    if (!onWeb || !inFront) return;
    return catchStrayKeys(
      () => ref.current?.focus(),
      (text, scan) => strayed(text, scan),
    );
  }, [covered, inFront]);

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
