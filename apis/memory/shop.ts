import { ascending } from '@/src/rules/collections';
import type { Debt, Party } from '@/src/types/parties';
import type { Product } from '@/src/types/products';
import type { Slice } from '@/src/types/queries';
import type { ShopRecord } from '@/src/types/records';
import type { Changes } from '@/src/types/storage';

/** Maps keep entry order. Their values are replaced, never changed, so a copy of the maps is a snapshot. */
export const copyShop = (shop?: MemoryShop): MemoryShop => ({
  state: new Map(shop?.state),
  counters: { revision: 0, unsavedSince: null, reservedSeq: 0, ...shop?.counters },
  products: new Map(shop?.products),
  parties: new Map(shop?.parties),
  openDebts: new Map(shop?.openDebts),
  records: new Map(shop?.records),
});

export interface MemoryShop {
  state: Map<string, string>;
  counters: Changes & { reservedSeq: number };
  products: Map<string, Product>;
  parties: Map<string, Party>;
  openDebts: Map<string, Debt[]>;
  records: Map<string, ShopRecord>;
}

export const pick = <Value>(map: Map<string, Value>, ids: string[]): Value[] =>
  [...new Set(ids)].flatMap((id) => map.get(id) ?? []);

export function patch<Value>(map: Map<string, Value>, id: string, change: (value: Value) => Partial<Value>) {
  const value = map.get(id);
  if (value) map.set(id, { ...value, ...change(value) });
}

export const slice = <Item>(items: Item[], { offset, limit }: Slice): Item[] =>
  items.slice(offset, offset + limit);

export const holds = (text: string, words: string[] = []): boolean =>
  words.every((word) => text.includes(word));

type Key<Item> = (item: Item) => string | number;
export type Order<Item> = (a: Item, b: Item) => number;

export const rising =
  <Item>(key: Key<Item>): Order<Item> =>
  (a, b) =>
    ascending(key(a), key(b));

export const falling =
  <Item>(key: Key<Item>): Order<Item> =>
  (a, b) =>
    ascending(key(b), key(a));

/** Stable, so ties stay in entry order. */
export const sorted = <Item>(items: Iterable<Item>, ...orders: Order<Item>[]): Item[] =>
  [...items].sort((a, b) => orders.reduce((result, order) => result || order(a, b), 0));
