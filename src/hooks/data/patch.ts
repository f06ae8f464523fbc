import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { argsIn, keys, nameIn } from './keys';
import type { Answer, Args, ItemOf, ListArgs, ListName, ListPage, ReadName } from './repository';

/** How a write brings cached answers up to date without reading them again. */
export interface CachedAnswers {
  /** Changes each cached answer of a read. Return undefined for one that cannot be worked out. */
  answer<N extends ReadName>(
    name: N,
    change: (old: Answer<N>, ...args: Args<N>) => Answer<N> | undefined,
  ): void;
  /** Changes every loaded row of the lists that `where` picks. Pick only those whose members and order stay. */
  rows<N extends ListName>(
    name: N,
    where: (...args: ListArgs<N>) => boolean,
    change: (row: ItemOf<N>) => ItemOf<N>,
  ): void;
  /** Reads these again at once, if they are on screen. */
  reread(...names: ReadName[]): void;
}

/** Whatever `patch` leaves alone is marked as outdated, and is read when a screen next shows it. */
export async function patchAnswers(client: QueryClient, patch: (cached: CachedAnswers) => unknown) {
  const cache = client.getQueryCache();
  const current = new Set<Query>();
  const named = new Set<unknown>();
  // A read under way may hold pages from before the write, and would put them back over the patch.
  const underWay = new Set(cache.findAll({ fetchStatus: 'fetching' }));

  function changeEach<Data>(queryKey: QueryKey, change: (old: Data, key: QueryKey) => Data | undefined) {
    for (const query of cache.findAll({ queryKey })) {
      const { data, isInvalidated, fetchStatus } = query.state;
      const changed = data === undefined ? undefined : change(data as Data, query.queryKey);
      if (changed === undefined) continue;
      client.setQueryData<unknown>(query.queryKey, changed);
      if (fetchStatus === 'fetching') underWay.add(query);
      if (!isInvalidated && !underWay.has(query)) current.add(query);
    }
  }

  await patch({
    answer: (name, change) =>
      changeEach<Answer<typeof name>>(keys.read(name), (old, key) =>
        change(old, ...argsIn<Args<typeof name>>(key)),
      ),
    rows: (name, where, change) =>
      changeEach<InfiniteData<ListPage<ItemOf<typeof name>>>>(keys.list(name), (old, key) =>
        where(...argsIn<ListArgs<typeof name>>(key))
          ? { ...old, pages: old.pages.map((page) => ({ ...page, items: page.items.map(change) })) }
          : undefined,
      ),
    reread: (...names) => names.forEach((name) => named.add(name)),
  });
  await client.invalidateQueries({ predicate: (query) => !current.has(query), refetchType: 'none' });
  await client.refetchQueries({
    predicate: (query) => underWay.has(query) || (query.isActive() && named.has(nameIn(query.queryKey))),
  });
}
