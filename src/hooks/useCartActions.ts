import { newId } from '@/apis/platform/crypto';
import { buzz, tick } from '@/apis/platform/haptics';
import { i18n, problemText } from '@/lib/i18n';
import { lineName } from '@/src/documents/recordWords';
import { emptyCart, isPlain, oneOf, withLine, withMethod, withMore, withoutLine } from '@/src/rules/cart';
import { isWeighed } from '@/src/rules/money';
import { Refusal, attempt } from '@/src/rules/refusal';
import type { Picked } from '@/src/rules/scan';
import { handedBack, splitCart, type Tab } from '@/src/rules/tabs';
import { changeCart, nameCart, openCart, setCarts, switchCart, useCarts } from '@/src/store/cart';
import { askAboutLine, closeSheet, foldCart, useTill } from '@/src/store/till';
import { toast } from '@/src/store/toast';
import type { Cart, CartLine, LooseLine } from '@/src/types/drafts';
import type { Method, Quantity } from '@/src/types/records';

function refuse(why: string) {
  buzz();
  toast(why);
}

function orSayWhyNot(action: () => void) {
  const outcome = attempt(action);
  if (outcome instanceof Refusal) refuse(problemText(outcome));
}

/** What is being saved is what was on show when Confirm was pressed, so until it is answered nothing changes. */
const unlessSaving =
  <Args extends unknown[]>(action: (...args: Args) => void) =>
  (...args: Args) => {
    if (!useCarts.getState().saving) orSayWhyNot(() => action(...args));
  };

/** The offer lapses at the next change, so that nothing of this cart lands in someone else's sale. */
function offer(text: string, label: string, onPress: () => void) {
  const shown = openCart();
  const holds = () => openCart() === shown && !useCarts.getState().saving;
  toast(text, { label, onPress: () => orSayWhyNot(onPress), onlyWhile: { store: useCarts, holds } });
}

/** With `undoable`, a toast says that and offers Undo. */
function edit(change: (cart: Cart) => Cart, undoable?: string) {
  const before = useCarts.getState();
  const next = change(before.open);
  const back = handedBack(before, next);
  if (next.lines.length === 0 && before.open.lines.length > 0) foldCart();
  if (back) {
    setCarts(back);
    const text = i18n.t('sell.handedBack', { name: back.rest.name ?? i18n.t('sell.cart') });
    return offer(text, i18n.t('sell.remove'), () => setCarts({ ...before, open: next }));
  }
  changeCart(() => next);
  if (undoable) offer(undoable, i18n.t('sell.undo'), () => changeCart(() => before.open));
}

/** A tap or a scan, in its turn. What has no quantity or no price yet is asked about first. */
function add({ product, inPacks, qty, amount, stated }: Picked) {
  // A scale prices its labels for the counter, whoever the customer is.
  const one = oneOf(product, { inPacks, wholesale: amount === null && openCart().wholesale });
  const line = { ...one, qty: qty ?? one.qty, amount };
  const blank = qty === null && amount === null;
  tick();
  if (useTill.getState().sheet?.is === 'family') closeSheet();
  if (blank || line.unitPrice === 0) return askAboutLine(line, { blank });
  const isWeighing = stated && isWeighed(product.unit) && !inPacks;
  orSayWhyNot(() => changeCart((cart) => (isWeighing ? withLine : withMore)(cart, line)));
}

function open(cart: Cart) {
  foldCart();
  switchCart(cart);
}

const park = () => open(emptyCart(newId()));
const change = unlessSaving(edit);

const actions = {
  add,
  change,
  /** For a scan that came while a number was being asked for. */
  refuseScan: () => refuse(i18n.t('sell.scanAgain')),
  open: unlessSaving(open),
  /** Goods that were tapped just before a table's chip may have been meant for that table. */
  openTab: unlessSaving((tab: Tab) => {
    const left = openCart();
    open(tab);
    if (left.lines.length === 0 || left.name !== undefined || !isPlain(left)) return;
    offer(i18n.t('sell.justParked'), i18n.t('sell.joinTab'), () => {
      switchCart(left);
      nameCart(tab.name);
    });
  }),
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
  removeLine: (line: CartLine) =>
    change((cart) => withoutLine(cart, line.key), i18n.t('sell.removed', { name: lineName(line, i18n.t) })),
  /** The new id leaves the missed scans behind too. */
  clear: () => change(() => emptyCart(newId()), i18n.t('sell.cleared')),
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
