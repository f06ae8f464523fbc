import { sumOf } from '../rules/collections';
import { LIMITS } from '../rules/limits';
import { fitsUnit, worth } from '../rules/money';
import { BLANK_LINE, lineFor } from '../rules/records';
import { checked, ensure } from '../rules/refusal';
import { pricedSale, returnLines } from '../rules/sale';
import * as schemas from '../rules/schemas';
import type { Cart, Carts, ReturnDraft, SaleDraft } from '../types/drafts';
import type { ShopRecord } from '../types/records';
import { activeParty, activeProduct, newRecord, one, productsById, type Context } from './context';
import { partPaid } from './payments';
import { post } from './posting';
import { readState, writeState } from './settings';

export async function saveSale(context: Context, input: SaleDraft): Promise<ShopRecord> {
  const { tables } = context;
  if (await tables.hasRecord(input.id)) return one(tables.getRecords([input.id]));
  const draft = checked(schemas.saleDraft, input);
  const { id, method, partyId, tendered } = draft;
  const priced = pricedSale(draft);
  const customer = partyId === null ? null : await activeParty(tables, partyId, 'customer');
  const products = await productsById(
    tables,
    draft.lines.map((line) => line.productId),
  );
  const lines = priced.lines.map(({ productId, name, qty, unitPrice, total, net }, position) => {
    if (productId === null) return { ...BLANK_LINE, position, name, qty, total, net, tracked: false };
    const product = activeProduct(products, productId, name);
    ensure(fitsUnit(qty, product.unit), 'badCount', product.name);
    ensure(worth(qty, product.costPrice) <= LIMITS.total, 'totalTooBig', product.name);
    return lineFor(product, position, { qty, unitPrice, total, net });
  });
  const sale = newRecord(context, 'sale', {
    id,
    method,
    partyId,
    tendered,
    lines,
    total: priced.total,
    discount: priced.discount,
    cardPart: draft.cardPart ?? 0,
    balanceBefore: customer && method === 'credit' ? customer.balance : null,
  });
  return one(post(tables, [sale, ...partPaid(context, sale, draft.paidNow)], { products }));
}

export async function saveReturn(context: Context, input: ReturnDraft): Promise<ShopRecord> {
  const { tables } = context;
  if (await tables.hasRecord(input.id)) return one(tables.getRecords([input.id]));
  const { id, saleId, method, lines: wanted } = checked(schemas.returnDraft, input);
  const sale = await one(tables.getRecords([saleId]));
  ensure(sale.kind === 'sale', 'notFound');
  ensure(sale.voidedAt === null, 'alreadyVoided');
  ensure(method !== 'credit' || sale.partyId !== null, 'returnNeedsCustomer');
  const lines = returnLines(sale, await tables.childRecords(saleId), wanted);
  const total = sumOf(lines, (line) => line.net);
  const fields = { id, method, lines, total, parentId: saleId, partyId: sale.partyId };
  return one(post(tables, [newRecord(context, 'return', fields)]));
}

export const saveCarts = ({ tables }: Context, carts: Carts) => writeState(tables, 'carts', carts);

/** A cart whose sale was saved is left out, even if the app died before the cart was cleared. */
export async function loadCarts({ tables }: Context): Promise<{ open: Cart | null; parked: Cart[] }> {
  const carts = await readState<Carts>(tables, 'carts');
  if (!carts) return { open: null, parked: [] };
  const sold = await tables.getRecords([carts.open, ...carts.parked].map((cart) => cart.id));
  const unsold = (cart: Cart) => !sold.some((sale) => sale.id === cart.id);
  return { open: unsold(carts.open) ? carts.open : null, parked: carts.parked.filter(unsold) };
}
