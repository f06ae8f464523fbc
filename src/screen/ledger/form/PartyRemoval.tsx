import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { toast } from '@/src/store/toast';
import type { PartyFacts } from './partyFields';

/** Deletes someone without history, and archives someone with it. */
export function PartyRemoval({ facts, onRemoved }: { facts: PartyFacts; onRemoved: () => void }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const remove = useWrite('deleteParty');
  const archive = useWrite('setPartyArchived');
  const { id, name, balance, archived } = facts.party;
  const way = facts.locked ? 'archive' : 'delete';

  if (facts.locked && archived) return null;
  if (facts.locked && balance !== 0) return <Text variant="caption">{t('ledger.form.archiveBlocked')}</Text>;

  async function confirm() {
    if (!(await (facts.locked ? archive.run(id, true) : remove.run(id)))) return;
    setAsking(false);
    toast(t(`ledger.form.${way}Done`, { name }));
    onRemoved();
  }

  return (
    <>
      <Button kind="danger" label={t(`ledger.form.${way}`)} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`ledger.form.${way}Title`, { name })}
        message={t(`ledger.form.${way}Text`)}
        confirmLabel={t(`ledger.form.${way}`)}
        busy={remove.pending || archive.pending}
        error={remove.error ?? archive.error}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
