import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { dayOf } from '@/src/rules/days';

/** What no backup holds yet, in words, and whether it has waited long enough for a reminder. */
export function useUnsaved() {
  const { t } = useTranslation();
  const format = useFormat();
  const { unsavedSince, remind = false } = useRead('backupStatus').data ?? {};
  const text = unsavedSince ? t('backup.unsavedSince', { day: format.day(dayOf(unsavedSince)) }) : null;
  return { text, due: remind };
}
