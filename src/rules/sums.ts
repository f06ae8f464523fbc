// A report's figures as sums that an owner can follow line by line.
import { EXPENSE_CATEGORIES, METHODS, type Method, type Money, type PayMethod } from '../types/records';
import type { Figure, Figures } from '../types/reports';
import { sumOf } from './collections';
import {
  CASH_TERMS,
  EXPENSE_TERMS,
  GROSS_TERMS,
  OWN_CASH_TERMS,
  RESULT_TERMS,
  methodTerms,
  type Results,
  type Terms,
} from './figures';

/** A figure with its sign, or, without `figure`, a total. */
export interface SumLine {
  name: keyof Results | 'netSales' | 'received' | 'paid';
  amount: Money;
  figure?: Figure;
}

const ALWAYS_SHOWN: Figure[] = ['sales', 'cost', 'expenses', 'cash', 'saleCount', 'collected', 'purchases'];

const linesOf = (figures: Figures, terms: Terms): SumLine[] =>
  terms
    .filter(([figure]) => figures[figure] !== 0 || ALWAYS_SHOWN.includes(figure))
    .map(([figure, sign]) => ({ name: figure, figure, amount: sign * figures[figure] }));

const listed = (figures: Figures, names: Figure[]) =>
  linesOf(
    figures,
    names.map((name) => [name, 1]),
  );

const resultOf = (figures: Results, name: keyof Results): SumLine => ({ name, amount: figures[name] });

/** One line is its own total. */
const withTotal = (lines: SumLine[], name: SumLine['name']): SumLine[] =>
  lines.length > 1 ? [...lines, { name, amount: sumOf(lines, (line) => line.amount) }] : lines;

/** Lines of unknown cost count as costing nothing, so these can only turn out lower. */
export const isUpperBound = (name: SumLine['name'], { uncosted }: Figures): boolean =>
  uncosted > 0 && ['gross', 'net', 'result'].includes(name);

export const netSales = ({ sales, returns }: Figures): Money => sales - returns;

/** A shop that takes no transfers does not see them. */
export const splitMethods = (figures: Figures): Method[] =>
  METHODS.filter((method) => method !== 'transfer' || figures.transfer !== 0);

export const salesSum = (figures: Results): SumLine[] => [
  ...splitMethods(figures).map((figure) => ({ ...resultOf(figures, figure), figure })),
  resultOf(figures, 'sales'),
  ...linesOf(figures, [['returns', -1]]),
  ...(figures.returns === 0 ? [] : [{ name: 'netSales', amount: netSales(figures) } as const]),
];

export const tradeLines = (figures: Figures): SumLine[] =>
  listed(figures, ['saleCount', 'collected', 'purchases', 'expenses', 'returns', 'sentBack', 'supplierPaid']);

/** From net earnings on. Empty when the result has no other parts. */
export function resultSum(figures: Results): SumLine[] {
  const parts = linesOf(figures, RESULT_TERMS);
  return parts.length > 0 ? [...parts, resultOf(figures, 'result')] : [];
}

export const earningsSum = (figures: Results): SumLine[] => [
  ...linesOf(figures, GROSS_TERMS),
  resultOf(figures, 'gross'),
  ...linesOf(figures, EXPENSE_TERMS),
  resultOf(figures, 'net'),
  ...resultSum(figures),
];

export const apartLines = (figures: Figures): SumLine[] =>
  listed(figures, ['ownUse', 'countShort', 'countOver']);

export const expenseSum = (figures: Figures): SumLine[] =>
  withTotal(
    listed(
      figures,
      EXPENSE_CATEGORIES.map((category) => `${category}Spent` as const),
    ),
    'expenses',
  );

export function methodSum(figures: Figures, method: PayMethod): SumLine[] {
  const side = (wanted: 1 | -1) =>
    linesOf(
      figures,
      methodTerms(method).filter(([, sign]) => sign === wanted),
    );
  return [...withTotal(side(1), 'received'), ...withTotal(side(-1), 'paid')];
}

/** The owner's own cash follows the change, of which it is no part. */
export const cashSum = (figures: Results): SumLine[] => [
  ...linesOf(figures, CASH_TERMS),
  resultOf(figures, 'cashChange'),
  ...linesOf(figures, OWN_CASH_TERMS),
];
