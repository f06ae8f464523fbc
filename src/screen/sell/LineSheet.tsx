import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { kindOfUnit, requiredNumber } from '@/src/rules/fields';
import { ONE, isWeighed } from '@/src/rules/money';
import { plainMoney, plainQuantity } from '@/src/rules/numbers';
import { Refusal, attempt } from '@/src/rules/refusal';
import { checkedLine, lineTotal } from '@/src/rules/sale';
import * as schemas from '@/src/rules/schemas';
import type { SaleLineDraft } from '@/src/types/drafts';
import type { Language } from '@/src/types/records';

/** Without a key, the line is not in the cart yet. */
export type EditedLine = SaleLineDraft & { key?: number };

export const OPEN_LINE: EditedLine = {
  productId: null,
  name: '',
  unit: 'piece',
  qty: ONE,
  packSize: null,
  listPrice: null,
  unitPrice: 0,
  amount: null,
};

function lineSchema(line: EditedLine, byAmount: boolean, language: Language) {
  const unused = <Value,>(value: Value) => z.string().transform(() => value);
  return z
    .object({
      name: schemas.label,
      qty: byAmount
        ? unused(line.qty)
        : requiredNumber(kindOfUnit(line.unit), schemas.someQuantity, language),
      unitPrice: requiredNumber('money', schemas.price, language),
      amount: byAmount ? requiredNumber('money', schemas.amount, language) : unused(null),
    })
    .transform((typed, context) => {
      const result = attempt(() => checkedLine<EditedLine>({ ...line, ...typed }));
      if (!(result instanceof Refusal)) return result;
      context.addIssue({ code: 'custom', message: result.problem, path: [byAmount ? 'amount' : 'qty'] });
      return z.NEVER;
    });
}

/** Quantity and price of a product's line, or the amount and label of an open one. */
export function LineSheet({ line, onClose }: { line: EditedLine; onClose: () => void }) {
  const { t } = useTranslation();
  const { language, currency, money, qty } = useFormat();
  const { putLine } = useCartActions();
  const isOpen = line.productId === null;
  const [byAmount, setByAmount] = useState(isOpen || line.amount !== null);
  const schema = lineSchema(line, byAmount, language);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: line.name,
      qty: plainQuantity(line.qty, language),
      unitPrice: plainMoney(line.unitPrice, language),
      amount: line.amount === null ? '' : plainMoney(line.amount, language),
    },
  });
  const preview = schema.safeParse(useWatch({ control })).data;
  const submit = handleSubmit((result) => {
    putLine(result);
    onClose();
  });
  const unit = t(`units.${line.unit}`);
  const shared = { control, numeric: true, grow: true, onSubmitEditing: () => void submit() };

  return (
    <Sheet
      visible
      title={isOpen ? t('sell.openAmount') : line.name}
      onClose={askingFirst(formState.isDirty, onClose)}
      footer={<Button label={t(line.key === undefined ? 'sell.addToCart' : 'sell.apply')} onPress={submit} />}
    >
      {isWeighed(line.unit) && (
        <Segments
          value={byAmount}
          onChange={setByAmount}
          options={[
            { value: false, label: t('sell.byQuantity') },
            { value: true, label: t('sell.byAmount') },
          ]}
        />
      )}
      <View style={layout.columns}>
        {byAmount ? (
          <FormField
            key="amount"
            {...shared}
            name="amount"
            label={t('sell.amount')}
            suffix={currency}
            autoFocus
          />
        ) : (
          <FormField key="qty" {...shared} name="qty" label={t('sell.quantity', { unit })} autoFocus />
        )}
        {!isOpen && (
          <FormField {...shared} name="unitPrice" label={t('sell.unitPrice', { unit })} suffix={currency} />
        )}
      </View>
      {isOpen ? (
        <FormField
          control={control}
          name="name"
          label={t('sell.openLabel')}
          onSubmitEditing={shared.onSubmitEditing}
        />
      ) : (
        <ValueRow
          strong
          tone="accent"
          label={preview ? qty(preview.qty, line.unit) : t('sell.total')}
          value={preview ? money(lineTotal(preview)) : '–'}
        />
      )}
    </Sheet>
  );
}
