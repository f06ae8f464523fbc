import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { useTranslation } from '@/lib/i18n';
import { useBackupExport } from '@/src/hooks/useBackup';
import { useDevice } from '@/src/hooks/useDevice';
import { WorkProgress } from './WorkProgress';

export function ExportFlow() {
  const { t } = useTranslation();
  const { canSaveToFolder } = useDevice();
  const { percent, error, asking, answer, share, saveToFolder } = useBackupExport();
  const busy = percent !== null;
  return (
    <>
      <Button label={t('backup.share')} icon="export-variant" disabled={busy} onPress={share} />
      {canSaveToFolder && (
        <Button
          label={t('backup.toFolder')}
          kind="secondary"
          icon="folder-outline"
          disabled={busy}
          onPress={saveToFolder}
        />
      )}
      <WorkProgress label={t('backup.writing')} percent={percent} />
      <Notice text={error} />
      <ConfirmDialog
        visible={asking}
        title={t('backup.keptTitle')}
        message={t('backup.keptMessage')}
        confirmLabel={t('backup.kept')}
        cancelLabel={t('backup.notKept')}
        onConfirm={() => answer(true)}
        onCancel={() => answer(false)}
      />
    </>
  );
}
