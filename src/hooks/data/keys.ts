import type { ListName, ReadName } from './repository';

type Values = readonly unknown[];

/** Every key of the query cache. Without its arguments, a key matches all of that read's answers. */
export const keys = {
  read: (name: ReadName, args: Values = []) => [name, 'read', args] as const,
  list: (name: ListName, args: Values = []) => [name, 'list', args] as const,
  firstAnswer: (name: ReadName, args: Values, form: string) => [name, 'first', args, form] as const,
  importPreview: (...inputs: Values) => ['importPreview', inputs] as const,
  safety: (...part: [] | ['copies' | 'folder']) => ['safety', ...part] as const,
  pinWait: ['pinWait'] as const,
};

export const nameIn = (key: Values) => key[0];
export const argsIn = <A>(key: Values) => key[2] as A;
