import { useState } from 'react';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { performanceRow } from '@/src/documents/reportWords';
import { SKIP, useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import {
  PERFORMANCE_SORTS,
  type GroupFigures,
  type PerformanceSort,
  type ProductFigures,
} from '@/src/types/reports';
import { useRangeList } from './useRangeList';

/** Products, families or categories. A family or a category opens its products, and a product its records. */
export function Performance() {
  const { range, of } = useParams('Performance');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const [sort, setSort] = useState<PerformanceSort>('revenue');
  const everything = useList('productPerformance', of ? SKIP : range, sort);
  const grouped = useList('groupPerformance', range, sort, of ?? SKIP);
  const by = typeof of === 'string' ? of : null;
  const title = typeof of === 'string' ? t(`reports.by.${of}`) : (of?.name ?? t('reports.performance'));
  const sorts = PERFORMANCE_SORTS.filter((value) => value !== 'qty' || by !== 'category');

  function open(row: ProductFigures | GroupFigures, name: string) {
    const id = 'groupId' in row ? row.groupId : null;
    if (by && (id !== null || by === 'category')) nav.push('Performance', { of: { by, id, name }, range });
    else nav.push('SubjectRecords', { subject: { about: 'product', id: row.productId, name }, range });
  }

  const choices = (
    <Segments
      options={sorts.map((value) => ({ value, label: t(`reports.sorts.${value}`) }))}
      value={sort}
      onChange={setSort}
    />
  );

  return (
    <Page title={title} onBack={nav.goBack} controls={choices} scroll={false}>
      <PagedList
        key={sort}
        {...useRangeList(range)}
        list={of ? grouped : everything}
        renderItem={(figures) => {
          const row = performanceRow(figures, by, { t, format });
          return <ListRow {...row} onPress={() => open(figures, row.title)} />;
        }}
      />
    </Page>
  );
}
