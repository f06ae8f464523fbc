import { byId, distinct } from '../rules/collections';
import { BLANK_RECORD } from '../rules/records';
import { ensure } from '../rules/refusal';
import type {
  Day,
  NamedRecord,
  Party,
  PartyType,
  Product,
  RecordKind,
  ShopRecord,
  Stamp,
} from '../types/records';
import type { Slice, Tables } from '../types/storage';

/** What an action works with. Its stamp is taken once, so all that it saves shares one moment. */
export interface Context {
  tables: Tables;
  stamp: Stamp;
  newId: () => string;
}

export interface Page<Item, Cursor> {
  items: Item[];
  next: Cursor | null;
}

export const PAGE_SIZE = 40;

export async function pageAt<Item>(
  offset: number,
  fetchSlice: (slice: Slice) => Promise<Item[]>,
): Promise<Page<Item, number>> {
  const items = await fetchSlice({ offset, limit: PAGE_SIZE });
  return { items, next: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Where the page after these records starts, if there can be one. */
export function placeAfter(records: ShopRecord[]) {
  const last = records[PAGE_SIZE - 1];
  return last ? { day: last.day, seq: last.seq } : null;
}

/** A record of this moment. Posting gives it its place in entry order. */
export const newRecord = (
  { stamp, newId }: Context,
  kind: RecordKind,
  fields: Partial<ShopRecord>,
): ShopRecord => ({
  seq: 0,
  kind,
  lines: [],
  ...BLANK_RECORD,
  ...stamp,
  ...fields,
  id: fields.id ?? newId(),
});

export function chosenDay({ stamp }: Context, day: Day = stamp.day): Day {
  ensure(day <= stamp.day, 'futureDay');
  return day;
}

export async function productsById(tables: Tables, ids: (string | null)[]): Promise<Map<string, Product>> {
  const wanted = distinct(ids);
  return byId(wanted.length > 0 ? await tables.getProducts(wanted) : []);
}

export function activeProduct(products: Map<string, Product>, id: string, name?: string): Product {
  const product = products.get(id);
  ensure(product && !product.archived, 'productGone', product?.name ?? name);
  return product;
}

export async function activeParty(tables: Tables, id: string, type?: PartyType): Promise<Party> {
  const [party] = await tables.getParties([id]);
  ensure(party && !party.archived, 'partyGone', party?.name);
  ensure(!type || party.type === type, type === 'customer' ? 'needsCustomer' : 'needsSupplier');
  return party;
}

export async function one<Item>(found: Promise<Item[]>): Promise<Item> {
  const [item] = await found;
  ensure(item, 'notFound');
  return item;
}

export async function withPartyNames(tables: Tables, records: ShopRecord[]): Promise<NamedRecord[]> {
  const parties = byId(await tables.getParties(distinct(records.map((record) => record.partyId))));
  return records.map((record) => ({ ...record, partyName: parties.get(record.partyId ?? '')?.name ?? null }));
}
