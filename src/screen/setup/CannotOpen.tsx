import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { useRecovery } from '@/src/hooks/useRecovery';
import { useRestore, useSafetyCopies } from '@/src/hooks/useRestore';
import { isUsable } from '@/src/rules/safetyCopies';
import { RestoreFlow } from '@/src/screen/backup/RestoreFlow';
import { RestoreSteps } from '@/src/screen/backup/RestoreSteps';
import { WorkProgress } from '@/src/screen/backup/WorkProgress';
import { ShareErrors } from '@/src/screen/more/ShareErrors';
import { useShopState } from '@/src/store/shop';
import type { Trouble } from '@/src/types/safety';
import { Interruption } from './Interruption';

export function CannotOpen({ trouble }: { trouble: Trouble }) {
  const { t } = useTranslation();
  const { kind, ...recovery } = useRecovery(trouble);
  const copies = useSafetyCopies().data?.filter(isUsable);
  const [asking, setAsking] = useState(false);
  const damaged = kind === 'damaged';
  const retry = (
    <>
      <Button
        kind={damaged ? 'text' : 'primary'}
        label={t(damaged ? 'backup.checkAgain' : 'common.retry')}
        busy={recovery.checking}
        onPress={recovery.retry}
      />
      <WorkProgress
        label={t('backup.checking')}
        percent={recovery.percent}
        onCancel={damaged ? recovery.cancel : undefined}
      />
      <Notice text={recovery.checkError} />
    </>
  );
  return (
    <Interruption icon="database-alert-outline" title={t(`shell.${kind}Title`)} body={t(`shell.${kind}Body`)}>
      {!damaged && retry}
      {(damaged || kind === 'failed') && copies && <WaysBack main={damaged} takenAt={copies[0]?.takenAt} />}
      {trouble.readable && (
        <Button
          kind="text"
          label={t('backup.browse')}
          onPress={() => useShopState.setState({ browsing: true })}
        />
      )}
      {damaged && retry}
      {damaged && copies?.length === 0 && (
        <Button kind="text" label={t('backup.startEmpty')} onPress={() => setAsking(true)} />
      )}
      {kind === 'failed' && <ShareErrors />}
      <ConfirmDialog
        visible={asking}
        danger
        title={t('backup.startEmpty')}
        message={t('backup.emptyMessage')}
        confirmLabel={t('backup.emptyNow')}
        busy={recovery.emptying}
        error={recovery.emptyError}
        onConfirm={recovery.startEmpty}
        onCancel={() => setAsking(false)}
      />
    </Interruption>
  );
}

/** The latest safety copy, if there is one, or a file. */
function WaysBack({ main, takenAt }: { main: boolean; takenAt: string | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const restore = useRestore();
  return (
    <>
      {takenAt && (
        <>
          <Notice quiet tone="amber" text={t('backup.latestCopy', { time: format.moment(takenAt) })} />
          <Button
            kind={main ? 'primary' : 'secondary'}
            icon="backup-restore"
            label={t('backup.bringBack')}
            onPress={() => restore.fromCopy(null)}
          />
        </>
      )}
      <RestoreSteps restore={restore} />
      <RestoreFlow main={main && !takenAt} />
    </>
  );
}
