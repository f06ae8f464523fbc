import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ConfirmDialog } from '@/components/organisms/ConfirmDialog/ConfirmDialog';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useFirstAnswer, useRepository, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useToday } from '@/src/hooks/useToday';
import type { Party } from '@/src/types/parties';
import { PARTY_TYPES, type PartyType } from '@/src/types/records';
import { PartyRow } from '../PartyRow';
import { OpeningInputs } from './OpeningInputs';
import { EDITED, firstValues, partyDraftOf, partyFields, type PartyFacts } from './partyFields';
import { PartyRemoval } from './PartyRemoval';
import { TermsInputs } from './TermsInputs';

export function PartyEditor() {
  const { id, type } = useParams('PartyEditor');
  return id ? <SavedParty id={id} type={type} /> : <PartyInputs facts={null} startType={type} />;
}

function SavedParty({ id, type }: { id: string; type: PartyType }) {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useFirstAnswer('partyFacts', id);
  if (query.data) return <PartyInputs facts={query.data} startType={type} />;
  return <WaitingPage title={t(`ledger.${type}.edit`)} onBack={nav.goBack} query={query} />;
}

function PartyInputs({ facts, startType }: { facts: PartyFacts | null; startType: PartyType }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { newId } = useDevice();
  const nav = useNav();
  const today = useToday();
  const repository = useRepository();
  const save = useWrite('saveParty', { saved: (party) => t('ledger.form.saved', { name: party.name }) });
  const [id] = useState(() => facts?.party.id ?? newId());
  const [namesakes, setNamesakes] = useState<Party[]>([]);
  const locked = facts?.locked ?? false;
  const fields = partyFields(language, today);
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: firstValues(facts, startType, language, today),
  });
  const { control, handleSubmit, setValue, getValues, trigger, formState } = form;
  const type = useWatch({ control, name: 'type' });
  const release = useLeaveGuard(formState.isDirty);

  const store = async () =>
    (await trigger()) && (await save.run(partyDraftOf(id, fields.parse(getValues()), locked))) !== null;

  async function finish() {
    setNamesakes([]);
    if (!(await store())) return;
    release();
    nav.goBack();
  }

  const submit = handleSubmit(async ({ name }) => {
    const unchanged = name === facts?.party.name && type === facts.party.type;
    const found = unchanged ? [] : await repository.partyNamesakes(type, name);
    const others = found.filter((party) => party.id !== id);
    return others.length > 0 ? setNamesakes(others) : finish();
  });

  return (
    <Page
      title={t(`ledger.${type}.${facts ? 'edit' : 'add'}`)}
      onBack={() => nav.goBack()}
      footer={
        <>
          <Notice text={save.error} />
          <Button label={t('common.save')} busy={save.pending} onPress={submit} />
        </>
      }
    >
      <Panel>
        {!locked && (
          <Segments
            options={PARTY_TYPES.map((value) => ({ value, label: t(`ledger.${value}.one`) }))}
            value={type}
            onChange={(value) => setValue('type', value, EDITED)}
          />
        )}
        <FormField
          control={control}
          name="name"
          label={t('ledger.form.name')}
          placeholder={t(`ledger.${type}.example`)}
          autoCapitalize="words"
          autoFocus={!facts}
        />
        <FormField control={control} name="phone" label={t('ledger.form.phone')} inputMode="tel" />
        {!locked && <OpeningInputs form={form} today={today} />}
        <FormField
          multiline
          control={control}
          name="note"
          label={t('ledger.form.note')}
          hint={t('ledger.form.noteHint')}
        />
        <TermsInputs form={form} />
        {locked && <Text variant="caption">{t('ledger.form.locked')}</Text>}
      </Panel>
      {facts && (
        <PartyRemoval
          facts={facts}
          keepEdits={store}
          onRemoved={() => {
            release();
            nav.popToTop();
          }}
        />
      )}
      <ConfirmDialog
        visible={namesakes.length > 0}
        title={t('ledger.form.sameName', { name: namesakes[0]?.name ?? '' })}
        message={t('ledger.form.sameNameHint')}
        confirmLabel={t('ledger.form.saveAnyway')}
        onConfirm={finish}
        onCancel={() => setNamesakes([])}
      >
        <Panel flush>
          {namesakes.map((party) => (
            <PartyRow
              key={party.id}
              party={party}
              today={today}
              detail="contact"
              onPress={() => nav.push('PartyPage', { id: party.id })}
            />
          ))}
        </Panel>
      </ConfirmDialog>
    </Page>
  );
}
