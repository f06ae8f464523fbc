import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { SwitchRow } from '@/components/molecules/SwitchRow/SwitchRow';
import { DayField } from '@/components/organisms/DayField/DayField';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useFormat } from '@/src/hooks/useFormat';
import { useToday } from '@/src/hooks/useToday';
import { inOrder } from '@/src/rules/days';
import { percentOf } from '@/src/rules/money';
import { parseTyped } from '@/src/rules/numbers';
import { varies, type Facts, type FormPart } from './productFields';

export function PriceInputs({ control, facts }: FormPart & { facts?: Facts }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const [costTouched, setCostTouched] = useState(false);
  const money = { control, numeric: true, grow: true, suffix: currency };
  const costsVary = facts && varies(facts, 'costPrice');
  // A first cost fills the past in by itself, and a product without history has none to correct.
  const correctable = facts && !facts.deletable && (facts.product.costPrice !== null || costsVary);
  return (
    <>
      <View style={layout.columns}>
        <FormField
          {...money}
          name="salePrice"
          label={t('stock.editor.salePrice')}
          placeholder={facts && varies(facts, 'salePrice') ? t('stock.family.varies') : undefined}
        />
        <FormField
          {...money}
          name="costPrice"
          label={t('stock.editor.costPrice')}
          placeholder={t(costsVary ? 'stock.family.varies' : 'stock.editor.unknown')}
          onChangeText={(typed) => setCostTouched(typed.trim() !== '')}
        />
      </View>
      <LiveMargin control={control} />
      {correctable && costTouched && <WrongCost control={control} facts={facts} />}
    </>
  );
}

function LiveMargin({ control }: FormPart) {
  const { t } = useTranslation();
  const { money, language } = useFormat();
  const typed = useWatch({ control, name: ['salePrice', 'costPrice'] });
  const price = parseTyped(typed[0], 'money', language);
  const cost = parseTyped(typed[1], 'money', language);
  if (price === null || cost === null) return null;
  if (price < cost)
    return <Notice quiet tone="amber" text={t('stock.editor.loss', { amount: money(cost - price) })} />;
  return (
    <Text variant="second" tone="green">
      {t('stock.editor.profit', {
        amount: money(price - cost),
        percent: percentOf(price - cost, price) ?? 0,
      })}
    </Text>
  );
}

function WrongCost({ control, facts: { costTypedOn } }: FormPart & { facts: Facts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { field: since } = useController({ control, name: 'costSince' });
  return (
    <>
      <SwitchRow
        label={t('stock.editor.costWasWrong')}
        hint={t(since.value ? 'stock.editor.costCorrects' : 'stock.editor.costFromNow')}
        value={since.value !== null}
        onChange={(wrong) => since.onChange(wrong ? inOrder(costTypedOn, today).from : null)}
      />
      {since.value !== null && (
        <DayField
          label={t('stock.editor.costSince')}
          value={since.value}
          today={today}
          formatDay={format.day}
          onChange={since.onChange}
        />
      )}
    </>
  );
}
