import type { Screens } from '@/src/types/routes';

export const transferScreens = {} satisfies Screens;
