import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { EDITED, type PartyForm } from './partyFields';

/** The usual term, the credit limit and wholesale prices. They are folded away until one is used. */
export function TermsInputs({ form: { control, setValue } }: { form: PartyForm }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const [type, termDays, creditLimit, wholesale] = useWatch({
    control,
    name: ['type', 'termDays', 'creditLimit', 'wholesale'],
  });
  const [open, setOpen] = useState(termDays !== '' || creditLimit !== '' || wholesale);
  if (!open) {
    return (
      <Button
        kind="text"
        icon="chevron-down"
        label={t(`ledger.${type}.terms`)}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      <FormField
        numeric
        control={control}
        name="termDays"
        inputMode="numeric"
        label={t('ledger.form.term')}
        hint={t('ledger.form.termHint')}
        suffix={t('ledger.form.days')}
      />
      {type === 'customer' && (
        <>
          <FormField
            numeric
            control={control}
            name="creditLimit"
            label={t('ledger.form.limit')}
            hint={t('ledger.form.limitHint')}
            suffix={currency}
          />
          <SwitchRow
            label={t('ledger.form.wholesale')}
            hint={t('ledger.form.wholesaleHint')}
            value={wholesale}
            onChange={(value) => setValue('wholesale', value, EDITED)}
          />
        </>
      )}
    </>
  );
}
