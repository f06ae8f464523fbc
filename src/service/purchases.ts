// Goods from a supplier, and goods sent back to one.
import { sumOf } from '../rules/collections';
import * as drafts from '../rules/draftSchemas';
import { dueTerms } from '../rules/dues';
import { ONE } from '../rules/money';
import { purchaseAmounts } from '../rules/purchase';
import { lineFor, openLine } from '../rules/records';
import { checked, ensure } from '../rules/refusal';
import { ensurePaidNowFits, ensureWhole } from '../rules/sale';
import * as schemas from '../rules/schemas';
import type { PurchaseDraft, PurchaseLineDraft, SendBackDraft } from '../types/drafts';
import type { ShopRecord } from '../types/records';
import { newRecord, productsOn, type Context } from './context';
import { enter, type Materials } from './entering';
import { changePrices } from './products';

interface GoodsDraft extends SendBackDraft {
  lines: (SendBackDraft['lines'][number] & Partial<PurchaseLineDraft>)[];
}

async function supplierTrade(
  { tables }: Context,
  { method, partyId, ...draft }: GoodsDraft,
  from: Materials,
) {
  ensure(method !== 'credit' || partyId !== null, 'needsSupplier');
  const supplier = partyId === null ? null : await from.party(partyId, 'supplier');
  const products = await productsOn(tables, draft.lines);
  const lines = draft.lines.map((line, position) => {
    const { productId, qty, packSize, newSalePrice = null } = line;
    if (productId === null) {
      const total = checked(schemas.amount, line.cost);
      return openLine(position, { name: line.name ?? '', qty: ONE, total, net: total });
    }
    const { product, earlier } = from.product(products, productId, line.name);
    ensure(product.tracked, 'productUntracked', product.name);
    ensureWhole({ ...product, qty, packSize });
    const amounts = purchaseAmounts(line);
    checked(schemas.price, amounts.unitCost, product.name);
    const { listPrice = null, priceBefore = null, baseline = false } = earlier ?? {};
    const priced =
      newSalePrice === null || newSalePrice === product.salePrice
        ? { listPrice, priceBefore }
        : { listPrice: newSalePrice, priceBefore: priceBefore ?? product.salePrice };
    return lineFor(product, position, { ...amounts, ...priced, qty, packSize, baseline, net: amounts.total });
  });
  const total = checked(
    schemas.total,
    sumOf(lines, (line) => line.total),
  );
  return { supplier, products, fields: { ...from.fields, method, partyId, lines, total } };
}

export async function savePurchase(context: Context, input: PurchaseDraft): Promise<ShopRecord> {
  const draft = checked(drafts.purchaseDraft, input);
  const { method, paidNow } = draft;
  return enter(context, draft, async (from) => {
    const { supplier, products, fields } = await supplierTrade(context, draft, from);
    ensurePaidNowFits(paidNow, method, fields.total);
    const terms = supplier && method === 'credit' ? dueTerms(draft, fields.day, supplier) : {};
    await changePrices(
      context,
      draft.lines.flatMap(({ productId: id, newSalePrice: salePrice }) =>
        id === null || salePrice === null ? [] : { id, salePrice },
      ),
    );
    const fillsCosts = from.old?.fillsCosts ?? true;
    return { record: newRecord(context, 'purchase', { ...fields, ...terms, fillsCosts }), paidNow, products };
  });
}

export async function saveSendBack(context: Context, input: SendBackDraft): Promise<ShopRecord> {
  const draft = checked(drafts.sendBackDraft, input);
  return enter(context, draft, async (from) => {
    const { products, fields } = await supplierTrade(context, draft, from);
    return { record: newRecord(context, 'sendBack', fields), products };
  });
}
