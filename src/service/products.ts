import { fitsUnit } from '../rules/money';
import { lineFor } from '../rules/records';
import { checked, ensure } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import type { ProductDraft } from '../types/drafts';
import type { Money, Product, ShopRecord } from '../types/records';
import type { Tables } from '../types/storage';
import { activeProduct, newRecord, one, productsById, type Context } from './context';
import { post } from './posting';

const hasAny = async (tables: Tables, id: string, kinds: ShopRecord['kind'][]) =>
  (await tables.productHistory(id, { kinds, limit: 1 })).length > 0;

export const isUnitLocked = (tables: Tables, id: string) => hasAny(tables, id, ['sale', 'purchase']);
const hasHistory = (tables: Tables, id: string) => hasAny(tables, id, ['sale', 'purchase', 'adjust']);

export async function productFacts({ tables }: Context, id: string) {
  const [product] = await tables.getProducts([id]);
  if (!product) return null;
  return { product, unitLocked: await isUnitLocked(tables, id), deletable: !(await hasHistory(tables, id)) };
}

async function ensureCodeFree(tables: Tables, { id, code }: Pick<Product, 'id' | 'code'>) {
  if (code === null) return;
  const holder = (await tables.productsByCode(code)).find((other) => other.code === code && other.id !== id);
  ensure(!holder, 'codeTaken', holder?.name);
}

/** Creates or updates many products at once. The caller has made sure that their codes are free. */
export async function storeProducts(context: Context, drafts: ProductDraft[]): Promise<void> {
  const { tables, stamp } = context;
  const products = await productsById(
    tables,
    drafts.map((draft) => draft.id),
  );
  const records: ShopRecord[] = [];
  for (const draft of drafts) {
    const { costPrice, startingQuantity = 0, ...details } = checked(schemas.productDraft, draft, draft.name);
    const old = products.get(details.id);
    const base = old ?? {
      quantity: 0,
      costPrice: costPrice ?? null,
      archived: false,
      createdAt: stamp.createdAt,
    };
    const product: Product = { ...base, ...details, updatedAt: stamp.createdAt };
    if (old && old.unit !== product.unit) {
      ensure(!(await isUnitLocked(tables, old.id)), 'unitLocked', old.name);
      ensure(fitsUnit(old.quantity, product.unit), 'unitNeedsWhole', old.name);
    }
    if (old && costPrice !== undefined) {
      records.push(newRecord(context, 'cost', { lines: [lineFor(product, 0, { unitCost: costPrice })] }));
    }
    if (!old && product.tracked && startingQuantity !== 0) {
      ensure(fitsUnit(startingQuantity, product.unit), 'badCount', product.name);
      const line = lineFor(product, 0, { qty: startingQuantity, unitCost: product.costPrice });
      records.push(newRecord(context, 'start', { lines: [line] }));
    }
    products.set(product.id, product);
  }
  await tables.putProducts([...products.values()]);
  await post(tables, records, { products });
}

export async function saveProduct(context: Context, draft: ProductDraft): Promise<Product> {
  await ensureCodeFree(context.tables, checked(schemas.productDraft, draft));
  await storeProducts(context, [draft]);
  return one(context.tables.getProducts([draft.id]));
}

export async function setProductArchived({ tables, stamp }: Context, id: string, archived: boolean) {
  const product = await one(tables.getProducts([id]));
  if (!archived) await ensureCodeFree(tables, product);
  await tables.putProducts([{ ...product, archived, updatedAt: stamp.createdAt }]);
}

export async function deleteProduct({ tables }: Context, id: string) {
  ensure(!(await hasHistory(tables, id)), 'hasHistory');
  const records = await tables.productHistory(id, { limit: Number.MAX_SAFE_INTEGER });
  await tables.deleteRecords(records.map((record) => record.id));
  await tables.deleteProduct(id);
}

export async function changePrices({ tables, stamp }: Context, prices: { id: string; salePrice: Money }[]) {
  const products = await productsById(
    tables,
    prices.map(({ id }) => id),
  );
  await tables.putProducts(
    prices.map(({ id, salePrice }) => {
      const product = activeProduct(products, id);
      return {
        ...product,
        salePrice: checked(schemas.price, salePrice, product.name),
        updatedAt: stamp.createdAt,
      };
    }),
  );
}
