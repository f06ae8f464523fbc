// The rows of a CSV file's text, a piece at a time.
import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { ensure } from '../refusal';
import type { Pace } from '../slices';
import type { FileRow } from './grid';
import { HEADER_WITHIN, findHeader, type ImportKind } from './header';

const DELIMITERS = [';', ',', '\t', '|'];
/** Excel's first line, as in "sep=;". */
const DELIMITER_HINT = /^"?sep=(.).*/i;
const PIECE = 32 * 1024;

const unixLines = (text: string) => text.replace(/\r\n?/g, '\n');

/** The delimiter under which most titles are known. A title above the header misleads Papa's own guess. */
function delimiterIn(head: string, kind: ImportKind, hint?: string): string {
  const parsed = (delimiter?: string) => Papa.parse<string[]>(head, { delimiter, preview: HEADER_WITHIN });
  const scores = DELIMITERS.map((delimiter) => findHeader(parsed(delimiter).data, kind).score);
  const best = scores.findIndex((score) => score > 0 && score === Math.max(...scores));
  return DELIMITERS[best] ?? hint ?? Papa.parse(head, { skipEmptyLines: true }).meta.delimiter;
}

export async function delimitedRows(whole: string, kind: ImportKind, pace: Pace): Promise<FileRow[]> {
  const [hintLine = '', hint] = DELIMITER_HINT.exec(whole.slice(0, PIECE)) ?? [];
  const text = whole.slice(hintLine.length);
  const delimiter = delimiterIn(unixLines(text.slice(0, PIECE)), kind, hint);
  const rows: FileRow[] = [];
  let line = 1;
  let unfinished = '';
  for (let start = 0, end = 0; start < text.length; start = end) {
    await pace(start / text.length);
    end = start + PIECE + Number(text[start + PIECE] === '\n');
    // Papa drops a leading byte order mark without counting it, and files joined together have them inside.
    const piece = unfinished + unixLines(text.slice(start, end)).replace(/\ufeff/g, '');
    const steps: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(piece, { delimiter, newline: '\n', step: (step) => void steps.push(step) });
    if (end < text.length) steps.pop();
    let cursor = 0;
    for (const { data, errors, meta } of steps) {
      // After a stray quote there is no telling where the following rows start.
      ensure(!errors.some((error) => error.type === 'Quotes'), 'brokenQuote', String(line));
      ensure(meta.cursor - cursor <= LIMITS.csvRowLength, 'rowTooLong', String(line));
      rows.push({ line, cells: data });
      line += piece.slice(cursor, meta.cursor - 1).split('\n').length;
      cursor = meta.cursor;
    }
    unfinished = piece.slice(cursor);
    ensure(unfinished.length <= LIMITS.csvRowLength, 'rowTooLong', String(line));
    ensure(rows.length <= LIMITS.csvRowsWithBlanks, 'fileTooLong');
  }
  return rows;
}
