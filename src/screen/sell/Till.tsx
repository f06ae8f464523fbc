import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { ScrollArea } from '@/components/ui/ScrollArea/ScrollArea';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, space, themedStyles } from '@/lib/theme';
import { useCheckout } from '@/src/hooks/useCheckout';
import { useCarts } from '@/src/store/cart';
import { foldCart, useTill } from '@/src/store/till';
import { ArrangeBar } from './ArrangeBar';
import { CartContents } from './CartContents';
import { CartFoot } from './CartFoot';
import { CartGlance } from './CartGlance';
import { CountedSinceQuestion } from './CountedSinceQuestion';
import { PayBar } from './PayBar';
import { SaleReceipt } from './SaleReceipt';
import { StockWarning } from './StockWarning';

const PANEL_WIDTH = 380;
export const PANEL_ROOM = PANEL_WIDTH + space.md;
/** The bar keeps one height from the first tap to the receipt, so that the tiles are not laid out again. */
export const BAR_HEIGHT = 167;

interface Props {
  /** A panel beside the products, in place of a bar under them that opens into a sheet. */
  wide: boolean;
  /** A search needs the room, so the bar is down to its last row. */
  brief: boolean;
}

export function Till({ wide, brief }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { confirm, error, short, sellAnyway, keepCart, write, answerCounts } = useCheckout();
  const unfoldedId = useTill((state) => state.unfolded);
  const arranging = useTill((state) => state.arranging);
  const unfolded = useCarts((state) => !wide && state.open.id === unfoldedId);
  const title = useCarts((state) => state.open.name) ?? t('sell.cart');
  const finished = useCarts((state) => state.finished);

  const foot = (
    <View>
      <CartFoot />
      <PayBar error={error} onConfirm={confirm} />
    </View>
  );

  return (
    <View style={[styles.surface, wide ? styles.panel : styles.bar, !brief && !arranging && styles.steady]}>
      {wide && (
        <ScrollArea style={layout.fill} contentContainerStyle={layout.stack}>
          <Text role="heading" aria-level={2} variant="figure">
            {title}
          </Text>
          <CartContents />
        </ScrollArea>
      )}
      {arranging && <ArrangeBar />}
      {finished && !arranging && !brief && <SaleReceipt key={finished.cart.id} sale={finished} />}
      <View style={(arranging || (finished && !wide)) && styles.gone}>
        {wide && foot}
        {!wide && !unfolded && (
          <>
            {!brief && <CartGlance />}
            <PayBar folded brief={brief} error={error} onConfirm={confirm} />
          </>
        )}
      </View>
      {unfolded && (
        <Sheet visible title={title} onClose={foldCart} footer={foot}>
          <CartContents />
        </Sheet>
      )}
      {short && (
        <StockWarning
          short={short}
          confirmLabel={t('sell.sellAnyway')}
          onConfirm={sellAnyway}
          onCancel={keepCart}
        />
      )}
      {write.problem && <CountedSinceQuestion write={write} onAnswer={answerCounts} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.panel, borderColor: colors.line },
  bar: {
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  steady: { minHeight: BAR_HEIGHT },
  panel: {
    width: PANEL_WIDTH,
    gap: space.sm,
    marginTop: space.sm / 2,
    marginRight: space.md,
    marginBottom: space.md,
    padding: space.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.panel,
  },
  gone: { display: 'none' },
}));
