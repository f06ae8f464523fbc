import type { Screens } from '@/src/types/routes';

export const purchaseScreens = {} satisfies Screens;
