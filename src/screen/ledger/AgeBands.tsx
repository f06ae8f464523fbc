import { ScrollView, StyleSheet } from 'react-native';
import { Tap, chosenProps } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { AGE_BANDS } from '@/src/rules/balance';
import type { Money } from '@/src/types/records';

interface Props {
  amounts: Money[];
  chosen: number | null;
  onChoose: (band: number | null) => void;
}

/** What is owed, by the age of the debt. A tile filters the list; pressing it again clears the filter. */
export function AgeBands({ amounts, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {AGE_BANDS.map((from, band) => {
        const next = AGE_BANDS[band + 1];
        const selected = band === chosen;
        const amount = amounts[band] ?? 0;
        const plain = next === undefined && amount > 0 ? 'red' : 'text';
        return (
          <Tap
            key={from}
            {...chosenProps(selected)}
            onPress={() => onChoose(selected ? null : band)}
            style={[styles.tile, selected && styles.selected]}
          >
            <Text variant="caption" tone={selected ? 'onAccent' : 'muted'}>
              {next === undefined
                ? t('ledger.lastBand', { from: from - 1 })
                : t('ledger.band', { from, to: next - 1 })}
            </Text>
            <Text variant="label" tone={selected ? 'onAccent' : plain}>
              {money(amount)}
            </Text>
          </Tap>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { ...layout.columns, flexGrow: 1 },
  tile: {
    flexGrow: 1,
    minHeight: size.touch,
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.tileLine,
    backgroundColor: colors.panel,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
