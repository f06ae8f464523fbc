import { z } from 'zod';
import { kindOfUnit, optionalNumber, requiredNumber } from '@/src/rules/fields';
import { purchaseAmounts } from '@/src/rules/purchase';
import * as schemas from '@/src/rules/schemas';
import type { PurchaseLineDraft } from '@/src/types/drafts';
import type { Language, Money, Product, Quantity, Unit } from '@/src/types/records';

/** A line being entered. Its cost is null until one is known. */
export interface GoodsLine extends Omit<PurchaseLineDraft, 'productId' | 'cost'> {
  key: string;
  product: Product;
  cost: Money | null;
}

export const goodsLine = (key: string, product: Product, qty: Quantity): GoodsLine => ({
  key,
  product,
  qty,
  packSize: null,
  costIs: 'unit',
  cost: product.costPrice,
  newSalePrice: null,
});

export const amountsOf = (line: GoodsLine) => purchaseAmounts({ ...line, cost: line.cost ?? 0 });

export const draftOf = ({ product, qty, costIs, cost, newSalePrice }: GoodsLine): PurchaseLineDraft => ({
  productId: product.id,
  qty,
  packSize: null,
  costIs,
  cost: cost ?? 0,
  newSalePrice,
});

export const lineFields = (unit: Unit, language: Language) =>
  z
    .object({
      qty: requiredNumber(kindOfUnit(unit), schemas.someQuantity, language),
      costIs: z.enum(['unit', 'total']),
      cost: requiredNumber('money', schemas.total, language),
      newSalePrice: optionalNumber('money', schemas.price, language),
    })
    .transform((line, context) => {
      const { unitCost, total } = purchaseAmounts({ ...line, packSize: null });
      const issue = (schemas.price.safeParse(unitCost).error ?? schemas.total.safeParse(total).error)
        ?.issues[0];
      if (issue) context.addIssue({ code: 'custom', path: ['cost'], message: issue.message });
      return line;
    });
