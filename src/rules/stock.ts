import type { Costing, Goods } from '../types/kinds';
import type { Product, Stock } from '../types/products';
import type { Line, Money, Quantity, ShopRecord, VoidableKind } from '../types/records';
import type { CostLine } from '../types/storage';
import { sumOf } from './collections';
import { KINDS } from './kinds';
import { LIMITS } from './limits';
import { roundedQuotient, worth } from './money';
import { ensure } from './refusal';

type Event = Pick<ShopRecord, 'kind' | 'reason'>;
export type Holding = Pick<Stock, 'quantity' | 'costPrice'>;

/** What a record does with its lines. */
export function goodsOf({ kind, reason }: Event): Goods {
  const { goods } = KINDS[kind];
  if (goods !== 'reversed') return goods ?? { moves: 0, costing: 'follows' };
  const parent = reason as VoidableKind;
  return {
    moves: (0 - goodsOf({ kind: parent, reason: null }).moves) as Goods['moves'],
    costing: KINDS[parent].voided === 'returns' ? 'returns' : 'follows',
  };
}

/** How these lines of a record move stock. A voided record keeps its movement; its void reverses it. */
export function stockDelta(event: Event, lines: Pick<Line, 'qty' | 'tracked'>[]): Quantity {
  const { moves } = goodsOf(event);
  return sumOf(lines, (line) => (line.tracked ? moves * line.qty : 0));
}

/** The weighted average. Stock at or below zero, or of unknown cost, has no weight. */
function averageCost({ quantity, costPrice }: Holding, lines: CostLine[]): Money | null {
  const incoming = lines.filter((line) => line.tracked && line.unitCost !== null);
  if (incoming.length === 0) return costPrice;
  const held = quantity > 0 && costPrice !== null ? [{ qty: quantity, unitCost: costPrice }] : [];
  const lots = [...held, ...incoming];
  const value = lots.reduce((sum, lot) => sum + BigInt(lot.qty) * BigInt(lot.unitCost ?? 0), 0n);
  return roundedQuotient(value, BigInt(sumOf(lots, (lot) => lot.qty)));
}

const unchanged = ({ costPrice }: Holding) => costPrice;

interface CostingRule {
  /** The field in which a line keeps the product's cost as it met it. Null if it follows its parent's line. */
  keeps: 'unitCost' | 'costBefore' | null;
  /** Whether a later cost fills in its lines of unknown cost. */
  waits: boolean;
  costAfter: (stock: Holding, lines: CostLine[]) => Money | null;
}

const COSTINGS: Record<Costing, CostingRule> = {
  takes: { keeps: 'unitCost', waits: true, costAfter: unchanged },
  notes: { keeps: 'unitCost', waits: false, costAfter: unchanged },
  follows: { keeps: null, waits: true, costAfter: unchanged },
  returns: { keeps: null, waits: true, costAfter: averageCost },
  brings: { keeps: 'costBefore', waits: false, costAfter: averageCost },
  sets: { keeps: 'costBefore', waits: false, costAfter: (_, lines) => lines[0]?.unitCost ?? null },
};

export const costingOf = (event: Event): CostingRule => COSTINGS[goodsOf(event).costing];

/**
 * One product's lines of a record meet its stock. Gives the lines with what they take from it, and the stock
 * after them. Saving a record and going through a history again both step through this.
 */
export function meet<Own extends CostLine>(event: Event, given: Own[], stock: Holding) {
  const { keeps, costAfter } = costingOf(event);
  const lines = keeps ? given.map((line): Own => ({ ...line, [keeps]: stock.costPrice })) : given;
  const quantity = stock.quantity + stockDelta(event, lines);
  return { lines, stock: { quantity, costPrice: costAfter(stock, lines) } };
}

/** Whether a record that leaves this quantity makes a blank one real. */
export const makesReal = (event: Event, quantity: Quantity): boolean =>
  event.reason === 'count' || (goodsOf(event).costing === 'brings' && quantity > 0);

/** Refuses goods that would be valued at more than any total may be. */
export function ensureValueFits(event: Event, lines: CostLine[], name: string): void {
  if (goodsOf(event).costing !== 'takes') return;
  for (const { qty, unitCost } of lines)
    ensure(worth(Math.abs(qty), unitCost) <= LIMITS.total, 'totalTooBig', name);
}

export const stockValue = ({ quantity, costPrice }: Holding): Money =>
  worth(Math.max(quantity, 0), costPrice);

/** Whether the quantity is one to go by. */
export const hasRealStock = ({ tracked, counted, archived }: Product): boolean =>
  tracked && counted && !archived;

export const isLow = (product: Product, defaultLowStock: Quantity): boolean =>
  hasRealStock(product) && product.warnLow && product.quantity <= (product.lowStock ?? defaultLowStock);
