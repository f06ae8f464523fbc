import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { Fab } from '@/components/atom/Fab/Fab';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Empty } from '@/components/molecules/Empty/Empty';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, useRoom } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { CategoryChips } from './CategoryChips';
import { stockRow } from './StockRow';
import { StockJobs, StockTools } from './StockTools';
import { EVERYTHING, useStockList } from './useStockList';

export function StockTab() {
  const { t } = useTranslation();
  const nav = useNav();
  const { money } = useFormat();
  const { enlarged } = useRoom();
  const { list, summary, filter, change, byName, flipSort } = useStockList();
  const { text, category, lowOnly, archived } = filter;
  const hasProducts = summary !== undefined && summary.count + summary.archived > 0;
  const add = () => nav.navigate('ProductEditor');

  const controls = hasProducts && (
    <>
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
          onPress={flipSort}
        />
      </View>
      <CategoryChips value={category} onChange={(name) => change({ category: name })}>
        <Chip
          label={t('stock.all')}
          count={summary.count}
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
    </>
  );

  const header = hasProducts && (
    <>
      {enlarged && <StockJobs />}
      <View style={layout.wrap}>
        <Text variant="second">{t('stock.value')}</Text>
        <Text variant="label" tone="accent" style={layout.trailing}>
          {money(summary.value)}
        </Text>
      </View>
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

  const actions = (
    <>
      {hasProducts && !enlarged && <StockJobs />}
      <StockTools />
    </>
  );

  return (
    <Page title={t('stock.title')} scroll={false} actions={actions} controls={controls}>
      {/* The list is laid out once, with its rows. Another filter starts at the top. */}
      {!list.isPending && (
        <PagedList
          key={[category, lowOnly, archived, byName, text === ''].join()}
          list={list}
          header={header}
          empty={empty}
          renderItem={stockRow}
        />
      )}
      <Fab label={t('stock.add')} onPress={add} />
    </Page>
  );
}
