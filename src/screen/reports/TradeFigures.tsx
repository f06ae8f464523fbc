import { View } from 'react-native';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { useTranslation } from '@/lib/i18n';
import { layout, radius, space, themedStyles, useTheme } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { inChunks } from '@/src/rules/collections';
import type { Results } from '@/src/rules/figures';
import { occasionalFigures } from '@/src/rules/report';
import { METHODS, type Method } from '@/src/types/records';
import type { Figure } from '@/src/types/reports';

const ALWAYS: Figure[] = ['saleCount', 'collected', 'purchases', 'expenses'];

interface Props {
  figures: Results;
  onOpen: (figure: Figure) => void;
}

export function TradeFigures({ figures, onOpen }: Props) {
  const styles = useStyles();
  const { methodFills } = useTheme();
  const { t } = useTranslation();
  const { money } = useFormat();
  const fillOf = (method: Method) => ({ backgroundColor: methodFills[method] });
  const shown = (figure: Figure) => ({
    label: t(`reports.figures.${figure}`),
    value: figure === 'saleCount' ? String(figures.saleCount) : money(figures[figure]),
    onPress: () => onOpen(figure),
  });

  return (
    <>
      <Heading>{t('reports.trade')}</Heading>
      <Panel style={styles.split}>
        <View style={styles.bar}>
          {METHODS.map((method) => (
            <View key={method} style={[fillOf(method), { flexGrow: figures[method] }]} />
          ))}
        </View>
        {METHODS.map((method) => (
          <View key={method} style={layout.row}>
            <View style={[styles.key, fillOf(method)]} />
            <View style={layout.fill}>
              <ValueRow {...shown(method)} />
            </View>
          </View>
        ))}
      </Panel>
      {inChunks([...ALWAYS, ...occasionalFigures(figures)], 2).map((pair) => (
        <View key={pair.join()} style={layout.tiles}>
          {pair.map((figure) => (
            <StatTile key={figure} {...shown(figure)} />
          ))}
        </View>
      ))}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  split: { gap: 0, paddingBottom: space.xs },
  bar: {
    flexDirection: 'row',
    height: space.md,
    marginBottom: space.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  key: { width: space.md, height: space.md, borderRadius: radius.pill },
}));
