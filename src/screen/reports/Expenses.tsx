import { useState } from 'react';
import { Fab } from '@/components/atom/Fab/Fab';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { RecordList } from '@/src/screen/history/RecordList';
import { ExpenseSheet } from './form/ExpenseSheet';

export function Expenses() {
  const { t } = useTranslation();
  const nav = useNav();
  const { newId } = useDevice();
  const list = useList('listRecords', { kind: 'expense' });
  const [draftId, setDraftId] = useState<string | null>(null);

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
      <Fab label={t('reports.expense.add')} onPress={() => setDraftId(newId())} />
      {draftId && <ExpenseSheet id={draftId} onClose={() => setDraftId(null)} />}
    </Page>
  );
}
