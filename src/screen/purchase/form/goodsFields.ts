import { z } from 'zod';
import { optionalNumber, quantityField, requiredNumber, typedQuantity } from '@/src/rules/fields';
import type { LooseGoods } from '@/src/rules/goodsForm';
import { plainMoney } from '@/src/rules/numbers';
import { purchaseAmounts } from '@/src/rules/purchase';
import * as schemas from '@/src/rules/schemas';
import type { Language } from '@/src/types/settings';

export const typedGoods = (line: LooseGoods, language: Language) => ({
  name: line.name,
  qty: typedQuantity(line, language),
  cost: plainMoney(line.cost, language),
  newSalePrice: plainMoney(line.newSalePrice, language),
});

export const goodsFields = (line: LooseGoods, language: Language) =>
  z
    .object({
      name: schemas.label,
      qty: quantityField(line, language),
      cost: requiredNumber('money', line.productId === null ? schemas.amount : schemas.total, language),
      newSalePrice: optionalNumber('money', schemas.price, language),
    })
    .transform((typed, context) => {
      const { unitCost, total } = purchaseAmounts({ ...line, ...typed });
      const issue = (schemas.price.safeParse(unitCost).error ?? schemas.total.safeParse(total).error)
        ?.issues[0];
      if (issue) context.addIssue({ code: 'custom', path: ['cost'], message: issue.message });
      return { ...line, ...typed };
    });
