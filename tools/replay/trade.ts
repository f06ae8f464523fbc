import { byId, distinct } from '@/src/rules/collections';
import { ONE } from '@/src/rules/money';
import { listPriceOf } from '@/src/rules/prices';
import type { Repository } from '@/src/service/repository';
import type { PurchaseDraft, SaleDraft } from '@/src/types/drafts';
import type { Action, Goods } from './steps';

/** Each line with its product, and its quantity in that product's unit. */
async function measured<Line extends Goods>(shop: Repository, lines: Line[]) {
  const products = byId(await shop.getProducts(distinct(lines.map((line) => line.product ?? null))));
  return lines.map((line) => {
    const product = products.get(line.product ?? '');
    const packSize = line.packs === undefined ? null : (product?.pack?.size ?? 0);
    const qty = packSize === null ? (line.qty ?? ONE) : (line.packs ?? 0) * packSize;
    return { line, product, goods: { productId: line.product ?? null, qty, packSize } };
  });
}

const termsOf = (id: string, step: Action & { do: 'sale' | 'purchase' | 'sendBack' }) => ({
  id,
  day: step.date,
  keepCounts: false,
  due: step.due,
  instalments: step.instalments,
  partyId: step.party ?? null,
  paidNow: step.paidNow ?? null,
});

export const saleOf = async (
  shop: Repository,
  id: string,
  step: Action & { do: 'sale' },
): Promise<SaleDraft> => ({
  ...termsOf(id, step),
  method: step.method,
  cardPart: step.cardPart ?? null,
  tendered: null,
  discount:
    step.percent === undefined
      ? { kind: 'amount', value: step.discount ?? 0 }
      : { kind: 'percent', value: Math.round(step.percent * 100) },
  lines: (await measured(shop, step.lines)).map(({ line, product, goods }) => {
    const listPrice = product ? listPriceOf(product, { inPacks: goods.packSize !== null }) : null;
    return {
      ...goods,
      listPrice,
      name: product?.name ?? '',
      unit: product?.unit ?? 'piece',
      unitPrice: line.price ?? listPrice ?? 0,
      amount: line.amount ?? null,
    };
  }),
});

export const purchaseOf = async (
  shop: Repository,
  id: string,
  step: Action & { do: 'purchase' | 'sendBack' },
): Promise<PurchaseDraft> => ({
  ...termsOf(id, step),
  method: step.method === 'account' ? 'credit' : step.method,
  lines: (await measured(shop, step.lines)).map(({ line, goods }) => ({
    ...goods,
    costIs: line.total === undefined ? 'unit' : 'total',
    cost: line.total ?? line.cost ?? line.amount ?? Number.NaN,
    newSalePrice: null,
  })),
});
