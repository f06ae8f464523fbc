import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Segments } from '@/components/molecules/Segments/Segments';
import { DayField } from '@/components/organisms/DayField/DayField';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import type { Day } from '@/src/types/records';
import { EDITED, type PartyForm } from './partyFields';

/** What the paper book says. Its direction and date are asked once there is an amount. */
export function OpeningInputs({ form: { control, setValue }, today }: { form: PartyForm; today: Day }) {
  const { t } = useTranslation();
  const { currency, day } = useFormat();
  const [type, opening, inCredit, openingDay] = useWatch({
    control,
    name: ['type', 'opening', 'inCredit', 'openingDay'],
  });
  return (
    <>
      <FormField
        numeric
        control={control}
        name="opening"
        label={t('ledger.form.opening')}
        hint={t('ledger.form.openingHint')}
        suffix={currency}
      />
      {opening.trim() !== '' && (
        <>
          <Segments
            options={[
              { value: false, label: t(`ledger.${type}.openingOwed`) },
              { value: true, label: t('ledger.form.openingCredit') },
            ]}
            value={inCredit}
            onChange={(value) => setValue('inCredit', value, EDITED)}
          />
          <DayField
            label={t('ledger.form.openingDay')}
            value={openingDay}
            today={today}
            formatDay={day}
            onChange={(value) => setValue('openingDay', value, EDITED)}
          />
        </>
      )}
    </>
  );
}
