import type { Screens } from '@/src/types/routes';

export const stockScreens = {} satisfies Screens;
