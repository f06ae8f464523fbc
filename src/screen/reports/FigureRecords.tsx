import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { rangeText } from '@/src/documents/reportWords';
import { useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { figuresOf } from '@/src/rules/figures';
import { RecordList } from '@/src/screen/history/RecordList';

export function FigureRecords() {
  const { figure, range } = useParams('FigureRecords');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const list = useList('recordsBehind', figure, range);

  return (
    <Page title={t(`reports.figures.${figure}`)} onBack={nav.goBack} scroll={false}>
      <RecordList
        list={list}
        header={<Text variant="second">{rangeText(range, format)}</Text>}
        empty={<Empty title={t('reports.nothing')} hint={t('reports.nothingHint')} />}
        amountOf={figure === 'saleCount' ? undefined : (record) => figuresOf(record)[figure] ?? 0}
      />
    </Page>
  );
}
