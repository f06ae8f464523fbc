import { useState } from 'react';
import { TypedConsent } from '@/components/molecules/TypedConsent/TypedConsent';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { problemText, useTranslation } from '@/lib/i18n';
import { useErase } from '@/src/hooks/useErase';

export function EraseDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const erase = useErase();
  const [confirmed, setConfirmed] = useState(false);
  return (
    <ConfirmDialog
      visible
      danger
      title={t('more.erase')}
      message={t('more.eraseWarning')}
      confirmLabel={t('more.eraseNow')}
      disabled={!confirmed}
      busy={erase.isPending}
      error={erase.error && problemText(erase.error)}
      onConfirm={() => erase.mutate()}
      onCancel={onClose}
    >
      <TypedConsent word={t('more.eraseWord')} onChange={setConfirmed} />
    </ConfirmDialog>
  );
}
