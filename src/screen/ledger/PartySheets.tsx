import type { Party } from '@/src/types/parties';
import type { EntryReason, ShopRecord } from '@/src/types/records';
import { DuesSheet } from './DuesSheet';
import { DebtSheet } from './form/DebtSheet';
import { EntrySheet } from './form/EntrySheet';
import { PaymentSheet } from './form/PaymentSheet';
import { ReminderSheet } from './ReminderSheet';
import { RepeatSheet } from './RepeatSheet';
import { StatementSheet } from './StatementSheet';
import { UsualSheet } from './UsualSheet';

export type PartyTask =
  'debt' | 'payment' | 'refund' | EntryReason | 'statement' | 'reminder' | 'dues' | 'usual' | 'repeat';

interface Props {
  task: PartyTask;
  party: Party;
  orders: ShopRecord[];
  longHistory: boolean;
  onRepeat: (saleId: string) => void;
  onClose: () => void;
}

/** The sheet for each thing that can be done on a party's page. */
export function PartySheets({ task, orders, longHistory, onRepeat, ...sheet }: Props) {
  switch (task) {
    case 'debt':
      return <DebtSheet {...sheet} />;
    case 'payment':
    case 'refund':
      return <PaymentSheet {...sheet} refund={task === 'refund'} />;
    case 'statement':
      return <StatementSheet {...sheet} start={longHistory ? 'month' : 'all'} />;
    case 'reminder':
      return <ReminderSheet {...sheet} />;
    case 'dues':
      return <DuesSheet {...sheet} />;
    case 'usual':
      return <UsualSheet {...sheet} />;
    case 'repeat':
      return <RepeatSheet orders={orders} onRepeat={onRepeat} onClose={sheet.onClose} />;
    default:
      return <EntrySheet {...sheet} reason={task} />;
  }
}
