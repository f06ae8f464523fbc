import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { MonthGrid } from '@/components/molecules/MonthGrid/MonthGrid';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { inOrder, oneDay } from '@/src/rules/days';
import type { Day, DayRange } from '@/src/types/records';

interface Props {
  visible: boolean;
  value: DayRange;
  /** No later day can be chosen. */
  today: Day;
  /** Spells out the days that are marked. */
  formatRange: (range: DayRange) => string;
  onPick: (range: DayRange) => void;
  onClose: () => void;
}

export function RangePicker({ visible, onClose, ...rest }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('kit.pickRange')} onClose={onClose}>
      <RangeCalendar {...rest} />
    </Sheet>
  );
}

function RangeCalendar({ value, today, formatRange, onPick }: Omit<Props, 'visible' | 'onClose'>) {
  const { t } = useTranslation();
  const [range, setRange] = useState(value);
  const [started, setStarted] = useState(false);
  return (
    <>
      <View aria-live="polite">
        <Text variant="name" tone="accent">
          {formatRange(range)}
        </Text>
        <Text variant="second">{t(started ? 'kit.pickEnd' : 'kit.pickStart')}</Text>
      </View>
      <MonthGrid
        marked={range}
        max={today}
        onPick={(day) => {
          setRange(started ? inOrder(range.from, day) : oneDay(day));
          setStarted(!started);
        }}
      />
      <Button label={t('kit.apply')} onPress={() => onPick(range)} />
    </>
  );
}
