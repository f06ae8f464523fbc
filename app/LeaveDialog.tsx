import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { useTranslation } from '@/lib/i18n';
import { useLeaving } from '@/src/store/leaving';

const close = () => useLeaving.setState({ proceed: null });

export function LeaveDialog() {
  const { t } = useTranslation();
  const proceed = useLeaving((state) => state.proceed);
  return (
    <ConfirmDialog
      danger
      visible={proceed !== null}
      title={t('shell.leaveTitle')}
      message={t('shell.leaveBody')}
      confirmLabel={t('shell.leave')}
      onCancel={close}
      onConfirm={() => {
        close();
        proceed?.();
      }}
    />
  );
}
