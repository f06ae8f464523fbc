// What the owner asks to have saved. The caller makes each id, so a repeated request saves once.
import type { Party } from './parties';
import type { Product, Stock } from './products';
import type {
  AdjustReason,
  Day,
  EntryReason,
  ExpenseCategory,
  Method,
  Money,
  OwnCashReason,
  PayMethod,
  Quantity,
  Unit,
} from './records';

export type ProductDetails = Omit<Product, keyof Stock | 'id' | 'archived' | 'createdAt' | 'updatedAt'>;

export interface CostDraft {
  id: string;
  costPrice: Money | null;
  /** The day since which the old cost was wrong. Left out, the cost applies from now on. */
  costSince?: Day;
}

/** Without `costPrice`, the cost stays as it is. */
export interface ProductDraft extends ProductDetails, Partial<CostDraft> {
  id: string;
  /** Read only when the product is new. A blank one is not a real 0. */
  startingQuantity?: Quantity | null;
}

/** A style's whole grid: every size in every colour. */
export interface FamilyDraft {
  id: string;
  name: string;
  sizes: string[];
  colours: string[];
  /** What every member gets. What is left out stays as each has it, and a new member takes after the first. */
  changes: Partial<Omit<ProductDraft, 'id' | 'name' | 'family' | 'codes' | 'pack' | 'startingQuantity'>>;
  /** A code takes the place of the member's first one. */
  cells: {
    size: string | null;
    colour: string | null;
    startingQuantity?: Quantity | null;
    code?: string | null;
  }[];
}

export type PartyDetails = Pick<
  Party,
  'id' | 'type' | 'name' | 'phone' | 'note' | 'creditLimit' | 'wholesale' | 'termDays'
>;

export interface PartyDraft extends PartyDetails {
  /** Left out, the opening balance stays as it is. */
  opening?: { amount: Money; day?: Day };
}

/** What every record with a chosen date starts from. */
export interface RecordDraft {
  id: string;
  /** Left out, it is today, or the day of the record that is corrected. */
  day?: Day;
  note?: string | null;
  /** The id of the record that this one replaces. */
  corrects?: string;
  /** Whether stock counts made since stand. Left out, the save is refused as `countedSince` if there are any. */
  keepCounts?: boolean;
}

/** Read only when the record is a debt. */
export interface DueDraft {
  /** Left out, it follows the party's usual term. Null is no due date. */
  due?: Day | null;
  instalments?: number;
}

export interface PaidNow {
  amount: Money;
  method: PayMethod;
}

export interface SaleLineDraft {
  productId: string | null;
  name: string;
  unit: Unit;
  /** In the product's unit, on a line in packs too. */
  qty: Quantity;
  /** Set on a line in packs, whose prices are those of one pack. */
  packSize: Quantity | null;
  unitPrice: Money;
  /** What this customer would pay if no price were typed. */
  listPrice: Money | null;
  /** Set when the line charges a typed amount; the quantity then follows from it. */
  amount: Money | null;
}

export interface Discount {
  kind: 'amount' | 'percent';
  /** Minor units, or hundredths of a percent. */
  value: number;
}

export interface ReturnDraft {
  id: string;
  saleId: string;
  method: Method;
  lines: { position: number; qty: Quantity }[];
}

/** The goods that come back in an exchange. They are refunded by the sale's method. */
export interface Exchange extends Omit<ReturnDraft, 'method'> {
  /** What the owner was shown. If the return comes to anything else by then, it is refused. */
  refund: Money;
}

export interface SaleDraft extends RecordDraft, DueDraft {
  lines: SaleLineDraft[];
  discount: Discount | null;
  method: Method;
  partyId: string | null;
  cardPart: Money | null;
  tendered: Money | null;
  paidNow: PaidNow | null;
  exchange?: Exchange;
}

export interface PurchaseLineDraft {
  /** Null on an open line, whose `cost` is its amount. */
  productId: string | null;
  /** An open line's label. */
  name?: string;
  /** In the product's unit, on a line in packs too. */
  qty: Quantity;
  packSize: Quantity | null;
  /** Whether `cost` is that of one unit or pack, or of the whole line. */
  costIs: 'unit' | 'total';
  cost: Money;
  newSalePrice: Money | null;
}

export interface SendBackDraft extends RecordDraft {
  partyId: string | null;
  method: Method;
  lines: Omit<PurchaseLineDraft, 'newSalePrice'>[];
}

export interface PurchaseDraft extends SendBackDraft, DueDraft {
  paidNow: PaidNow | null;
  lines: PurchaseLineDraft[];
}

/** What the form of a purchase is opened for. */
export interface GoodsRequest {
  partyId?: string;
  lines?: { productId: string; qty: Quantity }[];
  /** The purchase, or the goods sent back, to replace. */
  corrects?: string;
  /** Sends goods back instead, starting from a purchase's goods or from one product if either is given. */
  sendBack?: { purchaseId?: string; productId?: string };
}

interface AmountDraft extends RecordDraft {
  amount: Money;
}

export interface PaymentDraft extends AmountDraft {
  partyId: string;
  method: PayMethod;
  refund: boolean;
}

export interface EntryDraft extends AmountDraft, DueDraft {
  partyId: string;
  reason: EntryReason;
}

export interface IncomeDraft extends AmountDraft {
  method: PayMethod;
}

export interface ExpenseDraft extends IncomeDraft {
  category: ExpenseCategory;
}

export interface OwnCashDraft extends AmountDraft {
  reason: OwnCashReason;
}

export interface DrawerDraft {
  id: string;
  counted: Money;
  /** Whether this is what today began with. */
  dayBegan?: boolean;
  /** Whether the owner took what is missing, so that it is no shortage. */
  tookShortage?: boolean;
  /** What stays in the drawer. The rest is saved as taken out. Left out, all of it stays. */
  left?: Money;
}

export type AdjustmentLine =
  /** The new quantity. `seen` is the stock when that was typed, so that sales made since are not undone. */
  { productId: string; quantity: Quantity; seen?: Quantity } | { productId: string; lost: Quantity };

export interface AdjustmentDraft {
  id: string;
  reason: AdjustReason;
  lines: AdjustmentLine[];
}

export interface CartLine extends SaleLineDraft {
  key: number;
  familyId: string | null;
  /** A typed price stays. Any other follows the list price. */
  typed: boolean;
}

/** Without a key, the line is not in the cart yet. */
export type LooseLine = Omit<CartLine, 'key'> & { key?: number };

/** Goods that a correction or an exchange takes back, and what was paid for them. */
export interface GoodsBack extends Pick<CartLine, 'productId' | 'familyId' | 'qty'> {
  refund: Money;
}

export interface Cart extends SaleDraft {
  lines: CartLine[];
  /** Whether its customer gets wholesale prices. */
  wholesale: boolean;
  /** The line that was last added or changed. */
  lastKey?: number;
  /** "Table 4". */
  name?: string;
  /** When it was first parked. */
  since?: string;
  /** The parked cart from which its lines were taken, to be paid apart. */
  partOf?: string;
  /** In a correction or an exchange: the number of the earlier sale, and what comes back of it. */
  saleNumber?: number;
  back?: GoodsBack[];
}

export interface Carts {
  open: Cart;
  parked: Cart[];
}
