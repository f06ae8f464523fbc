import { useTranslation } from '@/lib/i18n';
import { balanceWords } from '@/src/documents/ledgerWords';
import { useFormat } from '@/src/hooks/useFormat';
import type { Money, PartyType } from '@/src/types/records';

export function useBalanceWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return (type: PartyType, balance: Money) => balanceWords(type, balance, { t, format });
}
