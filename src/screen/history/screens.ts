import type { Screens } from '@/src/types/routes';
import { RecordPage } from './RecordPage';
import { SaleReturn } from './SaleReturn';
import { SalesHistory } from './SalesHistory';

export const historyScreens = { SalesHistory, Record: RecordPage, SaleReturn } satisfies Screens;
