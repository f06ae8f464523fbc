import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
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
import { SKIP, useRead } from '@/src/hooks/data';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { peek, quantityField } from '@/src/rules/fields';
import { amountsOf, suppliedLine, type GoodsKind, type LooseGoods } from '@/src/rules/goodsForm';
import { isWeighed } from '@/src/rules/money';
import { plainMoney } from '@/src/rules/numbers';
import { purchaseAmounts, usualCost } from '@/src/rules/purchase';
import { isBelowCost, pricesOf } from '@/src/rules/repricing';
import { useStockWords } from '@/src/screen/stock/useStockWords';
import type { Product } from '@/src/types/products';
import type { Money } from '@/src/types/records';
import { goodsFields, typedGoods } from './goodsFields';
import type { GoodsEditing } from './useGoodsForm';

interface Props {
  kind: GoodsKind;
  first: LooseGoods;
  editing: GoodsEditing;
}

function LossWarning({ product, cost }: { product: Product; cost: Money }) {
  const { t } = useTranslation();
  if (!isBelowCost({ ...product, costPrice: cost }, pricesOf(product))) return null;
  return (
    <Notice
      quiet
      tone="amber"
      text={t(product.salePrice < cost ? 'purchase.belowCost' : 'purchase.otherBelowCost')}
    />
  );
}

/** Quantity and cost of a product's line, or the amount and label of an open one. */
export function GoodsLineSheet({ kind, first, editing }: Props) {
  const { t } = useTranslation();
  const { language, currency, money, qty } = useFormat();
  const words = useStockWords();
  const { form, finder, putLine, removeLine, closeLine } = editing;
  const [line, setLine] = useState(first);
  const [costTyped, setCostTyped] = useState(first.costIs === 'total');
  // A line total follows the quantity, at this cost of one unit or pack, until it is typed over.
  const [rate, setRate] = useState<Money | null>(null);
  const { key, productId, unit, packSize, costIs } = line;
  const supply = useRead('supplyOf', productId === null ? SKIP : [productId], form.partyId).data?.[0];
  const product = supply?.product;
  const schema = goodsFields(line, language);
  const { control, handleSubmit, setValue, getValues, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: typedGoods(first, language),
  });
  const read = schema.safeParse(useWatch({ control })).data;
  const amounts = read && purchaseAmounts(read);

  const answered = useRef(false);
  function put(result: LooseGoods, next?: () => void) {
    closeLine();
    if (!answered.current) putLine(first, result);
    answered.current = true;
    next?.();
  }

  // A cost that was checked against the invoice stays, though it needed no typing.
  const submit = (next?: () => void) =>
    void handleSubmit((result) =>
      put({ ...result, typed: result.typed || costTyped || kind === 'purchase' }, next),
    )();

  /** A blank cost can wait for Save, so that the next scan is not lost to it. */
  function goOnTo(code: string) {
    const next = () => finder.enter(code, code);
    const uncosted = getValues('cost') === '' && schema.safeParse({ ...getValues(), cost: '0' }).data;
    if (uncosted) put({ ...uncosted, cost: null }, next);
    else submit(next);
  }

  function become(next: LooseGoods) {
    setLine(next);
    setValue('cost', plainMoney(next.cost, language));
  }

  /** The line comes to the same, whichever of the two is typed. */
  function costAs(next: LooseGoods['costIs']) {
    if (next === costIs) return;
    const { total = null, unitPrice = null } = amounts ?? {};
    become({ ...line, costIs: next, cost: next === 'total' ? total : unitPrice, typed: true });
    setRate(next === 'total' ? unitPrice : null);
  }

  function followQuantity(text: string) {
    if (rate === null) return;
    const typed = peek(quantityField(line, language), text);
    const total = typed && amountsOf({ ...line, qty: typed, costIs: 'unit', cost: rate }).total;
    setValue('cost', plainMoney(total, language));
  }

  /** What was typed stays, since it was meant for the other measure. Any other cost becomes that measure's own. */
  function measureIn(inPacks: boolean) {
    if (!supply || inPacks === (packSize !== null)) return;
    const usual = suppliedLine(supply, inPacks);
    if (costTyped) return setLine({ ...line, packSize: usual.packSize });
    become({ ...usual, key });
    setRate(null);
  }

  const size = packSize ?? product?.pack?.size;
  const lastCost = supply?.last && usualCost(supply, packSize);
  const costName = (of: typeof costIs) =>
    t(`purchase.${of === 'unit' && packSize !== null ? 'packCost' : of}`);
  const field = { control, onSubmitEditing: () => submit() };
  const number = { ...field, numeric: true, onScan: goOnTo };

  const footer = (
    <View style={layout.columns}>
      {key !== undefined && (
        <Button
          kind="danger"
          label={t('sell.remove')}
          onPress={() => {
            closeLine();
            removeLine(key);
          }}
        />
      )}
      <Button grow label={t('sell.done')} onPress={() => submit()} />
    </View>
  );
  const sheet = { visible: true, footer, onClose: askingFirst(formState.isDirty, closeLine) };

  if (productId === null) {
    return (
      <Sheet {...sheet} title={t('sell.openAmount')}>
        <FormField {...number} name="cost" label={t('sell.amount')} suffix={currency} />
        <FormField {...field} name="name" label={t('sell.openLabel')} />
      </Sheet>
    );
  }

  return (
    <Sheet {...sheet} title={line.name}>
      {size !== undefined && (
        <Segments
          options={[
            { value: false, label: t(isWeighed(unit) ? 'sell.byQuantity' : 'sell.singles') },
            { value: true, label: t('sell.packOf', { size: qty(size, unit) }) },
          ]}
          value={packSize !== null}
          onChange={measureIn}
        />
      )}
      <View style={layout.columns}>
        <FormField
          {...number}
          grow
          name="qty"
          label={t('sell.quantity', { unit: packSize === null ? t(`units.${unit}`) : t('sell.pack') })}
          hint={product && words.inStock(product)}
          onChangeText={followQuantity}
        />
        <FormField
          {...number}
          grow
          name="cost"
          label={costName(costIs)}
          suffix={currency}
          hint={typeof lastCost === 'number' ? t('purchase.lastCost', { cost: money(lastCost) }) : null}
          onChangeText={() => {
            setCostTyped(true);
            setRate(null);
          }}
        />
      </View>
      <Segments
        label={t('purchase.costIs')}
        options={(['unit', 'total'] as const).map((value) => ({ value, label: costName(value) }))}
        value={costIs}
        onChange={costAs}
      />
      <ValueRow
        strong
        tone="accent"
        label={costName(costIs === 'unit' ? 'total' : 'unit')}
        value={amounts ? money(costIs === 'unit' ? amounts.total : amounts.unitPrice) : '–'}
      />
      {kind === 'purchase' && product && (
        <>
          <FormField
            {...number}
            name="newSalePrice"
            label={t('purchase.newPrice')}
            suffix={currency}
            hint={t('purchase.priceNow', { price: money(product.salePrice), unit: t(`units.${unit}`) })}
          />
          {amounts && (
            <LossWarning
              product={{ ...product, salePrice: read.newSalePrice ?? product.salePrice }}
              cost={amounts.unitCost}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
