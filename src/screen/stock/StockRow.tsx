import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { dotted } from '@/src/documents/recordWords';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { FamilySummary, ListedProduct, Product } from '@/src/types/products';
import { useStockWords } from './useStockWords';

export const stockRow = (item: ListedProduct) =>
  item.group ? <FamilyRow product={item} group={item.group} /> : <ProductRow product={item} />;

function ProductRow({ product }: { product: Product }) {
  const nav = useNav();
  const { money, packs } = useFormat();
  const badge = useStockWords().badge(product);
  const { id, name, salePrice, category, tracked, counted, quantity, pack, unit } = product;
  return (
    <ListRow
      title={name}
      subtitle={dotted(money(salePrice), category)}
      value={tracked && counted ? packs(quantity, pack?.size, unit) : null}
      valueTone={badge?.tone}
      badge={badge}
      onPress={() => nav.navigate('ProductPage', { id })}
    />
  );
}

function FamilyRow({ product, group }: { product: Product; group: FamilySummary }) {
  const { t } = useTranslation();
  const nav = useNav();
  const { moneyRange, qty } = useFormat();
  const words = useStockWords();
  const { id, members, quantity, lowestPrice, highestPrice, low } = group;
  const lowBadge = low > 0 ? ({ label: t('stock.family.low', { total: low }), tone: 'red' } as const) : null;
  return (
    <ListRow
      title={(product.family ?? product).name}
      subtitle={dotted(moneyRange(lowestPrice, highestPrice), t('stock.family.members', { total: members }))}
      value={quantity === null ? null : qty(quantity, product.unit)}
      badge={quantity === null ? words.badge(product) : lowBadge}
      onPress={() => nav.navigate('FamilyPage', { id })}
    />
  );
}
