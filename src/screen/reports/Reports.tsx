import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useCsvExport } from '@/src/hooks/useCsvExport';
import { useReportPdf } from '@/src/hooks/useReportPdf';
import { useToday } from '@/src/hooks/useToday';
import { presetRange, type Preset } from '@/src/rules/days';
import type { DayRange } from '@/src/types/records';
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

  return (
    <Page title={t('reports.title')}>
      <PeriodBar range={range} today={today} onChange={setPeriod} />
      <Loaded query={query}>
        {(report) => (
          <>
            <Headline report={report} />
            {report.figures.sales > 0 && <SalesChart key={range.from + range.to} report={report} />}
            <TradeFigures report={report} />
            <Rankings report={report} />
            <Button
              kind="secondary"
              icon="file-pdf-box"
              label={t('reports.exportPdf')}
              onPress={() => pdf.report(report)}
            />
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
