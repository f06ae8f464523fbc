// Finding products.
import { ascending, distinct } from '../rules/collections';
import { matchCode, scaleLabel, type Scan } from '../rules/scan';
import { searchWords, sortKey } from '../rules/text';
import type { ListedProduct } from '../types/products';
import type { Context } from './context';
import { withGroups } from './families';
import { pageAt, type Paged } from './paging';
import { preferences } from './settings';
import { EVERY_ROW } from './walk';

export interface ProductFilter {
  text?: string;
  category?: string | null;
  lowOnly?: boolean;
  archived?: boolean;
  trackedOnly?: boolean;
  /** One item, with `group`, for each family. */
  byFamily?: boolean;
  sort?: 'name' | 'quantity';
}

async function queryFor(context: Context, filter: ProductFilter) {
  const { language, defaultLowStock } = await preferences(context);
  return {
    language,
    words: searchWords(filter.text ?? ''),
    category: filter.category ?? undefined,
    archived: filter.archived ?? false,
    trackedOnly: filter.trackedOnly,
    byFamily: filter.byFamily,
    lowAt: filter.lowOnly ? defaultLowStock : undefined,
    sort: filter.sort === 'quantity' ? ('quantity' as const) : ('name' as const),
  };
}

export async function listProducts(
  context: Context,
  filter: ProductFilter,
  cursor?: number,
): Promise<Paged<ListedProduct, number>> {
  const query = await queryFor(context, filter);
  const page = await pageAt(cursor ?? 0, (slice) => context.tables.findProducts({ ...query, ...slice }));
  return filter.byFamily ? { ...page, items: await withGroups(context, page.items) } : page;
}

/** Every product that matches, unpaged. */
export const priceList = async (context: Context, filter: ProductFilter) =>
  context.tables.findProducts({ ...(await queryFor(context, filter)), ...EVERY_ROW });

export const getProducts = ({ tables }: Context, ids: string[]) => tables.getProducts(ids);

/** A product's own code comes before a scale's label, and an active product before an archived one. */
export async function scan({ tables }: Context, text: string): Promise<Scan | null> {
  const whole = text.trim();
  const label = scaleLabel(whole);
  let archived: Scan | null = null;
  for (const code of distinct([whole || null, ...(label?.codes ?? [])])) {
    const near = await tables.productsByCode(code);
    const among = (gone: boolean) => {
      const match = matchCode(
        code,
        near.filter((product) => product.archived === gone),
      );
      return match && { ...match, labelValue: code === whole ? null : (label?.value ?? null) };
    };
    const active = among(false);
    if (active) return active;
    archived ??= among(true);
  }
  return archived;
}

export const stockSummary = async (context: Context) =>
  context.tables.stockSummary((await preferences(context)).defaultLowStock);

export async function categories(context: Context) {
  const { language } = await preferences(context);
  const all = await context.tables.categories();
  return all.sort((a, b) => ascending(sortKey(a.name, language), sortKey(b.name, language)));
}
