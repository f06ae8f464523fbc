import { createStore } from 'zustand';
import { i18n, useTranslation } from '@/lib/i18n';
import { percentOf } from '@/src/rules/money';
import { ensure } from '@/src/rules/refusal';
import { toast, useToast } from '@/src/store/toast';
import type { TextWriter } from '@/src/types/platform';
import type { DayRange } from '@/src/types/records';
import type { Progress } from '@/src/types/reports';
import { useRepository } from './data';
import { useShare } from './useShare';
import { useToday } from './useToday';

/** The owner may go and sell meanwhile, so progress and Cancel are a toast, which never replaces another. */
function withProgressToast(work: (progress: Progress) => Promise<void>) {
  const running = createStore(() => true);
  const stop = () => running.setState(false);
  const goOn = () => ensure(running.getState(), 'cancelled');
  const onlyWhile = { store: running, holds: running.getState };
  return work((done, total) => {
    goOn();
    if (useToast.getState().shown) return;
    const text = i18n.t('csv.preparing', { percent: percentOf(done, total) ?? 0 });
    toast(text, { label: i18n.t('common.cancel'), onPress: stop, onlyWhile });
  })
    .then(goOn)
    .finally(stop);
}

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
        withProgressToast((progress) => repository.exportSales(range, append, progress)),
      ),
  };
}
