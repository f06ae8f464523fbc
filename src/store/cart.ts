import { create } from 'zustand';
import { emptyCart } from '@/src/rules/cart';
import { createQueue } from '@/src/rules/queue';
import { named, switched } from '@/src/rules/tabs';
import type { Cart, Carts } from '@/src/types/drafts';

export interface FinishedSale {
  /** Its id is the sale's. */
  cart: Cart;
  number: number | null;
}

interface TillCarts extends Carts {
  /** False until the stored carts have been read. */
  restored: boolean;
  /** From the press of Confirm until its answer, the cart cannot be changed. */
  saving: boolean;
  /** The sale whose receipt is showing. */
  finished: FinishedSale | null;
}

export const useCarts = create<TillCarts>(() => ({
  open: emptyCart(''),
  parked: [],
  restored: false,
  saving: false,
  finished: null,
}));

const { getState, setState } = useCarts;
const now = () => new Date().toISOString();

/** Taps, scans and Confirm take turns, so an item added during a save goes into the next sale. */
export const inTurn = createQueue();

export const openCart = (): Cart => getState().open;

export const restoreCarts = (carts: Carts) => setState({ ...carts, restored: true, finished: null });

/** Any change starts the next sale, so the last receipt goes. */
export const changeCart = (change: (cart: Cart) => Cart) =>
  setState(({ open }) => ({ open: change(open), finished: null }));

export const setCarts = ({ open, parked }: Carts) => setState({ open, parked });

export const finishSale = (finished: FinishedSale, nextId: string) =>
  setState({ open: emptyCart(nextId), finished, saving: false });

export const dismissReceipt = () => setState({ finished: null });

export const switchCart = (next: Cart) =>
  setState((carts) => ({ ...switched(carts, next, now()), finished: null }));

export const nameCart = (name: string) => setState((carts) => named(carts, name, now()));
