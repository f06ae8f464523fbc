import { newId } from '@/apis/platform/crypto';
import { buzz, tick } from '@/apis/platform/haptics';
import { i18n, problemText } from '@/lib/i18n';
import { lineName } from '@/src/documents/recordWords';
import { emptyCart, oneOf, withLine, withMethod, withMore, withoutLine } from '@/src/rules/cart';
import { isWeighed } from '@/src/rules/money';
import { Refusal, attempt } from '@/src/rules/refusal';
import type { Picked } from '@/src/rules/scan';
import { splitCart } from '@/src/rules/tabs';
import { changeCart, nameCart, openCart, switchCart, useCartStore } from '@/src/store/cart';
import { askAboutLine, foldCart } from '@/src/store/till';
import { toast } from '@/src/store/toast';
import type { Cart, CartLine, LooseLine } from '@/src/types/drafts';
import type { Method, Quantity } from '@/src/types/records';

function orSayWhyNot(action: () => void) {
  const outcome = attempt(action);
  if (!(outcome instanceof Refusal)) return;
  buzz();
  toast(problemText(outcome));
}

/** What is being saved is what was on show when Confirm was pressed, so until it is answered nothing changes. */
const unlessSaving =
  <Args extends unknown[]>(action: (...args: Args) => void) =>
  (...args: Args) => {
    if (!useCartStore.getState().saving) orSayWhyNot(() => action(...args));
  };

/** Undo lapses at the next change, so that nothing of this cart lands in someone else's sale. */
function changeWithUndo(text: string, change: (cart: Cart) => Cart) {
  const before = openCart();
  changeCart(change);
  const after = openCart();
  if (after.lines.length === 0) foldCart();
  toast(text, {
    label: i18n.t('sell.undo'),
    onPress: () => changeCart(() => before),
    onlyWhile: { store: useCartStore, holds: () => openCart() === after && !useCartStore.getState().saving },
  });
}

/** A tap or a scan, in its turn. What has no quantity or no price yet is asked about first. */
function add({ product, inPacks, qty, amount, stated }: Picked) {
  // A scale prices its labels for the counter, whoever the customer is.
  const one = oneOf(product, { inPacks, wholesale: amount === null && openCart().wholesale });
  const line = { ...one, qty: qty ?? one.qty, amount };
  const blank = qty === null && amount === null;
  tick();
  if (blank || line.unitPrice === 0) return askAboutLine(line, { blank });
  const isWeighing = stated && isWeighed(product.unit) && !inPacks;
  orSayWhyNot(() => changeCart((cart) => (isWeighing ? withLine : withMore)(cart, line)));
}

function open(cart: Cart) {
  foldCart();
  switchCart(cart);
}

const park = () => open(emptyCart(newId()));
const change = unlessSaving(changeCart);

const actions = {
  add,
  change,
  open: unlessSaving(open),
  park: unlessSaving(park),
  update: (part: Partial<Cart>) => change((cart) => ({ ...cart, ...part })),
  setMethod: (method: Method) => change((cart) => withMethod(cart, method)),
  putLine(line: LooseLine) {
    const joins = line.key === undefined && (line.packSize !== null || !isWeighed(line.unit));
    change((cart) => (joins ? withMore : withLine)(cart, line));
  },
  /** Reads the line afresh, since two taps can come before a render. */
  step: (key: number, by: Quantity) =>
    change((cart) => {
      const line = cart.lines.find((each) => each.key === key);
      return line && line.qty + by > 0 ? withLine(cart, { ...line, qty: line.qty + by }) : cart;
    }),
  removeLine: unlessSaving((line: CartLine) =>
    changeWithUndo(i18n.t('sell.removed', { name: lineName(line, i18n.t) }), (cart) =>
      withoutLine(cart, line.key),
    ),
  ),
  clear: unlessSaving(() => changeWithUndo(i18n.t('sell.cleared'), ({ id }) => emptyCart(id))),
  parkAs: unlessSaving((name: string) => {
    nameCart(name);
    park();
  }),
  /** The chosen quantities become the open cart, and the rest waits. */
  split: unlessSaving((chosen: Record<number, Quantity>) => {
    const { part, rest } = splitCart(openCart(), chosen, newId());
    if (part.lines.length === 0 || rest.lines.length === 0) return;
    changeCart(() => rest);
    open(part);
  }),
};

export const useCartActions = () => actions;
