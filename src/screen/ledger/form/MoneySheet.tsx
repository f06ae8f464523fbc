import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { DayField } from '@/components/organisms/DayField/DayField';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useDevice, useNewId } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { useToday } from '@/src/hooks/useToday';
import { balanceDelta } from '@/src/rules/balance';
import { correctedDates } from '@/src/rules/correction';
import { pastDay, peek, requiredNumber } from '@/src/rules/fields';
import { balanceWarning, quickAmounts } from '@/src/rules/ledger';
import { plainMoney } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import { dismissToast } from '@/src/store/toast';
import type { DueDraft, EntryDraft } from '@/src/types/drafts';
import type { Party } from '@/src/types/parties';
import type { ShopRecord } from '@/src/types/records';
import { useBalanceWords } from '../useBalanceWords';
import { DueFields } from './DueFields';

export interface LedgerSheetProps<Corrected = never> {
  party: Party;
  /** The sheet opens filled in with this record, and saving replaces it. */
  corrects?: Corrected;
  /** Follows `onClose` after a save. */
  onSaved?: (record: ShopRecord) => void;
  onClose: () => void;
}

interface Props extends LedgerSheetProps<ShopRecord> {
  title: string;
  /** What saving does to the books. */
  hint?: string;
  saveLabel: string;
  /** A `debt` and a `refund` raise the balance, and a `settlement` lowers it. Only a debt can fall due. */
  effect: 'debt' | 'refund' | 'settlement';
  inInstalments?: boolean;
  /** The free text, where it is not a plain note. */
  text?: { label: string; rule: typeof schemas.note };
  /** The method or the reason. */
  children?: ReactNode;
  write: { pending: boolean; error: string | null };
  onSave: (draft: Omit<EntryDraft, 'reason'>) => Promise<{ value: ShopRecord } | null>;
}

/** What all that is written in the book shares: an amount, a date, a note and the balance afterwards. */
export function MoneySheet(props: Props) {
  const { corrects, effect, text, write, onSave, onSaved, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const describe = useBalanceWords();
  const today = useToday();
  const { tick } = useDevice();
  const id = useNewId();
  // The saved balance arrives before the sheet closes, and must not be counted twice in the preview.
  const [party] = useState(() =>
    corrects
      ? { ...props.party, dues: [], balance: props.party.balance - balanceDelta(corrects) }
      : props.party,
  );
  const dates = corrects && correctedDates(corrects, today);
  const [terms, setTerms] = useState<DueDraft>({ due: dates?.due, instalments: corrects?.instalments });
  const amountField = requiredNumber('money', schemas.amount, format.language);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(
      z.object({ amount: amountField, day: pastDay(today), note: text?.rule ?? schemas.note }),
    ),
    defaultValues: {
      amount: corrects ? plainMoney(Math.abs(corrects.total), format.language) : '',
      day: dates?.day ?? today,
      note: corrects?.note ?? '',
    },
  });
  const [typed, day] = useWatch({ control, name: ['amount', 'day'] });
  const amount = peek(amountField, typed) ?? 0;
  const change = effect === 'settlement' ? -amount : amount;
  const after = describe(party.type, party.balance + change);
  const warning = balanceWarning(party, change, effect === 'refund');
  const offers = effect === 'debt' ? [] : quickAmounts(party, today, effect === 'refund');
  const edited = { shouldDirty: true, shouldValidate: true };

  // The last payment's receipt is not to be offered beside the next one's Save.
  useEffect(() => dismissToast(), []);

  const submit = handleSubmit(async (values) => {
    const due = effect === 'debt' && terms;
    const saved = await onSave({ ...values, ...due, id, partyId: party.id, corrects: corrects?.id });
    if (!saved) return;
    tick();
    onClose();
    onSaved?.(saved.value);
  });

  return (
    <Sheet
      visible
      title={corrects ? t('ledger.money.correct', { title: props.title }) : props.title}
      onClose={askingFirst(formState.isDirty, onClose)}
      footer={
        <>
          <Notice text={formState.errors.day ? t('problems.futureDay') : write.error} />
          <Notice
            tone="amber"
            text={
              warning &&
              t(`ledger.${party.type}.warnings.${warning.about}`, {
                name: party.name,
                amount: after.amount,
                bound: format.money(warning.bound),
              })
            }
          />
          <ValueRow label={t('ledger.money.after')} value={after.text} tone={after.tone} />
          <Button large label={props.saveLabel} busy={write.pending} onPress={submit} />
        </>
      }
    >
      <ValueRow label={party.name} value={describe(party.type, party.balance).text} />
      <FormField
        numeric
        control={control}
        name="amount"
        label={t('ledger.money.amount')}
        hint={props.hint}
        suffix={format.currency}
      />
      {offers.length > 0 && (
        <ChipRow wrap>
          {offers.map(([name, offered]) => (
            <Chip
              key={name}
              label={t(`ledger.money.quick.${name}`, { amount: format.money(offered) })}
              selected={offered === amount}
              onPress={() => setValue('amount', plainMoney(offered, format.language), edited)}
            />
          ))}
        </ChipRow>
      )}
      {props.children}
      <FormField control={control} name="note" label={text?.label ?? t('ledger.form.note')} />
      {effect === 'debt' && (
        <DueFields
          value={terms}
          onChange={setTerms}
          party={party}
          day={day}
          amount={props.inInstalments ? amount : undefined}
        />
      )}
      <DayField
        label={t('ledger.money.date')}
        value={day}
        today={today}
        formatDay={format.day}
        onChange={(value) => setValue('day', value, edited)}
      />
    </Sheet>
  );
}
