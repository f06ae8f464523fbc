import { groupBy } from '@/src/rules/collections';
import { WORD_BREAKS } from '@/src/rules/picking';
import { standing } from '@/src/rules/records';
import { fold, productSearchKey, productSortKey } from '@/src/rules/text';
import type { Product } from '@/src/types/products';
import type { MatchQuery } from '@/src/types/queries';
import type { PickingTables } from '@/src/types/storage';
import { activeProducts } from './products';
import { rising, slice, sorted, type MemoryShop } from './shop';

function rankOf(product: Product, { words, phrase, opening }: MatchQuery): number {
  const text = ` ${productSearchKey(product)} `;
  const isBreak = (at: number) => WORD_BREAKS.includes(text.charAt(at));
  const holds = (form: string, whole: boolean) =>
    text
      .split('')
      .some(
        (_, at) => isBreak(at) && text.startsWith(form, at + 1) && (!whole || isBreak(at + 1 + form.length)),
      );
  const holdsAll = (whole: boolean) => words.every((forms) => forms.some((form) => holds(form, whole)));
  const isName = fold((product.family ?? product).name) === phrase;
  return [
    opening !== null && text.includes(` ${opening}`),
    isName,
    holdsAll(true),
    holdsAll(false),
    true,
  ].indexOf(true);
}

export const pickingTables = (shop: MemoryShop): PickingTables => ({
  async matchProducts(query) {
    const found = activeProducts(shop).filter(
      (product) =>
        (!query.trackedOnly || product.tracked) &&
        query.words.every((forms) => forms.some((form) => productSearchKey(product).includes(form))),
    );
    const rank = (product: Product) =>
      2 * rankOf(product, query) + Number(!query.favourites.includes(product.id));
    const groups = sorted(
      groupBy(found, (product) => (query.byFamily && product.family?.id) || product).values(),
      rising((members) => Math.min(...members.map(rank))),
      rising((members) => members.map((member) => productSortKey(member, query.language)).sort()[0] ?? ''),
    );
    return slice(groups, query).map((members) => ({ id: members[0]?.id ?? '', matches: members.length }));
  },
  pinnedProducts: async (language) =>
    sorted(
      activeProducts(shop).filter(({ pinned }) => pinned),
      rising((product) => productSortKey(product, language)),
    ).map(({ id }) => id),
  async pricesPaid(partyId, sales) {
    const paid = standing([...shop.records.values()], 'sale')
      .filter((sale) => sale.partyId === partyId)
      .slice(-sales)
      .flatMap((sale) => sale.lines)
      .flatMap(({ productId, packSize, unitPrice }) => (productId ? { productId, packSize, unitPrice } : []));
    return [...new Map(paid.map((price) => [`${price.productId} ${price.packSize}`, price])).values()];
  },
});
