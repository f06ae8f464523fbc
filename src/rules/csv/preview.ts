// What an import would save, and the rows that it would leave out.
import type { Problem } from '../../types/problems';
import type { PartyType } from '../../types/records';
import type { Mark } from '../numbers';
import { Refusal, attempt, ensure } from '../refusal';
import { settleMark } from './amounts';
import { partyRow, productRow, type Cells, type PartyRow, type ProductRow } from './rows';
import type { Columns, Sheet, SheetRow } from './sheet';
import type { CsvField } from './words';

/** The owner's answers, which overrule what the file suggests. */
export interface Choices {
  columns?: Columns;
  mark?: Mark;
}

export interface RowProblem {
  line: number;
  name: string;
  problem: Problem;
  cell?: string;
}

export type Lined<Row> = Row & { line: number };

export type Preview<Row> =
  | { ask: 'columns'; missing: CsvField[] }
  | { ask: 'mark'; doubt: string }
  | { ask: null; rows: Lined<Row>[]; problems: RowProblem[] };

const NUMBER_FIELDS: CsvField[] = ['price', 'cost', 'quantity', 'lowStock', 'balance', 'creditLimit'];

function preview<Row>(
  sheet: Sheet,
  { columns = sheet.columns, mark }: Choices,
  required: CsvField[],
  readRow: (cell: Cells, mark: Mark) => Row,
): Preview<Row> {
  const missing = required.filter((field) => columns[field] === undefined);
  if (missing.length > 0) return { ask: 'columns', missing };

  const cellsOf = (row: SheetRow) => (field: CsvField) => row.cells[columns[field] ?? -1] ?? '';
  // An unquoted delimiter inside a cell pushes the rest of the row into the wrong columns.
  const fits = (row: SheetRow) => !row.cells.slice(sheet.titles.length).some(Boolean);
  const settled = mark
    ? { mark }
    : settleMark(new Set(sheet.rows.filter(fits).flatMap((row) => NUMBER_FIELDS.map(cellsOf(row)))));
  if ('doubt' in settled) return { ask: 'mark', doubt: settled.doubt };

  const rows: Lined<Row>[] = [];
  const problems: RowProblem[] = [];
  for (const row of sheet.rows) {
    const cell = cellsOf(row);
    const result = attempt(() => {
      ensure(fits(row), 'extraCells');
      return readRow(cell, settled.mark);
    });
    if (result instanceof Refusal) {
      problems.push({ line: row.line, name: cell('name'), problem: result.problem, cell: result.subject });
    } else rows.push({ ...result, line: row.line });
  }
  return { ask: null, rows, problems };
}

export function previewProducts(sheet: Sheet, choices: Choices = {}): Preview<ProductRow> {
  const codes = new Set<string | null>();
  const skus = new Set<string>();
  return preview(sheet, choices, ['name', 'price'], (cell, mark) => {
    const row = productRow(cell, mark);
    const [{ code }, sku] = [row.fresh, cell('sku')];
    ensure(code === null || !codes.has(code), 'repeatedCode', code ?? '');
    ensure(!/[a-z\d]/i.test(sku) || !skus.has(sku), 'repeatedCode', sku);
    codes.add(code);
    skus.add(sku);
    return row;
  });
}

/** `type` is for rows that name none. */
export const previewParties = (sheet: Sheet, type: PartyType, choices: Choices = {}): Preview<PartyRow> =>
  preview(sheet, choices, ['name'], (cell, mark) => partyRow(cell, mark, type));
