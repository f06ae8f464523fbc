import type { PurchaseLineDraft } from '../types/drafts';
import type { Product } from '../types/products';
import type { LastBought, Money, Quantity } from '../types/records';
import { ONE, priceOfLine, share, worth } from './money';

/** A typed line total is what is owed, to the kuruş; the price of one unit or pack, and the cost, follow from it. */
export function purchaseAmounts({
  qty,
  packSize,
  cost,
  costIs,
}: Pick<PurchaseLineDraft, 'qty' | 'packSize' | 'cost' | 'costIs'>): Record<
  'unitPrice' | 'unitCost' | 'total',
  Money
> {
  const unitPrice = costIs === 'unit' ? cost : share(cost, packSize ?? ONE, qty);
  const total = costIs === 'unit' ? priceOfLine({ qty, packSize, unitPrice }) : cost;
  return { unitPrice, total, unitCost: packSize === null ? unitPrice : share(total, ONE, qty) };
}

export interface Supply {
  product: Product;
  last: LastBought | null;
}

/** What one unit or pack is likely to cost: what it did last time, and only failing that the product's own cost. */
export function usualCost({ product, last }: Supply, packSize: Quantity | null): Money | null {
  if (last?.packSize === packSize) return last.unitPrice;
  const unitCost = last?.unitCost ?? product.costPrice;
  return unitCost === null ? null : worth(packSize ?? ONE, unitCost);
}
