import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/atom/Button/Button';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { MethodChoice } from '@/components/organisms/MethodChoice/MethodChoice';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { useTranslation } from '@/lib/i18n';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { cartSums } from '@/src/rules/cart';
import { optionalNumber } from '@/src/rules/fields';
import { plainMoney, plainPercent } from '@/src/rules/numbers';
import { cashDue } from '@/src/rules/sale';
import * as schemas from '@/src/rules/schemas';
import { useCarts } from '@/src/store/cart';
import type { PaymentPart } from '@/src/store/till';
import type { Cart, Discount } from '@/src/types/drafts';
import { type Money, type PayMethod } from '@/src/types/records';

/** Each part's present value, the sum that it is set against, and its rule. */
function partOf(cart: Cart, part: PaymentPart) {
  const { subtotal, due: total } = cartSums(cart);
  const due = cashDue(total, cart.cardPart);
  const { amount, says } = schemas;
  const parts = {
    discount: {
      value: cart.discount?.value ?? null,
      against: ['subtotal', subtotal],
      rule: schemas.total.max(subtotal, says('discountTooBig')),
    },
    tendered: {
      value: cart.tendered,
      against: ['cashDue', due],
      rule: schemas.total.min(due, says('tenderedTooLittle')),
    },
    cardPart: {
      value: cart.cardPart,
      against: ['total', total],
      rule: amount.lt(total, says('badCardPart')),
    },
    paidNow: {
      value: cart.paidNow?.amount ?? null,
      against: ['total', total],
      rule: amount.max(total, says('paidNowTooBig')),
    },
  } as const;
  return parts[part];
}

/** One typed part of the payment. A blank field removes it. */
export function PaymentPartSheet({ part, onClose }: { part: PaymentPart; onClose: () => void }) {
  const { t } = useTranslation();
  const { language, currency, money } = useFormat();
  const { update, refuseScan } = useCartActions();
  const cart = useCarts((state) => state.open);
  const [kind, setKind] = useState<Discount['kind']>(cart.discount?.kind ?? 'amount');
  const [method, setMethod] = useState<PayMethod>(cart.paidNow?.method ?? 'cash');
  const { value, against, rule } = partOf(cart, part);
  const inPercent = part === 'discount' && kind === 'percent';
  const field = inPercent
    ? optionalNumber('percent', schemas.percent, language)
    : optionalNumber('money', rule, language);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ typed: field })),
    defaultValues: { typed: (inPercent ? plainPercent : plainMoney)(value, language) },
  });

  function apply(typed: Money | null) {
    if (part === 'discount') update({ discount: typed ? { kind, value: typed } : null });
    else if (part === 'paidNow') update({ paidNow: typed ? { amount: typed, method } : null });
    else update({ [part]: typed });
    onClose();
  }
  const submit = handleSubmit(({ typed }) => apply(typed));

  return (
    <Sheet
      visible
      title={t(`sell.${part}`)}
      onClose={askingFirst(formState.isDirty, onClose)}
      footer={<Button label={t('sell.apply')} onPress={submit} />}
    >
      <ValueRow label={t(`sell.${against[0]}`)} value={money(against[1])} />
      {part === 'discount' && (
        <Segments
          value={kind}
          onChange={setKind}
          options={(['amount', 'percent'] as const).map((each) => ({
            value: each,
            label: t(`sell.${each}`),
          }))}
        />
      )}
      <FormField
        control={control}
        name="typed"
        label={t(inPercent ? 'sell.percent' : 'sell.amount')}
        suffix={inPercent ? '%' : currency}
        numeric
        autoFocus
        onScan={refuseScan}
        onSubmitEditing={() => void submit()}
      />
      {part === 'paidNow' && <MethodChoice value={method} onChange={setMethod} />}
      {value !== null && <Button kind="text" label={t('sell.remove')} onPress={() => apply(null)} />}
    </Sheet>
  );
}
