import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { plainMoney } from '@/src/rules/numbers';
import { purchaseAmounts } from '@/src/rules/purchase';
import type { Money } from '@/src/types/records';
import { lineFields, type GoodsLine } from './lines';

interface Props {
  line: GoodsLine;
  onKeep: (line: GoodsLine) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function GoodsLineSheet({ line, onKeep, onRemove, onClose }: Props) {
  const { t } = useTranslation();
  const { language, currency, money, qty } = useFormat();
  const { product } = line;
  const lastPurchase = useRead('productSuppliers', product.id).data?.[0];
  const schema = lineFields(product.unit, language);
  const asTyped = (amount: Money | null) => (amount === null ? '' : plainMoney(amount, language));
  const { control, handleSubmit, setValue, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      qty: qty(line.qty),
      costIs: line.costIs,
      cost: asTyped(line.cost),
      newSalePrice: asTyped(line.newSalePrice),
    },
  });
  const typed = useWatch({ control });
  const costIs = typed.costIs ?? 'unit';
  const read = schema.safeParse(typed).data;
  const amounts = read && purchaseAmounts({ ...line, ...read });
  const belowCost = amounts && amounts.unitCost > (read.newSalePrice ?? product.salePrice);
  const keep = () => void handleSubmit((values) => onKeep({ ...line, ...values }))();

  const buttons = (
    <View style={layout.columns}>
      {onRemove && <Button grow kind="danger" label={t('purchase.removeLine')} onPress={onRemove} />}
      <Button grow label={t('purchase.keepLine')} onPress={keep} />
    </View>
  );

  return (
    <Sheet visible title={product.name} onClose={askingFirst(formState.isDirty, onClose)} footer={buttons}>
      <Segments
        label={t('purchase.costIs')}
        options={(['unit', 'total'] as const).map((value) => ({ value, label: t(`purchase.${value}`) }))}
        value={costIs}
        onChange={(value) => setValue('costIs', value)}
      />
      <View style={layout.columns}>
        <FormField
          control={control}
          name="qty"
          label={t('purchase.quantity')}
          suffix={t(`units.${product.unit}`)}
          hint={t('purchase.inStock', { quantity: qty(product.quantity, product.unit) })}
          onSubmitEditing={() => setFocus('cost')}
          autoFocus
          numeric
          grow
        />
        <FormField
          control={control}
          name="cost"
          label={t(`purchase.${costIs}`)}
          suffix={currency}
          hint={lastPurchase && t('purchase.lastCost', { cost: money(lastPurchase.unitCost) })}
          onSubmitEditing={keep}
          numeric
          grow
        />
      </View>
      <FormField
        control={control}
        name="newSalePrice"
        label={t('purchase.newPrice')}
        suffix={currency}
        hint={t('purchase.priceNow', { price: money(product.salePrice) })}
        onSubmitEditing={keep}
        numeric
      />
      <Notice tone="amber" text={belowCost ? t('purchase.belowCost') : null} />
      <ValueRow
        strong
        tone="accent"
        label={t(costIs === 'unit' ? 'purchase.total' : 'purchase.unit')}
        value={amounts ? money(costIs === 'unit' ? amounts.total : amounts.unitCost) : '–'}
      />
    </Sheet>
  );
}
