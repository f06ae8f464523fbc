// A party's history. Running balances are walked back from the cached balance, so a page costs the same at any age.
import { balanceDelta } from '../rules/balance';
import { ascending, groupBy, sumOf } from '../rules/collections';
import { ALL_TIME, inOrder, oneDay } from '../rules/days';
import { LIMITS } from '../rules/limits';
import { ensure } from '../rules/refusal';
import type { Day, DayRange, Money, ShopRecord } from '../types/records';
import { one, type Context } from './context';
import { PAGE_SIZE, placeAfter } from './paging';
import { EVERY_ROW } from './walk';

/** Within a day, the opening balance comes first, and a correction stands where the record that it replaced did. */
const placeInDay = (record: ShopRecord) => (record.kind === 'opening' ? 0 : record.place);

function walkBack(records: ShopRecord[], closing: Money) {
  const newestFirst = [...records].sort((a, b) => ascending(b.day, a.day) || placeInDay(b) - placeInDay(a));
  let balance = closing;
  const rows = newestFirst.map((record) => {
    const row = { record, delta: balanceDelta(record), balance };
    balance -= row.delta;
    return row;
  });
  return { rows, before: balance };
}

export async function timeline(
  { tables }: Context,
  id: string,
  cursor?: { day: Day; seq: number; balance: Money },
) {
  const closing = cursor?.balance ?? (await tables.getParties([id]))[0]?.balance ?? 0;
  const records = await tables.findRecords({ partyId: id, before: cursor, limit: PAGE_SIZE });
  const cut = placeAfter(records);
  // A page takes the rest of its last day, since a day is put in order as a whole.
  const rest =
    cut && (await tables.findRecords({ partyId: id, range: oneDay(cut.day), before: cut, ...EVERY_ROW }));
  const { rows, before } = walkBack(records.concat(rest ?? []), closing);
  return { items: rows, next: cut && { day: cut.day, seq: 0, balance: before } };
}

/** Oldest first, without what corrections replaced. A range left open at an end is closed on the records. */
export async function statement({ tables, stamp }: Context, id: string, range: DayRange) {
  const party = await one(tables.getParties([id]));
  const records = await tables.findRecords({ partyId: id, range, limit: LIMITS.statementRows + 1 });
  ensure(records.length <= LIMITS.statementRows, 'statementTooLong');
  const closing = party.balance - (await tables.balanceChangeAfter(id, range.to));
  const shown = records.filter((record) => !record.replaced);
  const { rows, before } = walkBack(shown, closing);
  const today = stamp.day;
  const to = range.to === ALL_TIME.to ? inOrder(today, shown[0]?.day ?? today).to : range.to;
  const from = range.from === ALL_TIME.from ? (shown.at(-1)?.day ?? to) : range.from;
  return { party, today, range: { from, to }, broughtForward: before, rows: rows.reverse(), closing };
}

/** What the party's recent sales or purchases held most often, each with its latest line. */
export async function usualProducts({ tables }: Context, id: string) {
  const records = await tables.findRecords({ partyId: id, kinds: ['sale', 'purchase'], limit: 100 });
  const lines = records.flatMap((record) => (record.voidedAt === null ? record.lines : []));
  return [...groupBy(lines, (line) => line.productId)]
    .flatMap(([productId, own]) => {
      const [last] = own;
      if (productId === null || !last) return [];
      const qty = sumOf(own, (line) => line.qty);
      return [{ productId, last, qty, times: own.length }];
    })
    .sort((a, b) => b.times - a.times || b.qty - a.qty)
    .slice(0, 5);
}
