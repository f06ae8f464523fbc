import type { Line, Money, Product, Quantity, ShopRecord, Stock } from '../types/records';
import { sumOf } from './collections';
import { roundedQuotient, worth } from './money';

type Event = Pick<ShopRecord, 'kind' | 'reason'>;

/** Whether the record's goods come in at a cost of their own. */
const bringsGoods = ({ kind, reason }: Event) =>
  kind === 'purchase' || kind === 'return' || (kind === 'void' && reason === 'sale');

/** How these lines of a record move stock. A voided record keeps its movement; its void reverses it. */
export function stockDelta(event: Event, lines: Line[]): Quantity {
  const qty = sumOf(lines, (line) => (line.tracked ? line.qty : 0));
  return bringsGoods(event) || event.kind === 'adjust' || event.kind === 'start' ? qty : 0 - qty;
}

/** The weighted average. Stock at or below zero, or of unknown cost, has no weight. */
function averageCost({ quantity, costPrice }: Stock, lines: Line[]): Money | null {
  const incoming = lines.filter((line) => line.tracked && line.unitCost !== null);
  if (incoming.length === 0) return costPrice;
  const held = quantity > 0 && costPrice !== null ? [{ qty: quantity, unitCost: costPrice }] : [];
  const lots = [...held, ...incoming];
  const value = lots.reduce((sum, lot) => sum + BigInt(lot.qty) * BigInt(lot.unitCost ?? 0), 0n);
  return roundedQuotient(value, BigInt(sumOf(lots, (lot) => lot.qty)));
}

/** A line with what it takes from the stock that it meets. */
export function costedLine({ kind }: Event, line: Line, stock: Stock): Line {
  if (kind === 'sale' || kind === 'adjust') return { ...line, unitCost: stock.costPrice };
  if (kind === 'purchase') return { ...line, stockBefore: stock.quantity, costBefore: stock.costPrice };
  return line;
}

/** One product's stock after its lines of one record. Saving and cost repair both step through this. */
export function stockAfter(event: Event, lines: Line[], stock: Stock): Stock {
  const quantity = stock.quantity + stockDelta(event, lines);
  if (event.kind === 'cost') return { quantity, costPrice: lines[0]?.unitCost ?? null };
  return { quantity, costPrice: bringsGoods(event) ? averageCost(stock, lines) : stock.costPrice };
}

export const stockValue = ({ quantity, costPrice }: Stock): Money => worth(Math.max(quantity, 0), costPrice);

export const isLow = (product: Product, defaultLowStock: Quantity): boolean =>
  product.tracked &&
  product.warnLow &&
  !product.archived &&
  product.quantity <= (product.lowStock ?? defaultLowStock);
