import { useState } from 'react';
import { i18n } from '@/lib/i18n';
import { useRepository } from '@/src/hooks/data';
import { byId, groupBy } from '@/src/rules/collections';
import { toast } from '@/src/store/toast';
import type { ListedProduct, Product } from '@/src/types/products';

/** The products chosen for a change. They stay chosen whatever is searched for next. */
export function useTicks() {
  const repository = useRepository();
  const [products, setProducts] = useState<Product[]>([]);
  const rowOf = (product: Product) => (product.family ?? product).id;
  const byRow = groupBy(products, rowOf);

  const tick = (more: Product[]) => setProducts((old) => [...byId([...old, ...more]).values()]);
  const tickFound = (found: Promise<Product[]>) =>
    void found.then(tick, () => toast(i18n.t('kit.loadFailed')));

  return {
    products,
    /** The row's product, or those of its family, if ticked. */
    inRow: (row: ListedProduct) => byRow.get(rowOf(row)) ?? [],
    flip(row: ListedProduct) {
      if (byRow.has(rowOf(row))) setProducts((old) => old.filter((product) => rowOf(product) !== rowOf(row)));
      else if (row.group) tickFound(repository.familyMembers(row.group.id));
      else tick([row]);
    },
    /** Rows that were never scrolled to are ticked too. */
    tickAll: (filter: { text: string; category: string | null }) => tickFound(repository.priceList(filter)),
    clear: () => setProducts([]),
  };
}
