import { useState } from 'react';
import { Button } from '@/components/atom/Button/Button';
import { Chip } from '@/components/atom/Chip/Chip';
import { ChipRow } from '@/components/molecules/ChipRow/ChipRow';
import { ValueRow } from '@/components/molecules/ValueRow/ValueRow';
import { Sheet } from '@/components/organisms/Sheet/Sheet';
import { Text } from '@/components/ui/Text/Text';
import { useTranslation } from '@/lib/i18n';
import { dotted, goodsNamed, recordTitle } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import type { ShopRecord } from '@/src/types/records';

interface Props {
  orders: ShopRecord[];
  onRepeat: (saleId: string) => void;
  onClose: () => void;
}

/** Puts one of a customer's recent orders in the cart again. The latest is chosen. */
export function RepeatSheet({ orders, onRepeat, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, choose] = useState(0);
  const order = orders[chosen];
  if (!order) return null;

  return (
    <Sheet
      visible
      title={t('ledger.repeat.title')}
      onClose={onClose}
      footer={
        <Button
          large
          icon="cart-outline"
          label={t('ledger.repeat.load')}
          onPress={() => {
            onClose();
            onRepeat(order.id);
          }}
        />
      }
    >
      <ChipRow>
        {orders.map(({ id, day, total }, index) => (
          <Chip
            key={id}
            label={dotted(format.day(day), format.money(total))}
            selected={index === chosen}
            onPress={() => choose(index)}
          />
        ))}
      </ChipRow>
      <ValueRow label={recordTitle(order, t)} value={format.money(order.total)} />
      <ValueRow label={t('ledger.repeat.lines')} value={String(order.lines.length)} />
      <Text variant="second" numberOfLines={2}>
        {goodsNamed(order.lines, { t, format })}
      </Text>
    </Sheet>
  );
}
