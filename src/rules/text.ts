// SQLite compares only ASCII sensibly, and localeCompare is slow on Android, so rows carry keys made here.
import type { Party } from '../types/parties';
import type { Pack, Product } from '../types/products';
import type { ShopRecord } from '../types/records';
import type { Language } from '../types/settings';

/** Without case or accents. I, İ, ı and i are one letter. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/[‘’]/g, "'");

/** Half of an emoji, left by a cut, is not text that a database can keep. */
export const wholeLetters = (text: string) =>
  text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');

/** Cut in the middle, since names such as "Garden table 12" differ at the end. */
export const shortened = (text: string, most: number) =>
  text.length > most + 1 ? wholeLetters(`${text.slice(0, most / 2)}…${text.slice(-most / 2)}`) : text;

const MOST_WORDS = 20;

export const searchWords = (text: string): string[] =>
  fold(text).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);

/** Without case, but with accents: "Drinks" is "drinks", and "Şeker" is not "Seker". */
export const caseKey = (text: string): string => text.normalize('NFC').replace(/[İı]/g, 'i').toLowerCase();

const digitsIn = (text: string) => text.replace(/\D/g, '');

/** Two phone numbers are the same if their last ten digits are. */
export const phoneKey = (phone: string): string => digitsIn(phone).slice(-10);

/** The product's codes and its pack's. */
export const codesOf = ({ codes, pack }: { codes: string[]; pack: Partial<Pack> | null }): string[] =>
  pack?.code ? [...codes, pack.code] : codes;

export const productSearchKey = (product: Product): string =>
  fold([product.name, ...codesOf(product)].join(' '));

export const partySearchKey = ({ name, phone }: Party): string =>
  fold(`${name} ${phone ?? ''} ${digitsIn(phone ?? '')}`);

/** The words that are a record's own: its note and the labels of its open lines. Most records have none. */
export function recordSearchKey({ note, lines }: ShopRecord): string | null {
  const labels = lines.map((line) => (line.productId === null ? line.name : null));
  return fold([note, ...labels].filter(Boolean).join(' ')) || null;
}

/** The ledger also looks in notes, and finds the digits of a name or a note however they were spaced. */
export const ledgerSearchKey = (party: Party): string =>
  [partySearchKey(party), fold(party.note ?? ''), digitsIn(party.name), digitsIn(party.note ?? '')].join(' ');

const PHONE_LIKE = /[+(]*\d[\d\s().-]{2,}\d\)?/g;
const COUNTRY_CODE = /^\(?(\+|00)\d{1,3}[\s().-]+(?=\d)/;

/** A phone number, or the start of one, becomes one word that every spelling of it holds. */
export const ledgerSearchWords = (text: string): string[] =>
  searchWords(
    text.replace(PHONE_LIKE, (phone) => ` ${phoneKey(phone.replace(COUNTRY_CODE, '')).replace(/^0/, '')} `),
  );

/** "~" sorts after "z", which puts each Turkish letter right behind the one before it in the alphabet. */
const TURKISH_PLACE: Record<string, string> = { ç: 'c~', ğ: 'g~', ı: 'h~', ö: 'o~', ş: 's~', ü: 'u~' };

export function sortKey(name: string, language: Language): string {
  if (language === 'en') return fold(name);
  const lower = name.normalize('NFC').replace(/I/g, 'ı').toLowerCase();
  return fold(lower.replace(/[çğıöşü]/g, (letter) => TURKISH_PLACE[letter] ?? letter));
}

/** The sizes and colours of a family stay together, in the order given. */
export const productSortKey = ({ name, family }: Product, language: Language): string =>
  family
    ? `${sortKey(family.name, language)}\t${family.id}\t${String(family.position).padStart(6, '0')}`
    : sortKey(name, language);

/** Scanners disagree about the leading zeros of a barcode. */
export const codeKey = (code: string): string => (/^\d+$/.test(code) ? code.replace(/^0+/, '') : code);
