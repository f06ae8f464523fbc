import { View } from 'react-native';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, size } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { passesLimit } from '@/src/rules/balance';
import type { Money } from '@/src/types/records';

interface Props {
  id: string;
  /** What this sale adds to the balance. */
  onAccount: Money;
  onPress: () => void;
}

export function ChosenCustomer({ id, onAccount, onPress }: Props) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { setCustomer } = useCartActions();
  const customer = useRead('getParties', [id]).data?.[0];
  const balance = customer?.balance ?? 0;
  const after = balance + onAccount;
  const standing =
    balance === 0
      ? t('sell.settled')
      : t(balance > 0 ? 'sell.owes' : 'sell.inCredit', { amount: money(Math.abs(balance)) });

  return (
    <>
      <View style={layout.row}>
        <Tap onPress={() => onPress()} style={[layout.row, layout.fill, { minHeight: size.touch }]}>
          <Icon name="account-outline" tone="accent" />
          <View style={layout.fill}>
            <Text variant="name" numberOfLines={1}>
              {customer?.name ?? t('sell.customer')}
            </Text>
            {customer && (
              <Text variant="caption" tone={balance > 0 ? 'amber' : 'muted'}>
                {standing}
              </Text>
            )}
          </View>
        </Tap>
        <IconButton
          icon="close"
          tone="muted"
          label={t('sell.noCustomer')}
          onPress={() => setCustomer(null)}
        />
      </View>
      {customer && onAccount > 0 && passesLimit(customer, after) && (
        <Notice
          tone="amber"
          text={t('sell.overLimit', {
            balance: money(after),
            limit: money(customer.creditLimit ?? 0),
          })}
        />
      )}
    </>
  );
}
