import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, themedStyles } from '@/lib/theme';
import { dotted } from '@/src/documents/recordWords';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { lineAtListPrice, oneOf, quantityIn } from '@/src/rules/cart';
import { isWeighed } from '@/src/rules/money';
import { openCart, useCartStore } from '@/src/store/cart';
import type { Product } from '@/src/types/records';
import type { EditedLine } from './LineSheet';

interface Props {
  product: Product;
  low: boolean;
  onEdit: (line: EditedLine) => void;
}

/** Each tile watches its own share of the cart, so a tap redraws one tile and not the grid. */
export const Tile = memo(function Tile({ product, low, onEdit }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { addProduct } = useCartActions();
  const inCart = useCartStore((state) => quantityIn(state.open, product.id));
  const { name, unit, tracked, quantity } = product;
  const weighed = isWeighed(unit);
  const price = format.money(product.salePrice);
  const stock = tracked ? format.qty(quantity, unit) : '';
  const count = inCart > 0 ? t('sell.inCart', { qty: format.qty(inCart) }) : '';
  const edit = () => onEdit(lineAtListPrice(openCart(), product) ?? oneOf(product));

  return (
    <View style={[styles.tile, inCart > 0 && styles.chosen]}>
      <Tap
        aria-label={[name, price, stock, low && t('sell.low'), count].filter(Boolean).join(', ')}
        meaning={product.id}
        accessibilityActions={[{ name: 'longpress', label: t('sell.editLine') }]}
        onAccessibilityAction={edit}
        onPress={() => addProduct(product)}
        onLongPress={edit}
        style={styles.face}
      >
        <View style={styles.top}>
          <Text variant="name" numberOfLines={2} style={layout.fill}>
            {name}
          </Text>
          {inCart > 0 && (
            <View style={styles.count}>
              <Text variant="label" tone="onAccent" align="center">
                {format.qty(inCart)}
              </Text>
            </View>
          )}
        </View>
        <View style={weighed && styles.besideScale}>
          {tracked && (
            <Text variant="caption" tone={low || quantity < 0 ? 'red' : 'muted'}>
              {dotted(stock, low && t('sell.low'))}
            </Text>
          )}
          <Text variant="money" tone="accent">
            {price}
          </Text>
        </View>
      </Tap>
      {weighed && (
        <View style={styles.scale}>
          <IconButton icon="scale" tone="accent" label={t('sell.weigh', { name })} onPress={edit} />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    margin: space.sm / 2,
    borderWidth: 1,
    borderColor: colors.tileLine,
    borderRadius: radius.tile,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  face: { flexGrow: 1, minHeight: 108, justifyContent: 'space-between', padding: space.md },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  count: {
    minWidth: 24,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  besideScale: { marginRight: size.touch - space.md },
  scale: { position: 'absolute', right: 0, bottom: 0 },
}));
