import { useTranslation } from '@/lib/i18n';
import type { TextWriter } from '@/src/types/platform';
import type { DayRange } from '@/src/types/records';
import { useRepository } from './data';
import { useShare } from './useShare';
import { useToday } from './useToday';

/** Each export opens the share sheet, or says that it could not. */
export function useCsvExport() {
  const repository = useRepository();
  const { t } = useTranslation();
  const today = useToday();
  const { file } = useShare();

  const share = (name: string, write: TextWriter) =>
    file({ name: `${name}.csv`, mimeType: 'text/csv', write });

  return {
    products: () => share(`${t('csv.files.products')} ${today}`, repository.exportProducts),
    ledger: () => share(`${t('csv.files.ledger')} ${today}`, repository.exportLedger),
    sales: (range: DayRange) =>
      share(`${t('csv.files.sales')} ${range.from} ${range.to}`, (append) =>
        repository.exportSales(range, append),
      ),
  };
}
