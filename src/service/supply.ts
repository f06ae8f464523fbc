// What the form of a purchase, or of goods sent back, starts from.
import { distinct } from '../rules/collections';
import { blankForm, correctionForm, suppliedLine, type GoodsStart } from '../rules/goodsForm';
import type { Supply } from '../rules/purchase';
import { isKind, productIdsOf } from '../rules/records';
import { ensure } from '../rules/refusal';
import type { GoodsRequest } from '../types/drafts';
import { productsById, type Context } from './context';
import { getRecord } from './records';
import { preferences } from './settings';

const RECENT_PURCHASES = 5;

/** Each product with how it was last bought: from this supplier, or failing that from anyone. */
export async function supplyOf({ tables }: Context, productIds: string[], partyId: string | null) {
  const bought = [
    ...(await tables.lastBought(productIds)),
    ...(partyId === null ? [] : await tables.lastBought(productIds, partyId)),
  ];
  const latest = new Map(bought.map((last) => [last.productId, last]));
  const products = await productsById(tables, productIds);
  return productIds.flatMap((id): Supply[] => {
    const product = products.get(id);
    return product ? [{ product, last: latest.get(id) ?? null }] : [];
  });
}

/** The goods of one purchase, or else of a supplier's latest few, that are still stocked. */
export async function goodsBought({ tables }: Context, partyId: string | null, purchaseId?: string) {
  const latest = async () =>
    partyId === null
      ? []
      : tables.findRecords({ partyId, kinds: ['purchase'], standingOnly: true, limit: RECENT_PURCHASES });
  const purchases = await (purchaseId ? tables.getRecords([purchaseId]) : latest());
  const ids = distinct(purchases.flatMap(productIdsOf));
  const products = await productsById(tables, ids);
  return ids.flatMap((id) => products.get(id) ?? []).filter(({ tracked, archived }) => tracked && !archived);
}

/** The one that is named, or that the goods to send back came from. */
async function supplierOf({ tables }: Context, { partyId, sendBack = {} }: GoodsRequest) {
  const { purchaseId, productId } = sendBack;
  const [origin] = await (purchaseId
    ? tables.getRecords([purchaseId])
    : tables.lastBought([productId ?? '']));
  const [party] = await tables.getParties(distinct([partyId ?? origin?.partyId ?? null]));
  return party && !party.archived ? party.id : null;
}

export async function startGoodsForm(context: Context, request: GoodsRequest): Promise<GoodsStart> {
  const id = context.newId();
  if (request.corrects) {
    const { record, children } = await getRecord(context, request.corrects);
    ensure(isKind(record, 'purchase') || isKind(record, 'sendBack'), 'notFound');
    const { language } = await preferences(context);
    const form = correctionForm(record, children, { id, today: context.stamp.day, language });
    return { kind: record.kind, form, replaces: record.lines };
  }
  const kind = request.sendBack ? 'sendBack' : 'purchase';
  const partyId = await supplierOf(context, request);
  const wanted = new Map(request.lines?.map(({ productId, qty }) => [productId, qty]));
  const lines = (await supplyOf(context, [...wanted.keys()], partyId)).map((supply, key) => ({
    ...suppliedLine(supply, true, wanted.get(supply.product.id)),
    key,
  }));
  return { kind, form: { ...blankForm(id, kind, partyId), lines }, replaces: [] };
}
