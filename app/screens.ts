import type { ComponentType } from 'react';
import { backupScreens } from '@/src/screen/backup/screens';
import { historyScreens } from '@/src/screen/history/screens';
import { ledgerScreens } from '@/src/screen/ledger/screens';
import { moreScreens } from '@/src/screen/more/screens';
import { purchaseScreens } from '@/src/screen/purchase/screens';
import { reportsScreens } from '@/src/screen/reports/screens';
import { sellScreens } from '@/src/screen/sell/screens';
import { stockScreens } from '@/src/screen/stock/screens';
import { transferScreens } from '@/src/screen/transfer/screens';
import type { Routes, Screens, StackRoutes, TabRoutes } from '@/src/types/routes';

const screens: Required<Omit<Screens, 'Tabs'>> = {
  ...sellScreens,
  ...historyScreens,
  ...stockScreens,
  ...ledgerScreens,
  ...reportsScreens,
  ...moreScreens,
  ...purchaseScreens,
  ...backupScreens,
  ...transferScreens,
};

const TAB_ORDER: (keyof Routes)[] = ['Sell', 'Stock', 'Ledger', 'Reports', 'More'];

type Registered<Name> = [Name, ComponentType][];
const all = Object.entries(screens) as Registered<keyof Routes>;

export const tabScreens = TAB_ORDER.flatMap((tab) => all.filter(([name]) => name === tab)) as Registered<
  keyof TabRoutes
>;
export const stackScreens = all.filter(([name]) => !TAB_ORDER.includes(name)) as Registered<
  keyof StackRoutes
>;
