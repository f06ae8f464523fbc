import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Field } from '@/components/molecules/Field/Field';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { useSettings } from '@/src/hooks/useSettings';
import { useShare } from '@/src/hooks/useShare';
import { useToday } from '@/src/hooks/useToday';
import type { Party } from '@/src/types/records';

export function ReminderSheet({ party, onClose }: { party: Party; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, day } = useFormat();
  const { shopName } = useSettings();
  const today = useToday();
  const sharing = useShare();
  const [suggested] = useState<string>(
    t('ledger.reminder.text', {
      name: party.name,
      shop: shopName,
      day: day(today),
      amount: money(party.balance),
    }),
  );
  const [text, setText] = useState(suggested);

  async function share() {
    if (await sharing.text(text)) onClose();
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
        numberOfLines={7}
        label={t('ledger.reminder.label')}
        hint={t('ledger.reminder.hint')}
        defaultValue={suggested}
        onChangeText={setText}
      />
    </Sheet>
  );
}
