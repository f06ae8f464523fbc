import { Empty } from '@/components/molecules/Empty/Empty';
import { useTranslation } from '@/lib/i18n';
import { TRADE_WITH } from '@/src/rules/kinds';
import { METHODS } from '@/src/types/records';
import { HistoryPage } from './HistoryPage';

export function SalesHistory() {
  const { t } = useTranslation();
  return (
    <HistoryPage
      title={t('history.title')}
      kinds={TRADE_WITH.customer}
      methods={METHODS}
      searchLabel={t('history.search')}
      empty={<Empty title={t('history.empty')} hint={t('history.emptyHint')} />}
    />
  );
}
