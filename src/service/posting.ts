// The one way in which records reach the books, so that stock, costs, balances and totals move together.
import { balanceDelta } from '../rules/balance';
import { byId, distinct } from '../rules/collections';
import { kindOf } from '../rules/kinds';
import { linesByProduct, productIdsOf } from '../rules/records';
import { ensureValueFits, makesReal, meet } from '../rules/stock';
import { tallyOf } from '../rules/tally';
import type { Party } from '../types/parties';
import type { Product } from '../types/products';
import type { Line, ShopRecord } from '../types/records';
import type { Tables } from '../types/storage';
import { settleAccounts } from './accounts';
import { partiesOn, productsById } from './context';
import { reviseCosts, type Amendment } from './costs';

/** Moves each product's stock in `stock`, and gives the lines with what they took from it. */
function moveGoods(record: ShopRecord, stock: Map<string, Product>): Line[] {
  const lines = [...record.lines];
  for (const [id, own] of linesByProduct(lines)) {
    const product = stock.get(id);
    if (!product) continue;
    const met = meet(record, own, product);
    ensureValueFits(record, met.lines, product.name);
    const baseline = !product.counted && makesReal(record, met.stock.quantity);
    for (const line of met.lines) lines[line.position] = baseline ? { ...line, baseline } : line;
    stock.set(id, { ...product, ...met.stock, counted: product.counted || baseline });
  }
  return lines;
}

/** Moves the party's balance in `parties`, and gives what it was if it moved. */
function charge(record: ShopRecord, parties: Map<string, Party>, sign = 1) {
  const party = parties.get(record.partyId ?? '');
  const delta = sign * balanceDelta(record);
  if (!party || delta === 0) return null;
  parties.set(party.id, { ...party, balance: party.balance + delta });
  return party.balance;
}

interface Posting {
  /** Products that the caller has read already. */
  products?: Map<string, Product>;
  /** Saved records that change along with the new ones. */
  amended?: Amendment[];
}

/** Numbers, costs and saves new records. Returns them as saved. */
export async function post(
  tables: Tables,
  drafts: ShopRecord[],
  { products = new Map(), amended = [] }: Posting = {},
): Promise<ShopRecord[]> {
  const [before, after] = [amended.map((item) => item.before), amended.map((item) => item.after)];
  const named = distinct([...drafts, ...after].flatMap(productIdsOf));
  const unread = await productsById(
    tables,
    named.filter((id) => !products.has(id)),
  );
  const met = byId(named.flatMap((id) => products.get(id) ?? unread.get(id) ?? []));
  const stock = new Map(met);
  const parties = await partiesOn(tables, [...drafts, ...after]);
  let { seq, saleNumber } = await tables.lastNumbers();

  for (const record of before) charge(record, parties, -1);
  for (const record of after) charge(record, parties);
  const records = drafts.map((draft) => {
    const balance = charge(draft, parties);
    return {
      ...draft,
      seq: ++seq,
      place: Math.min(draft.place, seq),
      turn: Math.min(draft.turn, seq),
      number: kindOf(draft).sold > 0 ? ++saleNumber : null,
      balanceBefore: balance === null ? null : (draft.balanceBefore ?? balance),
      lines: moveGoods(draft, stock),
    } as ShopRecord;
  });

  await tables.amendRecords(after);
  await tables.insertRecords(records);
  await tables.addTally(tallyOf([...records, ...after], before));
  const revised = await reviseCosts(tables, { records, amended, met, stock });
  await tables.putStock([...byId([...stock.values(), ...revised]).values()]);
  await settleAccounts(tables, [...parties.values()]);
  return records;
}
