// From a picked file to the grids in it: one for a CSV file, and one for each filled tab of a workbook.
import type { ByteSource } from '../../types/platform';
import { LIMITS } from '../limits';
import { ensure } from '../refusal';
import { UNPACED, stage, type Pace } from '../slices';
import { delimitedRows } from './delimited';
import { underHeader, type Grid } from './grid';
import type { ImportKind } from './header';
import { workbookTabs } from './workbook';

/** What the owner can pick when a file is not UTF-8. */
export const LETTERS = ['windows-1254', 'windows-1252', 'utf-16le'] as const;

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** Excel 2, 3 and 4; a bare stream of Excel 5 or 97; their usual container, which a password also puts around .xlsx. */
const OLD_WORKBOOKS = [
  [0x09, 0x00, 0x04, 0x00],
  [0x09, 0x02, 0x06, 0x00],
  [0x09, 0x04, 0x06, 0x00],
  [0x09, 0x08],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export async function bytesToImport(file: ByteSource): Promise<Uint8Array> {
  ensure(file.size <= LIMITS.csvBytes, 'fileTooBig');
  return file.read(0, file.size);
}

function decoded(bytes: Uint8Array, letters: string): string | null {
  try {
    return new TextDecoder(letters, { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

async function fileTabs(bytes: Uint8Array, kind: ImportKind, letters: string, pace: Pace) {
  const startsWith = (start: number[]) => start.every((byte, at) => bytes[at] === byte);
  ensure(!OLD_WORKBOOKS.some(startsWith), 'oldWorkbook');
  if (startsWith(ZIP)) return workbookTabs(bytes, pace);
  const text = decoded(bytes, letters);
  return text === null ? null : [{ name: '', rows: await delimitedRows(text, kind, pace) }];
}

/** Null when the bytes are not text in these letters. */
export async function readGrids(bytes: Uint8Array, kind: ImportKind, letters = 'utf-8', pace = UNPACED) {
  const tabs = await fileTabs(bytes, kind, letters, stage(pace, 0, 0.5));
  if (!tabs) return null;
  const grids: Grid[] = [];
  for (const [index, tab] of tabs.entries()) {
    const part = stage(stage(pace, 0.5, 1), index / tabs.length, (index + 1) / tabs.length);
    const grid = await underHeader(tab, kind, part);
    if (grid.rows.length > 0) grids.push(grid);
  }
  ensure(grids.length > 0, 'fileEmpty');
  return grids;
}

/** The grid to import, unless several could be the list. */
export function evidentGrid(grids: Grid[]): Grid | undefined {
  const lists = grids.filter(({ columns }) => (columns.name ?? columns.barcode ?? columns.sku) !== undefined);
  return [grids, lists].find(({ length }) => length === 1)?.[0];
}
