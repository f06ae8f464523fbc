// A change of many prices, which can be taken back. The latest few are kept beside the books.
import { z } from 'zod';
import { idsOf } from '../rules/collections';
import { checked, ensure } from '../rules/refusal';
import { priceRule, prices, pricesOf, samePrices, takenBack, withPrices } from '../rules/repricing';
import type { PriceRule, Prices } from '../rules/repricing';
import * as schemas from '../rules/schemas';
import type { Product } from '../types/products';
import type { Tables } from '../types/storage';
import { activeProduct, productsById, type Context } from './context';
import { readState, writeState } from './state';

const CHANGES_KEPT = 10;
const CHANGES_KEY = 'priceChanges';
const rowsKey = (id: string) => `priceChange:${id}`;

const storedChanges = z.array(
  z.object({ id: schemas.id, day: schemas.day, rule: priceRule, count: z.int() }),
);
const storedRows = z.array(z.object({ id: schemas.id, before: prices, after: prices }));

/** Latest first. */
const keptChanges = async (tables: Tables) => (await readState(tables, CHANGES_KEY, storedChanges)) ?? [];

export const lastPriceChange = async ({ tables }: Context) => (await keptChanges(tables))[0] ?? null;

/** Saves the prices that differ, and gives those with what they were. */
async function putPrices({ tables, stamp }: Context, wanted: { product: Product; after: Prices }[]) {
  const changed = wanted.filter(({ product, after }) => !samePrices(pricesOf(product), after));
  await tables.putProducts(
    changed.map(({ product, after }) => ({ ...withPrices(product, after), updatedAt: stamp.createdAt })),
  );
  return changed.map(({ product, after }) => ({ id: product.id, before: pricesOf(product), after }));
}

interface PriceChangeDraft {
  id: string;
  /** Only names the change. What is saved is the prices that the owner was shown. */
  rule: PriceRule;
  products: { id: string; prices: Prices }[];
}

export async function savePriceChange(context: Context, draft: PriceChangeDraft): Promise<void> {
  const { tables, stamp } = context;
  const id = checked(schemas.id, draft.id);
  const earlier = await keptChanges(tables);
  if (earlier.some((change) => change.id === id)) return;
  const products = await productsById(tables, idsOf(draft.products));
  const wanted = draft.products.map((row) => {
    const product = activeProduct(products, row.id);
    return { product, after: checked(prices, row.prices, product.name) };
  });
  const rows = await putPrices(context, wanted);
  if (rows.length === 0) return;
  const changes = [
    { id, day: stamp.day, rule: checked(priceRule, draft.rule), count: rows.length },
    ...earlier,
  ];
  await writeState(tables, rowsKey(id), rows);
  await writeState(tables, CHANGES_KEY, changes.slice(0, CHANGES_KEPT));
  for (const dropped of changes.slice(CHANGES_KEPT)) await writeState(tables, rowsKey(dropped.id), null);
}

/** Takes back the latest change, which `id` names, and says how many products got a price back. */
export async function takeBackPriceChange(context: Context, id: string): Promise<number> {
  const { tables } = context;
  const [latest, ...earlier] = await keptChanges(tables);
  ensure(latest?.id === id, 'notFound');
  const rows = (await readState(tables, rowsKey(id), storedRows)) ?? [];
  const products = await productsById(tables, idsOf(rows));
  const wanted = rows.flatMap((row) => {
    const product = products.get(row.id);
    return product ? { product, after: takenBack(pricesOf(product), row) } : [];
  });
  await writeState(tables, rowsKey(id), null);
  await writeState(tables, CHANGES_KEY, earlier);
  return (await putPrices(context, wanted)).length;
}
