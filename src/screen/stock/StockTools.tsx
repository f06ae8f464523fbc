import { StyleSheet, View } from 'react-native';
import { ToolMenu } from '@/components/organisms/ToolMenu/ToolMenu';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { size, space } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';
import { useCsvExport } from '@/src/hooks/useCsvExport';

const JOBS = [
  ['PurchaseEditor', 'basket-plus-outline', 'purchase'],
  ['Reorder', 'truck-outline', 'reorder'],
  ['StockCount', 'clipboard-check-outline', 'count.title'],
] as const;

/** The everyday jobs, which are always in sight. */
export function StockJobs() {
  const { t } = useTranslation();
  const nav = useNav();
  return (
    <View style={styles.jobs}>
      {JOBS.map(([route, icon, name]) => (
        <Tap
          key={route}
          aria-label={t(`stock.${name}`)}
          onPress={() => nav.navigate(route)}
          style={styles.job}
        >
          <Icon name={icon} tone="accent" />
          <Text variant="caption" tone="accent">
            {t(`stock.jobs.${route}`)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

export function StockTools() {
  const { t } = useTranslation();
  const nav = useNav();
  const csv = useCsvExport();
  const tools = [
    ['percent-outline', 'prices.title', 'pricesHint', () => nav.navigate('PriceChange')],
    ['tray-arrow-down', 'import', 'importHint', () => nav.navigate('Import', { kind: 'products' })],
    ['tray-arrow-up', 'export', 'exportHint', csv.products],
  ] as const;

  return (
    <ToolMenu
      title={t('stock.tools')}
      tools={tools.map(([icon, title, hint, start]) => [
        icon,
        t(`stock.${title}`),
        t(`stock.${hint}`),
        start,
      ])}
    />
  );
}

const styles = StyleSheet.create({
  jobs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  job: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});
