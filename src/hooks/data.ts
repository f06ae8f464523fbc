import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useState } from 'react';
import { problemText } from '@/lib/i18n';
import { useFocused } from '@/lib/useFocused';
import type { Repository } from '@/src/service/repository';

type Name = keyof Repository;
type Args<N extends Name> = Repository[N] extends (...args: infer A) => unknown ? A : never;
type Answer<N extends Name> = Repository[N] extends (...args: never[]) => Promise<infer A> ? A : never;

interface ListPage<Item> {
  items: Item[];
  next: unknown;
}
type ListName = { [N in Name]: Answer<N> extends ListPage<unknown> ? N : never }[Name];
type ItemOf<N extends Name> = Answer<N> extends ListPage<infer Item> ? Item : never;
type BeforeCursor<N extends Name> = Required<Args<N>> extends [...infer A, unknown] ? A : never;

export const RepositoryContext = createContext<Repository | null>(null);

export function useRepository(): Repository {
  const repository = useContext(RepositoryContext);
  if (!repository) throw new Error('The repository is used before the database is open.');
  return repository;
}

const call = <Result>(repository: Repository, name: Name, args: unknown[]) =>
  (repository[name] as (...args: unknown[]) => Promise<Result>)(...args);

/** A repository read that follows every write. A screen that is covered catches up when it is shown again. */
export function useRead<N extends Name>(name: N, ...args: Args<N>) {
  const repository = useRepository();
  const client = useQueryClient();
  const queryKey = [name, ...args];
  // A form takes its first values from here, so it must not start on an outdated answer.
  useState(() =>
    client.removeQueries({ queryKey, exact: true, stale: true, type: 'inactive', fetchStatus: 'idle' }),
  );
  return useQuery({
    queryKey,
    queryFn: () => call<Answer<N>>(repository, name, args),
    subscribed: useFocused(),
  });
}

/** A paged repository read. The earlier rows stay on screen while a new search loads. */
export function useList<N extends ListName>(name: N, ...args: BeforeCursor<N>) {
  const repository = useRepository();
  const query = useInfiniteQuery({
    queryKey: ['pages', name, ...args],
    queryFn: ({ pageParam }) => call<ListPage<ItemOf<N>>>(repository, name, [...args, pageParam]),
    initialPageParam: undefined as unknown,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    subscribed: useFocused(),
  });
  return {
    items: query.data?.pages.flatMap((page) => page.items) ?? [],
    isPending: query.isPending,
    error: query.error,
    outgrowsPage: Boolean(query.data?.pages[0]?.next),
    retry: () => void query.refetch(),
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/**
 * A repository write. `run` gives null when nothing was saved, and `error` then says why. It ends once the screens
 * show the change, or with `hurry` as soon as the change is saved.
 */
export function useWrite<N extends Name>(name: N, { hurry = false } = {}) {
  const repository = useRepository();
  const client = useQueryClient();
  const [pending, setPending] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  async function run(...args: Args<N>): Promise<{ value: Answer<N> } | null> {
    setPending(true);
    setFailure(null);
    const result = await call<Answer<N>>(repository, name, args).then(
      (value) => ({ value }),
      (cause: unknown) => {
        setFailure({ cause });
        return null;
      },
    );
    const refreshed = result && client.invalidateQueries();
    if (!hurry) await refreshed;
    setPending(false);
    return result;
  }

  return { run, pending, error: failure && problemText(failure.cause), reset: () => setFailure(null) };
}
