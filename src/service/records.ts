// Reading records of any kind.
import { ALL_TIME } from '../rules/days';
import { isVoidable } from '../rules/kinds';
import { searchWords } from '../rules/text';
import type { DayRange, LinkedRecord, Method, RecordKind, ShopRecord } from '../types/records';
import { one, withPartyNames, type Context } from './context';
import { PAGE_SIZE, pageOfRecords } from './paging';
import { recordsOfKinds, recordsPaidBy, type Cursor } from './reportRecords';

export async function getRecord({ tables }: Context, id: string): Promise<LinkedRecord> {
  const record = await one(withPartyNames(tables, await tables.getRecords([id])));
  const [parent = null] = record.parentId === null ? [] : await tables.getRecords([record.parentId]);
  const children = (await tables.childRecords(id)).filter(isVoidable);
  return { record, parent, children };
}

export interface RecordFilter {
  kinds: RecordKind[];
  /** A sale's number, or words from the party, the note, the open lines and any one product. */
  text?: string;
  range?: DayRange;
  /** Only standing sales and returns that were paid this way, or partly so. */
  method?: Method;
}

/** Newest first: by day, or in a search by entry. */
export async function listRecords(context: Context, filter: RecordFilter, cursor?: Cursor) {
  const { kinds, text = '', range, method } = filter;
  const words = searchWords(text);
  if (words.length === 0) {
    return method
      ? recordsPaidBy(context, method, range ?? ALL_TIME, cursor)
      : recordsOfKinds(context, { kinds, range, before: cursor });
  }
  const digits = /^#?(\d{1,15})$/.exec(text.trim())?.[1];
  const number = digits === undefined ? null : Number(digits);
  const search = { words, number, range, method, before: cursor?.seq, limit: PAGE_SIZE };
  const found: ShopRecord[] = [];
  const soldSo = !method || (await context.tables.lastDayWith(method, range ?? ALL_TIME));
  for (const kind of kinds.filter((each) => each !== 'sale' || soldSo)) {
    found.push(...(await context.tables.searchRecords({ ...search, kind })));
  }
  return pageOfRecords(
    context.tables,
    found.sort((a, b) => b.seq - a.seq),
  );
}
