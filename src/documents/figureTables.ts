// A report's figures as rows of words. The screens and the PDFs draw these same rows.
import type { Wording } from '@/lib/format';
import type { Tone } from '@/lib/theme/palettes';
import type { Results } from '@/src/rules/figures';
import {
  apartLines,
  cashSum,
  earningsSum,
  expenseSum,
  isUpperBound,
  methodSum,
  type SumLine,
} from '@/src/rules/sums';
import { PAY_METHODS, type PayMethod } from '@/src/types/records';
import type { Figure } from '@/src/types/reports';

export interface FigureRow {
  label: string;
  value: string;
  strong?: boolean;
  tone?: Tone;
  /** Set if the row has records behind it. */
  figure?: Figure;
}

export interface FigureTable {
  heading: string;
  rows: FigureRow[];
  note?: string;
}

export function figureRow(
  { name, amount, figure }: SumLine,
  figures: Results,
  { t, format }: Wording,
): FigureRow {
  const label = t(`reports.figures.${name}`);
  return {
    label: isUpperBound(name, figures) ? t('reports.atMost', { figure: label }) : label,
    value: name === 'saleCount' ? String(amount) : format.money(amount),
    strong: !figure,
    figure,
  };
}

/** A sum without lines gives no table. */
export function tableOf(
  sum: (figures: Results) => SumLine[],
  figures: Results,
  wording: Wording,
  words: Omit<FigureTable, 'rows'>,
): FigureTable[] {
  const rows = sum(figures).map((line) => figureRow(line, figures, wording));
  return rows.length > 0 ? [{ ...words, rows }] : [];
}

export const apartTables = (figures: Results, wording: Wording) =>
  tableOf(apartLines, figures, wording, { heading: wording.t('reports.apart') });

const methodTables = (method: PayMethod, figures: Results, wording: Wording) =>
  tableOf((all) => methodSum(all, method), figures, wording, {
    heading: wording.t(`methods.${method}`),
    note: method === 'cash' ? undefined : wording.t(`reports.checkAgainst.${method}`),
  });

/** Cash as it moves the drawer, and then the methods that the terminal and the bank can confirm. */
export const moneyTables = (figures: Results, wording: Wording) =>
  PAY_METHODS.flatMap((method) =>
    method === 'cash'
      ? tableOf(cashSum, figures, wording, { heading: wording.t('reports.drawer.cash') })
      : methodTables(method, figures, wording),
  );

export const BREAKDOWNS = {
  earnings(figures, wording) {
    const { t, format } = wording;
    const note =
      figures.uncosted > 0
        ? t('reports.uncostedHint', { amount: format.money(figures.uncosted) })
        : t('reports.earningsHint');
    return [
      ...tableOf(earningsSum, figures, wording, { heading: t('reports.breakdown.earnings'), note }),
      ...apartTables(figures, wording),
    ];
  },
  expenses: (figures, wording) =>
    tableOf(expenseSum, figures, wording, { heading: wording.t('reports.breakdown.expenses') }),
  methods: (figures, wording) => PAY_METHODS.flatMap((method) => methodTables(method, figures, wording)),
} satisfies Record<string, (figures: Results, wording: Wording) => FigureTable[]>;
