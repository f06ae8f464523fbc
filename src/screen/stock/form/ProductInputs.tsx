import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/atom/Chip/Chip';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Panel } from '@/components/atom/Panel/Panel';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { LIMITS } from '@/src/rules/limits';
import { fold } from '@/src/rules/text';
import { UNITS } from '@/src/types/records';
import { GridInputs } from './GridInputs';
import { PriceInputs } from './PriceInputs';
import type { FormPart, FormSection } from './productFields';

/** What nearly every product has, and a saved style's grid. */
export function ProductInputs(section: FormSection) {
  const { control, facts, asksStock } = section;
  const { t } = useTranslation();
  const { qty } = useFormat();
  const { defaultLowStock } = useSettings();
  const { field: unit } = useController({ control, name: 'unit' });
  const [tracked, sized] = useWatch({ control, name: ['tracked', 'sized'] });
  const quantity = { control, numeric: true, grow: true, suffix: t(`units.${unit.value}`) };
  const family = !sized && facts?.product.family;

  return (
    <Panel>
      {!facts && <Text variant="second">{t('stock.editor.hint')}</Text>}
      {family ? (
        <>
          <Text variant="name">{family.name}</Text>
          <View style={layout.columns}>
            <FormField grow control={control} name="size" label={t('stock.family.size')} />
            <FormField grow control={control} name="colour" label={t('stock.family.colour')} />
          </View>
        </>
      ) : (
        <FormField
          control={control}
          name="name"
          label={t('stock.editor.name')}
          placeholder={t(sized ? 'stock.family.nameExample' : 'stock.editor.nameExample')}
          autoFocus={!facts}
        />
      )}
      <PriceInputs control={control} facts={facts} />
      {facts?.members && <GridInputs {...section} />}
      {facts?.unitLocked ? (
        <Text variant="caption">{t('stock.editor.unitLocked', { unit: quantity.suffix })}</Text>
      ) : (
        <Segments
          label={t('stock.editor.unit')}
          options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      )}
      {tracked && (
        <View style={layout.columns}>
          {!facts && asksStock && !sized && (
            <FormField {...quantity} name="startingQuantity" label={t('stock.editor.startingQuantity')} />
          )}
          <FormField
            {...quantity}
            name="lowStock"
            label={t('stock.editor.lowStock')}
            placeholder={qty(sized && !facts ? 0 : defaultLowStock)}
          />
        </View>
      )}
      {!sized && <CodeInputs control={control} />}
      <CategoryInput control={control} />
    </Panel>
  );
}

/** A code that is blanked goes. */
function CodeInputs({ control }: FormPart) {
  const { t } = useTranslation();
  const codes = useWatch({ control, name: 'codes' });
  const [asked, setAsked] = useState(0);
  const count = Math.max(codes.length, asked);
  const another = Boolean(codes[count - 1]) && count < LIMITS.codes && (
    <IconButton
      icon="plus"
      tone="accent"
      label={t('stock.editor.addCode')}
      onPress={() => setAsked(count + 1)}
    />
  );
  return Array.from({ length: count }, (_, index) => (
    <FormField
      key={index}
      control={control}
      name={`codes.${index}`}
      label={index === 0 ? t('stock.editor.code') : t('stock.editor.furtherCode', { number: index + 1 })}
      autoCapitalize="none"
      autoFocus={index + 1 === asked}
      after={index + 1 === count && another}
    />
  ));
}

const MOST_SUGGESTIONS = 12;

function CategoryInput({ control }: FormPart) {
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
