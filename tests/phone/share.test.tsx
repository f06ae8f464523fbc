import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, renderHook } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { createMemoryStorage } from '@/apis/memory/storage';
import { useCsvExport } from '@/src/hooks/useCsvExport';
import { useShare } from '@/src/hooks/useShare';
import { ALL_TIME } from '@/src/rules/days';
import { createRepository } from '@/src/service/repository';
import { dismissToast, toast, useToast } from '@/src/store/toast';
import { productDraft, saleDraft } from '../node/support/shop';
import { fileUri, phone, removePhone, resetPhone } from './platform/standIns/fileSystem';
import { providersOf, wait } from './providers';

jest.mock('@/node_modules/expo-file-system/build/ExpoFileSystem', () =>
  jest.requireActual('./platform/standIns/fileSystem'),
);
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

const SHEET_MS = 3000;
const RECEIPT = { name: 'Fiş 12', html: '<p>Çay</p>' };
const LIST = { name: 'Ürünler.csv', mimeType: 'text/csv', write: (append) => append('Çay') };

const sheetCloses = () => new Promise((resolve) => setTimeout(resolve, SHEET_MS));
const shareText = jest.spyOn(Share, 'share');
const toastText = () => useToast.getState().shown?.text;

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  resetPhone();
  dismissToast();
  jest.clearAllMocks();
  let sheetIsUp = false;
  shareAsync.mockImplementation(async () => {
    if (sheetIsUp && Platform.OS === 'android')
      throw new Error('Another share request is being processed now.');
    sheetIsUp = true;
    await sheetCloses();
    sheetIsUp = false;
  });
  // React Native's own share answers at once on Android, and when the sheet closes on iOS.
  shareText.mockImplementation(async () => Platform.OS === 'ios' && sheetCloses());
  printToFileAsync.mockImplementation(async () => {
    const path = join(phone.cache, `${printToFileAsync.mock.calls.length}.pdf`);
    writeFileSync(path, '%PDF');
    return { uri: fileUri(path) };
  });
});
afterAll(removePhone);

async function shareButton(send) {
  const { result } = await renderHook(useShare);
  return () => act(async () => void send(result.current));
}

test.each([
  ['a PDF', (share) => share.pdf(RECEIPT), shareAsync],
  ['a file', (share) => share.file(LIST), shareAsync],
  ['text', (share) => share.text('Çay'), shareText],
])('a second tap on sharing %s does nothing, and a later one shares again', async (_kind, send, sheet) => {
  const press = await shareButton(send);
  await press();
  await wait(200);
  await press();
  await wait(2 * SHEET_MS);
  expect([sheet.mock.calls.length, toastText()]).toEqual([1, undefined]);
  await press();
  await wait(SHEET_MS);
  expect(sheet).toHaveBeenCalledTimes(2);
});

test('an export that is ready while a receipt is being shared does not fail', async () => {
  const buttons = [
    await shareButton((share) => share.pdf(RECEIPT)),
    await shareButton((share) => share.file(LIST)),
  ];
  for (const press of buttons) await press();
  await wait(2 * SHEET_MS);
  expect([shareAsync.mock.calls.length, toastText()]).toEqual([2, undefined]);
});

test('a PDF that cannot be made says so, and can be tried again', async () => {
  const press = await shareButton((share) => share.pdf(RECEIPT));
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await press();
  expect(toastText()).toMatch(/^Could not share/);
  await press();
  await wait(SHEET_MS);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("a long export shows its progress, spares a sale's toast, and can be cancelled", async () => {
  const shop = createRepository({ storage: createMemoryStorage(), now: () => new Date(), newId: randomUUID });
  await shop.saveProduct(productDraft('Çay'));
  for (let sale = 0; sale < 625; sale++) await shop.saveSale(saleDraft(`sale-${sale}`, [['Çay', 1000]]));
  const { result } = await renderHook(useCsvExport, { wrapper: providersOf(shop) });
  async function toastsOfExport(react = (_action) => undefined) {
    const texts = [];
    const stop = useToast.subscribe(({ shown }) => shown && texts.push(shown.text) && react(shown.action));
    await act(async () => void result.current.sales(ALL_TIME));
    await wait(SHEET_MS);
    stop();
    return texts;
  }

  expect([await toastsOfExport(), toastText()]).toEqual([['Preparing the file: 80%'], undefined]);
  expect(await toastsOfExport((action) => action?.onPress())).toContain('Cancelled. Nothing was changed');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  toast('Sale saved');
  expect([await toastsOfExport(), toastText()]).toEqual([[], 'Sale saved']);
});
