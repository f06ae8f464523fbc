import { StyleSheet, View } from 'react-native';
import { Tap, chosenProps } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { AGE_BANDS } from '@/src/rules/balance';
import { DUE_SPANS } from '@/src/rules/dues';
import type { PartyType } from '@/src/types/records';

interface Props {
  type: PartyType;
  by: 'age' | 'due';
  chosen: number | null;
  onChoose: (band: number | null) => void;
}

/** What is owed, by its age or by when it is due. A tile filters the list; pressing it again clears the filter. */
export function Bands({ type, by, chosen, onChoose }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useFormat();
  const amounts = useRead('ledgerBands', type, by).data;
  const bands =
    by === 'due'
      ? DUE_SPANS.map((span) => ({ label: t(`ledger.due.spans.${span}`), alarming: span === 'overdue' }))
      : AGE_BANDS.map((from, band) => {
          const next = AGE_BANDS[band + 1];
          return next === undefined
            ? { label: t('ledger.lastBand', { from: from - 1 }), alarming: true }
            : { label: t('ledger.band', { from, to: next - 1 }), alarming: false };
        });
  return (
    <View style={styles.tiles}>
      {bands.map(({ label, alarming }, band) => {
        const selected = band === chosen;
        const amount = amounts?.[band];
        const plain = alarming && amount ? 'red' : 'text';
        return (
          <Tap
            key={label}
            {...chosenProps(selected)}
            onPress={() => onChoose(selected ? null : band)}
            style={[styles.tile, by === 'age' && styles.half, selected && styles.selected]}
          >
            <Text variant="caption" tone={selected ? 'onAccent' : 'muted'}>
              {label}
            </Text>
            <Text variant="label" tone={selected ? 'onAccent' : plain}>
              {amount === undefined ? '…' : money(amount)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: { ...layout.tiles, gap: space.xs, paddingBottom: space.xs },
  tile: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.tileLine,
    backgroundColor: colors.panel,
  },
  half: { minWidth: '48%' },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
