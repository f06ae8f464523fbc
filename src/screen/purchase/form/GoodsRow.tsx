import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { amountsOf, type GoodsLine } from './lines';

export function GoodsRow({ line, onPress }: { line: GoodsLine; onPress: () => void }) {
  const { t } = useTranslation();
  const { money, qty } = useFormat();
  const { product, cost, newSalePrice } = line;
  const quantity = qty(line.qty, product.unit);
  if (cost === null) {
    return (
      <ListRow
        title={product.name}
        subtitle={quantity}
        badge={{ label: t('purchase.needsCost'), tone: 'amber' }}
        onPress={onPress}
      />
    );
  }
  const { unitCost, total } = amountsOf(line);
  const repriced =
    newSalePrice === null ? '' : `\n${t('purchase.newPriceIs', { price: money(newSalePrice) })}`;
  return (
    <ListRow
      title={product.name}
      subtitle={`${quantity} × ${money(unitCost)}${repriced}`}
      value={money(total)}
      onPress={onPress}
    />
  );
}
