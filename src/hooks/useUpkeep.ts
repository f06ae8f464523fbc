import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { dailyFolder } from '@/apis/platform/dailyFolder';
import { dayOf } from '@/src/rules/days';
import { createQueue } from '@/src/rules/queue';
import { isRefusal } from '@/src/rules/refusal';
import type { Keeper } from '@/src/service/safety/keeper';
import { useShopState } from '@/src/store/shop';
import { keys } from './data/keys';
import { logError } from './errorLog';
import { sendBackup } from './useBackup';
import { useKeeper } from './useKeeper';
import { useOneAtATime } from './useOneAtATime';

const LULL_MS = 15_000;
/** An hour. */
const LULLS_AFTER_FAILURE = 240;

const inTurn = createQueue();
const noteError = (error: unknown) => logError('upkeep', error);

async function keepCopies(keeper: Keeper) {
  try {
    await keeper.upkeep();
    useShopState.setState({ noRoom: false });
  } catch (cause) {
    if (isRefusal(cause, 'noRoom')) useShopState.setState({ noRoom: true });
    throw cause;
  }
}

async function backUpToFolder(keeper: Keeper, client: QueryClient) {
  const today = dayOf(new Date());
  const chosen = await dailyFolder?.status();
  if (!dailyFolder || !chosen || chosen.day === today || keeper.trouble()) return;
  const { getSettings, markBackedUp } = keeper.repository;
  const settings = await getSettings();
  const mark =
    settings &&
    (await sendBackup(dailyFolder.saverFor(today), settings.shopName, today, keeper.backUpQuietly));
  if (mark) await markBackedUp(mark);
  await client.invalidateQueries({ queryKey: keys.read('backupStatus') });
}

/** Does what is due today. False if something failed. */
const tend = (keeper: Keeper, client: QueryClient) =>
  inTurn(async () => {
    let done = true;
    for (const chore of [keepCopies, backUpToFolder]) {
      try {
        await chore(keeper, client);
      } catch (cause) {
        if (isRefusal(cause, 'cancelled')) break;
        noteError(cause);
        done = false;
      }
    }
    await client.invalidateQueries({ queryKey: keys.safety() });
    return done;
  });

function startUpkeep(keeper: Keeper, client: QueryClient) {
  let uses = -1;
  let pause = 0;
  async function run() {
    if (pause > 0) return;
    pause = Infinity;
    pause = (await tend(keeper, client)) ? 0 : LULLS_AFTER_FAILURE;
  }
  const timer = setInterval(() => {
    pause -= 1;
    if (keeper.uses() === uses) void run();
    uses = keeper.uses();
  }, LULL_MS);
  const leaving = AppState.addEventListener('change', (state) => {
    if (state === 'background') void keeper.checkpoint().catch(noteError).then(run);
  });
  return () => {
    clearInterval(timer);
    leaving.remove();
  };
}

/** Looks after the shop's file in a lull at the till, and when the app goes to the background. */
export function useUpkeep(keeper: Keeper): void {
  const client = useQueryClient();
  useEffect(() => startUpkeep(keeper, client), [keeper, client]);
}

/** Null on a phone that cannot keep the right to a folder. */
export function useDailyFolder() {
  const keeper = useKeeper();
  const client = useQueryClient();
  const [busy, alone] = useOneAtATime();
  const { data: chosen, refetch } = useQuery({
    queryKey: keys.safety('folder'),
    queryFn: async () => (await dailyFolder?.status()) ?? null,
  });
  const folder = dailyFolder;
  const change = (step: () => Promise<unknown>) =>
    alone(() =>
      step()
        .catch(noteError)
        .then(() => refetch()),
    );
  return (
    folder && {
      chosen,
      busy,
      choose: () => change(async () => (await folder.choose()) && tend(keeper, client)),
      stop: () => change(() => inTurn(folder.forget)),
    }
  );
}
