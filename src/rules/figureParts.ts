// The parts of a record that go to the reports' figures. `KINDS` says which kind has which.
import type { FigureParts } from '../types/kinds';
import {
  PAY_METHODS,
  type AdjustReason,
  type Line,
  type Method,
  type Money,
  type PartyType,
  type Reason,
  type RecordOf,
  type ShopRecord,
} from '../types/records';
import type { Flow } from '../types/reports';
import { fromKeys, sumOf } from './collections';
import { worth } from './money';

type Part = (record: ShopRecord) => Money;

/** On a return it is a difference of rounded running sums, like the refund. */
export const lineCost = ({ qty, returnedBefore, unitCost }: Line): Money =>
  worth(returnedBefore + Math.abs(qty), unitCost) - worth(returnedBefore, unitCost);

export const uncostedNet = ({ unitCost, net }: Line): Money => (unitCost === null ? net : 0);

export const total: Part = (record) => record.total;
export const cost: Part = ({ lines }) => sumOf(lines, lineCost);
export const uncosted: Part = ({ lines }) => sumOf(lines, uncostedNet);
/** Lines of unknown cost have none. */
export const gain: Part = (record) => record.total - uncosted(record) - cost(record);

const paidBy =
  (method: Method, part = total): Part =>
  (record) =>
    record.method === method ? part(record) : 0;

export const saleSplit: Record<Method, Part> = {
  cash: paidBy('cash', (sale) => sale.total - sale.cardPart),
  card: (sale) => (sale.method === 'card' ? sale.total : sale.cardPart),
  transfer: paidBy('transfer'),
  credit: paidBy('credit'),
};

const named = <Stem extends string, Ending extends string>(
  stems: readonly Stem[],
  ending: Ending,
  partOf: (stem: Stem) => Part,
) =>
  Object.fromEntries(stems.map((stem) => [stem + ending, partOf(stem)])) as Record<`${Stem}${Ending}`, Part>;

export const paidAs = (flow: Flow, part = total): FigureParts<ShopRecord> =>
  named(PAY_METHODS, flow, (method) => paidBy(method, part));

export const byReason = <Stem extends Reason, Ending extends string>(
  reasons: readonly Stem[],
  ending: Ending,
) => named(reasons, ending, (reason) => (record) => (record.reason === reason ? record.total : 0));

const paysIn = ({ side, reason }: ShopRecord): boolean => (side === 'customer') !== (reason === 'refund');

export const paymentFlows = {
  ...paidAs('PaymentsIn', (payment) => (paysIn(payment) ? payment.total : 0)),
  ...paidAs('PaymentsOut', (payment) => (paysIn(payment) ? 0 : payment.total)),
};

export const settledBy = (side: PartyType) => (payment: RecordOf<'payment'>) =>
  payment.side === side && payment.reason === 'settlement' ? payment.total : 0;

export const writtenOff = (entry: RecordOf<'entry'>): Money =>
  entry.side === 'customer' && entry.reason === 'writeOff' ? 0 - entry.total : 0;

const ADJUSTED = ['losses', 'ownUse', 'countShort', 'countOver'] as const;

const FIGURE_OF: Record<AdjustReason, (line: Line) => (typeof ADJUSTED)[number] | null> = {
  loss: () => 'losses',
  damage: () => 'losses',
  own: () => 'ownUse',
  count: ({ baseline, qty }) => (baseline ? null : qty < 0 ? 'countShort' : 'countOver'),
};

export const adjusted = fromKeys(
  ADJUSTED,
  (figure) =>
    ({ reason, lines }: RecordOf<'adjust'>) =>
      sumOf(lines, (line) => (FIGURE_OF[reason](line) === figure ? lineCost(line) : 0)),
);
