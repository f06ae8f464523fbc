import { useTranslation } from '@/lib/i18n';
import { recordTitle } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import type { ShopRecord } from '@/src/types/records';

/** The toast for what was just written in the book. */
export function useSavedWords() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (record: ShopRecord): string =>
    t('ledger.money.saved', { title: recordTitle(record, t), amount: money(Math.abs(record.total)) });
}
