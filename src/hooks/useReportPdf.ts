import { sharePdf } from '@/apis/platform/print';
import { useTranslation } from '@/lib/i18n';
import { endOfDayHtml, reportHtml } from '@/src/documents/report';
import { rangeText } from '@/src/documents/reportWords';
import type { Drawer, Report } from '@/src/rules/report';
import { toast } from '@/src/store/toast';
import { useFormat } from './useFormat';
import { useSettings } from './useSettings';

export function useReportPdf() {
  const { t } = useTranslation();
  const format = useFormat();
  const { shopName } = useSettings();
  const share = (name: string, html: string) =>
    void sharePdf(name, html).catch(() => toast(t('reports.shareFailed')));

  return {
    report: (report: Report) =>
      share(
        `${t('reports.report')} ${rangeText(report.range, format)}`,
        reportHtml(shopName, report, { t, format }),
      ),
    endOfDay: (drawer: Drawer) =>
      share(`${t('reports.drawer.title')} ${drawer.day}`, endOfDayHtml(shopName, drawer, { t, format })),
  };
}
