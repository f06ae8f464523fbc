// The backup file's parts, as docs/backup.md describes them.
import { z } from 'zod';
import { LIMITS } from '../../rules/limits';
import { BLANK_LINE, BLANK_RECORD } from '../../rules/records';
import { Refusal } from '../../rules/refusal';
import * as schemas from '../../rules/schemas';
import {
  ADJUST_REASONS,
  ENTRY_REASONS,
  EXPENSE_CATEGORIES,
  METHODS,
  PARTY_TYPES,
  PAYMENT_REASONS,
  RECORD_KINDS,
  UNITS,
  VOIDABLE_KINDS,
  type Line,
  type Party,
  type Product,
  type ShopRecord,
} from '../../types/records';

export const FORMAT = 'tezgah-backup';
export const VERSION = 1;

export const LISTS = ['products', 'parties', 'closings', 'records'] as const;
export type List = (typeof LISTS)[number];

/** The file's keys, in the order in which they must come. */
export const SECTIONS = ['format', 'version', 'shop', ...LISTS, 'counts'] as const;
export type Section = (typeof SECTIONS)[number];

/** The cause is for developers: the owner is told only that the file is not a valid backup. */
export const invalidBackup = (cause: unknown) => Object.assign(new Refusal('invalidBackup'), { cause });

export function ensureValid(condition: unknown, cause: unknown): asserts condition {
  if (!condition) throw invalidBackup(cause);
}

const time = z.iso.datetime();
const whole = z.int().min(0);
const REASONS = [
  ...EXPENSE_CATEGORIES,
  ...ADJUST_REASONS,
  ...ENTRY_REASONS,
  ...PAYMENT_REASONS,
  ...VOIDABLE_KINDS,
];

export const shopSchema = z.strictObject({
  savedAt: time,
  nextSaleNumber: whole,
  settings: schemas.settings.extend({ createdAt: time }).strict(),
});

export const productSchema = schemas.productDetails
  .extend({
    id: schemas.id,
    costPrice: whole.nullable(),
    archived: z.boolean(),
    createdAt: time,
    updatedAt: time,
  })
  .strict();

export const partySchema = schemas.partyDetails.extend({ archived: z.boolean(), createdAt: time }).strict();

export const closingSchema = schemas.drawerCount.extend({ cashChange: z.int(), savedAt: time }).strict();

const lineSchema = z.strictObject({
  productId: schemas.id.nullable().default(BLANK_LINE.productId),
  name: schemas.label.default(BLANK_LINE.name),
  unit: z.enum(UNITS).default(BLANK_LINE.unit),
  qty: z.int().default(BLANK_LINE.qty),
  unitPrice: whole.default(BLANK_LINE.unitPrice),
  total: schemas.total.default(BLANK_LINE.total),
  net: schemas.total.default(BLANK_LINE.net),
  unitCost: whole.nullable().default(BLANK_LINE.unitCost),
  tracked: z.boolean().default(BLANK_LINE.tracked),
  source: whole.nullable().default(BLANK_LINE.source),
  returnedBefore: schemas.quantity.default(BLANK_LINE.returnedBefore),
  stockBefore: z.int().default(BLANK_LINE.stockBefore),
  costBefore: whole.nullable().default(BLANK_LINE.costBefore),
});

export const recordSchema = z.strictObject({
  id: schemas.id,
  seq: whole,
  kind: z.enum(RECORD_KINDS),
  createdAt: time,
  day: schemas.day,
  hour: whole.max(23),
  number: whole.nullable().default(BLANK_RECORD.number),
  partyId: schemas.id.nullable().default(BLANK_RECORD.partyId),
  side: z.enum(PARTY_TYPES).nullable().default(BLANK_RECORD.side),
  parentId: schemas.id.nullable().default(BLANK_RECORD.parentId),
  method: z.enum(METHODS).nullable().default(BLANK_RECORD.method),
  reason: z.enum(REASONS).nullable().default(BLANK_RECORD.reason),
  total: z.int().min(-LIMITS.total).max(LIMITS.total).default(BLANK_RECORD.total),
  discount: schemas.total.default(BLANK_RECORD.discount),
  cardPart: schemas.total.default(BLANK_RECORD.cardPart),
  tendered: schemas.total.nullable().default(BLANK_RECORD.tendered),
  balanceBefore: z.int().nullable().default(BLANK_RECORD.balanceBefore),
  note: schemas.note.default(BLANK_RECORD.note),
  voidedAt: time.nullable().default(BLANK_RECORD.voidedAt),
  lines: z
    .array(lineSchema)
    .default([])
    .transform((lines) => lines.map((line, position) => ({ position, ...line }))),
});

export const countsSchema = z.record(z.enum(LISTS), whole);

/** Picks a schema's fields in its order, so that one shop always gives the same text. Blank values are left out. */
function entryFor<Item>({ shape }: { shape: object }, blanks: Partial<Item> = {}) {
  const keys = Object.keys(shape) as (keyof Item)[];
  return (item: Item) => {
    const entry: Partial<Record<keyof Item, unknown>> = {};
    for (const key of keys) if (item[key] !== blanks[key]) entry[key] = item[key];
    return entry;
  };
}

export const productEntry = entryFor<Product>(productSchema);
export const partyEntry = entryFor<Party>(partySchema);
const lineEntry = entryFor<Line>(lineSchema, BLANK_LINE);
const headEntry = entryFor<ShopRecord>(recordSchema, BLANK_RECORD);

export const recordEntry = (record: ShopRecord) => ({
  ...headEntry(record),
  lines: record.lines.length > 0 ? record.lines.map(lineEntry) : undefined,
});
