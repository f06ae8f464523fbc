// Numbers as text, both ways, without ever passing through a float.
import type { Money, Quantity } from '../types/records';
import type { Language } from '../types/settings';

export type Mark = '.' | ',';
export type NumberKind = 'money' | 'weight' | 'count';

const DECIMAL_MARK: Record<Language, Mark> = { en: '.', tr: ',' };
export const otherMark = (mark: Mark): Mark => (mark === '.' ? ',' : '.');

const NUMBER_WITH: Record<Mark, RegExp> = {
  '.': /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  ',': /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

export interface Digits {
  whole: string;
  /** Undefined without a decimal mark. */
  fraction: string | undefined;
}

/** Reads the text on the assumption that `mark` is its decimal mark. */
export function digitsOf(text: string, mark: Mark): Digits | null {
  const match = NUMBER_WITH[mark].exec(text);
  return match && { whole: (match[1] ?? '').replace(/\D/g, ''), fraction: match[2] };
}

/** The number in units of 10^-places, halves up. */
export function scaled({ whole, fraction = '' }: Digits, places: number): number {
  const padded = fraction.padEnd(places + 1, '0');
  return Number(whole + padded.slice(0, places)) + (padded.charAt(places) >= '5' ? 1 : 0);
}

/** Reads a typed number, or gives null. The keypad's decimal key follows the phone, so both marks work. */
export function parseTyped(typed: string, kind: NumberKind, language: Language): number | null {
  const own = DECIMAL_MARK[language];
  const [home, foreign] = [own, otherMark(own)].map((mark) => digitsOf(typed.trim(), mark));
  // Only the likes of "1.250" read both ways. A weight takes it as a fraction; otherwise the language decides.
  const digits =
    home && foreign && kind === 'weight' && home.fraction === undefined ? foreign : (home ?? foreign);
  if (!digits) return null;
  if (kind === 'count') return digits.fraction === undefined ? scaled(digits, 3) : null;
  const places = kind === 'money' ? 2 : 3;
  return (digits.fraction ?? '').length <= places ? scaled(digits, places) : null;
}

function decimalText(value: number | null, places: number, language: Language): string {
  if (value === null) return '';
  const digits = String(Math.abs(value)).padStart(places + 1, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -places)}${DECIMAL_MARK[language]}${digits.slice(-places)}`;
}

const withoutTrailingZeros = (text: string) => text.replace(/[.,]?0*$/, '');

/** Ungrouped, as it goes into a field or a spreadsheet. Null is blank. */
export const plainMoney = (amount: Money | null, language: Language): string =>
  decimalText(amount, 2, language);

export const plainQuantity = (qty: Quantity | null, language: Language): string =>
  withoutTrailingZeros(decimalText(qty, 3, language));

export const plainPercent = (hundredths: number | null, language: Language): string =>
  withoutTrailingZeros(decimalText(hundredths, 2, language));

/** A symbol goes in front and letters go behind: ₺1.250,50 but 1.250,50 TL. */
export function formatMoney(amount: Money, currency: string, language: Language): string {
  const grouped = plainMoney(Math.abs(amount), language).replace(
    /\d(?=(\d{3})+\D)/g,
    `$&${otherMark(DECIMAL_MARK[language])}`,
  );
  const sign = amount < 0 ? '−' : '';
  return /^[a-z]/i.test(currency) ? `${sign}${grouped}\u00a0${currency}` : `${sign}${currency}${grouped}`;
}
