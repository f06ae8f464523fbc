import type { Wording } from '@/lib/format';
import { overdueOf } from '@/src/rules/dues';
import { isKind } from '@/src/rules/records';
import type { Party } from '@/src/types/parties';
import type { Day, DayRange, Money, ShopRecord } from '@/src/types/records';
import type { Settings } from '@/src/types/settings';
import { a4Document, textWidth, valueTable, type Column, type PrintRow, type Section } from './html';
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

const [WHOLE_WIDTH, DATE_WIDTH, LEAST_AMOUNT_WIDTH, INDENT] = [480, 62, 52, 6];
const NAME_PART = 0.42;

/**
 * The columns of amounts are as wide as the largest needs. The goods stay inside the details' column, where their
 * sums cannot be read as payments.
 */
function columnsOf({ rows, broughtForward }: Statement, { t, format }: Wording) {
  const amounts = [broughtForward, ...rows.flatMap((row) => [row.delta, row.balance])];
  const widest = textWidth(format.money(-Math.max(...amounts.map(Math.abs))));
  const amount = Math.max(Math.ceil(widest), LEAST_AMOUNT_WIDTH);
  const details = WHOLE_WIDTH - DATE_WIDTH - 3 * amount;
  const underDetails = (forName: number): Column[] => [
    { label: '', share: DATE_WIDTH + INDENT },
    { label: '', share: forName - INDENT },
    { label: '', share: details - forName, numeric: true },
    ...Array<Column>(3).fill({ label: '', share: amount }),
  ];
  return {
    records: [
      { label: t('ledger.statement.date'), share: DATE_WIDTH },
      { label: t('ledger.statement.details'), share: details },
      { label: t('ledger.statement.added'), share: amount, numeric: true },
      { label: t('ledger.statement.taken'), share: amount, numeric: true },
      { label: t('ledger.statement.balance'), share: amount, numeric: true },
    ],
    goods: underDetails(Math.round(details * NAME_PART)),
    remarks: underDetails(details),
  };
}

type Layout = ReturnType<typeof columnsOf> & Choices;

/** Goods come back at what was paid after any discount, so a return leaves their price out. */
function goodsCells(record: ShopRecord, { t, format }: Wording): string[][] {
  const goods = namedLines(record).map((line) => {
    const cameBack = isKind(record, 'return') && line.productId !== null;
    const detail = cameBack ? format.packs(line.qty, line.packSize, line.unit) : lineDetail(line, format);
    return [lineName(line, t), [detail, format.money(line.total)].filter(Boolean).join(' = ')];
  });
  return record.discount > 0 ? [...goods, [t('history.discount'), format.money(-record.discount)]] : goods;
}

/** The record, a line for each of its goods, then its terms and its note. */
function printRows({ record, delta, balance }: LedgerRow, layout: Layout, wording: Wording): PrintRow[] {
  const { t, format } = wording;
  const { money } = format;
  const [day, title, total] = [format.day(record.day), ledgerTitle(record, t), money(Math.abs(record.total))];
  if (record.voidedAt !== null)
    return [{ look: 'struck', cells: [day, `${title} (${total}, ${t('history.voided')})`] }];
  const details = delta === 0 ? `${title} (${t('ledger.statement.notOnAccount', { amount: total })})` : title;
  const continues = { cells: [day, t('ledger.statement.continued', { title })] };
  const under = (columns: Column[], cells: string[], follows: boolean): PrintRow => ({
    look: 'detail',
    cells: ['', ...cells],
    columns,
    follows,
    continues,
  });
  const remarks = [termsText(record, wording), (layout.withNotes && record.note) || ''].filter(Boolean);
  return [
    { cells: [day, details, delta > 0 ? total : '', delta < 0 ? total : '', money(balance)] },
    ...goodsCells(record, wording).map((cells, index) => under(layout.goods, cells, index === 0)),
    ...remarks.map((remark) => under(layout.remarks, [dotted(...remark.split('\n'))], true)),
  ];
}

/** What is owed. Due dates are known only as they stand today, whatever the statement's range. */
function totals({ party, today, range, closing }: Statement, { t, format }: Wording): Section {
  const verdict = (balance: Money, on: Day) => ({
    label: dotted(t(`ledger.${party.type}.${balance < 0 ? 'closingCredit' : 'closingOwed'}`), format.day(on)),
    value: format.money(Math.abs(balance)),
  });
  const overdue = overdueOf(party, today);
  return valueTable([
    { ...verdict(closing, range.to), strong: true },
    ...(range.to < today && party.dues.length > 0 ? [verdict(party.balance, today)] : []),
    ...(overdue > 0
      ? [{ label: t('ledger.statement.overdue'), value: format.money(overdue), strong: true }]
      : []),
  ]);
}

/** A year's instalments are not split between pages. */
const DUES_KEPT_TOGETHER = 12;

function schedule({ party, today }: Statement, wording: Wording): Section {
  const { t, format } = wording;
  return {
    heading: t('ledger.statement.schedule', { day: format.day(today) }),
    columns: [
      { label: t('ledger.due.date'), share: 3 },
      { label: '', share: 13 },
      { label: t('ledger.statement.left'), share: 6, numeric: true },
    ],
    rows: party.dues.map(({ day, amount }, index) => ({
      follows: index > Math.max(party.dues.length - DUES_KEPT_TOGETHER, 0),
      cells: [format.day(day), day <= today ? dueMark(day, today, wording).label : '', format.money(amount)],
    })),
  };
}

/** Worded for the customer or supplier who receives it. What is owed comes first. */
export function statementHtml(statement: Statement, choices: Choices, wording: Wording): string {
  const { t, format } = wording;
  const { party, range, broughtForward, rows, closing } = statement;
  const { money, day, language } = format;
  const layout = { ...choices, ...columnsOf(statement, wording) };
  const balanceRow = (on: Day, label: string, balance: Money): PrintRow => ({
    look: 'strong',
    cells: [day(on), label, '', '', money(balance)],
  });
  const opensItself = rows[0]?.record.kind === 'opening';
  return a4Document({
    title: t('ledger.statement.title'),
    subtitles: [choices.shopName, dotted(party.name, party.phone), `${day(range.from)} – ${day(range.to)}`],
    language,
    sections: [
      ...detailsNote(choices),
      totals(statement, wording),
      {
        heading: t('ledger.statement.movements'),
        columns: layout.records,
        rows: [
          ...(opensItself
            ? []
            : [balanceRow(range.from, t('ledger.statement.broughtForward'), broughtForward)]),
          ...rows.flatMap((row) => printRows(row, layout, wording)),
          { ...balanceRow(range.to, t('ledger.statement.closing'), closing), follows: true },
        ],
      },
      schedule(statement, wording),
    ],
  });
}
