// Money that moves without goods.
import * as drafts from '../rules/draftSchemas';
import { dueTerms } from '../rules/dues';
import { checked, ensure } from '../rules/refusal';
import type { EntryDraft, ExpenseDraft, IncomeDraft, OwnCashDraft, PaymentDraft } from '../types/drafts';
import { newRecord, one, type Context } from './context';
import { enter } from './entering';

export async function recordPayment(context: Context, input: PaymentDraft) {
  const draft = checked(drafts.paymentDraft, input);
  const { amount: total, partyId, method } = draft;
  const reason = draft.refund ? 'refund' : 'settlement';
  return enter(context, draft, async ({ fields, party, old }) => {
    // A part paid now stays one while its party, day and direction do.
    const same = old?.partyId === partyId && old.day === fields.day && old.reason === reason;
    const parentId = same ? old.parentId : null;
    if (old && parentId !== null) {
      const parent = await one(context.tables.getRecords([parentId]));
      ensure(total <= Math.max(parent.total, old.total), 'paidNowTooBig');
    }
    const side = (await party(partyId)).type;
    return {
      record: newRecord(context, 'payment', { ...fields, partyId, side, parentId, method, reason, total }),
    };
  });
}

export async function recordEntry(context: Context, input: EntryDraft) {
  const draft = checked(drafts.entryDraft, input);
  const { amount, partyId, reason } = draft;
  return enter(context, draft, async ({ fields, party }) => {
    const owner = await party(partyId);
    const debt =
      reason === 'charge' ? { total: amount, ...dueTerms(draft, fields.day, owner) } : { total: -amount };
    return { record: newRecord(context, 'entry', { ...fields, ...debt, partyId, side: owner.type, reason }) };
  });
}

export async function recordExpense(context: Context, input: ExpenseDraft) {
  const { amount: total, category: reason, method, ...draft } = checked(drafts.expenseDraft, input);
  return enter(context, draft, async ({ fields }) => ({
    record: newRecord(context, 'expense', { ...fields, total, method, reason }),
  }));
}

export async function recordIncome(context: Context, input: IncomeDraft) {
  const { amount: total, method, ...draft } = checked(drafts.incomeDraft, input);
  return enter(context, draft, async ({ fields }) => ({
    record: newRecord(context, 'income', { ...fields, total, method }),
  }));
}

export async function recordOwnCash(context: Context, input: OwnCashDraft) {
  const { amount: total, reason, ...draft } = checked(drafts.ownCashDraft, input);
  return enter(context, draft, async ({ fields, old }) => {
    const parentId = old?.day === fields.day ? old.parentId : null;
    return { record: newRecord(context, 'ownCash', { ...fields, parentId, total, reason }) };
  });
}
