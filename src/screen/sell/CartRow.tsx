import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, themedStyles, useRoom } from '@/lib/theme';
import { lineDetail, lineName } from '@/src/documents/recordWords';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { ONE } from '@/src/rules/money';
import { lineTotal } from '@/src/rules/sale';
import type { CartLine } from '@/src/types/drafts';

interface Props {
  line: CartLine;
  onEdit: (line: CartLine) => void;
}

export const CartRow = memo(function CartRow({ line, onEdit }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { putLine, removeLine } = useCartActions();
  const { forWords } = useRoom();
  const name = lineName(line, t);
  const steps = line.amount === null;
  const step = (by: number) => putLine({ ...line, qty: line.qty + by });

  return (
    <View style={styles.row}>
      <Tap
        accessibilityHint={t('sell.editLine')}
        onPress={() => onEdit(line)}
        style={[styles.words, forWords]}
      >
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
        {line.productId !== null && <Text variant="caption">{lineDetail(line, format)}</Text>}
      </Tap>
      <View style={[layout.row, layout.trailing]}>
        <Text variant="money">{format.money(lineTotal(line))}</Text>
        <View style={styles.stepper}>
          {steps && line.qty > ONE ? (
            <IconButton icon="minus" label={t('sell.less', { name })} onPress={() => step(-ONE)} />
          ) : (
            <IconButton
              icon="trash-can-outline"
              tone="red"
              label={t('sell.removeLine', { name })}
              onPress={() => removeLine(line)}
            />
          )}
          <IconButton
            icon="plus"
            disabled={!steps}
            label={t('sell.more', { name })}
            onPress={() => step(ONE)}
          />
        </View>
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: { ...layout.wrap, borderBottomWidth: 1, borderColor: colors.rowLine },
  words: { flex: 1, minHeight: size.row, justifyContent: 'center' },
  stepper: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.page },
}));
