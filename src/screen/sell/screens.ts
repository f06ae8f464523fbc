import type { Screens } from '@/src/types/routes';

export const sellScreens = {} satisfies Screens;
