import { createFormat, type Format } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useSettings } from './useSettings';

export function useFormat(): Format {
  const { i18n } = useTranslation();
  const { currency } = useSettings();
  return createFormat(i18n.language === 'tr' ? 'tr' : 'en', currency);
}
