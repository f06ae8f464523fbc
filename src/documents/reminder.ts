import type { Wording } from '@/lib/format';
import { overdueOf } from '@/src/rules/dues';
import type { Party } from '@/src/types/parties';
import type { Day } from '@/src/types/records';

/** The balance, what of it is overdue, and what falls due next. */
export function reminderText(party: Party, shop: string, today: Day, { t, format }: Wording): string {
  const { money, day } = format;
  const overdue = overdueOf(party, today);
  const [first] = party.dues;
  const next = party.dues.find((due) => due.day >= today);
  return [
    t('ledger.reminder.opening', { name: party.name, shop, day: day(today), amount: money(party.balance) }),
    first && overdue > 0 && t('ledger.reminder.overdue', { amount: money(overdue), day: day(first.day) }),
    next && t('ledger.reminder.next', { amount: money(next.amount), day: day(next.day) }),
    t(overdue > 0 ? 'ledger.reminder.soon' : next ? 'ledger.reminder.thanks' : 'ledger.reminder.whenever'),
  ]
    .filter(Boolean)
    .join(' ');
}
