import { useState } from 'react';
import { Empty } from '@/components/molecules/Empty/Empty';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { RecordList } from './RecordList';

export function SalesHistory() {
  const { t } = useTranslation();
  const nav = useNav();
  const [text, setText] = useState('');
  const list = useList('listRecords', { kind: 'sale', text });

  return (
    <Page title={t('history.title')} onBack={() => nav.goBack()} scroll={false}>
      <RecordList
        list={list}
        header={<SearchBox label={t('history.search')} value={text} onChangeText={setText} />}
        empty={<Empty title={t('history.empty')} hint={t('history.emptyHint')} />}
      />
    </Page>
  );
}
