// The shape of a report, which the screens and the PDFs share.
import type { Day, DayRange, Money } from '../types/records';
import type { Grain, Highlights, SlowMover, Volume } from '../types/reports';
import type { Drawer } from './drawer';
import type { Results } from './figures';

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
