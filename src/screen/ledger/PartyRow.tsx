import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { passesLimit } from '@/src/rules/balance';
import type { Party } from '@/src/types/records';
import { useBalanceWords } from './useBalanceWords';

interface Props {
  party: Party;
  /** Shows the oldest debt's day in place of the last movement's. */
  byAge?: boolean;
  onPress: () => void;
}

export function PartyRow({ party, byAge, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useBalanceWords();
  const { amount, words, tone } = describe(party.type, party.balance);
  const last = party.lastDay
    ? t('ledger.lastMovement', { day: format.day(party.lastDay) })
    : t('ledger.noMovement');
  const when = byAge && party.owedSince ? t('ledger.owedSince', { day: format.day(party.owedSince) }) : last;
  return (
    <ListRow
      title={party.name}
      subtitle={party.phone ? `${party.phone}\n${when}` : when}
      value={amount}
      valueTone={tone}
      caption={words}
      badge={passesLimit(party, party.balance) ? { label: t('ledger.overLimit'), tone: 'amber' } : null}
      onPress={onPress}
    />
  );
}
