import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { i18n } from '@/lib/i18n';
import type { Keeper } from '@/src/service/safety/keeper';
import { NO_EXPORT, useExport } from '@/src/store/backup';
import { useCarts } from '@/src/store/cart';
import { useShopState } from '@/src/store/shop';
import { keys } from './data/keys';

export const KeeperContext = createContext<Keeper | null>(null);

export function useKeeper(): Keeper {
  const keeper = use(KeeperContext);
  if (!keeper) throw new Error('The keeper is used outside the launch.');
  return keeper;
}

/** Drops all that the screens knew, and starts them on the file that is open. Null means that it holds no shop. */
export async function showOpenShop(keeper: Keeper, client: QueryClient) {
  const settings = await keeper.repository.getSettings().catch(() => undefined);
  if (settings) await i18n.changeLanguage(settings.language);
  client.clear();
  client.setQueryData(keys.read('getSettings'), settings);
  useCarts.setState({ restored: false, finished: null });
  useExport.setState(NO_EXPORT);
  useShopState.setState(({ turn }) => ({ turn: turn + 1, trouble: keeper.trouble(), browsing: false }));
  return settings;
}

export function useShowOpenShop() {
  const keeper = useKeeper();
  const client = useQueryClient();
  return () => showOpenShop(keeper, client);
}
