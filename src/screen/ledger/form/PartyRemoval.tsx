import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { useBalanceWords } from '../useBalanceWords';
import type { PartyFacts } from './partyFields';

interface Props {
  facts: PartyFacts;
  /** Saves what was typed in the form, and says whether it could. */
  keepEdits: () => Promise<boolean>;
  onRemoved: () => void;
}

/** Deletes someone without history, and archives someone with it. */
export function PartyRemoval({ facts: { party, locked }, keepEdits, onRemoved }: Props) {
  const { t } = useTranslation();
  const describe = useBalanceWords();
  const [asking, setAsking] = useState(false);
  const { id, type, name, balance, archived } = party;
  const way = locked ? 'archive' : 'delete';
  const saved = t(`ledger.form.${way}Done`, { name });
  const remove = useWrite('deleteParty', { saved });
  const archive = useWrite('setPartyArchived', { saved });

  if (locked && archived) return null;
  if (locked && balance !== 0) return <Text variant="caption">{t('ledger.form.archiveBlocked')}</Text>;

  async function confirm() {
    if (locked && !(await keepEdits())) return setAsking(false);
    if (!(await (locked ? archive.run(id, true) : remove.run(id)))) return;
    setAsking(false);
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
      >
        {balance !== 0 && (
          <Notice tone="amber" text={t('ledger.form.deleteOpening', describe(type, balance))} />
        )}
      </ConfirmDialog>
    </>
  );
}
