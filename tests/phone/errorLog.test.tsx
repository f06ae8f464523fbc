import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, render, renderHook } from '@testing-library/react-native';
import { Share } from 'react-native';
import { CrashBoundary } from '@/app/CrashBoundary';
import { useWrite } from '@/src/hooks/data';
import { clearErrorLog, errorReport, startErrorLog } from '@/src/hooks/errorLog';
import { openShop, productDraft } from '../node/support/shop';
import { filesIn, phone, removePhone, resetPhone } from './platform/standIns/fileSystem';
import { providersOf, tap } from './providers';

jest.mock('@/node_modules/expo-file-system/build/ExpoFileSystem', () =>
  jest.requireActual('./platform/standIns/fileSystem'),
);

const onDisk = () => readFileSync(join(phone.documents, 'SQLite', 'memo-errors.txt'), 'utf8');

beforeAll(() => jest.useFakeTimers());
beforeEach(() => {
  resetPhone();
  return clearErrorLog();
});
afterAll(removePhone);

test('a database that fails is logged and a refusal is not; clearing leaves no file', async () => {
  const { shop, storage } = await openShop();
  const { result } = await renderHook(() => useWrite('saveProduct'), { wrapper: providersOf(shop) });
  await act(() => result.current.run(productDraft('tea', { name: '' })));
  expect([result.current.problem, errorReport()]).toEqual(['required', null]);
  await storage.close();
  await act(() => result.current.run(productDraft('tea')));
  expect(onDisk()).toContain('saveProduct: TypeError');
  await clearErrorLog();
  expect([errorReport(), filesIn(phone.documents)]).toEqual([null, []]);
});

test('the crash screen shares the crash, without what its message quoted', async () => {
  const printed = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const shared = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  function Ledger() {
    throw new RangeError('Örnek Kafe owes 1.250,00');
  }
  await render(
    <CrashBoundary>
      <Ledger />
    </CrashBoundary>,
    { wrapper: providersOf({}) },
  );
  await tap('Share error report');
  const [[{ message }]] = shared.mock.calls;
  expect(message).toMatch(/screen: RangeError\n {2}at Ledger \d+:\d+/);
  expect(message).not.toMatch(/Kafe|250,00/);
  printed.mockRestore();
});

test('an error that ends the app is on the disk before React Native hears of it', () => {
  const ending = jest.fn(onDisk);
  ErrorUtils.setGlobalHandler(ending);
  startErrorLog({ name: 'Tezgah', version: '7.0.0' });
  ErrorUtils.getGlobalHandler()(new TypeError('undefined is not a function'), true);
  expect(ending.mock.results[0].value).toMatch(/Tezgah 7\.0\.0.*\nuncaught: TypeError, is not a function/);
});
