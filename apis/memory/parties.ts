import { balanceDelta } from '@/src/rules/balance';
import { groupBy, sumOf } from '@/src/rules/collections';
import { inRange } from '@/src/rules/days';
import { dueIn, lastDueOf, nextDueOf } from '@/src/rules/dues';
import { standing } from '@/src/rules/records';
import { fold, ledgerSearchKey, sortKey } from '@/src/rules/text';
import type { Party } from '@/src/types/parties';
import type { DayRange, PartyType } from '@/src/types/records';
import type { PartyTables } from '@/src/types/storage';
import { falling, holds, patch, pick, rising, slice, sorted, type MemoryShop, type Order } from './shop';

export function partyTables(shop: MemoryShop): PartyTables {
  const recordsOf = (partyId: string) =>
    [...shop.records.values()].filter((record) => record.partyId === partyId);
  const ofType = (type: PartyType) => [...shop.parties.values()].filter((party) => party.type === type);
  const owedFrom = (party: Party, range: DayRange) =>
    sumOf(shop.openDebts.get(party.id) ?? [], (debt) => (inRange(debt.day, range) ? debt.amount : 0));

  return {
    getParties: async (ids) => pick(shop.parties, ids),
    async findParties(query) {
      const { type, archived, owingFrom } = query;
      const found = [...shop.parties.values()].filter(
        (party) =>
          (!type || party.type === type) &&
          (archived === undefined || party.archived === archived) &&
          (!owingFrom || owedFrom(party, owingFrom) > 0) &&
          (!query.dueIn || dueIn(party, query.dueIn) > 0) &&
          (!query.inCredit || party.balance < 0) &&
          (query.named === undefined || fold(party.name) === fold(query.named)) &&
          holds(ledgerSearchKey(party), query.words),
      );
      const orders: Record<typeof query.sort, Order<Party>[]> = {
        amount: [falling((party) => party.balance)],
        oldest: [rising((party) => party.owedSince ?? 'never')],
        recent: [falling((party) => party.lastDay ?? ''), falling((party) => party.lastAt ?? '')],
        name: [rising((party) => sortKey(party.name, query.language))],
        due: [rising((party) => nextDueOf(party) ?? '')],
        entry: [],
      };
      return slice(sorted(found, ...orders[query.sort]), query);
    },
    putParties: async (parties) => parties.forEach((party) => shop.parties.set(party.id, party)),
    putAccounts: async (parties) =>
      parties.forEach(({ id, archived, balance, owedSince, dues, lastDay, lastAt }) =>
        patch(shop.parties, id, () => ({ archived, balance, owedSince, dues, lastDay, lastAt })),
      ),
    putOpenDebts: async (debts) => debts.forEach((open, id) => shop.openDebts.set(id, open)),
    async deleteParty(id) {
      shop.parties.delete(id);
      shop.openDebts.delete(id);
    },
    async chargesByDay(partyId, before, limit) {
      const charges = recordsOf(partyId).filter(
        (record) => balanceDelta(record) > 0 && (before === null || record.day < before),
      );
      const days = [...groupBy(charges, (record) => record.day)].map(([day, records]) => ({
        day,
        amount: sumOf(records, balanceDelta),
      }));
      return sorted(
        days,
        falling((debt) => debt.day),
      ).slice(0, limit);
    },
    async debtRecords(partyId, limit) {
      const records = recordsOf(partyId);
      const debts = records
        .filter((record) => balanceDelta(record) > 0)
        .map((record) => {
          const { id, day, due, instalments, place } = record;
          const takenOff = (kind: 'payment' | 'return') =>
            sumOf(standing(records, kind), (own) => (own.parentId === id ? 0 - balanceDelta(own) : 0));
          return {
            day,
            due,
            instalments,
            place,
            amount: balanceDelta(record),
            paid: takenOff('payment'),
            returned: takenOff('return'),
          };
        });
      return sorted(
        debts,
        falling((debt) => lastDueOf(debt) ?? debt.day),
      ).slice(0, limit);
    },
    partyActivity: async (ids) =>
      ids.map((id) => {
        const records = recordsOf(id).filter((record) => record.voidedAt === null);
        const latest = sorted(
          records,
          rising((record) => record.day),
        ).at(-1);
        const hasDueDates = records.some((record) => record.due !== null);
        return { id, lastDay: latest?.day ?? null, lastAt: latest?.createdAt ?? null, hasDueDates };
      }),
    async alignOpenings(ids) {
      for (const records of ids.map(recordsOf)) {
        const [day] = records.map((record) => record.day).sort();
        for (const { id } of standing(records, 'opening')) patch(shop.records, id, () => ({ day }));
      }
    },
    balanceChangeAfter: async (partyId, day) =>
      sumOf(recordsOf(partyId), (record) => (record.day > day ? balanceDelta(record) : 0)),
    async ledgerSide(type) {
      const parties = ofType(type);
      return {
        owed: sumOf(parties, (party) => Math.max(party.balance, 0)),
        inCredit: sumOf(parties, (party) => Math.max(-party.balance, 0)),
        count: parties.length,
        archived: parties.filter((party) => party.archived).length,
        dueCount: parties.filter((party) => party.dues.length > 0).length,
      };
    },
    owedIn: async (type, by, ranges) =>
      ranges.map((range) => sumOf(ofType(type), (party) => (by === 'age' ? owedFrom : dueIn)(party, range))),
  };
}
