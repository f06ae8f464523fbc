import type { Product } from './products';
import {
  EXPENSE_CATEGORIES,
  METHODS,
  OWN_CASH_REASONS,
  PAY_METHODS,
  type Day,
  type Money,
  type PartyType,
  type Quantity,
  type Unit,
} from './records';

/** The ways, beside sales, in which money comes in or goes out. */
export const FLOWS = [
  'PaymentsIn',
  'Income',
  'SentBack',
  'PaymentsOut',
  'Refunds',
  'Purchases',
  'Expenses',
] as const;
export type Flow = (typeof FLOWS)[number];

/** The sums kept for every hour. Each report figure is one of these or follows from them. */
export const FIGURES = [
  'sales',
  'saleCount',
  ...METHODS,
  'cost',
  'uncosted',
  'returns',
  'returnedCost',
  'collected',
  'supplierPaid',
  'purchases',
  'sentBack',
  'sentBackGain',
  'expenses',
  'income',
  'losses',
  'ownUse',
  'countShort',
  'countOver',
  'writeOffs',
  ...OWN_CASH_REASONS,
  ...EXPENSE_CATEGORIES.map((category) => `${category}Spent` as const),
  ...PAY_METHODS.flatMap((method) => FLOWS.map((flow) => `${method}${flow}` as const)),
] as const;

export type Figure = (typeof FIGURES)[number];
export type Figures = Record<Figure, number>;

export type Grain = 'hour' | 'day' | 'month';

export interface Bucket extends Figures {
  /** The hour as two digits, the day, or the month as YYYY-MM. */
  label: string;
}

export interface ProductSums {
  qty: Quantity;
  revenue: Money;
  cost: Money;
  /** The part of the revenue whose cost is unknown. */
  uncosted: Money;
  /** How many sales held the product. */
  sales: number;
}

/** After discounts and returns. Open-amount lines share the row without a product. */
export interface ProductFigures extends ProductSums {
  productId: string | null;
  name: string;
  unit: Unit;
}

export const GROUPINGS = ['family', 'category'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** A family by its id, or a category by its `caseKey`. Null stands for all that has no category. */
export interface ProductGroup {
  by: Grouping;
  id: string | null;
}

/** Among families, a product that is in none is a row of its own, with its `productId`. */
export interface GroupFigures extends ProductFigures {
  groupId: string | null;
}

export const PERFORMANCE_SORTS = ['revenue', 'profit', 'qty', 'margin'] as const;
export type PerformanceSort = (typeof PERFORMANCE_SORTS)[number];

export interface Volume {
  partyId: string | null;
  name: string;
  amount: Money;
  count: number;
}

export interface SlowMover extends Product {
  lastSold: Day | null;
}

export interface Highlights {
  topByQuantity: ProductFigures[];
  topByRevenue: ProductFigures[];
}

/** What a list of a range's records can be about, beside a figure. A null id is no party, or open amounts. */
export type RecordSubject =
  | { about: 'hour'; hour: number }
  | { about: 'product'; id: string | null; name: string }
  | { about: PartyType; id: string | null; name: string }
  | { about: 'incomeAndExpenses' | 'counts' | 'anything' };

export interface StockSummary {
  count: number;
  low: number;
  archived: number;
  value: Money;
}

export interface LedgerSide {
  owed: Money;
  inCredit: Money;
  /** Those with an unsettled due date, however far off. */
  dueCount: number;
  /** Archived parties included. */
  count: number;
  archived: number;
}

export type Progress = (done: number, total: number) => void;
