// The cart's live total and the saved sale both come from here.
import type { Discount, PaidNow, SaleDraft, SaleLineDraft } from '../types/drafts';
import type { Line, Method, Money, Quantity, ShopRecord } from '../types/records';
import { sumOf } from './collections';
import { LIMITS } from './limits';
import { HUNDRED_PERCENT, ONE, fitsUnit, isWeighed, priceOfLine, share, spread } from './money';
import { lineAfter, standing } from './records';
import { checked, ensure } from './refusal';
import * as schemas from './schemas';

export const lineTotal = (line: SaleLineDraft): Money => line.amount ?? priceOfLine(line);

/** Refuses a part of a piece, a box or a pack. */
export function ensureWhole({ qty, unit, packSize, name }: Pick<Line, 'qty' | 'unit' | 'packSize' | 'name'>) {
  ensure(packSize === null || qty % packSize === 0, 'wholePacks', name);
  ensure(fitsUnit(qty, unit), 'badCount', name);
}

/** For a sale or a purchase. */
export function ensurePaidNowFits(paidNow: PaidNow | null, method: Method, total: Money): void {
  if (paidNow === null) return;
  ensure(method === 'credit', 'invalid');
  ensure(paidNow.amount <= total, 'paidNowTooBig');
}

/** All that a line without a product holds beside its amount and its label. */
export const NO_PRODUCT = {
  productId: null,
  unit: 'piece',
  qty: ONE,
  packSize: null,
  unitPrice: 0,
  listPrice: null,
} as const;

/** The line with its quantity settled, or a refusal. */
export function checkedLine<Draft extends SaleLineDraft>(line: Draft): Draft {
  if (line.productId === null) {
    ensure(line.amount !== null, 'aboveZero');
    return { ...line, ...NO_PRODUCT };
  }
  let { qty } = line;
  if (line.amount !== null) {
    ensure(isWeighed(line.unit) && line.packSize === null, 'badCount', line.name);
    ensure(line.unitPrice > 0, 'amountNeedsPrice', line.name);
    qty = share(line.amount, ONE, line.unitPrice);
    ensure(qty > 0, 'amountTooSmall', line.name);
  }
  checked(schemas.someQuantity, qty, line.name);
  ensureWhole({ ...line, qty });
  ensure(lineTotal(line) <= LIMITS.total, 'totalTooBig', line.name);
  return { ...line, qty };
}

export function saleTotals(lines: SaleLineDraft[], offer: Discount | null) {
  const subtotal = sumOf(lines, lineTotal);
  const discount =
    offer?.kind === 'percent' ? share(subtotal, offer.value, HUNDRED_PERCENT) : (offer?.value ?? 0);
  return { subtotal, discount, total: Math.max(subtotal - discount, 0) };
}

export const cashDue = (total: Money, cardPart: Money | null): Money => total - (cardPart ?? 0);

/** What changes hands: in an exchange, only the difference. Below zero, it goes back to the customer. */
export const amountDue = (total: Money, { exchange }: Pick<SaleDraft, 'exchange'>): Money =>
  total - (exchange?.refund ?? 0);

/** Null if no cash was handed over, and below zero if it was too little. */
export const changeDue = (
  due: Money,
  { cardPart, tendered }: Pick<SaleDraft, 'cardPart' | 'tendered'>,
): Money | null => (tendered === null ? null : tendered - cashDue(due, cardPart));

/** Checks the sale as a whole and gives each line its share of the discount. */
export function pricedSale(draft: SaleDraft) {
  const lines = draft.lines.map(checkedLine);
  const { subtotal, discount, total } = saleTotals(lines, draft.discount);
  const { method, cardPart } = draft;
  const change = changeDue(amountDue(total, draft), draft);
  ensure(subtotal <= LIMITS.total, 'totalTooBig');
  ensure(discount <= subtotal, 'discountTooBig');
  ensure(method !== 'credit' || draft.partyId !== null, 'needsCustomer');
  ensure(
    cardPart === null || (method === 'cash' && cardPart > 0 && cardPart < amountDue(total, draft)),
    'badCardPart',
  );
  ensure(change === null || (method === 'cash' && change >= 0), 'tenderedTooLittle');
  ensurePaidNowFits(draft.paidNow, method, total);

  const shares = spread(discount, lines.map(lineTotal));
  return {
    discount,
    total,
    lines: lines.map((line, index) => {
      const full = lineTotal(line);
      return { total: full, net: full - (shares[index] ?? 0), ...line };
    }),
  };
}

const BANKNOTES = [200, 100, 50, 20, 10, 5].map((note) => note * 100);
const NOTE_BUTTONS = 4;

/** The round sums that a customer is likely to hand over. Notes that make up the exact sum need no change. */
export function likelyNotes(due: Money): Money[] {
  const sums = new Set(BANKNOTES.map((note) => Math.ceil(due / note) * note));
  sums.delete(due);
  return [...sums].slice(0, NOTE_BUTTONS).sort((a, b) => a - b);
}

/** How much of each of a sale's lines has come back, by position. */
export function returnedQuantities(children: ShopRecord[]): Map<number | null, Quantity> {
  const returned = new Map<number | null, Quantity>();
  for (const { source, qty } of standing(children, 'return').flatMap((record) => record.lines)) {
    returned.set(source, (returned.get(source) ?? 0) + qty);
  }
  return returned;
}

/** The sale's lines that have not all come back. */
export function leftToReturn({ lines }: ShopRecord, children: ShopRecord[]) {
  const returned = returnedQuantities(children);
  return lines.flatMap((line) => {
    const before = returned.get(line.position) ?? 0;
    return before < line.qty ? { line, before, left: line.qty - before } : [];
  });
}

/** A credit sale goes back to the account while the customer owes anything. Once it is paid, the money goes back. */
export const usualRefund = (method: Method, balance: Money): Method =>
  method === 'credit' && balance <= 0 ? 'cash' : method;

/** Part refunds are differences of rounded running sums, so that they add up to the line. */
export const refundFor = (sold: Line, before: Quantity, qty: Quantity): Money =>
  share(sold.net, before + qty, sold.qty) - share(sold.net, before, sold.qty);

/** A return's lines are stored after their sale's discount, so its own line gives what they came to before it. */
export function beforeDiscount(line: Line, parent: ShopRecord | null): Money {
  const sold = line.source === null ? undefined : parent?.lines[line.source];
  return sold
    ? Math.max(refundFor({ ...sold, net: sold.total }, line.returnedBefore, line.qty), line.net)
    : line.total;
}

/** Of a sale, or of the part of one that a return took back. */
export const discountIn = ({ lines }: ShopRecord, parent: ShopRecord | null): Money =>
  sumOf(lines, (line) => beforeDiscount(line, parent) - line.net);

/** What the customer saved against the list prices, the discount included. */
export const savingIn = ({ lines }: ShopRecord): Money =>
  sumOf(
    lines,
    (line) =>
      (line.listPrice === null ? line.total : priceOfLine({ ...line, unitPrice: line.listPrice })) - line.net,
  );

export function returnLines(
  sale: ShopRecord,
  children: ShopRecord[],
  wanted: { position: number; qty: Quantity }[],
): Line[] {
  const returned = returnedQuantities(children);
  return wanted.map(({ position, qty }, index) => {
    const sold = sale.lines[position];
    ensure(sold, 'notFound');
    const before = returned.get(position) ?? 0;
    ensure(fitsUnit(qty, sold.unit), 'badCount', sold.name);
    ensure(before + qty <= sold.qty, 'returnTooMuch', sold.name);
    returned.set(position, before + qty);
    const net = refundFor(sold, before, qty);
    return lineAfter(sold, index, {
      qty,
      packSize: sold.packSize,
      unitPrice: sold.unitPrice,
      total: net,
      net,
      returnedBefore: before,
    });
  });
}
