import type { Memos } from '@/src/types/platform';

const PREFIX = 'tezgah.memo.';

export const memos: Memos = {
  get: (name) => localStorage.getItem(PREFIX + name),
  set: (name, text) => localStorage.setItem(PREFIX + name, text),
  remove: (name) => localStorage.removeItem(PREFIX + name),
};
