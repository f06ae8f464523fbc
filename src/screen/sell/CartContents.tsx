import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { plainPercent } from '@/src/rules/numbers';
import { cashDue, likelyNotes, saleTotals } from '@/src/rules/sale';
import { useCartStore } from '@/src/store/cart';
import type { CartLine } from '@/src/types/drafts';
import type { Money } from '@/src/types/records';
import { CartRow } from './CartRow';
import type { PaymentPart } from './PaymentPartSheet';

interface Props {
  onEdit: (line: CartLine) => void;
  onPart: (part: PaymentPart) => void;
  onCustomer: () => void;
  /** The cart was parked or emptied. */
  onGone: () => void;
}

/** The lines, and everything optional about the payment. */
export function CartContents({ onEdit, onPart, onCustomer, onGone }: Props) {
  const { t } = useTranslation();
  const { money, language } = useFormat();
  const { update, park, clear } = useCartActions();
  const { lines, discount, method, cardPart, tendered, paidNow, partyId } = useCartStore(
    (state) => state.open,
  );
  const totals = saleTotals(lines, discount);
  const due = cashDue(totals.total, cardPart);
  const notes = likelyNotes(due);
  const typedCash = tendered !== null && !notes.includes(tendered);
  if (lines.length === 0)
    return <Empty icon="cart-outline" title={t('sell.emptyCart')} hint={t('sell.emptyCartHint')} />;

  const offer = (part: PaymentPart) => (
    <Chip icon="plus" label={t(`sell.${part}`)} onPress={() => onPart(part)} />
  );
  const row = (part: PaymentPart, amount: Money, note = '') => (
    <ValueRow label={t(`sell.${part}`) + note} value={money(amount)} onPress={() => onPart(part)} />
  );
  const leaveBy = (action: () => void) => () => {
    action();
    onGone();
  };

  return (
    <>
      <View>
        {lines.map((line) => (
          <CartRow key={line.key} line={line} onEdit={onEdit} />
        ))}
      </View>
      {discount && (
        <View>
          <ValueRow label={t('sell.subtotal')} value={money(totals.subtotal)} />
          {row(
            'discount',
            -totals.discount,
            discount.kind === 'percent'
              ? ` (${t('sell.percentage', { n: plainPercent(discount.value, language) })})`
              : '',
          )}
        </View>
      )}
      <ValueRow strong tone="accent" label={t('sell.total')} value={money(totals.total)} />
      {cardPart !== null && (
        <View>
          {row('cardPart', cardPart)}
          <ValueRow label={t('sell.cashDue')} value={money(due)} />
        </View>
      )}
      {paidNow && (
        <View>
          {row('paidNow', paidNow.amount, ` (${t(`methods.${paidNow.method}`)})`)}
          <ValueRow label={t('sell.onAccount')} value={money(totals.total - paidNow.amount)} />
        </View>
      )}
      {method === 'cash' && (
        <ChipRow label={t('sell.tendered')}>
          <Chip
            icon="pencil-outline"
            label={typedCash ? money(tendered) : t('sell.otherAmount')}
            selected={typedCash}
            onPress={() => onPart('tendered')}
          />
          {notes.map((note) => (
            <Chip
              key={note}
              label={money(note)}
              selected={note === tendered}
              onPress={() => update({ tendered: note === tendered ? null : note })}
            />
          ))}
        </ChipRow>
      )}
      <ChipRow wrap>
        {!discount && offer('discount')}
        {partyId === null && <Chip icon="plus" label={t('sell.customer')} onPress={onCustomer} />}
        {method === 'cash' && cardPart === null && offer('cardPart')}
        {method === 'credit' && !paidNow && offer('paidNow')}
      </ChipRow>
      <View style={layout.columns}>
        <Button grow kind="secondary" icon="pause" label={t('sell.park')} onPress={leaveBy(park)} />
        <Button grow kind="secondary" label={t('sell.clear')} onPress={leaveBy(clear)} />
      </View>
    </>
  );
}
