import { Fab } from '@/components/atom/Fab/Fab';
import { Empty } from '@/components/molecules/Empty/Empty';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useList } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { RecordList } from '@/src/screen/history/RecordList';

export function Purchases() {
  const { t } = useTranslation();
  const nav = useNav();
  const list = useList('listRecords', { kind: 'purchase' });
  return (
    <Page title={t('purchase.history')} onBack={nav.goBack} scroll={false}>
      <RecordList
        list={list}
        empty={<Empty icon="truck-outline" title={t('purchase.none')} hint={t('purchase.noneHint')} />}
      />
      <Fab label={t('purchase.new')} onPress={() => nav.navigate('PurchaseEditor')} />
    </Page>
  );
}
