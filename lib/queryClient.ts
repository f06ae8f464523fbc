import { QueryClient, notifyManager } from '@tanstack/react-query';

// By default a screen hears of an answer through a timer, so a sale's receipt and its new stock would take a frame each.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

/** Saved data changes only through the app's own writes, and never depends on a connection. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60 * 60_000 },
      mutations: { networkMode: 'always', retry: false },
    },
  });
