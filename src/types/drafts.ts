// What the owner asks to have saved. The caller makes each id, so a repeated request saves once.
import type {
  AdjustReason,
  Day,
  EntryReason,
  ExpenseCategory,
  Method,
  Money,
  Party,
  PayMethod,
  Product,
  Quantity,
  SaleMethod,
  Unit,
} from './records';

export type ProductDetails = Pick<
  Product,
  'name' | 'code' | 'unit' | 'salePrice' | 'lowStock' | 'warnLow' | 'tracked' | 'category'
>;

export interface ProductDraft extends ProductDetails {
  id: string;
  /** Left out, the cost stays as it is. */
  costPrice?: Money | null;
  /** Read only when the product is new. */
  startingQuantity?: Quantity;
}

export interface PartyDraft extends Pick<Party, 'id' | 'type' | 'name' | 'phone' | 'note' | 'creditLimit'> {
  /** Left out, the opening balance stays as it is. */
  opening?: { amount: Money; day?: Day };
}

export interface PaidNow {
  amount: Money;
  method: PayMethod;
}

export interface SaleLineDraft {
  productId: string | null;
  name: string;
  unit: Unit;
  qty: Quantity;
  unitPrice: Money;
  /** Set when the line charges a typed amount; the quantity then follows from it. */
  amount: Money | null;
}

export interface Discount {
  kind: 'amount' | 'percent';
  /** Minor units, or hundredths of a percent. */
  value: number;
}

export interface SaleDraft {
  id: string;
  lines: SaleLineDraft[];
  discount: Discount | null;
  method: SaleMethod;
  partyId: string | null;
  cardPart: Money | null;
  tendered: Money | null;
  paidNow: PaidNow | null;
}

export interface ReturnDraft {
  id: string;
  saleId: string;
  method: SaleMethod;
  lines: { position: number; qty: Quantity }[];
}

export interface PurchaseLineDraft {
  productId: string;
  qty: Quantity;
  /** Whether `cost` is that of one unit or of the whole line. */
  costIs: 'unit' | 'total';
  cost: Money;
  newSalePrice: Money | null;
}

export interface PurchaseDraft {
  id: string;
  partyId: string | null;
  method: Method;
  paidNow: PaidNow | null;
  lines: PurchaseLineDraft[];
}

interface DatedDraft {
  id: string;
  amount: Money;
  /** Today, if left out. */
  day?: Day;
  note: string | null;
}

export interface PaymentDraft extends DatedDraft {
  partyId: string;
  method: PayMethod;
  refund: boolean;
}

export interface EntryDraft extends DatedDraft {
  partyId: string;
  reason: EntryReason;
}

export interface ExpenseDraft extends DatedDraft {
  category: ExpenseCategory;
  method: PayMethod;
}

export interface AdjustmentDraft {
  id: string;
  reason: AdjustReason;
  /** Each product's new quantity. */
  lines: { productId: string; quantity: Quantity }[];
}

export interface CartLine extends SaleLineDraft {
  key: number;
}

export interface Cart extends SaleDraft {
  lines: CartLine[];
  /** Whether "Stock will go negative" was accepted for this sale. */
  stockWarned: boolean;
}

export interface Carts {
  open: Cart;
  parked: Cart[];
}
