import type { Money, Quantity, Unit } from './records';

export interface Stock {
  quantity: Quantity;
  /** Null is unknown, which is not zero. */
  costPrice: Money | null;
  /** False from a blank starting quantity until a count or a purchase makes the quantity real. */
  counted: boolean;
}

export interface Pack {
  size: Quantity;
  /** Null is the size times the unit price. */
  price: Money | null;
  code: string | null;
}

/** A product's place among the sizes and colours of one style. */
export interface FamilyMember {
  /** The family's id and name. */
  id: string;
  name: string;
  size: string | null;
  colour: string | null;
  position: number;
}

export interface Product extends Stock {
  id: string;
  name: string;
  codes: string[];
  unit: Unit;
  salePrice: Money;
  wholesalePrice: Money | null;
  pack: Pack | null;
  family: FamilyMember | null;
  /** Null follows the shop's default. */
  lowStock: Quantity | null;
  warnLow: boolean;
  tracked: boolean;
  pinned: boolean;
  category: string | null;
  archived: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface FamilySummary {
  /** The family's id. */
  id: string;
  members: number;
  /** The stock of those members whose quantity is real. Null if there are none. */
  quantity: Quantity | null;
  lowestPrice: Money;
  highestPrice: Money;
  /** How many members are low. */
  low: number;
}

/** A list's row. With `group`, the product stands for its whole family. */
export type ListedProduct = Product & { group?: FamilySummary };
