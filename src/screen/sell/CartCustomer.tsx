import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Icon } from '@/components/ui/Icon/Icon';
import { useAttention } from '@/components/ui/ScrollArea/useAttention';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, size, space } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { passesLimit } from '@/src/rules/balance';
import { cartSums, withCustomer } from '@/src/rules/cart';
import { nextDueOf, overdueOf } from '@/src/rules/dues';
import { useCarts } from '@/src/store/cart';
import { showSheet } from '@/src/store/till';

/** A customer, and what they owe in words. */
export function useCartCustomer(id: string) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const customer = useRead('getParties', [id]).data?.[0];
  const balance = customer?.balance ?? 0;
  const words = balance === 0 ? 'sell.settled' : balance > 0 ? 'sell.owes' : 'sell.inCredit';
  return { customer, owing: customer ? t(words, { amount: money(Math.abs(balance)) }) : '' };
}

/** `brief` is for the folded cart, where it shares a row. */
export function CartCustomer({ id, brief }: { id: string; brief?: boolean }) {
  const { t } = useTranslation();
  const { change } = useCartActions();
  const { customer, owing } = useCartCustomer(id);
  const align = brief ? 'right' : undefined;
  return (
    <View style={[layout.row, brief && styles.half]}>
      <Tap onPress={() => showSheet({ is: 'customer' })} style={styles.customer}>
        {!brief && <Icon name="account-outline" tone="accent" />}
        <View style={layout.shrink}>
          <Text variant="label" align={align} numberOfLines={1}>
            {customer?.name ?? t('sell.customer')}
          </Text>
          <Text variant="caption" align={align} tone={customer && customer.balance > 0 ? 'amber' : 'muted'}>
            {owing}
          </Text>
        </View>
      </Tap>
      {!brief && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('sell.noCustomer')}
          onPress={() => change((cart) => withCustomer(cart, null))}
        />
      )}
    </View>
  );
}

/** What is overdue, and a credit limit that this sale would pass. Neither stops the sale. */
export function CustomerWarnings({ id }: { id: string }) {
  const { t } = useTranslation();
  const { money, day } = useFormat();
  const today = useToday();
  const { customer } = useCartCustomer(id);
  const onAccount = useCarts(({ open }) => cartSums(open).onAccount);
  const after = (customer?.balance ?? 0) + onAccount;
  const overdue = customer ? overdueOf(customer, today) : 0;
  const warnings = [
    customer &&
      overdue > 0 &&
      t('sell.overdue', { amount: money(overdue), day: day(nextDueOf(customer) ?? today) }),
    customer &&
      onAccount > 0 &&
      passesLimit(customer, after) &&
      t('sell.overLimit', { balance: money(after), limit: money(customer.creditLimit ?? 0) }),
  ];
  const text = warnings.filter(Boolean).join('\n');
  const view = useAttention(text);
  if (text === '') return null;
  return (
    <View ref={view} style={styles.warnings}>
      <Text role="alert" variant="caption" tone="red">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { maxWidth: '48%' },
  customer: { ...layout.row, flexGrow: 1, flexShrink: 1, minWidth: size.touch, minHeight: size.touch },
  warnings: { paddingBottom: space.sm / 2 },
});
