import type { Product } from '../types/products';
import type { Line, Method, RecordKind, RecordOf, ShopRecord } from '../types/records';
import { distinct, groupBy } from './collections';

/** The place and turn of a record that comes after all so far. Posting makes it the record's own `seq`. */
export const LAST = Infinity;

/** The turns that come before those of all that is entered on the day itself. */
export const TURNS = { dayBegan: -1, backDated: 0 } as const;

/** What a record holds in the fields that its kind does not use. */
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
  due: null,
  instalments: 1,
  fillsCosts: false,
  expected: null,
  note: null,
  voidedAt: null,
  replaced: false,
} satisfies Partial<ShopRecord>;

export const BLANK_LINE = {
  productId: null,
  name: '',
  unit: 'piece',
  qty: 0,
  packSize: null,
  unitPrice: 0,
  listPrice: null,
  priceBefore: null,
  total: 0,
  net: 0,
  unitCost: null,
  costBefore: null,
  filledAt: null,
  tracked: true,
  baseline: false,
  source: null,
  returnedBefore: 0,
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

/** An amount without a product. */
export const openLine = (position: number, fields: Pick<Line, 'name' | 'qty' | 'total' | 'net'>): Line => ({
  position,
  ...BLANK_LINE,
  tracked: false,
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

export const productIdsOf = ({ lines }: { lines: Pick<Line, 'productId'>[] }): string[] =>
  distinct(lines.map((line) => line.productId));

/** Leaves out open-amount lines. */
export function linesByProduct(lines: Line[]): Map<string, Line[]> {
  const groups = groupBy(lines, (line) => line.productId ?? '');
  groups.delete('');
  return groups;
}

export const isKind = <Kind extends RecordKind>(
  record: ShopRecord,
  kind: Kind,
): record is ShopRecord & RecordOf<Kind> => record.kind === kind;

/** The records of a kind that are not voided. */
export const standing = <Kind extends RecordKind>(records: ShopRecord[], kind: Kind): RecordOf<Kind>[] =>
  records.filter((record) => record.voidedAt === null).filter((record) => isKind(record, kind));

/** Whether it stands, and was paid or refunded this way, or partly so. */
export const isPaidBy = (record: ShopRecord, method: Method): boolean =>
  record.voidedAt === null && (record.method === method || (method === 'card' && record.cardPart > 0));
