import { createStore } from 'zustand';
import type { Scan } from '@/src/rules/scan';
import type { Product } from '@/src/types/products';
import type { Quantity } from '@/src/types/records';

/** A scan that found no active product. */
export interface Miss {
  code: string;
  /** The number typed before each time that it was scanned. */
  counts: (Quantity | null)[];
  archived: Product | null;
  /** The sale that it belongs to. */
  owner?: string;
}

/** A scale's label that waits until the owner has said what labels hold. */
export interface WaitingLabel {
  scan: Scan;
  count: Quantity | null;
}

export const EMPTY_BOX = { typed: '', search: '' };

interface FinderState {
  /** What the box holds. */
  typed: string;
  /** What is searched for: the box's text once the typing has paused, or a name that was entered. */
  search: string;
  /** Whether the owner has asked for the soft keyboard. */
  keyboard: boolean;
  misses: Miss[];
  labels: WaitingLabel[];
  /** The miss for which a product is being made. */
  making: Miss | null;
}

export const createFinderStore = () =>
  createStore<FinderState>(() => ({ ...EMPTY_BOX, keyboard: false, misses: [], labels: [], making: null }));
