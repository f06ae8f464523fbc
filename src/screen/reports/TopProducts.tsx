import { useState } from 'react';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { useTranslation } from '@/lib/i18n';
import { topRow } from '@/src/documents/reportWords';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { DayRange } from '@/src/types/records';
import type { Highlights, ProductFigures } from '@/src/types/reports';
import { Section } from './Section';

export function TopProducts({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const [list, setList] = useState<keyof Highlights>('topByRevenue');
  const choices = [
    { value: 'topByRevenue', label: t('reports.sorts.revenue') },
    { value: 'topByQuantity', label: t('reports.sorts.qty') },
  ] as const;
  const open = ({ productId: id, name }: ProductFigures) =>
    nav.push('SubjectRecords', { subject: { about: 'product', id, name }, range });

  return (
    <Loaded query={useRead('topProducts', range)}>
      {(top) =>
        top.topByRevenue.length + top.topByQuantity.length > 0 && (
          <Section heading={t('reports.top')}>
            <Segments options={choices} value={list} onChange={setList} />
            <Panel flush role="group" aria-label={t(`reports.${list}`)}>
              {top[list].map((row) => (
                <ListRow
                  key={row.productId}
                  {...topRow(row, list, { t, format })}
                  onPress={() => open(row)}
                />
              ))}
            </Panel>
          </Section>
        )
      }
    </Loaded>
  );
}
