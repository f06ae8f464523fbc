import type { Money, PartyType, RecordKind, VoidableKind } from './records';
import type { Figure } from './reports';

/** How much of a record goes to each figure that it bears on. */
export type FigureParts<Own> = { [Name in Figure]?: (record: Own) => number };

/**
 * How a record's lines and the product's cost bear on each other.
 * - `takes`: the lines are valued at the product's cost, and wait for it if it is unknown.
 * - `notes`: the lines show the product's cost, and have no value.
 * - `follows`: the lines have the cost of the parent's.
 * - `returns`: as `follows`, and the goods are averaged into the product's cost.
 * - `brings`: the lines have their own cost, which is averaged into the product's.
 * - `sets`: the line's cost becomes the product's.
 */
export type Costing = 'takes' | 'notes' | 'follows' | 'returns' | 'brings' | 'sets';

type Sign = 1 | 0 | -1;

export interface Goods {
  /** What the lines' quantities do to stock. */
  moves: Sign;
  costing: Costing;
}

export interface Description<Kind extends RecordKind, Own> {
  methods: readonly Own[keyof Own & 'method'][];
  reasons: readonly Own[keyof Own & 'reason'][] | 'parentKind';
  /** The side that its party is on, if it has one; `stated` where it must have one, and says the side itself. */
  party: PartyType | 'stated' | null;
  /** The kinds that its parent may be. Null allows it to have none. */
  parents: readonly (RecordKind | null)[];
  /** `lines` is the sum of the lines, which may be open ones, less the discount. */
  total: 'lines' | 'amount' | 'signed' | null;
  /** Null if it has no lines. A void moves its parent's goods back. */
  goods: Goods | 'reversed' | null;
  /** The costing of its void. `dropsOut`: both leave the history of costs. */
  voided: Kind extends VoidableKind ? 'follows' | 'returns' | 'dropsOut' : null;
  /** Whether the owner chooses its date, and can correct it. */
  correctable: boolean;
  /** What it adds to its party's balance. */
  balance(record: Own): Money;
  /** What its lines do to the products' figures, and its total to its party's volume. */
  sold: Sign;
  volume: Sign;
  figures: FigureParts<Own>;
  /** The figures that say where its money went. The drawer and the cash change are added up from these. */
  money: FigureParts<Own>;
}
