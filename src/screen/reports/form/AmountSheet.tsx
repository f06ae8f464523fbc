import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { DayField } from '@/components/organisms/DayField/DayField';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useNewId } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { useToday } from '@/src/hooks/useToday';
import { correctedDates } from '@/src/rules/correction';
import { requiredNumber } from '@/src/rules/fields';
import { plainMoney } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import type { OwnCashDraft } from '@/src/types/drafts';
import type { RecordKind, RecordOf, ShopRecord } from '@/src/types/records';

export interface RecordSheetProps<Kind extends RecordKind> {
  /** The record to replace. The sheet opens filled in from it. */
  corrects?: RecordOf<Kind>;
  /** Called after a save, just before `onClose`. */
  onSaved?: (record: ShopRecord) => void;
  onClose: () => void;
}

interface Props extends RecordSheetProps<'expense' | 'income' | 'ownCash'> {
  title: string;
  /** The category, the method or the direction. */
  children: ReactNode;
  write: { pending: boolean; error: string | null };
  save: (draft: Omit<OwnCashDraft, 'reason'>) => Promise<{ value: ShopRecord } | null | undefined>;
}

/** What an expense, other income and the owner's cash share: an amount, a date and a note. */
export function AmountSheet({ title, children, corrects, write, save, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useNewId();
  const [day, setDay] = useState(corrects ? correctedDates(corrects, today).day : null);
  const fields = z.object({
    amount: requiredNumber('money', schemas.amount, format.language),
    note: schemas.note,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fields),
    defaultValues: {
      amount: corrects ? plainMoney(corrects.total, format.language) : '',
      note: corrects?.note ?? '',
    },
  });

  const submit = handleSubmit(async (typed) => {
    const saved = await save({ ...typed, id, day: day ?? today, corrects: corrects?.id });
    if (!saved) return;
    onSaved?.(saved.value);
    onClose();
  });

  return (
    <Sheet
      visible
      title={corrects ? t('reports.form.correct', { kind: t(`kinds.${corrects.kind}`) }) : title}
      onClose={askingFirst(formState.isDirty, onClose)}
      footer={
        <>
          <Notice text={write.error} />
          <Button label={t('common.save')} busy={write.pending} onPress={() => void submit()} />
        </>
      }
    >
      <FormField
        numeric
        control={control}
        name="amount"
        label={t('reports.form.amount')}
        suffix={format.currency}
      />
      {children}
      <DayField
        label={t('reports.form.day')}
        value={day ?? today}
        today={today}
        formatDay={format.day}
        onChange={setDay}
      />
      <FormField control={control} name="note" label={t('reports.form.note')} />
    </Sheet>
  );
}
