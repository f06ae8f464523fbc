import { z } from 'zod';
import { storedCart } from '../rules/draftSchemas';
import type { Cart, Carts } from '../types/drafts';
import type { Context } from './context';
import { readState, writeState } from './state';

/** One cart that cannot be read does not take the others with it. */
const readable = storedCart.nullable().catch(null);
const storedCarts = z.object({ open: readable, parked: z.array(readable) });

export const saveCarts = ({ tables }: Context, carts: Carts) => writeState(tables, 'carts', carts);

/** A cart whose sale was saved is left out, even if the app died before the cart was cleared. */
export async function loadCarts({ tables }: Context): Promise<{ open: Cart | null; parked: Cart[] }> {
  const carts = await readState(tables, 'carts', storedCarts);
  if (!carts) return { open: null, parked: [] };
  const sold = await tables.getRecords([carts.open, ...carts.parked].flatMap((cart) => cart?.id ?? []));
  const unsold = (cart: Cart | null): cart is Cart =>
    cart !== null && !sold.some((sale) => sale.id === cart.id);
  return { open: unsold(carts.open) ? carts.open : null, parked: carts.parked.filter(unsold) };
}
