import type { Vault } from '@/src/types/platform';

const PREFIX = 'tezgah.vault.';

/** A browser has no secure store. */
export const vault: Vault = {
  get: async (key) => localStorage.getItem(PREFIX + key),
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(PREFIX + key),
};
