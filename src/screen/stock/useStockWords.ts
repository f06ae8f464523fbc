import type { BadgeProps } from '@/components/atom/Badge/Badge';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { isLow } from '@/src/rules/stock';
import type { Product } from '@/src/types/products';
import type { Quantity, Unit } from '@/src/types/records';

/** A product's state and a change in its quantity, as the stock screens show them. */
export function useStockWords() {
  const { t } = useTranslation();
  const { qty, packs } = useFormat();
  const { defaultLowStock } = useSettings();
  return {
    badge(product: Product): BadgeProps | null {
      if (product.archived) return { label: t('stock.archived'), tone: 'stone' };
      if (!product.tracked) return { label: t('stock.untracked'), tone: 'stone' };
      if (!product.counted) return { label: t('stock.notCounted'), tone: 'stone' };
      if (product.quantity < 0) return { label: t('stock.negative'), tone: 'red' };
      return isLow(product, defaultLowStock) ? { label: t('stock.low'), tone: 'red' } : null;
    },
    inStock: ({ counted, quantity, pack, unit }: Product): string =>
      counted
        ? t('purchase.inStock', { quantity: packs(quantity, pack?.size, unit) })
        : t('stock.notCounted'),
    change(delta: Quantity, unit: Unit): BadgeProps {
      if (delta === 0) return { label: qty(0, unit), tone: 'stone' };
      return {
        label: `${delta > 0 ? '+' : '−'}${qty(Math.abs(delta), unit)}`,
        tone: delta > 0 ? 'green' : 'red',
      };
    },
  };
}
