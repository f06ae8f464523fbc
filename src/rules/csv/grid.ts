// A file's rows as cells under a header.
import { LIMITS } from '../limits';
import { ensure } from '../refusal';
import { inSlices, type Pace } from '../slices';
import { MOST_COLUMNS, findHeader, matchColumns, startsTable, type Columns, type ImportKind } from './header';
import type { CsvField } from './words';
import { unguarded } from './write';

export interface FileRow {
  line: number;
  cells: string[];
  /** The cells that a workbook holds as numbers. They have a decimal point, whatever mark its text cells use. */
  numeric?: boolean[];
}

/** A CSV file, or one tab of a workbook. */
export interface FileTab {
  name: string;
  rows: FileRow[];
}

export interface GridRow extends FileRow {
  /** At or below a header with other titles, so its columns may mean something else. */
  inOtherTable: boolean;
}

export interface Grid {
  name: string;
  /** One for each column; blank where the file has no header that we know. */
  titles: string[];
  columns: Columns;
  /** Fields whose column the file does not settle. */
  unsure: CsvField[];
  rows: GridRow[];
}

const tidy = (cells: string[]) =>
  cells.slice(0, MOST_COLUMNS).map((cell) => cell && unguarded(cell.trim()).normalize('NFC'));

const wording = (cells: string[]) => cells.join('\t').trimEnd();

export async function underHeader(tab: FileTab, kind: ImportKind, pace: Pace): Promise<Grid> {
  const header = findHeader(
    tab.rows.map((row) => row.cells),
    kind,
  ).index;
  const titles = tidy(tab.rows[header]?.cells ?? []);
  const headerWording = wording(titles);
  const rows: GridRow[] = [];
  let inOtherTable = false;
  await inSlices(tab.rows.slice(header + 1), pace, ({ line, numeric, cells: written }) => {
    const cells = tidy(written);
    if (!cells.some(Boolean)) return;
    // Printed reports repeat the header on each page.
    const repeated = wording(cells) === headerWording;
    inOtherTable = header >= 0 && !repeated && (inOtherTable || startsTable(cells, kind));
    if (!repeated) rows.push({ line, cells, numeric, inOtherTable });
    ensure(rows.length <= LIMITS.csvRows, 'fileTooBig');
    while (header < 0 && titles.length < cells.length) titles.push('');
  });
  const cells = rows.map((row) => row.cells);
  return { name: tab.name, titles, rows, ...matchColumns(titles, cells, kind) };
}
