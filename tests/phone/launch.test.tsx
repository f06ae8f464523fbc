import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '@/app/CrashBoundary';
import { Refusal } from '@/src/rules/refusal';
import { failToOpen, launch, press, setUpShop } from './app';
import { providersOf } from './providers';

test('a newer database is left alone', async () => {
  failToOpen(new Refusal('newerDatabase'));
  await launch();
  await screen.findByText('Update the app');
  expect(screen.queryByText('Restore from a file')).toBeNull();
});

test('a start that failed can be tried again', async () => {
  failToOpen(new Error('disk I/O error'));
  await launch();
  await screen.findByText('Tezgah could not start');
  await press('Try again');
  expect(await screen.findByText('Open my shop')).toBeTruthy();
});

test('a screen that crashes can be started again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const draw = jest.fn(() => {
    throw new Error('A fault in a screen');
  });
  const Till = () => draw();
  await render(
    <CrashBoundary>
      <Till />
    </CrashBoundary>,
    { wrapper: providersOf({}) },
  );
  draw.mockReturnValue(<Text>The till</Text>);
  await press('Back to the shop');
  expect(screen.getByText('The till')).toBeTruthy();
  logged.mockRestore();
});

test('the first run leads to an empty shop, and every tab opens', async () => {
  await setUpShop();
  for (const tab of ['Stock', 'Ledger', 'Reports', 'More']) {
    await fireEvent.press(screen.getByTestId(`tab-${tab}`));
    expect(await screen.findByRole('heading', { name: tab })).toBeTruthy();
  }
  await press('Settings');
  expect(await screen.findByText('Set a PIN')).toBeTruthy();
});
