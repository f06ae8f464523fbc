import type { Product } from '../types/products';
import type { Day, Quantity } from '../types/records';
import { dayOf, lengthOf } from './days';
import { LIMITS } from './limits';
import { ONE } from './money';
import { isLow } from './stock';

/** The pace is measured over this many days. */
export const PACE_DAYS = 30;
/** A product is listed when it will run out within this many days. */
export const WARNING_DAYS = 7;
const COVER_DAYS = 14;

/**
 * Whether to order a product, given what it sold in the last `PACE_DAYS`. A newer product's pace is that of its own
 * days. The suggestion is whole units or packs: enough for two weeks, and to reach twice the threshold.
 */
export function outlookOf(product: Product, sold: Quantity, today: Day, defaultLowStock: Quantity) {
  const days = Math.min(Math.max(lengthOf({ from: dayOf(product.createdAt), to: today }), 1), PACE_DAYS);
  const held = Math.max(product.quantity, 0);
  const lasts = sold > 0 ? (held * days) / sold : Infinity;
  const target = Math.max((sold * COVER_DAYS) / days, 2 * (product.lowStock ?? defaultLowStock));
  const step = product.pack?.size ?? ONE;
  return {
    due: isLow(product, defaultLowStock) || lasts <= WARNING_DAYS,
    /** Null when nothing sold, so that there is no pace. */
    daysLeft: sold > 0 ? Math.floor(lasts) : null,
    suggested:
      Math.min(Math.max(Math.ceil((target - held) / step), 1), Math.floor(LIMITS.quantity / step)) * step,
  };
}

/** Lowest first: what is out of stock, then what will run out soonest, then what is low and not selling. */
export const urgencyOf = ({ product, daysLeft }: { product: Product; daysLeft: number | null }): number =>
  product.quantity <= 0 ? -1 : (daysLeft ?? Number.MAX_SAFE_INTEGER);
