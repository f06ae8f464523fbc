import type { Screens } from '@/src/types/routes';

export const ledgerScreens = {} satisfies Screens;
