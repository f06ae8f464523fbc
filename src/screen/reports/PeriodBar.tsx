import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { RangePicker } from '@/components/organisms/RangePicker/RangePicker';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { rangeText } from '@/src/documents/reportWords';
import { useFormat } from '@/src/hooks/useFormat';
import { PRESETS, presetRange, sameRange, steppedRange, type Preset } from '@/src/rules/days';
import type { Day, DayRange } from '@/src/types/records';

interface Props {
  range: DayRange;
  today: Day;
  onChange: (period: Preset | DayRange) => void;
}

export function PeriodBar({ range, today, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const presetOf = (days: DayRange) => PRESETS.find((preset) => sameRange(presetRange(preset, today), days));
  const choose = (days: DayRange) => onChange(presetOf(days) ?? days);
  const chosen = presetOf(range);

  return (
    <View>
      <ChipRow wrap>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`reports.presets.${preset}`)}
            selected={preset === chosen}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          icon="calendar"
          label={t('reports.custom')}
          selected={!chosen}
          onPress={() => setPicking(true)}
        />
      </ChipRow>
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('reports.earlier')}
          onPress={() => choose(steppedRange(range, -1))}
        />
        <Text variant="name" align="center" style={layout.fill}>
          {rangeText(range, format)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('reports.later')}
          disabled={range.to >= today}
          onPress={() => choose(steppedRange(range, 1))}
        />
      </View>
      <RangePicker
        visible={picking}
        value={range}
        today={today}
        onClose={() => setPicking(false)}
        onPick={(days) => {
          setPicking(false);
          choose(days);
        }}
      />
    </View>
  );
}
