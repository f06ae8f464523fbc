import { getLocales } from 'expo-localization';
import { LANGUAGES, type Language } from '@/src/types/settings';

/** The first of the owner's preferred languages that the app speaks, or English. */
export function phoneLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) => LANGUAGES.find((code) => code === languageCode));
  return spoken.find(Boolean) ?? 'en';
}
