// What each record adds to the reports, and the figures that follow from the sums.
import type { DrawerCount, Line, Money, RecordKind, ShopRecord } from '../types/records';
import { FIGURES, type Figure, type Figures } from '../types/reports';
import { fromKeys, sumOf } from './collections';
import { worth } from './money';

/** On a return it is a difference of rounded running sums, like the refund. */
export const lineCost = ({ qty, returnedBefore, unitCost }: Line): Money =>
  worth(returnedBefore + Math.abs(qty), unitCost) - worth(returnedBefore, unitCost);

export const paysIn = ({ side, reason }: ShopRecord): boolean =>
  (side === 'customer') !== (reason === 'refund');

export function figuresOf(record: ShopRecord): Partial<Figures> {
  if (record.voidedAt !== null) return {};
  const { total, method, lines, cardPart, reason, side } = record;
  const inCash = method === 'cash' ? total : 0;
  switch (record.kind) {
    case 'sale':
      return {
        sales: total,
        saleCount: 1,
        cash: inCash - cardPart,
        card: method === 'card' ? total : cardPart,
        credit: method === 'credit' ? total : 0,
        cost: sumOf(lines, lineCost),
        uncosted: sumOf(lines, (line) => (line.unitCost === null ? line.net : 0)),
      };
    case 'return':
      return { returns: total, returnedCost: sumOf(lines, lineCost), cashRefunds: inCash };
    case 'purchase':
      return { purchases: total, cashPurchases: inCash };
    case 'payment':
      return {
        [side === 'customer' ? 'collected' : 'supplierPaid']: reason === 'refund' ? 0 : total,
        [paysIn(record) ? 'cashPaymentsIn' : 'cashPaymentsOut']: inCash,
      };
    case 'expense':
      return { expenses: total, cashExpenses: inCash };
    case 'entry':
      return { writeOffs: side === 'customer' && reason === 'writeOff' ? 0 - total : 0 };
    case 'adjust':
      return { losses: reason === 'count' ? 0 : sumOf(lines, lineCost) };
    default:
      return {};
  }
}

/** The kind of record behind each figure. */
export const KIND_BEHIND: Record<Figure, RecordKind> = {
  ...fromKeys(['sales', 'saleCount', 'cash', 'card', 'credit', 'cost', 'uncosted'], () => 'sale' as const),
  ...fromKeys(['returns', 'returnedCost', 'cashRefunds'], () => 'return' as const),
  ...fromKeys(['collected', 'supplierPaid', 'cashPaymentsIn', 'cashPaymentsOut'], () => 'payment' as const),
  ...fromKeys(['purchases', 'cashPurchases'], () => 'purchase' as const),
  ...fromKeys(['expenses', 'cashExpenses'], () => 'expense' as const),
  losses: 'adjust',
  writeOffs: 'entry',
};

export const sumFigures = (parts: Partial<Figures>[]): Figures =>
  fromKeys(FIGURES, (figure) => sumOf(parts, (part) => part[figure] ?? 0));

/** A sum in words: its figures, each added or taken away. */
export type Terms = readonly (readonly [Figure, 1 | -1])[];

export const GROSS_TERMS: Terms = [
  ['sales', 1],
  ['returns', -1],
  ['cost', -1],
  ['returnedCost', 1],
];
export const EXPENSE_TERMS: Terms = [['expenses', -1]];
export const LOSS_TERMS: Terms = [
  ['losses', -1],
  ['writeOffs', -1],
];
export const CASH_TERMS: Terms = [
  ['cash', 1],
  ['cashPaymentsIn', 1],
  ['cashPaymentsOut', -1],
  ['cashRefunds', -1],
  ['cashPurchases', -1],
  ['cashExpenses', -1],
];

export function withResults(figures: Figures) {
  const sum = (terms: Terms) => sumOf(terms, ([figure, sign]) => sign * figures[figure]);
  const gross = sum(GROSS_TERMS);
  const net = gross + sum(EXPENSE_TERMS);
  return { ...figures, gross, net, afterLosses: net + sum(LOSS_TERMS), cashChange: sum(CASH_TERMS) };
}

export type Results = ReturnType<typeof withResults>;

export const expectedInDrawer = (count: Omit<DrawerCount, 'day' | 'counted'>, cashChange: Money): Money =>
  count.openingFloat + cashChange + count.putIn - count.takenOut;
