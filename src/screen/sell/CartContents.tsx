import { View } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import type { IconName } from '@/components/ui/Icon/Icon';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums } from '@/src/rules/cart';
import { groupBy } from '@/src/rules/collections';
import { chargedLines } from '@/src/rules/exchange';
import { plainPercent } from '@/src/rules/numbers';
import { cashDue } from '@/src/rules/sale';
import { useCarts } from '@/src/store/cart';
import { showSheet, type PaymentPart, type TillSheet } from '@/src/store/till';
import type { Cart } from '@/src/types/drafts';
import type { Money } from '@/src/types/records';
import { CartPurpose, useCartPurpose } from './CartPurpose';
import { CartRow } from './CartRow';
import { Lockable } from './Lockable';
import { useCartWords } from './useCartWords';
import { useLastPaid } from './useLastPaid';

/** The lines, their sums, and the rarer things that a sale may need. */
export function CartContents() {
  const { t } = useTranslation();
  const { charge } = useCartWords();
  const cart = useCarts((state) => state.open);
  const purpose = useCartPurpose();
  const lastPaid = useLastPaid();
  const parts = groupBy(chargedLines(cart), ({ key }) => key);
  return (
    <Lockable style={layout.stack}>
      {purpose && <CartPurpose {...purpose} />}
      {cart.lines.length === 0 ? (
        <Empty icon="cart-outline" title={t('sell.emptyCart')} hint={t('sell.emptyCartHint')} />
      ) : (
        <>
          <View>
            {cart.lines.map((line) => (
              <CartRow
                key={line.key}
                line={line}
                lastPaid={lastPaid(line)}
                {...charge(parts.get(line.key) ?? [])}
              />
            ))}
          </View>
          <Sums cart={cart} />
          <Offers cart={cart} />
        </>
      )}
    </Lockable>
  );
}

function Sums({ cart }: { cart: Cart }) {
  const { t } = useTranslation();
  const { money, language } = useFormat();
  const { discount, cardPart, paidNow, exchange } = cart;
  const sums = cartSums(cart);
  const percent =
    discount?.kind === 'percent' && t('sell.percentage', { n: plainPercent(discount.value, language) });
  const row = (part: PaymentPart, amount: Money, note?: string | false) => (
    <ValueRow
      label={t(`sell.${part}`) + (note ? ` (${note})` : '')}
      value={money(amount)}
      onPress={() => showSheet({ is: 'part', part })}
    />
  );
  return (
    <View>
      {discount && <ValueRow label={t('sell.subtotal')} value={money(sums.subtotal)} />}
      {discount && (
        <ValueRow
          label={t('sell.discount') + (percent ? ` (${percent})` : '')}
          value={money(-sums.discount)}
        />
      )}
      <ValueRow strong tone="accent" label={t('sell.total')} value={money(sums.total)} />
      {exchange && <ValueRow label={t('sell.cameBack')} value={money(-exchange.refund)} />}
      {cardPart !== null && row('cardPart', cardPart)}
      {cardPart !== null && cardPart < sums.due && (
        <ValueRow label={t('sell.cashDue')} value={money(cashDue(sums.due, cardPart))} />
      )}
      {paidNow && row('paidNow', paidNow.amount, t(`methods.${paidNow.method}`))}
      {paidNow && !sums.misfit && <ValueRow label={t('sell.onAccount')} value={money(sums.onAccount)} />}
    </View>
  );
}

function Offers({ cart }: { cart: Cart }) {
  const { t } = useTranslation();
  const { day } = useFormat();
  const { clear } = useCartActions();
  const terms = useCartWords().terms(cart);
  const { method, partyId } = cart;
  const offer = (icon: IconName, label: string, sheet: TillSheet, selected?: boolean) => (
    <Chip icon={icon} label={label} selected={selected} onPress={() => showSheet(sheet)} />
  );
  const part = (which: PaymentPart) => offer('plus', t(`sell.${which}`), { is: 'part', part: which });
  return (
    <ChipRow wrap>
      {partyId === null && offer('account-outline', t('sell.customer'), { is: 'customer' })}
      {method === 'cash' && cart.cardPart === null && cartSums(cart).due > 0 && part('cardPart')}
      {method === 'credit' && !cart.paidNow && part('paidNow')}
      {method === 'credit' &&
        partyId !== null &&
        offer('calendar-clock-outline', terms || t('sell.due'), { is: 'due' }, terms !== '')}
      {!cart.exchange && cart.day && offer('calendar-blank-outline', day(cart.day), { is: 'day' }, true)}
      <Chip icon="cart-remove" label={t('sell.clear')} onPress={clear} />
    </ChipRow>
  );
}
