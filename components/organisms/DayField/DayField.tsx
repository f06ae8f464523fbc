import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { MonthGrid } from '@/components/molecules/MonthGrid/MonthGrid';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { space, themedStyles } from '@/lib/theme';
import { oneDay } from '@/src/rules/days';
import type { Day } from '@/src/types/records';

interface Props {
  label: string;
  value: Day;
  /** No later day can be chosen. */
  today: Day;
  onChange: (day: Day) => void;
  formatDay: (day: Day) => string;
}

export function DayField({ label, value, today, onChange, formatDay }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Button
        kind="secondary"
        icon="calendar-blank-outline"
        label={value === today ? t('common.today') : formatDay(value)}
        style={styles.button}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <MonthGrid
          marked={oneDay(value)}
          max={today}
          onPick={(day) => {
            setOpen(false);
            onChange(day);
          }}
        />
      </Sheet>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.xs },
  button: { justifyContent: 'flex-start', borderColor: colors.inputLine },
}));
