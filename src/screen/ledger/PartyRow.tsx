import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { balanceWords, nearDay, partyMarks } from '@/src/documents/ledgerWords';
import { dotted } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import type { Party } from '@/src/types/parties';
import type { Day } from '@/src/types/records';

interface Props {
  party: Party;
  today: Day;
  /** The second line: the last movement, the oldest debt, the phone, or with it the owner's private note. */
  detail: 'last' | 'age' | 'phone' | 'contact';
  onPress: () => void;
}

export function PartyRow({ party, today, detail, onPress }: Props) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat() };
  const { amount, words, tone } = balanceWords(party.type, party.balance, wording);
  const [badge] = partyMarks(party, today, t);
  const dated = (key: 'owedSince' | 'lastMovement', day: Day | null) =>
    day && t(`ledger.${key}`, { day: nearDay(day, today, wording) });
  return (
    <ListRow
      title={party.name}
      subtitle={
        (detail === 'contact' && dotted(party.phone, party.note)) ||
        (detail === 'phone' && party.phone) ||
        (detail === 'age' && dated('owedSince', party.owedSince)) ||
        dated('lastMovement', party.lastDay) ||
        t('ledger.noMovement')
      }
      value={amount}
      valueTone={tone}
      caption={badge && detail !== 'contact' ? null : words}
      badge={badge}
      onPress={onPress}
    />
  );
}
