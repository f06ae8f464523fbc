import Papa from 'papaparse';
import type { Language } from '../../types/settings';

/** Excel reads a file as UTF-8 only when it starts with this. */
export const BYTE_ORDER_MARK = '\ufeff';

/** Excel splits on semicolons wherever the comma is the decimal mark. */
const DELIMITER: Record<Language, string> = { en: ',', tr: ';' };

const LIKE_A_NUMBER = /^\+?\d[\d eE./()-]*$/;
const LIKE_A_FORMULA = /^'*[=+\-@]|^'+\d+$/;

/** Keeps a spreadsheet from running the owner's text as a formula, or from rounding a barcode. */
export function guarded(text: string | null = null): string {
  if (text === null) return '';
  if (LIKE_A_NUMBER.test(text)) return `="${text}"`;
  return LIKE_A_FORMULA.test(text) ? `'${text}` : text;
}

/** Undoes `guarded`, and the apostrophe that other programs put before a barcode. */
export const unguarded = (cell: string): string =>
  /^="([^"]*)"$/.exec(cell)?.[1] ?? cell.replace(/^'(?='*([=+\-@]|\d+$))/, '');

export const csvLines = (rows: string[][], language: Language): string =>
  rows.length === 0 ? '' : `${Papa.unparse(rows, { delimiter: DELIMITER[language] })}\r\n`;
