import { Empty } from '@/components/molecules/Empty/Empty';
import { useTranslation } from '@/lib/i18n';
import { kindsWhere } from '@/src/rules/kinds';
import { METHODS } from '@/src/types/records';
import { HistoryPage } from './HistoryPage';

const WITH_CUSTOMERS = kindsWhere(({ party }) => party === 'customer');

export function SalesHistory() {
  const { t } = useTranslation();
  return (
    <HistoryPage
      title={t('history.title')}
      kinds={WITH_CUSTOMERS}
      methods={METHODS}
      searchLabel={t('history.search')}
      empty={<Empty title={t('history.empty')} hint={t('history.emptyHint')} />}
    />
  );
}
