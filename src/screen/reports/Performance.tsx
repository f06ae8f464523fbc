import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Empty } from '@/components/molecules/Empty/Empty';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { rangeText, slowMoverRow } from '@/src/documents/reportWords';
import { useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { percentOf } from '@/src/rules/money';
import type { DayRange } from '@/src/types/records';
import { PERFORMANCE_SORTS, type PerformanceSort } from '@/src/types/reports';
import { RankRow } from './RankRow';

const VIEWS = [...PERFORMANCE_SORTS, 'unsold'] as const;

export function Performance() {
  const { range } = useParams('Performance');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const [view, setView] = useState<(typeof VIEWS)[number]>('revenue');

  return (
    <Page title={t('reports.performance')} onBack={nav.goBack} scroll={false}>
      <View style={styles.choices}>
        <Text variant="second">{rangeText(range, format)}</Text>
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`reports.sorts.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'unsold' ? <Unsold range={range} /> : <Sold key={view} range={range} sort={view} />}
    </Page>
  );
}

function Sold({ range, sort }: { range: DayRange; sort: PerformanceSort }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  return (
    <PagedList
      list={useList('productPerformance', range, sort)}
      empty={<Empty title={t('reports.nothing')} hint={t('reports.nothingHint')} />}
      renderItem={({ productId, name, unit, qty, revenue, cost }) => {
        const percent = percentOf(revenue - cost, revenue);
        const profit = t('reports.profitOf', { amount: format.money(revenue - cost) });
        return (
          <ListRow
            title={productId ? name : t('reports.openLines')}
            subtitle={productId ? `${format.qty(qty, unit)} · ${profit}` : profit}
            value={format.money(revenue)}
            caption={percent === null || cost === 0 ? null : t('reports.marginOf', { percent })}
            badge={revenue > 0 && cost === 0 ? { label: t('reports.noCost'), tone: 'amber' } : null}
            onPress={productId ? () => nav.push('ProductPage', { id: productId }) : undefined}
          />
        );
      }}
    />
  );
}

function Unsold({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PagedList
      list={useList('slowMovers', range)}
      empty={<Empty title={t('reports.nothing')} hint={t('reports.nothingHint')} />}
      renderItem={(product) => <RankRow row={slowMoverRow(product, { t, format })} range={range} />}
    />
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
