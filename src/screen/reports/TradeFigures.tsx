import { View } from 'react-native';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { figureRow } from '@/src/documents/figureTables';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { inChunks } from '@/src/rules/collections';
import type { Summary } from '@/src/rules/report';
import { tradeLines } from '@/src/rules/sums';
import { Section } from './Section';

export function TradeFigures({ summary: { figures, range } }: { summary: Summary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const rows = tradeLines(figures).map((line) => figureRow(line, figures, { t, format }));

  return (
    <Section heading={t('reports.trade')}>
      {inChunks(rows, 2).map((pair, place) => (
        <View key={place} style={layout.tiles}>
          {pair.map(({ label, value, figure }) => (
            <StatTile
              key={label}
              label={label}
              value={value}
              onPress={figure && (() => nav.push('FigureRecords', { figure, range }))}
            />
          ))}
        </View>
      ))}
    </Section>
  );
}
