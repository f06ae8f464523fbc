// What each record adds to the reports, and the figures that follow from the sums.
import type { Money, PayMethod, RecordKind, ShopRecord } from '../types/records';
import { FIGURES, FLOWS, type Figure, type Figures, type Flow, type ProductSums } from '../types/reports';
import { fromKeys, sumOf } from './collections';
import { kindOf, kindsWhere } from './kinds';

const PARTS = fromKeys(
  kindsWhere(() => true),
  (kind) => {
    const { figures, money } = kindOf({ kind });
    return Object.entries({ ...figures, ...money }) as [Figure, (record: ShopRecord) => number][];
  },
);

/** Leaves out the figures to which the record adds nothing. */
export function figuresOf(record: ShopRecord): Partial<Figures> {
  const figures: Partial<Figures> = {};
  if (record.voidedAt !== null) return figures;
  for (const [figure, partOf] of PARTS[record.kind]) {
    const amount = partOf(record);
    if (amount !== 0) figures[figure] = amount;
  }
  return figures;
}

export const kindsBehind = (figure: Figure): RecordKind[] =>
  kindsWhere(({ figures, money }) => figures[figure] ?? money[figure]);

export const NO_FIGURES: Figures = fromKeys(FIGURES, () => 0);

export const sumFigures = (parts: Partial<Figures>[]): Figures =>
  fromKeys(FIGURES, (figure) => sumOf(parts, (part) => part[figure] ?? 0));

/** A sum in words: its figures, each added or taken away. */
export type Terms = readonly (readonly [Figure, 1 | -1])[];

export const sumTerms = (figures: Partial<Figures>, terms: Terms): Money =>
  sumOf(terms, ([figure, sign]) => sign * (figures[figure] ?? 0));

export const GROSS_TERMS: Terms = [
  ['sales', 1],
  ['returns', -1],
  ['cost', -1],
  ['returnedCost', 1],
];
export const EXPENSE_TERMS: Terms = [['expenses', -1]];
/** What lies between net earnings and the result. */
export const RESULT_TERMS: Terms = [
  ['income', 1],
  ['losses', -1],
  ['writeOffs', -1],
  ['sentBackGain', 1],
];

const FLOW_SIGNS: Record<Flow, 1 | -1> = {
  PaymentsIn: 1,
  Income: 1,
  SentBack: 1,
  PaymentsOut: -1,
  Refunds: -1,
  Purchases: -1,
  Expenses: -1,
};

/** All that came in and went out by one method. */
export const methodTerms = (method: PayMethod): Terms => [
  [method, 1],
  ...FLOWS.map((flow) => [`${method}${flow}`, FLOW_SIGNS[flow]] as const),
];

export const CASH_TERMS = methodTerms('cash');
export const OWN_CASH_TERMS: Terms = [
  ['putIn', 1],
  ['takenOut', -1],
];

export function withResults(figures: Figures) {
  const gross = sumTerms(figures, GROSS_TERMS);
  const net = gross + sumTerms(figures, EXPENSE_TERMS);
  const result = net + sumTerms(figures, RESULT_TERMS);
  return { ...figures, gross, net, result, cashChange: sumTerms(figures, CASH_TERMS) };
}

export type Results = ReturnType<typeof withResults>;

/** The revenue and profit of the lines whose cost is known, or null if there are none. Margins come from these. */
export function costedPart({ revenue, uncosted, cost }: Pick<ProductSums, 'revenue' | 'uncosted' | 'cost'>) {
  return revenue === uncosted && cost === 0
    ? null
    : { revenue: revenue - uncosted, profit: revenue - uncosted - cost };
}
