import { getLocales } from 'expo-localization';

/** The first of the owner's preferred languages that the app speaks, or English. */
export function phoneLanguage(): 'en' | 'tr' {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find((code) => code === 'en' || code === 'tr') ?? 'en';
}
