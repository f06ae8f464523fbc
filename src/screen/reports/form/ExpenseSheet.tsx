import { useState } from 'react';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { MethodChoice } from '@/components/organisms/MethodChoice/MethodChoice';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { EXPENSE_CATEGORIES } from '@/src/types/records';
import { AmountSheet, type RecordSheetProps } from './AmountSheet';

export function ExpenseSheet(props: RecordSheetProps<'expense'>) {
  const { t } = useTranslation();
  const write = useWrite('recordExpense', { saved: true });
  const [category, setCategory] = useState(props.corrects?.reason ?? 'other');
  const [method, setMethod] = useState(props.corrects?.method ?? 'cash');
  return (
    <AmountSheet
      {...props}
      title={t('reports.form.addExpense')}
      write={write}
      save={(draft) => write.run({ ...draft, category, method })}
    >
      <ChipRow wrap label={t('reports.form.category')}>
        {EXPENSE_CATEGORIES.map((name) => (
          <Chip
            key={name}
            label={t(`reasons.${name}`)}
            selected={name === category}
            onPress={() => setCategory(name)}
          />
        ))}
      </ChipRow>
      <MethodChoice label={t('reports.form.paidBy')} value={method} onChange={setMethod} />
    </AmountSheet>
  );
}
