import { View } from 'react-native';
import { Notice } from '@/components/molecules/Notice/Notice';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { useCarts } from '@/src/store/cart';

interface Purpose {
  text: string;
  wayOut: { label: string; onPress: () => void };
  isPart: boolean;
}

/** Null unless the cart is a correction, an exchange or a part of another. */
export function useCartPurpose(): Purpose | null {
  const { t } = useTranslation();
  const { money } = useFormat();
  const actions = useCartActions();
  const rest = useCarts(({ open, parked }) => parked.find(({ id }) => id === open.partOf));
  const text = useCarts(({ open: { corrects, exchange, saleNumber: number } }) => {
    if (corrects) return t('sell.correcting', { number });
    if (exchange) return t('sell.exchanging', { number, amount: money(exchange.refund) });
    return rest && t('sell.partOf', { name: rest.name ?? t('sell.cart') });
  });
  if (!text) return null;
  const onPress = () => (rest ? actions.open(rest) : actions.clear());
  return { text, wayOut: { label: t('common.cancel'), onPress }, isPart: rest !== undefined };
}

export function CartPurpose({ text, wayOut }: Purpose) {
  return (
    <View style={{ paddingTop: space.xs }}>
      <Notice tone="blue" text={text} action={wayOut} />
    </View>
  );
}
