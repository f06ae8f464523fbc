// Products of two amounts pass 2^53 well within the limits, so every multiplication is done in BigInt.
import type { Line, Money, Quantity, Unit } from '../types/records';
import { ascending, sumOf } from './collections';

/** One whole unit. */
export const ONE: Quantity = 1000;
/** Percentages are held in hundredths. */
export const HUNDRED_PERCENT = 100_00;

export const isWeighed = (unit: Unit): boolean => unit !== 'piece' && unit !== 'box';
export const fitsUnit = (qty: Quantity, unit: Unit): boolean => isWeighed(unit) || qty % ONE === 0;

/** For a dividend that is not negative. Halves go up. */
export const roundedQuotient = (dividend: bigint, divisor: bigint): number =>
  Number((2n * dividend + divisor) / (2n * divisor));

/** value × part / whole, rounded once. */
export const share = (value: number, part: number, whole: number): number =>
  roundedQuotient(BigInt(value) * BigInt(part), BigInt(whole));

/** What a quantity comes to at a unit price. An unknown price counts as zero. */
export const worth = (qty: Quantity, unitPrice: Money | null): Money => share(unitPrice ?? 0, qty, ONE);

/** What a line comes to at its price, which is that of one pack on a line in packs. */
export const priceOfLine = ({
  qty,
  packSize,
  unitPrice,
}: Pick<Line, 'qty' | 'packSize' | 'unitPrice'>): Money => share(unitPrice, qty, packSize ?? ONE);

/** Spreads an amount in proportion to the weights, by largest remainder; a tie goes to the earlier one. */
export function spread(amount: Money, weights: Money[]): Money[] {
  if (amount === 0) return weights.map(() => 0);
  const whole = BigInt(sumOf(weights, (weight) => weight));
  const parts = weights.map((weight, index) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { index, value: Number(exact / whole), remainder: Number(exact % whole) };
  });
  const leftOver = amount - sumOf(parts, (part) => part.value);
  const neediest = [...parts].sort((a, b) => b.remainder - a.remainder || ascending(a.index, b.index));
  for (const part of neediest.slice(0, leftOver)) part.value += 1;
  return parts.map((part) => part.value);
}

/** A whole percentage for display, or null where there is nothing to compare with. */
export const percentOf = (part: number, whole: number): number | null =>
  whole > 0 ? Math.round((part / whole) * 100) : null;
