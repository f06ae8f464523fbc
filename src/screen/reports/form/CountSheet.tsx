import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { differenceRow } from '@/src/documents/drawerTables';
import { useFirstAnswer, useWrite } from '@/src/hooks/data';
import { useNewId } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { useToday } from '@/src/hooks/useToday';
import { addDays } from '@/src/rules/days';
import { differenceOf, type DrawerCount } from '@/src/rules/drawer';
import { optionalNumber, peek, requiredNumber } from '@/src/rules/fields';
import * as schemas from '@/src/rules/schemas';

interface Props {
  reason: DrawerCount['reason'];
  onSaved: () => void;
  onClose: () => void;
}

/** Over or short stands in the footer, so it stays in view above the keyboard. */
export function CountSheet({ reason, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const id = useNewId();
  const [took, setTook] = useState(false);
  const dayBegan = reason === 'dayBegan';
  const drawer = useFirstAnswer('drawer', dayBegan ? addDays(today, -1) : today).data;
  const expected = drawer?.expected ?? null;
  const write = useWrite('countDrawer', { saved: t('reports.drawer.saved') });

  const amount = optionalNumber('money', schemas.total, format.language);
  const fields = z
    .object({ counted: requiredNumber('money', schemas.total, format.language), left: amount })
    .refine(({ counted, left }) => (left ?? 0) <= counted, {
      ...schemas.says('leftTooMuch'),
      path: ['left'],
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { counted: '', left: '' },
  });
  const typed = useWatch({ control, name: ['counted', 'left'] });
  const [counted = null, left = null] = typed.map((text) => peek(amount, text));
  const difference = counted === null ? null : differenceOf({ total: counted, expected });
  const shortage = Math.max(-(difference ?? 0), 0);
  const tookShortage = took && shortage > 0;
  const goesHome = counted !== null && left !== null ? counted - left : 0;

  const save = handleSubmit(async (count) => {
    const draft = { id, dayBegan, tookShortage, counted: count.counted, left: count.left ?? undefined };
    if (!(await write.run(draft))) return;
    onSaved();
    onClose();
  });

  function countHint() {
    if (expected !== null) return `${t('reports.drawer.wasExpected')}: ${format.money(expected)}`;
    return drawer && t(dayBegan ? 'reports.drawer.dayBeganHint' : 'reports.drawer.firstCount');
  }

  const money = { control, numeric: true, suffix: format.currency };
  const footer = (
    <>
      <Notice text={write.error} />
      {difference !== null && <ValueRow {...differenceRow(tookShortage ? 0 : difference, { t, format })} />}
      <Button label={t('reports.drawer.save')} busy={write.pending} onPress={() => void save()} />
    </>
  );

  return (
    <Sheet
      visible
      title={t(`reasons.${reason}`)}
      onClose={askingFirst(formState.isDirty, onClose)}
      footer={footer}
    >
      <FormField {...money} name="counted" label={t('reports.drawer.counted')} hint={countHint()} />
      {!dayBegan && (
        <FormField
          {...money}
          name="left"
          label={t('reports.drawer.left')}
          placeholder={t('reports.drawer.leftAll')}
          hint={goesHome > 0 ? t('reports.drawer.leftHint', { amount: format.money(goesHome) }) : null}
        />
      )}
      {shortage > 0 && (
        <SwitchRow
          label={t('reports.drawer.took')}
          hint={took ? t('reports.drawer.tookHint', { amount: format.money(shortage) }) : undefined}
          value={took}
          onChange={setTook}
        />
      )}
    </Sheet>
  );
}
