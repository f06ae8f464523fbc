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
import { differenceRow, rangeText } from '@/src/documents/reportWords';
import { useWrite } from '@/src/hooks/data';
import { useNav } from '@/src/hooks/navigation';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useReportPdf } from '@/src/hooks/useReportPdf';
import { oneDay } from '@/src/rules/days';
import { peek, requiredNumber } from '@/src/rules/fields';
import type { Drawer } from '@/src/rules/drawer';
import { cashSum } from '@/src/rules/report';
import * as schemas from '@/src/rules/schemas';
import { toast } from '@/src/store/toast';
import { SumRows } from '../SumRows';

export function DrawerForm({ drawer }: { drawer: Drawer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const pdf = useReportPdf();
  const write = useWrite('countDrawer');
  const { newId } = useDevice();
  const fields = z.object({ counted: requiredNumber('money', schemas.total, format.language) });
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { counted: '' },
  });
  useLeaveGuard(formState.isDirty);

  const typed = useWatch({ control });
  const { expected } = drawer;
  const counted = peek(fields.shape.counted, typed.counted ?? '');

  const save = handleSubmit(async (count) => {
    const saved = await write.run({ ...count, id: newId() });
    if (!saved) return;
    reset();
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
      <Panel>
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
