import { newId } from '@/apis/platform/crypto';
import { tick } from '@/apis/platform/haptics';
import { i18n, problemText } from '@/lib/i18n';
import { lineName } from '@/src/documents/recordWords';
import { emptyCart, withLine, withOneMore, withoutLine } from '@/src/rules/cart';
import { Refusal, attempt } from '@/src/rules/refusal';
import { changeCart, inTurn, openCart, switchCart, useCartStore } from '@/src/store/cart';
import { toast } from '@/src/store/toast';
import type { Cart, CartLine } from '@/src/types/drafts';
import type { Product } from '@/src/types/records';

function tryChange(change: (cart: Cart) => Cart) {
  const outcome = attempt(() => changeCart(change));
  if (outcome instanceof Refusal) toast(problemText(outcome));
}

/** Undo lapses once another cart is open, so a line never lands in someone else's sale. */
function changeWithUndo(text: string, change: (cart: Cart) => Cart, undo: (cart: Cart) => Cart) {
  const { id } = openCart();
  changeCart(change);
  toast(text, {
    label: i18n.t('sell.undo'),
    onPress: () => tryChange(undo),
    onlyWhile: { store: useCartStore, holds: () => openCart().id === id },
  });
}

/** A line added since the removal may have taken the key. */
const withLineBack = (cart: Cart, line: CartLine) =>
  withLine(cart, cart.lines.some(({ key }) => key === line.key) ? { ...line, key: undefined } : line);

function addNow(product: Product) {
  tick();
  tryChange((cart) => withOneMore(cart, product));
}

const actions = {
  addNow,
  addProduct: (product: Product) => void inTurn(async () => addNow(product)),
  putLine: (line: Parameters<typeof withLine>[1]) => tryChange((cart) => withLine(cart, line)),
  update: (part: Partial<Cart>) => changeCart((cart) => ({ ...cart, ...part })),
  setCustomer: (partyId: string | null) => changeCart((cart) => ({ ...cart, partyId })),
  removeLine: (line: CartLine) =>
    changeWithUndo(
      i18n.t('sell.removed', { name: lineName(line, i18n.t) }),
      (cart) => withoutLine(cart, line.key),
      (cart) => withLineBack(cart, line),
    ),
  clear() {
    const before = openCart();
    changeWithUndo(
      i18n.t('sell.cleared'),
      ({ id }) => emptyCart(id),
      (cart) => cart.lines.reduce(withLineBack, before),
    );
  },
  park: () => switchCart(emptyCart(newId())),
};

export const useCartActions = () => actions;
