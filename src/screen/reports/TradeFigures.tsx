import { View } from 'react-native';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { inChunks } from '@/src/rules/collections';
import { occasionalFigures, type Report } from '@/src/rules/report';
import type { Figure } from '@/src/types/reports';

const ALWAYS: Figure[] = ['saleCount', 'cash', 'card', 'credit', 'collected', 'purchases', 'expenses'];

export function TradeFigures({ report: { figures, range } }: { report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const tiles = [...ALWAYS, ...occasionalFigures(figures)].map((figure) => (
    <StatTile
      key={figure}
      label={t(`reports.figures.${figure}`)}
      value={figure === 'saleCount' ? String(figures.saleCount) : format.money(figures[figure])}
      onPress={() => nav.push('FigureRecords', { figure, range })}
    />
  ));

  return (
    <>
      <Heading>{t('reports.trade')}</Heading>
      {inChunks(tiles, 2).map((pair, index) => (
        <View key={index} style={layout.tiles}>
          {pair}
        </View>
      ))}
      {figures.afterLosses !== figures.net && (
        <Panel>
          <ValueRow
            strong
            label={t('reports.figures.afterLosses')}
            value={format.money(figures.afterLosses)}
          />
        </Panel>
      )}
    </>
  );
}
