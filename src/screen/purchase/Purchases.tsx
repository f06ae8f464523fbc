import { Fab } from '@/components/atom/Fab/Fab';
import { Empty } from '@/components/molecules/Empty/Empty';
import { useTranslation } from '@/lib/i18n';
import { useNav } from '@/src/hooks/navigation';
import { TRADE_WITH } from '@/src/rules/kinds';
import { HistoryPage } from '@/src/screen/history/HistoryPage';

export function Purchases() {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <HistoryPage
      title={t('purchase.history')}
      kinds={TRADE_WITH.supplier}
      searchLabel={t('purchase.searchHistory')}
      empty={<Empty icon="truck-outline" title={t('purchase.none')} hint={t('purchase.noneHint')} />}
    >
      <Fab label={t('purchase.purchase.title')} onPress={() => nav.navigate('PurchaseEditor')} />
    </HistoryPage>
  );
}
