import { useState } from 'react';
import { MethodChoice } from '@/components/organisms/MethodChoice/MethodChoice';
import { useTranslation } from '@/lib/i18n';
import { recordTitle } from '@/src/documents/recordWords';
import { useWrite } from '@/src/hooks/data';
import { useReceipt } from '@/src/hooks/useReceipt';
import { otherWay } from '@/src/rules/balance';
import { toast } from '@/src/store/toast';
import type { PayMethod, RecordOf } from '@/src/types/records';
import { MoneySheet, type LedgerSheetProps } from './MoneySheet';
import { useSavedWords } from './useSavedWords';

interface Props extends LedgerSheetProps<RecordOf<'payment'>> {
  /** Money that goes the other way: paid back, or lent. */
  refund?: boolean;
}

/** Money that changes hands. Its receipt is offered as soon as it is saved. */
export function PaymentSheet({ corrects, refund = corrects?.reason === 'refund', onSaved, ...sheet }: Props) {
  const { t } = useTranslation();
  const { type, balance } = sheet.party;
  const [method, setMethod] = useState<PayMethod>(corrects?.method ?? 'cash');
  const [way] = useState<'refund' | 'loan'>(otherWay(balance));
  const write = useWrite('recordPayment');
  const savedWords = useSavedWords();
  const receipt = useReceipt();
  return (
    <MoneySheet
      {...sheet}
      corrects={corrects}
      title={corrects ? recordTitle(corrects, t) : t(`ledger.${type}.${refund ? way : 'pay'}`)}
      hint={refund && !corrects ? t(`ledger.${type}.${way}Hint`) : undefined}
      saveLabel={t(refund ? 'common.save' : `ledger.${type}.savePayment`)}
      effect={refund ? 'refund' : 'settlement'}
      write={write}
      onSave={(draft) => write.run({ ...draft, method, refund })}
      onSaved={(payment) => {
        toast(savedWords(payment), {
          label: t('ledger.money.receipt'),
          onPress: () => receipt.share(payment.id),
        });
        onSaved?.(payment);
      }}
    >
      <MethodChoice label={t('ledger.money.method')} value={method} onChange={setMethod} />
    </MoneySheet>
  );
}
