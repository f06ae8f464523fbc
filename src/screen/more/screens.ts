import type { Screens } from '@/src/types/routes';

export const moreScreens = {} satisfies Screens;
