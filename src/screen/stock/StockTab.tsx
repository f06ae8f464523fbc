import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { Fab } from '@/components/atom/Fab/Fab';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { dotted } from '@/src/documents/recordWords';
import { useList, useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { Product } from '@/src/types/records';
import { CategoryChips } from './CategoryChips';
import { StockTools } from './StockTools';
import { useStockWords } from './useStockWords';

const EVERYTHING = { text: '', category: null as string | null, lowOnly: false, archived: false };

/** The list's filter. Arriving from the low-stock banner replaces it, however often that happens. */
function useFilter() {
  const params = useParams('Stock');
  const arriving = { ...EVERYTHING, lowOnly: params?.lowOnly ?? false };
  const [chosen, setChosen] = useState({ params, filter: arriving });
  const filter = chosen.params === params || !params?.lowOnly ? chosen.filter : arriving;
  const change = (part: Partial<typeof filter>) => setChosen({ params, filter: { ...filter, ...part } });
  return [filter, change] as const;
}

export function StockTab() {
  const { t } = useTranslation();
  const nav = useNav();
  const { money } = useFormat();
  const [filter, change] = useFilter();
  const [byName, setByName] = useState(true);
  const list = useList('listProducts', { ...filter, sort: byName ? 'name' : 'quantity' });
  const summary = useRead('stockSummary').data;
  const { text, category, lowOnly, archived } = filter;
  const hasProducts = summary !== undefined && summary.count + summary.archived > 0;
  const add = () => nav.navigate('ProductEditor');

  const header = hasProducts && (
    <>
      <View style={layout.tiles}>
        <StatTile label={t('stock.value')} value={money(summary.value)} tone="accent" />
        <StatTile label={t('stock.products')} value={String(summary.count)} />
      </View>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchBox
            label={t('stock.search')}
            value={text}
            onChangeText={(typed) => change({ text: typed })}
          />
        </View>
        <IconButton
          icon={byName ? 'sort-alphabetical-ascending' : 'sort-numeric-ascending'}
          label={t(byName ? 'stock.sortName' : 'stock.sortQuantity')}
          onPress={() => setByName(!byName)}
        />
      </View>
      <CategoryChips value={category} onChange={(name) => change({ category: name })}>
        <Chip
          label={t('stock.all')}
          selected={!lowOnly && !archived && category === null}
          onPress={() => change({ ...EVERYTHING, text })}
        />
        <Chip
          label={t('stock.lowOnly')}
          count={summary.low}
          selected={lowOnly}
          onPress={() => change({ lowOnly: !lowOnly, archived: false })}
        />
        {(archived || summary.archived > 0) && (
          <Chip
            label={t('stock.archived')}
            count={summary.archived}
            selected={archived}
            onPress={() => change({ archived: !archived, lowOnly: false })}
          />
        )}
      </CategoryChips>
      {lowOnly && summary.low > 0 && (
        <Button
          kind="tonal"
          icon="truck-outline"
          label={t('stock.reorder')}
          onPress={() => nav.navigate('Reorder')}
        />
      )}
    </>
  );

  const lack = lowOnly && summary?.low === 0 ? 'noneLow' : 'noMatch';
  const empty = hasProducts ? (
    <Empty
      title={t(`stock.${lack}`)}
      hint={t(`stock.${lack}Hint`)}
      action={{ label: t('stock.showAll'), onPress: () => change(EVERYTHING) }}
    />
  ) : (
    <Empty
      icon="package-variant"
      title={t('stock.empty')}
      hint={t('stock.emptyHint')}
      action={{ label: t('sell.firstProduct'), onPress: add }}
    >
      <Button
        kind="secondary"
        label={t('stock.import')}
        onPress={() => nav.navigate('Import', { kind: 'products' })}
      />
    </Empty>
  );

  return (
    <Page title={t('stock.title')} scroll={false} actions={<StockTools />}>
      <PagedList
        list={list}
        header={header}
        empty={empty}
        renderItem={(product) => <StockRow product={product} />}
      />
      <Fab label={t('stock.add')} onPress={add} />
    </Page>
  );
}

function StockRow({ product }: { product: Product }) {
  const nav = useNav();
  const { money, qty } = useFormat();
  const badge = useStockWords().badge(product);
  return (
    <ListRow
      title={product.name}
      subtitle={dotted(money(product.salePrice), product.category)}
      value={product.tracked ? qty(product.quantity, product.unit) : null}
      valueTone={badge?.tone}
      badge={badge}
      onPress={() => nav.navigate('ProductPage', { id: product.id })}
    />
  );
}
