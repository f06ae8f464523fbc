import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { useDevice } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { kindOfUnit, peek, requiredNumber } from '@/src/rules/fields';
import { worth } from '@/src/rules/money';
import * as schemas from '@/src/rules/schemas';
import { toast } from '@/src/store/toast';
import { ADJUST_REASONS, type AdjustReason, type Product } from '@/src/types/records';
import { useStockWords } from '../useStockWords';

export function StockAdjuster({ product, onClose }: { product: Product; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, qty, language } = useFormat();
  const words = useStockWords();
  const saving = useWrite('adjustStock');
  const [id] = useState(useDevice().newId);
  const [reason, setReason] = useState<AdjustReason>('count');
  const { unit, costPrice } = product;

  const field = requiredNumber(kindOfUnit(unit), schemas.quantity, language);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { quantity: '' },
    resolver: zodResolver(z.object({ quantity: field })),
  });
  const typed = peek(field, useWatch({ control, name: 'quantity' }));
  const delta = (typed ?? product.quantity) - product.quantity;
  const change = words.change(delta, unit);

  const save = handleSubmit(async ({ quantity }) => {
    if (!(await saving.run({ id, reason, lines: [{ productId: product.id, quantity }] }))) return;
    toast(t('stock.adjust.saved', { qty: qty(quantity, unit) }));
    onClose();
  });

  return (
    <Sheet visible title={t('stock.adjust.title')} onClose={askingFirst(formState.isDirty, onClose)}>
      <Segments
        options={ADJUST_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        value={reason}
        onChange={(value) => {
          setReason(value);
          saving.reset();
        }}
      />
      <FormField
        numeric
        autoFocus
        control={control}
        name="quantity"
        label={t('stock.adjust.quantity')}
        suffix={t(`units.${unit}`)}
        onSubmitEditing={() => save()}
      />
      <ValueRow label={t('stock.adjust.now')} value={qty(product.quantity, unit)} />
      <ValueRow label={t('stock.adjust.difference')} value={change.label} tone={change.tone} />
      {reason !== 'count' && delta < 0 && costPrice !== null && (
        <ValueRow label={t('stock.adjust.lost')} value={money(worth(-delta, costPrice))} tone="red" />
      )}
      <Notice text={saving.error} />
      <Button label={t('common.save')} busy={saving.pending} onPress={save} />
    </Sheet>
  );
}
