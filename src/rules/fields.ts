// Schemas for typed text: each reads what was typed, then applies the value's own rule.
import { z } from 'zod';
import type { Problem } from '../types/problems';
import type { Day, Line, Unit } from '../types/records';
import type { Language } from '../types/settings';
import { ONE, isWeighed, share } from './money';
import { parseTyped, plainQuantity, type NumberKind } from './numbers';
import * as schemas from './schemas';

type FieldKind = NumberKind | 'percent';

const HOW_TO_TYPE: Record<FieldKind, Problem> = {
  money: 'badMoney',
  weight: 'badWeight',
  count: 'badCount',
  percent: 'badPercent',
};

export const kindOfUnit = (unit: Unit): NumberKind => (isWeighed(unit) ? 'weight' : 'count');

/** A blank field gives null. */
export const optionalNumber = (kind: FieldKind, rule: z.ZodNumber, language: Language) =>
  z
    .string()
    .transform((text, context) => {
      if (text.trim() === '') return null;
      const value = parseTyped(text, kind === 'percent' ? 'money' : kind, language);
      if (value === null) context.addIssue(HOW_TO_TYPE[kind]);
      return value;
    })
    .pipe(rule.nullable());

export const requiredNumber = (kind: FieldKind, rule: z.ZodNumber, language: Language) =>
  optionalNumber(kind, rule, language).pipe(z.number(schemas.says('required')));

type Measured = Pick<Line, 'qty' | 'unit' | 'packSize'>;

/** On a line in packs, the quantity that is typed is the number of packs. */
export const quantityField = ({ unit, packSize }: Measured, language: Language) =>
  requiredNumber(packSize === null ? kindOfUnit(unit) : 'count', schemas.someQuantity, language)
    .transform((steps) => share(steps, packSize ?? ONE, ONE))
    .pipe(schemas.someQuantity);

export const typedQuantity = ({ qty, packSize }: Measured, language: Language): string =>
  plainQuantity(share(qty, ONE, packSize ?? ONE), language);

export const pastDay = (today: Day) => schemas.day.refine((day) => day <= today, schemas.says('futureDay'));

/** For a live preview: the field's value, or null while it cannot be read. */
export const peek = <Value>(field: z.ZodType<Value>, text: string): Value | null =>
  field.safeParse(text).data ?? null;
