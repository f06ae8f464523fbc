import { idsOf } from '../rules/collections';
import { dayOf, startOfDay } from '../rules/days';
import { VOIDABLE_KINDS, kindsWhere } from '../rules/kinds';
import { fitsUnit } from '../rules/money';
import { lineFor } from '../rules/records';
import { Refusal, checked, ensure } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import { caseKey, codesOf } from '../rules/text';
import type { CostDraft, ProductDraft } from '../types/drafts';
import type { Product } from '../types/products';
import type { Money, RecordKind, ShopRecord, Unit } from '../types/records';
import type { Tables } from '../types/storage';
import { activeProduct, chosenDay, newRecord, one, productsById, type Context } from './context';
import type { Amendment } from './costs';
import { post } from './posting';
import { EVERY_ROW } from './walk';

const TRADE_KINDS = kindsWhere(({ total }) => total === 'lines');

const hasAny = async (tables: Tables, id: string, kinds: RecordKind[]) =>
  (await tables.productHistory(id, { kinds, limit: 1 })).length > 0;

const isUnitLocked = (tables: Tables, id: string) => hasAny(tables, id, TRADE_KINDS);
const hasHistory = (tables: Tables, id: string) => hasAny(tables, id, VOIDABLE_KINDS);

/** Why the product cannot change to this unit, if it cannot. Every movement so far must be whole in it. */
export async function unitProblem(tables: Tables, product: Product, unit: Unit) {
  if (unit === product.unit) return null;
  if (await isUnitLocked(tables, product.id)) return 'unitLocked';
  const lines = (await tables.productHistory(product.id, EVERY_ROW)).flatMap((record) => record.lines);
  return lines.every((line) => fitsUnit(line.qty, unit)) ? null : 'unitNeedsWhole';
}

/** What a form needs to know of a product, or of the family that it stands for. */
export async function factsOf(tables: Tables, product: Product, members = [product]) {
  const [typed] = await tables.productHistory(product.id, { kinds: ['cost'], limit: 1 });
  let [unitLocked, deletable] = [false, true];
  for (const { id } of members) {
    unitLocked ||= await isUnitLocked(tables, id);
    deletable &&= !(await hasHistory(tables, id));
  }
  return { product, unitLocked, deletable, costTypedOn: typed?.day ?? dayOf(product.createdAt) };
}

export async function productFacts({ tables }: Context, id: string) {
  const [product] = await tables.getProducts([id]);
  return product ? factsOf(tables, product) : null;
}

/** Another active product that goes by this one's name, or a member of another family that does. */
export async function productNamesake({ tables }: Context, own: Pick<Product, 'id' | 'name' | 'family'>) {
  const same = (name = '') => caseKey(name) === caseKey(own.name);
  const near = await tables.productsNamed(own.family?.name ?? own.name);
  const others = near.filter(({ id, family }) => id !== own.id && family?.id !== own.id);
  return others.find(({ name, family }) => same(name) || same(family?.name)) ?? null;
}

async function ensureCodesFree(tables: Tables, product: Product) {
  for (const code of product.archived ? [] : codesOf(product)) {
    const holder = (await tables.productsByCode(code)).find(
      (other) => other.id !== product.id && !other.archived && codesOf(other).includes(code),
    );
    ensure(!holder, 'codeTaken', holder?.name);
  }
}

/** A cost that was wrong since some day goes before all that was entered from then on, and replaces those typed since. */
async function typedCost(
  context: Context,
  product: Product,
  { costPrice, costSince }: Omit<CostDraft, 'id'>,
) {
  const { tables } = context;
  const fields = { fillsCosts: true, lines: [lineFor(product, 0, { unitCost: costPrice })] };
  if (costSince === undefined) return { record: newRecord(context, 'cost', fields), amended: [] };
  const day = chosenDay(context, costSince);
  const after = await tables.lastPlaceBefore(product.id, day, startOfDay(day));
  const typed = await tables.productHistory(product.id, { kinds: ['cost'], after, ...EVERY_ROW });
  return {
    record: newRecord(context, 'cost', { ...fields, day, place: after + 1 }),
    amended: typed
      .filter((record) => !record.replaced && record.day >= day)
      .map((before) => ({ before, after: { ...before, replaced: true } })),
  };
}

/** Creates or updates many products at once. The caller makes sure that their codes are free. */
export async function storeProducts(context: Context, drafts: ProductDraft[]): Promise<void> {
  const { tables, stamp } = context;
  const products = await productsById(tables, idsOf(drafts));
  const records: ShopRecord[] = [];
  const amended: Amendment[] = [];
  for (const draft of drafts) {
    const {
      costPrice,
      costSince,
      startingQuantity = null,
      ...details
    } = checked(schemas.productDraft, draft, draft.name);
    const old = products.get(details.id);
    const base = old ?? {
      quantity: 0,
      costPrice: costPrice ?? null,
      counted: details.tracked && startingQuantity !== null,
      archived: false,
      createdAt: stamp.createdAt,
    };
    const product: Product = { ...base, ...details, updatedAt: stamp.createdAt };
    const { name, unit, pack, codes } = product;
    const problem = old && (await unitProblem(tables, old, unit));
    if (problem) throw new Refusal(problem, old.name);
    ensure(!pack || fitsUnit(pack.size, unit), 'badCount', name);
    ensure(!pack?.code || !codes.includes(pack.code), 'packCodeTaken', name);
    if (old && costPrice !== undefined) {
      const typed = await typedCost(context, product, { costPrice, costSince });
      records.push(typed.record);
      amended.push(...typed.amended);
    }
    if (!old && product.tracked && startingQuantity) {
      ensure(fitsUnit(startingQuantity, unit), 'badCount', name);
      records.push(newRecord(context, 'start', { lines: [lineFor(product, 0, { qty: startingQuantity })] }));
    }
    products.set(product.id, product);
  }
  await tables.putProducts([...products.values()]);
  await post(tables, records, { products, amended });
}

export async function saveProducts(context: Context, drafts: ProductDraft[]): Promise<Product[]> {
  await storeProducts(context, drafts);
  const saved = await context.tables.getProducts(idsOf(drafts));
  for (const product of saved) await ensureCodesFree(context.tables, product);
  return saved;
}

export const saveProduct = (context: Context, draft: ProductDraft) => one(saveProducts(context, [draft]));

export async function saveCosts(context: Context, costs: CostDraft[]): Promise<void> {
  const products = await productsById(context.tables, idsOf(costs));
  const drafts = costs.map((cost) => {
    const product = products.get(cost.id);
    ensure(product, 'productGone');
    return { ...product, ...cost };
  });
  await storeProducts(context, drafts);
}

export async function setProductArchived({ tables, stamp }: Context, id: string, archived: boolean) {
  const product = await one(tables.getProducts([id]));
  await ensureCodesFree(tables, { ...product, archived });
  await tables.putProducts([{ ...product, archived, updatedAt: stamp.createdAt }]);
}

export async function deleteProduct({ tables }: Context, id: string) {
  ensure(!(await hasHistory(tables, id)), 'hasHistory');
  const records = await tables.productHistory(id, EVERY_ROW);
  await tables.deleteRecords(idsOf(records));
  await tables.deleteProduct(id);
}

export async function changePrices({ tables, stamp }: Context, prices: { id: string; salePrice: Money }[]) {
  const products = await productsById(tables, idsOf(prices));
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
