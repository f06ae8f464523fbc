import { sumOf } from '../../rules/collections';
import { ALL_TIME } from '../../rules/days';
import { PARTY_SUMS, PRODUCT_SUMS } from '../../rules/tally';
import { PARTY_TYPES } from '../../types/records';
import { FIGURES } from '../../types/reports';
import type { Tables } from '../../types/storage';
import { openDues } from '../accounts';
import { Recount, type Sums } from './recount';
import { EVERY_ROW, everyParty, everyProduct, walkRecords } from '../walk';

/** Format 1 could hold a loss worth more than a number counts exactly. Such sums cannot be compared. */
const differ = (a = 0, b = 0) => a !== b && (Number.isSafeInteger(a) || Number.isSafeInteger(b));

function differences<Field extends string, Row extends Record<Field, number>>(
  subject: string,
  counted: Sums,
  rows: Row[],
  keyOf: (row: Row) => string | null,
  fields: readonly Field[],
): string[] {
  const stored = new Map(rows.map((row) => [keyOf(row) ?? '', row]));
  return [...new Set([...counted.keys(), ...stored.keys()])].flatMap((key) =>
    fields
      .filter((field) => differ(counted.get(key)?.[field], stored.get(key)?.[field]))
      .map((field) => `${subject} ${key}: wrong total of ${field}`),
  );
}

async function totalFaults(tables: Tables, { sums }: Recount): Promise<string[]> {
  const months = await tables.buckets(ALL_TIME, 'month');
  const days = await tables.buckets(ALL_TIME, 'day');
  const hours = await tables.buckets(ALL_TIME, 'hour');
  const sold = await tables.productFigures(ALL_TIME, 'revenue', EVERY_ROW);
  const customers = await tables.volumes(ALL_TIME, 'customer', EVERY_ROW);
  const suppliers = await tables.volumes(ALL_TIME, 'supplier', EVERY_ROW);
  return [
    ...differences('month', sums.month, months, (row) => row.label, FIGURES),
    ...differences('day', sums.day, days, (row) => row.label, FIGURES),
    ...differences('hour', sums.hour, hours, (row) => row.label, FIGURES),
    ...differences('product', sums.product, sold, (row) => row.productId, PRODUCT_SUMS),
    ...differences(
      'party',
      sums.party,
      [...customers.rows, ...suppliers.rows],
      (row) => row.partyId,
      PARTY_SUMS,
    ),
  ];
}

async function ledgerFaults(tables: Tables, recount: Recount): Promise<string[]> {
  const faults: string[] = [];
  const parties = await everyParty(tables);
  for (const party of parties) {
    const { id, balance, owedSince, dues } = party;
    if (JSON.stringify(dues) !== JSON.stringify(await openDues(tables, party)))
      faults.push(`party ${id}: wrong dues`);
    if (balance !== recount.parties.get(id)?.balance) faults.push(`party ${id}: wrong balance`);
    if (balance > 0 !== (owedSince !== null)) faults.push(`party ${id}: wrong age of debt`);
  }
  for (const type of PARTY_TYPES) {
    const [unsettled] = await tables.owedIn(type, 'age', [ALL_TIME]);
    const owed = sumOf(parties, (party) => (party.type === type ? Math.max(party.balance, 0) : 0));
    if (unsettled !== owed) faults.push(`${type}s: unsettled debts do not add up`);
  }
  return faults;
}

/** Holds what is stored against a finished recount. */
export async function faultsAgainst(tables: Tables, recount: Recount): Promise<string[]> {
  if (recount.faults.length > 0) return recount.faults;
  return [
    ...[...recount.unreversed].map((id) => `record ${id}: voided, but its goods did not move back`),
    ...(await everyProduct(tables))
      .filter(({ id, quantity }) => quantity !== recount.products.get(id)?.quantity)
      .map(({ id }) => `product ${id}: wrong quantity`),
    ...(await ledgerFaults(tables, recount)),
    ...(await totalFaults(tables, recount)),
  ];
}

/** Everything in the shop that breaks a rule that must always hold. A sound shop gives an empty list. */
export async function audit(tables: Tables): Promise<string[]> {
  const recount = new Recount();
  recount.addProducts(await everyProduct(tables));
  recount.addParties(await everyParty(tables));
  await walkRecords(tables, async (batch) => void (await recount.addRecords(tables, batch)));
  return faultsAgainst(tables, recount);
}
