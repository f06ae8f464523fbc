import { StyleSheet, View } from 'react-native';
import { Panel } from '@/components/atom/Panel/Panel';
import { Icon } from '@/components/ui/Icon/Icon';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, size, space, useRoom, useTheme } from '@/lib/theme';
import { changeText } from '@/src/documents/reportWords';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { isCompared, type Summary } from '@/src/rules/report';
import { netSales, splitMethods } from '@/src/rules/sums';
import type { Figure } from '@/src/types/reports';

export function SalesPanel({ summary }: { summary: Summary }) {
  const { methodFills } = useTheme();
  const { enlarged } = useRoom();
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { figures, before, range } = summary;
  const methods = splitMethods(figures);
  const open = (figure: Figure) => nav.push('FigureRecords', { figure, range });

  return (
    <Panel flush style={styles.panel}>
      <Tap onPress={() => open('sales')} style={styles.total}>
        <View style={layout.fill}>
          <Text variant="caption">{t('reports.figures.sales')}</Text>
          <Text variant={enlarged ? 'figure' : 'amount'} tone="accent">
            {format.money(figures.sales)}
          </Text>
          {isCompared(summary) && (
            <Text variant="caption" tone={figures.sales < before.sales ? 'red' : 'green'}>
              {changeText(figures.sales - before.sales, { t, format })}
            </Text>
          )}
          {figures.returns !== 0 && (
            <Text variant="caption">
              {t('reports.afterReturns', { amount: format.money(netSales(figures)) })}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" size={16} />
      </Tap>
      {figures.saleCount === 0 ? (
        <Text variant="second">{t('reports.noSales')}</Text>
      ) : (
        <>
          <View style={styles.bar}>
            {methods.map((method) => (
              <View
                key={method}
                style={{ backgroundColor: methodFills[method], flexGrow: figures[method] }}
              />
            ))}
          </View>
          <View style={layout.wrap}>
            {methods.map((method) => (
              <Tap
                key={method}
                aria-label={`${t(`reports.figures.${method}`)} ${format.money(figures[method])}`}
                onPress={() => open(method)}
                style={[styles.method, methods.length % 2 === 0 && styles.half]}
              >
                <View style={styles.legend}>
                  <View style={[styles.dot, { backgroundColor: methodFills[method] }]} />
                  <Text variant="caption">{t(`methods.${method}`)}</Text>
                </View>
                <Text variant="money">{format.money(figures[method])}</Text>
              </Tap>
            ))}
          </View>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.md, paddingBottom: space.xs, borderRadius: radius.tile },
  total: { flexDirection: 'row', paddingTop: space.md, paddingBottom: space.sm, marginRight: -space.xs },
  bar: {
    flexDirection: 'row',
    height: space.sm,
    marginBottom: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  method: { flexGrow: 1, minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  half: { minWidth: '48%' },
  legend: { ...layout.row, gap: space.xs },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
