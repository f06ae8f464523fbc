import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { GradualScroll } from '@/components/templates/GradualScroll/GradualScroll';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { comparisonText } from '@/src/documents/reportWords';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useReportPdf } from '@/src/hooks/useReportPdf';
import { useToday } from '@/src/hooks/useToday';
import { daysAfter, presetRange, type Preset } from '@/src/rules/days';
import { isCompared, type Overview } from '@/src/rules/report';
import type { Day, DayRange } from '@/src/types/records';
import { DrawerPanel } from './DrawerPanel';
import { EarningsTiles, ResultParts } from './Earnings';
import { PeriodBar } from './PeriodBar';
import { ReportLinks } from './ReportLinks';
import { SalesChart } from './SalesChart';
import { SalesPanel } from './SalesPanel';
import { TopProducts } from './TopProducts';
import { TradeFigures } from './TradeFigures';

export function Reports() {
  const { t } = useTranslation();
  const today = useToday();
  // A preset is kept by name, so that it moves on at midnight.
  const [period, setPeriod] = useState<Preset | DayRange>('today');
  const range = typeof period === 'string' ? presetRange(period, today) : period;
  const query = useRead('overview', range);
  const pdf = useReportPdf();
  const { data } = query;

  const share = (
    <Button
      kind="text"
      icon="file-pdf-box"
      label={t('reports.exportPdf')}
      busy={pdf.busy}
      style={layout.shrink}
      onPress={() => pdf.report(range)}
    />
  );
  const top = (
    <>
      <PeriodBar range={range} today={today} onChange={setPeriod} />
      <Loaded query={query}>{(overview) => <Headline overview={overview} today={today} />}</Loaded>
    </>
  );

  return (
    <Page title={t('reports.title')} actions={share} scroll={false}>
      <GradualScroll top={top} subject={range.from + range.to}>
        {data && <ResultParts summary={data} />}
        {data && <TradeFigures summary={data} />}
        {data && data.figures.sales > 0 && <SalesChart summary={data} />}
        {data && <TopProducts range={range} />}
        {data && <ReportLinks summary={data} />}
      </GradualScroll>
    </Page>
  );
}

/** What the owner asks at night: what was sold and how, what was earned, and what is in the drawer. */
function Headline({ overview, today }: { overview: Overview; today: Day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const openAhead = () =>
    nav.push('SubjectRecords', { subject: { about: 'anything' }, range: daysAfter(today) });
  return (
    <>
      {overview.aheadDay && (
        <Notice
          quiet
          tone="amber"
          text={t('reports.ahead.notice', { day: format.day(overview.aheadDay) })}
          action={{ label: t('reports.ahead.open'), onPress: openAhead }}
        />
      )}
      <SalesPanel summary={overview} />
      <EarningsTiles overview={overview} />
      <DrawerPanel overview={overview} today={today} />
      {isCompared(overview) && <Text variant="caption">{comparisonText(overview, { t, format })}</Text>}
    </>
  );
}
