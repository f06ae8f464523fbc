// Carts that wait: parked, named, or paid a part at a time.
import type { Cart, Carts, Discount } from '../types/drafts';
import type { Money, Quantity } from '../types/records';
import { NO_PAYMENT_PARTS, isCountable, withMore } from './cart';
import { ascending } from './collections';
import { share } from './money';
import { saleTotals } from './sale';
import { caseKey, fold } from './text';

export type Tab = Cart & { name: string };

const amountOff = (value: Money): Discount | null => (value > 0 ? { kind: 'amount', value } : null);

const orderOf = (name: string) => fold(name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));

/** The carts that have a name. "Table 2" comes before "Table 10". */
export const tabsIn = (carts: Cart[]) =>
  carts
    .filter((cart): cart is Tab => cart.name !== undefined)
    .sort((a, b) => ascending(orderOf(a.name), orderOf(b.name)));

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
  const { kind, value } = part.discount ?? rest.discount ?? {};
  const onePercent = kind === 'percent' && rest.discount?.kind === kind && rest.discount.value === value;
  const discount = onePercent ? rest.discount : amountOff(off(rest) + off(part));
  return { ...part.lines.reduce(withMore, rest), discount };
}

/** The carts once the open one has become `next`, if it is a part and that takes goods out. Those rejoin its rest. */
export function handedBack({ open, parked }: Carts, next: Cart): (Carts & { rest: Cart }) | null {
  const tab = parked.find(({ id }) => id === open.partOf);
  if (!tab) return null;
  const kept = open.lines.map((line) => {
    const now = next.lines.find(({ key }) => key === line.key);
    return [line.key, now && !isCountable(line) ? line.qty : Math.min(now?.qty ?? 0, line.qty)];
  });
  const { part, rest: out } = splitCart(open, Object.fromEntries(kept), open.id);
  if (out.lines.length === 0) return null;
  const rest = rejoined(tab, out);
  return {
    open: next.lines.length > 0 ? { ...next, discount: part.discount } : next,
    parked: parked.map((cart) => (cart === tab ? rest : cart)),
    rest,
  };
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
