// Changing many prices by one rule.
import { z } from 'zod';
import type { Product } from '../types/products';
import type { Money } from '../types/records';
import { HUNDRED_PERCENT, share, worth } from './money';
import * as schemas from './schemas';

/** A percentage or an amount is signed: below zero is a cut. A margin is of the price, as everywhere. */
export const priceRule = z.object({ by: z.enum(['percent', 'amount', 'margin']), value: z.int() });
export type PriceRule = z.infer<typeof priceRule>;

export const margin = schemas.percent.max(HUNDRED_PERCENT - 1, schemas.says('badMargin'));

export const prices = z.object({
  sale: schemas.price,
  wholesale: schemas.price.nullable(),
  pack: schemas.price.nullable(),
});
export type Prices = z.infer<typeof prices>;

export const pricesOf = ({ salePrice, wholesalePrice, pack }: Product): Prices => ({
  sale: salePrice,
  wholesale: wholesalePrice,
  pack: pack?.price ?? null,
});

export const withPrices = (product: Product, { sale, wholesale, pack }: Prices): Product => ({
  ...product,
  salePrice: sale,
  wholesalePrice: wholesale,
  pack: product.pack && { ...product.pack, price: pack },
});

export const samePrices = (a: Prices, b: Prices): boolean =>
  a.sale === b.sale && a.wholesale === b.wholesale && a.pack === b.pack;

/** Whether any of these prices, the wholesale and the pack's too, would lose money. */
export function isBelowCost(
  { costPrice, pack }: Product,
  { sale, wholesale, pack: packPrice }: Prices,
): boolean {
  if (pack && packPrice !== null && packPrice < worth(pack.size, costPrice)) return true;
  return Math.min(sale, wholesale ?? sale) < (costPrice ?? 0);
}

const STEPS: [from: Money, step: Money][] = [
  [10_000_00, 50_00],
  [500_00, 5_00],
  [100_00, 1_00],
  [25_00, 50],
  [10_00, 25],
  [1_00, 5],
];

/** As coarse as a shelf label of that price would be, but never so coarse that it swallows the change. */
const suitedStep = (price: Money, exact: Money): Money =>
  STEPS.find(([from, step]) => exact >= from && step <= Math.abs(exact - price))?.[1] ?? 1;

/** The price stays if rounding would move it the other way, or make the product free. */
function rounded(price: Money, exact: Money, chosenStep: Money | null): Money {
  if (exact <= 0) return price;
  const step = chosenStep ?? suitedStep(price, exact);
  const result = share(exact, 1, step) * step;
  return result > 0 && Math.sign(result - price) === Math.sign(exact - price) ? result : price;
}

function exactPrice({ salePrice, costPrice }: Product, { by, value }: PriceRule): Money {
  if (by === 'amount') return salePrice + value;
  if (by === 'percent') return share(salePrice, HUNDRED_PERCENT + value, HUNDRED_PERCENT);
  return costPrice ? share(costPrice, HUNDRED_PERCENT, HUNDRED_PERCENT - value) : salePrice;
}

export interface Repricing extends PriceRule {
  /** Null suits each price, and leaves a typed amount exact. */
  step: Money | null;
  /** Whether wholesale and pack prices move in proportion. */
  othersToo: boolean;
}

/** A product priced 0 asks for its price at the till, and goes on doing so. */
export function repriced(product: Product, { step, othersToo, ...rule }: Repricing): Prices {
  const old = pricesOf(product);
  const exact = exactPrice(product, rule);
  const sale = rounded(old.sale, exact, step ?? (rule.by === 'amount' ? 1 : null));
  if (old.sale === 0 || sale === old.sale) return old;
  const along = (price: Money | null) =>
    price !== null && othersToo ? rounded(price, share(price, exact, old.sale), step) : price;
  return { sale, wholesale: along(old.wholesale), pack: along(old.pack) };
}

/** A price that was set again since the change stays. */
export function takenBack(now: Prices, { before, after }: { before: Prices; after: Prices }): Prices {
  const back = <Name extends keyof Prices>(name: Name) => (now[name] === after[name] ? before : now)[name];
  return { sale: back('sale'), wholesale: back('wholesale'), pack: back('pack') };
}
