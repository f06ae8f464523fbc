import { Notice } from '@/components/molecules/Notice/Notice';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { dayOf } from '@/src/rules/days';

/** Draws nothing until records have gone a week without a backup. */
export function BackupReminder() {
  const { t } = useTranslation();
  const nav = useNav();
  const format = useFormat();
  const status = useRead('backupStatus').data;
  if (!status?.remind || !status.unsavedSince) return null;
  return (
    <Notice
      standing
      tone="amber"
      text={t('backup.unsavedSince', { day: format.day(dayOf(status.unsavedSince)) })}
      action={{ label: t('backup.backUp'), onPress: () => nav.navigate('Backup') }}
    />
  );
}
