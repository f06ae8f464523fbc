/** Whole minor units: kuruş or cents. */
export type Money = number;
/** Whole thousandths of a unit. */
export type Quantity = number;
/** A local calendar day, YYYY-MM-DD. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const UNITS = ['piece', 'kg', 'litre', 'metre', 'box'] as const;
export const PARTY_TYPES = ['customer', 'supplier'] as const;
export const PAY_METHODS = ['cash', 'card', 'transfer'] as const;
/** `credit` means on the party's account, for purchases and returns too. */
export const METHODS = [...PAY_METHODS, 'credit'] as const;
export const EXPENSE_CATEGORIES = ['rent', 'wages', 'utilities', 'transport', 'other'] as const;
export const ADJUST_REASONS = ['count', 'loss', 'damage', 'own'] as const;
export const ENTRY_REASONS = ['charge', 'writeOff', 'correction'] as const;
/** A refund is any payment the other way, cash lent included. */
export const PAYMENT_REASONS = ['settlement', 'refund'] as const;
export const OWN_CASH_REASONS = ['putIn', 'takenOut'] as const;
export const DRAWER_REASONS = ['dayBegan', 'counted'] as const;

export type Unit = (typeof UNITS)[number];
export type PartyType = (typeof PARTY_TYPES)[number];
export type PayMethod = (typeof PAY_METHODS)[number];
export type Method = (typeof METHODS)[number];
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type AdjustReason = (typeof ADJUST_REASONS)[number];
export type EntryReason = (typeof ENTRY_REASONS)[number];
export type OwnCashReason = (typeof OWN_CASH_REASONS)[number];

export interface Line {
  position: number;
  /** Null on an open-amount line. */
  productId: string | null;
  name: string;
  unit: Unit;
  /** In the product's unit, on a line in packs too. Signed on `start` and `adjust` records. */
  qty: Quantity;
  /** Set on a line in packs, whose prices are those of one pack. */
  packSize: Quantity | null;
  unitPrice: Money;
  /** On a sale: the list price, if the line was sold under it. On a purchase: the sale price that it set. */
  listPrice: Money | null;
  /** On a purchase that set a sale price: the one that it replaced. */
  priceBefore: Money | null;
  total: Money;
  /** The total less this line's share of the discount. */
  net: Money;
  unitCost: Money | null;
  /** On a purchase or a typed cost: the cost that it met. */
  costBefore: Money | null;
  /** If the cost was unknown at first: the place of the record that filled it in. */
  filledAt: number | null;
  /** Whether this line moved stock. */
  tracked: boolean;
  /** Whether this line made a blank quantity real. Such a count has no value. */
  baseline: boolean;
  /** On a return or a void: the position of the parent's line. */
  source: number | null;
  /** On a return: how much of the sale's line had come back already. */
  returnedBefore: Quantity;
}

/** How a product was last bought. */
export interface LastBought extends Pick<Line, 'packSize' | 'unitPrice' | 'unitCost'> {
  productId: string;
  partyId: string | null;
}

export interface Stamp {
  createdAt: string;
  day: Day;
  hour: number;
}

interface EveryRecord extends Stamp {
  id: string;
  /** Entry order. */
  seq: number;
  /** Where it stands in the history of costs: its own `seq`, or the place of what it corrects. */
  place: number;
  /** Where it stands among its day's counts: its own `seq`, or as `TURNS` says. */
  turn: number;
  total: Money;
  /** The party's balance when it was entered, if it changed that balance. Receipts print it. */
  balanceBefore: Money | null;
  note: string | null;
  voidedAt: string | null;
  /** A correction took its place. Its void is marked too. */
  replaced: boolean;
  lines: Line[];
}

/** What a record holds in the fields that its kind does not use. */
interface Unused {
  number: null;
  partyId: null;
  side: null;
  parentId: null;
  method: null;
  reason: null;
  discount: 0;
  cardPart: 0;
  tendered: null;
  due: null;
  instalments: 1;
  fillsCosts: false;
  expected: null;
}

interface Traded {
  partyId: string | null;
  method: Method;
}

interface InLedger {
  partyId: string;
  side: PartyType;
}

export interface DueTerms {
  due: Day | null;
  /** Monthly, from the due date. */
  instalments: number;
}

interface SetsCost {
  /** Whether earlier lines of unknown cost take its cost. Those entered in format 1 never did. */
  fillsCosts: boolean;
}

interface VoidableHoldings {
  sale: Traded &
    DueTerms & {
      number: number;
      /** In an exchange: its return. */
      parentId: string | null;
      discount: Money;
      cardPart: Money;
      /** Cash handed over. Printed, never counted. */
      tendered: Money | null;
    };
  return: Traded & { parentId: string };
  purchase: Traded & DueTerms & SetsCost;
  sendBack: Traded;
  /** Its parent is the sale or purchase with which it was paid. */
  payment: InLedger & {
    parentId: string | null;
    method: PayMethod;
    reason: (typeof PAYMENT_REASONS)[number];
  };
  entry: InLedger & DueTerms & { reason: EntryReason };
  expense: { method: PayMethod; reason: ExpenseCategory };
  income: { method: PayMethod };
  /** Its parent is the count with which it was saved. */
  ownCash: { parentId: string | null; reason: OwnCashReason };
  /** The total is what was counted. Nothing is expected of the first count. */
  drawer: { reason: (typeof DRAWER_REASONS)[number]; expected: Money | null };
  /** Its parent is the back-dated record that it offsets, so that a count stands. */
  adjust: { parentId: string | null; reason: AdjustReason };
}

export type VoidableKind = keyof VoidableHoldings;

/** What each kind holds. `KINDS` in the rules says what it does. */
interface Holdings extends VoidableHoldings {
  opening: InLedger;
  start: object;
  cost: SetsCost;
  void: { parentId: string; reason: VoidableKind };
}

export type RecordKind = keyof Holdings;

export type RecordOf<Kind extends RecordKind> = {
  [Each in Kind]: EveryRecord & { kind: Each } & Omit<Unused, keyof Holdings[Each]> & Holdings[Each];
}[Kind];

/** Anything that happened in the shop. Quantities, balances and reports all follow from these. */
export type ShopRecord = RecordOf<RecordKind>;

export type Reason = NonNullable<ShopRecord['reason']>;

export type NamedRecord = ShopRecord & { partyName: string | null };

export interface LinkedRecord {
  record: NamedRecord;
  parent: ShopRecord | null;
  /** Its returns, and what was saved with it. */
  children: ShopRecord[];
}
