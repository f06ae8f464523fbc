import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import { cartSums } from '@/src/rules/cart';
import { useCarts } from '@/src/store/cart';
import { Banknotes } from './Banknotes';
import { CartCustomer, CustomerWarnings } from './CartCustomer';
import { CartTools } from './CartTools';
import { ChangeDue } from './ChangeDue';
import { Lockable } from './Lockable';

/** What stays in view under the open cart, however long that is. */
export function CartFoot() {
  const cart = useCarts((state) => state.open);
  const { partyId, method } = cart;
  const { due, change } = cartSums(cart);
  const filled = cart.lines.length > 0;

  return (
    <Lockable style={styles.foot}>
      {filled && <CartTools cart={cart} />}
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
