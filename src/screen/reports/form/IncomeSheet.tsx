import { useState } from 'react';
import { MethodChoice } from '@/components/organisms/MethodChoice/MethodChoice';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { AmountSheet, type RecordSheetProps } from './AmountSheet';

export function IncomeSheet(props: RecordSheetProps<'income'>) {
  const { t } = useTranslation();
  const write = useWrite('recordIncome', { saved: true });
  const [method, setMethod] = useState(props.corrects?.method ?? 'cash');
  return (
    <AmountSheet
      {...props}
      title={t('reports.form.addIncome')}
      write={write}
      save={(draft) => write.run({ ...draft, method })}
    >
      <Text variant="caption">{t('reports.form.incomeHint')}</Text>
      <MethodChoice label={t('reports.form.receivedBy')} value={method} onChange={setMethod} />
    </AmountSheet>
  );
}
