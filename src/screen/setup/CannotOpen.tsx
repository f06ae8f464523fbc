import { Button } from '@/components/atom/Button/Button';
import { useTranslation } from '@/lib/i18n';
import { Interruption } from './Interruption';

export type Trouble = 'damaged' | 'newer' | 'elsewhere' | 'failed';

interface Props {
  trouble: Trouble;
  onRetry: () => void;
  onSetAside: () => void;
}

export function CannotOpen({ trouble, onRetry, onSetAside }: Props) {
  const { t } = useTranslation();
  return (
    <Interruption
      icon="database-alert-outline"
      title={t(`shell.${trouble}Title`)}
      body={t(`shell.${trouble}Body`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {trouble === 'damaged' && <Button kind="secondary" label={t('shell.setAside')} onPress={onSetAside} />}
    </Interruption>
  );
}
