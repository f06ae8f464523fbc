import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useLock } from '@/src/store/lock';
import { press, setUpShop } from './app';

// Android asks the latest listener first, and stops at the one that answers true.
let listeners = [];
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
  listeners = [listener, ...listeners];
  return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
});
const back = () => act(async () => void listeners.some((listener) => listener()));
const isOnTop = (title) => expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent(title);

test('Back closes the top sheet first, and asks before typed text is lost', async () => {
  await setUpShop();
  await fireEvent.press(screen.getByTestId('tab-More'));
  await press('Income and expenses');
  await fireEvent.press(await screen.findByLabelText('Add expense'));
  await fireEvent.changeText(await screen.findByLabelText('Amount'), '20');
  await press('Today');
  isOnTop('Date');
  await back();
  isOnTop('Add expense');
  await back();
  isOnTop('Leave without saving?');
  await back();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
  await back();
  await press('Leave');
  isOnTop('Income and expenses');
  await back();

  await press('Settings');
  await fireEvent.changeText(await screen.findByLabelText('Shop name'), 'Another name');
  await back();
  isOnTop('Leave without saving?');
  await press('Leave');
  expect(screen.queryByLabelText('Shop name')).toBeNull();
});

test('under the lock, Back leaves the app and not the covered screen', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
  await setUpShop();
  await press('Add your first product');
  await act(async () => useLock.setState({ locked: true }));
  await back();
  expect(exit).toHaveBeenCalledTimes(1);
  await act(async () => useLock.setState({ locked: false }));
  isOnTop('New product');
});
