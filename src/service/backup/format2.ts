// Backup format 2, as what it changes in format 1. Like that one, it leans on none of the app's limits and lists.
import { z } from 'zod';
import * as before from './format1';

const { day, id, name, whole } = before;
const optional = whole.nullable().default(null);
const NEW_KINDS = ['sendBack', 'income', 'ownCash', 'drawer'] as const;

export const shopSchema = before.shopSchema.extend({
  nextSeq: whole,
  settings: before.settingsSchema.extend({
    shopDetails: name.nullable(),
    scaleLabels: z.enum(['weight', 'price']).nullable(),
    categoryColours: z.array(
      z.strictObject({
        category: name,
        colour: z.enum(['green', 'amber', 'red', 'blue', 'teal', 'stone', 'accent']),
      }),
    ),
  }),
});

export const productSchema = before.productSchema.omit({ code: true }).extend({
  codes: z.array(name),
  wholesalePrice: whole.nullable(),
  pack: z.strictObject({ size: whole.min(1), price: whole.nullable(), code: name.nullable() }).nullable(),
  family: z
    .strictObject({ id, name, size: name.nullable(), colour: name.nullable(), position: whole })
    .nullable(),
  counted: z.boolean(),
  pinned: z.boolean(),
});

export const partySchema = before.partySchema.extend({
  wholesale: z.boolean(),
  termDays: whole.max(9999).nullable(),
});

export const lineSchema = before.lineSchema.omit({ stockBefore: true }).extend({
  packSize: whole.min(1).nullable().default(null),
  listPrice: optional,
  priceBefore: optional,
  filledAt: optional,
  baseline: z.boolean().default(false),
});

export const recordSchema = before.recordSchema.omit({ lines: true }).extend({
  kind: z.enum([...before.KINDS, ...NEW_KINDS]),
  reason: z
    .enum([...before.REASONS, ...NEW_KINDS, 'adjust', 'own', 'putIn', 'takenOut', 'dayBegan', 'counted'])
    .nullable()
    .default(null),
  /** Left out, each is the record's `seq`. */
  place: whole.optional(),
  turn: z.int().optional(),
  due: day.nullable().default(null),
  instalments: whole.min(1).max(600).default(1),
  fillsCosts: z.boolean().default(false),
  expected: z.int().nullable().default(null),
  replaced: z.boolean().default(false),
  lines: z.array(lineSchema).default([]),
});

export const stateSchema = z.strictObject({ key: name, value: z.string().regex(/^[^\0]*$/) });
