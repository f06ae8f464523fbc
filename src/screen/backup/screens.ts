import type { Screens } from '@/src/types/routes';

export const backupScreens = {} satisfies Screens;
