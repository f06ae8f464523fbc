import type { ComponentProps } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Badge } from '@/components/atom/Badge/Badge';
import { ErrorLine } from '@/components/atom/ErrorLine/ErrorLine';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { layout, space, themedStyles, useRoom } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { Refusal } from '@/src/rules/refusal';
import { NOTHING_TYPED, readQuantity, type CountEntry } from '@/src/rules/shelfCount';
import type { Product } from '@/src/types/products';
import { QuantityInputs } from '../QuantityInputs';
import { useStockWords } from '../useStockWords';

interface Props extends Omit<ComponentProps<typeof QuantityInputs>, 'label' | 'typed'> {
  product: Product;
  entry: CountEntry | undefined;
  /** In a sheet, whose title names the product. */
  alone?: boolean;
}

const FIELD_WIDTH = 116;

export function CountRow({ product, entry, alone, ...inputs }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { packs, language } = useFormat();
  const { forWords } = useRoom();
  const { fontScale } = useWindowDimensions();
  const words = useStockWords();
  const { name, unit, pack, counted, quantity } = product;
  const typed = entry ?? NOTHING_TYPED;
  const read = readQuantity(product, typed, language);
  const seen = entry?.seen ?? quantity;
  const delta = counted && typeof read === 'number' ? read - seen : null;
  return (
    <View style={[styles.parts, !alone && styles.row]}>
      <View style={[styles.words, forWords]}>
        {!alone && <Text variant="name">{name}</Text>}
        <View style={layout.wrap}>
          <Text variant="second" style={layout.shrink}>
            {counted
              ? t('stock.count.expected', { qty: packs(seen, pack?.size, unit) })
              : t('stock.notCounted')}
          </Text>
          {delta === 0 && <Badge label={t('stock.count.matches')} tone="teal" />}
          {delta ? <Badge {...words.change(delta, unit)} /> : null}
        </View>
        {seen !== quantity && (
          <Text variant="caption">
            {t('stock.count.since', { change: words.change(quantity - seen, unit).label })}
          </Text>
        )}
      </View>
      <View style={pack || alone ? styles.whole : { width: FIELD_WIDTH * fontScale }}>
        <QuantityInputs
          {...inputs}
          label={t('stock.count.counted', { name })}
          product={product}
          typed={typed}
          invalid={read instanceof Refusal}
        />
      </View>
      {read instanceof Refusal && (
        <View style={styles.whole}>
          <ErrorLine text={problemText(read)} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  parts: { ...layout.wrap, rowGap: space.xs },
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rowLine,
  },
  words: { flex: 1 },
  whole: { width: '100%' },
}));
