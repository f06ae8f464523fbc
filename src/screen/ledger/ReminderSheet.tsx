import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Field } from '@/components/molecules/Field/Field';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { reminderText } from '@/src/documents/reminder';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { useSettings } from '@/src/hooks/useSettings';
import { useShare } from '@/src/hooks/useShare';
import { useToday } from '@/src/hooks/useToday';
import type { Party } from '@/src/types/parties';

export function ReminderSheet({ party, onClose }: { party: Party; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { shopName, shopDetails } = useSettings();
  const today = useToday();
  const sharing = useShare();
  const [suggested] = useState(() => reminderText(party, shopName, today, { t, format }));
  const [text, setText] = useState(suggested);
  const [withDetails, setWithDetails] = useState(true);

  async function share() {
    if (await sharing.text(withDetails && shopDetails ? `${text}\n\n${shopDetails}` : text)) onClose();
  }

  return (
    <Sheet
      visible
      title={t('ledger.page.remind')}
      onClose={askingFirst(text !== suggested, onClose)}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('ledger.reminder.share')}
          disabled={text.trim() === ''}
          busy={sharing.busy}
          onPress={share}
        />
      }
    >
      <Field
        multiline
        numberOfLines={8}
        label={t('ledger.reminder.label')}
        hint={t('ledger.reminder.hint')}
        defaultValue={suggested}
        onChangeText={setText}
      />
      {shopDetails ? (
        <SwitchRow
          label={t('ledger.reminder.details')}
          hint={shopDetails}
          value={withDetails}
          onChange={setWithDetails}
        />
      ) : null}
    </Sheet>
  );
}
