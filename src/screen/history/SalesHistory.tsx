import { useState } from 'react';
import { Empty } from '@/components/molecules/Empty/Empty';
import { SearchBox } from '@/components/molecules/SearchBox/SearchBox';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { RecordRow } from '../purchase/RecordRow';

const dayHeading = { paddingHorizontal: space.lg, paddingTop: space.md };

export function SalesHistory() {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const [text, setText] = useState('');
  const list = useList('listRecords', { kind: 'sale', text });

  return (
    <Page title={t('history.title')} onBack={() => nav.goBack()} scroll={false}>
      <PagedList
        list={list}
        header={<SearchBox label={t('history.search')} value={text} onChangeText={setText} />}
        empty={<Empty title={t('history.empty')} hint={t('history.emptyHint')} />}
        renderItem={(sale, index) => (
          <>
            {list.items[index - 1]?.day !== sale.day && (
              <Text variant="label" tone="accent" style={dayHeading}>
                {format.day(sale.day)}
              </Text>
            )}
            <RecordRow record={sale} />
          </>
        )}
      />
    </Page>
  );
}
