import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { useTranslation } from '@/lib/i18n';
import { dueMark } from '@/src/documents/ledgerWords';
import { useFormat } from '@/src/hooks/useFormat';
import { toCollect } from '@/src/rules/ledger';
import type { Party } from '@/src/types/parties';
import type { Day, DayRange } from '@/src/types/records';

interface Props {
  party: Party;
  today: Day;
  range?: DayRange;
  onPress: () => void;
}

/** A stop on the collection round, or a bill to pay. */
export function DueRow({ party, today, range, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const due = toCollect(party, today, range);
  return (
    <ListRow
      title={party.name}
      subtitle={t('ledger.page.balance', { amount: format.money(party.balance) })}
      value={due && format.money(due.amount)}
      valueTone="accent"
      badge={due && dueMark(due.day, today, { t, format })}
      onPress={onPress}
    />
  );
}
