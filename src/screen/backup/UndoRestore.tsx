import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { useTranslation } from '@/lib/i18n';
import { useUndoRestore } from '@/src/hooks/useBackup';

export function UndoRestore() {
  const { t } = useTranslation();
  const { undo, pending, error } = useUndoRestore();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label={t('backup.undo')} kind="text" icon="undo" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        danger
        title={t('backup.undo')}
        message={t('backup.undoMessage')}
        confirmLabel={t('backup.undoNow')}
        busy={pending}
        error={error}
        onConfirm={async () => setAsking(!(await undo()))}
        onCancel={() => setAsking(pending)}
      />
    </>
  );
}
