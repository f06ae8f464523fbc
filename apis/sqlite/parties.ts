import { ALL_TIME } from '@/src/rules/days';
import { nextDueOf } from '@/src/rules/dues';
import { ledgerSearchKey, partySearchKey, sortKey } from '@/src/rules/text';
import type { Debt, Party } from '@/src/types/parties';
import type { SqlDriver, SqlValue } from '@/src/types/platform';
import type { PartyQuery } from '@/src/types/queries';
import type { LedgerSide } from '@/src/types/reports';
import type { DebtRecord, PartyTables } from '@/src/types/storage';
import {
  LIST,
  allOf,
  firstRow,
  forRows,
  fromJson,
  keyOf,
  list,
  updating,
  upserting,
  type Clause,
  type Stored,
} from './sql';

const ACCOUNT = ['archived', 'balance', 'owedSince', 'dues', 'lastDay', 'lastAt'] as const;
const FIELDS = [
  'id',
  ...ACCOUNT,
  'type',
  'name',
  'phone',
  'note',
  'creditLimit',
  'wholesale',
  'termDays',
  'createdAt',
] as const;
const COLUMNS = [
  ...FIELDS,
  'nextDue',
  'search',
  'ledgerSearch',
  'sort_en',
  'sort_tr',
  'partySeal',
  'accountSeal',
] as const;

const accountRow = (party: Party) => ({ ...party, nextDue: nextDueOf(party) });

const partyRow = (party: Party) => ({
  ...accountRow(party),
  search: partySearchKey(party),
  ledgerSearch: ledgerSearchKey(party),
  sort_en: sortKey(party.name, 'en'),
  sort_tr: sortKey(party.name, 'tr'),
});

const writeParties = upserting('parties', COLUMNS);

const writeAccounts = updating('parties', ['id'], [...ACCOUNT, 'nextDue', 'accountSeal']);

const writeDebts = forRows(
  ['partyId', 'day', 'amount'],
  'INSERT INTO open_debts (party, day, amount) SELECT (SELECT key FROM parties WHERE id = partyId), day, amount FROM given',
);

/** What a debt's own records of a kind took off it. */
const takenOffBy = (kind: 'payment' | 'return') =>
  `(SELECT total(-balanceDelta) FROM records AS own WHERE own.parent = debts.seq AND +own.kind = '${kind}')`;

const DEBT_RECORDS = `SELECT day, due, instalments, balanceDelta AS amount, coalesce(place, seq) AS place,
    ${takenOffBy('payment')} AS paid, ${takenOffBy('return')} AS returned
  FROM records AS debts WHERE seq IN (
    SELECT * FROM (
      SELECT seq FROM records INDEXED BY records_due
      WHERE party = ${keyOf('parties')} AND lastDue IS NOT NULL AND balanceDelta > 0 ORDER BY lastDue DESC LIMIT ?
    ) UNION ALL SELECT * FROM (
      SELECT seq FROM records INDEXED BY records_party
      WHERE party = ${keyOf('parties')} AND balanceDelta > 0 AND lastDue IS NULL ORDER BY day DESC LIMIT ?
    )
  ) ORDER BY coalesce(lastDue, day) DESC LIMIT ?`;

export function partyTables(db: SqlDriver): PartyTables {
  async function select(sql: string, params: SqlValue[]): Promise<Party[]> {
    return (await db.all<Stored<Party>>(sql, params)).map((row) => ({
      ...row,
      dues: fromJson(row.dues),
      wholesale: row.wholesale === 1,
      archived: row.archived === 1,
    }));
  }

  function findParties(query: PartyQuery) {
    const {
      type,
      archived,
      owingFrom,
      dueIn,
      inCredit,
      named,
      words = [],
      sort,
      language,
      limit,
      offset,
    } = query;
    const order = {
      amount: 'balance DESC, key',
      oldest: 'owedSince IS NULL, owedSince, key',
      recent: 'lastDay DESC, lastAt DESC, key',
      name: `sort_${language}, key`,
      due: 'nextDue, key',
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
      dueIn && [
        'nextDue <= ? AND EXISTS (SELECT 1 FROM due_parts WHERE party = key AND day BETWEEN ? AND ?)',
        dueIn.to,
        dueIn.from,
        dueIn.to,
      ],
      inCredit && ['balance < 0'],
      named !== undefined && ['sort_en = ?', sortKey(named, 'en')],
      ...words.map((word): Clause => ['instr(ledgerSearch, ?)', word]),
    );
    return select(
      `SELECT ${FIELDS.join()} FROM parties WHERE ${where.sql} ORDER BY ${order} LIMIT ? OFFSET ?`,
      [...where.params, limit, offset],
    );
  }

  const dropDebts = (ids: string[]) =>
    db.run(`DELETE FROM open_debts WHERE party IN (SELECT key FROM parties WHERE id IN ${LIST})`, [
      list(ids),
    ]);

  return {
    getParties: (ids) => select(`SELECT ${FIELDS.join()} FROM parties WHERE id IN ${LIST}`, [list(ids)]),
    findParties,
    putParties: (parties) => writeParties(db, parties.map(partyRow)),
    putAccounts: (parties) => writeAccounts(db, parties.map(accountRow)),
    async putOpenDebts(debts) {
      await dropDebts([...debts.keys()]);
      await writeDebts(
        db,
        [...debts].flatMap(([partyId, open]) => open.map((debt) => ({ ...debt, partyId }))),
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
    debtRecords: (partyId, limit) =>
      db.all<DebtRecord>(DEBT_RECORDS, [partyId, limit, partyId, limit, limit]),
    async partyActivity(ids) {
      const rows = await db.all<Pick<Party, 'id' | 'lastDay' | 'lastAt'> & { hasDueDates: number }>(
        `SELECT parties.id, day AS lastDay, latest.createdAt AS lastAt, EXISTS (
          SELECT 1 FROM records INDEXED BY records_due WHERE party = key AND lastDue IS NOT NULL AND balanceDelta > 0
        ) AS hasDueDates
        FROM parties LEFT JOIN records AS latest ON latest.seq = (
          SELECT seq FROM records WHERE party = key AND voidedAt IS NULL ORDER BY day DESC, seq DESC LIMIT 1
        ) WHERE parties.id IN ${LIST}`,
        [list(ids)],
      );
      return rows.map((row) => ({ ...row, hasDueDates: row.hasDueDates === 1 }));
    },
    alignOpenings: (ids) =>
      db.run(
        `UPDATE records SET day = earliest.day FROM (
          SELECT key, (SELECT min(day) FROM records WHERE party = key) AS day FROM parties WHERE id IN ${LIST}
        ) AS earliest WHERE seq = (
          SELECT seq FROM records AS opening INDEXED BY records_opening
          WHERE opening.kind = 'opening' AND opening.party = earliest.key AND opening.day > earliest.day
        )`,
        [list(ids)],
      ),
    async balanceChangeAfter(partyId, day) {
      const sql = `SELECT total(balanceDelta) AS change FROM records WHERE party = ${keyOf('parties')} AND day > ?`;
      return (await firstRow<{ change: number }>(db, sql, [partyId, day])).change;
    },
    ledgerSide: (type) =>
      firstRow<LedgerSide>(
        db,
        `SELECT total(balance) FILTER (WHERE balance > 0) AS owed, count(*) AS count, count(nextDue) AS dueCount,
          total(-balance) FILTER (WHERE balance < 0) AS inCredit, count(*) FILTER (WHERE archived) AS archived
        FROM parties WHERE +type = ?`,
        [type],
      ),
    async owedIn(type, by, ranges) {
      const rows = await db.all<{ owed: number }>(
        `WITH ranges AS MATERIALIZED (SELECT key AS place, value ->> 'from' AS first, value ->> 'to' AS last FROM json_each(?))
        SELECT (
          SELECT total(amount) FROM parties CROSS JOIN ${by === 'age' ? 'open_debts' : 'due_parts'} ON party = key
          WHERE type = ? AND balance > 0 AND day BETWEEN first AND last
        ) AS owed FROM ranges ORDER BY place`,
        [JSON.stringify(ranges), type],
      );
      return rows.map((row) => row.owed);
    },
  };
}
