import { useTranslation } from '@/lib/i18n';
import { termsText } from '@/src/documents/ledgerWords';
import { dotted, lineDetail } from '@/src/documents/recordWords';
import { useFormat } from '@/src/hooks/useFormat';
import { cartSums } from '@/src/rules/cart';
import { sumOf } from '@/src/rules/collections';
import { lineTotal } from '@/src/rules/sale';
import type { Cart, CartLine } from '@/src/types/drafts';

export function useCartWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { money, day } = format;
  const terms = ({ due = null, instalments = 1 }: Cart) => termsText({ due, instalments }, { t, format });
  return {
    terms,
    /** A line's quantity, price and total, from the parts in which it is charged. */
    charge: (parts: CartLine[]) => ({
      detail: parts.map((part) => lineDetail(part, format)).join(' + '),
      total: money(sumOf(parts, lineTotal)),
    }),
    /** All that sets the sale apart from a plain one. */
    extras: (cart: Cart) =>
      dotted(
        cart.discount && `${t('sell.discount')} ${money(-cartSums(cart).discount)}`,
        cart.cardPart !== null && `${t('methods.card')} ${money(cart.cardPart)}`,
        cart.paidNow && `${t('sell.paidNow')} ${money(cart.paidNow.amount)}`,
        cart.day && `${t('sell.day')} ${day(cart.day)}`,
        terms(cart),
      ),
  };
}
