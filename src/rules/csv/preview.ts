// What an import would save, and the rows that it would leave out.
import type { Problem } from '../../types/problems';
import { PARTY_TYPES, type PartyType } from '../../types/records';
import { distinct, groupBy, sumOf } from '../collections';
import type { Mark } from '../numbers';
import { Refusal, attempt, ensure } from '../refusal';
import { fold } from '../text';
import { currencyIn, figureOf, mayBeThousands, settleMark } from './amounts';
import type { Cells } from './cells';
import type { Columns } from './header';
import { partyRow, productRow, type PartyRow, type ProductRow } from './rows';
import type { Sheet, SheetRow } from './sheet';
import { OWED_SINCE, bare, isFooter, isTotal, spellings, type CsvField } from './words';

/** The owner's answers, which overrule what the file suggests. */
export interface Choices {
  columns?: Columns;
  mark?: Mark;
  /** The shop's currency. If it is not one that we know, the first one in the file stands for it. */
  currency?: string;
}

export interface RowProblem {
  line: number;
  name: string;
  problem: Problem;
  cell?: string;
}

export type Lined<Row> = Row & { line: number };

/** A field whose column is not known, or a side of the ledger whose balances may run the other way round. */
export type Unsettled = CsvField | PartyType;

export type Preview<Row> =
  | { ask: 'columns'; missing: Unsettled[] }
  | { ask: 'mark'; doubt: string }
  | { ask: null; rows: Lined<Row>[]; problems: RowProblem[] };

const AMOUNT_FIELDS: CsvField[] = ['price', 'balance', 'carried', 'debit', 'credit', 'paid', 'creditLimit'];
const MONEY_FIELDS: CsvField[] = [...AMOUNT_FIELDS, 'cost'];
const NUMBER_FIELDS: CsvField[] = [...MONEY_FIELDS, 'quantity', 'lowStock'];
const CURRENCY_FIELDS: CsvField[] = [...MONEY_FIELDS, 'currency'];
/** A row with one of these is a product or a party, even if its name is "Total". */
const IDENTITY_FIELDS: CsvField[] = ['barcode', 'sku', 'unit', 'phone', 'type'];
const ACCOUNT_FIELDS: CsvField[] = ['type', 'name', 'surname', 'phone'];
const DATE_TITLES = 'Date|Tarih|işlem tarihi|invoice date|fatura tarihi';

const cellsOf =
  (cells: string[], columns: Columns): Cells =>
  (field) =>
    cells[columns[field] ?? -1] ?? '';

const hasTitle = ({ titles }: Sheet, list: string) =>
  titles.some((title) => spellings(list).includes(bare(title)));

/**
 * An unquoted delimiter inside a cell pushes the rest of the row into the wrong columns. Even a blank cell past the
 * last column shows that, unless most rows end so.
 */
function overflowCheck({ titles: { length: width }, rows }: Sheet) {
  const padded = rows.filter((row) => row.cells.length > width).length > rows.length / 2;
  return (cells: string[]) => (padded ? cells.slice(width).some(Boolean) : cells.length > width);
}

/** An unquoted 1,250.50 leaves 1 in its own column, and the rest in a column of text that would take it. */
function hasSplitAmount(cells: string[], columns: Columns): boolean {
  return [columns.note, columns.category].some(
    (column) =>
      column &&
      MONEY_FIELDS.some((field) => columns[field] === column - 1) &&
      /^\D{0,2}\d{1,3},(\d{3}\.\d\d|000)$/.test(`${cells[column - 1]},${cells[column]}`),
  );
}

/** Why a row is not an item of the table at all. */
function strayRow(
  { cells, inOtherTable }: SheetRow,
  overflows: (cells: string[]) => boolean,
  columns: Columns,
): Problem | undefined {
  if (inOtherTable) return 'otherTable';
  if (overflows(cells)) return 'extraCells';
  if (hasSplitAmount(cells, columns)) return 'splitAmount';
  const cell = cellsOf(cells, columns);
  if (IDENTITY_FIELDS.map(cell).some((text) => text && !isTotal(text))) return undefined;
  const labels = [cell('name'), cells.find(Boolean) ?? ''];
  if (labels.some(isTotal)) return 'totalRow';
  return isFooter(cell('name')) ? 'footerRow' : undefined;
}

function markOf(rows: Cells[]): ReturnType<typeof settleMark> {
  const figures = (fields: CsvField[]) => distinct(rows.flatMap((cell) => fields.map(cell))).map(figureOf);
  const settled = settleMark(figures(NUMBER_FIELDS));
  if ('doubt' in settled) return settled;
  // Only an average cost or a weight is likely to have three decimals.
  const doubt = figures(AMOUNT_FIELDS).find((figure) => mayBeThousands(figure, settled.mark));
  return doubt === undefined ? settled : { doubt };
}

/** Makes a check that refuses a row whose cells, or their titles, name another currency. */
function currencyCheck(title: Cells, currency = '') {
  let home = currencyIn(currency);
  return (cell: Cells) => {
    for (const field of CURRENCY_FIELDS.filter(cell)) {
      const named = currencyIn(cell(field)) ?? currencyIn(title(field));
      home ??= named;
      ensure(named === undefined || named === home, 'otherCurrency', named);
    }
  };
}

function preview<Row>(
  sheet: Sheet,
  { columns = sheet.columns, mark, currency }: Choices,
  required: CsvField[],
  readRow: (cell: Cells, mark: Mark) => Row,
): Preview<Row> {
  const missing = distinct([
    ...required.filter((field) => typeof columns[field] !== 'number'),
    ...sheet.unsure.filter((field) => columns[field] === undefined),
  ]);
  if (missing.length > 0) return { ask: 'columns', missing };

  const overflows = overflowCheck(sheet);
  const lines = sheet.rows.map((row) => ({
    line: row.line,
    cell: cellsOf(row.cells, columns),
    stray: strayRow(row, overflows, columns),
  }));
  const settled = mark ? { mark } : markOf(lines.filter(({ stray }) => !stray).map(({ cell }) => cell));
  if ('doubt' in settled) return { ask: 'mark', doubt: settled.doubt };

  const ensureCurrency = currencyCheck(cellsOf(sheet.titles, columns), currency);
  const rows: Lined<Row>[] = [];
  const problems: RowProblem[] = [];
  for (const { line, cell, stray } of lines) {
    const result = attempt(() => {
      if (stray) throw new Refusal(stray);
      ensureCurrency(cell);
      return readRow(cell, settled.mark);
    });
    if (result instanceof Refusal) {
      problems.push({ line, name: cell('name'), problem: result.problem, cell: result.subject });
    } else rows.push({ ...result, line });
  }
  return { ask: null, rows, problems };
}

export function previewProducts(sheet: Sheet, choices: Choices = {}): Preview<ProductRow> {
  const codes = new Set<string | null>();
  const skus = new Set<string>();
  return preview(sheet, choices, ['name', 'price'], (cell, mark) => {
    const row = productRow(cell, mark);
    const [code, sku] = [row.fresh.codes[0] ?? null, cell('sku')];
    ensure(code === null || !codes.has(code), 'repeatedCode', code ?? '');
    ensure(!/[a-z\d]/i.test(sku) || !skus.has(sku), 'repeatedCode', sku);
    codes.add(code);
    skus.add(sku);
    return row;
  });
}

/** Few accounts of a shop are in credit, so such a file probably counts debts the other way round. */
function mostlyInCredit(rows: PartyRow[], type: PartyType): boolean {
  const balances = rows.filter((row) => row.type === type).map((row) => row.opening);
  return (sumOf(balances, Math.sign) || sumOf(balances, Number)) < 0;
}

/** `type` is for rows that name none. */
export function previewParties(sheet: Sheet, type: PartyType, choices: Choices = {}): Preview<PartyRow> {
  const { columns = sheet.columns } = choices;
  // In a dated list, rows of one name are that account's entries, and none of them is its balance.
  const accountOf = (cell: Cells) => fold(ACCOUNT_FIELDS.map(cell).join('\t'));
  const entries = hasTitle(sheet, DATE_TITLES)
    ? groupBy(sheet.rows, (row) => accountOf(cellsOf(row.cells, columns)))
    : null;
  const result = preview(sheet, choices, ['name'], (cell, mark) => {
    const row = partyRow(cell, mark, type, columns);
    ensure(!entries || entries.get(accountOf(cell))?.length === 1, 'datedEntries');
    return row;
  });
  if (result.ask !== null || hasTitle(sheet, OWED_SINCE)) return result;
  const missing = PARTY_TYPES.filter(
    (side) => columns.reversed?.[side] === undefined && mostlyInCredit(result.rows, side),
  );
  return missing.length > 0 ? { ask: 'columns', missing } : result;
}
