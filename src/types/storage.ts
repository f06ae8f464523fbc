import type { Account, Debt, Party } from './parties';
import type { FamilySummary, Product, Stock } from './products';
import type {
  HistoryQuery,
  MatchQuery,
  PartyQuery,
  ProductQuery,
  RecordQuery,
  RecordSearch,
  Slice,
} from './queries';
import type {
  Day,
  DayRange,
  DueTerms,
  LastBought,
  Line,
  Money,
  PartyType,
  Quantity,
  RecordKind,
  ShopRecord,
} from './records';
import type {
  Bucket,
  Figure,
  Figures,
  Grain,
  GroupFigures,
  Grouping,
  Highlights,
  LedgerSide,
  PerformanceSort,
  ProductFigures,
  ProductGroup,
  ProductSums,
  StockSummary,
  Volume,
} from './reports';
import type { Language } from './settings';

export type CostLine = Pick<Line, 'position' | 'qty' | 'tracked' | 'unitCost' | 'costBefore' | 'filledAt'>;

/** As much of a record as one product's history of costs needs. */
export interface CostStep extends Pick<
  ShopRecord,
  'seq' | 'place' | 'kind' | 'reason' | 'voidedAt' | 'replaced' | 'fillsCosts'
> {
  parentPlace: number | null;
  lines: CostLine[];
}

/** A standing record that raised a balance, with what its own payments and returns took off. */
export interface DebtRecord extends Debt, DueTerms {
  place: number;
  paid: Money;
  returned: Money;
}

export interface Changes {
  /** Rises with every change to the shop. */
  revision: number;
  /** When the oldest change that no backup holds was made. */
  unsavedSince: string | null;
}

/** Changes to the report totals. An empty product id stands for open-amount lines. */
export interface Tally {
  hours: { day: Day; hour: number; figures: Partial<Figures> }[];
  products: ({ day: Day; productId: string } & ProductSums)[];
  parties: { day: Day; partyId: string; side: PartyType; amount: Money; count: number }[];
}

export interface StateTables {
  getState(key: string): Promise<string | null>;
  /** Null removes it. */
  putState(key: string, value: string | null): Promise<void>;
  getChanges(): Promise<Changes>;
  noteChange(at: string): Promise<void>;
  putUnsavedSince(at: string | null): Promise<void>;
  /** By key. */
  everyState(): Promise<{ key: string; value: string }[]>;
  /** Both go through the whole file. Its pages can be checked in any format, its rows only in the newest. */
  arePagesSound(): Promise<boolean>;
  areRowsSound(): Promise<boolean>;
}

export interface ProductTables {
  getProducts(ids: string[]): Promise<Product[]>;
  findProducts(query: ProductQuery): Promise<Product[]>;
  /** Products, archived too, with this code but for leading zeros, in entry order. */
  productsByCode(code: string): Promise<Product[]>;
  /** Active products whose own name, or whose family's, is this one but for case and accents. In entry order. */
  productsNamed(name: string): Promise<Product[]>;
  /** Of each family's active members. */
  familySummaries(familyIds: string[], defaultLowStock: Quantity): Promise<FamilySummary[]>;
  putProducts(products: Product[]): Promise<void>;
  putStock(stock: (Stock & { id: string })[]): Promise<void>;
  deleteProduct(id: string): Promise<void>;
  stockSummary(defaultLowStock: Quantity): Promise<StockSummary>;
  /** Spellings that differ only in case are one. */
  categories(): Promise<{ name: string; count: number }[]>;
}

export interface PickingTables {
  /** Active products. With `byFamily`, `matches` counts the family's members that match. */
  matchProducts(query: MatchQuery): Promise<{ id: string; matches: number }[]>;
  /** The ids of the active ones, by name. */
  pinnedProducts(language: Language): Promise<string[]>;
  /** The latest price of each product and pack size in this many of a customer's last standing sales. */
  pricesPaid(
    partyId: string,
    sales: number,
  ): Promise<(Pick<Line, 'packSize' | 'unitPrice'> & { productId: string })[]>;
}

export interface PartyTables {
  getParties(ids: string[]): Promise<Party[]>;
  findParties(query: PartyQuery): Promise<Party[]>;
  putParties(parties: Party[]): Promise<void>;
  /** Writes the account and the archived flag alone. */
  putAccounts(parties: Party[]): Promise<void>;
  /** Replaces each party's unsettled debts. */
  putOpenDebts(debts: Map<string, Debt[]>): Promise<void>;
  deleteParty(id: string): Promise<void>;
  /** All that was ever charged to the party, by day, newest first. */
  chargesByDay(partyId: string, before: Day | null, limit: number): Promise<Debt[]>;
  /** By the day of the last part, latest first. */
  debtRecords(partyId: string, limit: number): Promise<DebtRecord[]>;
  /** What the parties' standing records show. */
  partyActivity(
    ids: string[],
  ): Promise<(Pick<Account, 'lastDay' | 'lastAt'> & { id: string; hasDueDates: boolean })[]>;
  /** Dates each party's opening balance back to its earliest record, if that is earlier. */
  alignOpenings(ids: string[]): Promise<void>;
  balanceChangeAfter(partyId: string, day: Day): Promise<Money>;
  ledgerSide(type: PartyType): Promise<LedgerSide>;
  /** What is unsettled in each range, by the day of the debt or by its due date. */
  owedIn(type: PartyType, by: 'age' | 'due', ranges: DayRange[]): Promise<Money[]>;
}

export interface RecordReads {
  /** The highest ever given out, even if that record was deleted. */
  lastNumbers(): Promise<{ seq: number; saleNumber: number }>;
  getRecords(ids: string[]): Promise<ShopRecord[]>;
  hasRecord(id: string): Promise<boolean>;
  /** In entry order. */
  childRecords(parentId: string): Promise<ShopRecord[]>;
  /** It stops early, with the record that passes `mostLines` in all. */
  recordsAfter(seq: number, limit: number, mostLines?: number): Promise<ShopRecord[]>;
  findRecords(query: RecordQuery): Promise<ShopRecord[]>;
  /** Records with this number, or whose own text, party and one product hold the words; latest entered first. */
  searchRecords(search: RecordSearch): Promise<ShopRecord[]>;
  /** The records that name a product, each with that product's lines alone. */
  productHistory(productId: string, query: HistoryQuery): Promise<ShopRecord[]>;
  /** Those of the products that a standing record of these kinds names. */
  productsWith(kinds: readonly RecordKind[], productIds: string[]): Promise<string[]>;
  /** Each product's latest standing count by the owner. */
  lastCounts(
    productIds: string[],
  ): Promise<(Pick<ShopRecord, 'day' | 'turn'> & { productId: string; baseline: boolean })[]>;
  /** Each product's largest line in its latest standing purchase, from this supplier or from anyone. */
  lastBought(productIds: string[], partyId?: string | null): Promise<LastBought[]>;
  lastSoldDays(productIds: string[]): Promise<{ productId: string; day: Day }[]>;
}

export interface RecordWrites {
  insertRecords(records: ShopRecord[]): Promise<void>;
  /** Writes whether each is voided or replaced, and its turn. */
  amendRecords(records: ShopRecord[]): Promise<void>;
  /** Works their search keys out again. */
  putRecordKeys(records: ShopRecord[]): Promise<void>;
  deleteRecords(ids: string[]): Promise<void>;
  /** Keeps the numbers up to this one from being given out. */
  reserveSeq(seq: number): Promise<void>;
}

export interface CostTables {
  /** The product's steps from a place on, in entry order. */
  costSteps(productId: string, from: number): Promise<CostStep[]>;
  /** Its steps before that place whose cost was still unknown there, in entry order. */
  uncostedSteps(productId: string, at: number): Promise<CostStep[]>;
  /** Those of the products that have a line of unknown cost in a record of these kinds. */
  uncostedProducts(kinds: readonly RecordKind[], productIds: string[]): Promise<string[]>;
  /** The place of the product's last record that was entered before a day, which began at `dayStart`. Otherwise 0. */
  lastPlaceBefore(productId: string, day: Day, dayStart: string): Promise<number>;
  putLineCosts(steps: CostStep[]): Promise<void>;
}

export interface TotalTables {
  addTally(tally: Tally): Promise<void>;
  clearTotals(): Promise<void>;
  /** In order. Buckets without records may be left out. */
  buckets(range: DayRange, grain: Grain): Promise<Bucket[]>;
  /** The range's last day on which the figure is not zero. */
  lastDayWith(figure: Figure, range: DayRange): Promise<Day | null>;
  /** Highest first, ties in entry order. Rows of nothing but zeros are left out. */
  productFigures(
    range: DayRange,
    sort: PerformanceSort | 'sales' | 'uncosted',
    slice: Slice,
    within?: ProductGroup,
  ): Promise<ProductFigures[]>;
  /** The same rows, added up by the family or the category that each product is in today. */
  groupFigures(range: DayRange, sort: PerformanceSort, slice: Slice, by: Grouping): Promise<GroupFigures[]>;
  /** Whether any product is in a family, and any active one in a category. */
  groupingsInUse(): Promise<Grouping[]>;
  /** What was sold without a product, less its returns. */
  openAmounts(range: DayRange): Promise<Money>;
  highlights(range: DayRange, limit: number): Promise<Highlights>;
  /** In stock, added by the range's end and unsold in it, by money tied up. */
  unsoldProducts(range: DayRange, slice: Slice): Promise<Product[]>;
  /** Products that can be low, and are, or that hold no more than `times` what the range sold. */
  scarceProducts(
    range: DayRange,
    times: number,
    defaultLowStock: Quantity,
  ): Promise<{ product: Product; sold: Quantity }[]>;
  /** Named parties, highest first, and, unless the slice is empty, what all of them add up to. */
  volumes(range: DayRange, type: PartyType, slice: Slice): Promise<{ rows: Volume[]; named: Money }>;
}

export type Tables = StateTables &
  ProductTables &
  PickingTables &
  PartyTables &
  RecordReads &
  RecordWrites &
  CostTables &
  TotalTables;

export type Job<Result> = (tables: Tables) => Promise<Result>;

/** Jobs run one at a time, in the order given. */
export interface Storage {
  read<Result>(job: Job<Result>): Promise<Result>;
  /** One transaction: all of the job's changes are kept, or none. */
  write<Result>(job: Job<Result>): Promise<Result>;
  /** A long read of one unchanging state. The app's storage runs it beside the other jobs, not among them. */
  snapshot<Result>(job: Job<Result>): Promise<Result>;
  close(): Promise<void>;
}
