import { useState } from 'react';
import { Segments } from '@/components/molecules/Segments/Segments';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { PAY_METHODS, type Party, type PayMethod } from '@/src/types/records';
import { MoneySheet } from './MoneySheet';

export function PaymentSheet({
  party,
  refund,
  onClose,
}: {
  party: Party;
  refund: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<PayMethod>('cash');
  const write = useWrite('recordPayment');
  return (
    <MoneySheet
      party={party}
      title={t(`ledger.${party.type}.${refund ? 'refund' : 'pay'}`)}
      saveLabel={t(refund ? 'ledger.money.saveRefund' : `ledger.${party.type}.savePayment`)}
      sign={refund ? 1 : -1}
      all={refund ? -party.balance : party.balance}
      write={write}
      onSave={(draft) => write.run({ ...draft, method, refund })}
      onClose={onClose}
    >
      <Segments
        label={t('ledger.money.method')}
        options={PAY_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
    </MoneySheet>
  );
}
