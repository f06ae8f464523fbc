import { useTranslation } from '@/lib/i18n';
import type { FigureTable } from '@/src/documents/figureTables';
import { endOfDayHtml, reportHtml, type PrintedReport } from '@/src/documents/report';
import { rangeText } from '@/src/documents/reportWords';
import type { Drawer } from '@/src/rules/drawer';
import type { DayRange } from '@/src/types/records';
import { useRepository } from './data';
import { useFormat } from './useFormat';
import { useSettings } from './useSettings';
import { useShare } from './useShare';

export function useReportPdf() {
  const { t } = useTranslation();
  const format = useFormat();
  const repository = useRepository();
  const { shopName } = useSettings();
  const { pdf, busy } = useShare();

  async function wholeReport(range: DayRange): Promise<PrintedReport> {
    const groups = (await repository.groupingsInUse()).map(async (by) => ({
      by,
      rows: (await repository.groupPerformance(range, 'revenue', by)).items,
    }));
    return { groups: await Promise.all(groups), ...(await repository.report(range)) };
  }

  return {
    busy,
    report: (range: DayRange) =>
      void pdf(async () => ({
        name: `${t('reports.report')} ${rangeText(range, format)}`,
        html: reportHtml(shopName, await wholeReport(range), { t, format }),
      })),
    endOfDay: (drawer: Drawer, shown: FigureTable[]) =>
      void pdf({
        name: `${t('reports.drawer.title')} ${drawer.day}`,
        html: endOfDayHtml(shopName, drawer, shown, { t, format }),
      }),
  };
}
