import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { useTranslation } from '@/lib/i18n';
import { useBackupExport } from '@/src/hooks/useBackup';
import { useDevice } from '@/src/hooks/useDevice';
import { WorkProgress } from './WorkProgress';

export function ExportFlow({ shareOnly }: { shareOnly?: boolean }) {
  const { t } = useTranslation();
  const { canSaveToFolder } = useDevice();
  const { busy, percent, error, cancel, share, saveToFolder } = useBackupExport();
  return (
    <>
      <Button
        label={t('backup.share')}
        kind={shareOnly ? 'tonal' : 'primary'}
        icon="export-variant"
        disabled={busy}
        onPress={share}
      />
      {canSaveToFolder && !shareOnly && (
        <Button
          label={t('backup.toFolder')}
          kind="secondary"
          icon="folder-outline"
          disabled={busy}
          onPress={saveToFolder}
        />
      )}
      <WorkProgress label={t('backup.writing')} percent={percent} onCancel={cancel} />
      <Notice text={error} />
    </>
  );
}
