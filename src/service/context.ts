import type { Product } from '@/src/types/products';
import type { Slice } from '@/src/types/queries';
import { byId, distinct } from '../rules/collections';
import { BLANK_RECORD, LAST } from '../rules/records';
import { ensure } from '../rules/refusal';
import type { Day, NamedRecord, RecordKind, RecordOf, ShopRecord, Stamp } from '../types/records';
import type { Tables } from '../types/storage';

/** What an action works with. Its stamp is taken once, so all that it saves shares one moment. */
export interface Context {
  tables: Tables;
  stamp: Stamp;
  newId: () => string;
}

export interface Paged<Item, Cursor> {
  items: Item[];
  next: Cursor | null;
}

export const PAGE_SIZE = 40;

export async function pageAt<Item>(
  offset: number,
  fetchSlice: (slice: Slice) => Promise<Item[]>,
): Promise<Paged<Item, number>> {
  const items = await fetchSlice({ offset, limit: PAGE_SIZE });
  return { items, next: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

/** Where the page after these records starts, if there can be one. */
export function placeAfter(records: ShopRecord[]) {
  const last = records[PAGE_SIZE - 1];
  return last ? { day: last.day, seq: last.seq } : null;
}

/** The fields that a kind must be given, because null will not do for them. */
type Stated<Own> = {
  [Field in keyof Own]: null extends Own[Field] ? never : Field;
}[keyof Own & ('partyId' | 'side' | 'parentId' | 'method' | 'reason')];
type NewFields<Own> = Partial<Own> & Pick<Own, Stated<Own>>;

/** A record of this moment. Posting numbers it, and gives it its place in entry order. */
export function newRecord<Kind extends RecordKind>(
  context: Context,
  kind: Kind,
  fields: NoInfer<NewFields<RecordOf<Kind>>>,
): RecordOf<Kind>;
export function newRecord({ stamp, newId }: Context, kind: RecordKind, fields: { id?: string }): unknown {
  const unplaced = { seq: 0, place: LAST, turn: LAST };
  return { ...unplaced, kind, lines: [], ...BLANK_RECORD, ...stamp, ...fields, id: fields.id ?? newId() };
}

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

export async function one<Item>(found: Promise<Item[]>): Promise<Item> {
  const [item] = await found;
  ensure(item, 'notFound');
  return item;
}

export async function withPartyNames(tables: Tables, records: ShopRecord[]): Promise<NamedRecord[]> {
  const parties = byId(await tables.getParties(distinct(records.map((record) => record.partyId))));
  return records.map((record) => ({ ...record, partyName: parties.get(record.partyId ?? '')?.name ?? null }));
}

/** The first page of these records, which are in order. */
export async function pageOfRecords(tables: Tables, records: ShopRecord[]) {
  const page = records.slice(0, PAGE_SIZE);
  return { items: await withPartyNames(tables, page), next: placeAfter(page) };
}
