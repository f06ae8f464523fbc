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

export const LANGUAGES = ['en', 'tr'] as const;
export const UNITS = ['piece', 'kg', 'litre', 'metre', 'box'] as const;
export const PARTY_TYPES = ['customer', 'supplier'] as const;
export const PAY_METHODS = ['cash', 'card', 'transfer'] as const;
/** `credit` means on the party's account, for purchases and returns too. */
export const SALE_METHODS = ['cash', 'card', 'credit'] as const;
export const METHODS = [...PAY_METHODS, 'credit'] as const;
export const EXPENSE_CATEGORIES = ['rent', 'wages', 'utilities', 'transport', 'other'] as const;
export const ADJUST_REASONS = ['count', 'loss', 'damage'] as const;
export const ENTRY_REASONS = ['charge', 'writeOff', 'correction'] as const;
export const PAYMENT_REASONS = ['settlement', 'refund'] as const;
export const VOIDABLE_KINDS = ['sale', 'return', 'purchase', 'payment', 'entry', 'expense'] as const;
export const RECORD_KINDS = [...VOIDABLE_KINDS, 'opening', 'start', 'adjust', 'cost', 'void'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Unit = (typeof UNITS)[number];
export type PartyType = (typeof PARTY_TYPES)[number];
export type PayMethod = (typeof PAY_METHODS)[number];
export type SaleMethod = (typeof SALE_METHODS)[number];
export type Method = (typeof METHODS)[number];
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];
export type AdjustReason = (typeof ADJUST_REASONS)[number];
export type EntryReason = (typeof ENTRY_REASONS)[number];
export type RecordKind = (typeof RECORD_KINDS)[number];
export type Reason =
  | ExpenseCategory
  | AdjustReason
  | EntryReason
  | (typeof PAYMENT_REASONS)[number]
  | (typeof VOIDABLE_KINDS)[number];

export interface Settings {
  shopName: string;
  currency: string;
  defaultLowStock: Quantity;
  language: Language;
  createdAt: string;
}

export interface Stock {
  quantity: Quantity;
  /** Null is unknown, which is not zero. */
  costPrice: Money | null;
}

export interface Product extends Stock {
  id: string;
  name: string;
  code: string | null;
  unit: Unit;
  salePrice: Money;
  /** Null follows the shop's default. */
  lowStock: Quantity | null;
  warnLow: boolean;
  tracked: boolean;
  category: string | null;
  archived: boolean;
  createdAt: string;
  updatedAt: string;
}

/** What a party's records add up to. */
export interface Standing {
  /** Positive is owed: by a customer, or to a supplier. */
  balance: Money;
  owedSince: Day | null;
  lastDay: Day | null;
  lastAt: string | null;
}

export interface Party extends Standing {
  id: string;
  type: PartyType;
  name: string;
  phone: string | null;
  note: string | null;
  creditLimit: Money | null;
  archived: boolean;
  createdAt: string;
}

export interface Debt {
  day: Day;
  amount: Money;
}

export interface Line {
  position: number;
  /** Null on an open-amount line. */
  productId: string | null;
  name: string;
  unit: Unit;
  /** Signed on `start` and `adjust` records, positive elsewhere. */
  qty: Quantity;
  unitPrice: Money;
  total: Money;
  /** The total less this line's share of the discount. */
  net: Money;
  unitCost: Money | null;
  /** Whether this line moved stock. */
  tracked: boolean;
  /** On a return or a void: the position of the parent's line. */
  source: number | null;
  /** On a return: how much of the sale's line had come back already. */
  returnedBefore: Quantity;
  /** On a purchase: the stock it met, which is where a cost repair starts. */
  stockBefore: Quantity;
  costBefore: Money | null;
}

export interface Stamp {
  createdAt: string;
  day: Day;
  hour: number;
}

/** Anything that happened in the shop. Quantities, balances and reports all follow from these. */
export interface ShopRecord extends Stamp {
  id: string;
  /** Entry order. */
  seq: number;
  kind: RecordKind;
  /** A sale's number. */
  number: number | null;
  partyId: string | null;
  /** The side of the ledger that a payment, entry or opening balance is on. */
  side: PartyType | null;
  /** A return's sale, the sale or purchase that a payment came with, or what a void voids. */
  parentId: string | null;
  method: Method | null;
  /** An expense's category, why an adjustment, entry or payment was made, or the kind that a void voids. */
  reason: Reason | null;
  /** Signed on entries and opening balances. */
  total: Money;
  discount: Money;
  cardPart: Money;
  /** Cash handed over. Printed, never counted. */
  tendered: Money | null;
  /** What a credit sale's receipt printed as the earlier balance. */
  balanceBefore: Money | null;
  note: string | null;
  voidedAt: string | null;
  lines: Line[];
}

export interface NamedRecord extends ShopRecord {
  partyName: string | null;
}

export interface DrawerCount {
  day: Day;
  openingFloat: Money;
  putIn: Money;
  takenOut: Money;
  counted: Money;
}

export interface Closing extends DrawerCount {
  /** The day's cash change when the drawer was counted. */
  cashChange: Money;
  savedAt: string;
}
