import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { DayField } from '@/components/organisms/DayField/DayField';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { useToday } from '@/src/hooks/useToday';
import { expenseDraft } from '@/src/rules/draftSchemas';
import { pastDay, requiredNumber } from '@/src/rules/fields';
import * as schemas from '@/src/rules/schemas';
import { EXPENSE_CATEGORIES, PAY_METHODS } from '@/src/types/records';

export function ExpenseSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const write = useWrite('recordExpense');
  const fields = expenseDraft.extend({
    amount: requiredNumber('money', schemas.amount, format.language),
    day: pastDay(today),
  });
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { id, category: 'other', amount: '', method: 'cash', day: today, note: '' },
  });
  const [category, method, day] = useWatch({ control, name: ['category', 'method', 'day'] });

  const save = handleSubmit(async (draft) => {
    if (await write.run(draft)) onClose();
  });

  return (
    <Sheet
      visible
      title={t('reports.expense.add')}
      onClose={askingFirst(formState.isDirty, onClose)}
      footer={
        <>
          <Notice tone="red" text={write.error} />
          <Button label={t('common.save')} busy={write.pending} onPress={() => void save()} />
        </>
      }
    >
      <FormField
        control={control}
        name="amount"
        label={t('reports.expense.amount')}
        suffix={format.currency}
        numeric
        autoFocus
      />
      <ChipRow wrap label={t('reports.expense.category')}>
        {EXPENSE_CATEGORIES.map((name) => (
          <Chip
            key={name}
            label={t(`reasons.${name}`)}
            selected={name === category}
            onPress={() => setValue('category', name)}
          />
        ))}
      </ChipRow>
      <Segments
        label={t('reports.expense.method')}
        options={PAY_METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={method}
        onChange={(value) => setValue('method', value)}
      />
      <DayField
        label={t('reports.expense.day')}
        value={day}
        today={today}
        formatDay={format.day}
        onChange={(value) => setValue('day', value)}
      />
      <FormField control={control} name="note" label={t('reports.expense.note')} />
    </Sheet>
  );
}
