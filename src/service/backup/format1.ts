// Backup format 1. It is released, so nothing here may change, or lean on the app's own limits and lists.
import { z } from 'zod';

export const id = z.string().min(1).max(64);
/** Wider than any field, because a database can lengthen text that was cut in the middle of a letter. */
export const text = z
  .string()
  .max(2000)
  .regex(/^[^\0]*$/);
export const name = text.min(1);
export const day = z.iso.date().regex(/^(19|2)/);
export const time = z.iso.datetime();
export const whole = z.int().min(0);
const total = whole.max(999_999_999_999);

const units = z.enum(['piece', 'kg', 'litre', 'metre', 'box']);
const sides = z.enum(['customer', 'supplier']);

const VOIDABLE = ['sale', 'return', 'purchase', 'payment', 'entry', 'expense'] as const;
export const KINDS = [...VOIDABLE, 'opening', 'start', 'adjust', 'cost', 'void'] as const;
export const REASONS = [
  ...(['rent', 'wages', 'utilities', 'transport', 'other'] as const),
  ...(['count', 'loss', 'damage', 'charge', 'writeOff', 'correction', 'settlement', 'refund'] as const),
  ...VOIDABLE,
] as const;

export const settingsSchema = z.strictObject({
  shopName: name,
  currency: name,
  defaultLowStock: whole,
  language: z.enum(['en', 'tr']),
  createdAt: time,
});

export const shopSchema = z.strictObject({ savedAt: time, nextSaleNumber: whole, settings: settingsSchema });

export const productSchema = z.strictObject({
  id,
  name,
  code: name.nullable(),
  unit: units,
  salePrice: total,
  costPrice: whole.nullable(),
  lowStock: whole.nullable(),
  warnLow: z.boolean(),
  tracked: z.boolean(),
  category: name.nullable(),
  archived: z.boolean(),
  createdAt: time,
  updatedAt: time,
});

export const partySchema = z.strictObject({
  id,
  type: sides,
  name,
  phone: name.nullable(),
  note: name.nullable(),
  creditLimit: total.nullable(),
  archived: z.boolean(),
  createdAt: time,
});

export const closingSchema = z.strictObject({
  day,
  openingFloat: total,
  putIn: total,
  takenOut: total,
  counted: total,
  cashChange: z.int(),
  savedAt: time,
});

export type Closing = z.output<typeof closingSchema>;

export const lineSchema = z.strictObject({
  productId: id.nullable().default(null),
  name: text.default(''),
  unit: units.default('piece'),
  qty: z.int().default(0),
  unitPrice: whole.default(0),
  total: total.default(0),
  net: total.default(0),
  unitCost: whole.nullable().default(null),
  tracked: z.boolean().default(true),
  source: whole.nullable().default(null),
  returnedBefore: whole.default(0),
  stockBefore: z.int().default(0),
  costBefore: whole.nullable().default(null),
});

export const recordSchema = z.strictObject({
  id,
  seq: whole,
  kind: z.enum(KINDS),
  createdAt: time,
  day,
  hour: whole.max(23),
  number: whole.nullable().default(null),
  partyId: id.nullable().default(null),
  side: sides.nullable().default(null),
  parentId: id.nullable().default(null),
  method: z.enum(['cash', 'card', 'transfer', 'credit']).nullable().default(null),
  reason: z.enum(REASONS).nullable().default(null),
  total: z.int().min(-999_999_999_999).max(999_999_999_999).default(0),
  discount: total.default(0),
  cardPart: total.default(0),
  tendered: total.nullable().default(null),
  balanceBefore: z.int().nullable().default(null),
  note: name.nullable().default(null),
  voidedAt: time.nullable().default(null),
  lines: z.array(lineSchema).default([]),
});
