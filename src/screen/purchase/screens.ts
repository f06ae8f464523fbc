import type { Screens } from '@/src/types/routes';
import { PurchaseEditor } from './form/PurchaseEditor';
import { Purchases } from './Purchases';
import { Reorder } from './Reorder';

export const purchaseScreens = { PurchaseEditor, Purchases, Reorder } satisfies Screens;
