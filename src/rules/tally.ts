import type { ShopRecord } from '../types/records';
import type { Figure, ProductSums } from '../types/reports';
import type { Tally } from '../types/storage';
import { groupBy, obtain, sumOf } from './collections';
import { lineCost, uncostedNet } from './figureParts';
import { figuresOf } from './figures';
import { kindOf, sideOf } from './kinds';

const NO_PRODUCT_SUMS: ProductSums = { qty: 0, revenue: 0, cost: 0, uncosted: 0, sales: 0 };

/** Adds each of `part`'s numbers to the same field of `sums`. */
export function addInto<Field extends string>(
  sums: Partial<Record<Field, number>>,
  part: Partial<Record<Field, number>>,
  fields: readonly Field[],
  sign = 1,
) {
  for (const field of fields) sums[field] = (sums[field] ?? 0) + sign * (part[field] ?? 0);
}

export const PRODUCT_SUMS = ['qty', 'revenue', 'cost', 'uncosted', 'sales'] as const;
export const PARTY_SUMS = ['amount', 'count'] as const;

/** How the report totals change when some records come and others go. */
export function tallyOf(added: ShopRecord[], removed: ShopRecord[] = []): Tally {
  const hours = new Map<string, Tally['hours'][number]>();
  const products = new Map<string, Tally['products'][number]>();
  const parties = new Map<string, Tally['parties'][number]>();

  function count(record: ShopRecord, sign: 1 | -1) {
    if (record.voidedAt !== null) return;
    const { day, hour, partyId } = record;
    const { volume, sold } = kindOf(record);
    const side = sideOf(record);
    const figures = figuresOf(record);
    const sums = obtain(hours, day + hour, () => ({ day, hour, figures: {} })).figures;
    addInto(sums, figures, Object.keys(figures) as Figure[], sign);

    if (volume !== 0 && partyId !== null && side !== null) {
      const row = obtain(parties, day + partyId, () => ({ day, partyId, side, amount: 0, count: 0 }));
      addInto(row, { amount: volume * record.total, count: Math.max(volume, 0) }, PARTY_SUMS, sign);
    }
    if (sold === 0) return;
    for (const [productId, lines] of groupBy(record.lines, (line) => line.productId ?? '')) {
      const part = {
        qty: sumOf(lines, (line) => line.qty),
        revenue: sumOf(lines, (line) => line.net),
        cost: sumOf(lines, lineCost),
        uncosted: sumOf(lines, uncostedNet),
        sales: Math.max(sold, 0),
      };
      const row = obtain(products, day + productId, () => ({ day, productId, ...NO_PRODUCT_SUMS }));
      addInto(row, part, PRODUCT_SUMS, sold * sign);
    }
  }

  for (const record of added) count(record, 1);
  for (const record of removed) count(record, -1);
  return { hours: [...hours.values()], products: [...products.values()], parties: [...parties.values()] };
}
