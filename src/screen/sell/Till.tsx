import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, space, themedStyles } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useCheckout } from '@/src/hooks/useCheckout';
import { PartyPicker } from '@/src/screen/ledger/PartyPicker';
import { useCartStore } from '@/src/store/cart';
import type { CartLine } from '@/src/types/drafts';
import { CartContents } from './CartContents';
import { PayBar } from './PayBar';
import { PaymentPartSheet, type PaymentPart } from './PaymentPartSheet';
import { SaleReceipt } from './SaleReceipt';
import { StockWarning } from './StockWarning';

interface Props {
  /** A panel beside the products, in place of a bar under them that opens into a sheet. */
  wide: boolean;
  onEdit: (line: CartLine) => void;
}

export function Till({ wide, onEdit }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { setCustomer } = useCartActions();
  const checkout = useCheckout();
  const cartId = useCartStore((state) => state.open.id);
  const finished = useCartStore((state) => state.finished);
  // Held by id, so the sheet closes by itself when its cart is sold or parked.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [part, setPart] = useState<PaymentPart | null>(null);
  const [picking, setPicking] = useState(false);
  const expanded = !wide && expandedId === cartId;
  const collapse = () => setExpandedId(null);
  const pick = () => setPicking(true);

  const contents = <CartContents onEdit={onEdit} onPart={setPart} onCustomer={pick} onGone={collapse} />;

  return (
    <View style={[styles.surface, wide ? styles.panel : styles.bar]}>
      {wide && (
        <ScrollView
          style={layout.fill}
          contentContainerStyle={layout.stack}
          keyboardShouldPersistTaps="handled"
        >
          <Text role="heading" aria-level={2} variant="figure">
            {t('sell.cart')}
          </Text>
          {contents}
        </ScrollView>
      )}
      {finished && <SaleReceipt key={finished.id} sale={finished} />}
      {!expanded && (wide || !finished) && (
        <PayBar
          checkout={checkout}
          onCustomer={pick}
          onExpand={wide ? undefined : () => setExpandedId(cartId)}
        />
      )}
      <Sheet
        visible={expanded}
        title={t('sell.cart')}
        onClose={collapse}
        footer={<PayBar checkout={checkout} onCustomer={pick} />}
      >
        {contents}
      </Sheet>
      {part && <PaymentPartSheet part={part} onClose={() => setPart(null)} />}
      <PartyPicker
        type="customer"
        visible={picking}
        onClose={() => setPicking(false)}
        onPick={(customer) => {
          setCustomer(customer?.id ?? null);
          setPicking(false);
        }}
      />
      <StockWarning checkout={checkout} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  surface: { gap: space.sm, backgroundColor: colors.panel, borderColor: colors.line },
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  panel: {
    width: 380,
    marginRight: space.lg,
    marginBottom: space.lg,
    padding: space.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.panel,
  },
}));
