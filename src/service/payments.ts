// Money that moves without goods.
import { checked } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import type { EntryDraft, ExpenseDraft, PaidNow, PaymentDraft } from '../types/drafts';
import type { Day, RecordKind, ShopRecord } from '../types/records';
import { activeParty, chosenDay, newRecord, type Context } from './context';
import { post } from './posting';

/** The part of a credit sale or purchase paid on the spot: an ordinary payment, linked to it. */
export function partPaid(context: Context, parent: ShopRecord, paidNow: PaidNow | null): ShopRecord[] {
  if (paidNow === null) return [];
  return [
    newRecord(context, 'payment', {
      parentId: parent.id,
      partyId: parent.partyId,
      side: parent.kind === 'sale' ? 'customer' : 'supplier',
      reason: 'settlement',
      method: paidNow.method,
      total: paidNow.amount,
    }),
  ];
}

async function postDated(
  context: Context,
  kind: RecordKind,
  fields: Partial<ShopRecord> & { id: string; day?: Day },
) {
  const { tables } = context;
  if (await tables.hasRecord(fields.id)) return;
  const side = fields.partyId ? (await activeParty(tables, fields.partyId)).type : null;
  await post(tables, [newRecord(context, kind, { ...fields, side, day: chosenDay(context, fields.day) })]);
}

export async function recordPayment(context: Context, draft: PaymentDraft) {
  const { amount, refund, ...fields } = checked(schemas.paymentDraft, draft);
  await postDated(context, 'payment', { ...fields, total: amount, reason: refund ? 'refund' : 'settlement' });
}

export async function recordEntry(context: Context, draft: EntryDraft) {
  const { amount, ...fields } = checked(schemas.entryDraft, draft);
  await postDated(context, 'entry', { ...fields, total: fields.reason === 'charge' ? amount : -amount });
}

export async function recordExpense(context: Context, draft: ExpenseDraft) {
  const { amount, category, ...fields } = checked(schemas.expenseDraft, draft);
  await postDated(context, 'expense', { ...fields, total: amount, reason: category });
}
