import { z } from 'zod';
import { PLAIN_PRODUCT } from '@/src/rules/blanks';
import { kindOfUnit, optionalNumber, requiredNumber } from '@/src/rules/fields';
import { plainMoney, plainQuantity } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import type { Language, Product, Unit } from '@/src/types/records';

const hiddenNumber = z.string().transform(() => null);

/** The unit decides how quantities are read; an untracked product shows no quantity fields. */
export function productFields({ unit, tracked }: { unit: Unit; tracked: boolean }, language: Language) {
  const quantity = tracked ? optionalNumber(kindOfUnit(unit), schemas.quantity, language) : hiddenNumber;
  return schemas.productDetails.extend({
    code: schemas.shortText,
    salePrice: requiredNumber('money', schemas.price, language),
    costPrice: optionalNumber('money', schemas.price, language),
    startingQuantity: quantity,
    lowStock: quantity,
  });
}

export type TypedProduct = z.input<ReturnType<typeof productFields>>;
export type CheckedProduct = z.output<ReturnType<typeof productFields>>;

export const BLANK_PRODUCT: TypedProduct = {
  ...PLAIN_PRODUCT,
  name: '',
  code: '',
  unit: 'piece',
  salePrice: '',
  costPrice: '',
  startingQuantity: '',
  lowStock: '',
  warnLow: true,
  tracked: true,
  category: '',
};

export const typedProduct = (product: Product, language: Language): TypedProduct => ({
  ...product,
  code: product.codes[0] ?? '',
  unit: product.unit,
  salePrice: plainMoney(product.salePrice, language),
  costPrice: product.costPrice === null ? '' : plainMoney(product.costPrice, language),
  startingQuantity: '',
  lowStock: product.lowStock === null ? '' : plainQuantity(product.lowStock, language),
  warnLow: product.warnLow,
  tracked: product.tracked,
  category: product.category ?? '',
});
