import type { Product, Quantity } from '../types/records';
import { LIMITS } from './limits';
import { ONE } from './money';

/** The pace is measured over this many days. */
export const PACE_DAYS = 30;
/** A product is listed when it will run out within this many days. */
export const WARNING_DAYS = 7;
const COVER_DAYS = 14;

/** Null when nothing sold, so that there is no pace. */
export const daysLeft = (quantity: Quantity, sold: Quantity): number | null =>
  sold > 0 ? Math.floor((Math.max(quantity, 0) * PACE_DAYS) / sold) : null;

/** Whole units: enough for two weeks, and at least enough to reach twice the threshold. */
export function suggestedOrder(product: Product, sold: Quantity, defaultLowStock: Quantity): Quantity {
  const target = Math.max((sold * COVER_DAYS) / PACE_DAYS, 2 * (product.lowStock ?? defaultLowStock));
  const units = Math.ceil((target - Math.max(product.quantity, 0)) / ONE);
  return Math.min(Math.max(units, 1), Math.floor(LIMITS.quantity / ONE)) * ONE;
}
