// Numbers as spreadsheets write them: with a currency, a sign, and either decimal mark.
import { digitsOf, scaled, type Mark } from '../numbers';
import { sideOf, unitOf } from './words';

const CURRENCY = /[₺$€£¥₼]|^(tl|try|usd|eur|gbp)|(tl|try|usd|eur|gbp)\.?$/gi;
const SPACED_THOUSANDS = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const NEGATIVE = /^[-−–](.*)$|^\((.*)\)$|^(.*)-$/;
/** Price tags close a whole amount with a dash, as in "150,-". It is not a minus. */
const NO_FRACTION = /(\d)[.,][-–]+$/;
const LAST_WORD = /^(.*\d.*?)\s*\(?([a-zçğıİöşü]+)\.?\)?$/i;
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
  const [, figure = cell, word] = (cell.length <= LONGEST && LAST_WORD.exec(cell)) || [];
  const meaning = word === undefined ? undefined : meaningOf(word);
  return { figure: meaning === undefined ? cell : figure, meaning };
}

/** The cell without its unit or its debit or credit mark. */
export const figureOf = (cell: string): string =>
  splitWord(cell, (word) => unitOf(word) ?? sideOf(word)).figure;

export const withoutCurrency = (text: string): string => text.replace(CURRENCY, '').trim();

/** The cell in units of 10^-places, or null. Further decimals are rounded. */
export function cellNumber(cell: string, mark: Mark, places: number): number | null {
  if (cell.length > LONGEST) return null;
  const text = withoutCurrency(cell).replace(SPACED_THOUSANDS, '$1').replace(NO_FRACTION, '$1');
  const negative = NEGATIVE.exec(text);
  const size = negative ? (negative[1] ?? negative[2] ?? negative[3] ?? '') : text.replace(/^\+/, '');
  const digits = digitsOf(withoutCurrency(size), mark);
  return digits && (negative ? 0 - scaled(digits, places) : scaled(digits, places));
}

export const isNumber = (cell: string): boolean =>
  (cellNumber(figureOf(cell), '.', 2) ?? cellNumber(figureOf(cell), ',', 2)) !== null;

/** Whether `mark` makes three decimals of what could be thousands, as in "1.250". */
export const mayBeThousands = (cell: string, mark: Mark): boolean =>
  Math.abs(cellNumber(cell, mark === '.' ? ',' : '.', 3) ?? 0) >
  Math.abs(cellNumber(cell, mark, 3) ?? Infinity);

/** The decimal mark that the cells show or, where they cannot tell, a cell to ask the owner about. */
export function settleMark(cells: Iterable<string>): { mark: Mark } | { doubt: string } {
  const only: Record<Mark, string[]> = { '.': [], ',': [] };
  let twoWays: string | undefined;
  for (const cell of cells) {
    const [point, comma] = [cellNumber(cell, '.', 3), cellNumber(cell, ',', 3)];
    if (point === comma) continue;
    if (point !== null && comma !== null) twoWays ??= cell;
    else only[comma === null ? '.' : ','].push(cell);
  }
  const [points, commas] = [only['.'].length, only[','].length];
  const unanimous = (points === 0) !== (commas === 0);
  const doubt = unanimous ? undefined : (twoWays ?? (points === commas ? only[','][0] : undefined));
  return doubt === undefined ? { mark: commas > points ? ',' : '.' } : { doubt };
}
