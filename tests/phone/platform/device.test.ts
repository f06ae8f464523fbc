import { selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { setItemAsync } from 'expo-secure-store';

import { tick } from '@/apis/platform/haptics';
import { phoneLanguage } from '@/apis/platform/locale';
import { vault } from '@/apis/platform/vault';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device',
}));

test('secrets are bound to this device', async () => {
  await vault.set('pin', 'hash');
  expect(setItemAsync).toHaveBeenCalledWith('pin', 'hash', { keychainAccessible: 'this device' });
});

test('a failed tick is handled', () => {
  const failure = Promise.reject(new Error('No vibrator'));
  const handle = jest.spyOn(failure, 'catch');
  selectionAsync.mockReturnValue(failure);
  tick();
  return expect(handle.mock.results[0].value).resolves.toBeUndefined();
});

test.each([
  [['tr', 'en'], 'tr'],
  [['en', 'tr'], 'en'],
  [['ku', 'tr'], 'tr'],
  [['de', null], 'en'],
])('a phone set to %j gets %s', (codes, language) => {
  getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));
  expect(phoneLanguage()).toBe(language);
});
