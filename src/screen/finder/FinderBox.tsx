import { useEffect, useId, useRef } from 'react';
import { useStore } from 'zustand';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { useTranslation } from '@/lib/i18n';
import { noteEdit, notePress, takeScan, type TakenScan } from '@/lib/keyStream';
import type { Finder } from '@/src/hooks/useFinder';
import { EMPTY_BOX } from '@/src/store/finder';
import { useScannerFocus } from './useScannerFocus';

/** A search waits out the gaps between a scanner's keys, so a scan runs none. Digits are the likelier to be one. */
const pauseAfter = (text: string) => (/\d$/.test(text) ? 350 : 60);

interface Props {
  finder: Finder;
  label?: string;
  placeholder?: string;
}

/** Takes a scan at any moment, and a name when it is touched. */
export function FinderBox({ finder: { store, enter }, label, placeholder }: Props) {
  const { t } = useTranslation();
  const typed = useStore(store, (state) => state.typed);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  function change(text: string) {
    clearTimeout(pause.current);
    if (text === '') return store.getState().typed === '' ? undefined : store.setState(EMPTY_BOX);
    store.setState({ typed: text });
    pause.current = setTimeout(() => store.setState((state) => ({ search: state.typed })), pauseAfter(text));
  }

  function submit(text: string, scan: TakenScan | null) {
    // Its start may have gone to a sheet that has closed since.
    const whole = scan && !text.includes(scan.code) ? scan.code : text;
    if (whole !== '') enter(whole, scan?.code ?? null);
    scan?.undo();
  }

  const box = { field: useId(), undo: () => change('') };
  const focus = useScannerFocus(store, submit);

  return (
    <SearchBox
      {...focus}
      label={label ?? t('finder.search')}
      placeholder={placeholder}
      value={typed}
      onChangeText={change}
      onKeyPress={(event) => notePress(event.nativeEvent.key, event)}
      onChange={(event) =>
        noteEdit({ ...box, from: store.getState().typed, to: event.nativeEvent.text }, event)
      }
      onSubmit={(text, event) => submit(text, takeScan(event))}
    />
  );
}
