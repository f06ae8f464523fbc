import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums } from '@/src/rules/cart';
import { useCartStore } from '@/src/store/cart';
import { showSheet } from '@/src/store/till';
import { Banknotes } from './Banknotes';
import { CartCustomer, CustomerWarnings } from './CartCustomer';
import { ChangeDue } from './ChangeDue';
import { Lockable } from './Lockable';

/** What stays in view under the open cart, however long that is. */
export function CartFoot() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { park } = useCartActions();
  const cart = useCartStore((state) => state.open);
  const { partyId, method } = cart;
  const { discount, due, change } = cartSums(cart);
  const filled = cart.lines.length > 0;

  return (
    <Lockable style={styles.foot}>
      {filled && (
        <View style={layout.wrap}>
          <Chip
            icon="tag-outline"
            label={cart.discount ? `${t('sell.discount')} ${money(-discount)}` : t('sell.discount')}
            selected={cart.discount !== null}
            onPress={() => showSheet({ is: 'part', part: 'discount' })}
          />
          <Chip icon="pause" label={t('sell.park')} onPress={park} />
        </View>
      )}
      {partyId !== null && <CartCustomer id={partyId} />}
      {partyId !== null && <CustomerWarnings id={partyId} />}
      {filled && method === 'cash' && (due > 0 || cart.tendered !== null) && (
        <Banknotes cart={cart} due={due} />
      )}
      {change !== null && <ChangeDue amount={change} />}
    </Lockable>
  );
}

const styles = StyleSheet.create({ foot: { marginTop: -space.sm, paddingBottom: space.sm / 2 } });
