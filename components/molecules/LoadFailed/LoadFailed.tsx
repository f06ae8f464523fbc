import { Empty } from '@/components/molecules/Empty/Empty';
import { useTranslation } from '@/lib/i18n';

export function LoadFailed({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Empty
      icon="alert-circle-outline"
      title={t('kit.loadFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
