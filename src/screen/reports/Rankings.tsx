import { Fragment } from 'react';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { rankedLists } from '@/src/documents/reportWords';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { Report } from '@/src/rules/report';
import { RankRow } from './RankRow';

export function Rankings({ report }: { report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();

  return (
    <>
      <Panel flush>
        <ListRow
          chevron
          icon="chart-line"
          title={t('reports.performance')}
          onPress={() => nav.push('Performance', { range: report.range })}
        />
      </Panel>
      {rankedLists(report, { t, format }).map(({ heading, rows }) => (
        <Fragment key={heading}>
          <Heading>{heading}</Heading>
          <Panel flush role="group" aria-label={heading}>
            {rows.map((row, place) => (
              <RankRow key={place} row={row} range={report.range} />
            ))}
          </Panel>
        </Fragment>
      ))}
    </>
  );
}
