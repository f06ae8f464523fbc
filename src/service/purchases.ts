import { sumOf } from '../rules/collections';
import { fitsUnit } from '../rules/money';
import { purchaseAmounts } from '../rules/purchase';
import { lineFor } from '../rules/records';
import { checked, ensure } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import type { PurchaseDraft } from '../types/drafts';
import type { ShopRecord } from '../types/records';
import { activeParty, activeProduct, newRecord, one, productsById, type Context } from './context';
import { partPaid } from './payments';
import { post } from './posting';
import { changePrices } from './products';

export async function savePurchase(context: Context, input: PurchaseDraft): Promise<ShopRecord> {
  const { tables } = context;
  if (await tables.hasRecord(input.id)) return one(tables.getRecords([input.id]));
  const { id, method, partyId, paidNow, lines: drafts } = checked(schemas.purchaseDraft, input);
  ensure(method !== 'credit' || partyId !== null, 'needsSupplier');
  if (partyId !== null) await activeParty(tables, partyId, 'supplier');
  const products = await productsById(
    tables,
    drafts.map((line) => line.productId),
  );
  const lines = drafts.map((draft, position) => {
    const product = activeProduct(products, draft.productId);
    ensure(product.tracked, 'productUntracked', product.name);
    ensure(fitsUnit(draft.qty, product.unit), 'badCount', product.name);
    const { unitCost, total } = purchaseAmounts(draft);
    checked(schemas.price, unitCost, product.name);
    return lineFor(product, position, { qty: draft.qty, unitCost, unitPrice: unitCost, total, net: total });
  });
  const total = checked(
    schemas.total,
    sumOf(lines, (line) => line.total),
  );
  ensure(paidNow === null || method === 'credit', 'invalid');

  await changePrices(
    context,
    drafts.flatMap((line) =>
      line.newSalePrice === null ? [] : [{ id: line.productId, salePrice: line.newSalePrice }],
    ),
  );
  const purchase = newRecord(context, 'purchase', { id, method, partyId, total, lines });
  return one(post(tables, [purchase, ...partPaid(context, purchase, paidNow)], { products }));
}
