import { groupBy, inChunks } from '../rules/collections';
import { lastDays } from '../rules/days';
import { adjustmentDraft } from '../rules/draftSchemas';
import { LIMITS } from '../rules/limits';
import { fitsUnit } from '../rules/money';
import { lineFor, standing } from '../rules/records';
import { checked, ensure } from '../rules/refusal';
import { PACE_DAYS, WARNING_DAYS, outlookOf, urgencyOf } from '../rules/reorder';
import { stockDelta } from '../rules/stock';
import type { AdjustmentDraft } from '../types/drafts';
import type { Quantity } from '../types/records';
import { activeProduct, newRecord, partiesOn, productsById, withPartyNames, type Context } from './context';
import { PAGE_SIZE } from './paging';
import { post } from './posting';
import { forgetCounted } from './unfinished';
import { preferences } from './settings';

export async function adjustStock(context: Context, draft: AdjustmentDraft): Promise<void> {
  const { tables } = context;
  const { id, reason, lines } = checked(adjustmentDraft, draft);
  if (await tables.hasRecord(id)) return;
  const typed = new Map(lines.map((line) => [line.productId, line]));
  const products = await productsById(tables, [...typed.keys()]);
  // A count that finds no difference is kept too: it still says that the product was counted.
  const changes = [...typed.values()].map(({ productId, quantity, seen, lost }) => {
    const product = activeProduct(products, productId);
    const given = lost ?? quantity;
    ensure(given !== undefined, 'required', product.name);
    const qty = lost === undefined ? given - (seen ?? product.quantity) : -lost;
    ensure(product.tracked, 'productUntracked', product.name);
    ensure(fitsUnit(given, product.unit), 'badCount', product.name);
    ensure(reason === 'count' || qty < 0, 'lossRaisesStock', product.name);
    return { product, qty };
  });
  const records = inChunks(changes, LIMITS.lines).map((chunk, index) =>
    newRecord(context, 'adjust', {
      id: index === 0 ? id : undefined,
      reason,
      lines: chunk.map(({ product, qty }, position) => lineFor(product, position, { qty })),
    }),
  );
  await post(tables, records, { products });
  if (reason === 'count') await forgetCounted(context, typed.keys());
}

/** Newest first. The quantity after each movement is walked back from today's. */
export async function listMovements(
  { tables }: Context,
  id: string,
  cursor?: { seq: number; quantity: Quantity },
) {
  let quantity = cursor?.quantity ?? (await tables.getProducts([id]))[0]?.quantity ?? 0;
  const records = await tables.productHistory(id, { before: cursor?.seq, limit: PAGE_SIZE });
  const items = (await withPartyNames(tables, records)).map((record) => {
    const movement = { record, delta: stockDelta(record, record.lines), after: quantity };
    quantity -= movement.delta;
    return movement;
  });
  const last = records[PAGE_SIZE - 1];
  return { items, next: last ? { seq: last.seq, quantity } : null };
}

/** Each supplier's latest cost, among the product's recent purchases. */
export async function productSuppliers({ tables }: Context, id: string) {
  const purchases = standing(
    await tables.productHistory(id, { kinds: ['purchase'], limit: 100 }),
    'purchase',
  );
  const bySupplier = groupBy(await withPartyNames(tables, purchases), (record) => record.partyId);
  return [...bySupplier.values()]
    .flatMap((records) => records.slice(0, 1))
    .map(({ id: recordId, partyId, partyName, day, lines }) => ({
      recordId,
      partyId,
      partyName,
      day,
      unitCost: lines[0]?.unitCost ?? 0,
    }));
}

/** What is low or about to run out, soonest first, grouped by last supplier. */
export async function reorderList(context: Context) {
  const { tables, stamp } = context;
  const { defaultLowStock } = await preferences(context);
  // A new product may have sold all of that in one day.
  const rows = await tables.scarceProducts(lastDays(stamp.day, PACE_DAYS), WARNING_DAYS, defaultLowStock);
  const items = rows
    .map(({ product, sold }) => ({ product, ...outlookOf(product, sold, stamp.day, defaultLowStock) }))
    .filter(({ due }) => due)
    .sort((a, b) => urgencyOf(a) - urgencyOf(b));
  const last = await tables.lastBought(items.map((item) => item.product.id));
  const suppliers = await partiesOn(tables, last);
  const supplierOf = new Map(last.map((row) => [row.productId, suppliers.get(row.partyId ?? '')]));
  return [...groupBy(items, (item) => supplierOf.get(item.product.id) ?? null)].map(([supplier, own]) => ({
    supplier,
    items: own,
  }));
}
