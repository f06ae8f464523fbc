import type { Cart, CartLine, LooseLine } from '../types/drafts';
import type { Party } from '../types/parties';
import type { Product } from '../types/products';
import type { Method, Money, Quantity } from '../types/records';
import { sumOf } from './collections';
import { chargedLines } from './exchange';
import { LIMITS } from './limits';
import { ONE, isWeighed } from './money';
import { listPriceOf } from './prices';
import { Refusal, attempt, ensure } from './refusal';
import { amountDue, changeDue, checkedLine, pricedSale, saleTotals } from './sale';
import { hasRealStock } from './stock';

export const NO_PAYMENT_PARTS = { cardPart: null, tendered: null, paidNow: null };
const USUAL_TERMS = { due: undefined, instalments: undefined };

export const emptyCart = (id: string): Cart => ({
  id,
  lines: [],
  discount: null,
  method: 'cash',
  partyId: null,
  wholesale: false,
  ...NO_PAYMENT_PARTS,
});

/** One unit or one pack, at this customer's list price. */
export function oneOf(product: Product, { inPacks = false, wholesale = false } = {}): LooseLine {
  const { id, name, unit, family, pack } = product;
  const packSize = inPacks && pack ? pack.size : null;
  const price = listPriceOf(product, { inPacks, wholesale });
  const prices = { unitPrice: price, listPrice: price, typed: false, amount: null };
  return {
    productId: id,
    familyId: family?.id ?? null,
    name,
    unit,
    qty: packSize ?? ONE,
    packSize,
    ...prices,
  };
}

/** Puts the line in the place of the one with its key, or adds it. */
export function withLine(cart: Cart, draft: LooseLine): Cart {
  const key = draft.key ?? cart.lines.reduce((most, line) => Math.max(most, line.key), 0) + 1;
  const line = checkedLine({ ...draft, key });
  const others = cart.lines.filter((other) => other.key !== key);
  ensure(others.length < LIMITS.lines, 'tooManyLines');
  return { ...cart, lastKey: key, lines: [...others, line].sort((a, b) => a.key - b.key) };
}

/** One pack, or one unit. */
export const stepOf = ({ packSize }: LooseLine): Quantity => packSize ?? ONE;

/** False of a weighing and of a typed amount, each of which is a line of its own. */
export const isCountable = (line: LooseLine): boolean =>
  line.amount === null && line.qty % stepOf(line) === 0;

/** Adds to the line that has the same goods at the same price, if there is one. */
export function withMore(cart: Cart, more: LooseLine): Cart {
  const same = cart.lines.find(
    (line) =>
      line.productId === more.productId &&
      line.packSize === more.packSize &&
      line.unitPrice === more.unitPrice &&
      isCountable(line),
  );
  return same && isCountable(more)
    ? withLine(cart, { ...same, qty: same.qty + more.qty, typed: same.typed || more.typed })
    : withLine(cart, { ...more, key: undefined });
}

/** A correction or an exchange, which lasts until it is saved or given up. */
export const followsSale = ({ corrects, exchange }: Cart): boolean => Boolean(corrects ?? exchange);

/** Neither that nor a part of another cart, so it can be named, joined and split. */
export const isPlain = (cart: Cart): boolean => !followsSale(cart) && cart.partOf === undefined;

/** With its last line goes everything else, so that nothing reaches the next customer. */
export function withoutLine(cart: Cart, key: number): Cart {
  const lines = cart.lines.filter((line) => line.key !== key);
  return lines.length > 0 || followsSale(cart) ? { ...cart, lines } : emptyCart(cart.id);
}

/** Parts of the payment that belong to another method are dropped. */
export const withMethod = (cart: Cart, method: Method): Cart =>
  method === cart.method ? cart : { ...cart, method, ...NO_PAYMENT_PARTS, ...USUAL_TERMS };

/** What was agreed with one customer does not pass to another. */
export function withCustomer(cart: Cart, partyId: string | null): Cart {
  const replaced = cart.partyId !== null && cart.partyId !== partyId && !cart.corrects;
  return { ...cart, partyId, ...(replaced && { paidNow: null, ...USUAL_TERMS }) };
}

function atPresentPrice(line: CartLine, product: Product | undefined, cart: Cart): CartLine {
  const inPacks = line.packSize !== null;
  const stays = line.typed || line.amount !== null;
  if (!product || (inPacks && product.pack?.size !== line.packSize) || (stays && cart.corrects)) return line;
  const listPrice = listPriceOf(product, { inPacks, wholesale: cart.wholesale });
  const unitPrice = stays || listPrice === 0 ? line.unitPrice : listPrice;
  const same = unitPrice === line.unitPrice && listPrice === line.listPrice && product.name === line.name;
  return same ? line : { ...line, name: product.name, unitPrice, listPrice };
}

/** Lines at the list price follow it, and a typed price stays. Gives the same cart if nothing has changed. */
export function atPresentPrices(
  cart: Cart,
  products: Map<string, Product>,
  customer?: Pick<Party, 'wholesale'>,
): Cart {
  const next = { ...cart, wholesale: customer?.wholesale ?? false };
  const lines = cart.lines.map((line) => atPresentPrice(line, products.get(line.productId ?? ''), next));
  const same = next.wholesale === cart.wholesale && lines.every((line, at) => line === cart.lines[at]);
  return same ? cart : { ...next, lines };
}

/** The cart as it is to be saved. */
export const saleOf = (cart: Cart): Cart => ({ ...cart, lines: chargedLines(cart) });

/** What the till shows of a cart. There is no change while a part of the payment does not fit the total. */
export function cartSums(cart: Cart) {
  const sale = saleOf(cart);
  const totals = saleTotals(sale.lines, cart.discount);
  const due = amountDue(totals.total, cart);
  const hasParts =
    cart.lines.length > 0 && (cart.discount ?? cart.cardPart ?? cart.tendered ?? cart.paidNow) !== null;
  // A missing customer is asked for at Confirm.
  const outcome = hasParts ? attempt(() => pricedSale({ ...sale, partyId: '' })) : null;
  const misfit = outcome instanceof Refusal ? outcome.problem : null;
  const change: Money | null = hasParts && !misfit ? changeDue(due, cart) : null;
  const onAccount = cart.method === 'credit' ? due - (cart.paidNow?.amount ?? 0) : 0;
  return { ...totals, due, change, onAccount, misfit };
}

export const lastLine = ({ lines, lastKey }: Cart): CartLine | undefined =>
  lines.find(({ key }) => key === lastKey) ?? lines.at(-1);

/** Of a product, or of a whole family. */
export const quantityIn = ({ lines }: Cart, id: string): Quantity =>
  sumOf(lines, (line) => (line.productId === id || line.familyId === id ? line.qty : 0));

/** A weighing counts as one item, and so does a pack. */
export const itemCount = ({ lines }: Cart): number =>
  sumOf(lines, (line) => (isWeighed(line.unit) && line.packSize === null ? 1 : line.qty / stepOf(line)));

type Goods = Pick<CartLine, 'productId' | 'qty'>[];

/** How much of each product the sale takes from the stock, less what a correction or an exchange brings back. */
export function takenBy({ lines, back = [] }: { lines: Goods; back?: Goods }): Map<string | null, Quantity> {
  const taken = new Map<string | null, Quantity>();
  for (const { productId, qty } of lines) taken.set(productId, (taken.get(productId) ?? 0) + qty);
  for (const { productId, qty } of back) taken.set(productId, (taken.get(productId) ?? 0) - qty);
  return taken;
}

/** The products that the sale would take below zero, each with the stock it would leave. */
export function shortages(goods: Parameters<typeof takenBy>[0], products: Product[]): Product[] {
  const taken = takenBy(goods);
  return products.flatMap((product) => {
    const quantity = product.quantity - (taken.get(product.id) ?? 0);
    return hasRealStock(product) && quantity < Math.min(0, product.quantity) ? { ...product, quantity } : [];
  });
}
