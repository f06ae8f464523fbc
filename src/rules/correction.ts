// A saved record as the draft that corrects it. Saved with nothing edited, it changes no figure.
import type { PaidNow, PurchaseDraft, PurchaseLineDraft, SaleDraft, SaleLineDraft } from '../types/drafts';
import type { Day, Line, RecordOf, ShopRecord } from '../types/records';
import { addDays, daysBetween } from './days';
import { priceOfLine } from './money';
import { standing } from './records';

/** The caller gives it a new id. */
type Correction<Draft> = Omit<Draft, 'id'>;

/** A chosen day as a draft holds it. Today moves on at midnight, but a correction without a day would keep its old one. */
export const draftDay = (chosen: Day, today: Day, corrects: string | undefined): Day | undefined =>
  chosen === today && !corrects ? undefined : chosen;

/** The dates that a correction starts from. What a wrong clock dated ahead is offered today, with the same term. */
export function correctedDates({ day, due }: ShopRecord, today: Day) {
  const shift = Math.min(daysBetween(day, today), 0);
  return { day: addDays(day, shift), due: due && addDays(due, shift) };
}

function replacingTrade(record: RecordOf<'sale' | 'purchase' | 'sendBack'>, children: ShopRecord[]) {
  const { id, day, note, partyId, method, due, instalments } = record;
  const [part] = standing(children, 'payment');
  const paidNow: PaidNow | null = part ? { amount: part.total, method: part.method } : null;
  return { corrects: id, day, note, partyId, method, due, instalments, paidNow };
}

const hasTypedTotal = (line: Line) => line.productId === null || line.total !== priceOfLine(line);

export function saleLineDraft(line: Line): SaleLineDraft {
  const { productId, name, unit, qty, packSize, unitPrice, listPrice } = line;
  const amount = hasTypedTotal(line) ? line.total : null;
  return { productId, name, unit, qty, packSize, unitPrice, listPrice, amount };
}

export const saleCorrection = (sale: RecordOf<'sale'>, children: ShopRecord[]): Correction<SaleDraft> => ({
  ...replacingTrade(sale, children),
  lines: sale.lines.map(saleLineDraft),
  discount: sale.discount === 0 ? null : { kind: 'amount', value: sale.discount },
  cardPart: sale.cardPart === 0 ? null : sale.cardPart,
  // The change was given for the sale as it stood, and stays on that one's receipt.
  tendered: null,
});

export function purchaseLineDraft(line: Line): PurchaseLineDraft {
  const { productId, name, qty, packSize } = line;
  const [costIs, cost] = hasTypedTotal(line)
    ? (['total', line.total] as const)
    : (['unit', line.unitPrice] as const);
  return { productId, name, qty, packSize, costIs, cost, newSalePrice: null };
}

export const purchaseCorrection = (
  record: RecordOf<'purchase' | 'sendBack'>,
  children: ShopRecord[],
): Correction<PurchaseDraft> => ({
  ...replacingTrade(record, children),
  lines: record.lines.map(purchaseLineDraft),
});
