import { ListRow } from '@/components/molecules/ListRow/ListRow';
import type { RankedRow } from '@/src/documents/reportWords';
import { useNav } from '@/src/hooks/navigation';
import type { DayRange } from '@/src/types/records';

/** A row of a report's list. It opens what it stands for. */
export function RankRow({ row, range }: { row: RankedRow; range: DayRange }) {
  const nav = useNav();
  const { productId, partyId, othersOf, ...words } = row;

  function opener() {
    if (productId) return () => nav.push('ProductPage', { id: productId });
    if (partyId) return () => nav.push('PartyPage', { id: partyId });
    return othersOf && (() => nav.push('PartyVolumes', { range, type: othersOf }));
  }

  return <ListRow {...words} chevron={Boolean(othersOf)} onPress={opener()} />;
}
