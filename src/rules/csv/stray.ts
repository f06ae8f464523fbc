// Rows that are not items of the table at all.
import type { Problem } from '../../types/problems';
import type { Grid, GridRow } from './grid';
import type { Columns } from './header';
import { MONEY_FIELDS, isFooter, isTotal, type CsvField } from './words';

/** A row with one of these is a product or a party, even if its name is "Total". */
const IDENTITY_FIELDS: CsvField[] = ['barcode', 'sku', 'unit', 'phone', 'type'];

/** An unquoted 1,250.50 leaves 1 in its own column, and the rest in a column of text that would take it. */
function hasSplitAmount(cells: string[], columns: Columns): boolean {
  return [columns.note, columns.category].some(
    (column) =>
      column &&
      MONEY_FIELDS.some((field) => columns[field] === column - 1) &&
      /^\D{0,2}\d{1,3},(\d{3}\.\d\d|000)$/.test(`${cells[column - 1]},${cells[column]}`),
  );
}

/** Makes a function that tells why a row is astray, if it is. */
export function strayCheck({ titles: { length: width }, rows }: Grid, columns: Columns) {
  // An unquoted delimiter inside a cell pushes the rest of the row into the wrong columns. Even a blank cell past the
  // last column shows that, unless most rows end so.
  const padded = rows.filter((row) => row.cells.length > width).length > rows.length / 2;
  return ({ cells, inOtherTable }: GridRow): Problem | undefined => {
    if (inOtherTable) return 'otherTable';
    if (padded ? cells.slice(width).some(Boolean) : cells.length > width) return 'extraCells';
    if (hasSplitAmount(cells, columns)) return 'splitAmount';
    const cell = (field: CsvField) => cells[columns[field] ?? -1] ?? '';
    if (IDENTITY_FIELDS.map(cell).some((text) => text && !isTotal(text))) return undefined;
    if ([cell('name'), cells.find(Boolean) ?? ''].some(isTotal)) return 'totalRow';
    return isFooter(cell('name')) ? 'footerRow' : undefined;
  };
}
