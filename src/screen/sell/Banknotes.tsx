import { View } from 'react-native';
import { Tap, chosenProps } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { size, space, themedStyles } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { cashDue, likelyNotes } from '@/src/rules/sale';
import { showSheet } from '@/src/store/till';
import type { Cart } from '@/src/types/drafts';
import type { Money } from '@/src/types/records';

const withoutMinorUnits = (amount: string) => amount.replace(/[.,]00(?!\d)/, '');

/** The cash that was handed over, in one tap. */
export function Banknotes({ cart: { cardPart, tendered }, due }: { cart: Cart; due: Money }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useFormat();
  const { update } = useCartActions();
  const notes = likelyNotes(Math.max(cashDue(due, cardPart), 0));
  const typed = tendered !== null && !notes.includes(tendered);

  const note = (label: string, chosen: boolean, onPress: () => void) => (
    <Tap
      key={label}
      aria-label={label}
      meaning={String(chosen)}
      {...chosenProps(chosen)}
      onPress={onPress}
      style={styles.target}
    >
      <Text
        variant="label"
        align="center"
        tone={chosen ? 'onAccent' : 'green'}
        style={[styles.note, chosen && styles.chosen]}
      >
        {withoutMinorUnits(label)}
      </Text>
    </Tap>
  );

  return (
    <View role="group" aria-label={t('sell.tendered')} style={styles.row}>
      <Text variant="caption" style={styles.label}>
        {t('sell.tendered')}
      </Text>
      {notes.map((sum) =>
        note(money(sum), sum === tendered, () => update({ tendered: sum === tendered ? null : sum })),
      )}
      {note(typed ? money(tendered) : t('sell.otherAmount'), typed, () =>
        showSheet({ is: 'part', part: 'tendered' }),
      )}
    </View>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  label: { width: '100%', marginBottom: -2 },
  target: { flexGrow: 1, minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  note: {
    paddingVertical: 9,
    paddingHorizontal: space.sm / 2,
    overflow: 'hidden',
    borderRadius: space.xs,
    backgroundColor: tones.green.tint,
  },
  chosen: { backgroundColor: tones.green.text },
}));
