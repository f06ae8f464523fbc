import type { PurchaseLineDraft } from '../types/drafts';
import type { Money } from '../types/records';
import { ONE, share, worth } from './money';

/** A typed line total is what is owed, to the kuruş; the unit cost follows from it. */
export function purchaseAmounts(line: Pick<PurchaseLineDraft, 'qty' | 'cost' | 'costIs'>): {
  unitCost: Money;
  total: Money;
} {
  return line.costIs === 'unit'
    ? { unitCost: line.cost, total: worth(line.qty, line.cost) }
    : { unitCost: share(line.cost, ONE, line.qty), total: line.cost };
}
