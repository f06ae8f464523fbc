// SQLite compares only ASCII sensibly, and localeCompare is slow on Android, so rows carry keys made here.
import type { Language, Party, Product } from '../types/records';

/** Without case or accents. I, İ, ı and i are one letter. */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/[‘’]/g, "'");

const MOST_WORDS = 20;

export const searchWords = (text: string): string[] =>
  fold(text).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);

export const productSearchKey = ({ name, code }: Product): string => fold(`${name} ${code ?? ''}`);

export const partySearchKey = ({ name, phone }: Party): string =>
  fold(`${name} ${phone ?? ''} ${phone?.replace(/\D/g, '') ?? ''}`);

/** "~" sorts after "z", which puts each Turkish letter right behind the one before it in the alphabet. */
const TURKISH_PLACE: Record<string, string> = { ç: 'c~', ğ: 'g~', ı: 'h~', ö: 'o~', ş: 's~', ü: 'u~' };

export function sortKey(name: string, language: Language): string {
  if (language === 'en') return fold(name);
  const lower = name.normalize('NFC').replace(/I/g, 'ı').toLowerCase();
  return fold(lower.replace(/[çğıöşü]/g, (letter) => TURKISH_PLACE[letter] ?? letter));
}

/** Scanners disagree about the leading zeros of a barcode. */
export const codeKey = (code: string): string => (/^\d+$/.test(code) ? code.replace(/^0+/, '') : code);
