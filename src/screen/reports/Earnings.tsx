import { View } from 'react-native';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { apartTables, figureRow, tableOf } from '@/src/documents/figureTables';
import { changeText } from '@/src/documents/reportWords';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { isCompared, type Overview, type Summary } from '@/src/rules/report';
import { resultSum } from '@/src/rules/sums';
import { FigureTables } from './FigureTables';

export function EarningsTiles({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { figures, before, range, needsCosts } = overview;

  function tileOf(name: 'gross' | 'net') {
    const amount = figures[name];
    const { label, value } = figureRow({ name, amount }, figures, { t, format });
    return {
      label,
      value,
      tone: amount < 0 ? 'red' : 'accent',
      caption: isCompared(overview) ? changeText(amount - before[name], { t, format }) : null,
      captionTone: amount < before[name] ? 'red' : 'green',
      onPress: () => nav.push('Breakdown', { of: 'earnings', range }),
    } as const;
  }
  const askingForCosts = {
    caption: t('reports.costs.enter'),
    captionTone: 'amber',
    onPress: () => nav.push('MissingCosts', { range }),
  } as const;
  const withResult = {
    caption: t('reports.resultOf', { amount: format.money(figures.result) }),
    captionTone: 'muted',
  } as const;

  return (
    <View style={layout.tiles}>
      <StatTile {...tileOf('gross')} {...(needsCosts && askingForCosts)} />
      <StatTile {...tileOf('net')} {...(figures.result !== figures.net && withResult)} />
    </View>
  );
}

/** Draws nothing in a range without other income, losses, write-offs, own use or count differences. */
export function ResultParts({ summary: { figures, range } }: { summary: Summary }) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat() };
  const result = tableOf(resultSum, figures, wording, { heading: t('reports.beside') });
  return <FigureTables tables={[...result, ...apartTables(figures, wording)]} range={range} />;
}
