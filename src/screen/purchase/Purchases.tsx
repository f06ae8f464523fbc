import { Fab } from '@/components/atom/Fab/Fab';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { PagedList } from '@/components/templates/PagedList/PagedList';
import { useTranslation } from '@/lib/i18n';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { RecordRow } from './RecordRow';

export function Purchases() {
  const { t } = useTranslation();
  const nav = useNav();
  const list = useList('listRecords', { kind: 'purchase' });
  return (
    <Page title={t('purchase.history')} onBack={nav.goBack} scroll={false}>
      <PagedList
        list={list}
        renderItem={(record) => <RecordRow record={record} />}
        empty={<Empty icon="truck-outline" title={t('purchase.none')} hint={t('purchase.noneHint')} />}
      />
      <Fab label={t('purchase.new')} onPress={() => nav.navigate('PurchaseEditor')} />
    </Page>
  );
}
