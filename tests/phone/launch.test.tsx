import { fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '@/app/Root';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('@/apis/platform/crypto', () => ({ newId: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('@/apis/platform/database', () => ({ openDriver: async () => null, isOpenElsewhere: () => false }));
jest.mock('@/apis/sqlite/storage', () => ({
  openSqliteStorage: async () => jest.requireActual('@/apis/memory/storage').createMemoryStorage(),
}));

beforeAll(() => jest.useFakeTimers());

test('the first run leads to an empty shop, and every tab opens', async () => {
  await render(<Root />);
  await fireEvent.changeText(await screen.findByLabelText('Shop name'), 'Corner Grocery');
  await fireEvent.press(screen.getByText('Open my shop'));
  expect((await screen.findAllByText('Add your first product')).length).toBeGreaterThan(0);

  for (const tab of ['Stock', 'Ledger', 'Reports', 'More']) {
    await fireEvent.press(screen.getByTestId(`tab-${tab}`));
    expect(await screen.findByRole('heading', { name: tab })).toBeTruthy();
  }
  await fireEvent.press(screen.getByText('Settings'));
  expect(await screen.findByText('Set a PIN')).toBeTruthy();
});
