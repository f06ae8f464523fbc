import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { useTranslation } from '@/lib/i18n';
import { layout, space } from '@/lib/theme';
import type { Checkout } from '@/src/hooks/useCheckout';
import { useFormat } from '@/src/hooks/useFormat';
import { itemCount, withMethod } from '@/src/rules/cart';
import { cashDue, saleTotals } from '@/src/rules/sale';
import { changeCart, useCartStore } from '@/src/store/cart';
import { METHODS, type Method } from '@/src/types/records';
import { ChangeDue } from './ChangeDue';
import { ChosenCustomer } from './ChosenCustomer';

interface Props {
  checkout: Checkout;
  onCustomer: () => void;
  /** Given where the cart's lines are folded away. */
  onExpand?: () => void;
}

/** All that a sale needs once its products are chosen: the method, and Confirm with the total in it. */
export function PayBar({ checkout, onCustomer, onExpand }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const cart = useCartStore((state) => state.open);
  const { lines, method, partyId, tendered } = cart;
  const { subtotal, discount, total } = saleTotals(lines, cart.discount);
  const change = tendered === null || lines.length === 0 ? null : tendered - cashDue(total, cart.cardPart);
  const warning =
    lines.length > 0 && discount > subtotal
      ? t('problems.discountTooBig')
      : change !== null && change < 0
        ? t('problems.tenderedTooLittle')
        : null;

  function choose(next: Method) {
    changeCart((open) => withMethod(open, next));
    if (next === 'credit' && partyId === null) onCustomer();
  }

  return (
    <View style={{ gap: space.sm }}>
      {partyId !== null && (
        <ChosenCustomer
          id={partyId}
          onAccount={method === 'credit' ? total - (cart.paidNow?.amount ?? 0) : 0}
          onPress={onCustomer}
        />
      )}
      {change !== null && change >= 0 && <ChangeDue amount={change} />}
      <Notice
        text={checkout.error ?? warning}
        action={
          method === 'credit' && partyId === null
            ? { label: t('sell.choose'), onPress: onCustomer }
            : undefined
        }
      />
      <Segments
        value={method}
        onChange={choose}
        options={METHODS.map((each) => ({ value: each, label: t(`methods.${each}`) }))}
      />
      <View style={layout.columns}>
        {onExpand && (
          <Button
            large
            kind="tonal"
            icon="chevron-up"
            label={t('sell.cartCount', { n: itemCount(cart) })}
            onPress={onExpand}
          />
        )}
        <Button
          large
          grow
          label={t('sell.confirm', { amount: money(total) })}
          disabled={lines.length === 0}
          busy={checkout.pending}
          onPress={checkout.confirm}
        />
      </View>
    </View>
  );
}
