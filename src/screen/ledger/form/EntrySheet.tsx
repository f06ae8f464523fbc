import { useState } from 'react';
import { Segments } from '@/components/molecules/Segments/Segments';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { ENTRY_REASONS, type EntryReason, type RecordOf } from '@/src/types/records';
import { MoneySheet, type LedgerSheetProps } from './MoneySheet';
import { useSavedWords } from './useSavedWords';

interface Props extends LedgerSheetProps<RecordOf<'entry'>> {
  reason?: EntryReason;
}

/** Moves a balance without goods or money. */
export function EntrySheet({ reason: first = 'charge', ...sheet }: Props) {
  const { t } = useTranslation();
  const { party, corrects } = sheet;
  const [reason, setReason] = useState(corrects?.reason ?? first);
  const write = useWrite('recordEntry', { saved: useSavedWords() });
  return (
    <MoneySheet
      {...sheet}
      title={t(corrects ? 'kinds.entry' : `ledger.entries.${reason}`)}
      hint={t(`ledger.${party.type}.entryHints.${reason}`)}
      saveLabel={t('common.save')}
      effect={reason === 'charge' ? 'debt' : 'settlement'}
      write={write}
      onSave={(draft) => write.run({ ...draft, reason })}
    >
      {corrects && (
        <Segments
          options={ENTRY_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
          value={reason}
          onChange={setReason}
        />
      )}
    </MoneySheet>
  );
}
