import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import type { Product } from '@/src/types/products';

const MOST_NAMED = 5;

interface Props {
  /** Each with the stock that would be left. */
  short: Product[];
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function StockWarning({ short, ...answers }: Props) {
  const { t } = useTranslation();
  const { qty } = useFormat();
  return (
    <ConfirmDialog visible title={t('sell.negative')} {...answers}>
      {short.slice(0, MOST_NAMED).map(({ id, name, quantity, unit }) => (
        <Text key={id}>{t('sell.leaves', { name, qty: qty(quantity, unit) })}</Text>
      ))}
      {short.length > MOST_NAMED && (
        <Text tone="muted">{t('sell.andMore', { n: short.length - MOST_NAMED })}</Text>
      )}
    </ConfirmDialog>
  );
}
