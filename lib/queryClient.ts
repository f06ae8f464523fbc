import { QueryClient } from '@tanstack/react-query';

/** Saved data changes only through the app's own writes, and never depends on a connection. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60 * 60_000 },
      mutations: { networkMode: 'always', retry: false },
    },
  });
