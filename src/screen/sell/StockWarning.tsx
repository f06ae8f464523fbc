import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import type { Checkout } from '@/src/hooks/useCheckout';
import { useFormat } from '@/src/hooks/useFormat';

const MOST_NAMED = 5;

export function StockWarning({ checkout: { short, sellAnyway, keepCart } }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const { qty } = useFormat();
  return (
    <ConfirmDialog
      visible={short.length > 0}
      title={t('sell.negative')}
      confirmLabel={t('sell.sellAnyway')}
      onConfirm={sellAnyway}
      onCancel={keepCart}
    >
      {short.slice(0, MOST_NAMED).map(({ id, name, quantity, unit }) => (
        <Text key={id}>{t('sell.leaves', { name, qty: qty(quantity, unit) })}</Text>
      ))}
      {short.length > MOST_NAMED && (
        <Text tone="muted">{t('sell.andMore', { n: short.length - MOST_NAMED })}</Text>
      )}
    </ConfirmDialog>
  );
}
