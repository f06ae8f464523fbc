import { useTranslation } from '@/lib/i18n';
import { receiptHtml } from '@/src/documents/receipt';
import { recordTitle } from '@/src/documents/recordWords';
import { useRepository } from './data';
import { useFormat } from './useFormat';
import { useSettings } from './useSettings';
import { useShare } from './useShare';

export function useReceipt() {
  const { t } = useTranslation();
  const format = useFormat();
  const { shopName } = useSettings();
  const repository = useRepository();
  const { pdf, busy } = useShare();

  async function receiptOf(recordId: string) {
    const found = await repository.getRecord(recordId);
    const name = `${shopName} ${recordTitle(found.record, t).replace('#', '')} ${found.record.day}`;
    return { name, html: receiptHtml(shopName, found, { t, format }) };
  }

  return { busy, share: (recordId: string) => pdf(() => receiptOf(recordId)) };
}
