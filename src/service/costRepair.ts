// Voiding a purchase goes through each product's later history again, as if it had never been entered.
import { linesByProduct } from '../rules/records';
import { costedLine, stockAfter } from '../rules/stock';
import { tallyOf } from '../rules/tally';
import type { Line, Money, ShopRecord, Stock } from '../types/records';
import type { Tables } from '../types/storage';
import { one, type Context } from './context';

const BATCH = 500;

/** Gets each batch of records whose lines changed, as they were and as they should be. */
type OnChange = (before: ShopRecord[], after: ShopRecord[]) => Promise<void>;

const neverHappened = ({ kind, reason, voidedAt }: ShopRecord) =>
  kind === 'purchase' ? voidedAt !== null : kind === 'void' && reason === 'purchase';

const sameCosts = (a: Line, b: Line | undefined) =>
  a.unitCost === b?.unitCost && a.stockBefore === b.stockBefore && a.costBefore === b.costBefore;

async function replay(tables: Tables, productId: string, from: number, start: Stock, onChange: OnChange) {
  // Returns and voids take their cost from the line that they follow.
  const newCosts = new Map<string, Money | null>();
  let stock = start;
  for (let after: number | undefined = from; after !== undefined;) {
    const records: ShopRecord[] = await tables.productHistory(productId, { after, limit: BATCH });
    const before: ShopRecord[] = [];
    const repaired: ShopRecord[] = [];
    for (const record of records.filter((item) => !neverHappened(item))) {
      const lines = record.lines.map((line) => {
        const unitCost = newCosts.get(`${record.parentId} ${line.source}`);
        return unitCost === undefined ? costedLine(record, line, stock) : { ...line, unitCost };
      });
      stock = stockAfter(record, lines, stock);
      if (lines.every((line, index) => sameCosts(line, record.lines[index]))) continue;
      for (const line of lines) newCosts.set(`${record.id} ${line.position}`, line.unitCost);
      before.push(record);
      repaired.push({ ...record, lines });
    }
    await onChange(before, repaired);
    after = records[BATCH - 1]?.seq;
  }
  return stock;
}

/** Returns each product's stock as it would be without the purchase. */
async function replayWithout(tables: Tables, purchase: ShopRecord, onChange: OnChange) {
  const stocks = new Map<string, Stock>();
  for (const [productId, [line]] of linesByProduct(purchase.lines)) {
    if (!line) continue;
    const start = { quantity: line.stockBefore, costPrice: line.costBefore };
    stocks.set(productId, await replay(tables, productId, purchase.seq, start, onChange));
  }
  return stocks;
}

/** Rewrites later costs and the totals. The quantity is left for the void's own movement. */
export async function repairCosts(tables: Tables, purchase: ShopRecord): Promise<void> {
  const stocks = await replayWithout(tables, purchase, async (before, after) => {
    await tables.putLineCosts(after);
    await tables.addTally(tallyOf(after, before));
  });
  const products = await tables.getProducts([...stocks.keys()]);
  await tables.putStock(
    products.map((product) => ({ ...product, costPrice: stocks.get(product.id)?.costPrice ?? null })),
  );
}

/** How many standing sales would get a new cost if this purchase were voided. */
export async function salesRecostedBy({ tables }: Context, purchaseId: string): Promise<number> {
  const sales = new Set<string>();
  await replayWithout(tables, await one(tables.getRecords([purchaseId])), async (before) => {
    for (const record of before) if (record.kind === 'sale' && record.voidedAt === null) sales.add(record.id);
  });
  return sales.size;
}
