// The shape of a report, which the screens and the PDFs share.
import type { Day, DayRange, Money } from '../types/records';
import type { Figure, Grain, Highlights, SlowMover, Volume } from '../types/reports';
import type { Drawer } from './drawer';
import { CASH_TERMS, EXPENSE_TERMS, GROSS_TERMS, RESULT_TERMS, type Results, type Terms } from './figures';

export interface Bar {
  label: string;
  sales: Money;
  saleCount: number;
}

/** The three parts add up to the range's sales, or to its purchases less goods sent back. */
export interface Volumes {
  rows: Volume[];
  others: Money;
  unnamed: Money;
}

export interface Summary {
  range: DayRange;
  figures: Results;
  /** With `soFar`, only up to the present hour. */
  before: Results & { range: DayRange; soFar: boolean };
  grain: Grain;
  bars: Bar[];
}

/** What Reports opens with. No product's or party's totals are read for it. */
export interface Overview extends Summary {
  /** On the range's last day, or today if that is earlier. */
  drawer: Drawer;
  /** Whether a product was sold without a cost. An open amount cannot be given one. */
  needsCosts: boolean;
  /** The last day after today on which a record stands, which only a wrong clock brings about. */
  aheadDay: Day | null;
}

export interface Report extends Summary, Highlights {
  slowMovers: SlowMover[];
  customers: Volumes;
  suppliers: Volumes;
}

/** Nothing is compared with a span that had no sales. */
export const isCompared = ({ before }: Summary): boolean => before.saleCount > 0;

/** A line of a sum: a figure with its sign, or, without `figure`, the result so far. */
export interface SumLine {
  name: keyof Results;
  amount: Money;
  figure?: Figure;
}

const ALWAYS_SHOWN: Figure[] = ['sales', 'cost', 'expenses', 'cash'];

const linesOf = (figures: Results, terms: Terms): SumLine[] =>
  terms
    .filter(([figure]) => figures[figure] !== 0 || ALWAYS_SHOWN.includes(figure))
    .map(([figure, sign]) => ({ name: figure, figure, amount: sign * figures[figure] }));

const resultOf = (figures: Results, name: keyof Results): SumLine => ({ name, amount: figures[name] });

/** Empty when the result has no parts beyond net earnings. */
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

export const cashSum = (figures: Results): SumLine[] => [
  ...linesOf(figures, CASH_TERMS),
  resultOf(figures, 'cashChange'),
];

export const occasionalFigures = (figures: Results): Figure[] =>
  (['returns', 'supplierPaid', 'uncosted'] as const).filter((figure) => figures[figure] !== 0);
