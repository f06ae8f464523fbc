import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { family as faces, radius, size, space, themedStyles, useTheme } from '@/lib/theme';
import { dotted } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { oneOf, quantityIn } from '@/src/rules/cart';
import { isWeighed } from '@/src/rules/money';
import { listPriceOf } from '@/src/rules/prices';
import { hasRealStock, isLow } from '@/src/rules/stock';
import { nameInTwo, withWholeSizes } from '@/src/rules/tiles';
import { openCart, useCarts } from '@/src/store/cart';
import { askAboutLine, showSheet } from '@/src/store/till';
import type { ListedProduct, Product } from '@/src/types/products';
import type { CategoryColour } from '@/src/types/settings';

export const TILE_GAP = space.xs;
const NAME_SIZE = 13;
const LINE = 16;
/** Two lines of name and the price. */
const LEAST_HEIGHT = 58;
const STRIPE = 3;
const CORNER = 24;
/** The gap, the borders and the padding. */
const BESIDE_NAME = TILE_GAP + STRIPE + 1 + 10;

interface Props {
  product: ListedProduct;
  /** Its share of the row, at the usual text size. */
  width: number;
  colour?: CategoryColour;
  wholesale: boolean;
  onChoose: (product: Product) => void;
  /** Given while the tiles are being arranged. */
  onPin?: (product: Product) => void;
}

/** Each tile watches its own share of the cart, so a tap redraws one tile and not the grid. */
export const Tile = memo(function Tile({ product, width, colour, wholesale, onChoose, onPin }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { money, qty } = useFormat();
  const { tones } = useTheme();
  const { defaultLowStock } = useSettings();
  const { group, unit, pinned, pack } = product;
  const inCart = useCarts((state) => quantityIn(state.open, group?.id ?? product.id));
  const name = (group && product.family?.name) || product.name;
  const shown = withWholeSizes(name);
  const halves = nameInTwo(shown, (width - BESIDE_NAME) / NAME_SIZE);
  const varies = group !== undefined && group.highestPrice > group.lowestPrice;
  const listPrice = varies ? group.lowestPrice : listPriceOf(product, { wholesale });
  const price = listPrice === 0 && !varies ? t('sell.askPrice') : money(listPrice) + (varies ? '+' : '');
  const quantity = group ? group.quantity : hasRealStock(product) ? product.quantity : null;
  const low = !group && isLow(product, defaultLowStock);
  const stock = quantity === null ? '' : qty(quantity, unit);
  const weighed = isWeighed(unit);
  const spoken = [name, price, stock, low && t('sell.low'), onPin && pinned && t('sell.pinned')];

  function press() {
    if (onPin) onPin(product);
    else if (group) showSheet({ is: 'family', id: group.id, name });
    else onChoose(product);
  }

  function edit() {
    if (onPin || group) return press();
    const own = openCart().lines.filter((line) => line.productId === product.id);
    askAboutLine((!weighed && own.at(-1)) || oneOf(product, { wholesale }));
  }

  return (
    <>
      <Tap
        aria-label={[...spoken, inCart > 0 && t('sell.inCart', { qty: qty(inCart) })]
          .filter(Boolean)
          .join(', ')}
        meaning={onPin ? undefined : product.id}
        accessibilityActions={[{ name: 'longpress', label: t('sell.editLine') }]}
        onAccessibilityAction={edit}
        onPress={press}
        onLongPress={edit}
        style={[
          styles.tile,
          quantity !== null && styles.stocked,
          (onPin ? pinned : inCart > 0) && styles.chosen,
          colour && [styles.striped, { borderLeftColor: tones[colour].fill }],
        ]}
      >
        <Text numberOfLines={halves ? 1 : 2} style={styles.name}>
          {halves ? halves[0] : shown}
        </Text>
        {halves && (
          <Text numberOfLines={1} ellipsizeMode="head" style={styles.name}>
            {halves[1]}
          </Text>
        )}
        {quantity !== null && (
          <Text variant="caption" tone={low || quantity < 0 ? 'red' : 'muted'} style={styles.stock}>
            {dotted(stock, low && t('sell.low'))}
          </Text>
        )}
        <Text variant="money" tone="accent" style={[styles.price, quantity === null && styles.atFoot]}>
          {price}
        </Text>
      </Tap>
      {inCart > 0 && !onPin && (
        <Text aria-hidden variant="label" tone="onAccent" align="center" style={styles.count}>
          {qty(inCart)}
        </Text>
      )}
      {onPin && (
        <View style={[styles.corner, styles.mark]}>
          <Icon name={pinned ? 'pin' : 'pin-outline'} size={18} tone={pinned ? 'accent' : 'faint'} />
        </View>
      )}
      {!onPin && !group && (weighed || pack) && (
        <Tap
          aria-label={t(weighed ? 'sell.weigh' : 'sell.byPack', { name })}
          onPress={() => askAboutLine(oneOf(product, { inPacks: !weighed, wholesale }), { blank: weighed })}
          style={[styles.corner, styles.reach]}
        >
          <View style={[styles.mark, styles.tinted]}>
            <Icon name={weighed ? 'scale' : 'package-variant-closed'} size={16} tone="accent" />
          </View>
        </Tap>
      )}
    </>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: LEAST_HEIGHT,
    margin: TILE_GAP / 2,
    paddingLeft: 6 + STRIPE - 1,
    paddingRight: 4,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.tileLine,
    borderRadius: radius.tile,
    backgroundColor: colors.panel,
  },
  stocked: { minHeight: LEAST_HEIGHT + LINE },
  striped: { borderLeftWidth: STRIPE, paddingLeft: 6 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  name: { fontFamily: faces.medium, fontSize: NAME_SIZE, lineHeight: LINE },
  stock: { marginTop: 'auto', lineHeight: LINE },
  atFoot: { marginTop: 'auto' },
  price: { fontSize: 14, lineHeight: 18 },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 20,
    paddingHorizontal: 5,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', right: TILE_GAP / 2 + 1, bottom: TILE_GAP / 2 + 1 },
  reach: { width: size.touch, height: size.touch, alignItems: 'flex-end', justifyContent: 'flex-end' },
  mark: {
    width: CORNER,
    height: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  tinted: {
    borderTopLeftRadius: radius.control,
    borderBottomRightRadius: radius.tile - 1,
    backgroundColor: colors.accentTint,
  },
}));
