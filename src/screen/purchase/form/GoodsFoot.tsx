import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { MethodChoice } from '@/components/organisms/MethodChoice/MethodChoice';
import { problemText, useTranslation } from '@/lib/i18n';
import { useRepository, useWrite } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { shortages } from '@/src/rules/cart';
import { goodsDraft, goodsTotal, partPaidOf } from '@/src/rules/goodsForm';
import type { GoodsForm, GoodsStart } from '@/src/rules/goodsForm';
import { productIdsOf } from '@/src/rules/records';
import { Refusal, attempt } from '@/src/rules/refusal';
import { CountedSinceQuestion } from '@/src/screen/sell/CountedSinceQuestion';
import { StockWarning } from '@/src/screen/sell/StockWarning';
import type { Product } from '@/src/types/products';
import type { ShopRecord } from '@/src/types/records';
import type { GoodsEditing } from './useGoodsForm';

interface Props {
  start: GoodsStart;
  editing: GoodsEditing;
  onSupplier: () => void;
  onDetails: () => void;
  onSaved: (record: ShopRecord) => void;
}

/** How the goods are paid for, and Save with its questions. */
export function GoodsFoot({ start: { kind, replaces }, editing, onSupplier, onDetails, onSaved }: Props) {
  const { t } = useTranslation();
  const { money, language } = useFormat();
  const { getProducts } = useRepository();
  const { form, update, ask } = editing;
  const { lines, plan, method } = form;
  const buying = kind === 'purchase';
  const write = useWrite(buying ? 'savePurchase' : 'saveSendBack', { saved: t(`purchase.${kind}.saved`) });
  // What a try met is shown until the form changes.
  const [lastTry, setLastTry] = useState<{ form: GoodsForm; short?: Product[]; cause?: unknown } | null>(
    null,
  );
  const tried = lastTry?.form === form ? lastTry : null;
  const paid = attempt(() => partPaidOf(form, language));

  async function submit(warned: boolean, keepCounts?: boolean) {
    const uncosted = lines.find((line) => line.cost === null);
    if (uncosted) return ask(uncosted);
    if (paid instanceof Refusal) return onDetails();
    const leaving = buying || warned ? [] : await getProducts(productIdsOf(form));
    const short = shortages({ lines, back: replaces }, leaving);
    if (short.length > 0) return setLastTry({ form, short });
    setLastTry({ form });
    const saved = await write.run({ ...goodsDraft(form, language), keepCounts });
    if (saved) onSaved(saved.value);
  }
  const save = (...answers: Parameters<typeof submit>) =>
    void submit(...answers).catch((cause: unknown) => setLastTry({ form, cause }));

  const plans = [
    { value: 'paidNow' as const, label: t(buying ? 'purchase.paidNow' : 'purchase.moneyBack') },
    { value: 'onAccount' as const, label: t(buying ? 'purchase.onAccount' : 'history.toAccount') },
    ...(buying ? [{ value: 'partPaid' as const, label: t('purchase.partPaid') }] : []),
  ];
  const refusal = write.problem === 'countedSince' ? null : write.error;

  return (
    <>
      {tried && write.problem === 'needsSupplier' && form.partyId === null ? (
        <Notice
          text={buying ? refusal : t('purchase.sendBack.needsSupplier')}
          action={{ label: t('purchase.choose'), onPress: onSupplier }}
        />
      ) : (
        <Notice text={tried && (tried.cause ? problemText(tried.cause) : refusal)} />
      )}
      <Segments
        options={plans}
        value={plan}
        onChange={(chosen) => {
          update({ plan: chosen });
          if (chosen === 'partPaid') onDetails();
        }}
      />
      {plan === 'paidNow' && (
        <MethodChoice value={method} onChange={(chosen) => update({ method: chosen })} />
      )}
      {plan === 'partPaid' && (
        <ValueRow
          label={t('history.paidNow', { method: t(`methods.${method}`) })}
          value={typeof paid === 'number' ? money(paid) : '–'}
          onPress={onDetails}
        />
      )}
      <Button
        large
        label={t(`purchase.${kind}.save`, { total: money(goodsTotal(form)) })}
        busy={write.pending}
        onPress={() => save(false)}
      />
      {tried?.short && (
        <StockWarning
          short={tried.short}
          confirmLabel={t('purchase.sendAnyway')}
          onConfirm={() => save(true)}
          onCancel={() => setLastTry(null)}
        />
      )}
      <CountedSinceQuestion write={write} onAnswer={(keepCounts) => save(true, keepCounts)} />
    </>
  );
}
