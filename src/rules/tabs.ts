// Carts that wait: parked, named, or paid a part at a time.
import type { Cart, Carts, Discount } from '../types/drafts';
import type { Money, Quantity } from '../types/records';
import { NO_PAYMENT_PARTS, withMore } from './cart';
import { share } from './money';
import { saleTotals } from './sale';
import { caseKey } from './text';

const amountOff = (value: Money): Discount | null => (value > 0 ? { kind: 'amount', value } : null);

/** The chosen quantities, by line key, as a cart of their own, and what is left. Each keeps its share of a discount. */
export function splitCart(cart: Cart, chosen: Record<number, Quantity>, id: string) {
  const linesOf = (qtyOf: (chosenQty: Quantity, qty: Quantity) => Quantity) =>
    cart.lines
      .map((line) => ({ ...line, qty: qtyOf(chosen[line.key] ?? 0, line.qty) }))
      .filter(({ qty }) => qty > 0);
  const base = { ...cart, ...NO_PAYMENT_PARTS };
  const part: Cart = {
    ...base,
    id,
    name: undefined,
    since: undefined,
    partOf: cart.id,
    lines: linesOf((qty) => qty),
  };
  const rest: Cart = { ...base, lines: linesOf((taken, qty) => qty - taken) };
  if (cart.discount?.kind !== 'amount') return { part, rest };
  const { subtotal, discount } = saleTotals(cart.lines, cart.discount);
  const own = subtotal === 0 ? 0 : share(discount, saleTotals(part.lines, null).subtotal, subtotal);
  return {
    part: { ...part, discount: amountOff(own) },
    rest: { ...rest, discount: amountOff(discount - own) },
  };
}

function rejoined(rest: Cart, part: Cart): Cart {
  const off = ({ lines, discount }: Cart) => saleTotals(lines, discount).discount;
  const discount = rest.discount?.kind === 'percent' ? rest.discount : amountOff(off(rest) + off(part));
  return { ...part.lines.reduce(withMore, rest), discount };
}

/** Opens another cart. The one that was open is parked if it holds anything, and an unpaid part rejoins its rest. */
export function switched({ open, parked }: Carts, next: Cart, now: string): Carts {
  const isPart = parked.some(({ id }) => id === open.partOf);
  const waiting = isPart
    ? parked.map((cart) => (cart.id === open.partOf ? rejoined(cart, open) : cart))
    : [...parked, ...(open.lines.length > 0 ? [{ ...open, since: open.since ?? now }] : [])];
  return {
    open: waiting.find(({ id }) => id === next.id) ?? next,
    parked: waiting.filter(({ id }) => id !== next.id),
  };
}

/** Gives the open cart a name. If a parked cart has that name, the two become one. */
export function named({ open, parked }: Carts, name: string, now: string): Carts {
  const namesake = parked.find((cart) => cart.name !== undefined && caseKey(cart.name) === caseKey(name));
  return {
    open: namesake
      ? rejoined(namesake, open)
      : { ...open, name, partOf: undefined, since: open.since ?? now },
    parked: parked.filter((cart) => cart !== namesake),
  };
}
