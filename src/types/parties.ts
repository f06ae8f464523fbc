import type { Day, Money, PartyType } from './records';

export interface Debt {
  day: Day;
  amount: Money;
}

/** What a party's records add up to. */
export interface Account {
  /** Positive is owed: by a customer, or to a supplier. */
  balance: Money;
  owedSince: Day | null;
  /** What is unsettled on each due date, earliest first. */
  dues: Debt[];
  /** The latest standing record's day, and when it was entered. */
  lastDay: Day | null;
  lastAt: string | null;
}

export interface Party extends Account {
  id: string;
  type: PartyType;
  name: string;
  phone: string | null;
  note: string | null;
  creditLimit: Money | null;
  wholesale: boolean;
  /** How many days after its own day a debt usually falls due. */
  termDays: number | null;
  archived: boolean;
  createdAt: string;
}
