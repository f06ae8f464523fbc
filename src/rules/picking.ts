// What the text in a picker's box asks for, and how well a name answers it.
import type { Product } from '../types/products';
import type { Quantity } from '../types/records';
import { parseTyped } from './numbers';
import { fold, searchWords } from './text';

export interface Request {
  /** The 3 of "3*tea", or the 2 of "2 ekmek". */
  count: Quantity | null;
  rest: string;
  /** A count without a star may begin a name, such as "7 Up". This is that beginning, folded. */
  opening: string | null;
}

const COUNTED = /^(\d{1,4}(?:[.,]\d{1,3})?)(?:\s*([*×])|\s)\s*(.*)$/;

export function requestIn(typed: string): Request {
  const text = typed.trim();
  const [, number = '', star, rest = ''] = COUNTED.exec(text) ?? [];
  const count = parseTyped(number, 'weight', 'en');
  if (!count) return { count: null, rest: text, opening: null };
  return { count, rest, opening: star ? null : searchWords(text).slice(0, 2).join(' ') };
}

/** How many of this product the text asks for, if it says. */
export function countFor(typed: string, { name }: Pick<Product, 'name'>): Quantity | null {
  const { count, opening } = requestIn(typed);
  return opening !== null && ` ${fold(name)}`.includes(` ${opening}`) ? null : count;
}

/** Words are parted by these. The hyphen is last, so that they can stand in a character class. */
export const WORD_BREAKS = ' (),./-';

const SOFTENED: Record<string, string> = { k: 'g', p: 'b', t: 'd' };
const SHORTEST_SOFTENED = 4;

/** A folded word, and what Turkish makes of it in a compound: "ekmek" is "ekmeği" in "Köy Ekmeği". */
export function wordForms(word: string): string[] {
  const soft = word.length >= SHORTEST_SOFTENED && SOFTENED[word.slice(-1)];
  return soft ? [word, ...['i', 'u'].map((vowel) => word.slice(0, -1) + soft + vowel)] : [word];
}

export const looksLikeCode = (text: string): boolean => /\d/.test(text) && !/\s/.test(text);

/** A barcode that was scanned behind something typed. `burst` came at a scanner's pace, so it has no typed digit. */
export function barcodeEnding(text: string, burst: string | null): string | null {
  const digits = /\D(\d{8,})$/.exec(text)?.[1] ?? null;
  return burst !== null && digits?.endsWith(burst) ? burst : digits;
}

/** What a new product takes from a search that found nothing: digits as its code, and words as its name. */
export function productFromSearch(typed: string): { code?: string; name: string } {
  const { rest, opening } = requestIn(typed);
  const words = (opening === null ? rest : typed).split(/\s+/).filter(Boolean);
  const code = words.find((word) => (words.length === 1 ? /^\d+$/ : /^\d{6,}$/).test(word));
  return { code, name: words.filter((word) => word !== code).join(' ') };
}
