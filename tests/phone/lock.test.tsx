import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { LockCover } from '@/app/LockCover';
import { SheetHost } from '@/components/organisms/Sheet/SheetHost';
import { lockAtLaunch, savePin } from '@/src/hooks/pin';
import { PinSheet } from '@/src/screen/more/form/PinSheet';
import { removePhone, resetPhone } from './platform/standIns/fileSystem';
import { appWindow } from './platform/standIns/screenCapture';
import { keystore, resetKeystore } from './platform/standIns/secureStore';
import { providersOf, tap, wait } from './providers';

jest.mock('@/node_modules/expo-file-system/build/ExpoFileSystem', () =>
  jest.requireActual('./platform/standIns/fileSystem'),
);
jest.mock('@/node_modules/expo-secure-store/build/ExpoSecureStore', () =>
  jest.requireActual('./platform/standIns/secureStore'),
);
jest.mock('@/node_modules/expo-screen-capture/build/ExpoScreenCapture', () =>
  jest.requireActual('./platform/standIns/screenCapture'),
);
jest.mock('@/apis/platform/crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return { newId: randomUUID, sha256: async (text) => createHash('sha256').update(text).digest('hex') };
});

const BROKEN = { read: Infinity, write: Infinity, remove: Infinity };
const MINUTE = 60_000;

beforeAll(() => jest.useFakeTimers());
beforeEach(async () => {
  resetPhone();
  resetKeystore();
  await lockAtLaunch(false);
});
afterAll(removePhone);

async function launch(content = <Text>The ledger</Text>) {
  await cleanup();
  await Promise.all([lockAtLaunch(true), jest.advanceTimersByTimeAsync(1000)]);
  await render(<LockCover>{content}</LockCover>, { wrapper: providersOf({}) });
}

const isOpen = () => screen.queryByText('The ledger') !== null;
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const sheet = (task) => (
  <SheetHost>
    <PinSheet task={task} onClose={() => undefined} />
  </SheetHost>
);

async function tryPin(pin) {
  await type('PIN', pin);
  await tap('Unlock');
  await wait();
}

describe('a secure store that throws', () => {
  test('does not hold up a shop that has no PIN, even for a retry', async () => {
    keystore.failures = { ...BROKEN };
    await lockAtLaunch(true);
    await launch();
    expect(isOpen()).toBe(true);
  });

  test("does not lock a new shop with an earlier install's PIN", async () => {
    await savePin('2580');
    resetPhone();
    keystore.failures.remove = 1;
    await lockAtLaunch(false);
    await launch();
    expect([isOpen(), keystore.values.size]).toEqual([true, 1]);
  });

  test('is tried again, and the PIN is then asked as usual', async () => {
    await savePin('2580');
    keystore.failures.read = 2;
    await launch();
    await tryPin('2580');
    expect(isOpen()).toBe(true);
  });

  test('keeps the shop locked for ten minutes, whatever the clock says, then lets the owner in for good', async () => {
    await savePin('2580');
    keystore.failures = { ...BROKEN };
    await launch();
    expect(screen.getByText('The phone cannot read your PIN')).toBeTruthy();
    jest.setSystemTime(Date.now() + 60 * MINUTE);
    await wait(9 * MINUTE);
    await tap('Remove PIN and open');
    await wait(MINUTE);
    expect(isOpen()).toBe(false);
    await tap('Remove PIN and open');
    await wait(2000);
    expect(isOpen()).toBe(true);
    await launch();
    expect(isOpen()).toBe(true);
  });

  test('brings the PIN back as soon as it answers', async () => {
    await savePin('2580');
    keystore.failures.read = 10;
    await launch();
    await wait(MINUTE);
    await tryPin('2580');
    expect(isOpen()).toBe(true);
  });

  test('keeps the PIN if it answers at the very last try', async () => {
    await savePin('2580');
    keystore.failures.read = Infinity;
    await launch();
    await wait(10 * MINUTE + 1000);
    keystore.failures.read = 0;
    await tap('Remove PIN and open');
    await screen.findByText('Enter your PIN');
    expect([isOpen(), keystore.values.size]).toEqual([false, 1]);
  });

  test('on writes alone, still counts wrong tries and takes the right PIN', async () => {
    await savePin('2580');
    keystore.failures.write = Infinity;
    await launch();
    for (let tries = 0; tries < 5; tries += 1) await tryPin('1111');
    expect(screen.getByText(/Too many wrong tries/)).toBeTruthy();
    await wait(31_000);
    await tryPin('2580');
    expect(isOpen()).toBe(true);
  });
});

describe('the app switcher', () => {
  const COVERED = Platform.select({ ios: { secure: false, blur: 1 }, android: { secure: true, blur: 0 } });
  const BARE = { secure: false, blur: 0 };

  test('is covered from when a PIN is set until it is removed', async () => {
    await launch(sheet('setPin'));
    expect(appWindow).toEqual(BARE);
    await type('New PIN', '2580');
    await type('New PIN again', '2580');
    await tap('Save');
    expect(appWindow).toEqual(COVERED);

    await launch(sheet('removePin'));
    await tryPin('2580');
    expect(appWindow).toEqual(COVERED);
    await type('Current PIN', '2580');
    await tap('Remove PIN');
    expect(appWindow).toEqual(BARE);
  });

  test('is covered in a new window that opens before the old one has gone', async () => {
    await savePin('2580');
    const old = await render(<LockCover />);
    Object.assign(appWindow, BARE);
    await render(<LockCover />);
    // Only Android starts the screens again while the app lives on.
    if (Platform.OS === 'android') await old.unmount();
    expect(appWindow).toEqual(COVERED);
  });
});

test('two different new PINs are told apart in words, and neither is saved', async () => {
  await launch(sheet('setPin'));
  await type('New PIN', '2580');
  await type('New PIN again', '2581');
  await tap('Save');
  expect(await screen.findByText('The two PINs are not the same')).toBeTruthy();
  expect(keystore.values.size).toBe(0);
});
