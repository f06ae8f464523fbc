import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { figuresOf } from '@/src/rules/figures';
import { RecordList } from '@/src/screen/history/RecordList';
import { useRangeRecords } from './useRangeList';

export function FigureRecords() {
  const { figure, range } = useParams('FigureRecords');
  const { t } = useTranslation();
  return (
    <Page title={t(`reports.figures.${figure}`)} onBack={useNav().goBack} scroll={false}>
      <RecordList
        {...useRangeRecords(range)}
        list={useList('recordsBehind', figure, range)}
        amountOf={figure === 'saleCount' ? undefined : (record) => figuresOf(record)[figure] ?? 0}
      />
    </Page>
  );
}
