import { newId } from '@/apis/platform/crypto';
import { isOpenElsewhere, openDriver, setDatabaseAside } from '@/apis/platform/database';
import { openSqliteStorage } from '@/apis/sqlite/storage';
import { i18n } from '@/lib/i18n';
import { lockAtLaunch } from '@/src/hooks/pin';
import { Refusal } from '@/src/rules/refusal';
import type { Trouble } from '@/src/screen/setup/CannotOpen';
import { createRepository, type Repository } from '@/src/service/repository';
import { upgradeShop } from '@/src/service/upgrade';
import type { Storage } from '@/src/types/storage';

export type Opening = { repository: Repository } | { trouble: Trouble };

function troubleOf(error: unknown): Trouble {
  if (error instanceof Refusal) return error.problem === 'newerDatabase' ? 'newer' : 'damaged';
  return isOpenElsewhere(error) ? 'elsewhere' : 'failed';
}

/** Android can start the screens again while the app lives on, and expo-sqlite would give both one connection. */
let opened: Storage | undefined;

async function open(afresh: boolean): Promise<Opening> {
  await opened?.close();
  opened = undefined;
  if (afresh) await setDatabaseAside();
  const storage = await openSqliteStorage(await openDriver(), upgradeShop);
  try {
    const repository = createRepository({ storage, now: () => new Date(), newId });
    const settings = await repository.getSettings();
    if (settings) await i18n.changeLanguage(settings.language);
    await lockAtLaunch(settings !== null);
    opened = storage;
    return { repository };
  } catch (error) {
    await storage.close();
    throw error;
  }
}

/** `afresh` puts a damaged database aside first. Only the owner may ask for that. */
export const openShop = (afresh: boolean): Promise<Opening> =>
  open(afresh).catch((error: unknown) => ({ trouble: troubleOf(error) }));
