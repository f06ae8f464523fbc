import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { slowMoverRow } from '@/src/documents/reportWords';
import { useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useRangeList } from './useRangeList';

export function SlowMovers() {
  const { range } = useParams('SlowMovers');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  return (
    <Page title={t('reports.slowMovers')} onBack={nav.goBack} scroll={false}>
      <PagedList
        {...useRangeList(range, t('reports.slowMoversHint'))}
        list={useList('slowMovers', range)}
        renderItem={(product) => (
          <ListRow
            {...slowMoverRow(product, { t, format })}
            onPress={() => nav.push('ProductPage', { id: product.id })}
          />
        )}
      />
    </Page>
  );
}
