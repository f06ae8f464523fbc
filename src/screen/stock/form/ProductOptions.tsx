import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Panel } from '@/components/atom/Panel/Panel';
import { FormField } from '@/components/molecules/FormField/FormField';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { kindOfUnit, optionalNumber, peek } from '@/src/rules/fields';
import { worth } from '@/src/rules/money';
import { plainMoney } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import { GridInputs } from './GridInputs';
import { varies, type FormPart, type FormSection } from './productFields';

const SWITCHES = ['sized', 'packed', 'pinned', 'tracked', 'warnLow'] as const;

/** What only some shops need, folded away unless this product uses any of it. */
export function ProductOptions(section: FormSection) {
  const { control, facts } = section;
  const { t } = useTranslation();
  const { currency } = useFormat();
  const [sized, packed, pinned, tracked, warnLow, wholesale] = useWatch({
    control,
    name: [...SWITCHES, 'wholesalePrice'],
  });
  const [unfolded, setUnfolded] = useState(
    sized || packed || pinned || !tracked || !warnLow || wholesale !== '',
  );

  if (!unfolded)
    return (
      <Panel flush>
        <ListRow
          icon="chevron-down"
          title={t('stock.editor.more')}
          subtitle={t(facts ? 'stock.editor.moreHint' : 'stock.editor.moreHintNew')}
          onPress={() => setUnfolded(true)}
        />
      </Panel>
    );
  return (
    <>
      {!facts && (
        <Panel>
          <Switch control={control} name="sized" />
          {sized && <GridInputs {...section} />}
        </Panel>
      )}
      <Panel>
        {!sized && <Switch control={control} name="packed" />}
        {!sized && packed && <PackInputs control={control} />}
        <FormField
          numeric
          control={control}
          name="wholesalePrice"
          label={t('stock.editor.wholesalePrice')}
          hint={t('stock.editor.wholesaleHint')}
          placeholder={facts && varies(facts, 'wholesalePrice') ? t('stock.family.varies') : undefined}
          suffix={currency}
        />
        <Switch control={control} name="pinned" />
        <Switch control={control} name="tracked" />
        {tracked && <Switch control={control} name="warnLow" />}
      </Panel>
    </>
  );
}

function Switch({ control, name }: FormPart & { name: (typeof SWITCHES)[number] }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      label={t(`stock.editor.${name}`)}
      hint={t(`stock.editor.${name}Hint`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function PackInputs({ control }: FormPart) {
  const { t } = useTranslation();
  const { currency, language } = useFormat();
  const [unit, typedSize, typedPrice] = useWatch({ control, name: ['unit', 'packSize', 'salePrice'] });
  const size = peek(optionalNumber(kindOfUnit(unit), schemas.quantity, language), typedSize);
  const price = peek(optionalNumber('money', schemas.price, language), typedPrice);
  const number = { control, numeric: true, grow: true };
  return (
    <>
      <View style={layout.columns}>
        <FormField
          {...number}
          name="packSize"
          label={t('stock.editor.packSize')}
          suffix={t(`units.${unit}`)}
        />
        <FormField
          {...number}
          name="packPrice"
          label={t('stock.editor.packPrice')}
          placeholder={size && price ? plainMoney(worth(size, price), language) : undefined}
          suffix={currency}
        />
      </View>
      <FormField control={control} name="packCode" label={t('stock.editor.packCode')} autoCapitalize="none" />
    </>
  );
}
