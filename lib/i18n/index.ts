import { createInstance } from 'i18next';
import { createContext, use } from 'react';
import { initReactI18next } from 'react-i18next';
import { Refusal, asProblem } from '@/src/rules/refusal';
import { LANGUAGES, type Language } from '@/src/types/settings';
import { backup } from './backup';
import { common } from './common';
import { csv } from './csv';
import { finder } from './finder';
import { history } from './history';
import { kit } from './kit';
import { ledger } from './ledger';
import { more } from './more';
import { problems } from './problems';
import { purchase } from './purchase';
import { reports } from './reports';
import { sell } from './sell';
import { shell } from './shell';
import { stock } from './stock';
import { kinds, methods, reasons, units } from './terms';

const areas = {
  common,
  problems,
  units,
  methods,
  kinds,
  reasons,
  shell,
  kit,
  backup,
  finder,
  history,
  ledger,
  more,
  purchase,
  reports,
  sell,
  stock,
  csv,
};

/** Holds every Turkish text to the keys of the English one. */
type Texts = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };
const checkedAreas: { [Area in keyof Texts]: Record<Language, Texts[Area]> } = areas;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

const textsIn = (language: Language) =>
  Object.fromEntries(Object.entries(checkedAreas).map(([area, texts]) => [area, texts[language]]));

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textsIn(language) }])),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React escapes by itself, and so do the documents.
  interpolation: { escapeValue: false },
});

export const languageOf = ({ language }: typeof i18n): Language => (language === 'tr' ? 'tr' : 'en');

export const TranslationContext = createContext({ t: i18n.t, i18n });

export const useTranslation = () => use(TranslationContext);

/** Words a refusal or a schema's problem code. Any other error gets the words of what failed. */
export function problemText(
  error: unknown,
  failed: 'common.saveFailed' | 'common.shareFailed' | 'kit.loadFailed' = 'common.saveFailed',
): string {
  if (typeof error === 'string') return i18n.t(`problems.${asProblem(error)}`);
  if (!(error instanceof Refusal)) return i18n.t(failed);
  const text = i18n.t(`problems.${error.problem}`);
  return error.subject ? `${text} (${error.subject})` : text;
}
