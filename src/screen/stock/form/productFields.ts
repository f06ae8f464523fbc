// The product form's values. One form serves a plain product, one size of a family, and a whole family.
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { PLAIN_PRODUCT } from '@/src/rules/blanks';
import { axesOfMembers, typedNames } from '@/src/rules/familyGrid';
import { kindOfUnit, optionalNumber, requiredNumber } from '@/src/rules/fields';
import { plainMoney, plainQuantity } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import type { Product } from '@/src/types/products';
import type { Day, Money, Unit } from '@/src/types/records';
import type { Language } from '@/src/types/settings';

export interface Facts {
  product: Product;
  /** Given when the form is that of the whole family. */
  members?: Product[];
  unitLocked: boolean;
  deletable: boolean;
  costTypedOn: Day;
}

interface Switches {
  unit: Unit;
  tracked: boolean;
  packed: boolean;
  sized: boolean;
}

/** A field that is out of sight keeps a value that can be read, and never holds the save up. */
const shownIf = <Value>(
  shown: boolean,
  field: z.ZodType<Value | null, string>,
): z.ZodType<Value | null, string> =>
  shown ? field : z.string().transform((text) => field.safeParse(text).data ?? null);

export function productFields({ unit, tracked, packed, sized }: Switches, language: Language) {
  const quantity = optionalNumber(kindOfUnit(unit), schemas.quantity, language);
  const price = optionalNumber('money', schemas.price, language);
  const cell = z.object({
    size: z.string().nullable(),
    colour: z.string().nullable(),
    quantity: z.string(),
    /** Left out until it is typed, so that a saved member keeps its own. */
    code: z.string().optional(),
  });
  return schemas.productDetails.omit({ pack: true, family: true }).extend({
    codes: z.array(schemas.shortText.prefault(null)).pipe(schemas.codes),
    salePrice: price,
    costPrice: price,
    /** Set while the owner says that the old cost was wrong. */
    costSince: schemas.day.nullable(),
    wholesalePrice: price,
    startingQuantity: shownIf(tracked && !sized, quantity),
    lowStock: shownIf(tracked, quantity),
    packed: z.boolean(),
    packSize: shownIf(packed && !sized, requiredNumber(kindOfUnit(unit), schemas.someQuantity, language)),
    packPrice: shownIf(packed && !sized, price),
    packCode: schemas.shortText,
    size: schemas.shortText,
    colour: schemas.shortText,
    sized: z.boolean(),
    sizes: z.string(),
    colours: z.string(),
    cells: z.array(cell),
  });
}

export type TypedProduct = z.input<ReturnType<typeof productFields>>;
export type CheckedProduct = z.output<ReturnType<typeof productFields>>;

export interface FormPart {
  control: Control<TypedProduct, unknown, CheckedProduct>;
}

export interface FormSection extends FormPart {
  /** Left out for a new product. */
  facts?: Facts;
  asksStock: boolean;
}

export const BLANK_PRODUCT: TypedProduct = {
  ...PLAIN_PRODUCT,
  name: '',
  codes: [''],
  salePrice: '',
  costPrice: '',
  costSince: null,
  wholesalePrice: '',
  startingQuantity: '',
  lowStock: '',
  category: '',
  packed: false,
  packSize: '',
  packPrice: '',
  packCode: '',
  size: '',
  colour: '',
  sized: false,
  sizes: '',
  colours: '',
  cells: [],
};

export function typedProduct(product: Product, language: Language): TypedProduct {
  const { name, codes, unit, pack, family, lowStock, warnLow, tracked, pinned } = product;
  const money = (amount: Money | null = null) => plainMoney(amount, language);
  return {
    ...BLANK_PRODUCT,
    name,
    unit,
    warnLow,
    tracked,
    pinned,
    codes: codes.length > 0 ? codes : [''],
    salePrice: money(product.salePrice),
    costPrice: money(product.costPrice),
    wholesalePrice: money(product.wholesalePrice),
    lowStock: plainQuantity(lowStock, language),
    category: product.category ?? '',
    packed: pack !== null,
    packSize: pack ? plainQuantity(pack.size, language) : '',
    packPrice: money(pack?.price),
    packCode: pack?.code ?? '',
    size: family?.size ?? '',
    colour: family?.colour ?? '',
  };
}

/** Whether the family's active members disagree about a price. Its field then starts blank, which keeps each one's. */
export const varies = (
  { product, members = [] }: Facts,
  field: 'salePrice' | 'costPrice' | 'wholesalePrice',
) => members.some((member) => !member.archived && member[field] !== product[field]);

export function typedFamily(facts: Facts, language: Language): TypedProduct {
  const { product, members = [] } = facts;
  const typed = typedProduct(product, language);
  const { sizes, colours } = axesOfMembers(members);
  const shared = (field: Parameters<typeof varies>[1]) => (varies(facts, field) ? '' : typed[field]);
  return {
    ...typed,
    name: (product.family ?? product).name,
    salePrice: shared('salePrice'),
    costPrice: shared('costPrice'),
    wholesalePrice: shared('wholesalePrice'),
    pinned: members.some(({ pinned }) => pinned),
    sized: true,
    sizes: typedNames(sizes),
    colours: typedNames(colours),
  };
}
