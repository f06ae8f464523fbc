import { useState } from 'react';
import { Chip } from '@/components/atom/Chip/Chip';
import { RangePicker } from '@/components/organisms/RangePicker/RangePicker';
import { useTranslation } from '@/lib/i18n';
import { rangeText } from '@/src/documents/reportWords';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { oneDay } from '@/src/rules/days';
import type { DayRange } from '@/src/types/records';

interface Props {
  /** Left out, it is all days. */
  range?: DayRange;
  onChange: (range?: DayRange) => void;
}

/** Narrows a list to some days. Pressed again, it lets them go. */
export function DateChip({ range, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  if (range)
    return <Chip selected icon="close" label={rangeText(range, format)} onPress={() => onChange()} />;
  return (
    <>
      <Chip icon="calendar-blank-outline" label={t('sell.day')} onPress={() => setPicking(true)} />
      <RangePicker
        visible={picking}
        value={oneDay(today)}
        today={today}
        formatRange={(days) => rangeText(days, format)}
        onClose={() => setPicking(false)}
        onPick={(days) => {
          setPicking(false);
          onChange(days);
        }}
      />
    </>
  );
}
