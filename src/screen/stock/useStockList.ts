import { useState } from 'react';
import { useList, useRead } from '@/src/hooks/data';
import { useParams } from '@/src/hooks/navigation';
import { caseKey } from '@/src/rules/text';

export const EVERYTHING = { text: '', category: null as string | null, lowOnly: false, archived: false };

/** The Stock tab's rows and their filter. Arriving from the low-stock banner replaces the filter, every time. */
export function useStockList() {
  const params = useParams('Stock');
  const summary = useRead('stockSummary').data;
  const categories = useRead('categories').data;
  const [byName, setByName] = useState(true);
  const catalogue = `${summary?.count} ${summary?.archived}`;
  const arriving = { ...EVERYTHING, lowOnly: params?.lowOnly ?? false };
  const [chosen, setChosen] = useState({ params, catalogue, filter: arriving });
  const filter = chosen.params === params || !params?.lowOnly ? chosen.filter : arriving;
  const change = (part: Partial<typeof filter>) =>
    setChosen({ params, catalogue, filter: { ...filter, ...part } });

  const { text, category, lowOnly, archived } = filter;
  // What is low or archived is a size, not its whole family.
  const byFamily = !lowOnly && !archived;
  const list = useList('listProducts', { ...filter, byFamily, sort: byName ? 'name' : 'quantity' });

  // A filter goes with its last product, and a category also when that moves to another.
  const chipGone = category !== null && categories?.every(({ name }) => caseKey(name) !== caseKey(category));
  const emptied = chosen.catalogue !== catalogue && list.items.length === 0 && !list.isPending;
  if (emptied && (text !== '' || category !== null || archived)) change(EVERYTHING);
  else if (chipGone) change({ category: null });

  return { list, summary, filter, change, byName, flipSort: () => setByName(!byName) };
}
