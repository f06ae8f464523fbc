import { Button } from '@/components/atom/Button/Button';
import { Field } from '@/components/molecules/Field/Field';
import { DayField } from '@/components/organisms/DayField/DayField';
import { MethodChoice } from '@/components/organisms/MethodChoice/MethodChoice';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { problemText, useTranslation } from '@/lib/i18n';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { draftDay } from '@/src/rules/correction';
import { goodsTotal, isDebt, partPaidOf, type GoodsKind } from '@/src/rules/goodsForm';
import { Refusal, attempt } from '@/src/rules/refusal';
import * as schemas from '@/src/rules/schemas';
import { DueFields } from '@/src/screen/ledger/form/DueFields';
import type { Party } from '@/src/types/parties';
import type { GoodsEditing } from './useGoodsForm';

interface Props {
  kind: GoodsKind;
  editing: GoodsEditing;
  supplier?: Party;
  onClose: () => void;
}

/** All that is typed here goes straight into the form, so closing it loses nothing. */
export function DetailsSheet({ kind, editing: { form, update }, supplier, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { day = today, note, plan, part, corrects } = form;
  const paid = attempt(() => partPaidOf(form, format.language));
  const noteProblem = schemas.note.safeParse(note).error?.issues[0]?.message;
  const owed = isDebt(kind, form);
  return (
    <Sheet
      visible
      title={t(plan === 'partPaid' ? 'purchase.partPaid' : 'purchase.details')}
      onClose={onClose}
      footer={<Button label={t('sell.done')} onPress={onClose} />}
    >
      {plan === 'partPaid' && (
        <>
          <Field
            numeric
            label={t('purchase.paidAmount')}
            suffix={format.currency}
            value={part}
            error={part !== '' && paid instanceof Refusal ? problemText(paid) : null}
            hint={t('history.ofTotal', { total: format.money(goodsTotal(form)) })}
            onChangeText={(text) => update({ part: text })}
          />
          <MethodChoice
            label={t('purchase.paidBy')}
            value={form.method}
            onChange={(method) => update({ method })}
          />
        </>
      )}
      <Field
        label={t('purchase.note')}
        value={note}
        error={noteProblem && problemText(noteProblem)}
        onChangeText={(text) => update({ note: text })}
      />
      <DayField
        label={t('sell.day')}
        value={day}
        today={today}
        formatDay={format.day}
        onChange={(chosen) => update({ day: draftDay(chosen, today, corrects) })}
      />
      {owed && supplier && (
        <DueFields
          value={{ due: form.due, instalments: form.instalments }}
          onChange={update}
          party={supplier}
          day={day}
          amount={goodsTotal(form) - (typeof paid === 'number' ? paid : 0)}
        />
      )}
    </Sheet>
  );
}
