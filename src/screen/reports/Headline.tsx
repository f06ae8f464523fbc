import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { changeText, comparisonText } from '@/src/documents/reportWords';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { cashSum, earningsSum, type Report } from '@/src/rules/report';
import type { Figure } from '@/src/types/reports';
import { DrawerTile } from './DrawerTile';
import { SumRows } from './SumRows';

/** What the owner asks at night: what was sold, what was earned, and what became of the cash. */
export function Headline({ report }: { report: Report }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const [sum, setSum] = useState<'earnings' | 'cash' | null>(null);
  const { figures, before, range } = report;
  const wording = { t, format };
  const compared = before.saleCount > 0;

  function open(figure: Figure) {
    setSum(null);
    nav.push('FigureRecords', { figure, range });
  }

  const tile = (name: 'sales' | 'gross' | 'net' | 'cashChange', onPress: () => void) => (
    <StatTile
      label={t(`reports.figures.${name}`)}
      value={format.money(figures[name])}
      tone={figures[name] < 0 ? 'red' : 'accent'}
      caption={compared && name !== 'cashChange' ? changeText(figures[name] - before[name], wording) : null}
      onPress={onPress}
    />
  );

  return (
    <>
      {figures.saleCount === 0 && <Notice tone="accent" text={t('reports.noSales')} />}
      <View style={layout.tiles}>
        {tile('sales', () => open('sales'))}
        {tile('gross', () => setSum('earnings'))}
      </View>
      <View style={layout.tiles}>
        {tile('net', () => setSum('earnings'))}
        {range.from === range.to ? <DrawerTile day={range.from} /> : tile('cashChange', () => setSum('cash'))}
      </View>
      {compared && <Text variant="caption">{comparisonText(report, wording)}</Text>}
      {figures.uncosted > 0 && (
        <Notice tone="amber" text={t('reports.uncostedHint', { amount: format.money(figures.uncosted) })} />
      )}
      {range.from === range.to && (
        <Button
          icon="cash-register"
          label={t('reports.drawer.open')}
          onPress={() => nav.push('EndOfDay', { day: range.from })}
        />
      )}
      <Sheet visible={sum === 'earnings'} title={t('reports.earnings')} onClose={() => setSum(null)}>
        <SumRows lines={earningsSum(figures)} onOpen={open} />
        <Text variant="caption">{t('reports.earningsHint')}</Text>
      </Sheet>
      <Sheet visible={sum === 'cash'} title={t('reports.drawer.cash')} onClose={() => setSum(null)}>
        <SumRows lines={cashSum(figures)} onOpen={open} />
      </Sheet>
    </>
  );
}
