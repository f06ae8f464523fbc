import * as SecureStore from 'expo-secure-store';

import type { Vault } from '@/src/types/platform';

const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
const RETRIES = 2;
const RETRY_MS = 250;

/** Android's keystore can fail for a moment, and the keychain does while the phone is being unlocked. */
async function read(key: string, retries: number): Promise<string | null> {
  try {
    return await SecureStore.getItemAsync(key, options);
  } catch (error) {
    if (retries === 0) throw error;
    await new Promise<void>((resolve) => setTimeout(resolve, RETRY_MS));
    return read(key, retries - 1);
  }
}

/** Keys may hold only letters, digits, '.', '-' and '_'. On iOS the values outlive an uninstall. */
export const vault: Vault = {
  get: (key) => read(key, RETRIES),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
