import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Panel } from '@/components/atom/Panel/Panel';
import { Tap } from '@/components/ui/Tap/Tap';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { family, layout, radius, size, space, useRoom, useTheme } from '@/lib/theme';
import { CHART, barName, daysOfBar, drawnBars, highestBar, placeBars } from '@/src/documents/chart';
import { dotted } from '@/src/documents/recordWords';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import type { Bar, Summary } from '@/src/rules/report';
import { Section } from './Section';

const RESTING_OPACITY = 0.55;

/** A bar opens its sales. Bars are too thin for every thumb, so arrows step through them, and the reading opens too. */
export function SalesChart({ summary }: { summary: Summary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { forAmount } = useRoom();
  const [chosen, setChosen] = useState<string | null>(null);
  const { grain } = summary;
  const bars = drawnBars(summary);
  const highest = highestBar(bars);
  if (!highest) return null;
  const shown = bars.find((bar) => bar.label === chosen) ?? highest;

  function step(by: 1 | -1) {
    const next = bars[bars.indexOf(shown) + by];
    return { disabled: !next, onPress: () => setChosen(next?.label ?? null) };
  }
  function open(bar: Bar) {
    const range = daysOfBar(bar, summary);
    setChosen(bar.label);
    if (grain === 'hour')
      nav.push('SubjectRecords', { subject: { about: 'hour', hour: Number(bar.label) }, range });
    else nav.push('FigureRecords', { figure: 'sales', range });
  }

  return (
    <Section heading={t(`reports.chart.${grain}`)}>
      <Panel style={styles.panel}>
        <View style={layout.wrap}>
          <Tap
            aria-live="polite"
            onPress={() => open(shown)}
            style={[styles.reading, { minWidth: forAmount(format.money(highest.sales), 'figure') }]}
          >
            <Text variant="caption">
              {dotted(barName(shown, grain, format), t('reports.salesOf', { number: shown.saleCount }))}
            </Text>
            <Text variant="figure" tone="accent">
              {format.money(shown.sales)}
            </Text>
          </Tap>
          <View style={[layout.row, layout.trailing]}>
            <IconButton icon="chevron-left" label={t('reports.previousBar')} {...step(-1)} />
            <IconButton icon="chevron-right" label={t('reports.nextBar')} {...step(1)} />
          </View>
        </View>
        <Plot summary={summary} shown={shown} onOpen={open} />
      </Panel>
    </Section>
  );
}

function Plot({ summary, shown, onOpen }: { summary: Summary; shown: Bar; onOpen: (bar: Bar) => void }) {
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const placed = width > 0 ? placeBars(summary, width, format) : [];
  const withSales = placed.filter(({ bar }) => bar.sales > 0);

  return (
    <View aria-hidden style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg width={width} height={CHART.height}>
        <Path d={`M0 ${CHART.baseline}H${width}`} stroke={colors.line} />
        {withSales.map(({ bar, box }) => (
          <Rect
            key={bar.label}
            {...box}
            rx={2}
            fill={colors.accent}
            opacity={bar === shown ? 1 : RESTING_OPACITY}
          />
        ))}
        {placed.map(
          ({ bar, middle, axisLabel }) =>
            axisLabel && (
              <SvgText
                key={bar.label}
                x={middle}
                y={CHART.labelLine}
                textAnchor="middle"
                fontSize={CHART.labelSize}
                fontFamily={family.regular}
                fill={colors.muted}
              >
                {axisLabel}
              </SvgText>
            ),
        )}
      </Svg>
      {withSales.map(({ bar, middle, slot }) => (
        <Tap
          key={bar.label}
          testID={`bar-${bar.label}`}
          tabIndex={-1}
          style={[styles.target, { left: middle - slot / 2, width: slot }]}
          onPress={() => onOpen(bar)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, padding: space.md, borderRadius: radius.panel },
  reading: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  plot: { height: CHART.height },
  target: { position: 'absolute', top: 0, bottom: 0 },
});
