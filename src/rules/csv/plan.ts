// What an import would do with each row.
import type { PartyDetails, ProductDraft } from '../../types/drafts';
import type { Party } from '../../types/parties';
import type { RowProblem } from './lines';

/** What a row gives another value, and an import leaves as it is. */
export type Kept = 'stock' | 'cost' | 'name' | 'packCode' | 'balance';

export interface PlannedRow<Draft> {
  line: number;
  /** Null for a new item. */
  before: (Draft & { archived: boolean }) | null;
  after: Draft;
  changed: (keyof Draft)[];
  kept: Kept[];
}

export interface Plan<Draft> {
  added: PlannedRow<Draft>[];
  updated: PlannedRow<Draft>[];
  unchanged: PlannedRow<Draft>[];
  problems: RowProblem[];
}

export type PlannedParty = PartyDetails & Pick<Party, 'balance' | 'owedSince'>;

export type ImportPlan =
  ({ kind: 'products' } & Plan<ProductDraft>) | ({ kind: 'parties' } & Plan<PlannedParty>);

export const changesOf = <Draft extends object>(before: Draft, after: Draft) =>
  (Object.keys(after) as (keyof Draft)[]).filter(
    (field) =>
      before[field] !== after[field] && JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );

export const keptOf = (reasons: Partial<Record<Kept, unknown>>) =>
  (Object.keys(reasons) as Kept[]).filter((kept) => reasons[kept]);

export const planOf = <Draft>(rows: PlannedRow<Draft>[], problems: RowProblem[]): Plan<Draft> => ({
  added: rows.filter(({ before }) => !before),
  updated: rows.filter(({ before, changed }) => before && changed.length > 0),
  unchanged: rows.filter(({ before, changed }) => before && changed.length === 0),
  problems: problems.sort((a, b) => a.line - b.line),
});
