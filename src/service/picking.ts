// The products on offer wherever one is picked: at the till, in a purchase and in a count.
import { z } from 'zod';
import { byId, distinct, idsOf } from '../rules/collections';
import { lastDays } from '../rules/days';
import { requestIn, wordForms } from '../rules/picking';
import { searchWords } from '../rules/text';
import type { ListedProduct, Product } from '../types/products';
import type { Language } from '../types/settings';
import { activeProduct, productsById, type Context } from './context';
import { familyMembers, withGroups } from './families';
import { pageAt, type Paged } from './paging';
import { saveProduct } from './products';
import { preferences } from './settings';
import { readState, writeState } from './state';

export interface PickFilter {
  text?: string;
  /** A search looks in every category. */
  category?: string | null;
  trackedOnly?: boolean;
  /** One item, with `group`, for each family, unless a search finds just one of its members. */
  byFamily?: boolean;
}

type Query = PickFilter & { language: Language; favourites: string[]; offset: number };

const BEST_SELLERS = { key: 'bestSellers', days: 14, count: 60 };
const SALES_REMEMBERED = 100;
const storedIds = z.array(z.string());

async function browse(context: Context, { favourites, offset, category, ...filter }: Query) {
  const { tables } = context;
  const query = { ...filter, category: category ?? undefined, archived: false, sort: 'name' } as const;
  const found = byId(
    await tables.findProducts({
      ...query,
      byFamily: false,
      onlyIds: favourites,
      offset: 0,
      limit: favourites.length,
    }),
  );
  const tileOf = (product: Product) => (filter.byFamily && product.family?.id) || product.id;
  const front = new Map(favourites.flatMap((id) => found.get(id) ?? []).map((item) => [tileOf(item), item]));
  const exceptIds = [...found.keys()];
  const page = await pageAt(offset, (slice) => tables.findProducts({ ...query, ...slice, exceptIds }));
  const items = offset === 0 ? [...front.values(), ...page.items] : page.items;
  return { ...page, items: filter.byFamily ? await withGroups(context, items) : items };
}

async function search(context: Context, { offset, text = '', ...query }: Query) {
  const { rest, opening } = requestIn(text);
  const words = searchWords(rest);
  const asked = { ...query, opening, phrase: words.join(' '), words: words.map(wordForms) };
  const page = await pageAt(offset, (slice) => context.tables.matchProducts({ ...asked, ...slice }));
  const products = await productsById(context.tables, idsOf(page.items));
  const families = page.items.flatMap(({ id, matches }) => (matches > 1 && products.get(id)) || []);
  const grouped = byId(await withGroups(context, families));
  return { ...page, items: page.items.flatMap(({ id }) => grouped.get(id) ?? products.get(id) ?? []) };
}

/** The best matches first. Among equals, and without a search, pinned products and best sellers lead. */
export async function pickProducts(
  context: Context,
  filter: PickFilter,
  cursor?: number,
): Promise<Paged<ListedProduct, number>> {
  const { tables } = context;
  const { language } = await preferences(context);
  const best = (await readState(tables, BEST_SELLERS.key, storedIds)) ?? [];
  const favourites = distinct([...(await tables.pinnedProducts(language)), ...best]);
  const find = searchWords(requestIn(filter.text ?? '').rest).length > 0 ? search : browse;
  return find(context, { ...filter, language, favourites, offset: cursor ?? 0 });
}

/** The order is stored, and changes only here, so that tiles never move while the owner is selling. */
export async function rankBestSellers({ tables, stamp }: Context) {
  const { key, days, count } = BEST_SELLERS;
  const rows = await tables.productFigures(lastDays(stamp.day, days), 'sales', { offset: 0, limit: count });
  await writeState(tables, key, distinct(rows.map((row) => (row.sales > 0 ? row.productId : null))));
}

/** A family is one tile, so its members are pinned together. */
export async function setPinned(context: Context, id: string, pinned: boolean) {
  const product = activeProduct(await productsById(context.tables, [id]), id);
  const members = product.family ? await familyMembers(context, product.family.id) : [product];
  const updatedAt = context.stamp.createdAt;
  await context.tables.putProducts(members.map((member) => ({ ...member, pinned, updatedAt })));
}

/** Gives a product one more code, or its pack a first one. */
export async function addCode(context: Context, id: string, code: string, { ofPack = false } = {}) {
  const product = activeProduct(await productsById(context.tables, [id]), id);
  const { pack, codes } = product;
  const change = ofPack && pack ? { pack: { ...pack, code } } : { codes: [...codes, code] };
  return saveProduct(context, { ...product, ...change, costPrice: undefined });
}

/** What a customer last paid for each product and pack, among their recent sales. */
export const pricesPaid = ({ tables }: Context, partyId: string) =>
  tables.pricesPaid(partyId, SALES_REMEMBERED);
