import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { usePinRecovery } from '@/src/hooks/usePinRecovery';
import { Interruption } from './Interruption';

export function UnreadablePin() {
  const { t } = useTranslation();
  const { secondsLeft, remove, pending, error } = usePinRecovery();
  const time = `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`;
  return (
    <Interruption icon="lock-alert-outline" title={t('more.unreadableTitle')} body={t('more.unreadableBody')}>
      <Text tone="muted">{t(secondsLeft > 0 ? 'more.unreadableWait' : 'more.unreadableStill')}</Text>
      {secondsLeft > 0 && (
        <Text role="timer" variant="title" align="center">
          {time}
        </Text>
      )}
      <Notice text={error} />
      <Button
        large
        label={t('more.openWithoutPin')}
        disabled={secondsLeft > 0}
        busy={pending}
        onPress={remove}
      />
    </Interruption>
  );
}
