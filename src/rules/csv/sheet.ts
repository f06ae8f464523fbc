// From a file's bytes to rows of cells under a header.
import Papa from 'papaparse';
import type { ByteSource } from '../../types/platform';
import { LIMITS } from '../limits';
import { ensure } from '../refusal';
import { MOST_COLUMNS, findHeader, matchColumns, startsTable, type Columns, type ImportKind } from './header';
import type { CsvField } from './words';
import { unguarded } from './write';

/** What the owner can pick when a file is not UTF-8. */
export const LETTERS = ['windows-1254', 'windows-1252', 'utf-16le'] as const;

export interface SheetRow {
  line: number;
  cells: string[];
  /** At or below a header with other titles, so its columns may mean something else. */
  inOtherTable: boolean;
}

export interface Sheet {
  /** One for each column; blank where the file has no header that we know. */
  titles: string[];
  columns: Columns;
  /** Fields whose column the file does not settle. */
  unsure: CsvField[];
  rows: SheetRow[];
}

/** The first bytes of .xlsx and .ods files, and of .xls files. */
const WORKBOOKS = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export async function csvBytes(file: ByteSource): Promise<Uint8Array> {
  ensure(file.size <= LIMITS.csvBytes, 'fileTooBig');
  const bytes = await file.read(0, file.size);
  ensure(!WORKBOOKS.some((start) => start.every((byte, at) => bytes[at] === byte)), 'fileIsWorkbook');
  return bytes;
}

function decoded(bytes: Uint8Array, letters: string): string | null {
  try {
    return new TextDecoder(letters, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

const wording = (cells: string[]) => cells.join('\t').trimEnd();

/** Null when the bytes are not text in these letters. */
export function readSheet(bytes: Uint8Array, kind: ImportKind, letters = 'utf-8'): Sheet | null {
  const text = decoded(bytes, letters)?.replace(/\r\n?/g, '\n');
  if (text === undefined || text.includes('\0')) return null;

  const { delimiter, index: headerIndex, found } = findHeader(text, kind);
  const rows: SheetRow[] = [];
  let titles: string[] = [];
  let inOtherTable = false;
  let line = 1;
  let index = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      // After a stray quote there is no telling where the following rows start.
      ensure(!errors.some((error) => error.type === 'Quotes'), 'brokenQuote', String(line));
      const cells = data.slice(0, MOST_COLUMNS).map((cell) => unguarded(cell.trim()).normalize('NFC'));
      if (index === headerIndex) titles = cells;
      if (index > headerIndex && cells.some(Boolean)) {
        // Printed reports repeat the header on each page.
        const repeated = wording(cells) === wording(titles);
        inOtherTable = found && !repeated && (inOtherTable || startsTable(cells, kind));
        if (!repeated) rows.push({ line, cells, inOtherTable });
      }
      ensure(rows.length <= LIMITS.csvRows, 'fileTooBig');
      line += data.join('').split('\n').length;
      index += 1;
    },
  });
  ensure(rows.length > 0, 'fileEmpty');
  const width = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  if (!found) titles = Array<string>(width).fill('');
  const cells = rows.map((row) => row.cells);
  return { titles, rows, ...matchColumns(titles, cells, kind) };
}
