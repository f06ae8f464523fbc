import type { Cart, CartLine, SaleLineDraft } from '../types/drafts';
import type { Method, Product, Quantity } from '../types/records';
import { sumOf } from './collections';
import { LIMITS } from './limits';
import { ONE, isWeighed } from './money';
import { ensure } from './refusal';
import { checkedLine } from './sale';
import { hasRealStock } from './stock';

export const emptyCart = (id: string): Cart => ({
  id,
  lines: [],
  discount: null,
  method: 'cash',
  partyId: null,
  cardPart: null,
  tendered: null,
  paidNow: null,
  stockWarned: false,
});

export const oneOf = ({ id, name, unit, salePrice }: Product): SaleLineDraft => ({
  productId: id,
  name,
  unit,
  qty: ONE,
  packSize: null,
  unitPrice: salePrice,
  listPrice: salePrice,
  amount: null,
});

/** Puts the line in the place of the one with its key, or adds it. */
export function withLine(cart: Cart, draft: SaleLineDraft & { key?: number }): Cart {
  const key = draft.key ?? cart.lines.reduce((most, line) => Math.max(most, line.key), 0) + 1;
  const line = checkedLine({ ...draft, key });
  const others = cart.lines.filter((other) => other.key !== key);
  ensure(others.length < LIMITS.lines, 'tooManyLines');
  return { ...cart, lines: [...others, line].sort((a, b) => a.key - b.key) };
}

export const withoutLine = (cart: Cart, key: number): Cart => ({
  ...cart,
  lines: cart.lines.filter((line) => line.key !== key),
});

/** The line that a tap on the product adds to. A line at another price, or sold by amount, stands apart. */
export const lineAtListPrice = ({ lines }: Cart, product: Product): CartLine | undefined =>
  lines.find(
    (line) => line.productId === product.id && line.unitPrice === product.salePrice && line.amount === null,
  );

export function withOneMore(cart: Cart, product: Product): Cart {
  const line = lineAtListPrice(cart, product);
  return withLine(cart, line ? { ...line, qty: line.qty + ONE } : oneOf(product));
}

/** Parts of the payment that belong to another method are dropped. */
export const withMethod = (cart: Cart, method: Method): Cart =>
  method === cart.method ? cart : { ...cart, method, cardPart: null, tendered: null, paidNow: null };

export const quantityIn = ({ lines }: Cart, productId: string): Quantity =>
  sumOf(lines, (line) => (line.productId === productId ? line.qty : 0));

/** A weighed line counts as one item. */
export const itemCount = ({ lines }: Cart): number =>
  sumOf(lines, (line) => (isWeighed(line.unit) ? 1 : line.qty / ONE));

/** The products that the sale would take below zero, each with the stock it would leave. */
export const shortages = (cart: Cart, products: Product[]): Product[] =>
  products
    .map((product) => ({ ...product, quantity: product.quantity - quantityIn(cart, product.id) }))
    .filter((product) => hasRealStock(product) && product.quantity < 0);
