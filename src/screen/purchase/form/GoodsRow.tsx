import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { dotted, lineDetail, lineName } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import { amountsOf, type GoodsLine } from '@/src/rules/goodsForm';
import { useStockWords } from '@/src/screen/stock/useStockWords';
import type { Product } from '@/src/types/products';

export function GoodsRow({ line, onPress }: { line: GoodsLine; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { qty, packSize, unit, cost, newSalePrice } = line;
  const row = { title: lineName(line, t), onPress };
  if (cost === null) {
    const badge = { label: t('purchase.needsCost'), tone: 'amber' } as const;
    return <ListRow {...row} subtitle={format.packs(qty, packSize, unit)} badge={badge} />;
  }
  const amounts = amountsOf(line);
  const repriced = newSalePrice !== null && t('purchase.newPriceIs', { price: format.money(newSalePrice) });
  const subtitle = dotted(lineDetail({ ...line, ...amounts }, format), repriced);
  return <ListRow {...row} subtitle={subtitle} value={format.money(amounts.total)} />;
}

/** A product that can be added. */
export function OfferRow({ product, onPress }: { product: Product; onPress: () => void }) {
  const stock = useStockWords().inStock(product);
  return <ListRow icon="plus-circle-outline" title={product.name} subtitle={stock} onPress={onPress} />;
}
