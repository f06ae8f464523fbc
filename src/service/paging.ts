import type { Slice } from '../types/queries';
import type { ShopRecord } from '../types/records';
import type { Tables } from '../types/storage';
import { withPartyNames } from './context';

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

/** The first page of these records, which are in order. */
export async function pageOfRecords(tables: Tables, records: ShopRecord[]) {
  const page = records.slice(0, PAGE_SIZE);
  return { items: await withPartyNames(tables, page), next: placeAfter(page) };
}
