// One cell as a value. A cell that cannot be read is refused.
import type { Problem } from '../../types/problems';
import type { Mark } from '../numbers';
import { checked, ensure } from '../refusal';
import * as schemas from '../schemas';
import { cellNumber, withoutCurrency } from './amounts';
import { ANSWER_WORDS, interpreter, type CsvField } from './words';

/** A row's cell for a field; blank when the field has no column. */
export type Cells = (field: CsvField) => string;

const isBlank = (cell: string): boolean => /^[-–—]?$/.test(cell);

/** Undefined for a blank cell. */
export function read<Value>(
  cell: string,
  meaning: (cell: string) => Value | null | undefined,
  problem: Problem,
) {
  if (isBlank(cell)) return undefined;
  const value = meaning(cell);
  ensure(value !== null && value !== undefined, problem, cell);
  return value;
}

/** Excel's accounting format keeps the currency beside the dash of an empty amount. */
export const numberIn = (cell: string, mark: Mark, places: number): number | undefined =>
  cell === '' || isBlank(withoutCurrency(cell))
    ? undefined
    : read(cell, (text) => cellNumber(text, mark, places), 'badNumber');

export function textIn(cell: string): string | undefined {
  return isBlank(cell) ? undefined : (checked(schemas.shortText, cell) ?? undefined);
}

/** What Excel makes of a long barcode, such as 8,69E+12. The digits are gone for good. */
const RUINED = /^\d([.,]\d+)?E\+\d+$/i;

export function codeIn(cell: string): string | undefined {
  ensure(!RUINED.test(cell), 'ruinedCode', cell);
  return textIn(cell);
}

const answerOf = interpreter(ANSWER_WORDS);

export function answerIn(cell: string): boolean | undefined {
  const answer = read(cell, answerOf, 'badYesNo');
  return answer && answer === 'yes';
}

/** Without the values of blank cells, which change nothing. */
export function filledIn<Values extends object>(values: Values): Partial<Values> {
  const filled: Partial<Values> = {};
  for (const key in values) if (values[key] !== undefined) filled[key] = values[key];
  return filled;
}
