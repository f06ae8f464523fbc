import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Segments } from '@/components/molecules/Segments/Segments';
import { RangePicker } from '@/components/organisms/RangePicker/RangePicker';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, size, space } from '@/lib/theme';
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

  return (
    <View>
      <Segments
        options={PRESETS.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
        value={presetOf(range)}
        onChange={onChange}
      />
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('reports.earlier')}
          onPress={() => choose(steppedRange(range, -1))}
        />
        <Tap onPress={() => setPicking(true)} style={styles.dates}>
          <Text variant="name" align="center">
            {rangeText(range, format)}
          </Text>
          <View style={styles.invitation}>
            <Icon name="calendar-blank-outline" size={16} tone="accent" />
            <Text variant="label" tone="accent">
              {t('reports.custom')}
            </Text>
          </View>
        </Tap>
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
        formatRange={(days) => rangeText(days, format)}
        onClose={() => setPicking(false)}
        onPick={(days) => {
          setPicking(false);
          choose(days);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flex: 1, minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
  invitation: { ...layout.row, gap: space.xs },
});
