import { byId, distinct } from '../rules/collections';
import { BLANK_RECORD, LAST, productIdsOf } from '../rules/records';
import { ensure } from '../rules/refusal';
import type { Product } from '../types/products';
import type { Day, Line, NamedRecord, RecordKind, RecordOf, ShopRecord, Stamp } from '../types/records';
import type { Tables } from '../types/storage';

/** What an action works with. Its stamp is taken once, so all that it saves shares one moment. */
export interface Context {
  tables: Tables;
  stamp: Stamp;
  newId: () => string;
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
  return { kind, lines: [], ...unplaced, ...BLANK_RECORD, ...stamp, ...fields, id: fields.id ?? newId() };
}

export function chosenDay({ stamp }: Context, day: Day = stamp.day): Day {
  ensure(day <= stamp.day, 'futureDay');
  return day;
}

export async function productsById(tables: Tables, ids: (string | null)[]): Promise<Map<string, Product>> {
  const wanted = distinct(ids);
  return byId(wanted.length > 0 ? await tables.getProducts(wanted) : []);
}

/** The products that these lines name. */
export const productsOn = (tables: Tables, lines: Pick<Line, 'productId'>[]) =>
  productsById(tables, productIdsOf({ lines }));

export async function partiesOn(tables: Tables, records: Pick<ShopRecord, 'partyId'>[]) {
  const wanted = distinct(records.map((record) => record.partyId));
  return byId(wanted.length > 0 ? await tables.getParties(wanted) : []);
}

export function activeProduct(products: Map<string, Product>, id: string, name?: string): Product {
  const product = products.get(id);
  ensure(product && !product.archived, 'productGone', product?.name ?? name);
  return product;
}

export async function one<Item>(found: Item[] | Promise<Item[]>): Promise<Item> {
  const [item] = await found;
  ensure(item, 'notFound');
  return item;
}

export async function withPartyNames(tables: Tables, records: ShopRecord[]): Promise<NamedRecord[]> {
  const parties = await partiesOn(tables, records);
  return records.map((record) => ({ ...record, partyName: parties.get(record.partyId ?? '')?.name ?? null }));
}
