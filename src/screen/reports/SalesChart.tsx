import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Heading } from '@/components/atom/Heading/Heading';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Panel } from '@/components/atom/Panel/Panel';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { family, layout, useRoom, useTheme } from '@/lib/theme';
import { CHART, barName, highestBar, placeBars } from '@/src/documents/chart';
import { useFormat } from '@/src/hooks/useFormat';
import type { Report } from '@/src/rules/report';

const RESTING_OPACITY = 0.55;

/** The highest bar is read out until another is tapped. Bars are too thin for every thumb, so arrows step through them. */
export function SalesChart({ report }: { report: Report }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState<string | null>(null);
  const { bars, grain } = report;
  const { forAmount } = useRoom();
  const highest = highestBar(bars);
  if (!highest) return null;
  const shown = bars.find((bar) => bar.label === tapped) ?? highest;
  const step = (by: 1 | -1) => {
    const next = bars[bars.indexOf(shown) + by];
    return { disabled: !next, onPress: () => setTapped(next?.label ?? null) };
  };

  return (
    <>
      <Heading>{t(`reports.chart.${grain}`)}</Heading>
      <Panel>
        <View style={layout.wrap}>
          <View
            aria-live="polite"
            style={[layout.fill, { minWidth: forAmount(format.money(highest.sales), 'figure') }]}
          >
            <Text variant="caption">{`${barName(shown, grain, format)} · ${t('reports.salesOf', { number: shown.saleCount })}`}</Text>
            <Text variant="figure">{format.money(shown.sales)}</Text>
          </View>
          <View style={[layout.row, layout.trailing]}>
            <IconButton icon="chevron-left" label={t('reports.previousBar')} {...step(-1)} />
            <IconButton icon="chevron-right" label={t('reports.nextBar')} {...step(1)} />
          </View>
        </View>
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <Svg aria-hidden width={width} height={CHART.height}>
              <Path d={`M0 ${CHART.baseline}H${width}`} stroke={colors.line} />
              {placeBars(report, width, format).map(({ bar, box, middle, axisLabel }) => (
                <G key={bar.label}>
                  <Rect {...box} rx={2} fill={colors.accent} opacity={bar === shown ? 1 : RESTING_OPACITY} />
                  {axisLabel && (
                    <SvgText
                      x={middle}
                      y={CHART.labelLine}
                      textAnchor="middle"
                      fontSize={CHART.labelSize}
                      fontFamily={family.regular}
                      fill={colors.muted}
                    >
                      {axisLabel}
                    </SvgText>
                  )}
                </G>
              ))}
            </Svg>
          )}
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.targets]}>
            {bars.map((bar) => (
              <Tap key={bar.label} tabIndex={-1} style={layout.fill} onPress={() => setTapped(bar.label)} />
            ))}
          </View>
        </View>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ plot: { height: CHART.height }, targets: { flexDirection: 'row' } });
