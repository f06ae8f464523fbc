import { useState } from 'react';
import { Field } from '@/components/molecules/Field/Field';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { problemText, useTranslation } from '@/lib/i18n';
import { useErase } from '@/src/hooks/useErase';
import { fold } from '@/src/rules/text';

export function EraseDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const erase = useErase();
  const [confirmed, setConfirmed] = useState(false);
  const word = t('more.eraseWord');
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
      <Field
        label={t('more.typeToErase', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(text) => setConfirmed(fold(text.trim()) === fold(word))}
      />
    </ConfirmDialog>
  );
}
