// The sizes and colours of one style, read together.
import { byId, distinct } from '../rules/collections';
import type { ListedProduct, Product } from '../types/products';
import type { Context } from './context';
import { preferences } from './settings';
import { EVERY_ROW } from './walk';

/** In the order given. */
export const familyMembers = ({ tables }: Context, familyId: string, { archivedToo = false } = {}) =>
  tables.findProducts({
    familyId,
    archived: archivedToo ? undefined : false,
    sort: 'name',
    language: 'en',
    ...EVERY_ROW,
  });

/** Lets each member of a family among the products stand for all of it. */
export async function withGroups(context: Context, products: Product[]): Promise<ListedProduct[]> {
  const familyIds = distinct(products.map(({ family }) => family?.id ?? null));
  if (familyIds.length === 0) return products;
  const { defaultLowStock } = await preferences(context);
  const groups = byId(await context.tables.familySummaries(familyIds, defaultLowStock));
  return products.map((product) =>
    product.family ? { ...product, group: groups.get(product.family.id) } : product,
  );
}
