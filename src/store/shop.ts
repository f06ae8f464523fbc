import { create } from 'zustand';
import type { Trouble } from '@/src/types/safety';

interface ShopState {
  /** Rises whenever another file becomes the shop, which starts every screen again. */
  turn: number;
  trouble: Trouble | null;
  /** The owner is looking through a damaged shop before replacing it. */
  browsing: boolean;
  /** The last safety copy was left out for want of space. */
  noRoom: boolean;
}

export const useShopState = create<ShopState>(() => ({
  turn: 0,
  trouble: null,
  browsing: false,
  noRoom: false,
}));
