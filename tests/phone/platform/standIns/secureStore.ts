// expo-secure-store's native module, with the errors of its Kotlin and Swift sources.
import { Platform } from 'react-native';

export const keystore = {
  values: new Map(),
  /** How many more calls of each kind fail. */
  failures: { read: 0, write: 0, remove: 0 },
};

export function resetKeystore() {
  keystore.values.clear();
  keystore.failures = { read: 0, write: 0, remove: 0 };
}

const ANDROID_VERBS = { read: 'decrypt', write: 'encrypt', remove: 'delete' };

function mayFail(kind, key) {
  if (keystore.failures[kind] === 0) return;
  keystore.failures[kind] -= 1;
  const [code, message] = Platform.select({
    ios: ['ERR_KEY_CHAIN', 'User interaction is not allowed.'],
    android: [
      'ERR_C',
      `Could not ${ANDROID_VERBS[kind]} the value for key '${key}' under keychain 'key_v1'.`,
    ],
  });
  throw Object.assign(new Error(message), { code });
}

export default {
  async getValueWithKeyAsync(key) {
    mayFail('read', key);
    return keystore.values.get(key) ?? null;
  },
  async setValueWithKeyAsync(value, key) {
    mayFail('write', key);
    keystore.values.set(key, value);
  },
  async deleteValueWithKeyAsync(key) {
    mayFail('remove', key);
    keystore.values.delete(key);
  },
};
