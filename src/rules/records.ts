import type { Line, Product, RecordKind, ShopRecord } from '../types/records';
import { groupBy } from './collections';

/** What a record holds in the fields that its kind does not use. A backup leaves these values out. */
export const BLANK_RECORD = {
  number: null,
  partyId: null,
  side: null,
  parentId: null,
  method: null,
  reason: null,
  total: 0,
  discount: 0,
  cardPart: 0,
  tendered: null,
  balanceBefore: null,
  note: null,
  voidedAt: null,
} satisfies Partial<ShopRecord>;

export const BLANK_LINE = {
  productId: null,
  name: '',
  unit: 'piece',
  qty: 0,
  unitPrice: 0,
  total: 0,
  net: 0,
  unitCost: null,
  tracked: true,
  source: null,
  returnedBefore: 0,
  stockBefore: 0,
  costBefore: null,
} satisfies Partial<Line>;

export const lineFor = (product: Product, position: number, fields: Partial<Line>): Line => ({
  position,
  ...BLANK_LINE,
  productId: product.id,
  name: product.name,
  unit: product.unit,
  tracked: product.tracked,
  ...fields,
});

/** A line of a return or a void, which follows a line of the parent record. */
export const lineAfter = (source: Line, position: number, fields: Partial<Line> = {}): Line => ({
  position,
  ...BLANK_LINE,
  productId: source.productId,
  name: source.name,
  unit: source.unit,
  qty: source.qty,
  unitCost: source.unitCost,
  tracked: source.tracked,
  source: source.position,
  ...fields,
});

/** Leaves out open-amount lines. */
export function linesByProduct(lines: Line[]): Map<string, Line[]> {
  const groups = groupBy(lines, (line) => line.productId ?? '');
  groups.delete('');
  return groups;
}

export const standing = (records: ShopRecord[], kind: RecordKind): ShopRecord[] =>
  records.filter((record) => record.kind === kind && record.voidedAt === null);
