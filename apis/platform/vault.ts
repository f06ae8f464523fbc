import * as SecureStore from 'expo-secure-store';

import type { Vault } from '@/src/types/platform';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Keys may hold only letters, digits, '.', '-' and '_'. On iOS the values outlive an uninstall. */
export const vault: Vault = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
