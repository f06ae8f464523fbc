import type { Screens } from '@/src/types/routes';

export const reportsScreens = {} satisfies Screens;
