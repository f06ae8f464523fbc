import { z } from 'zod';
import { optionalNumber, quantityField, requiredNumber, typedQuantity } from '@/src/rules/fields';
import { plainMoney } from '@/src/rules/numbers';
import { Refusal, attempt } from '@/src/rules/refusal';
import { checkedLine } from '@/src/rules/sale';
import * as schemas from '@/src/rules/schemas';
import type { LooseLine } from '@/src/types/drafts';
import type { Language } from '@/src/types/settings';

export const percentField = (language: Language) => optionalNumber('percent', schemas.percent, language);

export function lineFields(line: LooseLine, byAmount: boolean, language: Language) {
  const unused = <Value>(value: Value) => z.string().transform(() => value);
  return z
    .object({
      name: schemas.label,
      qty: byAmount ? unused(line.qty) : quantityField(line, language),
      unitPrice: line.productId === null ? unused(0) : requiredNumber('money', schemas.price, language),
      amount: byAmount ? requiredNumber('money', schemas.amount, language) : unused(null),
      percentOff: percentField(language),
    })
    .transform(({ name, qty, unitPrice, amount }, context) => {
      const result = attempt(() => checkedLine<LooseLine>({ ...line, name, qty, unitPrice, amount }));
      if (!(result instanceof Refusal)) return result;
      context.addIssue({ code: 'custom', message: result.problem, path: [byAmount ? 'amount' : 'qty'] });
      return z.NEVER;
    });
}

/** A product priced 0 has its price still to be typed. */
export const typedPrice = ({ unitPrice, typed }: LooseLine, language: Language) =>
  unitPrice === 0 && !typed ? '' : plainMoney(unitPrice, language);

export const typedLine = (line: LooseLine, blank: boolean, language: Language) => ({
  name: line.name,
  qty: blank ? '' : typedQuantity(line, language),
  unitPrice: typedPrice(line, language),
  amount: plainMoney(line.amount, language),
  percentOff: '',
});
