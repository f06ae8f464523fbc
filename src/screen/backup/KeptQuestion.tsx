import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { useTranslation } from '@/lib/i18n';
import { useKeptQuestion } from '@/src/hooks/useBackup';

/** Follows the share sheet, on whichever screen the owner is by then. */
export function KeptQuestion() {
  const { t } = useTranslation();
  const { asking, error, confirm, dismiss } = useKeptQuestion();
  return (
    <ConfirmDialog
      visible={asking}
      title={t('backup.keptTitle')}
      message={t('backup.keptMessage')}
      confirmLabel={t('backup.kept')}
      cancelLabel={t('backup.notKept')}
      error={error}
      onConfirm={confirm}
      onCancel={dismiss}
    />
  );
}
