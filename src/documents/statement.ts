import type { Wording } from '@/lib/format';
import { overdueOf } from '@/src/rules/dues';
import type { Day, DayRange, Money, Party, Settings, ShopRecord } from '@/src/types/records';
import { a4Document, valueTable, type PrintRow, type Section } from './html';
import { dueMark, ledgerTitle, namedLines, termsText } from './ledgerWords';
import { detailsNote } from './receipt';
import { dotted, lineDetail, lineName } from './recordWords';

/** A record with what it did to the balance, and the balance after it. */
export interface LedgerRow {
  record: ShopRecord;
  delta: Money;
  balance: Money;
}

interface Statement {
  party: Party;
  today: Day;
  range: DayRange;
  broughtForward: Money;
  rows: LedgerRow[];
  closing: Money;
}

interface Choices extends Pick<Settings, 'shopName' | 'shopDetails'> {
  /** The owner's notes are private unless this is chosen. */
  withNotes?: boolean;
}

const UNDER_DATE = { label: '', share: 3 };
const REMARK_COLUMNS = [UNDER_DATE, { label: '', share: 19 }];
const GOODS_COLUMNS = [
  UNDER_DATE,
  { label: '', share: 7.5 },
  { label: '', share: 7.5, numeric: true },
  { label: '', share: 4 },
];

/** A line for each of the goods, then the terms and the note. */
function detailRows(record: ShopRecord, { withNotes }: Choices, wording: Wording): PrintRow[] {
  const { t, format } = wording;
  const goods = namedLines(record).map((line) => [
    lineName(line, t),
    [lineDetail(line, format), format.money(line.total)].filter(Boolean).join(' = '),
  ]);
  if (record.discount > 0) goods.push([t('history.discount'), format.money(-record.discount)]);
  const remarks = [termsText(record, wording), (withNotes && record.note) || ''].filter(Boolean);
  return [
    ...goods.map((cells): PrintRow => ({ look: 'detail', columns: GOODS_COLUMNS, cells: ['', ...cells] })),
    ...remarks.map((remark): PrintRow => ({ look: 'detail', columns: REMARK_COLUMNS, cells: ['', remark] })),
  ];
}

function printRows({ record, delta, balance }: LedgerRow, choices: Choices, wording: Wording): PrintRow[] {
  const { t, format } = wording;
  const { money } = format;
  const [day, title, total] = [format.day(record.day), ledgerTitle(record, t), money(Math.abs(record.total))];
  if (record.voidedAt !== null)
    return [{ look: 'struck', cells: [day, `${title} (${total}, ${t('history.voided')})`] }];
  const details = delta === 0 ? `${title} (${t('ledger.statement.notOnAccount', { amount: total })})` : title;
  return [
    { cells: [day, details, delta > 0 ? total : '', delta < 0 ? total : '', money(balance)] },
    ...detailRows(record, choices, wording),
  ];
}

/** What is owed. Due dates are known only as they stand today, whatever the statement's range. */
function totals({ party, today, range, closing }: Statement, { t, format }: Wording): Section {
  const verdict = (balance: Money, on: Day) => [
    dotted(t(`ledger.${party.type}.${balance < 0 ? 'closingCredit' : 'closingOwed'}`), format.day(on)),
    format.money(Math.abs(balance)),
  ];
  const overdue = overdueOf(party, today);
  const rows: PrintRow[] = [{ look: 'strong', cells: verdict(closing, range.to) }];
  if (range.to < today && party.dues.length > 0) rows.push({ cells: verdict(party.balance, today) });
  if (overdue > 0)
    rows.push({ look: 'strong', cells: [t('ledger.statement.overdue'), format.money(overdue)] });
  return valueTable(rows);
}

function schedule({ party, today }: Statement, wording: Wording): Section {
  const { t, format } = wording;
  return {
    heading: t('ledger.statement.schedule', { day: format.day(today) }),
    columns: [
      { label: t('ledger.due.date'), share: 3 },
      { label: '', share: 13 },
      { label: t('ledger.statement.left'), share: 6, numeric: true },
    ],
    rows: party.dues.map(({ day, amount }) => ({
      cells: [format.day(day), day <= today ? dueMark(day, today, wording).label : '', format.money(amount)],
    })),
  };
}

/** Worded for the customer or supplier who receives it. What is owed comes first, so it never stands alone at the end. */
export function statementHtml(statement: Statement, choices: Choices, wording: Wording): string {
  const { t, format } = wording;
  const { party, range, broughtForward, rows, closing } = statement;
  const { money, day, language } = format;
  const balanceRow = (on: Day, label: string, balance: Money): PrintRow => ({
    look: 'strong',
    cells: [day(on), label, '', '', money(balance)],
  });
  return a4Document({
    title: t('ledger.statement.title'),
    subtitles: [choices.shopName, dotted(party.name, party.phone), `${day(range.from)} – ${day(range.to)}`],
    language,
    sections: [
      ...detailsNote(choices),
      totals(statement, wording),
      {
        heading: t('ledger.statement.movements'),
        columns: [
          { label: t('ledger.statement.date'), share: 3 },
          { label: t('ledger.statement.details'), share: 7.5 },
          { label: t('ledger.statement.added'), share: 3.75, numeric: true },
          { label: t('ledger.statement.taken'), share: 3.75, numeric: true },
          { label: t('ledger.statement.balance'), share: 4, numeric: true },
        ],
        rows: [
          balanceRow(range.from, t('ledger.statement.broughtForward'), broughtForward),
          ...rows.flatMap((row) => printRows(row, choices, wording)),
          balanceRow(range.to, t('ledger.statement.closing'), closing),
        ],
      },
      schedule(statement, wording),
    ],
  });
}
