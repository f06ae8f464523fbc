import { sumOf } from '../rules/collections';
import * as drafts from '../rules/draftSchemas';
import { dueTerms } from '../rules/dues';
import { lineFor, openLine } from '../rules/records';
import { checked, ensure } from '../rules/refusal';
import { ensureWhole, pricedSale, returnLines } from '../rules/sale';
import type { ReturnDraft, SaleDraft } from '../types/drafts';
import type { ShopRecord } from '../types/records';
import { newRecord, one, productsById, type Context } from './context';
import { enter } from './entering';

async function returnOf(context: Context, { id, saleId, method, lines: wanted }: ReturnDraft) {
  const { tables } = context;
  const sale = await one(tables.getRecords([saleId]));
  ensure(sale.kind === 'sale', 'notFound');
  ensure(sale.voidedAt === null, 'alreadyVoided');
  ensure(method !== 'credit' || sale.partyId !== null, 'returnNeedsCustomer');
  const lines = returnLines(sale, await tables.childRecords(saleId), wanted);
  const total = sumOf(lines, (line) => line.net);
  return newRecord(context, 'return', { id, method, lines, total, parentId: saleId, partyId: sale.partyId });
}

export async function saveReturn(context: Context, input: ReturnDraft): Promise<ShopRecord> {
  const draft = checked(drafts.returnDraft, input);
  return enter(context, draft, async () => ({ record: await returnOf(context, draft) }));
}

/** An exchange's return goes by the sale's method, on the sale's day and, on credit, to the sale's account. */
async function exchangedIn(context: Context, { exchange, method, partyId, day }: SaleDraft) {
  if (!exchange) return undefined;
  const returned = await returnOf(context, { ...exchange, method });
  ensure(returned.total === exchange.refund, 'returnTooMuch');
  ensure(returned.day === (day ?? returned.day), 'exchangeIsToday');
  ensure(method !== 'credit' || returned.partyId === partyId, 'exchangeCustomer');
  return returned;
}

export async function saveSale(context: Context, input: SaleDraft): Promise<ShopRecord> {
  const draft = checked(drafts.saleDraft, input);
  const { method, partyId, tendered, paidNow } = draft;
  return enter(context, draft, async (from) => {
    const { total, discount, ...priced } = pricedSale(draft);
    const customer = partyId === null ? null : await from.party(partyId, 'customer');
    const products = await productsById(
      context.tables,
      draft.lines.map((line) => line.productId),
    );
    const lines = priced.lines.map((line, position) => {
      const { productId, name, qty, packSize, unitPrice } = line;
      const amounts = { qty, total: line.total, net: line.net };
      if (productId === null) return openLine(position, { name, ...amounts });
      const { product } = from.product(products, productId, name);
      ensureWhole({ ...product, qty, packSize });
      const listPrice = line.listPrice !== null && unitPrice < line.listPrice ? line.listPrice : null;
      return lineFor(product, position, { ...amounts, packSize, unitPrice, listPrice });
    });
    const first = await exchangedIn(context, draft);
    const record = newRecord(context, 'sale', {
      ...from.fields,
      ...(customer && method === 'credit' ? dueTerms(draft, from.fields.day, customer) : {}),
      parentId: first?.id ?? from.old?.parentId ?? null,
      cardPart: draft.cardPart ?? 0,
      method,
      partyId,
      tendered,
      lines,
      total,
      discount,
    });
    return { record, first, paidNow, products };
  });
}
