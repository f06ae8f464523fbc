// A quantity typed as whole packs and loose units, and a count of the shelves that is still under way.
import { z } from 'zod';
import type { Product } from '../types/products';
import type { Quantity } from '../types/records';
import type { Language } from '../types/settings';
import { byId, sumOf } from './collections';
import { kindOfUnit, optionalNumber } from './fields';
import { ONE, worth } from './money';
import { Refusal, attempt, checked } from './refusal';
import * as schemas from './schemas';

const packsAndLoose = z.object({ packs: z.string(), loose: z.string() });
export type TypedQuantity = z.infer<typeof packsAndLoose>;

export const NOTHING_TYPED: TypedQuantity = { packs: '', loose: '' };

/** Null while both parts are blank. */
export const readQuantity = (
  { unit, pack }: Pick<Product, 'unit' | 'pack'>,
  typed: TypedQuantity,
  language: Language,
): Quantity | null | Refusal =>
  attempt(() => {
    const loose = checked(optionalNumber(kindOfUnit(unit), schemas.quantity, language), typed.loose);
    const packs = pack && checked(optionalNumber('count', schemas.quantity, language), typed.packs);
    return pack && packs !== null
      ? checked(schemas.quantity, (packs / ONE) * pack.size + (loose ?? 0))
      : loose;
  });

const countEntry = packsAndLoose.extend({
  productId: schemas.id,
  /** The stock when it was typed, which fixes the difference. */
  seen: z.int(),
});
export type CountEntry = z.infer<typeof countEntry>;

export const shelfCount = z.object({ id: schemas.id, entries: z.array(countEntry) });
export type ShelfCount = z.infer<typeof shelfCount>;

export const withoutProducts = (count: ShelfCount, ids: ReadonlySet<string>): ShelfCount => ({
  ...count,
  entries: count.entries.filter(({ productId }) => !ids.has(productId)),
});

/** Without an entry, the product leaves the count. */
export function withEntry(count: ShelfCount, productId: string, entry: CountEntry | undefined): ShelfCount {
  const rest = withoutProducts(count, new Set([productId]));
  return entry ? { ...rest, entries: [...rest.entries, entry] } : rest;
}

/** Blanking a product takes it out of the count. */
export function withTyped(count: ShelfCount, { id, quantity }: Product, typed: TypedQuantity): ShelfCount {
  const blank = (typed.packs + typed.loose).trim() === '';
  return withEntry(count, id, blank ? undefined : { ...typed, productId: id, seen: quantity });
}

/**
 * What a count will save, and what it found short and over at cost. What was typed is read in each product's present
 * unit and pack, and a product that has left the shelves is left out.
 */
export function reviewOf({ entries }: ShelfCount, products: Product[], language: Language) {
  const countable = byId(products.filter(({ tracked, archived }) => tracked && !archived));
  const typed = entries.flatMap((entry) => {
    const product = countable.get(entry.productId);
    return product ? { ...entry, product, quantity: readQuantity(product, entry, language) } : [];
  });
  const lines = typed.flatMap(({ quantity, ...entry }) =>
    typeof quantity === 'number' ? { ...entry, quantity } : [],
  );
  const valued = (sign: number) =>
    sumOf(lines, ({ product, quantity, seen }) =>
      product.counted ? worth(Math.max(sign * (quantity - seen), 0), product.costPrice) : 0,
    );
  return {
    lines,
    differences: lines.filter(({ product, quantity, seen }) => quantity !== seen || !product.counted),
    unreadable: typed.find(({ quantity }) => quantity instanceof Refusal)?.product,
    short: valued(-1),
    over: valued(1),
  };
}
