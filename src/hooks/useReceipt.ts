import { useTranslation } from '@/lib/i18n';
import { receiptHtml, receiptText, receiptTitle } from '@/src/documents/receipt';
import { useRepository } from './data';
import { useFormat } from './useFormat';
import { useSettings } from './useSettings';
import { useShare } from './useShare';

export function useReceipt() {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useSettings();
  const { getRecord } = useRepository();
  const { pdf, text, busy } = useShare();

  async function receiptOf(recordId: string) {
    const linked = await getRecord(recordId);
    const name = `${shop.shopName} ${receiptTitle(linked, t).replace('#', '')} ${linked.record.day}`;
    return { name, html: receiptHtml(shop, linked, { t, format }) };
  }

  return {
    busy,
    share: (recordId: string) => pdf(() => receiptOf(recordId)),
    shareText: (recordId: string) =>
      text(async () => receiptText(shop, await getRecord(recordId), { t, format })),
  };
}
