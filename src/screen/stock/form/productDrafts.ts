// What the product form asks the repository to save.
import type { z } from 'zod';
import { memberName } from '@/src/rules/family';
import { gridOf, gridProblem, namesIn } from '@/src/rules/familyGrid';
import { kindOfUnit, optionalNumber } from '@/src/rules/fields';
import * as schemas from '@/src/rules/schemas';
import type { FamilyDraft, ProductDraft } from '@/src/types/drafts';
import type { Language } from '@/src/types/settings';
import { productFields, varies, type CheckedProduct, type Facts, type TypedProduct } from './productFields';

type TypedGrid = Pick<TypedProduct, 'sizes' | 'colours' | 'cells' | 'unit'>;

/** The grid as it stands. What was typed into a cell follows it when its size or colour is spelled anew. */
export function typedGrid({ sizes, colours, cells, unit }: TypedGrid, language: Language) {
  const axes = { sizes: namesIn(sizes), colours: namesIn(colours) };
  const problem = gridProblem(axes);
  const field = optionalNumber(kindOfUnit(unit), schemas.quantity, language);
  const placed = (problem ? [] : gridOf(axes, cells)).map(({ size, colour, holds }) => ({
    quantity: '',
    ...holds,
    size,
    colour,
  }));
  return {
    axes,
    problem,
    cells: placed,
    quantities: placed.map(({ quantity }) => field.safeParse(quantity)),
  };
}

/** The fields, with the checks that depend on what the form is for. */
export const formSchema = (typed: TypedProduct, language: Language, facts?: Facts) =>
  productFields(typed, language).superRefine(({ salePrice, size, colour }, context: z.RefinementCtx) => {
    const refuse = (field: keyof TypedProduct, message?: string | null) =>
      message && context.addIssue({ code: 'custom', path: [field], message });
    if (salePrice === null && !(facts && varies(facts, 'salePrice'))) refuse('salePrice', 'required');
    if (facts?.product.family && !typed.sized && !size && !colour) refuse('size', 'noSizes');
    if (!typed.sized) return;
    const { problem, quantities } = typedGrid(typed, language);
    refuse('sizes', problem);
    if (typed.tracked) refuse('cells', quantities.find(({ error }) => error)?.error?.issues[0]?.message);
  });

function sharedDetails(values: CheckedProduct) {
  const { unit, salePrice, costPrice, wholesalePrice, lowStock, warnLow, tracked, pinned, category } = values;
  return {
    unit,
    salePrice: salePrice ?? undefined,
    costPrice,
    wholesalePrice,
    lowStock,
    warnLow,
    tracked,
    pinned,
    category,
  };
}

/** A typed cost enters the product's history, where it would outlast a cost repair, so only a changed one is sent. */
const costChange = ({ costPrice, costSince }: CheckedProduct, before?: CheckedProduct) =>
  costSince && costPrice !== null
    ? { costPrice, costSince }
    : costPrice === before?.costPrice
      ? {}
      : { costPrice };

interface Saved {
  id: string;
  facts?: Facts;
  /** What the form of a saved product opened with. */
  before?: CheckedProduct;
}

export function productDraftOf(values: CheckedProduct, { id, facts, before }: Saved): ProductDraft {
  const { name, codes, startingQuantity, packed, packSize, packPrice, packCode, size, colour } = values;
  const { costPrice: _, salePrice = 0, ...details } = sharedDetails(values);
  const family = facts?.product.family ? { ...facts.product.family, size, colour } : null;
  return {
    ...details,
    ...costChange(values, before),
    id,
    name: family ? memberName(family) : name,
    codes,
    salePrice,
    startingQuantity,
    family,
    pack: packed && packSize ? { size: packSize, price: packPrice, code: packCode } : null,
  };
}

export function familyDraftOf(
  values: CheckedProduct,
  { id, before }: Saved,
  language: Language,
): FamilyDraft {
  const { axes, cells, quantities } = typedGrid(values, language);
  const old: Record<string, unknown> = before ? sharedDetails(before) : { lowStock: null };
  const changed = Object.entries(sharedDetails(values)).filter(([field, value]) => value !== old[field]);
  return {
    ...axes,
    id,
    name: values.name,
    changes: { ...Object.fromEntries(changed), ...costChange(values, before) },
    cells: cells.map((cell, index) => ({ ...cell, startingQuantity: quantities[index]?.data })),
  };
}
