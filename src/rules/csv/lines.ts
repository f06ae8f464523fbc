// A grid's rows as cells by field, and what they show of how the file writes its numbers and dates.
import type { Problem } from '../../types/problems';
import type { Mark } from '../numbers';
import { Refusal, attempt, ensure } from '../refusal';
import { inSlices, type Pace } from '../slices';
import { cellNumber, currencyIn, figureOf, mayBeThousands } from './amounts';
import type { Cells } from './cells';
import { DATE_ORDERS, cellDay } from './dates';
import type { FileRow } from './grid';
import type { Columns } from './header';
import { witness } from './twoWays';
import { AMOUNT_FIELDS, MONEY_FIELDS, NUMBER_FIELDS, type CsvField } from './words';

export interface RowProblem {
  line: number;
  name?: string;
  problem: Problem;
  cell?: string;
}

/** Turns each row into another, or into null to drop it. A row that is refused goes to `problems`. */
export async function sift<Row extends { line: number; name?: string }, Next>(
  rows: Row[],
  problems: RowProblem[],
  pace: Pace,
  turn: (row: Row) => Next | null,
): Promise<Next[]> {
  const kept: Next[] = [];
  await inSlices(rows, pace, (row) => {
    const next = attempt(() => turn(row));
    if (next instanceof Refusal) {
      problems.push({ line: row.line, name: row.name, problem: next.problem, cell: next.subject });
    } else if (next !== null) kept.push(next);
  });
  return kept;
}

/** A workbook's own numbers are given the mark of its text cells. */
export const cellsOf =
  ({ cells, numeric }: Omit<FileRow, 'line'>, columns: Columns, mark: Mark = '.'): Cells =>
  (field) => {
    const column = columns[field];
    if (typeof column !== 'number') return '';
    const text = cells[column] ?? '';
    return numeric?.[column] && NUMBER_FIELDS.includes(field) ? text.replace('.', mark) : text;
  };

/** The decimal mark and the order of day and month, each with a cell to ask about if the file does not settle it. */
export async function notationOf(rows: FileRow[], columns: Columns, pace: Pace) {
  const marks = witness<Mark>(['.', ','], (figure, mark) => cellNumber(figure, mark, 3));
  const orders = witness(DATE_ORDERS, cellDay);
  // Only an average cost or a weight is likely to have three decimals.
  const threeDecimals: Partial<Record<Mark, string>> = {};
  const fields = NUMBER_FIELDS.filter((field) => typeof columns[field] === 'number');
  await inSlices(rows, pace, (row) => {
    const cell = cellsOf(row, columns);
    orders.see(cell('since'));
    for (const field of fields.filter((each) => !row.numeric?.[columns[each] ?? -1])) {
      const figure = figureOf(cell(field));
      marks.see(figure);
      const mark = /([.,])\d{3}\D*$/.exec(figure)?.[1] as Mark | undefined;
      if (mark && AMOUNT_FIELDS.includes(field) && mayBeThousands(figure, mark))
        threeDecimals[mark] ??= figure;
    }
  });
  const { way, doubt = threeDecimals[way] } = marks.verdict();
  return { mark: { way, doubt }, order: orders.verdict() };
}

const CURRENCY_FIELDS: CsvField[] = [...MONEY_FIELDS, 'currency'];

/** Makes a check that refuses a row whose cells, or their titles, name another currency. */
export function currencyCheck(title: Cells, currency = '') {
  let home = currencyIn(currency);
  return (cell: Cells) => {
    for (const field of CURRENCY_FIELDS.filter(cell)) {
      const named = currencyIn(cell(field)) ?? currencyIn(title(field));
      home ??= named;
      ensure(named === undefined || named === home, 'otherCurrency', named);
    }
  };
}
