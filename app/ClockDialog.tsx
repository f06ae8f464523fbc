import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { useTranslation } from '@/lib/i18n';
import { useClockQuestion } from '@/src/hooks/clock';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';

export function ClockDialog() {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { doubt, answer } = useClockQuestion();
  if (!doubt) return null;
  return (
    <ConfirmDialog
      visible
      title={t('shell.clock.title')}
      message={t(`shell.clock.${doubt.side}`)}
      confirmLabel={t('shell.clock.right')}
      cancelLabel={t('shell.clock.wrong')}
      onConfirm={() => answer(true)}
      onCancel={() => answer(false)}
    >
      <View>
        <ValueRow strong label={t('shell.clock.phone')} value={format.moment(doubt.clockAt)} />
        <ValueRow label={t('shell.clock.latest')} value={format.moment(doubt.latestAt)} />
      </View>
      {doubt.side === 'behind' && (
        <Button
          kind="text"
          label={t('shell.clock.showLatest')}
          onPress={() => {
            answer(false);
            nav.navigate('Record', { id: doubt.recordId });
          }}
        />
      )}
    </ConfirmDialog>
  );
}
