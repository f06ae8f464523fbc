import type { ComponentType } from 'react';
import { BackupScreen } from '@/src/screen/backup/BackupScreen';
import { RecordPage } from '@/src/screen/history/RecordPage';
import { SaleReturn } from '@/src/screen/history/SaleReturn';
import { SalesHistory } from '@/src/screen/history/SalesHistory';
import { PartyEditor } from '@/src/screen/ledger/form/PartyEditor';
import { LedgerScreen } from '@/src/screen/ledger/LedgerScreen';
import { PartyPage } from '@/src/screen/ledger/PartyPage';
import { MoreMenu } from '@/src/screen/more/MoreMenu';
import { ShopSettings } from '@/src/screen/more/ShopSettings';
import { PurchaseEditor } from '@/src/screen/purchase/form/PurchaseEditor';
import { Purchases } from '@/src/screen/purchase/Purchases';
import { Reorder } from '@/src/screen/purchase/Reorder';
import { Breakdown } from '@/src/screen/reports/Breakdown';
import { EndOfDay } from '@/src/screen/reports/EndOfDay';
import { Expenses } from '@/src/screen/reports/Expenses';
import { FigureRecords } from '@/src/screen/reports/FigureRecords';
import { MissingCosts } from '@/src/screen/reports/MissingCosts';
import { PartyVolumes } from '@/src/screen/reports/PartyVolumes';
import { Performance } from '@/src/screen/reports/Performance';
import { Reports } from '@/src/screen/reports/Reports';
import { SlowMovers } from '@/src/screen/reports/SlowMovers';
import { SubjectRecords } from '@/src/screen/reports/SubjectRecords';
import { SellScreen } from '@/src/screen/sell/SellScreen';
import { StockCount } from '@/src/screen/stock/count/StockCount';
import { FamilyPage } from '@/src/screen/stock/FamilyPage';
import { ProductEditor } from '@/src/screen/stock/form/ProductEditor';
import { PriceChange } from '@/src/screen/stock/prices/PriceChange';
import { ProductPage } from '@/src/screen/stock/ProductPage';
import { StockTab } from '@/src/screen/stock/StockTab';
import { ImportScreen } from '@/src/screen/imports/ImportScreen';
import type { StackRoutes, TabRoutes } from '@/src/types/routes';

/** Each is behind a function, so that its module runs only when it is first opened. */
const listed = <Name extends string>(screens: Record<Name, () => ComponentType>) =>
  Object.entries(screens) as [Name, () => ComponentType][];

export const tabScreens = listed<keyof TabRoutes>({
  Sell: () => SellScreen,
  Stock: () => StockTab,
  Ledger: () => LedgerScreen,
  Reports: () => Reports,
  More: () => MoreMenu,
});

export const stackScreens = listed<Exclude<keyof StackRoutes, 'Tabs'>>({
  SalesHistory: () => SalesHistory,
  Record: () => RecordPage,
  SaleReturn: () => SaleReturn,
  ProductEditor: () => ProductEditor,
  ProductPage: () => ProductPage,
  FamilyPage: () => FamilyPage,
  StockCount: () => StockCount,
  PriceChange: () => PriceChange,
  Reorder: () => Reorder,
  PurchaseEditor: () => PurchaseEditor,
  Purchases: () => Purchases,
  PartyEditor: () => PartyEditor,
  PartyPage: () => PartyPage,
  FigureRecords: () => FigureRecords,
  SubjectRecords: () => SubjectRecords,
  Breakdown: () => Breakdown,
  MissingCosts: () => MissingCosts,
  Performance: () => Performance,
  SlowMovers: () => SlowMovers,
  PartyVolumes: () => PartyVolumes,
  EndOfDay: () => EndOfDay,
  Expenses: () => Expenses,
  Import: () => ImportScreen,
  Backup: () => BackupScreen,
  Settings: () => ShopSettings,
});
