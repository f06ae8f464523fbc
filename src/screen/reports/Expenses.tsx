import { useState } from 'react';
import { Fab } from '@/components/atom/Fab/Fab';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { RecordList } from '@/src/screen/history/RecordList';
import { ExpenseSheet } from './form/ExpenseSheet';

export function Expenses() {
  const { t } = useTranslation();
  const nav = useNav();
  const list = useList('listRecords', { kind: 'expense' });
  const [adding, setAdding] = useState(false);

  return (
    <Page title={t('reports.figures.expenses')} onBack={nav.goBack} scroll={false}>
      <RecordList
        list={list}
        empty={
          <Empty
            icon="receipt-text-outline"
            title={t('reports.expense.none')}
            hint={t('reports.expense.noneHint')}
          />
        }
      />
      <Fab label={t('reports.form.addExpense')} onPress={() => setAdding(true)} />
      {adding && <ExpenseSheet onClose={() => setAdding(false)} />}
    </Page>
  );
}
