// Keeps the costs of lines already entered true, when a product's history changes or its cost becomes known.
import { inChunks, sumOf } from '../rules/collections';
import { costMetBy, dropsOut, inHistoryOrder, recosted } from '../rules/costHistory';
import { kindOf, kindsWhere } from '../rules/kinds';
import { linesByProduct, productIdsOf } from '../rules/records';
import { ensureValueFits, stockDelta, type Holding } from '../rules/stock';
import { tallyOf } from '../rules/tally';
import type { Product } from '../types/products';
import type { ShopRecord } from '../types/records';
import type { CostStep, Tables } from '../types/storage';
import { one, productsById, type Context } from './context';

export interface Amendment {
  before: ShopRecord;
  after: ShopRecord;
}

/** Which steps belong to a history. */
type Belongs = (step: CostStep) => boolean;

const BATCH = 500;
const VALUED_KINDS = kindsWhere(({ goods }) => goods !== 'reversed' && goods?.costing === 'takes');
const stays: Belongs = (step) => !dropsOut(step);

/**
 * Goes through a product's history again from a place on, as it `is` to be. What it `was` gives the cost to start
 * with. `known` has the quantity at the end of the new history, and the cost at the end of the old.
 */
async function replay(
  tables: Tables,
  id: string,
  from: number,
  known: Holding,
  history: Record<'was' | 'is', Belongs>,
) {
  const steps = inHistoryOrder(await tables.costSteps(id, from));
  const first = steps.find(history.was);
  const costPrice = first ? costMetBy(first) : known.costPrice;
  if (costPrice === undefined) return replay(tables, id, first?.parentPlace ?? 0, known, history);
  const kept = steps.filter(history.is);
  const quantity = known.quantity - sumOf(kept, (step) => stockDelta(step, step.lines));
  const uncosted = steps.some((step) => step.fillsCosts) ? await tables.uncostedSteps(id, from) : [];
  return recosted({ quantity, costPrice }, uncosted, kept);
}

/** Saves the steps' new costs, and moves the totals by the difference. */
async function rewrite(tables: Tables, { id, name }: Product, changed: CostStep[]) {
  for (const steps of inChunks(changed, BATCH)) {
    const linesOf = new Map(steps.map((step) => [step.seq, step.lines]));
    const before = await tables.productHistory(id, { onlySeqs: [...linesOf.keys()], limit: BATCH });
    const after = before.map((record) => ({
      ...record,
      lines: record.lines.map((line, index) => ({ ...line, ...linesOf.get(record.seq)?.[index] })),
    }));
    for (const step of steps) ensureValueFits(step, step.lines, name);
    await tables.putLineCosts(steps);
    await tables.addTally(tallyOf(after, before));
  }
}

interface Posted {
  records: ShopRecord[];
  amended: Amendment[];
  /** The records' products, as the records met them and as they left them. */
  met: Map<string, Product>;
  stock: Map<string, Product>;
}

/** For each product whose history must be gone through again, the place to start from. */
async function placesToRevise(tables: Tables, records: ShopRecord[], leaving: ShopRecord[]) {
  const places = new Map<string, number>();
  const revise = (id: string, { place }: ShopRecord) =>
    places.set(id, Math.min(place, places.get(id) ?? place));

  for (const record of [...leaving, ...records.filter(({ place, seq }) => place < seq)]) {
    for (const id of productIdsOf(record)) revise(id, record);
  }
  const fillers = records.filter((record) => record.fillsCosts);
  if (fillers.length === 0) return places;
  const uncosted = new Set(await tables.uncostedProducts(VALUED_KINDS, fillers.flatMap(productIdsOf)));
  for (const record of fillers)
    for (const id of productIdsOf(record)) if (uncosted.has(id)) revise(id, record);
  return places;
}

/** Follows a posting that is already in the tables. Gives the products that it revised, with their new costs. */
export async function reviseCosts(
  tables: Tables,
  { records, amended, met, stock }: Posted,
): Promise<Product[]> {
  const leaving = amended.flatMap(({ before, after }) =>
    dropsOut(after) && !dropsOut(before) ? before : [],
  );
  const [left, firstNew] = [new Set(leaving.map(({ seq }) => seq)), records[0]?.seq ?? Infinity];
  const was: Belongs = (step) => left.has(step.seq) || (stays(step) && step.seq < firstNew);
  const revised: Product[] = [];
  for (const [id, from] of await placesToRevise(tables, records, leaving)) {
    const product = stock.get(id);
    if (!product) continue;
    const known = { quantity: product.quantity, costPrice: met.get(id)?.costPrice ?? null };
    const { costPrice, changed } = await replay(tables, id, from, known, { was, is: stays });
    await rewrite(tables, product, changed);
    revised.push({ ...product, costPrice });
  }
  return revised;
}

/** How many standing sales would get a new cost if this purchase were voided. */
export async function salesRecostedBy({ tables }: Context, purchaseId: string): Promise<number> {
  const purchase = await one(tables.getRecords([purchaseId]));
  const goods = linesByProduct(purchase.lines);
  const is: Belongs = (step) => stays(step) && step.seq !== purchase.seq;
  const sales = new Set<number>();
  for (const { id, quantity, costPrice } of (await productsById(tables, [...goods.keys()])).values()) {
    const known = {
      costPrice,
      quantity: quantity - stockDelta(purchase, dropsOut(purchase) ? [] : (goods.get(id) ?? [])),
    };
    const { changed } = await replay(tables, id, purchase.place, known, { was: stays, is });
    for (const step of changed) if (kindOf(step).sold > 0 && step.voidedAt === null) sales.add(step.seq);
  }
  return sales.size;
}
