// A void marks its record and adds a `void` record, which moves the goods back.
import { distinct } from '../rules/collections';
import { isVoidable } from '../rules/kinds';
import { isKind, lineAfter, standing } from '../rules/records';
import { ensure } from '../rules/refusal';
import { makesReal } from '../rules/stock';
import type { Product } from '../types/products';
import type { RecordOf, ShopRecord } from '../types/records';
import type { Tables } from '../types/storage';
import { newRecord, one, productsById, productsOn, type Context } from './context';
import { post } from './posting';
import { changePrices } from './products';
import { EVERY_ROW } from './walk';

/** The standing records that were saved with this one, and go with it. Returns were not, and must go first. */
export async function companionsOf(tables: Tables, record: ShopRecord): Promise<ShopRecord[]> {
  const children = await tables.childRecords(record.id);
  ensure(standing(children, 'return').length === 0, 'returnsFirst');
  const companions: ShopRecord[] = [];
  for (const child of children.filter((item) => isVoidable(item) && item.voidedAt === null)) {
    companions.push(child, ...(await companionsOf(tables, child)));
  }
  return companions;
}

export async function ensureNewestReturn(tables: Tables, { id, parentId }: RecordOf<'return'>) {
  ensure(standing(await tables.childRecords(parentId), 'return').at(-1)?.id === id, 'newerReturnFirst');
}

/** The voids of these records, last first, and the records as they are to be marked. */
export function voiding(context: Context, records: ShopRecord[], { replaced = false } = {}) {
  const voids = records.map((record) => {
    ensure(isVoidable(record), 'invalid');
    ensure(record.voidedAt === null, 'alreadyVoided');
    const lines = record.lines.map((line) => lineAfter(line, line.position));
    return newRecord(context, 'void', { parentId: record.id, reason: record.kind, lines, replaced });
  });
  const voidedAt = context.stamp.createdAt;
  const amended = records.map((before) => ({ before, after: { ...before, voidedAt, replaced } }));
  return { voids: voids.reverse(), amended };
}

/** A quantity that was real only because of this record's lines is blank again. */
export async function blankAgain(tables: Tables, record: ShopRecord): Promise<void> {
  const ids = distinct(record.lines.map((line) => (line.baseline ? line.productId : null)));
  const blank: Product[] = [];
  for (const product of (await productsById(tables, record.parentId === null ? ids : [])).values()) {
    const query = { kinds: ['adjust', 'purchase'], after: record.place, ...EVERY_ROW } as const;
    const later = await tables.productHistory(product.id, query);
    const stillReal = later.some((other) => other.voidedAt === null && makesReal(other, product.quantity));
    if (!stillReal) blank.push({ ...product, counted: false });
  }
  await tables.putStock(blank);
}

/** The sale prices that a purchase set and that still apply, each with the price that it replaced. */
export async function pricesSetBy({ tables }: Context, id: string) {
  const { lines } = await one(tables.getRecords([id]));
  const repriced = lines.filter((line) => line.priceBefore !== null);
  const products = await productsOn(tables, repriced);
  return repriced.flatMap(({ productId, listPrice, priceBefore }) => {
    const product = products.get(productId ?? '');
    const applies = product && !product.archived && product.salePrice === listPrice;
    return applies && priceBefore !== null ? { product, priceBefore } : [];
  });
}

/** The two halves of an exchange are voided together. */
export async function voidRecord(
  context: Context,
  id: string,
  { restorePrices = false } = {},
): Promise<void> {
  const { tables } = context;
  const chosen = await one(tables.getRecords([id]));
  ensure(chosen.voidedAt === null, 'alreadyVoided');
  const exchanged = isKind(chosen, 'sale') ? chosen.parentId : null;
  const record = exchanged === null ? chosen : await one(tables.getRecords([exchanged]));
  if (isKind(record, 'return')) await ensureNewestReturn(tables, record);

  const { voids, amended } = voiding(context, [record, ...(await companionsOf(tables, record))]);
  await post(tables, voids, { amended });
  await blankAgain(tables, record);
  if (!restorePrices) return;
  const prices = await pricesSetBy(context, id);
  await changePrices(
    context,
    prices.map(({ product, priceBefore }) => ({ id: product.id, salePrice: priceBefore })),
  );
}
