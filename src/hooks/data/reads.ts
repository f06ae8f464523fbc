import { hashKey, keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId, useMemo } from 'react';
import { useFocused } from '@/lib/useFocused';
import { keys } from './keys';
import { call, useRepository } from './repository';
import type { Answer, Args, ItemOf, ListArgs, ListName, ListPage, ReadName } from './repository';

/** In place of any argument, nothing is read and there is no answer: `useRead('partyFacts', id ?? SKIP)`. */
export const SKIP = { skip: 'this read' } as const;

type OrSkip<A extends unknown[]> = A extends []
  ? [skip?: typeof SKIP]
  : { [I in keyof A]: A[I] | typeof SKIP };

const isWanted = (args: readonly unknown[]) => !args.includes(SKIP);

/** Whether the cached answer was already outdated when this component first asked for it. */
function useFoundOutdated(queryKey: readonly unknown[]): boolean {
  const client = useQueryClient();
  const hash = hashKey(queryKey);
  return useMemo(() => client.getQueryCache().get(hash)?.state.isInvalidated ?? false, [client, hash]);
}

/**
 * A repository read that follows every write, and never starts on an outdated answer. A screen that is covered keeps
 * its answer, and catches up when it is shown again.
 */
export function useRead<N extends ReadName>(name: N, ...args: OrSkip<Args<N>>) {
  const repository = useRepository();
  const queryKey = keys.read(name, args);
  const enabled = isWanted(args);
  const foundOutdated = useFoundOutdated(queryKey);
  const query = useQuery({
    queryKey,
    queryFn: () => call<Answer<N>>(repository, name, args),
    enabled,
    subscribed: useFocused(),
    notifyOnChangeProps: foundOutdated ? ['data', 'error', 'isFetchedAfterMount'] : ['data', 'error'],
  });
  const { error, refetch } = query;
  const data = foundOutdated && (error || !query.isFetchedAfterMount) ? undefined : query.data;
  return { data, error, isPending: enabled && data === undefined && !error, refetch };
}

/** What a form starts from: read afresh when it opens, then kept whatever is saved or deleted meanwhile. */
export function useFirstAnswer<N extends ReadName>(name: N, ...args: OrSkip<Args<N>>) {
  const repository = useRepository();
  const { data, error, refetch } = useQuery({
    queryKey: keys.firstAnswer(name, args, useId()),
    queryFn: () => call<Answer<N>>(repository, name, args),
    enabled: isWanted(args),
    staleTime: 'static',
    gcTime: 0,
  });
  return { data, error, refetch };
}

/** A paged repository read. The earlier rows stay on screen while a new search loads. */
export function useList<N extends ListName>(name: N, ...args: OrSkip<ListArgs<N>>) {
  const repository = useRepository();
  const enabled = isWanted(args);
  const { data, error, isPending, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: keys.list(name, args),
    queryFn: ({ pageParam }) => call<ListPage<ItemOf<N>>>(repository, name, [...args, pageParam]),
    initialPageParam: undefined as unknown,
    getNextPageParam: (page) => page.next,
    placeholderData: enabled ? keepPreviousData : undefined,
    enabled,
    subscribed: useFocused(),
  });
  return {
    items: data?.pages.flatMap((page) => page.items) ?? [],
    isPending: enabled && isPending,
    error,
    outgrowsPage: Boolean(data?.pages[0]?.next),
    retry: () => void refetch(),
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
