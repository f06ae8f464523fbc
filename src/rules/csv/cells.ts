// One cell as a value. A cell that cannot be read is refused.
import type { Problem } from '../../types/problems';
import type { Mark } from '../numbers';
import { ensure } from '../refusal';
import { cellNumber, withoutCurrency } from './amounts';
import type { CsvField } from './words';

/** A row's cell for a field; blank when the field has no column. */
export type Cells = (field: CsvField) => string;

export const isBlank = (cell: string): boolean => /^[-–—]?$/.test(cell);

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
  isBlank(withoutCurrency(cell))
    ? undefined
    : read(cell, (text) => cellNumber(text, mark, places), 'badNumber');
