// What must hold within one record, and between a record and its parent.
import { sumOf } from '../../rules/collections';
import { isVoidable, kindOf, sideOf } from '../../rules/kinds';
import { ONE, priceOfLine, share } from '../../rules/money';
import { TURNS } from '../../rules/records';
import { refundFor } from '../../rules/sale';
import type { Line, PartyType, ShopRecord } from '../../types/records';

/** Each fault by name, with whether the record is free of it. */
type Checks = Record<string, boolean>;

function shapeChecks(record: ShopRecord, partyType: PartyType | null): Checks {
  const { method, lines, seq, due } = record;
  const { methods, reasons, party, total, goods } = kindOf(record);
  return {
    'wrong method': methods.includes(method),
    'wrong reason': reasons === 'parentKind' || reasons.includes(record.reason),
    'wrong party':
      partyType === null ? party !== 'stated' && method !== 'credit' : partyType === sideOf(record),
    'wrong lines': goods === 'reversed' || lines.length > 0 === (goods !== null),
    'lines out of order': lines.every((line, index) => line.position === index),
    'line without a product':
      total === 'lines' || goods === 'reversed' || lines.every((line) => line.productId),
    'negative total': record.total >= 0 || total === 'signed',
    'cannot be voided': record.voidedAt === null || isVoidable(record),
    'out of place': record.place <= seq && record.turn <= seq && record.turn >= TURNS.dayBegan,
    'due too early': due === null || due >= record.day,
  };
}

function isPriced(line: Line): boolean {
  const { productId, qty, unitPrice, total } = line;
  if (productId === null || total === priceOfLine(line)) return true;
  return unitPrice > 0 && qty === share(total, ONE, unitPrice);
}

function tradeChecks(record: ShopRecord): Checks {
  const { lines, total, discount, cardPart, method, number } = record;
  const isSale = kindOf(record).sold > 0;
  if (kindOf(record).total !== 'lines') return { 'wrong number': number === null };
  if (!lines.every((line) => line.qty > 0)) return { 'line without a quantity': false };
  return {
    'wrong number': isSale === (number !== null),
    'lines do not add up': sumOf(lines, (line) => line.total) - discount === total,
    'discount is not spread': sumOf(lines, (line) => line.net) === total,
    'wrong line total': !isSale || lines.every((line) => isPriced(line) && line.net <= line.total),
    'wrong card part': cardPart === 0 || (method === 'cash' && cardPart < total),
  };
}

function parentChecks(record: ShopRecord, parent: ShopRecord | undefined): Checks {
  const { lines } = record;
  const { parents, goods, sold } = kindOf(record);
  if (!parent) return { 'no parent': record.parentId === null && parents.includes(null) };
  const follow = (fits: (line: Line, source: Line) => boolean) =>
    lines.every((line) => {
      const source = parent.lines[line.source ?? -1];
      return source?.productId === line.productId && source.tracked === line.tracked && fits(line, source);
    });
  const moved = (of: Line[]) => sumOf(of, (line) => (line.tracked ? line.qty : 0));

  if (goods === 'reversed') {
    return {
      'voids nothing': parent.kind === record.reason && parent.voidedAt !== null,
      'does not reverse its parent':
        follow((line, source) => line.qty === source.qty) &&
        moved(lines) === moved(parent.lines) &&
        record.replaced === parent.replaced,
    };
  }
  return {
    'wrong parent': parents.includes(parent.kind),
    'outlives its parent': parent.voidedAt === null || record.voidedAt !== null,
    'wrong refund':
      sold >= 0 ||
      follow(
        ({ returnedBefore, qty, net }, source) =>
          qty > 0 && returnedBefore + qty <= source.qty && net === refundFor(source, returnedBefore, qty),
      ),
  };
}

export function recordFaults(
  record: ShopRecord,
  partyType: PartyType | null,
  parent: ShopRecord | undefined,
): string[] {
  return [shapeChecks(record, partyType), tradeChecks(record), parentChecks(record, parent)].flatMap(
    (checks) => Object.keys(checks).filter((fault) => !checks[fault]),
  );
}
