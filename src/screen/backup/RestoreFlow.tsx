import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { TypedConsent } from '@/components/molecules/TypedConsent/TypedConsent';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { useTranslation } from '@/lib/i18n';
import { useRestore } from '@/src/hooks/useBackup';
import { useFormat } from '@/src/hooks/useFormat';
import type { BackupSummary } from '@/src/types/backup';
import { WorkProgress } from './WorkProgress';

const COUNTS = ['products', 'parties', 'sales', 'records'] as const;

/** Needs neither settings nor a navigator, so that the first run can offer it too. */
export function RestoreFlow() {
  const { t } = useTranslation();
  const restore = useRestore();
  const checking = restore.summary ? null : restore.percent;
  return (
    <>
      <Button
        label={t('backup.restore')}
        kind="secondary"
        icon="backup-restore"
        busy={checking !== null}
        onPress={restore.pick}
      />
      <WorkProgress label={t('backup.checking')} percent={checking} />
      <Notice text={restore.fileError} />
      {restore.summary && <RestoreQuestion summary={restore.summary} restore={restore} />}
    </>
  );
}

interface QuestionProps {
  summary: BackupSummary;
  restore: ReturnType<typeof useRestore>;
}

function RestoreQuestion({ summary, restore }: QuestionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [agreed, setAgreed] = useState(false);
  return (
    <ConfirmDialog
      visible
      danger
      title={t('backup.confirmTitle', { shop: summary.shopName })}
      message={t('backup.replaces')}
      confirmLabel={t('backup.replace')}
      disabled={!agreed}
      busy={restore.pending}
      error={restore.restoreError}
      onConfirm={restore.confirm}
      onCancel={restore.cancel}
    >
      <ValueRow label={t('backup.savedAt')} value={format.moment(summary.savedAt)} />
      {COUNTS.map((count) => (
        <ValueRow key={count} label={t(`backup.${count}`)} value={String(summary[count])} />
      ))}
      <TypedConsent word={t('backup.word')} onChange={setAgreed} />
      <WorkProgress label={t('backup.restoring')} percent={restore.percent} />
    </ConfirmDialog>
  );
}
