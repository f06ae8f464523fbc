import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { Panel } from '@/components/atom/Panel/Panel';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { percentOf } from '@/src/rules/money';
import { parseTyped } from '@/src/rules/numbers';
import { fold } from '@/src/rules/text';
import { UNITS } from '@/src/types/records';
import type { CheckedProduct, TypedProduct } from './productFields';

interface Part {
  control: Control<TypedProduct, unknown, CheckedProduct>;
}

export function ProductInputs({
  control,
  isNew,
  unitLocked,
}: Part & { isNew: boolean; unitLocked?: boolean }) {
  const { t } = useTranslation();
  const { currency, qty } = useFormat();
  const { defaultLowStock } = useSettings();
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: tracked } = useController({ control, name: 'tracked' });
  const { field: warnLow } = useController({ control, name: 'warnLow' });
  const [unfolded, setUnfolded] = useState(!tracked.value || !warnLow.value);
  const number = { control, numeric: true, grow: true };

  return (
    <Panel>
      {isNew && <Text variant="second">{t('stock.editor.hint')}</Text>}
      <FormField
        control={control}
        name="name"
        label={t('stock.editor.name')}
        placeholder={t('stock.editor.nameExample')}
        autoFocus={isNew}
      />
      <View style={layout.columns}>
        <FormField {...number} name="salePrice" label={t('stock.editor.salePrice')} suffix={currency} />
        <FormField
          {...number}
          name="costPrice"
          label={t('stock.editor.costPrice')}
          placeholder={t('stock.editor.unknown')}
          suffix={currency}
        />
      </View>
      <LiveMargin control={control} />
      <Segments
        label={t('stock.editor.unit')}
        options={(unitLocked ? [unit.value] : UNITS).map((value) => ({ value, label: t(`units.${value}`) }))}
        value={unit.value}
        onChange={unit.onChange}
      />
      {unitLocked && <Text variant="caption">{t('stock.editor.unitLocked')}</Text>}
      {tracked.value && (
        <View style={layout.columns}>
          {isNew && (
            <FormField
              {...number}
              name="startingQuantity"
              label={t('stock.editor.startingQuantity')}
              placeholder="0"
              suffix={t(`units.${unit.value}`)}
            />
          )}
          <FormField
            {...number}
            name="lowStock"
            label={t('stock.editor.lowStock')}
            placeholder={qty(defaultLowStock)}
            suffix={t(`units.${unit.value}`)}
          />
        </View>
      )}
      <FormField control={control} name="code" label={t('stock.editor.code')} autoCapitalize="none" />
      <CategoryInput control={control} />
      {unfolded ? (
        <SwitchRow
          label={t('stock.editor.tracked')}
          hint={t('stock.editor.trackedHint')}
          value={tracked.value}
          onChange={tracked.onChange}
        />
      ) : (
        <Button
          kind="text"
          icon="chevron-down"
          label={t('stock.editor.more')}
          onPress={() => setUnfolded(true)}
        />
      )}
      {unfolded && tracked.value && (
        <SwitchRow label={t('stock.editor.warnLow')} value={warnLow.value} onChange={warnLow.onChange} />
      )}
    </Panel>
  );
}

function LiveMargin({ control }: Part) {
  const { t } = useTranslation();
  const { money, language } = useFormat();
  const typed = useWatch({ control, name: ['salePrice', 'costPrice'] });
  const price = parseTyped(typed[0], 'money', language);
  const cost = parseTyped(typed[1], 'money', language);
  if (price === null || cost === null) return null;
  if (price < cost)
    return <Notice tone="amber" text={t('stock.editor.loss', { amount: money(cost - price) })} />;
  return (
    <Text variant="second" tone="green">
      {t('stock.editor.profit', {
        amount: money(price - cost),
        percent: percentOf(price - cost, price) ?? 0,
      })}
    </Text>
  );
}

const MOST_SUGGESTIONS = 12;

function CategoryInput({ control }: Part) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  const typed = field.value ?? '';
  const suggestions = (useRead('categories').data ?? [])
    .filter(({ name }) => name !== typed && fold(name).includes(fold(typed.trim())))
    .slice(0, MOST_SUGGESTIONS);
  return (
    <View>
      <FormField
        control={control}
        name="category"
        label={t('stock.editor.category')}
        placeholder={t('stock.editor.categoryExample')}
      />
      <ChipRow>
        {suggestions.map(({ name }) => (
          <Chip key={name} label={name} onPress={() => field.onChange(name)} />
        ))}
      </ChipRow>
    </View>
  );
}
