import { sharePdf } from '@/apis/platform/print';
import { useTranslation } from '@/lib/i18n';
import { receiptHtml } from '@/src/documents/receipt';
import { recordTitle } from '@/src/documents/recordWords';
import { toast } from '@/src/store/toast';
import { useRepository } from './data';
import { useFormat } from './useFormat';
import { useSettings } from './useSettings';

export function useReceipt() {
  const { t } = useTranslation();
  const format = useFormat();
  const { shopName } = useSettings();
  const repository = useRepository();

  async function print(recordId: string) {
    const found = await repository.getRecord(recordId);
    const name = `${shopName} ${recordTitle(found.record, t).replace('#', '')} ${found.record.day}`;
    await sharePdf(name, receiptHtml(shopName, found, { t, format }));
  }

  return { share: (recordId: string) => print(recordId).catch(() => void toast(t('history.shareFailed'))) };
}
