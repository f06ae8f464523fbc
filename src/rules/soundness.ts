// What must hold within one record, and between a record and its parent.
import {
  ADJUST_REASONS,
  ENTRY_REASONS,
  EXPENSE_CATEGORIES,
  METHODS,
  PAYMENT_REASONS,
  PAY_METHODS,
  SALE_METHODS,
  VOIDABLE_KINDS,
  type Line,
  type Method,
  type PartyType,
  type Reason,
  type RecordKind,
  type ShopRecord,
} from '../types/records';
import { sumOf } from './collections';
import { ONE, share, worth } from './money';
import { refundFor } from './sale';

interface Shape {
  methods?: readonly Method[];
  reasons?: readonly Reason[];
  /** The side that its party is on; `own` where the record says so itself. */
  side?: PartyType | 'own';
  hasLines?: true;
}

const SHAPES: Record<Exclude<RecordKind, 'void'>, Shape> = {
  sale: { methods: SALE_METHODS, side: 'customer', hasLines: true },
  return: { methods: SALE_METHODS, side: 'customer', hasLines: true },
  purchase: { methods: METHODS, side: 'supplier', hasLines: true },
  payment: { methods: PAY_METHODS, reasons: PAYMENT_REASONS, side: 'own' },
  entry: { reasons: ENTRY_REASONS, side: 'own' },
  expense: { methods: PAY_METHODS, reasons: EXPENSE_CATEGORIES },
  opening: { side: 'own' },
  start: { hasLines: true },
  adjust: { reasons: ADJUST_REASONS, hasLines: true },
  cost: { hasLines: true },
};

/** Each fault by name, with whether the record is free of it. */
type Checks = Record<string, boolean>;

const oneOf = <Value>(allowed: readonly Value[] | undefined, value: Value | null) =>
  allowed ? value !== null && allowed.includes(value) : value === null;

function shapeChecks(record: ShopRecord, shape: Shape, partyType: PartyType | null): Checks {
  const { kind, method, lines } = record;
  const side = shape.side === 'own' ? record.side : shape.side;
  return {
    'wrong method': oneOf(shape.methods, method),
    'wrong reason': oneOf(shape.reasons, record.reason),
    'wrong party': partyType === null ? shape.side !== 'own' && method !== 'credit' : partyType === side,
    'wrong lines': lines.length > 0 === (shape.hasLines ?? false),
    'negative total': record.total >= 0 || kind === 'entry' || kind === 'opening',
    'line without a product': kind === 'sale' || kind === 'return' || lines.every((line) => line.productId),
  };
}

function isPriced({ productId, qty, unitPrice, total }: Line): boolean {
  if (productId === null || total === worth(qty, unitPrice)) return true;
  return unitPrice > 0 && qty === share(total, ONE, unitPrice);
}

function tradeChecks({ kind, lines, total, discount, cardPart, method }: ShopRecord): Checks {
  if (kind !== 'sale' && kind !== 'return' && kind !== 'purchase') return {};
  if (!lines.every((line) => line.qty > 0)) return { 'line without a quantity': false };
  return {
    'lines do not add up': sumOf(lines, (line) => line.total) - discount === total,
    'discount is not spread': kind === 'purchase' || sumOf(lines, (line) => line.net) === total,
    'wrong line total': kind !== 'sale' || lines.every((line) => isPriced(line) && line.net <= line.total),
    'wrong card part': cardPart === 0 || (method === 'cash' && cardPart < total),
  };
}

function parentChecks(record: ShopRecord, parent: ShopRecord | undefined): Checks {
  const { kind, lines } = record;
  if (!parent) return { 'no parent': record.parentId === null && kind !== 'return' && kind !== 'void' };
  const follow = (fits: (line: Line, source: Line) => boolean) =>
    lines.every((line) => {
      const source = parent.lines[line.source ?? -1];
      return source?.productId === line.productId && source.tracked === line.tracked && fits(line, source);
    });
  const moved = (of: Line[]) => sumOf(of, (line) => (line.tracked ? line.qty : 0));

  if (kind === 'void') {
    return {
      'voids nothing': parent.kind === record.reason && parent.voidedAt !== null,
      'does not reverse its parent':
        follow((line, source) => line.qty === source.qty) && moved(lines) === moved(parent.lines),
    };
  }
  return {
    'wrong parent':
      (kind === 'return' && parent.kind === 'sale') ||
      (kind === 'payment' && (parent.kind === 'sale' || parent.kind === 'purchase')),
    'outlives its parent': parent.voidedAt === null || record.voidedAt !== null,
    'wrong refund': follow(
      ({ returnedBefore, qty, net }, sold) =>
        qty > 0 && returnedBefore + qty <= sold.qty && net === refundFor(sold, returnedBefore, qty),
    ),
  };
}

export function recordFaults(
  record: ShopRecord,
  partyType: PartyType | null,
  parent: ShopRecord | undefined,
): string[] {
  const { kind } = record;
  const checks: Checks = {
    'wrong number': (kind === 'sale') === (record.number !== null),
    'cannot be voided': record.voidedAt === null || oneOf<RecordKind>(VOIDABLE_KINDS, kind),
    'lines out of order': record.lines.every((line, index) => line.position === index),
    ...(kind === 'void' ? {} : shapeChecks(record, SHAPES[kind], partyType)),
    ...tradeChecks(record),
    ...parentChecks(record, parent),
  };
  return Object.keys(checks).filter((fault) => !checks[fault]);
}
