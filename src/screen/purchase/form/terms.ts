import { requiredNumber } from '@/src/rules/fields';
import * as schemas from '@/src/rules/schemas';
import type { PurchaseDraft } from '@/src/types/drafts';
import type { Language, Money, PayMethod } from '@/src/types/records';

export const PLANS = ['paidNow', 'onAccount', 'partPaid'] as const;

/** How a purchase is paid, as entered. */
export interface PaymentTerms {
  plan: (typeof PLANS)[number];
  method: PayMethod;
  part: string;
}

type Payment = Pick<PurchaseDraft, 'method' | 'paidNow'>;

/** The payment, or the problem with the part paid. */
export function readTerms(
  { plan, method, part }: PaymentTerms,
  total: Money,
  language: Language,
): { payment?: Payment; problem?: string } {
  if (plan !== 'partPaid')
    return { payment: { method: plan === 'paidNow' ? method : 'credit', paidNow: null } };
  const amount = requiredNumber(
    'money',
    schemas.amount.max(total, schemas.says('paidNowTooBig')),
    language,
  ).safeParse(part);
  return amount.success
    ? { payment: { method: 'credit', paidNow: { amount: amount.data, method } } }
    : { problem: amount.error.issues[0]?.message };
}
