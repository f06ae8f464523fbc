import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { FormField } from '@/components/molecules/FormField/FormField';
import { Segments } from '@/components/molecules/Segments/Segments';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { layout } from '@/lib/theme';
import { SKIP, useRead } from '@/src/hooks/data';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { oneOf } from '@/src/rules/cart';
import { peek } from '@/src/rules/fields';
import { isWeighed } from '@/src/rules/money';
import { lessPercent } from '@/src/rules/prices';
import { lineTotal } from '@/src/rules/sale';
import { openCart } from '@/src/store/cart';
import { closeQuestion, type LineQuestion } from '@/src/store/till';
import type { LooseLine } from '@/src/types/drafts';
import { useLastPaid } from '../useLastPaid';
import { lineFields, percentField, typedLine, typedPrice } from './lineFields';

type Measure = 'units' | 'packs' | 'amount';

const measuredBy = ({ productId, amount, packSize }: LooseLine): Measure =>
  productId === null || amount !== null ? 'amount' : packSize === null ? 'units' : 'packs';

/** Quantity and price of a product's line, or the amount and label of an open one. */
export function LineSheet({ question }: { question: LineQuestion }) {
  const { t } = useTranslation();
  const { language, currency, money, qty } = useFormat();
  const { putLine, removeLine, refuseScan } = useCartActions();
  const [line, setLine] = useState(question.line);
  const [measure, setMeasure] = useState(measuredBy(line));
  const { key, productId, unit, listPrice } = line;
  const product = useRead('getProducts', productId === null ? SKIP : [productId]).data?.[0];
  const lastPaid = useLastPaid()(line);
  const schema = lineFields(line, measure === 'amount', language);
  const defaultValues = typedLine(question.line, question.blank, language);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const preview = schema.safeParse(useWatch({ control })).data;
  const close = () => closeQuestion(question.id);
  const submit = handleSubmit((result) => {
    if (close()) putLine(result);
  });

  function priceAt(next: LooseLine, percentOff = '') {
    setLine(next);
    setValue('unitPrice', typedPrice(next, language), { shouldValidate: formState.isSubmitted });
    setValue('percentOff', percentOff);
  }

  function measureBy(next: Measure) {
    setMeasure(next);
    const inPacks = next === 'packs';
    if (!product || inPacks === (measure === 'packs')) return;
    priceAt({ ...oneOf(product, { inPacks, wholesale: openCart().wholesale }), key });
  }

  const fullPrice = listPrice ?? question.line.unitPrice;
  function takeOff(text: string) {
    const percent = peek(percentField(language), text);
    priceAt({ ...line, unitPrice: lessPercent(fullPrice, percent ?? 0), typed: percent !== null }, text);
  }

  const measures = [
    { value: 'units' as const, label: t(isWeighed(unit) ? 'sell.byQuantity' : 'sell.singles') },
    ...(product?.pack
      ? [{ value: 'packs' as const, label: t('sell.packOf', { size: qty(product.pack.size, unit) }) }]
      : []),
    ...(isWeighed(unit) ? [{ value: 'amount' as const, label: t('sell.byAmount') }] : []),
  ];
  const per = measure === 'packs' ? t('sell.pack') : t(`units.${unit}`);
  const priceFirst = productId !== null && defaultValues.unitPrice === '' && !question.blank;
  const field = { control, onSubmitEditing: () => void submit(), onScan: refuseScan };
  const number = { ...field, numeric: true, grow: true };

  const footer = (
    <View style={layout.columns}>
      {key !== undefined && (
        <Button
          kind="danger"
          label={t('sell.remove')}
          onPress={() => close() && removeLine({ ...line, key })}
        />
      )}
      <Button grow label={t(key === undefined ? 'sell.addToCart' : 'sell.apply')} onPress={submit} />
    </View>
  );

  return (
    <Sheet
      visible
      title={productId === null ? t('sell.openAmount') : line.name}
      onClose={askingFirst(formState.isDirty, close)}
      footer={footer}
    >
      {measures.length > 1 && <Segments value={measure} onChange={measureBy} options={measures} />}
      <View style={layout.columns}>
        {measure === 'amount' ? (
          <FormField
            key="amount"
            {...number}
            name="amount"
            label={t('sell.amount')}
            suffix={currency}
            autoFocus={!priceFirst}
          />
        ) : (
          <FormField
            key={measure}
            {...number}
            name="qty"
            label={t('sell.quantity', { unit: per })}
            autoFocus={!priceFirst}
          />
        )}
        {productId !== null && (
          <FormField
            {...number}
            name="unitPrice"
            label={t('sell.unitPrice', { unit: per })}
            suffix={currency}
            autoFocus={priceFirst}
            onChangeText={() => {
              setLine({ ...line, typed: true });
              setValue('percentOff', '');
            }}
          />
        )}
      </View>
      {productId === null ? (
        <FormField {...field} name="name" label={t('sell.openLabel')} />
      ) : (
        <View style={layout.columns}>
          {fullPrice > 0 && (
            <FormField
              {...number}
              name="percentOff"
              label={t('sell.percentOff')}
              suffix="%"
              onChangeText={takeOff}
            />
          )}
          <View style={styles.sum}>
            <Text variant="second">{preview ? qty(preview.qty, unit) : t('sell.total')}</Text>
            <Text variant="figure" tone="accent">
              {preview ? money(lineTotal(preview)) : '–'}
            </Text>
          </View>
        </View>
      )}
      {lastPaid !== undefined && (
        <ChipRow wrap>
          <Chip
            icon="history"
            label={t('sell.lastPaid', { price: money(lastPaid) })}
            onPress={() => priceAt({ ...line, unitPrice: lastPaid, typed: true })}
          />
        </ChipRow>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ sum: { flex: 1, alignItems: 'flex-end', justifyContent: 'flex-end' } });
