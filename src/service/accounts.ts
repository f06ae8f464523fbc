// What follows from a party's records beside the balance: how old its debts are, and what falls due.
import { unsettled } from '../rules/balance';
import { byId, idsOf, sumOf } from '../rules/collections';
import { unsettledDues } from '../rules/dues';
import type { Debt, Party } from '../types/parties';
import type { Tables } from '../types/storage';

/** Only the latest debts are unsettled, so they are read in growing batches until they cover the balance. */
const [FIRST_BATCH, GROWTH] = [16, 4];

async function openDebts(tables: Tables, { id, balance }: Party): Promise<Debt[]> {
  let charges: Debt[] = [];
  for (let limit = FIRST_BATCH; sumOf(charges, (charge) => charge.amount) < balance; limit *= GROWTH) {
    const older = await tables.chargesByDay(id, charges.at(-1)?.day ?? null, limit);
    if (older.length === 0) break;
    charges = charges.concat(older);
  }
  return unsettled(balance, charges);
}

export async function openDues(tables: Tables, { id, balance }: Party): Promise<Debt[]> {
  if (balance <= 0) return [];
  for (let limit = FIRST_BATCH; ; limit *= GROWTH) {
    const debts = await tables.debtRecords(id, limit);
    const dues = unsettledDues(balance, debts, debts.length < limit);
    if (dues) return dues;
  }
}

/** Saves these balances, and works the rest of each account out afresh. A balance ends being archived. */
export async function settleAccounts(tables: Tables, parties: Party[]): Promise<void> {
  if (parties.length === 0) return;
  const ids = idsOf(parties);
  await tables.alignOpenings(ids);
  const activity = byId(await tables.partyActivity(ids));
  const debts = new Map<string, Debt[]>();
  const settled: Party[] = [];
  for (const party of parties) {
    const { lastDay = null, lastAt = null, hasDueDates } = activity.get(party.id) ?? {};
    const open = await openDebts(tables, party);
    debts.set(party.id, open);
    settled.push({
      ...party,
      lastDay,
      lastAt,
      owedSince: open.at(-1)?.day ?? null,
      dues: hasDueDates ? await openDues(tables, party) : [],
      archived: party.archived && party.balance === 0,
    });
  }
  await tables.putOpenDebts(debts);
  await tables.putAccounts(settled);
}
