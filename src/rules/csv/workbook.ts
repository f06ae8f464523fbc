// The tabs of an .xlsx workbook, as rows of text.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbook, { type Row } from 'read-excel-file/universal';
import { LIMITS } from '../limits';
import { Refusal, ensure } from '../refusal';
import { inSlices, stage, type Pace } from '../slices';
import type { FileRow, FileTab } from './grid';

/** A filled cell past column GZ or row 99,999, or a row past Excel's last. The reader pads every row up to it. */
const FAR_CELL = / r="(?:(?:[H-Z][A-Z]|[A-Z]{3,})\d+|[A-Z]+\d{6,})"[^/>]*><[^/]| r="(?:[2-9]|\d{2,})\d{6}"/;
/** The reader makes an error such as #N/A a blank, and reads an ISO date in the phone's zone. As text, both survive. */
const ERROR_OR_DATE = / t="[ed]"(?=[^<>]*>)/g;
const EXCEL_DIGITS = 15;

/** The parts that hold the cells. */
function unzipped(bytes: Uint8Array) {
  let total = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/^xl\/(_rels\/|worksheets\/)?[^/]+\.(xml|rels)$/.test(name)) return false;
      total += Math.max(size, originalSize);
      ensure(total <= LIMITS.workbookBytes, 'workbookTooBig');
      return true;
    },
  });
}

function readable(part: Uint8Array): Uint8Array {
  const xml = strFromU8(part);
  ensure(!FAR_CELL.test(xml), 'fileTooLong');
  const kept = xml.replace(ERROR_OR_DATE, ' t="str"');
  return kept.length === xml.length ? part : strToU8(kept);
}

function textOf(cell: Row[number]): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '#';
  if (typeof cell !== 'number') return String(cell ?? '');
  // Excel has dropped the last digits of a longer code, so it is written as Excel shows one.
  if (Math.abs(cell) >= 10 ** EXCEL_DIGITS) return cell.toExponential(2).toUpperCase();
  return String(Number(cell.toPrecision(EXCEL_DIGITS)));
}

/** Anything that a library throws means that the file is not a sound workbook. */
async function opened<Value>(open: () => Value | Promise<Value>): Promise<Value> {
  try {
    return await open();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('badWorkbook');
  }
}

export async function workbookTabs(bytes: Uint8Array, pace: Pace): Promise<FileTab[]> {
  const parts = await opened(() => unzipped(bytes));
  const stored: Record<string, Uint8Array> = {};
  for (const [name, part] of Object.entries(parts)) {
    await pace(0.2);
    stored[name] = readable(part);
  }
  // The reader inflates large parts in a Worker, which Hermes lacks. It needs none for parts that are only stored.
  const zip = zipSync(stored, { level: 0 });
  await pace(0.3);
  const tabs: FileTab[] = [];
  for (const { sheet: name, data } of await opened(() => readWorkbook(zip))) {
    const rows: FileRow[] = [];
    await inSlices(data, stage(pace, 1, 1), (cells) => {
      const numeric = cells.map((cell) => typeof cell === 'number');
      rows.push({ line: rows.length + 1, cells: cells.map(textOf), numeric });
    });
    tabs.push({ name, rows });
  }
  return tabs;
}
