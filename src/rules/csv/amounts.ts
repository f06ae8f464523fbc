// Numbers as spreadsheets write them: with a currency, a sign, and either decimal mark.
import { digitsOf, otherMark, scaled, type Mark } from '../numbers';
import { debitOrCredit, unitOf } from './words';

const CURRENCY = /[₺$€£¥₼]|^(tl|try|usd|eur|gbp)|(tl|try|usd|eur|gbp)\.?$/gi;
const SPACED_THOUSANDS = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const NEGATIVE = /^[-−–](.*)$|^\((.*)\)$|^(.*)-$/;
/** Price tags close a whole amount with a dash, as in "150,-". It is not a minus. */
const NO_FRACTION = /(\d)[.,][-–]+$/;
const LAST_WORD = /^(.*\d.*?)\s*\(?([a-zçğıİöşü]+)\.?\)?$/i;
const SCIENTIFIC: Record<Mark, RegExp> = { '.': /^\d(\.\d+)?e[-+]\d\d?$/i, ',': /^\d(,\d+)?e[-+]\d\d?$/i };
const PLAIN = /^[\d.,]*$/;
const LONGEST = 40;

const SIGNS: Record<string, string> = {
  tl: '₺',
  try: '₺',
  usd: '$',
  dolar: '$',
  eur: '€',
  euro: '€',
  gbp: '£',
};
const NAMED_CURRENCY = new RegExp(`([₺$€£¥₼])|(?:^|[^a-z])(${Object.keys(SIGNS).join('|')})(?![a-z])`, 'i');

/** The sign of the currency that a cell or a title names. */
export function currencyIn(text: string): string | undefined {
  const [, sign, word = ''] = NAMED_CURRENCY.exec(text) ?? [];
  return sign ?? SIGNS[word.toLowerCase()];
}

/** Parts the likes of "3 kg" and "70,00 (B)", if the last word has a meaning. */
export function splitWord<Meaning>(cell: string, meaningOf: (word: string) => Meaning | undefined) {
  const [, figure = cell, word] = (cell.length <= LONGEST && !PLAIN.test(cell) && LAST_WORD.exec(cell)) || [];
  const meaning = word === undefined ? undefined : meaningOf(word);
  return { figure: meaning === undefined ? cell : figure, meaning };
}

/** The cell without its unit or its debit or credit mark. */
export const figureOf = (cell: string): string =>
  splitWord(cell, (word) => unitOf(word) ?? debitOrCredit(word)).figure;

export const withoutCurrency = (text: string): string => text.replace(CURRENCY, '').trim();

function sizeOf(text: string, mark: Mark, places: number): number | null {
  const digits = SCIENTIFIC[mark].test(text)
    ? digitsOf(Number(text.replace(',', '.')).toFixed(6), '.')
    : digitsOf(text, mark);
  return digits && scaled(digits, places);
}

/** The cell in units of 10^-places, or null. Further decimals are rounded. */
export function cellNumber(cell: string, mark: Mark, places: number): number | null {
  if (cell.length > LONGEST) return null;
  if (PLAIN.test(cell)) return sizeOf(cell, mark, places);
  const text = withoutCurrency(cell).replace(SPACED_THOUSANDS, '$1').replace(NO_FRACTION, '$1');
  const negative = NEGATIVE.exec(text);
  const unsigned = negative ? (negative[1] ?? negative[2] ?? negative[3] ?? '') : text.replace(/^\+/, '');
  const size = sizeOf(withoutCurrency(unsigned), mark, places);
  return size && (negative ? -size : size);
}

export const isNumber = (cell: string): boolean =>
  (cellNumber(figureOf(cell), '.', 2) ?? cellNumber(figureOf(cell), ',', 2)) !== null;

/** Whether `mark` makes three decimals of what could be thousands, as in "1.250". */
export const mayBeThousands = (cell: string, mark: Mark): boolean =>
  Math.abs(cellNumber(cell, otherMark(mark), 3) ?? 0) > Math.abs(cellNumber(cell, mark, 3) ?? Infinity);
