import { useStore } from 'zustand';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import type { Finder } from '@/src/hooks/useFinder';
import { EMPTY_BOX } from '@/src/store/finder';
import { LabelQuestion } from './LabelQuestion';
import { MissedScans } from './MissedScans';

/** What goes under a `FinderBox`: the scans that found nothing, the name that was entered, and their questions. */
export function FinderNotes({ finder, ownerId }: { finder: Finder; ownerId?: string }) {
  const { store } = finder;
  const misses = useStore(store, (state) => state.misses).filter(({ owner }) => owner === ownerId);
  const label = useStore(store, (state) => state.labels[0]);
  // Enter empties the box for the next scan, so what was entered stays on as a chip.
  const entered = useStore(store, ({ typed, search }) => (typed === '' ? search : ''));
  return (
    <>
      {misses.length > 0 && <MissedScans finder={finder} misses={misses} />}
      {entered !== '' && (
        <ChipRow wrap>
          <Chip selected icon="close" label={entered} onPress={() => store.setState(EMPTY_BOX)} />
        </ChipRow>
      )}
      {label && <LabelQuestion scan={label.scan} onAnswer={finder.readLabels} />}
    </>
  );
}
