import { sumOf } from '../rules/collections';
import * as drafts from '../rules/draftSchemas';
import { dueTerms } from '../rules/dues';
import { LAST, isKind, lineFor, openLine } from '../rules/records';
import { checked, ensure } from '../rules/refusal';
import { ensureWhole, pricedSale, returnLines } from '../rules/sale';
import type { ReturnDraft, SaleDraft } from '../types/drafts';
import type { Day, Method, ShopRecord } from '../types/records';
import { newRecord, one, productsOn, type Context } from './context';
import { enter, type Materials } from './entering';
import { post } from './posting';
import { ensureNewestReturn, voiding } from './voids';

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

/** The return of an exchange that is being corrected. If its method or its day is to change, it is replaced too. */
async function keptReturn(context: Context, id: string, method: Method, day: Day) {
  const { tables, stamp } = context;
  const old = await one(tables.getRecords([id]));
  ensure(isKind(old, 'return'), 'notFound');
  if (old.method === method && old.day === day) return old;
  await ensureNewestReturn(tables, old);
  const { voids, amended } = voiding(context, [old], { replaced: true });
  await post(tables, voids, { amended });
  return { ...old, id: context.newId(), method, ...(old.day !== day && { ...stamp, turn: LAST }) };
}

/** An exchange's return goes by the sale's method, on the sale's day and, on credit, to the sale's account. */
async function exchangeReturn(context: Context, draft: SaleDraft, { old, fields: { day } }: Materials) {
  const { exchange, method, partyId } = draft;
  const returned = old?.parentId
    ? await keptReturn(context, old.parentId, method, day)
    : exchange && (await returnOf(context, { ...exchange, method }));
  if (!returned) return undefined;
  ensure(!exchange || returned.total === exchange.refund, 'returnTooMuch');
  ensure(returned.day === day, 'exchangeIsToday');
  ensure(method !== 'credit' || returned.partyId === partyId, 'exchangeCustomer');
  return returned;
}

export async function saveSale(context: Context, input: SaleDraft): Promise<ShopRecord> {
  const draft = checked(drafts.saleDraft, input);
  const { method, partyId, tendered, paidNow } = draft;
  return enter(context, draft, async (from) => {
    const { total, discount, ...priced } = pricedSale(draft);
    const customer = partyId === null ? null : await from.party(partyId, 'customer');
    const products = await productsOn(context.tables, draft.lines);
    const lines = priced.lines.map((line, position) => {
      const { productId, name, qty, packSize, unitPrice } = line;
      const amounts = { qty, total: line.total, net: line.net };
      if (productId === null) return openLine(position, { name, ...amounts });
      const { product } = from.product(products, productId, name);
      ensureWhole({ qty, packSize, name: product.name, unit: product.unit });
      const listPrice = line.listPrice !== null && unitPrice < line.listPrice ? line.listPrice : null;
      return lineFor(product, position, { packSize, unitPrice, listPrice, ...amounts });
    });
    const returned = await exchangeReturn(context, draft, from);
    const first = returned?.id === from.old?.parentId ? undefined : returned;
    const record = newRecord(context, 'sale', {
      ...from.fields,
      ...(customer && method === 'credit' ? dueTerms(draft, from.fields.day, customer) : {}),
      parentId: returned?.id ?? null,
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
