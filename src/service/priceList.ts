import { searchWords } from '../rules/text';
import type { ProductFilter } from './catalogue';
import type { Context } from './context';
import { preferences } from './settings';

/** Every active product that matches, unpaged. */
export async function priceList(context: Context, filter: Pick<ProductFilter, 'text' | 'category'>) {
  const { language } = await preferences(context);
  return context.tables.findProducts({
    language,
    words: searchWords(filter.text ?? ''),
    category: filter.category ?? undefined,
    archived: false,
    sort: 'name',
    offset: 0,
    limit: Number.MAX_SAFE_INTEGER,
  });
}
