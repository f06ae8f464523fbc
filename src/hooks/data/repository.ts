import { createContext, use } from 'react';
import type { Reads, Repository, Writes } from '@/src/service/repository';
import { withErrorLog } from '../errorLog';

type Name = keyof Repository;
export type ReadName = keyof Reads;
export type WriteName = keyof Writes;
export type Args<N extends Name> = Repository[N] extends (...args: infer A) => unknown ? A : never;
export type Answer<N extends Name> = Repository[N] extends (...args: never[]) => Promise<infer A> ? A : never;

export interface ListPage<Item> {
  items: Item[];
  next: unknown;
}
export type ListName = { [N in ReadName]: Answer<N> extends ListPage<unknown> ? N : never }[ReadName];
export type ItemOf<N extends ListName> = Answer<N> extends ListPage<infer Item> ? Item : never;
/** A paged read's last argument is its cursor, which the hook supplies. */
export type ListArgs<N extends ListName> = Required<Args<N>> extends [...infer A, unknown] ? A : never;

export const RepositoryContext = createContext<Repository | null>(null);

export function useRepository(): Repository {
  const repository = use(RepositoryContext);
  if (!repository) throw new Error('The repository is used before the database is open.');
  return withErrorLog(repository);
}

export const call = <Result>(repository: Repository, name: Name, args: readonly unknown[]) =>
  (repository[name] as (...args: unknown[]) => Promise<Result>)(...args);
