// Going through one product's history of costs again. Filling in, correcting and repairing costs all do this.
import type { Money } from '../types/records';
import type { CostLine, CostStep } from '../types/storage';
import { KINDS } from './kinds';
import { costingOf, goodsOf, meet, type Holding } from './stock';

type Marks = Pick<CostStep, 'kind' | 'reason' | 'voidedAt' | 'replaced'>;

/** Whether the history goes on as if the record had never been entered. Its void drops out with it. */
export function dropsOut({ kind, reason, voidedAt, replaced }: Marks): boolean {
  if (replaced) return true;
  const isVoid = KINDS[kind].goods === 'reversed';
  return (
    (isVoid || voidedAt !== null) && KINDS[isVoid ? (reason as typeof kind) : kind].voided === 'dropsOut'
  );
}

/** A corrected cost comes before the record whose place it shares. */
const rankOf = (step: CostStep) => (goodsOf(step).costing === 'sets' ? 0 : 1);

export const inHistoryOrder = (steps: CostStep[]): CostStep[] =>
  [...steps].sort((a, b) => a.place - b.place || rankOf(a) - rankOf(b) || a.seq - b.seq);

/** The product's cost just before a step. Undefined for one that follows its parent, and so did not keep it. */
export function costMetBy(step: CostStep): Money | null | undefined {
  const { keeps } = costingOf(step);
  const [line] = step.lines;
  if (!keeps || !line) return undefined;
  return line.filledAt === null ? line[keeps] : null;
}

const withCost = (lines: CostLine[], unitCost: Money | null, filledAt: number | null) =>
  lines.map((line) => ({ ...line, unitCost, filledAt }));

const sameCosts = (a: CostLine, b: CostLine | undefined) =>
  a.unitCost === b?.unitCost && a.costBefore === b.costBefore && a.filledAt === b.filledAt;

/**
 * Goes through `history` from the stock that it starts with. `uncosted` are the earlier steps whose cost was still
 * unknown by then. Gives the cost at the end, and the steps whose lines changed.
 */
export function recosted(start: Holding, uncosted: CostStep[], history: CostStep[]) {
  const linesOf = new Map<CostStep, CostLine[]>();
  const atPlace = new Map<number | null, CostStep>();
  let waiting: CostStep[] = [];
  let stock = start;

  function pass(step: CostStep, lines: CostLine[]) {
    linesOf.set(step, lines);
    atPlace.set(step.place, step);
    if (lines[0]?.unitCost === null && costingOf(step).waits) waiting.push(step);
  }

  /** A line that follows has its parent's cost as it stands by now. */
  function unfilled(step: CostStep): CostLine[] {
    const parent = costingOf(step).keeps ? undefined : atPlace.get(step.parentPlace);
    if (parent) return withCost(step.lines, linesOf.get(parent)?.[0]?.unitCost ?? null, null);
    return step.lines.map((line) => ({ ...line, filledAt: null }));
  }

  for (const step of uncosted) if (costingOf(step).waits) pass(step, withCost(step.lines, null, null));
  for (const step of history) {
    const met = meet(step, unfilled(step), stock);
    stock = met.stock;
    pass(step, met.lines);
    if (!step.fillsCosts || stock.costPrice === null) continue;
    for (const earlier of waiting) linesOf.set(earlier, withCost(earlier.lines, stock.costPrice, step.place));
    waiting = [];
  }

  const changed = [...linesOf]
    .filter(([step, lines]) => !lines.every((line, index) => sameCosts(line, step.lines[index])))
    .map(([step, lines]): CostStep => ({ ...step, lines }));
  return { costPrice: stock.costPrice, changed };
}
