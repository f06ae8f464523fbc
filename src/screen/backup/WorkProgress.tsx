import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '@/components/atom/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';

interface Props {
  label: string;
  /** Nothing is drawn without it. */
  percent: number | null;
  onCancel?: () => void;
}

export function WorkProgress({ percent, ...rest }: Props) {
  return percent === null ? null : <UnderWay percent={percent} {...rest} />;
}

function UnderWay({ label, percent, onCancel }: Props & { percent: number }) {
  const { t } = useTranslation();
  // A phone that goes to sleep would stop the work.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Text variant="second" role="status">
        {label}
      </Text>
      <View>
        <ProgressBar aria-label={label} animatedValue={percent / 100} />
      </View>
      {onCancel && <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />}
    </>
  );
}
