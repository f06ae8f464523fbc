import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { ErrorLine } from '@/components/atom/ErrorLine/ErrorLine';
import { Notice } from '@/components/molecules/Notice/Notice';
import { Segments } from '@/components/molecules/Segments/Segments';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { problemText, useTranslation } from '@/lib/i18n';
import { useWrite } from '@/src/hooks/data';
import { useNewId } from '@/src/hooks/useDevice';
import { useFormat } from '@/src/hooks/useFormat';
import { askingFirst } from '@/src/hooks/useLeaveGuard';
import { worth } from '@/src/rules/money';
import { NOTHING_TYPED, readQuantity } from '@/src/rules/shelfCount';
import { toast } from '@/src/store/toast';
import type { Product } from '@/src/types/products';
import { ADJUST_REASONS, type AdjustReason } from '@/src/types/records';
import { QuantityInputs } from '../QuantityInputs';
import { useStockWords } from '../useStockWords';

/** A count asks what is there. Loss, damage and own use ask how many went. */
export function StockAdjuster({ product, onClose }: { product: Product; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, packs, language } = useFormat();
  const words = useStockWords();
  const saving = useWrite('adjustStock');
  const id = useNewId();
  const [{ id: productId, quantity: before, unit, pack, costPrice, counted }] = useState(product);
  const [reason, setReason] = useState<AdjustReason>('count');
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [tried, setTried] = useState(false);

  const read = readQuantity(product, typed, language);
  const given = typeof read === 'number' ? read : null;
  const counting = reason === 'count';
  const after = given === null ? before : counting ? given : before - given;
  const change = words.change(after - before, unit);
  const left = packs(after, pack?.size, unit);
  const label = t(`stock.adjust.asks.${reason}`);

  async function save() {
    setTried(true);
    if (given === null) return;
    const line = counting ? { productId, quantity: given } : { productId, lost: given };
    if (!(await saving.run({ id, reason, lines: [line] }))) return;
    toast(counted || counting ? t('stock.adjust.saved', { qty: left }) : t('common.saved'));
    onClose();
  }

  return (
    <Sheet visible title={t('stock.adjust.title')} onClose={askingFirst(read !== null, onClose)}>
      <Segments
        options={ADJUST_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
        value={reason}
        onChange={(value) => {
          setReason(value);
          saving.reset();
        }}
      />
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <QuantityInputs
        label={label}
        product={product}
        typed={typed}
        invalid={tried && given === null}
        onChange={setTyped}
        onSubmitEditing={save}
      />
      {tried && given === null && <ErrorLine text={problemText(read ?? 'required')} />}
      <ValueRow
        label={t('stock.adjust.now')}
        value={counted ? packs(before, pack?.size, unit) : t('stock.notCounted')}
      />
      {counted && counting && (
        <ValueRow label={t('stock.adjust.difference')} value={change.label} tone={change.tone} />
      )}
      {counted && !counting && (
        <ValueRow label={t('stock.adjust.left')} value={left} tone={after < 0 ? 'red' : 'text'} />
      )}
      {!counting && costPrice !== null && (
        <ValueRow label={t('stock.adjust.atCost')} value={money(worth(given ?? 0, costPrice))} />
      )}
      <Notice text={saving.error} />
      <Button label={t('common.save')} busy={saving.pending} onPress={save} />
    </Sheet>
  );
}
