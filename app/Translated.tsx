import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TranslationContext } from '@/lib/i18n';

/** Follows the language once for the whole app. The library's own hook copies the i18next instance for each row. */
export function Translated({ children }: { children: ReactNode }) {
  const { t, i18n } = useTranslation();
  return <TranslationContext value={{ t, i18n }}>{children}</TranslationContext>;
}
