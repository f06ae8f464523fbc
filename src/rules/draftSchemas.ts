// What the draft of each kind of record may hold.
import { z } from 'zod';
import type { Cart } from '../types/drafts';
import {
  ADJUST_REASONS,
  ENTRY_REASONS,
  EXPENSE_CATEGORIES,
  METHODS,
  OWN_CASH_REASONS,
  PAY_METHODS,
  UNITS,
} from '../types/records';
import { LIMITS } from './limits';
import {
  amount,
  day,
  id,
  instalments,
  label,
  note,
  price,
  quantity,
  says,
  someQuantity,
  total,
} from './schemas';

const lines = <Item extends z.ZodType>(item: Item) =>
  z.array(item).min(1, says('noLines')).max(LIMITS.lines, says('tooManyLines'));

const record = z.object({
  id,
  day: day.optional(),
  note: note.optional(),
  corrects: id.optional(),
  keepCounts: z.boolean().optional(),
});
const due = { due: day.nullish(), instalments: instalments.optional() };
const traded = record.extend({ partyId: id.nullable(), method: z.enum(METHODS) });
const paidNow = z.object({ amount, method: z.enum(PAY_METHODS) }).nullable();

const returned = z.object({
  id,
  saleId: id,
  lines: lines(z.object({ position: z.int(), qty: someQuantity })),
});
export const returnDraft = returned.extend({ method: z.enum(METHODS) });

const saleLine = z.object({
  productId: id.nullable(),
  name: label,
  unit: z.enum(UNITS),
  qty: quantity,
  packSize: someQuantity.nullable().default(null),
  unitPrice: price,
  listPrice: total.nullable().default(null),
  amount: amount.nullable(),
});

export const saleDraft = traded.extend({
  ...due,
  lines: lines(saleLine),
  discount: z.object({ kind: z.enum(['amount', 'percent']), value: total }).nullable(),
  cardPart: total.nullable(),
  tendered: total.nullable(),
  paidNow,
  exchange: returned.extend({ refund: total }).optional(),
});

const cartLine = saleLine.extend({
  key: z.int(),
  familyId: id.nullable().default(null),
  typed: z.boolean().default(true),
});

/** A field that an earlier format's carts lack needs a default. */
export const storedCart: z.ZodType<Cart> = saleDraft.extend({
  lines: z.array(cartLine),
  wholesale: z.boolean().default(false),
  lastKey: z.int().optional(),
  name: label.optional(),
  since: z.iso.datetime().optional(),
  partOf: id.optional(),
  saleNumber: z.int().optional(),
  back: z
    .array(cartLine.pick({ productId: true, familyId: true, qty: true }).extend({ refund: total }))
    .optional(),
});

const goodsLine = z.object({
  productId: id.nullable(),
  name: label.optional(),
  qty: someQuantity,
  packSize: someQuantity.nullable(),
  costIs: z.enum(['unit', 'total']),
  cost: total,
});

export const sendBackDraft = traded.extend({ lines: lines(goodsLine) });

export const purchaseDraft = traded.extend({
  ...due,
  paidNow,
  lines: lines(goodsLine.extend({ newSalePrice: price.nullable() })),
});

export const incomeDraft = record.extend({ amount, method: z.enum(PAY_METHODS) });
export const expenseDraft = incomeDraft.extend({ category: z.enum(EXPENSE_CATEGORIES) });
export const paymentDraft = incomeDraft.extend({ partyId: id, refund: z.boolean() });
export const entryDraft = record.extend({ ...due, amount, partyId: id, reason: z.enum(ENTRY_REASONS) });
export const ownCashDraft = record.extend({ amount, reason: z.enum(OWN_CASH_REASONS) });

export const drawerDraft = z.object({
  id,
  counted: total,
  dayBegan: z.boolean().optional(),
  tookShortage: z.boolean().optional(),
  left: total.optional(),
});

export const adjustmentDraft = z.object({
  id,
  reason: z.enum(ADJUST_REASONS),
  lines: z
    .array(
      z.object({
        productId: id,
        quantity: quantity.optional(),
        seen: z.int().optional(),
        lost: someQuantity.optional(),
      }),
    )
    .min(1, says('noLines')),
});
