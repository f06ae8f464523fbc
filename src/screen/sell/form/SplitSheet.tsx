import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { IconButton } from '@/components/atom/IconButton/IconButton';
import { Panel } from '@/components/atom/Panel/Panel';
import { ListRow } from '@/components/molecules/ListRow/ListRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { lineName } from '@/src/documents/recordWords';
import { useCartActions } from '@/src/hooks/useCartActions';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums, isCountable, stepOf } from '@/src/rules/cart';
import { lineTotal } from '@/src/rules/sale';
import { splitCart } from '@/src/rules/tabs';
import { useCarts } from '@/src/store/cart';
import { closeSheet } from '@/src/store/till';
import type { CartLine } from '@/src/types/drafts';
import type { Quantity } from '@/src/types/records';

const portionOf = (line: CartLine) => (isCountable(line) ? stepOf(line) : line.qty);

/** Chooses what one guest pays for. Each tap on a line takes one more of it. */
export function SplitSheet() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { split } = useCartActions();
  const cart = useCarts((state) => state.open);
  const [chosen, setChosen] = useState<Record<number, Quantity>>({});
  const { part } = splitCart(cart, chosen, '');

  const move = (line: CartLine, portions: number) =>
    setChosen((before) => ({
      ...before,
      [line.key]: Math.min(Math.max((before[line.key] ?? 0) + portions * portionOf(line), 0), line.qty),
    }));

  const footer = (
    <Button
      label={t('sell.payChosen', { amount: money(cartSums(part).total) })}
      disabled={part.lines.length === 0}
      onPress={() => {
        closeSheet();
        split(chosen);
      }}
    />
  );

  return (
    <Sheet visible title={t('sell.split')} onClose={closeSheet} footer={footer}>
      <Text variant="second">{t('sell.splitHint')}</Text>
      <Panel flush>
        {cart.lines.map((line) => {
          const [name, taken, portion] = [lineName(line, t), chosen[line.key] ?? 0, portionOf(line)];
          return (
            <ListRow
              key={line.key}
              icon={taken === 0 ? 'plus-circle-outline' : taken < line.qty ? 'plus-circle' : 'check-circle'}
              title={name}
              subtitle={money(lineTotal({ ...line, qty: portion }))}
              value={`${taken / portion} / ${line.qty / portion}`}
              valueTone={taken > 0 ? 'accent' : 'muted'}
              onPress={() => move(line, 1)}
              trailing={
                <IconButton
                  icon="minus"
                  disabled={taken === 0}
                  label={t('sell.less', { name })}
                  onPress={() => move(line, -1)}
                />
              }
            />
          );
        })}
      </Panel>
    </Sheet>
  );
}
