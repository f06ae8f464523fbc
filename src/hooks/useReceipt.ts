import { useTranslation } from '@/lib/i18n';
import { receiptHtml, receiptText, sharedTitle } from '@/src/documents/receipt';
import type { Receipt } from '@/src/documents/receiptSums';
import { useRepository } from './data';
import { useFormat } from './useFormat';
import { useSettings } from './useSettings';
import { useShare } from './useShare';
import { useToday } from './useToday';

export function useReceipt() {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useSettings();
  const today = useToday();
  const { getRecord, getParties } = useRepository();
  const { pdf, text, busy } = useShare();

  async function receiptOf(recordId: string): Promise<Receipt> {
    const linked = await getRecord(recordId);
    const { partyId } = linked.record;
    const [party] = partyId === null ? [] : await getParties([partyId]);
    return { ...linked, balanceNow: party && { day: today, amount: party.balance } };
  }

  async function printed(recordId: string) {
    const receipt = await receiptOf(recordId);
    const name = `${shop.shopName} ${sharedTitle(receipt, t).replace('#', '')} ${receipt.record.day}`;
    return { name, html: receiptHtml(shop, receipt, { t, format }) };
  }

  return {
    busy,
    share: (recordId: string) => pdf(() => printed(recordId)),
    shareText: (recordId: string) =>
      text(async () => receiptText(shop, await receiptOf(recordId), { t, format })),
  };
}
