import { useState } from 'react';
import { Notice } from '@/components/molecules/Notice/Notice';
import { TypedConsent } from '@/components/molecules/TypedConsent/TypedConsent';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import type { Restore } from '@/src/hooks/useRestore';
import { useSettings } from '@/src/hooks/useSettings';
import { useShopState } from '@/src/store/shop';
import type { BackupSummary } from '@/src/types/backup';
import { WorkProgress } from './WorkProgress';

const COUNTS = ['products', 'parties', 'sales'] as const;

/** The check of a file or a copy, and then the question. */
export function RestoreSteps({ restore }: { restore: Restore }) {
  const { t } = useTranslation();
  const { percent, summary, cancel } = restore;
  return (
    <>
      <Notice text={restore.checkError} />
      <Sheet visible={percent !== null} title={t('backup.checking')} onClose={cancel}>
        <WorkProgress label={t('backup.nothingYet')} percent={percent} onCancel={cancel} />
      </Sheet>
      {summary && <RestoreQuestion summary={summary} restore={restore} />}
    </>
  );
}

function RestoreQuestion({ summary, restore }: { summary: BackupSummary; restore: Restore }) {
  const { t } = useTranslation();
  const time = useFormat().moment(summary.savedAt);
  const hasShop = useSettings().shopName !== '';
  const inTrouble = useShopState((state) => state.trouble !== null);
  const [agreed, setAgreed] = useState(false);
  return (
    <ConfirmDialog
      visible
      danger
      title={t('backup.confirmTitle', { shop: summary.shopName })}
      message={inTrouble ? t('backup.lostAfter', { time }) : hasShop ? t('backup.replaces') : undefined}
      confirmLabel={t('backup.replace')}
      disabled={!agreed}
      busy={restore.pending}
      error={restore.swapError}
      onConfirm={restore.confirm}
      onCancel={restore.cancel}
    >
      <ValueRow label={t('backup.savedAt')} value={time} />
      {COUNTS.map((count) => (
        <ValueRow key={count} label={t(`backup.${count}`)} value={String(summary[count])} />
      ))}
      <TypedConsent word={t('backup.word')} onChange={setAgreed} />
    </ConfirmDialog>
  );
}
