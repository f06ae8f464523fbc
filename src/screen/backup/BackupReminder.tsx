import { Notice } from '@/components/molecules/Notice/Notice';
import { useTranslation } from '@/lib/i18n';
import { useNav } from '@/src/hooks/navigation';
import { useUnsaved } from './useUnsaved';

/** Draws nothing until records have gone a week without a backup. */
export function BackupReminder() {
  const { t } = useTranslation();
  const nav = useNav();
  const { text, due } = useUnsaved();
  if (!due) return null;
  return (
    <Notice
      quiet
      tone="amber"
      text={text}
      action={{ label: t('backup.backUp'), onPress: () => nav.navigate('Backup') }}
    />
  );
}
