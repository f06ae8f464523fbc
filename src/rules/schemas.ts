// What each value may be. Forms, the repository, imports and backups all check with these.
import { z } from 'zod';
import type { Problem } from '../types/problems';
import {
  ADJUST_REASONS,
  ENTRY_REASONS,
  EXPENSE_CATEGORIES,
  LANGUAGES,
  METHODS,
  PARTY_TYPES,
  PAY_METHODS,
  SALE_METHODS,
  UNITS,
} from '../types/records';
import { ALL_TIME, inRange } from './days';
import { LIMITS } from './limits';
import { HUNDRED_PERCENT } from './money';

/** Names the problem that a failed check reports. */
export const says = (problem: Problem) => ({ error: problem });

// Control characters go: a NUL cuts a string short on iOS and the web.
const oneLine = (text: string) => text.replace(/[\s\u0000-\u001f]+/g, ' ').trim();
const manyLines = (text: string) => text.replace(/[\u0000-\u0009\u000b-\u001f]/g, ' ').trim();

const optionalText = (tidy: (text: string) => string, most: number, problem: Problem) =>
  z
    .string()
    .overwrite(tidy)
    .max(most, says(problem))
    .nullable()
    .transform((text) => text || null);

const upTo = (most: number, problem: Problem) =>
  z.number(says(problem)).max(most, says(problem)).int().min(0, says('notNegative'));

export const id = z.string().min(1).max(64);
export const label = z.string().overwrite(oneLine).max(LIMITS.name, says('nameTooLong'));
export const name = label.min(1, says('required'));
export const shortText = optionalText(oneLine, LIMITS.name, 'textTooLong');
export const note = optionalText(manyLines, LIMITS.note, 'noteTooLong');
export const day = z.iso.date(says('badDay')).refine((text) => inRange(text, ALL_TIME), says('badDay'));

export const price = upTo(LIMITS.price, 'priceTooBig');
export const total = upTo(LIMITS.total, 'totalTooBig');
export const amount = total.min(1, says('aboveZero'));
export const quantity = upTo(LIMITS.quantity, 'quantityTooBig');
export const someQuantity = quantity.min(1, says('aboveZero'));
export const percent = upTo(HUNDRED_PERCENT, 'badPercent');

const signed = (size: z.ZodNumber) =>
  z.number().superRefine((value, context) => {
    const issue = size.safeParse(Math.abs(value)).error?.issues[0];
    if (issue) context.addIssue(issue.message);
  });

export const signedTotal = signed(total);

const lines = <Item extends z.ZodType>(item: Item) =>
  z.array(item).min(1, says('noLines')).max(LIMITS.lines, says('tooManyLines'));

export const settings = z.object({
  shopName: name,
  currency: z
    .string()
    .overwrite(oneLine)
    .min(1, says('required'))
    .max(LIMITS.currency, says('currencyTooLong')),
  defaultLowStock: quantity,
  language: z.enum(LANGUAGES),
});

export const productDetails = z.object({
  name,
  code: shortText,
  unit: z.enum(UNITS),
  salePrice: price,
  lowStock: quantity.nullable(),
  warnLow: z.boolean(),
  tracked: z.boolean(),
  category: shortText,
});

export const productDraft = productDetails.extend({
  id,
  costPrice: price.nullable().optional(),
  startingQuantity: signed(quantity).optional(),
});

export const partyDetails = z.object({
  id,
  type: z.enum(PARTY_TYPES),
  name,
  phone: shortText,
  note,
  creditLimit: total.nullable(),
});

export const partyDraft = partyDetails.extend({
  opening: z.object({ amount: signedTotal, day: day.optional() }).optional(),
});

const paidNow = z.object({ amount, method: z.enum(PAY_METHODS) }).nullable();

export const saleDraft = z.object({
  id,
  lines: lines(
    z.object({
      productId: id.nullable(),
      name: label,
      unit: z.enum(UNITS),
      qty: quantity,
      unitPrice: price,
      amount: amount.nullable(),
    }),
  ),
  discount: z.object({ kind: z.enum(['amount', 'percent']), value: total }).nullable(),
  method: z.enum(SALE_METHODS),
  partyId: id.nullable(),
  cardPart: total.nullable(),
  tendered: total.nullable(),
  paidNow,
});

export const returnDraft = z.object({
  id,
  saleId: id,
  method: z.enum(SALE_METHODS),
  lines: lines(z.object({ position: z.int(), qty: someQuantity })),
});

export const purchaseDraft = z.object({
  id,
  partyId: id.nullable(),
  method: z.enum(METHODS),
  paidNow,
  lines: lines(
    z.object({
      productId: id,
      qty: someQuantity,
      costIs: z.enum(['unit', 'total']),
      cost: total,
      newSalePrice: price.nullable(),
    }),
  ),
});

const dated = z.object({ id, amount, day: day.optional(), note });

export const paymentDraft = dated.extend({ partyId: id, method: z.enum(PAY_METHODS), refund: z.boolean() });
export const entryDraft = dated.extend({ partyId: id, reason: z.enum(ENTRY_REASONS) });
export const expenseDraft = dated.extend({
  category: z.enum(EXPENSE_CATEGORIES),
  method: z.enum(PAY_METHODS),
});

export const adjustmentDraft = z.object({
  id,
  reason: z.enum(ADJUST_REASONS),
  lines: z.array(z.object({ productId: id, quantity })).min(1, says('noLines')),
});

export const drawerCount = z.object({
  day,
  openingFloat: total,
  putIn: total,
  takenOut: total,
  counted: total,
});

export const pin = z.string().regex(/^\d{4,6}$/, says('badPin'));
