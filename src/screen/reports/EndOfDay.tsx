import { WaitingPage } from '@/components/templates/WaitingPage/WaitingPage';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { DrawerForm } from './form/DrawerForm';

export function EndOfDay() {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useRead('drawer', useParams('EndOfDay').day);
  if (query.data) return <DrawerForm drawer={query.data} />;
  return <WaitingPage title={t('reports.drawer.title')} onBack={nav.goBack} query={query} />;
}
