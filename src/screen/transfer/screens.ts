import type { Screens } from '@/src/types/routes';
import { ImportScreen } from './ImportScreen';

export const transferScreens = { Import: ImportScreen } satisfies Screens;
