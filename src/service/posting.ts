// The one way in which records reach the books, so that stock, balances and totals move together.
import { balanceDelta, unsettled, withRecord } from '../rules/balance';
import { byId, distinct, sumOf } from '../rules/collections';
import { linesByProduct } from '../rules/records';
import { costedLine, stockAfter } from '../rules/stock';
import { tallyOf } from '../rules/tally';
import type { Debt, Party, Product, ShopRecord } from '../types/records';
import type { Tables } from '../types/storage';
import { productsById } from './context';

async function openDebts(tables: Tables, { id, balance }: Party): Promise<Debt[]> {
  let charges: Debt[] = [];
  for (let limit = 16; sumOf(charges, (charge) => charge.amount) < balance; limit *= 4) {
    const older = await tables.chargesByDay(id, charges.at(-1)?.day ?? null, limit);
    if (older.length === 0) break;
    charges = charges.concat(older);
  }
  return unsettled(balance, charges);
}

/** Saves the parties' standings with their unsettled debts worked out afresh. A balance ends being archived. */
export async function settleDebts(tables: Tables, parties: Party[]): Promise<void> {
  const debts = new Map<string, Debt[]>();
  for (const party of parties) debts.set(party.id, await openDebts(tables, party));
  await tables.putOpenDebts(debts);
  await tables.putStandings(
    parties.map((party) => ({
      ...party,
      owedSince: debts.get(party.id)?.at(-1)?.day ?? null,
      archived: party.archived && party.balance === 0,
    })),
  );
}

async function postToParties(tables: Tables, added: ShopRecord[], voided: ShopRecord[]) {
  const records = [...added, ...voided];
  const ids = distinct(records.map((record) => record.partyId));
  if (ids.length === 0) return;
  const parties = byId(await tables.getParties(ids));
  const change = ({ partyId }: ShopRecord, next: (party: Party) => Party) => {
    const party = parties.get(partyId ?? '');
    if (party) parties.set(party.id, next(party));
  };
  for (const record of added) change(record, (party) => withRecord(party, record));
  for (const record of voided)
    change(record, (party) => ({ ...party, balance: party.balance - balanceDelta(record) }));
  if (records.some((record) => balanceDelta(record) !== 0)) await settleDebts(tables, [...parties.values()]);
  else await tables.putStandings([...parties.values()]);
}

interface Posting {
  /** The records' products, if the caller has read them already. */
  products?: Map<string, Product>;
  /** Records that were just marked as voided, as they were before. */
  voided?: ShopRecord[];
}

/** Numbers, costs and saves new records. Returns them as saved. */
export async function post(
  tables: Tables,
  drafts: ShopRecord[],
  posting: Posting = {},
): Promise<ShopRecord[]> {
  const { voided = [] } = posting;
  const products =
    posting.products ??
    (await productsById(
      tables,
      drafts.flatMap((draft) => draft.lines.map((line) => line.productId)),
    ));
  const moved = new Map<string, Product>();
  const current = (id: string | null) => moved.get(id ?? '') ?? products.get(id ?? '');
  let { seq, saleNumber } = await tables.lastNumbers();

  const records = drafts.map((draft) => {
    const lines = draft.lines.map((line) => {
      const product = current(line.productId);
      return product ? costedLine(draft, line, product) : line;
    });
    for (const [id, own] of linesByProduct(lines)) {
      const product = current(id);
      if (product) moved.set(id, { ...product, ...stockAfter(draft, own, product) });
    }
    return { ...draft, lines, seq: ++seq, number: draft.kind === 'sale' ? ++saleNumber : null };
  });

  await tables.insertRecords(records);
  await tables.putStock([...moved.values()]);
  await tables.addTally(tallyOf(records, voided));
  await postToParties(tables, records, voided);
  return records;
}
