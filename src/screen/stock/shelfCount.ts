import { kindOfUnit, requiredNumber } from '@/src/rules/fields';
import * as schemas from '@/src/rules/schemas';
import type { Language, Product } from '@/src/types/records';

/** Reads what was typed as a product's counted quantity. */
export const readCount = (product: Product, typed: string, language: Language) =>
  requiredNumber(kindOfUnit(product.unit), schemas.quantity, language).safeParse(typed);
