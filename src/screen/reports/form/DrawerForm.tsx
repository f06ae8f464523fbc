import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { Heading } from '@/components/atom/Heading/Heading';
import { Panel } from '@/components/atom/Panel/Panel';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Page } from '@/components/templates/Page/Page';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { closingNotes, differenceRow, rangeText } from '@/src/documents/reportWords';
import { useWrite } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useReportPdf } from '@/src/hooks/useReportPdf';
import { oneDay } from '@/src/rules/days';
import { optionalNumber, peek, requiredNumber } from '@/src/rules/fields';
import { expectedInDrawer } from '@/src/rules/figures';
import { plainMoney } from '@/src/rules/numbers';
import { cashSum, type Drawer } from '@/src/rules/report';
import * as schemas from '@/src/rules/schemas';
import { toast } from '@/src/store/toast';
import type { Language, Money } from '@/src/types/records';
import { SumRows } from '../SumRows';

function countFields(language: Language) {
  const orZero = optionalNumber('money', schemas.total, language).transform((amount) => amount ?? 0);
  const counted = requiredNumber('money', schemas.total, language);
  return z.object({ openingFloat: orZero, putIn: orZero, takenOut: orZero, counted });
}

function firstValues({ closing, proposedFloat }: Drawer, language: Language) {
  const text = (amount?: Money) => (amount ? plainMoney(amount, language) : '');
  return {
    openingFloat: text(closing?.openingFloat ?? proposedFloat),
    putIn: text(closing?.putIn),
    takenOut: text(closing?.takenOut),
    counted: closing ? plainMoney(closing.counted, language) : '',
  };
}

export function DrawerForm({ drawer }: { drawer: Drawer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const pdf = useReportPdf();
  const write = useWrite('saveClosing');
  const fields = countFields(format.language);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(fields),
    defaultValues: firstValues(drawer, format.language),
  });
  useLeaveGuard(formState.isDirty);

  const typed = useWatch({ control });
  const moved = fields.omit({ counted: true }).safeParse(typed).data;
  const expected = moved ? expectedInDrawer(moved, drawer.figures.cashChange) : null;
  const counted = peek(fields.shape.counted, typed.counted ?? '');
  const notes = closingNotes(drawer, { t, format });

  const save = handleSubmit(async (count) => {
    const saved = await write.run({ ...count, day: drawer.day });
    if (!saved) return;
    reset(firstValues({ ...drawer, closing: saved.value }, format.language));
    toast(t('common.saved'));
  });

  const amountField = (name: keyof typeof fields.shape) => ({
    control,
    name,
    label: t(`reports.drawer.${name}`),
    numeric: true,
    suffix: format.currency,
  });

  const range = oneDay(drawer.day);
  const footer = (
    <>
      <Notice text={write.error} />
      <View style={layout.columns}>
        <Button
          grow
          kind="secondary"
          label={t('reports.exportPdf')}
          disabled={formState.isDirty}
          onPress={() => pdf.endOfDay(drawer)}
        />
        <Button grow label={t('reports.drawer.save')} busy={write.pending} onPress={() => void save()} />
      </View>
    </>
  );

  return (
    <Page title={t('reports.drawer.title')} onBack={nav.goBack} footer={footer}>
      <Text variant="name">{rangeText(range, format)}</Text>
      <Heading>{t('reports.drawer.cash')}</Heading>
      <Panel>
        <SumRows
          lines={cashSum(drawer.figures)}
          onOpen={(figure) => nav.push('FigureRecords', { figure, range })}
        />
      </Panel>
      <Heading>{t('reports.drawer.count')}</Heading>
      <Notice tone="green" text={notes.saved} />
      <Notice tone="amber" text={notes.changed} />
      <Panel>
        <FormField
          {...amountField('openingFloat')}
          hint={!drawer.closing && drawer.proposedFloat > 0 ? t('reports.drawer.floatHint') : null}
        />
        <View style={layout.columns}>
          <FormField {...amountField('putIn')} grow />
          <FormField {...amountField('takenOut')} grow />
        </View>
        <ValueRow
          strong
          tone="accent"
          label={t('reports.drawer.expected')}
          value={expected === null ? '–' : format.money(expected)}
        />
        <FormField {...amountField('counted')} />
        {expected !== null && counted !== null && (
          <ValueRow strong {...differenceRow(counted - expected, { t, format })} />
        )}
      </Panel>
    </Page>
  );
}
