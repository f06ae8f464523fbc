import { View } from 'react-native';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { radius, space, themedStyles } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { PARTY_TYPES, type PartyType } from '@/src/types/records';
import type { LedgerSide } from '@/src/types/reports';

interface Props {
  sides: Record<PartyType, LedgerSide> | undefined;
  value: PartyType;
  onChange: (type: PartyType) => void;
}

/** Customers or suppliers. Each half carries its side's total, so both are always in view. */
export function SideSwitch({ sides, value, onChange }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <View role="radiogroup" style={styles.group}>
      {PARTY_TYPES.map((type) => {
        const chosen = type === value;
        return (
          <Tap
            key={type}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(type)}
            style={[styles.side, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'onAccent' : 'text'}>
              {t(`ledger.${type}.many`)}
            </Text>
            <Text variant="money" tone={chosen ? 'onAccent' : 'accent'}>
              {sides ? money(sides[type].owed) : '…'}
            </Text>
            <Text variant="caption" tone={chosen ? 'onAccent' : 'muted'}>
              {t(`ledger.${type}.total`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.tile,
    backgroundColor: colors.panel,
  },
  side: { flexGrow: 1, minWidth: '50%', paddingHorizontal: space.md, paddingVertical: space.sm / 2 },
  chosen: { backgroundColor: colors.accent },
}));
