import { memo } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles, useRoom } from '@/lib/theme';
import { lineName } from '@/src/documents/recordWords';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { isCountable, stepOf } from '@/src/rules/cart';
import { askAboutLine } from '@/src/store/till';
import type { CartLine } from '@/src/types/drafts';
import type { Money } from '@/src/types/records';

interface Props {
  line: CartLine;
  detail: string;
  total: string;
  /** By this customer, for the same goods. */
  lastPaid?: Money;
}

export const CartRow = memo(function CartRow({ line, detail, total, lastPaid }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money } = useFormat();
  const { putLine, removeLine, step } = useCartActions();
  const { forWords } = useRoom();
  const { key, qty, unitPrice, listPrice } = line;
  const name = lineName(line, t);
  const steps = isCountable(line);

  return (
    <View style={styles.row}>
      <Tap
        accessibilityHint={t('sell.editLine')}
        onPress={() => askAboutLine(line)}
        style={[styles.words, forWords]}
      >
        <Text variant="label">{name}</Text>
        {line.productId !== null && <Text variant="caption">{detail}</Text>}
        {listPrice !== null && unitPrice < listPrice && (
          <Text variant="caption" tone="green">
            {t('sell.usually', { price: money(listPrice) })}
          </Text>
        )}
        {lastPaid === unitPrice && <Text variant="caption">{t('sell.asLastTime')}</Text>}
      </Tap>
      <View style={[layout.row, layout.trailing]}>
        <Text variant="money">{total}</Text>
        <View style={styles.stepper}>
          {steps && qty > stepOf(line) ? (
            <IconButton
              icon="minus"
              label={t('sell.less', { name })}
              onPress={() => step(key, -stepOf(line))}
            />
          ) : (
            <IconButton
              icon="trash-can-outline"
              tone="red"
              label={t('sell.removeLine', { name })}
              onPress={() => removeLine(line)}
            />
          )}
          <IconButton
            icon={steps ? 'plus' : 'pencil-outline'}
            label={steps ? t('sell.more', { name }) : `${t('sell.editLine')}: ${name}`}
            onPress={() => (steps ? step(key, stepOf(line)) : askAboutLine(line))}
          />
        </View>
      </View>
      {lastPaid !== undefined && lastPaid !== unitPrice && (
        <View style={styles.offer}>
          <Chip
            icon="history"
            label={t('sell.lastPaid', { price: money(lastPaid) })}
            onPress={() => putLine({ ...line, unitPrice: lastPaid, typed: true })}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { ...layout.wrap, borderBottomWidth: 1, borderColor: colors.rowLine },
  words: { flex: 1, minHeight: size.row, justifyContent: 'center', paddingVertical: space.sm / 2 },
  stepper: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.page },
  offer: { width: '100%', alignItems: 'flex-start' },
}));
