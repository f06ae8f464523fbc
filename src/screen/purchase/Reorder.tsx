import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import type { BadgeProps } from '@/components/atom/Badge/Badge';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, space, themedStyles } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { useShare } from '@/src/hooks/useShare';
import { LIMITS } from '@/src/rules/limits';
import { useStockWords } from '@/src/screen/stock/useStockWords';

type Group = NonNullable<ReturnType<typeof useRead<'reorderList'>>['data']>[number];
type Need = Group['items'][number];

export function Reorder() {
  const { t } = useTranslation();
  const nav = useNav();
  const { data = [], isPending, error, refetch } = useRead('reorderList');
  const items = data.flatMap((group): (Group | Need)[] => [group, ...group.items]);
  const hint = t('purchase.reorderHint');
  return (
    <Page title={t('purchase.reorder')} onBack={nav.goBack} scroll={false}>
      <PagedList
        list={{ items, isPending, error, retry: refetch }}
        keyOf={(row) => ('product' in row ? row.product.id : (row.supplier?.id ?? 'none'))}
        renderItem={(row) => ('product' in row ? <NeedRow {...row} /> : <SupplierHead {...row} />)}
        header={items.length > 0 && <Text variant="second">{hint}</Text>}
        empty={<Empty icon="check-circle-outline" title={t('purchase.reorderEmpty')} hint={hint} />}
      />
    </Page>
  );
}

function SupplierHead({ supplier, items }: Group) {
  const styles = useStyles();
  const { t } = useTranslation();
  const nav = useNav();
  const format = useFormat();
  const { shopName } = useSettings();
  const sharing = useShare();

  function share() {
    const lines = items.map(
      ({ product, suggested }) =>
        `${product.name}: ${format.packs(suggested, product.pack?.size, product.unit)}`,
    );
    void sharing.text([t('purchase.orderFrom', { shop: shopName }), ...lines].join('\n'));
  }

  function buy() {
    nav.navigate('PurchaseEditor', {
      partyId: supplier && !supplier.archived ? supplier.id : undefined,
      lines: items
        .slice(0, LIMITS.lines)
        .map(({ product, suggested }) => ({ productId: product.id, qty: suggested })),
    });
  }

  return (
    <View style={styles.head}>
      <Text role="heading" aria-level={2} variant="money" tone="accent">
        {supplier?.name ?? t('ledger.supplier.none')}
      </Text>
      <View style={layout.columns}>
        <Button grow kind="secondary" label={t('purchase.share')} onPress={share} />
        <Button grow label={t('purchase.buy')} onPress={buy} />
      </View>
    </View>
  );
}

function NeedRow({ product, daysLeft, suggested }: Need) {
  const { t } = useTranslation();
  const nav = useNav();
  const format = useFormat();
  const words = useStockWords();

  function urgency(): BadgeProps {
    if (product.quantity <= 0) return { label: t('purchase.out'), tone: 'red' };
    if (daysLeft === null) return { label: t('purchase.low'), tone: 'red' };
    if (daysLeft === 0) return { label: t('purchase.underADay'), tone: 'red' };
    return { label: t('purchase.daysLeft', { days: daysLeft }), tone: 'amber' };
  }

  return (
    <ListRow
      title={product.name}
      subtitle={words.inStock(product)}
      value={`+${format.packs(suggested, product.pack?.size, product.unit)}`}
      badge={urgency()}
      onPress={() => nav.navigate('ProductPage', { id: product.id })}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  head: { gap: space.sm, padding: space.lg, backgroundColor: colors.accentTint },
}));
