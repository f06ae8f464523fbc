// What each row does to the ledger.
import type { Party } from '../../types/parties';
import type { Day } from '../../types/records';
import { PLAIN_PARTY } from '../blanks';
import { checked, ensure } from '../refusal';
import * as schemas from '../schemas';
import { phoneKey } from '../text';
import type { PartyRow } from './partyRows';
import { changesOf, keptOf, type PlannedParty, type PlannedRow } from './plan';

interface Ledger {
  /** By id: whether a party has records beside its opening balance. */
  locked: Map<string, boolean>;
  today: Day;
  newId(): string;
}

/** A debt keeps its age unless the row gives another. */
function debtOf(row: PartyRow, old?: Party) {
  const balance = row.balance ?? old?.balance ?? 0;
  return { balance, owedSince: balance > 0 ? (row.since ?? old?.owedSince ?? null) : null };
}

export function restatesDebt(row: PartyRow, old: Party): boolean {
  const { balance, owedSince } = debtOf(row, old);
  return balance !== old.balance || owedSince !== old.owedSince;
}

export function plannedParty(
  row: PartyRow,
  old: Party | undefined,
  ledger: Ledger,
): PlannedRow<PlannedParty> {
  const { line, name, type } = row;
  const locked = old && ledger.locked.get(old.id);
  const { balance, owedSince } = locked ? old : debtOf(row, old);
  ensure(owedSince === old?.owedSince || (owedSince ?? '') <= ledger.today, 'futureDay', row.since);
  // The same number, written another way, keeps its saved spelling.
  const phone = phoneKey(old?.phone ?? '') ? old?.phone : (row.phone ?? old?.phone ?? null);
  const details = { ...(old ?? { ...PLAIN_PARTY, id: ledger.newId() }), ...row.details, name, type, phone };
  const after = {
    ...checked(schemas.partyDetails, details),
    balance: checked(schemas.signedTotal, balance),
    owedSince,
  };
  return {
    line,
    before: old ?? null,
    after,
    changed: old ? changesOf<PlannedParty>(old, after) : [],
    kept: keptOf({ balance: (row.balance ?? balance) !== balance }),
  };
}
