// What a scanned code stands for.
import type { Product } from '../types/products';
import type { Money, Quantity } from '../types/records';
import type { LabelReading } from '../types/settings';
import { sumOf } from './collections';
import { ONE, fitsUnit, isWeighed } from './money';
import { codeKey, codesOf } from './text';

export interface Scan {
  /** It is archived only if no active product has the code. */
  product: Product;
  /** Whether the code is that of the product's pack. */
  inPacks: boolean;
  /** On a scale's label: grams, or the price in minor units. */
  labelValue: number | null;
}

/** The EAN-13 check digit of twelve digits. */
const checkDigit = (digits: string) =>
  String(
    (10 - (sumOf([...[...digits].entries()], ([at, digit]) => Number(digit) * (at % 2 ? 3 : 1)) % 10)) % 10,
  );

/** A scale's label: the codes that its product may have, and the number that it carries. */
export function scaleLabel(text: string): { codes: string[]; value: number } | null {
  if (!/^2\d{12}$/.test(text) || !text.endsWith(checkDigit(text.slice(0, 12)))) return null;
  const code = text.slice(0, 7);
  return { codes: [code, `${code}00000${checkDigit(`${code}00000`)}`], value: Number(text.slice(7, 12)) };
}

/** Among these products, the one with the whole code, or else with one that differs only in leading zeros. */
export function matchCode(code: string, products: Product[]): Scan | null {
  for (const keyOf of [String, codeKey]) {
    const matches = (own: string) => keyOf(own) === keyOf(code);
    const product = products.find((candidate) => codesOf(candidate).some(matches));
    if (product) return { product, inPacks: !product.codes.some(matches), labelValue: null };
  }
  return null;
}

/** The quantity or the amount that a scan stands for. Null if the owner must be asked. */
export function measureOf(
  { product, inPacks, labelValue }: Scan,
  reading: LabelReading,
): { qty: Quantity } | { amount: Money } | null {
  if (labelValue === null && inPacks && product.pack) return { qty: product.pack.size };
  if (!isWeighed(product.unit)) return labelValue === null ? { qty: ONE } : null;
  if (!labelValue) return null;
  return reading === 'weight' ? { qty: labelValue } : { amount: labelValue };
}

/** A product as a picker hands it over. */
export interface Picked {
  product: Product;
  inPacks: boolean;
  /** In the product's unit. Null if the owner must be asked, or if `amount` stands in its place. */
  qty: Quantity | null;
  /** The price on a scale's label. */
  amount: Money | null;
  /** False if the quantity is only the one that a plain tap or scan stands for. */
  stated: boolean;
  scanned: boolean;
}

export const needsReading = ({ product, labelValue }: Scan): boolean =>
  Boolean(labelValue) && isWeighed(product.unit);

/** `count` is the number typed before it. */
export function pickedBy(scan: Scan, reading: LabelReading, count: Quantity | null): Picked {
  const { product, labelValue } = scan;
  const inPacks = scan.inPacks && labelValue === null;
  const stated = count !== null || labelValue !== null;
  const picked = { product, inPacks, qty: null, amount: null, stated, scanned: true };
  const measure = measureOf(scan, reading);
  if (!measure) return labelValue === null ? { ...picked, qty: count } : picked;
  const times = (count ?? ONE) / ONE;
  if (!Number.isInteger(times)) return picked;
  return 'qty' in measure
    ? { ...picked, qty: measure.qty * times }
    : { ...picked, amount: measure.amount * times };
}

export function tapped(product: Product, count: Quantity | null = null): Picked {
  const qty = fitsUnit(count ?? ONE, product.unit) ? (count ?? ONE) : null;
  return { product, inPacks: false, qty, amount: null, stated: count !== null, scanned: false };
}

/** The code to save for an unknown scan. Every label of weighed goods differs, but for its first seven digits. */
export const codeToKeep = (code: string, weighed: boolean): string =>
  (weighed && scaleLabel(code)?.codes[0]) || code;
