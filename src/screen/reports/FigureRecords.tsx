import { StyleSheet } from 'react-native';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { rangeText } from '@/src/documents/reportWords';
import { useList } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { figuresOf } from '@/src/rules/figures';
import { RecordRow } from '@/src/screen/purchase/RecordRow';

export function FigureRecords() {
  const { figure, range } = useParams('FigureRecords');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const list = useList('recordsBehind', figure, range);

  return (
    <Page title={t(`reports.figures.${figure}`)} onBack={nav.goBack} scroll={false}>
      <PagedList
        list={list}
        header={<Text variant="second">{rangeText(range, format)}</Text>}
        empty={<Empty title={t('reports.nothing')} hint={t('reports.nothingHint')} />}
        renderItem={(record) => {
          const part = figuresOf(record)[figure] ?? 0;
          return (
            <>
              <RecordRow record={record} />
              {figure !== 'saleCount' && part !== Math.abs(record.total) && (
                <Text variant="caption" align="right" style={styles.part}>
                  {t('reports.partOf', { amount: format.money(part) })}
                </Text>
              )}
            </>
          );
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ part: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
