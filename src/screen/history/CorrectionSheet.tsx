import { useFirstAnswer } from '@/src/hooks/data';
import { distinct } from '@/src/rules/collections';
import { EntrySheet } from '@/src/screen/ledger/form/EntrySheet';
import { PaymentSheet } from '@/src/screen/ledger/form/PaymentSheet';
import { ExpenseSheet } from '@/src/screen/reports/form/ExpenseSheet';
import { IncomeSheet } from '@/src/screen/reports/form/IncomeSheet';
import { OwnCashSheet } from '@/src/screen/reports/form/OwnCashSheet';
import type { ShopRecord } from '@/src/types/records';

interface Props {
  record: ShopRecord;
  onSaved: (replacement: ShopRecord) => void;
  onClose: () => void;
}

/** The sheet in which a record without lines was entered, filled in from it. */
export function CorrectionSheet({ record, ...sheet }: Props) {
  const [party] = useFirstAnswer('getParties', distinct([record.partyId])).data ?? [];
  switch (record.kind) {
    case 'payment':
      return party && <PaymentSheet {...sheet} party={party} corrects={record} />;
    case 'entry':
      return party && <EntrySheet {...sheet} party={party} corrects={record} />;
    case 'expense':
      return <ExpenseSheet {...sheet} corrects={record} />;
    case 'income':
      return <IncomeSheet {...sheet} corrects={record} />;
    case 'ownCash':
      return <OwnCashSheet {...sheet} corrects={record} />;
    default:
      throw new Error(`No sheet corrects a ${record.kind}`);
  }
}
