import { useState } from 'react';
import { View } from 'react-native';
import { Panel } from '@/components/atom/Panel/Panel';
import { Notice } from '@/components/molecules/Notice/Notice';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { changeText, comparisonText } from '@/src/documents/reportWords';
import { useFormat } from '@/src/hooks/useFormat';
import { cashSum, earningsSum, isCompared, resultSum, type Report } from '@/src/rules/report';
import type { Figure } from '@/src/types/reports';
import { DrawerPanel } from './DrawerPanel';
import { SumRows } from './SumRows';

interface Props {
  report: Report;
  onOpen: (figure: Figure) => void;
}

/** What the owner asks at night: what was sold, what was earned, and what became of the cash. */
export function Headline({ report, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [sum, setSum] = useState<'earnings' | 'cash' | null>(null);
  const { figures, before, range } = report;
  const wording = { t, format };
  const compared = isCompared(report);
  const losses = resultSum(figures);

  function open(figure: Figure) {
    setSum(null);
    onOpen(figure);
  }

  const tile = (name: 'sales' | 'gross' | 'net' | 'cashChange', onPress: () => void) => (
    <StatTile
      large={name === 'sales'}
      label={t(`reports.figures.${name}`)}
      value={format.money(figures[name])}
      tone={figures[name] < 0 ? 'red' : 'accent'}
      caption={compared && name !== 'cashChange' ? changeText(figures[name] - before[name], wording) : null}
      captionTone={figures[name] < before[name] ? 'red' : 'green'}
      onPress={onPress}
    />
  );

  return (
    <>
      {figures.saleCount === 0 && <Notice tone="accent" text={t('reports.noSales')} />}
      <View style={layout.tiles}>{tile('sales', () => open('sales'))}</View>
      <View style={layout.tiles}>
        {tile('gross', () => setSum('earnings'))}
        {tile('net', () => setSum('earnings'))}
      </View>
      {compared && <Text variant="caption">{comparisonText(report, wording)}</Text>}
      {figures.uncosted > 0 && (
        <Notice
          standing
          tone="amber"
          text={t('reports.uncostedHint', { amount: format.money(figures.uncosted) })}
        />
      )}
      {losses.length > 0 && (
        <Panel>
          <SumRows lines={losses} onOpen={open} />
        </Panel>
      )}
      {range.from === range.to ? (
        <DrawerPanel day={range.from} />
      ) : (
        <View style={layout.tiles}>{tile('cashChange', () => setSum('cash'))}</View>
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
