import type { GoodsRequest } from './drafts';
import type { DayRange, PartyType } from './records';
import type { Figure, Grouping, ProductGroup, RecordSubject } from './reports';

export type TabRoutes = {
  Sell: undefined;
  Stock: { lowOnly?: boolean } | undefined;
  Ledger: undefined;
  Reports: undefined;
  More: undefined;
};

/** What the form of a new product starts from. */
export interface NewProduct {
  code?: string;
  name?: string;
  /** A purchase or a count gives it its stock, so the form asks for no starting quantity. */
  stockFollows?: boolean;
}

/** Routes carry ids, never saved records. */
export type StackRoutes = {
  Tabs: { [Tab in keyof TabRoutes]: { screen: Tab; params?: TabRoutes[Tab] } }[keyof TabRoutes] | undefined;
  SalesHistory: undefined;
  Record: { id: string };
  SaleReturn: { saleId: string };
  ProductEditor:
    (NewProduct & { id?: string; familyId?: string; copyOf?: string; opener?: string }) | undefined;
  ProductPage: { id: string };
  FamilyPage: { id: string };
  StockCount: { familyId?: string } | undefined;
  PriceChange: undefined;
  Reorder: undefined;
  PurchaseEditor: GoodsRequest | undefined;
  Purchases: undefined;
  PartyEditor: { id?: string; type: PartyType };
  PartyPage: { id: string };
  FigureRecords: { figure: Figure; range: DayRange };
  SubjectRecords: { subject: RecordSubject; range: DayRange };
  Breakdown: { of: 'earnings' | 'methods' | 'expenses'; range: DayRange };
  MissingCosts: { range: DayRange };
  /** Left out, `of` is every product. */
  Performance: { range: DayRange; of?: Grouping | (ProductGroup & { name: string }) };
  SlowMovers: { range: DayRange };
  PartyVolumes: { range: DayRange; type: PartyType };
  EndOfDay: { day: string };
  Expenses: undefined;
  Import: { kind: 'products' } | { kind: 'parties'; type: PartyType };
  Backup: undefined;
  Settings: undefined;
};

export type Routes = TabRoutes & StackRoutes;
