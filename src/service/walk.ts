// Going through whole tables a batch at a time, in entry order.
import type { Party } from '../types/parties';
import type { Product } from '../types/products';
import type { ShopRecord } from '../types/records';
import type { Tables } from '../types/storage';

const BATCH = { records: 500, lines: 1500 };
export const EVERY_ROW = { offset: 0, limit: 2 ** 31 - 1 };

export const IN_ENTRY_ORDER = { sort: 'entry', language: 'en', ...EVERY_ROW } as const;

export const everyProduct = (tables: Tables): Promise<Product[]> => tables.findProducts(IN_ENTRY_ORDER);
export const everyParty = (tables: Tables): Promise<Party[]> => tables.findParties(IN_ENTRY_ORDER);

export async function walkRecords(
  tables: Tables,
  visit: (batch: ShopRecord[], lastSeq: number) => Promise<void>,
) {
  let seq = 0;
  for (;;) {
    const batch = await tables.recordsAfter(seq, BATCH.records, BATCH.lines);
    const last = batch.at(-1);
    if (!last) return;
    seq = last.seq;
    await visit(batch, seq);
  }
}
