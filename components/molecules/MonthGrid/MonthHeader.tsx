import { View } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';

interface Props {
  month: Pick<Date, 'getMonth' | 'getFullYear'>;
  addMonth: (months: number) => void;
}

/** Replaces the library's header, whose arrows are small and have no names. */
export function MonthHeader({ month, addMonth }: Props) {
  const { t } = useTranslation();
  const [sunday, ...otherDays] = t('kit.weekdaysShort').split(' ');
  return (
    <>
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          tone="accent"
          label={t('kit.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text variant="money" align="center" aria-live="polite" style={layout.fill}>
          {`${t('kit.months').split(' ')[month.getMonth()]} ${month.getFullYear()}`}
        </Text>
        <IconButton
          icon="chevron-right"
          tone="accent"
          label={t('kit.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={{ flexDirection: 'row' }}>
        {[...otherDays, sunday].map((day) => (
          <Text key={day} variant="caption" align="center" style={layout.fill}>
            {day}
          </Text>
        ))}
      </View>
    </>
  );
}
