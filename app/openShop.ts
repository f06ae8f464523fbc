import type { QueryClient } from '@tanstack/react-query';
import { newId } from '@/apis/platform/crypto';
import { databaseFolder } from '@/apis/platform/database';
import { clearSharedFiles } from '@/apis/platform/files';
import { sqliteDatabases } from '@/apis/sqlite/databases';
import { clearErrorLog, logError } from '@/src/hooks/errorLog';
import { lockAtLaunch } from '@/src/hooks/pin';
import { showOpenShop } from '@/src/hooks/useKeeper';
import { createKeeper } from '@/src/service/safety/keeper';
import { upgradeShop } from '@/src/service/upgrade';
import { useShopState } from '@/src/store/shop';
import type { Progress } from '@/src/types/reports';

/** One for the app's whole life, since Android can start the screens again while the app lives on. */
export const keeper = createKeeper({
  databases: sqliteDatabases(databaseFolder, upgradeShop),
  now: () => new Date(),
  newId,
  onTrouble: (trouble) => useShopState.setState({ trouble }),
  onError: (error) => logError('upgrade', error),
  eraseElsewhere: () => Promise.allSettled([clearSharedFiles(), clearErrorLog()]),
});

/** Never rejects: a shop that cannot be opened is shown with its trouble, behind its PIN. */
export async function openShop(client: QueryClient, upgrading: Progress): Promise<void> {
  await keeper.open(upgrading).catch((error: unknown) => logError('openShop', error));
  await lockAtLaunch((await showOpenShop(keeper, client)) !== null);
}
