// A saved sale as a cart again: to correct it, to repeat it, or to exchange some of its goods.
import type { Cart, CartLine, Exchange, ReturnDraft } from '../types/drafts';
import type { Product } from '../types/products';
import type { Line, RecordOf, ShopRecord } from '../types/records';
import { emptyCart, oneOf } from './cart';
import { sumOf } from './collections';
import { saleCorrection, saleLineDraft } from './correction';
import { isKind, standing } from './records';
import { ensure } from './refusal';
import { returnLines } from './sale';

export interface SavedSale {
  sale: RecordOf<'sale'>;
  /** The return that was saved with it, if it is an exchange. */
  parent: ShopRecord | null;
  children: ShopRecord[];
  /** Its products and its customer as they are today. */
  products: Map<string, Product>;
  wholesale: boolean;
}

export type RepeatPrices = 'last' | 'today';

const familyIdOf = ({ products }: SavedSale, { productId }: Line) =>
  products.get(productId ?? '')?.family?.id ?? null;

const asSold = (saved: SavedSale, line: Line): CartLine => ({
  ...saleLineDraft(line),
  key: line.position + 1,
  familyId: familyIdOf(saved, line),
  typed: true,
});

const startedLike = ({ sale: { partyId, method }, wholesale }: SavedSale, id: string): Cart => ({
  ...emptyCart(id),
  partyId,
  method,
  wholesale,
});

const takingBack = (saved: SavedSale, lines: Line[], id: string): Cart => ({
  ...startedLike(saved, id),
  saleNumber: saved.sale.number,
  back: lines.map((line) => ({
    productId: line.productId,
    familyId: familyIdOf(saved, line),
    qty: line.qty,
    refund: line.net,
  })),
});

const exchangeOf = ({ id, parentId, lines, total }: RecordOf<'return'>): Exchange => ({
  id,
  saleId: parentId,
  lines: lines.flatMap(({ source, qty }) => (source === null ? [] : { position: source, qty })),
  refund: total,
});

export function correctionCart(saved: SavedSale, id: string): Cart {
  const { sale, parent, children } = saved;
  ensure(sale.voidedAt === null, 'alreadyVoided');
  ensure(standing(children, 'return').length === 0, 'returnsFirst');
  const lines = sale.lines.map((line) => asSold(saved, line));
  // The cart has the sale's discount, which must not come off twice.
  const undiscounted = sale.lines.map((line) => ({ ...line, net: line.total }));
  const cart = { ...takingBack(saved, undiscounted, id), ...saleCorrection(sale, children), lines };
  return parent && isKind(parent, 'return') ? { ...cart, exchange: exchangeOf(parent) } : cart;
}

export function exchangeCart(saved: SavedSale, lines: ReturnDraft['lines'], newId: () => string): Cart {
  const { sale, children } = saved;
  ensure(sale.voidedAt === null, 'alreadyVoided');
  ensure(lines.length > 0, 'noLines');
  const returned = returnLines(sale, children, lines);
  const refund = sumOf(returned, ({ net }) => net);
  return {
    ...takingBack(saved, returned, newId()),
    exchange: { id: newId(), saleId: sale.id, lines, refund },
  };
}

/** Archived products are left out. Goods of a pack that has changed its size go as single units, at today's price. */
export function repeatCart(saved: SavedSale, prices: RepeatPrices, id: string): Cart {
  const { sale, products, wholesale } = saved;
  const lines = sale.lines.flatMap((line) => {
    const sold = asSold(saved, line);
    const product = products.get(line.productId ?? '');
    if (!product) return sold;
    if (product.archived) return [];
    const today = oneOf(product, { inPacks: line.packSize === product.pack?.size, wholesale });
    const asBefore = today.packSize === line.packSize && (prices === 'last' || today.unitPrice === 0);
    return asBefore ? { ...sold, listPrice: today.listPrice } : { ...today, key: sold.key, qty: line.qty };
  });
  return { ...startedLike(saved, id), lines };
}
