// From a file's bytes to rows of cells under a header.
import Papa from 'papaparse';
import type { ByteSource } from '../../types/platform';
import { LIMITS } from '../limits';
import { ensure } from '../refusal';
import { PARTY_TITLES, PRODUCT_TITLES, bare, spellings, type CsvField } from './words';
import { unguarded } from './write';

export type ImportKind = 'products' | 'parties';

/** What the owner can pick when a file is not UTF-8. */
export const LETTERS = ['windows-1254', 'windows-1252', 'utf-16le'] as const;

/** Each field's column, counted from 0. */
export type Columns = Partial<Record<CsvField, number>>;

export interface SheetRow {
  line: number;
  cells: string[];
}

export interface Sheet {
  /** One for each column; blank where the file has no header that we know. */
  titles: string[];
  columns: Columns;
  rows: SheetRow[];
}

const TITLES = { products: PRODUCT_TITLES, parties: PARTY_TITLES };
export const fieldsOf = (kind: ImportKind) => Object.keys(TITLES[kind]) as CsvField[];

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_WITHIN = 30;
const HEAD_LENGTH = 64 * 1024;
const MOST_COLUMNS = 200;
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

function recognised(cells: string[], kind: ImportKind): Columns {
  const titles = cells.slice(0, MOST_COLUMNS).map((cell) => bare(cell.slice(0, LIMITS.name)));
  return Object.fromEntries(
    Object.entries(TITLES[kind]).flatMap(([field, list]) => {
      const title = spellings(list).find((spelling) => titles.includes(spelling));
      return title === undefined ? [] : [[field, titles.indexOf(title)]];
    }),
  );
}

/** The delimiter and row under which most titles are known. A title above the header misleads Papa's guess. */
function findHeader(text: string, kind: ImportKind) {
  let best = { known: 0, delimiter: '', index: -1, columns: {} as Columns };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEAD_LENGTH), { delimiter, preview: HEADER_WITHIN });
    data.forEach((cells, index) => {
      const columns = recognised(cells, kind);
      const known = Object.keys(columns).length;
      // One known word far down the file is more likely data than a header.
      if (known > best.known && (known > 1 || index === 0)) best = { known, delimiter, index, columns };
    });
  }
  return best;
}

/** Null when the bytes are not text in these letters. */
export function readSheet(bytes: Uint8Array, kind: ImportKind, letters = 'utf-8'): Sheet | null {
  const text = decoded(bytes, letters)?.replace(/\r\n?/g, '\n');
  if (text === undefined || text.includes('\0')) return null;

  const { delimiter, index: headerIndex, columns } = findHeader(text, kind);
  const rows: SheetRow[] = [];
  let titles: string[] = [];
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
      if (index > headerIndex && cells.some(Boolean)) rows.push({ line, cells });
      ensure(rows.length <= LIMITS.csvRows, 'fileTooBig');
      line += data.join('').split('\n').length;
      index += 1;
    },
  });
  ensure(rows.length > 0, 'fileEmpty');
  const width = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  return { titles: headerIndex < 0 ? Array<string>(width).fill('') : titles, columns, rows };
}
