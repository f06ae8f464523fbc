import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { Loaded } from '@/components/templates/Loaded/Loaded';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useNav, useParams } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { oneDay } from '@/src/rules/days';
import { cashSum } from '@/src/rules/report';
import { DrawerForm } from './form/DrawerForm';
import { SumRows } from './SumRows';

export function EndOfDay() {
  const { day } = useParams('EndOfDay');
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const query = useRead('drawer', day);

  return (
    <Page title={`${t('reports.drawer.title')} · ${format.day(day)}`} onBack={nav.goBack}>
      <Loaded query={query}>
        {(drawer) => (
          <>
            <Heading>{t('reports.drawer.cash')}</Heading>
            <Panel>
              <SumRows
                lines={cashSum(drawer.figures)}
                onOpen={(figure) => nav.push('FigureRecords', { figure, range: oneDay(day) })}
              />
            </Panel>
            <Heading>{t('reports.drawer.count')}</Heading>
            <DrawerForm drawer={drawer} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
