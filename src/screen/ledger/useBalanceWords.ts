import { useTranslation } from '@/lib/i18n';
import type { TextTone } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import type { Money, PartyType } from '@/src/types/records';

/** A balance is shown without a sign; its direction is said in words. */
export function useBalanceWords() {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    type: PartyType,
    balance: Money,
  ): { amount: string; words: string; tone: TextTone; text: string } => {
    const amount = money(Math.abs(balance));
    if (balance > 0) return { amount, words: t(`ledger.${type}.owes`), tone: 'accent', text: amount };
    if (balance === 0) return { amount, words: t('ledger.settled'), tone: 'muted', text: amount };
    const words = t('ledger.inCredit');
    return { amount, words, tone: 'teal', text: `${amount} ${words}` };
  };
}
