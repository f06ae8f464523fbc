// What each value may be. Forms, the repository and imports all check with these.
import { z } from 'zod';
import type { Problem } from '../types/problems';
import { PARTY_TYPES, UNITS } from '../types/records';
import { CATEGORY_COLOURS, LABEL_READINGS, LANGUAGES } from '../types/settings';
import { distinct } from './collections';
import { ALL_TIME, inRange } from './days';
import { distinctNames } from './familyGrid';
import { LIMITS } from './limits';
import { HUNDRED_PERCENT } from './money';
import { wholeLetters } from './text';

/** Names the problem that a failed check reports. */
export const says = (problem: Problem) => ({ error: problem });

// Control characters go: a NUL cuts a string short on iOS and the web.
const oneLine = (text: string) =>
  wholeLetters(text)
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
const manyLines = (text: string) =>
  wholeLetters(text)
    .replace(/[\u0000-\u0009\u000b-\u001f]/g, ' ')
    .trim();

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

export const instalments = upTo(LIMITS.instalments, 'badInstalments').min(1, says('badInstalments'));
export const termDays = upTo(LIMITS.termDays, 'badTerm');

export const settings = z.object({
  shopName: name,
  currency: z
    .string()
    .overwrite(oneLine)
    .min(1, says('required'))
    .max(LIMITS.currency, says('currencyTooLong')),
  defaultLowStock: quantity,
  language: z.enum(LANGUAGES),
  shopDetails: note,
  scaleLabels: z.enum(LABEL_READINGS).nullable(),
  categoryColours: z.array(z.object({ category: name, colour: z.enum(CATEGORY_COLOURS) })),
});

export const codes = z
  .array(shortText)
  .transform((texts) => distinct(texts))
  .pipe(z.array(z.string()).max(LIMITS.codes, says('tooManyCodes')));

export const productDetails = z.object({
  name,
  codes,
  unit: z.enum(UNITS),
  salePrice: price,
  wholesalePrice: price.nullable(),
  pack: z.object({ size: someQuantity, price: price.nullable(), code: shortText }).nullable(),
  family: z.object({ id, name, size: shortText, colour: shortText, position: z.int().min(0) }).nullable(),
  lowStock: quantity.nullable(),
  warnLow: z.boolean(),
  tracked: z.boolean(),
  pinned: z.boolean(),
  category: shortText,
});

const costDraft = z.object({ id, costPrice: price.nullable(), costSince: day.optional() });

export const productDraft = productDetails.extend({
  ...costDraft.partial({ costPrice: true }).shape,
  startingQuantity: signed(quantity).nullish(),
});

const gridNames = z.array(label).transform(distinctNames);

export const familyDraft = z.object({
  id,
  name,
  sizes: gridNames,
  colours: gridNames,
  cells: z.array(
    z.object({
      size: shortText,
      colour: shortText,
      startingQuantity: quantity.nullish(),
      code: shortText.optional(),
    }),
  ),
});

export const partyDetails = z.object({
  id,
  type: z.enum(PARTY_TYPES),
  name,
  phone: shortText,
  note,
  creditLimit: total.nullable(),
  wholesale: z.boolean(),
  termDays: termDays.nullable(),
});

export const partyDraft = partyDetails.extend({
  opening: z.object({ amount: signedTotal, day: day.optional() }).optional(),
});

export const pin = z.string().regex(/^\d{4,6}$/, says('badPin'));
