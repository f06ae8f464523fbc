import { useTranslation } from '@/lib/i18n';
import { endOfDayHtml, reportHtml } from '@/src/documents/report';
import { rangeText } from '@/src/documents/reportWords';
import type { Drawer } from '@/src/rules/drawer';
import type { Report } from '@/src/rules/report';
import { useFormat } from './useFormat';
import { useSettings } from './useSettings';
import { useShare } from './useShare';

export function useReportPdf() {
  const { t } = useTranslation();
  const format = useFormat();
  const { shopName } = useSettings();
  const { pdf, busy } = useShare();
  const share = (name: string, html: string) => void pdf({ name, html });

  return {
    busy,
    report: (report: Report) =>
      share(
        `${t('reports.report')} ${rangeText(report.range, format)}`,
        reportHtml(shopName, report, { t, format }),
      ),
    endOfDay: (drawer: Drawer) =>
      share(`${t('reports.drawer.title')} ${drawer.day}`, endOfDayHtml(shopName, drawer, { t, format })),
  };
}
