import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import type { IconName } from '@/components/ui/Icon/Icon';
import { useTranslation } from '@/lib/i18n';
import { useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useCsvExport } from '@/src/hooks/useCsvExport';
import type { Summary } from '@/src/rules/report';
import type { PartyType } from '@/src/types/records';
import { Section } from './Section';

const GROUP_ICONS = { family: 'hanger', category: 'shape-outline' } as const;

/** The reports that have anything to say about the range. */
export function ReportLinks({ summary: { figures, range } }: { summary: Summary }) {
  const { t } = useTranslation();
  const nav = useNav();
  const csv = useCsvExport();
  const groupings = useRead('groupingsInUse').data ?? [];
  const sold = figures.saleCount > 0 || figures.returns !== 0;
  const bought = figures.purchases !== 0 || figures.sentBack !== 0;

  const link = (icon: IconName, title: string, onPress: () => void) => (
    <ListRow key={title} chevron icon={icon} title={title} onPress={onPress} />
  );
  const breakdown = (icon: IconName, of: 'methods' | 'expenses') =>
    link(icon, t(`reports.breakdown.${of}`), () => nav.push('Breakdown', { of, range }));
  const volume = (icon: IconName, type: PartyType) =>
    link(icon, t(`reports.volume.${type}`), () => nav.push('PartyVolumes', { type, range }));

  return (
    <Section heading={t('reports.moreReports')}>
      <Panel flush>
        {sold && link('chart-line', t('reports.performance'), () => nav.push('Performance', { range }))}
        {sold &&
          groupings.map((of) =>
            link(GROUP_ICONS[of], t(`reports.by.${of}`), () => nav.push('Performance', { of, range })),
          )}
        {link('sleep', t('reports.slowMovers'), () => nav.push('SlowMovers', { range }))}
        {breakdown('credit-card-outline', 'methods')}
        {figures.expenses !== 0 && breakdown('wallet-outline', 'expenses')}
        {figures.saleCount > 0 && volume('account-outline', 'customer')}
        {bought && volume('truck-outline', 'supplier')}
        {link('table', t('reports.exportCsv'), () => void csv.sales(range))}
      </Panel>
    </Section>
  );
}
