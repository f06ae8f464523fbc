import type { Screens } from '@/src/types/routes';
import { SellScreen } from './SellScreen';

export const sellScreens = { Sell: SellScreen } satisfies Screens;
