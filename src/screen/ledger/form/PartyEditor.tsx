import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/atom/Button/Button';
import { Panel } from '@/components/atom/Panel/Panel';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { DayField } from '@/components/organisms/DayField/DayField';
import { Page } from '@/components/templates/Page/Page';
import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useFirstAnswer, useList, useWrite } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useToday } from '@/src/hooks/useToday';
import { fold } from '@/src/rules/text';
import { PARTY_TYPES, type PartyType } from '@/src/types/records';
import { firstValues, partyDraftOf, partyFields, type PartyFacts } from './partyFields';
import { PartyRemoval } from './PartyRemoval';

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
  const { language, currency, day } = useFormat();
  const { newId } = useDevice();
  const nav = useNav();
  const today = useToday();
  const save = useWrite('saveParty', { saved: (party) => t('ledger.form.saved', { name: party.name }) });
  const [id] = useState(() => facts?.party.id ?? newId());
  const locked = facts?.locked ?? false;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(partyFields(language, today)),
    defaultValues: firstValues(facts, startType, language, today),
  });
  const [type, name, opening, inCredit, openingDay] = useWatch({
    control,
    name: ['type', 'name', 'opening', 'inCredit', 'openingDay'],
  });
  const release = useLeaveGuard(formState.isDirty);
  const namesake = useList('listParties', { type, text: name }).items.find(
    (party) => party.id !== id && fold(party.name) === fold(name.trim()),
  );
  const edited = { shouldDirty: true };

  const submit = handleSubmit(async (values) => {
    if (!(await save.run(partyDraftOf(id, values, locked)))) return;
    release();
    nav.goBack();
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
            onChange={(value) => setValue('type', value, edited)}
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
        <Notice tone="amber" text={namesake && t('ledger.form.sameName', { name: namesake.name })} />
        <FormField control={control} name="phone" label={t('ledger.form.phone')} inputMode="tel" />
        {!locked && (
          <FormField
            numeric
            control={control}
            name="opening"
            label={t('ledger.form.opening')}
            hint={t('ledger.form.openingHint')}
            suffix={currency}
          />
        )}
        {!locked && opening.trim() !== '' && (
          <>
            <Segments
              options={[
                { value: false, label: t(`ledger.${type}.openingOwed`) },
                { value: true, label: t('ledger.form.openingCredit') },
              ]}
              value={inCredit}
              onChange={(value) => setValue('inCredit', value, edited)}
            />
            <DayField
              label={t('ledger.form.openingDay')}
              value={openingDay}
              today={today}
              formatDay={day}
              onChange={(value) => setValue('openingDay', value, edited)}
            />
          </>
        )}
        {type === 'customer' && (
          <FormField
            numeric
            control={control}
            name="creditLimit"
            label={t('ledger.form.limit')}
            hint={t('ledger.form.limitHint')}
            suffix={currency}
          />
        )}
        <FormField multiline control={control} name="note" label={t('ledger.form.note')} />
        {locked && <Text variant="caption">{t('ledger.form.locked')}</Text>}
      </Panel>
      {facts && (
        <PartyRemoval
          facts={facts}
          onRemoved={() => {
            release();
            nav.popToTop();
          }}
        />
      )}
    </Page>
  );
}
