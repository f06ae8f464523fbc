import type { Screens } from '@/src/types/routes';
import { MoreMenu } from './MoreMenu';
import { ShopSettings } from './ShopSettings';

export const moreScreens = { More: MoreMenu, Settings: ShopSettings } satisfies Screens;
