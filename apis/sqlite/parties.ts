import { ALL_TIME } from '@/src/rules/days';
import { partySearchKey } from '@/src/rules/text';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { Debt, Party } from '@/src/types/records';
import type { LedgerSide } from '@/src/types/reports';
import type { PartyQuery, PartyTables } from '@/src/types/storage';
import {
  LIST,
  SORT_COLUMNS,
  allOf,
  firstRow,
  holdsWords,
  keyOf,
  list,
  marks,
  replacing,
  rowWriter,
  sortKeysOf,
  valuesOf,
  type Stored,
} from './sql';

const STANDING = ['id', 'archived', 'balance', 'owedSince', 'lastDay', 'lastAt'] as const;
const FIELDS = [...STANDING, 'type', 'name', 'phone', 'note', 'creditLimit', 'createdAt'] as const;
const COLUMNS = [...FIELDS, 'search', ...SORT_COLUMNS];

const writeParties = rowWriter(
  `INSERT INTO parties (${COLUMNS.join()})`,
  marks(COLUMNS.length),
  `ON CONFLICT (id) DO UPDATE SET ${replacing(COLUMNS.slice(1))}`,
);

const writeStandings = rowWriter(
  `UPDATE parties SET archived = column2, balance = column3, owedSince = column4, lastDay = column5,
    lastAt = column6 FROM (`,
  marks(STANDING.length),
  ') WHERE id = column1',
);

const writeDebts = rowWriter('INSERT INTO open_debts', `${keyOf('parties')}, ?, ?`);

export function partyTables(db: SqlDriver): PartyTables {
  async function select(rest: string, params: SqlValue[]): Promise<Party[]> {
    const rows = await db.all<Stored<Party>>(`SELECT ${FIELDS.join()} FROM parties ${rest}`, params);
    return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
  }

  function findParties({ type, archived, owingFrom, words, sort, language, limit, offset }: PartyQuery) {
    const order = {
      amount: 'balance DESC, key',
      oldest: 'owedSince IS NULL, owedSince, key',
      recent: 'lastDay DESC, lastAt DESC, key',
      name: `sort_${language}, key`,
      entry: 'key',
    }[sort];
    const where = allOf(
      type && ['type = ?', type],
      archived !== undefined && ['archived = ?', Number(archived)],
      owingFrom && [
        'EXISTS (SELECT 1 FROM open_debts WHERE party = key AND day BETWEEN ? AND ?)',
        owingFrom.from,
        owingFrom.to,
      ],
      ...holdsWords(words),
    );
    return select(`WHERE ${where.sql} ORDER BY ${order} LIMIT ? OFFSET ?`, [...where.params, limit, offset]);
  }

  const dropDebts = (ids: string[]) =>
    db.run(`DELETE FROM open_debts WHERE party IN (SELECT key FROM parties WHERE id IN ${LIST})`, [
      list(ids),
    ]);

  return {
    getParties: (ids) => select(`WHERE id IN ${LIST}`, [list(ids)]),
    findParties,
    putParties: (parties) =>
      writeParties(
        db,
        parties.map((party) => [
          ...valuesOf(party, FIELDS),
          partySearchKey(party),
          ...sortKeysOf(party.name),
        ]),
      ),
    putStandings: (parties) =>
      writeStandings(
        db,
        parties.map((party) => valuesOf(party, STANDING)),
      ),
    async putOpenDebts(debts) {
      await dropDebts([...debts.keys()]);
      await writeDebts(
        db,
        [...debts].flatMap(([id, open]) => open.map(({ day, amount }) => [id, day, amount])),
      );
    },
    async deleteParty(id) {
      await dropDebts([id]);
      await db.run('DELETE FROM parties WHERE id = ?', [id]);
    },
    chargesByDay: (partyId, before, limit) =>
      db.all<Debt>(
        `SELECT day, sum(balanceDelta) AS amount FROM records
        WHERE party = ${keyOf('parties')} AND day < ? AND balanceDelta > 0
        GROUP BY day ORDER BY day DESC LIMIT ?`,
        [partyId, before ?? ALL_TIME.to, limit],
      ),
    async balanceChangeAfter(partyId, day) {
      const sql = `SELECT total(balanceDelta) AS change FROM records WHERE party = ${keyOf('parties')} AND day > ?`;
      return (await firstRow<{ change: number }>(db, sql, [partyId, day])).change;
    },
    async ledgerSide(type, bands) {
      const sums = await firstRow<Omit<LedgerSide, 'bands'>>(
        db,
        `SELECT total(balance) FILTER (WHERE balance > 0) AS owed, count(*) AS count,
          total(-balance) FILTER (WHERE balance < 0) AS inCredit, count(*) FILTER (WHERE archived) AS archived
        FROM parties WHERE +type = ?`,
        [type],
      );
      const columns = bands.map(
        (_, index) => `total(amount) FILTER (WHERE day BETWEEN ? AND ?) AS band${index}`,
      );
      const owed = await firstRow<Record<string, number>>(
        db,
        `SELECT ${columns.join()} FROM parties CROSS JOIN open_debts ON party = key WHERE type = ? AND balance > 0`,
        [...bands.flatMap(({ from, to }) => [from, to]), type],
      );
      return { ...sums, bands: bands.map((_, index) => owed[`band${index}`] ?? 0) };
    },
  };
}
