// Numbers as spreadsheets write them: with a currency, a sign, and either decimal mark.
import { digitsOf, scaled, type Mark } from '../numbers';

const CURRENCY = /[₺$€£¥₼]|^(tl|try|usd|eur|gbp)|(tl|try|usd|eur|gbp)\.?$/gi;
const SPACED_THOUSANDS = /(\d)[\s'’](?=\d{3}(?!\d))/g;
const NEGATIVE = /^[-−–](.*)$|^\((.*)\)$|^(.*)-$/;
const LONGEST = 40;

const withoutCurrency = (text: string) => text.replace(CURRENCY, '').trim();

/** The cell in units of 10^-places, or null. Further decimals are rounded. */
export function cellNumber(cell: string, mark: Mark, places: number): number | null {
  if (cell.length > LONGEST) return null;
  const text = withoutCurrency(cell).replace(SPACED_THOUSANDS, '$1');
  const negative = NEGATIVE.exec(text);
  const size = negative ? (negative[1] ?? negative[2] ?? negative[3] ?? '') : text.replace(/^\+/, '');
  const digits = digitsOf(withoutCurrency(size), mark);
  return digits && (negative ? 0 - scaled(digits, places) : scaled(digits, places));
}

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
