// The whole app on the memory storage.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Root } from '@/app/Root';
import { createMemoryStorage } from '@/apis/memory/storage';
import { openSqliteStorage } from '@/apis/sqlite/storage';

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
jest.mock('@/apis/platform/database', () => ({
  databaseFolder: { list: async () => [], connect: async () => null },
  isOpenElsewhere: () => false,
}));
jest.mock('@/apis/sqlite/storage', () => ({ openSqliteStorage: jest.fn() }));

beforeAll(() => jest.useFakeTimers());
beforeEach(() => openSqliteStorage.mockImplementation(async () => createMemoryStorage()));

export const launch = () => render(<Root />);
export const failToOpen = (error) => openSqliteStorage.mockRejectedValueOnce(error);
export const press = async (text) => fireEvent.press((await screen.findAllByText(text)).at(-1));

export async function setUpShop() {
  await launch();
  await fireEvent.changeText(await screen.findByLabelText('Shop name'), 'Corner Grocery');
  await press('Open my shop');
  await screen.findByText('Add your first product');
}
