import type { PurchaseLineDraft } from '../types/drafts';
import type { Money } from '../types/records';
import { ONE, priceOfLine, share } from './money';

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
