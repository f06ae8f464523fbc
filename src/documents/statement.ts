import type { Wording } from '@/lib/format';
import { inChunks } from '@/src/rules/collections';
import { ALL_TIME } from '@/src/rules/days';
import type { DayRange, Money, Party, ShopRecord } from '@/src/types/records';
import { a4Document, valueTable, type PrintRow } from './html';
import { dotted, lineName, methodName, recordTitle } from './recordWords';

/** A record with what it did to the balance, and the balance after it. */
export interface LedgerRow {
  record: ShopRecord;
  delta: Money;
  balance: Money;
}

interface Statement {
  party: Party;
  range: DayRange;
  broughtForward: Money;
  rows: LedgerRow[];
  closing: Money;
}

/** A printed row cannot be split between pages, so a long document continues on further rows. */
const ITEMS_PER_ROW = 8;

function printRows({ record, delta, balance }: LedgerRow, { t, format }: Wording): PrintRow[] {
  const { money } = format;
  const voided = record.voidedAt !== null;
  const items = record.lines.map(({ productId, name, qty, unit, total }) =>
    productId === null
      ? `${lineName({ name }, t)} ${money(total)}`
      : `${name} × ${format.qty(qty, unit)} = ${money(total)}`,
  );
  if (record.discount > 0) items.push(`${t('history.discount')} ${money(-record.discount)}`);
  const [first = [], ...rest] = inChunks(items, ITEMS_PER_ROW);
  const remark = voided
    ? `${money(Math.abs(record.total))}, ${t('history.voided')}`
    : t('ledger.statement.notOnAccount', { amount: money(record.total) });
  const title = dotted(recordTitle(record, t), methodName(record, t)) + (delta === 0 ? ` (${remark})` : '');
  const details = [title, record.note, first.join('; ')].filter(Boolean).join(' — ');
  const look = voided ? 'struck' : undefined;
  const amounts = [
    delta > 0 ? money(delta) : '',
    delta < 0 ? money(-delta) : '',
    voided ? '' : money(balance),
  ];
  return [
    { look, cells: [format.day(record.day), details, ...amounts] },
    ...rest.map((more): PrintRow => ({ look, cells: ['', more.join('; ')] })),
  ];
}

/** Worded for the customer or supplier who receives it. */
export function statementHtml(statement: Statement, shopName: string, wording: Wording): string {
  const { t, format } = wording;
  const { party, range, broughtForward, rows, closing } = statement;
  const { money, day, language } = format;
  // A statement of everything starts on the day of the first record.
  const firstDay = rows[0]?.record.day ?? range.to;
  const from = range.from === ALL_TIME.from ? firstDay : range.from;
  const balanceRow = (on: string, label: string, balance: Money): PrintRow => ({
    look: 'strong',
    cells: [day(on), label, '', '', money(balance)],
  });
  const verdict = t(`ledger.${party.type}.${closing < 0 ? 'closingCredit' : 'closingOwed'}`);
  return a4Document({
    title: t('ledger.statement.title'),
    subtitles: [shopName, dotted(party.name, party.phone), `${day(from)} – ${day(range.to)}`],
    language,
    sections: [
      {
        columns: [
          { label: t('ledger.statement.date'), share: 3 },
          { label: t('ledger.statement.details'), share: 9 },
          { label: t('ledger.statement.added'), share: 3, numeric: true },
          { label: t('ledger.statement.taken'), share: 3, numeric: true },
          { label: t('ledger.statement.balance'), share: 3, numeric: true },
        ],
        rows: [
          balanceRow(from, t('ledger.statement.broughtForward'), broughtForward),
          ...rows.flatMap((row) => printRows(row, wording)),
          balanceRow(range.to, t('ledger.statement.closing'), closing),
        ],
      },
      valueTable([{ look: 'strong', cells: [verdict, money(Math.abs(closing))] }]),
    ],
  });
}
