import { create } from 'zustand';
import { emptyCart } from '@/src/rules/cart';
import { createQueue } from '@/src/rules/queue';
import type { Cart, Carts } from '@/src/types/drafts';
import type { Money } from '@/src/types/records';

export interface FinishedSale {
  id: string;
  number: number | null;
  total: Money;
  change: Money | null;
}

interface CartState extends Carts {
  /** False until the stored carts have been read. */
  restored: boolean;
  /** The sale whose receipt is showing. */
  finished: FinishedSale | null;
}

export const useCartStore = create<CartState>(() => ({
  open: emptyCart(''),
  parked: [],
  restored: false,
  finished: null,
}));

const { getState, setState } = useCartStore;

/** Taps, scans and Confirm take turns, so an item added during a save goes into the next sale. */
export const inTurn = createQueue();

export const openCart = (): Cart => getState().open;

export const restoreCarts = (carts: Carts) => setState({ ...carts, restored: true, finished: null });

/** Any change starts the next sale, so the last receipt goes. */
export const changeCart = (change: (cart: Cart) => Cart) =>
  setState(({ open }) => ({ open: change(open), finished: null }));

export const finishSale = (finished: FinishedSale, nextId: string) =>
  setState({ open: emptyCart(nextId), finished });

export const dismissReceipt = () => setState({ finished: null });

/** Opens another cart. The one that was open is parked if it holds anything. */
export const switchCart = (next: Cart) =>
  setState(({ open, parked }) => ({
    open: next,
    parked: [...parked.filter((cart) => cart.id !== next.id), ...(open.lines.length > 0 ? [open] : [])],
    finished: null,
  }));
