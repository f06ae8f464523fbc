import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Empty } from '@/components/molecules/Empty/Empty';
import { StatTile } from '@/components/molecules/StatTile/StatTile';
import { Page } from '@/components/templates/Page/Page';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useList, useRead } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { ALL_TIME, presetRange } from '@/src/rules/days';
import { partAbout } from '@/src/rules/subjects';
import { RecordList } from '@/src/screen/history/RecordList';
import { ExpenseSheet } from './form/ExpenseSheet';
import { IncomeSheet } from './form/IncomeSheet';

const BOTH = { about: 'incomeAndExpenses' } as const;

export function Expenses() {
  const { t } = useTranslation();
  const nav = useNav();
  const list = useList('recordsAbout', BOTH, ALL_TIME);
  const [adding, setAdding] = useState<'income' | 'expense' | null>(null);
  const close = () => setAdding(null);

  const footer = (
    <View style={layout.tiles}>
      <Button grow kind="secondary" label={t('reports.form.addIncome')} onPress={() => setAdding('income')} />
      <Button grow label={t('reports.form.addExpense')} onPress={() => setAdding('expense')} />
    </View>
  );

  return (
    <Page title={t('more.expenses')} onBack={nav.goBack} footer={footer} scroll={false}>
      <RecordList
        list={list}
        amountOf={(record) => partAbout(BOTH, record)}
        header={list.items.length > 0 && <ThisMonth />}
        empty={
          <Empty
            icon="wallet-outline"
            title={t('reports.expense.none')}
            hint={t('reports.expense.noneHint')}
          />
        }
      />
      {adding === 'income' && <IncomeSheet onClose={close} />}
      {adding === 'expense' && <ExpenseSheet onClose={close} />}
    </Page>
  );
}

function ThisMonth() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const nav = useNav();
  const range = presetRange('month', useToday());
  const figures = useRead('overview', range).data?.figures;
  const tileOf = (figure: 'income' | 'expenses') => ({
    label: t(`reports.figures.${figure}`),
    value: figures ? money(figures[figure]) : '…',
    caption: t('reports.presets.month'),
  });
  return (
    <View style={layout.tiles}>
      <StatTile
        {...tileOf('income')}
        onPress={() => nav.push('FigureRecords', { figure: 'income', range })}
      />
      <StatTile {...tileOf('expenses')} onPress={() => nav.push('Breakdown', { of: 'expenses', range })} />
    </View>
  );
}
