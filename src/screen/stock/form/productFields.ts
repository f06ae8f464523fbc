import { z } from 'zod';
import { kindOfUnit, optionalNumber, requiredNumber } from '@/src/rules/fields';
import { plainMoney, plainQuantity } from '@/src/rules/numbers';
import * as schemas from '@/src/rules/schemas';
import type { Language, Product, Unit } from '@/src/types/records';

const hiddenNumber = z.string().transform(() => null);

/** The unit decides how quantities are read; an untracked product shows no quantity fields. */
export function productFields({ unit, tracked }: { unit: Unit; tracked: boolean }, language: Language) {
  const quantity = tracked ? optionalNumber(kindOfUnit(unit), schemas.quantity, language) : hiddenNumber;
  return schemas.productDetails.extend({
    salePrice: requiredNumber('money', schemas.price, language),
    costPrice: optionalNumber('money', schemas.price, language),
    startingQuantity: quantity,
    lowStock: quantity,
  });
}

export type TypedProduct = z.input<ReturnType<typeof productFields>>;
export type CheckedProduct = z.output<ReturnType<typeof productFields>>;

export const BLANK_PRODUCT: TypedProduct = {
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
  name: product.name,
  code: product.code ?? '',
  unit: product.unit,
  salePrice: plainMoney(product.salePrice, language),
  costPrice: product.costPrice === null ? '' : plainMoney(product.costPrice, language),
  startingQuantity: '',
  lowStock: product.lowStock === null ? '' : plainQuantity(product.lowStock, language),
  warnLow: product.warnLow,
  tracked: product.tracked,
  category: product.category ?? '',
});
