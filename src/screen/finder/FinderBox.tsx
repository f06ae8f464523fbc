import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { useTranslation } from '@/lib/i18n';
import type { Finder } from '@/src/hooks/useFinder';
import { scanIn, withEdit, type TextEdit } from '@/src/rules/scanBurst';
import { EMPTY_BOX } from '@/src/store/finder';
import { useScannerFocus } from './useScannerFocus';

/** A search waits out the gaps between a scanner's keys, so a scan runs none. Digits are the likelier to be one. */
const pauseAfter = (text: string) => (/\d$/.test(text) ? 350 : 60);
const now = () => performance.now();

interface Props {
  finder: Finder;
  label?: string;
  placeholder?: string;
}

/** Takes a scan at any moment, and a name when it is touched. */
export function FinderBox({ finder: { store, enter }, label, placeholder }: Props) {
  const { t } = useTranslation();
  const typed = useStore(store, (state) => state.typed);
  const focus = useScannerFocus({ store, enter });
  const edits = useRef<TextEdit[]>([]);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function change(text: string) {
    clearTimeout(pause.current);
    const from = store.getState().typed;
    edits.current = text === '' ? [] : withEdit(edits.current, { from, to: text, at: now() });
    if (text === '') return from === '' ? undefined : store.setState(EMPTY_BOX);
    store.setState({ typed: text });
    pause.current = setTimeout(() => store.setState((state) => ({ search: state.typed })), pauseAfter(text));
  }

  return (
    <SearchBox
      {...focus}
      label={label ?? t('finder.search')}
      placeholder={placeholder}
      value={typed}
      onChangeText={change}
      onSubmit={(text) => enter(text, scanIn(edits.current, now())?.code ?? null)}
    />
  );
}
