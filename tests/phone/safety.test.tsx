// The whole app on real SQLite files, through expo-sqlite and expo-file-system with their native parts stood in for.
import fs from 'node:fs';
import { join } from 'node:path';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { keeper } from '@/app/openShop';
import { Root } from '@/app/Root';
import { savePin } from '@/src/hooks/pin';
import { DAMAGE_FOUND } from '@/src/service/safety/layout';
import { filesIn, pathOf, phone, pickedUri, removePhone, resetPhone } from './platform/standIns/fileSystem';
import { wait } from './providers';

jest.mock('@/node_modules/expo-sqlite/build/ExpoSQLite', () =>
  jest.requireActual('./platform/standIns/sqlite'),
);
jest.mock('@/node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('@/node_modules/expo-file-system/build/ExpoFileSystem', () =>
  jest.requireActual('./platform/standIns/fileSystem'),
);
jest.mock('@/node_modules/expo-secure-store/build/ExpoSecureStore', () =>
  jest.requireActual('./platform/standIns/secureStore'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  const hashing = (encoding) => async (_algorithm, data) =>
    createHash('sha256').update(data).digest(encoding);
  return { randomUUID, CryptoDigestAlgorithm: {}, digest: hashing(), digestStringAsync: hashing('hex') };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const DAY = 86_400_000;
const folder = join(phone.documents, 'SQLite');
const shopFile = join(folder, 'shop.db');
const listeners = new Set();

beforeAll(() => {
  jest.useFakeTimers({ now: new Date(2026, 3, 2, 9) });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
beforeEach(async () => {
  resetPhone();
  await savePin(null);
  fs.writeFileSync(shopFile, fs.readFileSync('tests/fixtures/format-1.db'));
});
afterEach(() => keeper.storage.close());
afterAll(removePhone);

async function launch(whileStopped = () => undefined) {
  await cleanup();
  await keeper.storage.close();
  whileStopped();
  await render(<Root />);
  await wait(1000);
}

async function press(...texts) {
  for (const text of texts) {
    await fireEvent.press((await screen.findAllByText(text)).at(-1));
    await wait(1000);
  }
}

async function confirm(word, button) {
  await fireEvent.changeText(await screen.findByLabelText(`Type ${word} to confirm`), word);
  await press(button);
}

async function leaveApp(daysOn = 0) {
  jest.setSystemTime(Date.now() + daysOn * DAY);
  await act(async () => listeners.forEach((listener) => listener('background')));
  await wait(1000);
}

test('a shop of format 1 is copied before its upgrade, and again at the first lull', async () => {
  await launch();
  await press('More', 'Backup and restore');
  expect(screen.getByText('Before an app update')).toBeTruthy();
  expect(screen.queryByText('Daily copy')).toBeNull();
  await wait(31_000);
  expect(await screen.findByText('Daily copy')).toBeTruthy();
});

test('going to the background moves the log into the database', async () => {
  await launch();
  expect(fs.statSync(`${shopFile}-wal`).size).toBeGreaterThan(0);
  await leaveApp();
  expect(fs.statSync(`${shopFile}-wal`).size).toBe(0);
});

test('a phone with no room for a copy says so', async () => {
  await launch();
  phone.freeBytes = 0;
  await leaveApp();
  await press('More', 'Backup and restore');
  expect(screen.getByText(/no room for a safety copy/)).toBeTruthy();
});

test('a lost database is brought back from the latest copy, behind the PIN', async () => {
  await launch();
  await leaveApp();
  await act(() => savePin('1234'));
  await launch(() => fs.rmSync(shopFile));
  expect(screen.queryByText('Bring back the copy')).toBeNull();
  await fireEvent.changeText(screen.getByLabelText('PIN'), '1234');
  await press('Unlock');

  expect(screen.getByText(/The latest safety copy is from .*2026/)).toBeTruthy();
  await press('Bring back the copy');
  await confirm('RESTORE', 'Replace all data');
  expect(screen.getByTestId('tab-Sell')).toBeTruthy();
  expect((await keeper.repository.ledgerSummary()).supplier.owed).toBe(1776000);
});

test('a damaged database with no copy is put aside only when asked', async () => {
  const damaged = 'not SQLite '.repeat(500);
  await launch(() => fs.writeFileSync(shopFile, damaged));
  expect(screen.getByText('Your data is damaged')).toBeTruthy();
  expect(fs.readFileSync(shopFile, 'utf8')).toBe(damaged);
  await press('Start an empty shop', 'Yes, start empty');
  expect(screen.getByText('Open my shop')).toBeTruthy();
  const kept = filesIn(folder).find((name) => name.startsWith('damaged-'));
  expect(fs.readFileSync(join(folder, kept), 'utf8')).toBe(damaged);
});

test('checking a damaged shop again can be cancelled, which leaves it as it was', async () => {
  await launch();
  await launch(() => fs.writeFileSync(join(folder, DAMAGE_FOUND), ''));
  let release;
  void keeper.storage.read(() => new Promise((resolve) => (release = resolve)));
  await press('Check again', 'Cancel');
  release();
  await wait(1000);
  expect(screen.queryByText(/Cancel|still there/)).toBeNull();
  await press('Check again');
  expect(await screen.findByTestId('tab-Sell')).toBeTruthy();
});

test('the till goes on when the old screens end after the new ones have started', async () => {
  const old = await render(<Root />);
  await wait(1000);
  const fresh = await render(<Root />);
  await wait(1000);
  await old.unmount();
  await wait(1000);
  expect(fresh.getByText(/^Confirm/)).toBeTruthy();
});

test('a shared backup brings the shop back after erasing, which takes the copies too', async () => {
  const kept = join(phone.outside, 'kept.json');
  shareAsync.mockImplementation(async (uri) => fs.copyFileSync(pathOf(uri), kept));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: pickedUri(kept), name: 'kept.json' }] });
  await launch();
  await press('More', 'Backup and restore', 'Export backup', 'Yes, I kept it');
  await launch();
  await press('More', 'Settings', 'Erase all data');
  await confirm('ERASE', 'Erase everything');
  expect([filesIn(folder).filter((name) => name.endsWith('.db')), filesIn(phone.cache)]).toEqual([
    ['shop.db'],
    [],
  ]);

  await press('Restore from a file');
  await confirm('RESTORE', 'Replace all data');
  expect((await keeper.repository.ledgerSummary()).supplier.owed).toBe(1776000);
});

test('Android alone backs up to a chosen folder every day, and keeps the last seven', async () => {
  await launch();
  await press('More', 'Backup and restore');
  if (Platform.OS !== 'android') return expect(screen.queryByText('Back up every day')).toBeNull();

  fs.writeFileSync(join(phone.outside, 'photo.jpg'), '');
  await press('Back up every day');
  await leaveApp();
  expect(filesIn(phone.outside)).toHaveLength(2);
  expect((await keeper.repository.backupStatus()).unsavedSince).toBeNull();
  await launch();
  for (let day = 0; day < 8; day++) await leaveApp(1);
  const week = filesIn(phone.outside);
  expect([week.length, week.includes('photo.jpg')]).toEqual([8, true]);

  // A worn memory card keeps other bytes than it was given.
  phone.store = (bytes) => bytes.map((byte) => byte ^ 1);
  await leaveApp(1);
  await press('More', 'Backup and restore');
  expect(screen.getByText(/The daily backup could not be written/)).toBeTruthy();
  expect(filesIn(phone.outside)).toEqual(week);
});
