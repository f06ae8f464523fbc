// Reading records of any kind.
import { isVoidable } from '../rules/kinds';
import { searchWords } from '../rules/text';
import type { RecordKind, ShopRecord } from '../types/records';
import { PAGE_SIZE, one, placeAfter, withPartyNames, type Context } from './context';

export async function getRecord({ tables }: Context, id: string) {
  const record = await one(withPartyNames(tables, await tables.getRecords([id])));
  const [parent = null] = record.parentId === null ? [] : await tables.getRecords([record.parentId]);
  const children = (await tables.childRecords(id)).filter(isVoidable);
  return { record, parent, children };
}

/** Newest first. Text searches sales by number, customer or product. */
export async function listRecords(
  { tables }: Context,
  { kind, text = '' }: { kind: RecordKind; text?: string },
  cursor?: Pick<ShopRecord, 'day' | 'seq'>,
) {
  const words = searchWords(text);
  const digits = /^#?(\d{1,15})$/.exec(text.trim())?.[1];
  const number = digits === undefined ? null : Number(digits);
  const records = await (kind === 'sale' && words.length > 0
    ? tables.searchSales({ words, number, before: cursor?.seq, limit: PAGE_SIZE })
    : tables.findRecords({ kinds: [kind], before: cursor, limit: PAGE_SIZE }));
  return { items: await withPartyNames(tables, records), next: placeAfter(records) };
}
