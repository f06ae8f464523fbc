import { useTranslation } from '@/lib/i18n';
import type { FigureRow } from '@/src/documents/figureTables';
import { goodsNamed } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums } from '@/src/rules/cart';
import { useCarts } from '@/src/store/cart';

/** The carts that hold goods and are not paid, the one on the till included. */
export function useOpenTabs(): FigureRow[] {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useCarts((state) => state.open);
  const parked = useCarts((state) => state.parked);
  return [...parked, open]
    .filter((cart) => cart.lines.length > 0 && !cart.corrects)
    .map((cart) => ({
      label: cart.name ?? goodsNamed(cart.lines, { t, format }),
      value: format.money(cartSums(cart).due),
    }));
}
