import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { DayField } from '@/components/organisms/DayField/DayField';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { useToday } from '@/src/hooks/useToday';
import { pastDay, peek, requiredNumber } from '@/src/rules/fields';
import { plainMoney } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import type { EntryDraft } from '@/src/types/drafts';
import type { Party } from '@/src/types/records';
import { useBalanceWords } from '../useBalanceWords';

interface Props {
  party: Party;
  title: string;
  saveLabel: string;
  /** Whether the amount raises the balance or lowers it. */
  sign: 1 | -1;
  /** The amount that brings the balance to zero, where one tap should offer it. */
  all: number;
  /** The method or the reason. */
  children: ReactNode;
  write: { pending: boolean; error: string | null };
  onSave: (draft: Omit<EntryDraft, 'reason'>) => Promise<unknown>;
  onClose: () => void;
}

/** What payments, refunds and entries share: an amount, a date, a note and the balance afterwards. */
export function MoneySheet({
  party: current,
  title,
  saveLabel,
  sign,
  all,
  children,
  write,
  onSave,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useBalanceWords();
  const today = useToday();
  const { newId, tick } = useDevice();
  const [id] = useState(() => newId());
  // The saved balance arrives before the sheet closes, and must not be counted twice in the preview.
  const [party] = useState(current);
  const amountField = requiredNumber('money', schemas.amount, format.language);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(z.object({ amount: amountField, day: pastDay(today), note: schemas.note })),
    defaultValues: { amount: '', day: today, note: '' },
  });
  const [typed, day] = useWatch({ control, name: ['amount', 'day'] });
  const amount = peek(amountField, typed) ?? 0;
  const balanceAfter = party.balance + sign * amount;
  const after = describe(party.type, balanceAfter);
  const overpaid = amount > 0 && sign < 0 && balanceAfter < 0;

  const submit = handleSubmit(async (values) => {
    if (!(await onSave({ ...values, id, partyId: party.id }))) return;
    tick();
    onClose();
  });

  return (
    <Sheet
      visible
      title={title}
      onClose={askingFirst(formState.isDirty, onClose)}
      footer={
        <>
          <Notice text={write.error} />
          <Notice
            tone="amber"
            text={
              overpaid ? t(`ledger.${party.type}.overpaid`, { name: party.name, amount: after.amount }) : null
            }
          />
          <ValueRow label={t('ledger.money.after')} value={after.text} tone={after.tone} />
          <Button large label={saveLabel} busy={write.pending} onPress={submit} />
        </>
      }
    >
      <ValueRow label={party.name} value={describe(party.type, party.balance).text} />
      {children}
      <FormField
        numeric
        control={control}
        name="amount"
        label={t('ledger.money.amount')}
        suffix={format.currency}
      />
      {all > 0 && (
        <Button
          kind="tonal"
          label={t('ledger.money.all', { amount: format.money(all) })}
          onPress={() => setValue('amount', plainMoney(all, format.language), { shouldValidate: true })}
        />
      )}
      <DayField
        label={t('ledger.money.date')}
        value={day}
        today={today}
        formatDay={format.day}
        onChange={(value) => setValue('day', value)}
      />
      <FormField control={control} name="note" label={t('ledger.form.note')} />
    </Sheet>
  );
}
