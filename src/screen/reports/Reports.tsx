import { useDeferredValue, useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useCsvExport } from '@/src/hooks/useCsvExport';
import { useReportPdf } from '@/src/hooks/useReportPdf';
import { useToday } from '@/src/hooks/useToday';
import { presetRange, type Preset } from '@/src/rules/days';
import type { DayRange } from '@/src/types/records';
import type { Figure } from '@/src/types/reports';
import { Headline } from './Headline';
import { PeriodBar } from './PeriodBar';
import { Rankings } from './Rankings';
import { SalesChart } from './SalesChart';
import { TradeFigures } from './TradeFigures';

export function Reports() {
  const { t } = useTranslation();
  const today = useToday();
  // A preset is kept by name, so that it moves on at midnight.
  const [period, setPeriod] = useState<Preset | DayRange>('today');
  const range = typeof period === 'string' ? presetRange(period, today) : period;
  const query = useRead('report', range);
  const pdf = useReportPdf();
  const csv = useCsvExport();
  const nav = useNav();
  const { data } = query;
  // The lists are long and out of sight, so they are drawn after the figures.
  const ranked = useDeferredValue(data);
  const open = (figure: Figure) => nav.push('FigureRecords', { figure, range });

  const share = data && (
    <Button
      kind="text"
      icon="file-pdf-box"
      label={t('reports.exportPdf')}
      style={layout.shrink}
      onPress={() => pdf.report(data)}
    />
  );

  return (
    <Page title={t('reports.title')} actions={share}>
      <PeriodBar range={range} today={today} onChange={setPeriod} />
      <Loaded query={query}>
        {(report) => (
          <>
            <Headline report={report} onOpen={open} />
            {report.figures.sales > 0 && <SalesChart key={range.from + range.to} report={report} />}
            <TradeFigures figures={report.figures} onOpen={open} />
            {ranked && <Rankings report={ranked} />}
            <Button
              kind="secondary"
              icon="table"
              label={t('reports.exportCsv')}
              onPress={() => void csv.sales(range)}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
