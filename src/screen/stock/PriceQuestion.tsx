import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useRead, useWrite } from '@/src/hooks/data';
import { toast } from '@/src/store/toast';
import type { Money, Product } from '@/src/types/records';

interface Props {
  filter: { text: string; category: string | null };
  priceOf: (product: Product) => Money;
  onSaved: () => void;
  onCancel: () => void;
}

/** The whole catalogue is read only now, since the change covers rows that were never scrolled to. */
export function PriceQuestion({ filter, priceOf, onSaved, onCancel }: Props) {
  const { t } = useTranslation();
  const products = useRead('priceList', filter);
  const saving = useWrite('changePrices', { hurry: true });
  const changes = (products.data ?? [])
    .filter((product) => priceOf(product) !== product.salePrice)
    .map((product) => ({ id: product.id, salePrice: priceOf(product) }));
  const total = changes.length;

  async function apply() {
    if (!(await saving.run(changes))) return;
    toast(t('stock.prices.saved', { total }));
    onSaved();
  }

  return (
    <ConfirmDialog
      visible
      title={t('stock.prices.confirmTitle')}
      confirmLabel={t('common.save')}
      disabled={total === 0}
      busy={saving.pending}
      error={saving.error}
      onConfirm={apply}
      onCancel={onCancel}
    >
      <Loaded query={products}>
        {() => <Text tone="muted">{t('stock.prices.confirmBody', { total })}</Text>}
      </Loaded>
    </ConfirmDialog>
  );
}
