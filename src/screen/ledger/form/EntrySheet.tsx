import { useState } from 'react';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { ENTRY_REASONS, type EntryReason, type Party } from '@/src/types/records';
import { MoneySheet } from './MoneySheet';

/** Moves a balance without goods or money. */
export function EntrySheet({ party, onClose }: { party: Party; onClose: () => void }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<EntryReason>('charge');
  const write = useWrite('recordEntry');
  return (
    <MoneySheet
      party={party}
      title={t('ledger.page.adjust')}
      saveLabel={t('ledger.money.saveEntry')}
      sign={reason === 'charge' ? 1 : -1}
      all={reason === 'charge' ? 0 : party.balance}
      write={write}
      onSave={(draft) => write.run({ ...draft, reason })}
      onClose={onClose}
    >
      <Segments
        options={ENTRY_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <Text variant="caption">{t(`ledger.money.hints.${reason}`)}</Text>
    </MoneySheet>
  );
}
